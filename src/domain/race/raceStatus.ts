import type { ProfileSample } from '../recording/ProfileSample';
import { compareWithGhost, type Ghost, type GhostComparison } from './ghost';
import type { AttemptResult, RouteAttempt } from './RouteAttempt';

export interface RaceResult {
  movingTimeS: number;
  /** The best time minus `movingTimeS`, or null on a track without a best time. */
  marginS: number | null;
  isNewBest: boolean;
  attempt: AttemptResult;
}

export interface RaceStatus {
  progressM: number;
  lengthM: number;
  /** Null without a ghost. Frozen at the finish. */
  comparison: GhostComparison | null;
  /** Null until the finish. */
  result: RaceResult | null;
}

/** On equal times the earlier session stays the best. */
export function createRaceResult(
  attempt: AttemptResult,
  movingTimeS: number,
  bestTimeS: number | null,
): RaceResult {
  const marginS = bestTimeS === null ? null : bestTimeS - movingTimeS;
  const isNewBest = attempt.isEligibleForBest && (marginS === null || marginS > 0);
  return { movingTimeS, marginS, isNewBest, attempt };
}

/** `totals` are the session's totals at the time of the comparison, and `startT` is its start. */
export function getRaceStatus(
  attempt: RouteAttempt,
  ghost: Ghost | null,
  startT: number,
  totals: Pick<ProfileSample, 't' | 'movingTimeS' | 'distanceM'>,
): RaceStatus {
  const { progressM, remainingM, finish } = attempt;
  const { t, movingTimeS, distanceM } = finish ?? totals;
  const elapsedS = (t - startT) / 1000;
  const avgSpeedMps = movingTimeS > 0 ? distanceM / movingTimeS : 0;
  const athlete = { progressM, remainingM, elapsedS, movingTimeS, avgSpeedMps };
  const bestTimeS = ghost?.movingTimeS ?? null;
  return {
    progressM,
    lengthM: attempt.route.lengthM,
    comparison: ghost && compareWithGhost(ghost, athlete),
    result: finish && createRaceResult(attempt.getResult(), Math.round(movingTimeS), bestTimeS),
  };
}
