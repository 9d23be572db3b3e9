import { type Effort, EFFORT_DISTANCES_M, type EffortKind } from '../efforts';
import { formatDistance, formatDuration, formatLength, joinMeasure } from '../format';
import type { Session, Units } from '../model';

/** The best effort of one kind among the sessions of one activity type. */
export interface PersonalRecord
  extends Effort, Pick<Session, 'activityType' | 'startedAt' | 'utcOffsetMin'> {
  sessionId: string;
  trackName: string;
}

/** Race distances keep these names in both unit systems. */
export const RECORD_LABELS: Record<EffortKind, string> = {
  '1km': '1K',
  '5km': '5K',
  '10km': '10K',
  halfMarathon: 'Half marathon',
  marathon: 'Marathon',
  longest: 'Longest',
  mostAscent: 'Most ascent',
};

export function formatEffort({ kind, value }: Effort, units: Units): string {
  if (kind in EFFORT_DISTANCES_M) return formatDuration(value);
  return joinMeasure((kind === 'longest' ? formatDistance : formatLength)(value, units));
}
