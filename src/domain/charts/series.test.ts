import fc from 'fast-check';

import { downsamplePolyline, getSeriesRange, interpolateSeries, splitBySign } from './series';

const toPolyline = (values: number[], firstX = 0) =>
  values.map((y, index) => ({ x: firstX + index, y }));

describe('downsamplePolyline', () => {
  const polylines = fc
    .array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' })
    .map((values) => toPolyline(values));

  it('keeps the highest and the lowest value', () => {
    fc.assert(
      fc.property(polylines, (points) => {
        const downsampled = downsamplePolyline(points, 50);

        expect(getSeriesRange([[downsampled]], 'y')).toEqual(getSeriesRange([[points]], 'y'));
      }),
    );
  });

  it('keeps at most two points per bucket besides the ends', () => {
    fc.assert(
      fc.property(polylines, (points) => {
        const bucketCount = Math.ceil(points.length / 50);

        expect(downsamplePolyline(points, 50).length).toBeLessThanOrEqual(2 * bucketCount + 2);
      }),
    );
  });

  it('keeps the ends and the order', () => {
    const downsampled = downsamplePolyline(toPolyline([5, 9, 4, 1, 6, 5]), 10);

    expect(downsampled.map(({ y }) => y)).toEqual([5, 9, 1, 5]);
  });
});

describe('interpolateSeries', () => {
  const series = [toPolyline([10, 20]), toPolyline([40, 50], 5)];

  it('interpolates within a polyline', () => {
    expect(interpolateSeries(series, 5.5)).toBe(45);
  });

  it.each([3, 7])('has no value outside the polylines, at x = %d', (x) => {
    expect(interpolateSeries(series, x)).toBeNull();
  });
});

describe('splitBySign', () => {
  it('ends both parts at the crossing', () => {
    const crossing = { x: 0.75, y: 0 };

    expect(splitBySign(toPolyline([3, -1]))).toEqual({
      positive: [[{ x: 0, y: 3 }, crossing]],
      negative: [[crossing, { x: 1, y: -1 }]],
    });
  });
});
