import { ElevationSeriesBuilder } from './ElevationSeriesBuilder';
import { getSeriesRange } from './series';

/** Builds a series from one point every 5 m. */
function buildSeries(
  lengthM: number,
  getEleM: (distanceM: number) => number | null,
  getSegmentIndex = (_distanceM: number) => 0,
) {
  const builder = new ElevationSeriesBuilder();
  for (let distanceM = 0; distanceM <= lengthM; distanceM += 5) {
    const segmentIndex = getSegmentIndex(distanceM);
    builder.addPoint({ lat: 0, lon: 0, ele: getEleM(distanceM), segmentIndex }, distanceM);
  }
  return builder.finishSeries();
}

describe('ElevationSeriesBuilder', () => {
  it('spans the whole distance', () => {
    expect(getSeriesRange([buildSeries(1015, () => 600)], 'x')).toEqual({ min: 0, max: 1015 });
  });

  it('averages a single outlier over its bin', () => {
    const series = buildSeries(1000, (distanceM) => (distanceM === 500 ? 650 : 600));

    expect(getSeriesRange([series], 'y').max).toBe(610);
  });

  it('is empty without elevation', () => {
    expect(buildSeries(1000, () => null)).toEqual([]);
  });

  it('bridges a short stretch without elevation', () => {
    expect(buildSeries(1000, (m) => (m > 400 && m < 500 ? null : 600))).toHaveLength(1);
  });

  it('breaks at a long stretch without elevation', () => {
    expect(buildSeries(1000, (m) => (m > 400 && m < 700 ? null : 600))).toHaveLength(2);
  });

  it('breaks between segments', () => {
    const getSegmentIndex = (distanceM: number) => (distanceM < 500 ? 0 : 1);

    expect(buildSeries(1000, () => 600, getSegmentIndex)).toHaveLength(2);
  });
});
