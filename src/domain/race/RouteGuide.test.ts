import { SIMULATION_ORIGIN } from '../../../dev/simulation/simulateFixes';
import { createLocalPlane } from '../geodesy';
import { RouteGuide } from './RouteGuide';
import { SampledRoute } from './SampledRoute';

const { unproject } = createLocalPlane(SIMULATION_ORIGIN);
const CORNER_ROUTE = new SampledRoute(
  [
    { x: 0, y: 0 },
    { x: 500, y: 0 },
    { x: 500, y: 500 },
  ].map((point) => ({ ...unproject(point), segmentIndex: 0 })),
);

/** Visits one `[x, y]` position a second and returns the guidance at the last. */
function getGuidanceAfter(positions) {
  const guide = new RouteGuide(CORNER_ROUTE);
  const samples = positions.map(([x, y], second) => ({
    ...unproject({ x, y }),
    t: second * 1000,
    segmentIndex: 0,
    distanceM: 0,
    movingTimeS: second,
  }));
  samples.forEach((sample) => guide.addSample(sample, false));
  return guide.getGuidance(samples.at(-1));
}

const standAt = (x, y, durationS) => Array(durationS + 1).fill([x, y]);

it('points 30 m ahead along the route', () => {
  expect(getGuidanceAfter([[485, 0]]).bearingDeg).toBeCloseTo(45, 0);
});

it('is not off route after 4 s beyond 50 m', () => {
  expect(getGuidanceAfter([[100, 0], ...standAt(100, 60, 4)]).offRouteM).toBeNull();
});

it('points back to the route after 5 s beyond 50 m', () => {
  expect(getGuidanceAfter([[100, 0], ...standAt(100, 60, 5)])).toMatchObject({
    offRouteM: expect.closeTo(60, 0),
    bearingDeg: expect.closeTo(180, 0),
  });
});

it('points to the route ahead and not to the part already passed', () => {
  expect(getGuidanceAfter([[200, 0], ...standAt(140, 60, 5)]).bearingDeg).toBeCloseTo(135, 0);
});

it.each([
  [40, true],
  [30, false],
])('at %d m on the way back, off route is %s', (offsetM, expected) => {
  const guidance = getGuidanceAfter([[100, 0], ...standAt(100, 60, 5), [100, offsetM]]);
  expect(guidance.offRouteM !== null).toBe(expected);
});
