import type { Fix } from '../model';
import { isUsableFix } from '../recording/FixFilter';

/** A fix of at most this age ends the search. */
export const CURRENT_FIX_MAX_AGE_MS = 10_000;

/** Why there is no current fix. */
export type LocationFailure = 'noSignal' | 'permissionDenied' | 'servicesOff';

/** What an alert knows about the position at the instant `now`. */
export interface AlertLocation {
  status: 'current' | 'locating' | LocationFailure;
  /** The current fix when `status` is "current", else the last known fix. */
  fix: Fix | null;
  now: number;
  /** The seconds until "locating" times out. */
  remainingS: number;
}

/** Returns the newer fix, unless it is inaccurate and the other is accurate and nearly as new. */
export function selectBetterFix(first: Fix, second: Fix): Fix {
  const [older, newer] = first.t <= second.t ? [first, second] : [second, first];
  const isNearlyAsNew = newer.t - older.t <= CURRENT_FIX_MAX_AGE_MS;
  return isNearlyAsNew && isUsableFix(older) && !isUsableFix(newer) ? older : newer;
}

/** Formats "12 min old". From two hours on it adds a larger unit: "185 min old (3 h)". */
export function formatFixAge(fix: Fix, now: number): string {
  const ageMin = Math.max(1, Math.round((now - fix.t) / 60_000));
  const ageH = Math.round(ageMin / 60);
  if (ageMin < 120) return `${ageMin} min old`;
  return `${ageMin} min old (${ageH < 48 ? `${ageH} h` : `${Math.round(ageH / 24)} days`})`;
}
