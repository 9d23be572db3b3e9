import fc from 'fast-check';

import { createLinePath, createLoopPath } from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { expectInRange } from '../../../dev/testing/matchers';
import { StatsAccumulator } from './StatsAccumulator';

const LINE = createLinePath(50_000);

function simulatePoints(options) {
  return toTrackPoints(simulateFixes({ path: LINE, speedMps: 3, ...options }));
}

function accumulatePoints(points, options = {}) {
  const accumulator = new StatsAccumulator({
    activityType: 'run',
    weightKg: 70,
    isAutoPauseEnabled: true,
    ...options,
  });
  points.forEach((point) => accumulator.addPoint(point));
  return accumulator;
}

const computeStats = (points, options) => accumulatePoints(points, options).getStats();
const removeSpeeds = (points) => points.map((point) => ({ ...point, speedMps: null }));
const stopBetween =
  (fromS, toS, speedMps = 3) =>
  (elapsedS) =>
    elapsedS > fromS && elapsedS <= toS ? 0 : speedMps;

describe('distance', () => {
  it('reads a noisy 1 km walk within 4%', () => {
    const points = simulatePoints({ path: createLoopPath(1000), speedMps: 1.4, noiseM: 2.8 });
    expectInRange(computeStats(points).distanceM, 960, 1040);
  });

  it('ignores a single outlier', () => {
    const points = simulatePoints({ durationS: 100 });
    points[50].lat += 0.0004;
    expectInRange(computeStats(points).distanceM, 290, 300);
  });

  it('does not grow while standing with auto-pause off', () => {
    const points = simulatePoints({ speedMps: 0, durationS: 600, noiseM: 2.8 });
    expect(computeStats(points, { isAutoPauseEnabled: false }).distanceM).toBeLessThan(20);
  });

  it('bridges a GPS gap with a straight leg', () => {
    const points = simulatePoints({ durationS: 600 }).filter(
      (_, index) => index < 200 || index > 320,
    );
    expectInRange(computeStats(points).distanceM, 1790, 1800);
  });

  it('counts neither distance nor time between two segments', () => {
    const points = simulatePoints({ durationS: 300 });
    const stats = computeStats([...points.slice(0, 101), ...toTrackPoints(points.slice(200), 1)]);
    expect(stats).toMatchObject({
      movingTimeS: 200,
      elapsedTimeS: 300,
      distanceM: expect.closeTo(590, -1.4),
    });
  });
});

describe('moving time', () => {
  it('back-dates an auto-pause to the start of the stop', () => {
    const points = simulatePoints({ speedMps: stopBetween(100, 160), durationS: 260 });
    expectInRange(computeStats(points).movingTimeS, 196, 200);
  });

  it('detects a stop from displacement when no speed is reported', () => {
    const points = removeSpeeds(
      simulatePoints({ speedMps: stopBetween(100, 160), durationS: 260 }),
    );
    expectInRange(computeStats(points).movingTimeS, 196, 202);
  });

  it('pauses a slow hiker within 10 s of stopping', () => {
    const points = simulatePoints({ speedMps: stopBetween(100, 200, 0.9), durationS: 110 });
    expect(accumulatePoints(points).isStationary).toBe(true);
  });

  it('includes stops with auto-pause off', () => {
    const points = simulatePoints({ speedMps: stopBetween(100, 160), durationS: 260 });
    expect(computeStats(points, { isAutoPauseEnabled: false }).movingTimeS).toBe(260);
  });

  it('counts steady progress below the auto-pause speed', () => {
    expect(computeStats(simulatePoints({ speedMps: 0.4, durationS: 1800 })).movingTimeS).toBe(1800);
  });

  it('overrules a reported speed of zero with displacement', () => {
    const points = simulatePoints({ durationS: 100 }).map((point) => ({ ...point, speedMps: 0 }));
    expect(computeStats(points).movingTimeS).toBe(100);
  });

  it('counts a GPS gap between two moving fixes', () => {
    const points = simulatePoints({ durationS: 600 }).filter(
      (_, index) => index < 200 || index > 320,
    );
    expect(computeStats(points).movingTimeS).toBe(600);
  });

  it('does not count a night between two fixes at the same place', () => {
    const points = simulatePoints({ durationS: 200 }).map((point, index) =>
      index > 100 ? { ...point, t: point.t + 12 * 3_600_000 } : point,
    );
    expectInRange(computeStats(points).movingTimeS, 198, 200);
  });
});

describe('elevation', () => {
  it('reads a gradual 500 m climb', () => {
    const points = simulatePoints({
      speedMps: 1,
      durationS: 3000,
      getEleM: (distanceM) => distanceM / 6,
    });
    expectInRange(computeStats(points).ascentM, 475, 500);
  });

  it.each([
    ['ascentM', 0.3],
    ['descentM', -0.3],
  ])('includes the end of a steep slope in %s', (field, grade) => {
    const getEleM = (distanceM) => grade * distanceM;
    const points = simulatePoints({ speedMps: 1, durationS: 500, getEleM });
    expectInRange(computeStats(points)[field], 138, 150);
  });

  it('does not count the top of a climb twice', () => {
    const getEleM = (distanceM) => Math.min(100, Math.max(0, distanceM - 200) / 5);
    expectInRange(computeStats(simulatePoints({ durationS: 400, getEleM })).ascentM, 97, 100.1);
  });

  it('ignores changes below 3 m', () => {
    const points = simulatePoints({
      durationS: 2000,
      getEleM: (distanceM) => 1.4 * Math.sin(distanceM / 200),
    });
    expect(computeStats(points)).toMatchObject({ ascentM: 0, descentM: 0 });
  });

  it('has no minimum or maximum without elevation', () => {
    const points = simulatePoints({ durationS: 100, getEleM: () => null });
    expect(computeStats(points)).toMatchObject({ minEleM: null, maxEleM: null, ascentM: 0 });
  });
});

it('takes the maximum speed from the smoothed speed', () => {
  const points = simulatePoints({ durationS: 100 });
  points[50].speedMps = 13;
  expect(computeStats(points).maxSpeedMps).toBeCloseTo(4);
});

it('computes 343 kcal for a 30-minute run at 70 kg', () => {
  expect(computeStats(simulatePoints({ durationS: 1800 })).calories).toBe(343);
});

it('keeps the profile totals in ascending order for any points', () => {
  const step = fc.record({
    intervalMs: fc.constantFrom(0, 1000, 1000, 5000, 20_000, 600_000),
    latStep: fc.constantFrom(0, 0, 0.000004, 0.00003, 0.001),
    speedMps: fc.constantFrom(null, 0, 0.4, 3),
    startsSegment: fc.constantFrom(false, false, false, false, true),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, size: 'large' }), (steps) => {
      let point = {
        t: 0,
        lat: 47,
        lon: 11,
        ele: null,
        accuracyM: null,
        speedMps: null,
        segmentIndex: 0,
      };
      const points = steps.map(({ intervalMs, latStep, speedMps, startsSegment }) => {
        const segmentIndex = point.segmentIndex + Number(startsSegment);
        point = {
          ...point,
          t: point.t + intervalMs,
          lat: point.lat + latStep,
          speedMps,
          segmentIndex,
        };
        return point;
      });
      const profile = accumulatePoints(points).getProfile();
      for (const field of ['t', 'distanceM', 'movingTimeS']) {
        const values = profile.map((sample) => sample[field]);
        expect(values).toEqual([...values].sort((a, b) => a - b));
      }
    }),
  );
});
