import { formatBearing, INITIAL_COMPASS_STATE, updateCompass } from './compass';

function applyHeading(state, headingDeg, { nowMs = 0, isCalibrated = true } = {}) {
  const heading = { headingDeg, isCalibrated, t: nowMs };
  return updateCompass(state, { bearingDeg: 0, courseDeg: null, heading }, nowMs);
}

it('turns the arrow the short way across north', () => {
  const before = applyHeading(INITIAL_COMPASS_STATE, 350);
  expect(applyHeading(before, 10).arrowDeg - before.arrowDeg).toBe(-20);
});

it('uses the GPS course without a magnetometer', () => {
  const input = { bearingDeg: 90, courseDeg: 45, heading: null };
  expect(updateCompass(INITIAL_COMPASS_STATE, input, 0).turn.label).toBe('Bear right');
});

it('uses the GPS course after the heading stream has ended', () => {
  const input = {
    bearingDeg: 90,
    courseDeg: 90,
    heading: { headingDeg: 0, isCalibrated: true, t: 0 },
  };
  expect(updateCompass(INITIAL_COMPASS_STATE, input, 60_000).arrowDeg).toBe(0);
});

it('names no turn while the facing direction is unknown', () => {
  const input = { bearingDeg: 90, courseDeg: null, heading: null };
  expect(updateCompass(INITIAL_COMPASS_STATE, input, 0).turn).toBeNull();
});

it('keeps the turn just beyond the edge of its sector', () => {
  const straight = applyHeading(INITIAL_COMPASS_STATE, 0);
  expect(applyHeading(straight, 25).turn.label).toBe('Straight on');
});

it.each([
  [2000, false],
  [3000, true],
])('after %d ms of poor calibration, needsCalibration is %s', (nowMs, expected) => {
  const first = applyHeading(INITIAL_COMPASS_STATE, 0, { isCalibrated: false });
  expect(applyHeading(first, 0, { nowMs, isCalibrated: false }).needsCalibration).toBe(expected);
});

it.each([
  [62, '62° NE'],
  [359.7, '0° N'],
])('formats a bearing of %d as %s', (bearingDeg, expected) => {
  expect(formatBearing(bearingDeg)).toBe(expected);
});
