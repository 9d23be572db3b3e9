import { formatPeriod, getCurrentPeriodStart, getPeriodPage, type PeriodUnit } from './periods';

/** Sunday 10 January 2027, a minute before midnight in the time zone of the test process. */
const SUNDAY_NIGHT = new Date(2027, 0, 10, 23, 59).getTime();

describe('getCurrentPeriodStart', () => {
  it('puts Sunday at the end of its week', () => {
    expect(getCurrentPeriodStart('week', SUNDAY_NIGHT)).toBe(Date.UTC(2027, 0, 4));
  });

  it('begins a week on Monday at local midnight', () => {
    expect(getCurrentPeriodStart('week', SUNDAY_NIGHT + 60_000)).toBe(Date.UTC(2027, 0, 11));
  });

  it('begins a week in the previous year', () => {
    const newYear = new Date(2027, 0, 1).getTime();

    expect(getCurrentPeriodStart('week', newYear)).toBe(Date.UTC(2026, 11, 28));
  });
});

describe('getPeriodPage', () => {
  it('ends page 0 with the current period', () => {
    expect(getPeriodPage('month', 12, 0, SUNDAY_NIGHT).start).toBe(Date.UTC(2026, 1, 1));
  });

  it('ends page 1 where page 0 begins', () => {
    expect(getPeriodPage('month', 12, 1, SUNDAY_NIGHT).start).toBe(Date.UTC(2025, 1, 1));
  });
});

describe('formatPeriod', () => {
  it.each<[string, PeriodUnit, number]>([
    ['This week', 'week', Date.UTC(2027, 0, 4)],
    ['Last week', 'week', Date.UTC(2026, 11, 28)],
    ['21–27 Dec 2026', 'week', Date.UTC(2026, 11, 21)],
    ['30 Nov – 6 Dec 2026', 'week', Date.UTC(2026, 10, 30)],
    ['Last month', 'month', Date.UTC(2026, 11, 1)],
    ['November 2026', 'month', Date.UTC(2026, 10, 1)],
    ['2025', 'year', Date.UTC(2025, 0, 1)],
  ])('formats "%s"', (expected, unit, start) => {
    expect(formatPeriod(start, unit, SUNDAY_NIGHT)).toBe(expected);
  });
});
