import { formatShortDate, formatTimeOfDay, getStartTime } from '../../domain/dates';
import type { Session } from '../../domain/model';

/** Names two sessions by their dates, or by their start times when the dates are the same. */
export function formatSessionLabels(own: Session, compared: Session | null, now: number): string[] {
  const startTimes = (compared ? [own, compared] : [own]).map(getStartTime);
  const dates = startTimes.map((time) => formatShortDate(time, now));
  return dates[0] === dates[1] ? startTimes.map(formatTimeOfDay) : dates;
}
