import type { Dayjs } from 'dayjs';

import { toPhoneTime, toWallClock } from '../dates';

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

/**
 * Consecutive calendar periods, which belong to no time zone. `start` is the midnight at which the
 * first one begins, in wall-clock milliseconds: epoch milliseconds plus the UTC offset.
 */
export interface PeriodRange {
  unit: PeriodUnit;
  start: number;
  periodCount: number;
}

const DAYS_PER_WEEK = 7;

function toDate(wallClockMs: number): Dayjs {
  return toWallClock({ t: wallClockMs, utcOffsetMin: 0 });
}

/** Returns the start of the period that is `count` periods after the one that begins at `start`. */
export function addPeriods(start: number, unit: PeriodUnit, count: number): number {
  return toDate(start).add(count, unit).valueOf();
}

/** Returns the start of the period that the phone is in at `now`. Weeks begin on Monday. */
export function getCurrentPeriodStart(unit: PeriodUnit, now: number): number {
  const day = toWallClock(toPhoneTime(now)).startOf('day');
  if (unit !== 'week') return day.startOf(unit).valueOf();
  const daysSinceMonday = (day.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return day.subtract(daysSinceMonday, 'day').valueOf();
}

/** Returns the seven days of the current week. */
export function getCurrentWeekDays(now: number): PeriodRange {
  return { unit: 'day', start: getCurrentPeriodStart('week', now), periodCount: DAYS_PER_WEEK };
}

/** Returns `periodCount` periods. Page 0 ends with the current period, and page 1 precedes it. */
export function getPeriodPage(
  unit: PeriodUnit,
  periodCount: number,
  pageIndex: number,
  now: number,
): PeriodRange {
  const startOffset = 1 - (pageIndex + 1) * periodCount;
  const start = addPeriods(getCurrentPeriodStart(unit, now), unit, startOffset);
  return { unit, start, periodCount };
}

const TITLE_PATTERNS = { day: 'D MMM YYYY', month: 'MMMM YYYY', year: 'YYYY' };
const TICK_PATTERNS = { day: 'ddd', week: 'D MMM', month: 'MMM', year: 'YYYY' };

/** Formats "14–20 Dec 2026" or "28 Dec – 3 Jan 2027". */
function formatWeek(monday: Dayjs): string {
  const sunday = monday.add(DAYS_PER_WEEK - 1, 'day');
  const prefix = monday.format(monday.month() === sunday.month() ? 'D–' : 'D MMM – ');
  return prefix + sunday.format(TITLE_PATTERNS.day);
}

/** Formats "This week", "Last month" or the dates of an earlier period. */
export function formatPeriod(start: number, unit: PeriodUnit, now: number): string {
  const currentStart = getCurrentPeriodStart(unit, now);
  if (start === currentStart) return `This ${unit}`;
  if (start === addPeriods(currentStart, unit, -1)) return `Last ${unit}`;
  return unit === 'week' ? formatWeek(toDate(start)) : toDate(start).format(TITLE_PATTERNS[unit]);
}

/** Formats a period for an axis: "4 Jan", "Jan" or "2027". */
export function formatPeriodTick(start: number, unit: PeriodUnit): string {
  return toDate(start).format(TICK_PATTERNS[unit]);
}
