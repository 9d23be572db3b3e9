import { getDistanceM, isValidCoordinate } from '../geodesy';
import type { Fix, TrackPoint } from '../model';

const MAX_ACCURACY_M = 30;
export const MAX_SPEED_MPS = 60;
const REPLACEMENT_FIX_COUNT = 3;
/** Fix timestamps jitter, so a fix may be this much earlier than the sampling interval asks. */
const INTERVAL_TOLERANCE_MS = 500;

/** True when `fix` has real coordinates and is accurate enough to record. */
export function isUsableFix(fix: Fix): boolean {
  const isNullIsland = fix.lat === 0 && fix.lon === 0;
  const isAccurate = fix.accuracyM === null || fix.accuracyM <= MAX_ACCURACY_M;
  return isValidCoordinate(fix) && !isNullIsland && isAccurate;
}

function isReachable(from: Fix, to: Fix): boolean {
  return getDistanceM(from, to) <= (MAX_SPEED_MPS * (to.t - from.t)) / 1000;
}

/**
 * Selects the fixes that become points of a session. The first fix of a segment is held until a
 * second one confirms it, because a wrong first fix would make every later one look like a jump.
 */
export class FixFilter {
  private isStartConfirmed: boolean;
  /** Consecutive fixes that agree with each other and not with the unconfirmed start. */
  private rejectedRun: TrackPoint[] = [];

  /** `reference` is the last stored point of a session that continues. */
  constructor(private reference: TrackPoint | null = null) {
    this.isStartConfirmed = reference !== null;
  }

  /** Returns the points that `candidate` adds to the session, oldest first. */
  filterPoint(candidate: TrackPoint, sampleIntervalS: number): TrackPoint[] {
    const { reference } = this;
    const latestT = (this.rejectedRun.at(-1) ?? reference)?.t ?? -Infinity;
    const isTooEarly = candidate.t - latestT < sampleIntervalS * 1000 - INTERVAL_TOLERANCE_MS;
    if (isTooEarly || !isUsableFix(candidate)) return [];

    if (reference?.segmentIndex !== candidate.segmentIndex) {
      this.reference = candidate;
      this.isStartConfirmed = false;
      this.rejectedRun = [];
      return [];
    }
    if (isReachable(reference, candidate)) {
      return this.acceptPoints(this.isStartConfirmed ? [candidate] : [reference, candidate]);
    }
    if (this.isStartConfirmed) return [];

    const lastRejected = this.rejectedRun.at(-1);
    const isConsistent = lastRejected !== undefined && isReachable(lastRejected, candidate);
    this.rejectedRun = isConsistent ? [...this.rejectedRun, candidate] : [candidate];
    return this.rejectedRun.length < REPLACEMENT_FIX_COUNT
      ? []
      : this.acceptPoints(this.rejectedRun);
  }

  private acceptPoints(points: TrackPoint[]): TrackPoint[] {
    this.reference = points[points.length - 1];
    this.isStartConfirmed = true;
    this.rejectedRun = [];
    return points;
  }
}
