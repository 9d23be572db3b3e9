import { createLinePath } from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { analyzeRun } from '../../../dev/testing/analyzeRun';
import { createLinePoints } from '../../../dev/testing/seedLineTrack';
import { getDistanceM } from '../geodesy';
import {
  computeDistanceByTime,
  computeSpeedByDistance,
  computeSpeedByTime,
  findCoordinate,
} from './profileSeries';
import { getSeriesRange, interpolateSeries } from './series';

/** 1.2 km at 4 m/s, paused by hand from 100 s to 200 s while the athlete moved on. */
const PAUSED_POINTS = simulateFixes({ path: createLinePath(1200), speedMps: 4 })
  .map((point, elapsedS) => ({ ...point, segmentIndex: elapsedS <= 100 ? 0 : 1 }))
  .filter((_, elapsedS) => elapsedS <= 100 || elapsedS >= 200);

describe('computeSpeedByDistance', () => {
  it('follows a change of speed', async () => {
    const speedMps = (_: number, distanceM: number) => (distanceM < 1000 ? 3 : 5);
    const fixes = simulateFixes({ path: createLinePath(2000), speedMps });
    const { profile, stats } = await analyzeRun(toTrackPoints(fixes));

    const series = computeSpeedByDistance(profile, stats.maxSpeedMps);

    expect(interpolateSeries(series, 500)).toBeCloseTo(3, 1);
    expect(interpolateSeries(series, 1500)).toBeCloseTo(5, 1);
  });

  it('leaves out the time of a pause', async () => {
    const { profile, stats } = await analyzeRun(PAUSED_POINTS);

    const series = computeSpeedByDistance(profile, stats.maxSpeedMps);

    expect(getSeriesRange([series], 'y').min).toBeGreaterThan(3);
  });

  it('stays finite when distance was covered in no time', async () => {
    const points = createLinePoints().map((point) => ({ ...point, t: 0 }));
    const { profile } = await analyzeRun(points);

    expect(getSeriesRange([computeSpeedByDistance(profile, 4)], 'y')).toEqual({ min: 4, max: 4 });
  });

  it('is empty for a session without distance', async () => {
    const { profile } = await analyzeRun(createLinePoints().slice(0, 1));

    expect(computeSpeedByDistance(profile, 0)).toEqual([]);
  });
});

describe('during a manual pause', () => {
  it('the speed over time is zero', async () => {
    const { profile } = await analyzeRun(PAUSED_POINTS);

    expect(interpolateSeries(computeSpeedByTime(profile), 150)).toBe(0);
  });

  it('the distance over time is level', async () => {
    const series = computeDistanceByTime((await analyzeRun(PAUSED_POINTS)).profile);

    expect(interpolateSeries(series, 190)).toBe(interpolateSeries(series, 110));
  });

  it('the position stays where the pause began', async () => {
    const { profile } = await analyzeRun(PAUSED_POINTS);

    expect(getDistanceM(findCoordinate(profile, 190), PAUSED_POINTS[100])).toBeLessThan(5);
  });
});
