import { formatShortDate, formatTimeOfDay, getStartTime, toWallClock } from '../dates';
import type { Session } from '../model';

type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

/** Sessions this far apart are told apart by their years. */
const MIN_YEAR_LABEL_MONTH_COUNT = 11;

/** Returns a short legend label for each session: its day, or else its start time or its year. */
export function formatSessionLabels(
  own: SessionStart,
  compared: SessionStart | null,
  now: number,
): string[] {
  if (compared === null) return [formatShortDate(getStartTime(own), now)];
  const startTimes = [own, compared].map(getStartTime);
  const [first, second] = startTimes.map(toWallClock);
  if (first.isSame(second, 'day')) return startTimes.map(formatTimeOfDay);
  const monthCount = Math.abs(first.diff(second, 'month'));
  if (monthCount >= MIN_YEAR_LABEL_MONTH_COUNT && !first.isSame(second, 'year')) {
    return [first.format('YYYY'), second.format('YYYY')];
  }
  return startTimes.map((time) => formatShortDate(time, now).replace(/ \d{4}$/, ''));
}
