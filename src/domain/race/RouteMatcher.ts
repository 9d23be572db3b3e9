import { getDistanceM, projectOntoLeg } from '../geodesy';
import { clamp } from '../interpolation';
import type { ProfileSample } from '../recording/ProfileSample';
import type { SampledRoute } from './SampledRoute';

/** A position within this distance of the route is on it. */
export const CORRIDOR_M = 50;

const STEP_M = 10;
/** The samples on each side of the expected progress that are always candidates. */
const BAND_HALF_WIDTH = 2;
/** A costlier step widens the search. A step that makes no progress along the route costs this. */
const MAX_CONFIDENT_STEP_COST = 5;
const MAX_NEARBY_COUNT = 24;

/** Lateral distance up to this is GPS noise and costs nothing. */
const FREE_LATERAL_M = 10;
const MAX_LATERAL_COST = 50;
const COST_PER_MISMATCH_M = 0.5;
/** Lets the match follow an athlete who rejoins far along the route within about 100 m. */
const MAX_JUMP_COST = 500;

/** A step covers at most this much route for the distance moved; the rest counts as skipped. */
const COVERAGE_FACTOR = 1.25;
const COVERAGE_SLACK_M = 20;
/** Route advance during a manual pause up to this is GPS noise and rounding to samples. */
const MIN_PAUSE_SLACK_M = 15;

const REFINEMENT_HALF_WIDTH = 3;
/** Just after a turnaround both directions fit the position, and going backward is the wrong one. */
const COST_PER_REGRESSION_M = 4;
const MAX_REGRESSION_COST = 20;

/** One hypothesis of where the athlete is, with the totals of the cheapest path that leads there. */
interface Candidate {
  progressM: number;
  cost: number;
  coveredM: number;
  pausedAdvanceM: number;
}

interface Step {
  expectedAdvanceM: number;
  maxCoveredM: number;
  /** Advance beyond this happened during a manual pause. */
  maxUnpausedAdvanceM: number;
}

const ROUTE_START: Candidate = { progressM: 0, cost: 0, coveredM: 0, pausedAdvanceM: 0 };

function findCheapest(candidates: readonly Candidate[]): Candidate {
  return candidates.reduce((best, other) => (other.cost < best.cost ? other : best));
}

/** The odometer follows a turnaround, and the straight line includes the leg it has not counted. */
function getTravelM(from: ProfileSample, to: ProfileSample): number {
  return Math.max(to.distanceM - from.distanceM, getDistanceM(from, to));
}

/**
 * Finds the distance along a route with the Viterbi algorithm. The nearest route point is ambiguous
 * on laps and out-and-back routes, so each candidate also pays for the difference between its
 * advance and the distance moved. The candidate count is bounded, whatever the route's length.
 */
export class RouteMatcher {
  progressM = 0;

  private candidates = [ROUTE_START];
  private best = ROUTE_START;
  private stepSample: ProfileSample | null = null;
  private lastSample: ProfileSample | null = null;
  private sampleCount = 0;
  private hasLeftCorridor = false;

  constructor(private readonly route: SampledRoute) {}

  /** The length of route that was travelled in order. */
  get coveredM(): number {
    const unsteppedM = Math.min(this.progressM - this.best.progressM, STEP_M);
    return Math.max(0, this.best.coveredM + unsteppedM);
  }

  /** The length of route that was passed during manual pauses. */
  get pausedAdvanceM(): number {
    return this.best.pausedAdvanceM;
  }

  addSample(sample: ProfileSample): void {
    const { lastSample, stepSample } = this;
    this.sampleCount++;
    const isNewSegment = lastSample !== null && lastSample.segmentIndex !== sample.segmentIndex;
    // A step on each side of a pause separates the advance before it from the advance during it.
    if (isNewSegment && lastSample !== stepSample) this.runStep(lastSample);
    if (isNewSegment || !stepSample || getTravelM(stepSample, sample) >= STEP_M) {
      this.runStep(sample);
    }
    this.lastSample = sample;
    this.refineProgress(sample);
  }

  private runStep(sample: ProfileSample): void {
    const { route } = this;
    const step = this.describeStep(sample);
    const bandIndexes = this.getBandIndexes(sample, step);
    const candidates = bandIndexes.map((index) => this.createCandidate(sample, index, step));

    if (!this.hasConfidentMatch(candidates)) {
      const nearbyIndexes = route.findNearbyIndexes(sample, MAX_NEARBY_COUNT, CORRIDOR_M);
      this.hasLeftCorridor = nearbyIndexes.length === 0;
      if (this.hasLeftCorridor) return;
      for (const index of nearbyIndexes) {
        if (!bandIndexes.includes(index))
          candidates.push(this.createCandidate(sample, index, step));
      }
    }
    this.candidates = candidates;
    this.best = findCheapest(candidates);
    this.stepSample = sample;
    this.hasLeftCorridor = false;
  }

  /** Away from the start, the first step has no band, so that it joins where the athlete is. */
  private getBandIndexes(sample: ProfileSample, step: Step): number[] {
    if (this.stepSample === null && getDistanceM(sample, this.route.start) > CORRIDOR_M) return [];
    const centerIndex = this.route.getIndexAt(this.best.progressM + step.expectedAdvanceM);
    const lastIndex = Math.min(this.route.samples.length - 1, centerIndex + BAND_HALF_WIDTH);
    const indexes: number[] = [];
    for (let index = Math.max(0, centerIndex - BAND_HALF_WIDTH); index <= lastIndex; index++) {
      indexes.push(index);
    }
    return indexes;
  }

  private hasConfidentMatch(candidates: readonly Candidate[]): boolean {
    return candidates.some(({ cost }) => cost - this.best.cost < MAX_CONFIDENT_STEP_COST);
  }

  private describeStep(sample: ProfileSample): Step {
    const from = this.stepSample ?? sample;
    let expectedAdvanceM = this.hasLeftCorridor
      ? getDistanceM(from, sample)
      : getTravelM(from, sample);
    if (sample.isAfterGap && !this.hasLeftCorridor && from.movingTimeS > 0) {
      // The straight leg across a gap is shorter than the bends that the athlete followed.
      const avgSpeedMps = from.distanceM / from.movingTimeS;
      const estimateM = avgSpeedMps * (sample.movingTimeS - from.movingTimeS);
      expectedAdvanceM = Math.max(expectedAdvanceM, estimateM);
    }
    const isAcrossPause = from.segmentIndex !== sample.segmentIndex;
    const travelledOnRouteM = isAcrossPause || this.hasLeftCorridor ? 0 : expectedAdvanceM;
    const maxCoveredM = COVERAGE_FACTOR * travelledOnRouteM + COVERAGE_SLACK_M;
    // Up to one sampling interval on each side of a pause is travelled but not recorded.
    const pauseSlackM = Math.max(MIN_PAUSE_SLACK_M, (2 * from.distanceM) / this.sampleCount);
    const maxUnpausedAdvanceM = isAcrossPause ? pauseSlackM : Infinity;
    return { expectedAdvanceM, maxCoveredM, maxUnpausedAdvanceM };
  }

  private createCandidate(sample: ProfileSample, index: number, step: Step): Candidate {
    const progressM = index * this.route.spacingM;
    const lateralM = getDistanceM(sample, this.route.samples[index]);
    const expectedOriginM = progressM - step.expectedAdvanceM;
    let origin = this.best;
    let cost = origin.cost + MAX_JUMP_COST;
    for (const other of this.candidates) {
      const otherCost =
        other.cost + COST_PER_MISMATCH_M * Math.abs(other.progressM - expectedOriginM);
      if (otherCost < cost) {
        origin = other;
        cost = otherCost;
      }
    }

    const advanceM = Math.max(0, progressM - origin.progressM);
    const newlyCoveredM = lateralM <= CORRIDOR_M ? Math.min(advanceM, step.maxCoveredM) : 0;
    const pausedAdvanceM = Math.max(0, advanceM - step.maxUnpausedAdvanceM);
    return {
      progressM,
      cost: cost + Math.min(Math.max(0, lateralM - FREE_LATERAL_M), MAX_LATERAL_COST),
      coveredM: Math.min(origin.coveredM + newlyCoveredM, progressM),
      pausedAdvanceM: origin.pausedAdvanceM + pausedAdvanceM,
    };
  }

  /** Projects `sample` onto the legs around the best candidate. Off the route, progress holds. */
  private refineProgress(sample: ProfileSample): void {
    if (this.stepSample === null || this.hasLeftCorridor) return;
    const { samples, spacingM } = this.route;
    const expectedM = this.best.progressM + getTravelM(this.stepSample, sample);
    const centerIndex = this.route.getIndexAt(expectedM);
    const endIndex = Math.min(samples.length - 1, centerIndex + REFINEMENT_HALF_WIDTH);

    const previousM = this.progressM;
    let lowestCost = Infinity;
    for (let index = Math.max(0, centerIndex - REFINEMENT_HALF_WIDTH); index < endIndex; index++) {
      const { fraction, distanceM } = projectOntoLeg(sample, samples[index], samples[index + 1]);
      const progressM = (index + fraction) * spacingM;
      const regressionCost = clamp(
        COST_PER_REGRESSION_M * (previousM - progressM),
        0,
        MAX_REGRESSION_COST,
      );
      const cost =
        distanceM + regressionCost + COST_PER_MISMATCH_M * Math.abs(progressM - expectedM);
      if (distanceM <= CORRIDOR_M && cost < lowestCost) {
        lowestCost = cost;
        this.progressM = progressM;
      }
    }
  }
}
