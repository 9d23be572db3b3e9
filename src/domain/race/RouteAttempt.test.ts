import {
  createFigureEightPath,
  createLinePath,
  createLoopPath,
  createOutAndBackPath,
  repeatPath,
} from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { expectInRange } from '../../../dev/testing/matchers';
import { StatsAccumulator } from '../recording/StatsAccumulator';
import { describeIneligibility } from './eligibility';
import { RouteAttempt } from './RouteAttempt';
import { SampledRoute } from './SampledRoute';

const SPEED_MPS = 3;
const LOOP = createLoopPath(2000);
const LINE = createLinePath(2000);

function simulatePoints(path, options = {}) {
  return toTrackPoints(
    simulateFixes({ path, speedMps: SPEED_MPS, noiseM: 2, seed: 2, ...options }),
  );
}

function attemptRoute(routePath, points, origin) {
  const attempt = new RouteAttempt(
    new SampledRoute(simulatePoints(routePath, { noiseM: 0, origin })),
  );
  const accumulator = new StatsAccumulator({
    activityType: 'run',
    weightKg: 70,
    isAutoPauseEnabled: true,
  });
  const progressesM = points.map((point) => {
    attempt.addSample(accumulator.addPoint(point));
    return attempt.progressM;
  });
  return { ...attempt.getResult(), progressesM };
}

const removeRange = (points, from, to) => points.filter((_, index) => index < from || index >= to);

describe.each([
  ['a loop', LOOP, undefined],
  ['an out-and-back route', createOutAndBackPath(2000), undefined],
  ['a figure-eight', createFigureEightPath(330), undefined],
  ['25 laps', repeatPath(createLoopPath(400), 25), undefined],
  ['a loop across the antimeridian', LOOP, { lat: -17, lon: 179.999 }],
  ['a loop at 70° latitude', LOOP, { lat: 70, lon: 25 }],
])('on %s', (_, path, origin) => {
  const result = attemptRoute(path, simulatePoints(path, { origin }), origin);

  it('stays within 25 m of the true progress', () => {
    const errorsM = result.progressesM.map((progressM, second) =>
      Math.abs(progressM - second * SPEED_MPS),
    );
    expect(Math.max(...errorsM)).toBeLessThan(25);
  });

  it('qualifies for the best time', () => {
    expect(result.isEligibleForBest).toBe(true);
  });
});

describe('qualifies', () => {
  it('after a GPS gap across a turnaround', () => {
    const path = createOutAndBackPath(2000);
    expect(attemptRoute(path, removeRange(simulatePoints(path), 290, 360)).isEligibleForBest).toBe(
      true,
    );
  });

  it('after a GPS gap of most of a lap', () => {
    const path = repeatPath(createLoopPath(400), 5);
    expect(attemptRoute(path, removeRange(simulatePoints(path), 150, 270)).isEligibleForBest).toBe(
      true,
    );
  });

  it('with sparse points on either side of the finish', () => {
    const points = simulatePoints(createLinePath(2500), { speedMps: 16 }).filter(
      (_, index) => index % 10 === 0,
    );
    expect(attemptRoute(LINE, points).isEligibleForBest).toBe(true);
  });

  it('after a manual pause at a standstill', () => {
    const points = simulatePoints(LOOP, {
      speedMps: (second) => (second > 200 && second <= 260 ? 0 : 3),
    });
    const paused = [...points.slice(0, 201), ...toTrackPoints(points.slice(260), 1)];
    expect(attemptRoute(LOOP, paused).isEligibleForBest).toBe(true);
  });

  it('after a manual pause at a standstill between points 10 s apart', () => {
    const points = simulatePoints(LOOP, {
      speedMps: (second) => (second > 208 && second <= 262 ? 0 : 3),
    }).filter((_, second) => second % 10 === 0);
    const paused = [...points.slice(0, 21), ...toTrackPoints(points.slice(27), 1)];
    expect(attemptRoute(LOOP, paused).isEligibleForBest).toBe(true);
  });

  it('after a warm-up away from the route', () => {
    const points = simulatePoints([{ x: 0, y: -300 }, ...LINE]);
    expect(attemptRoute(LINE, points).isEligibleForBest).toBe(true);
  });
});

describe('does not qualify', () => {
  const getReason = (routePath, points) => {
    const result = attemptRoute(routePath, points);
    return result.isEligibleForBest ? 'eligible' : describeIneligibility(result, 'metric');
  };

  it('in reverse', () => {
    expect(getReason(LOOP, simulatePoints([...LOOP].reverse()))).toMatch(
      /covered \d% of the route/,
    );
  });

  it('with a shortcut', () => {
    const shortcut = [...LOOP.slice(0, 90), ...LOOP.slice(200)];
    expect(getReason(LOOP, simulatePoints(shortcut))).toMatch(/covered [78]\d% of the route/);
  });

  it('after turning around early', () => {
    const points = simulatePoints(createOutAndBackPath(1600));
    expect(getReason(createOutAndBackPath(2000), points)).toMatch(/covered 8\d% of the route/);
  });

  it('with a lap missing', () => {
    const lap = createLoopPath(400);
    expect(getReason(repeatPath(lap, 5), simulatePoints(repeatPath(lap, 4)))).toMatch(
      /covered (79|80)%/,
    );
  });

  it('after moving 3% of the route while paused', () => {
    const points = simulatePoints(LOOP);
    const paused = [...points.slice(0, 200), ...toTrackPoints(points.slice(220), 1)];
    expect(getReason(LOOP, paused)).toMatch(/along the route while paused/);
  });

  it('when it stops 80 m before the end', () => {
    expect(getReason(LINE, simulatePoints(createLinePath(1920)))).toBe(
      'You did not pass within 50 m of the finish.',
    );
  });
});

describe('finish', () => {
  it('is dated at the end of the route when the athlete goes on', () => {
    const { finish } = attemptRoute(LINE, simulatePoints(createLinePath(2500)));
    expectInRange(finish.movingTimeS, 665, 670);
  });

  it('is dated at the closest approach when the athlete turns off before the end', () => {
    const points = simulatePoints([...createLinePath(1970), { x: 1970, y: 200 }]);
    expectInRange(attemptRoute(LINE, points).finish.movingTimeS, 654, 662);
  });

  it('is not reached by starting a loop', () => {
    expect(attemptRoute(LOOP, simulatePoints(LOOP, { durationS: 30 })).finish).toBeNull();
  });
});

it('joins a route in the middle', () => {
  const { progressesM } = attemptRoute(LOOP, simulatePoints(LOOP.slice(180), { durationS: 10 }));
  expectInRange(progressesM.at(-1), 1015, 1040);
});

it('starts on the first of many laps when later ones pass closer', () => {
  const lap = createLoopPath(400);
  const shiftedLap = lap.map(({ x, y }) => ({ x, y: y + 8 }));
  const points = simulatePoints(shiftedLap, { noiseM: 0, durationS: 20 });
  const { progressesM } = attemptRoute([...lap, ...repeatPath(shiftedLap, 24)], points);
  expectInRange(progressesM.at(-1), 45, 75);
});
