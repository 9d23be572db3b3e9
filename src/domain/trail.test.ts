import { createLoopPath } from '../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../dev/simulation/simulateFixes';
import { EMPTY_TRAIL, extendTrail } from './trail';

const points = toTrackPoints(simulateFixes({ path: createLoopPath(5000), speedMps: 5 }));
const trail = points.reduce(extendTrail, EMPTY_TRAIL);

it('bounds the tail', () => {
  expect(trail.tail.length).toBeLessThanOrEqual(200);
});

it('connects each chunk to the next', () => {
  expect(trail.chunks[1][0]).toBe(trail.chunks[0].at(-1));
});

it('keeps the identity of the chunks while the tail grows', () => {
  expect(extendTrail(trail, points[0]).chunks).toBe(trail.chunks);
});

it('does not connect a new segment', () => {
  const resumed = { ...points[0], segmentIndex: 1 };
  expect(extendTrail(trail, resumed).tail).toEqual([resumed]);
});
