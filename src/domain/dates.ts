import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** An instant with the UTC offset of the place where it happened. */
export interface ZonedTime {
  t: number;
  utcOffsetMin: number;
}

/** Returns the offset of the phone's time zone at the instant `t`. */
export function getUtcOffsetMin(t: number): number {
  return 0 - new Date(t).getTimezoneOffset();
}

export function toPhoneTime(t: number): ZonedTime {
  return { t, utcOffsetMin: getUtcOffsetMin(t) };
}

export function getStartTime(session: { startedAt: number; utcOffsetMin: number }): ZonedTime {
  return { t: session.startedAt, utcOffsetMin: session.utcOffsetMin };
}

/** Returns a UTC-mode Dayjs whose fields are the wall-clock date and time of `time`. */
export function toWallClock({ t, utcOffsetMin }: ZonedTime): Dayjs {
  return dayjs.utc(t + utcOffsetMin * 60_000);
}

function getAgeInDays(time: ZonedTime, now: number): number {
  return toWallClock(toPhoneTime(now)).startOf('day').diff(toWallClock(time).startOf('day'), 'day');
}

function formatRelativeDate(time: ZonedTime, now: number, recentPattern: string): string {
  const ageInDays = getAgeInDays(time, now);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  // Without a year, a day and month are unambiguous for less than one year.
  return toWallClock(time).format(ageInDays > 0 && ageInDays < 330 ? recentPattern : 'D MMM YYYY');
}

/** Formats "Today", "3 Jan" or "3 Jan 2024". */
export function formatShortDate(time: ZonedTime, now: number): string {
  return formatRelativeDate(time, now, 'D MMM');
}

/** Formats "Today", "Sun 3 Jan" or "3 Jan 2024". */
export function formatDate(time: ZonedTime, now: number): string {
  return formatRelativeDate(time, now, 'ddd D MMM');
}

export function formatTimeOfDay(time: ZonedTime): string {
  return toWallClock(time).format('HH:mm');
}

/** Formats "Today, 07:42". */
export function formatDateTime(time: ZonedTime, now: number): string {
  return `${formatDate(time, now)}, ${formatTimeOfDay(time)}`;
}
