import { createLinePath } from '../../../dev/simulation/paths';
import { simulateFixes, toTrackPoints } from '../../../dev/simulation/simulateFixes';
import { FixFilter } from './FixFilter';

const POINTS = toTrackPoints(
  simulateFixes({ path: createLinePath(1000), speedMps: 3, durationS: 10 }),
);

/** Returns the seconds of the accepted points after `changes` replaced fields at some seconds. */
function getAcceptedSeconds(changes, { points = POINTS, sampleIntervalS = 1 } = {}) {
  const filter = new FixFilter();
  return points
    .flatMap((point, index) => filter.filterPoint({ ...point, ...changes[index] }, sampleIntervalS))
    .map(({ t }) => (t - POINTS[0].t) / 1000);
}

it.each([
  ['an accuracy above 30 m', { accuracyM: 31 }],
  ['a jump faster than 60 m/s', { lat: POINTS[5].lat + 0.001 }],
  ['a latitude that is not a number', { lat: NaN }],
  ['the timestamp of the previous fix', { t: POINTS[4].t }],
])('drops a fix with %s', (_, change) => {
  expect(getAcceptedSeconds({ 5: change })).toEqual([0, 1, 2, 3, 4, 6, 7, 8, 9, 10]);
});

it('replaces a wrong first fix with three consistent ones', () => {
  expect(getAcceptedSeconds({ 0: { lat: 48 } })).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it('keeps a right first fix when the second is wrong', () => {
  expect(getAcceptedSeconds({ 1: { lat: 48 } })).toEqual([0, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

it('downsamples to the sampling interval', () => {
  expect(getAcceptedSeconds({}, { sampleIntervalS: 5 })).toEqual([0, 5, 10]);
});

it('accepts a new segment at any distance', () => {
  const resumed = POINTS.slice(9).map((point) => ({ ...point, lat: 48, segmentIndex: 1 }));
  expect(getAcceptedSeconds({}, { points: [...POINTS.slice(0, 2), ...resumed] })).toEqual([
    0, 1, 9, 10,
  ]);
});
