import { interpolateNumber } from './interpolation';
import type { SessionStats } from './model';
import type { Profile } from './recording/ProfileSample';

export const EFFORT_DISTANCES_M = {
  '1km': 1000,
  '5km': 5000,
  '10km': 10_000,
  halfMarathon: 21_097.5,
  marathon: 42_195,
} as const;

export type TimedEffortKind = keyof typeof EFFORT_DISTANCES_M;
export type EffortKind = TimedEffortKind | 'longest' | 'mostAscent';

export const TIMED_EFFORT_KINDS = Object.keys(EFFORT_DISTANCES_M) as TimedEffortKind[];

/** A session's result in one record category: seconds for a timed kind, otherwise meters. */
export interface Effort {
  kind: EffortKind;
  value: number;
}

/** Returns the least moving time of any stretch of the kind's distance, or null without one. */
export function findTimedEffort(profile: Profile, kind: TimedEffortKind): Effort | null {
  let fastestS = Infinity;
  let startIndex = 0;
  for (const end of profile) {
    const startM = end.distanceM - EFFORT_DISTANCES_M[kind];
    if (startM < 0) continue;
    while (profile[startIndex + 1].distanceM <= startM) startIndex++;
    const from = profile[startIndex];
    const to = profile[startIndex + 1];
    const fraction = (startM - from.distanceM) / (to.distanceM - from.distanceM);
    const durationS =
      end.movingTimeS - interpolateNumber(from.movingTimeS, to.movingTimeS, fraction);
    fastestS = Math.min(fastestS, durationS);
  }
  return fastestS === Infinity ? null : { kind, value: Math.round(fastestS) };
}

export function getTotalEfforts({ distanceM, ascentM }: SessionStats): Effort[] {
  const efforts: Effort[] = [
    { kind: 'longest', value: distanceM },
    { kind: 'mostAscent', value: ascentM },
  ];
  return efforts.filter(({ value }) => value > 0);
}
