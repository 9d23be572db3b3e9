import { formatDate, formatTimeOfDay, toPhoneTime } from './dates';

const NOW = new Date(2027, 0, 10, 12).getTime();

it.each([
  [new Date(2027, 0, 10, 0, 5), 'Today'],
  [new Date(2027, 0, 9, 23, 55), 'Yesterday'],
  [new Date(2026, 11, 22), 'Tue 22 Dec'],
  [new Date(2026, 0, 10), '10 Jan 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatDate(toPhoneTime(date.getTime()), NOW)).toBe(expected);
});

it('shows the time of day of the place where the session happened', () => {
  expect(formatTimeOfDay({ t: Date.UTC(2027, 0, 9, 22, 30), utcOffsetMin: 540 })).toBe('07:30');
});
