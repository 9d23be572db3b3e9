import { formatProximity } from '../format';
import type { Units } from '../model';
import {
  type AttemptResult,
  FINISH_RADIUS_M,
  MAX_PAUSED_ADVANCE_M,
  MIN_COVERED_FRACTION,
} from './RouteAttempt';

/** Says why an attempt whose `isEligibleForBest` is false does not count for the best time. */
export function describeIneligibility(result: AttemptResult, units: Units): string {
  if (result.pausedAdvanceM > MAX_PAUSED_ADVANCE_M) {
    return `You moved about ${formatProximity(result.pausedAdvanceM, units)} along the route while paused.`;
  }
  if (result.coveredFraction < MIN_COVERED_FRACTION) {
    const percent = Math.floor(result.coveredFraction * 100);
    return `You covered ${percent}% of the route. A best time needs ${MIN_COVERED_FRACTION * 100}%, in order.`;
  }
  return `You did not pass within ${formatProximity(FINISH_RADIUS_M, units)} of the finish.`;
}
