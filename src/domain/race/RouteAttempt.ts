import { getDistanceM, projectOntoLeg } from '../geodesy';
import { interpolateNumber } from '../interpolation';
import type { ProfileSample } from '../recording/ProfileSample';
import { RouteMatcher } from './RouteMatcher';
import type { SampledRoute } from './SampledRoute';

export const MIN_COVERED_FRACTION = 0.95;
export const MAX_PAUSED_ADVANCE_M = 20;
export const FINISH_RADIUS_M = 50;

/** The finish is declared this far before the end, where GPS noise would otherwise hide it. */
const FINISH_LEAD_M = 10;
/** An athlete who stops this close to the end has finished, because GPS cannot tell otherwise. */
const MAX_STOP_DISTANCE_M = 25;
/** An athlete this much farther from the end than at the closest approach has passed it. */
const RETREAT_M = 15;
/** Passing the end is a finish only after this distance, or after half of a shorter route. */
const MIN_FINISH_COVERAGE_M = 500;
const MIN_EXTRAPOLATION_SPEED_MPS = 1;

/** The moment when a session reached the end of a route, with its totals at that moment. */
export interface Finish {
  t: number;
  movingTimeS: number;
  distanceM: number;
}

export interface AttemptResult {
  isEligibleForBest: boolean;
  coveredFraction: number;
  pausedAdvanceM: number;
  finish: Finish | null;
}

function interpolateFinish(from: ProfileSample, to: ProfileSample, fraction: number): Finish {
  return {
    t: interpolateNumber(from.t, to.t, fraction),
    movingTimeS: interpolateNumber(from.movingTimeS, to.movingTimeS, fraction),
    distanceM: interpolateNumber(from.distanceM, to.distanceM, fraction),
  };
}

function extrapolateFinish(sample: ProfileSample, remainingM: number): Finish {
  const remainingS = remainingM / Math.max(sample.speedMps, MIN_EXTRAPOLATION_SPEED_MPS);
  return {
    t: sample.t + remainingS * 1000,
    movingTimeS: sample.movingTimeS + remainingS,
    distanceM: sample.distanceM + remainingM,
  };
}

/** Follows one session along a route, up to its finish, and applies the best-time rule. */
export class RouteAttempt {
  finish: Finish | null = null;

  private readonly matcher: RouteMatcher;
  private lastSample: ProfileSample | null = null;
  private closestApproach: { distanceToEndM: number; finish: Finish } | null = null;
  private maxCoveredM = 0;
  private isEligibleForBest = false;

  constructor(readonly route: SampledRoute) {
    this.matcher = new RouteMatcher(route);
  }

  get progressM(): number {
    return this.finish ? this.route.lengthM : this.matcher.progressM;
  }

  get remainingM(): number {
    return Math.max(0, this.route.lengthM - this.progressM);
  }

  addSample(sample: ProfileSample): void {
    if (this.finish) return;
    const from = this.lastSample?.segmentIndex === sample.segmentIndex ? this.lastSample : sample;
    const remainingBeforeM = this.remainingM;
    const coveredBeforeM = this.matcher.coveredM;
    this.lastSample = sample;
    this.matcher.addSample(sample);
    this.maxCoveredM = Math.max(this.maxCoveredM, this.matcher.coveredM);

    // The whole leg is tested, because sparse fixes can lie on either side of the finish.
    const { fraction, distanceM: distanceToEndM } = projectOntoLeg(this.route.end, from, sample);
    if (distanceToEndM <= FINISH_RADIUS_M) {
      const travelledM = Math.min(fraction * getDistanceM(from, sample), remainingBeforeM);
      const remainingM = Math.min(remainingBeforeM - travelledM, this.remainingM);
      const coveredM = Math.max(coveredBeforeM + travelledM, this.matcher.coveredM);
      if (remainingM <= FINISH_RADIUS_M + FINISH_LEAD_M) {
        const finish =
          fraction === 1 && remainingM <= FINISH_LEAD_M
            ? extrapolateFinish(sample, remainingM)
            : interpolateFinish(from, sample, fraction);
        this.recordApproach(distanceToEndM, coveredM + Math.min(remainingM, FINISH_LEAD_M), finish);
      }
    }
    this.detectFinish(sample);
  }

  /** Called in place of `addSample` while the athlete stands still. */
  handleStop(): void {
    if (this.remainingM <= MAX_STOP_DISTANCE_M)
      this.finish ??= this.closestApproach?.finish ?? null;
  }

  getResult(): AttemptResult {
    return {
      isEligibleForBest: this.isEligibleForBest,
      coveredFraction: Math.min(1, this.maxCoveredM / Math.max(1, this.route.lengthM)),
      pausedAdvanceM: this.matcher.pausedAdvanceM,
      finish: this.finish,
    };
  }

  private recordApproach(distanceToEndM: number, coveredM: number, finish: Finish): void {
    const { lengthM } = this.route;
    if (coveredM < Math.min(MIN_FINISH_COVERAGE_M, lengthM / 2)) return;
    this.maxCoveredM = Math.max(this.maxCoveredM, coveredM);
    this.isEligibleForBest =
      this.maxCoveredM >= MIN_COVERED_FRACTION * lengthM &&
      this.matcher.pausedAdvanceM <= MAX_PAUSED_ADVANCE_M;
    if (distanceToEndM <= (this.closestApproach?.distanceToEndM ?? Infinity)) {
      this.closestApproach = { distanceToEndM, finish };
    }
  }

  private detectFinish(sample: ProfileSample): void {
    const approach = this.closestApproach;
    if (approach === null) return;
    const hasRetreated = getDistanceM(sample, this.route.end) > approach.distanceToEndM + RETREAT_M;
    if (hasRetreated || this.remainingM <= FINISH_LEAD_M) this.finish = approach.finish;
  }
}
