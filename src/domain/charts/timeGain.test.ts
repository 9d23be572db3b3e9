import { interpolateSeries } from './series';
import { computeTimeGain } from './timeGain';

/** Each pair is a distance along the route and the moving time there. */
function createTimeline(...samples: [number, number][]) {
  return samples.map(([progressM, movingTimeS]) => ({
    lat: 0,
    lon: 0,
    progressM,
    movingTimeS,
    elapsedS: movingTimeS,
  }));
}

const STEADY = createTimeline([0, 0], [2000, 600]);

describe('computeTimeGain', () => {
  it('is positive where the session leads and negative where it trails', () => {
    const gain = computeTimeGain(createTimeline([0, 0], [1000, 280], [2000, 610]), STEADY)!;

    expect(interpolateSeries([gain], 1000)).toBeCloseTo(20);
    expect(gain.at(-1)).toEqual({ x: 2000, y: -10 });
  });

  it('ends where the shorter session ends', () => {
    expect(computeTimeGain(STEADY, createTimeline([0, 0], [700, 200]))?.at(-1)?.x).toBe(700);
  });

  it('starts level where a session joined the route', () => {
    const gain = computeTimeGain(createTimeline([1000, 0], [2000, 290]), STEADY)!;

    expect([gain[0], gain.at(-1)]).toEqual([
      { x: 1000, y: 0 },
      { x: 2000, y: 10 },
    ]);
  });

  it('returns null without a shared stretch', () => {
    expect(computeTimeGain(createTimeline([0, 0], [30, 500]), STEADY)).toBeNull();
  });
});
