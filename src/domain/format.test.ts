import {
  formatDistance,
  formatDuration,
  formatHours,
  formatLength,
  formatMargin,
  formatPace,
  formatProximity,
  formatSigned,
  joinMeasure,
} from './format';

it.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [3599.6, '1:00:00'],
  [36_245, '10:04:05'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

it('formats a total in hours and minutes', () => {
  expect(joinMeasure(formatHours(17_520))).toBe('4:52 h');
});

it('converts a pace of 6:00/km to 9:39/mi', () => {
  expect(joinMeasure(formatPace(1000 / 360, 'imperial'))).toBe('9:39/mi');
});

it('has no pace at a standstill', () => {
  expect(formatPace(0, 'metric').value).toBe('–');
});

it('converts a distance to miles', () => {
  expect(joinMeasure(formatDistance(5000, 'imperial'))).toBe('3.11 mi');
});

it('never formats a negative zero', () => {
  expect(joinMeasure(formatLength(-0.2, 'metric'))).toBe('0 m');
});

it.each([
  [40, 'metric', '40 m'],
  [999.7, 'metric', '1.0 km'],
  [40, 'imperial', '131 ft'],
  [800, 'imperial', '0.5 mi'],
])('formats a proximity of %d m in %s units as %s', (distanceM, units, expected) => {
  expect(formatProximity(distanceM, units)).toBe(expected);
});

it.each([
  [12, '+12 s'],
  [-191, '−3:11'],
  [-0.3, '0 s'],
])('formats a signed margin of %d s as %s', (marginS, expected) => {
  expect(formatSigned(marginS, formatMargin)).toBe(expected);
});
