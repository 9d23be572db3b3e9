import { getDistanceM } from '../geodesy';
import { interpolateNumber } from '../interpolation';
import type { TrackPoint } from '../model';
import { MAX_SPEED_MPS } from '../recording/FixFilter';
import type { GpxPoint } from './GpxDocument';
import { isPlausibleTime } from './values';

/** The share of points that may lack a usable time, and of legs that may be too fast. */
const MAX_FAULT_FRACTION = 0.1;
const MAX_GAP_MS = 30 * 24 * 3600 * 1000;
/** Most files state whole seconds, so two points with equal times can be this far apart. */
const TIME_RESOLUTION_S = 1;
/** A leg that is too fast and longer than this is a position fault, which adds no distance. */
const MIN_JUMP_M = 1000;

/** Why the times of a track do not describe an activity. */
export type TimingFault =
  'untimed' | 'partlyTimed' | 'invalidDates' | 'unordered' | 'noDuration' | 'longGap' | 'tooFast';

/** Turns the points of a file into the points of a session, whose times never decrease. */
export class SessionPointBuilder {
  readonly points: TrackPoint[] = [];

  private timedCount = 0;
  private plausibleCount = 0;
  private acceptedCount = 0;
  private fastLegCount = 0;
  private jumpCount = 0;
  private distanceM = 0;
  private longestGapMs = 0;

  constructor(private readonly source: readonly GpxPoint[]) {}

  /** Call with each index of `source` in order. */
  addPoint(index: number): void {
    const { t } = this.source[index];
    const lastT = this.points.at(-1)?.t;
    if (t !== null) this.timedCount++;
    if (isPlausibleTime(t)) this.plausibleCount++;
    if (isPlausibleTime(t) && this.isInOrder(index, t, lastT ?? -Infinity)) {
      this.acceptedCount++;
      this.appendUpTo(index, lastT ?? t, t);
    } else if (index === this.source.length - 1 && lastT !== undefined) {
      this.appendUpTo(index, lastT, lastT);
    }
  }

  /** Returns null when `points` describe an activity. */
  getFault(): TimingFault | null {
    const minCount = (1 - MAX_FAULT_FRACTION) * this.source.length;
    if (this.timedCount === 0) return 'untimed';
    if (this.timedCount < minCount) return 'partlyTimed';
    if (this.plausibleCount < minCount) return 'invalidDates';
    if (this.acceptedCount < minCount) return 'unordered';
    const durationS = (this.points[this.points.length - 1].t - this.points[0].t) / 1000;
    if (durationS < TIME_RESOLUTION_S) return 'noDuration';
    if (this.longestGapMs > MAX_GAP_MS) return 'longGap';
    const hasManyFastLegs = this.fastLegCount > MAX_FAULT_FRACTION * this.source.length;
    return hasManyFastLegs || this.distanceM > MAX_SPEED_MPS * durationS ? 'tooFast' : null;
  }

  /** False for a time before the last accepted one, and for one that is ahead of the next two. */
  private isInOrder(index: number, t: number, lastT: number): boolean {
    const isAheadOf = (point: GpxPoint | undefined): boolean =>
      point !== undefined && isPlausibleTime(point.t) && point.t >= lastT && point.t < t;
    return t >= lastT && !(isAheadOf(this.source[index + 1]) && isAheadOf(this.source[index + 2]));
  }

  /** Appends the points up to `lastIndex`, spread evenly from after `fromT` to `toT`. */
  private appendUpTo(lastIndex: number, fromT: number, toT: number): void {
    const previousIndex = this.points.length - 1;
    for (let index = previousIndex + 1; index <= lastIndex; index++) {
      const fraction = (index - previousIndex) / (lastIndex - previousIndex);
      const t = Math.round(interpolateNumber(fromT, toT, fraction));
      if (index > 0) this.measureLeg(index, t - this.points[index - 1].t);
      const { lat, lon, ele } = this.source[index];
      const segmentIndex = this.source[index].segmentIndex + this.jumpCount;
      this.points.push({ t, lat, lon, ele, accuracyM: null, speedMps: null, segmentIndex });
    }
  }

  private measureLeg(index: number, durationMs: number): void {
    const from = this.source[index - 1];
    const to = this.source[index];
    this.longestGapMs = Math.max(this.longestGapMs, durationMs);
    if (from.segmentIndex !== to.segmentIndex) return;
    const legM = getDistanceM(from, to);
    const isTooFast = legM > MAX_SPEED_MPS * Math.max(TIME_RESOLUTION_S, durationMs / 1000);
    if (isTooFast) this.fastLegCount++;
    if (isTooFast && legM > MIN_JUMP_M) this.jumpCount++;
    else this.distanceM += legM;
  }
}
