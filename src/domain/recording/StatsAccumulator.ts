import type { ActivityType, Coordinate, SessionStats, StatsOptions, TrackPoint } from '../model';
import { MotionClassifier } from './MotionClassifier';
import { Odometer } from './Odometer';
import type { Profile, ProfileSample } from './ProfileSample';

const MET_BY_ACTIVITY: Record<ActivityType, number> = {
  walk: 3.5,
  hike: 6,
  run: 9.8,
  cycle: 7.5,
  ski: 7,
  other: 5,
};

/** Two seconds, with room for the jitter of fix timestamps. */
const MAX_MEDIAN_INTERVAL_MS = 2200;
const MIN_GAP_MS = 15_000;

function getMedian(a: number, b: number, c: number): number {
  return Math.max(Math.min(a, b), Math.min(Math.max(a, b), c));
}

function areAdjacent(earlier: TrackPoint, later: TrackPoint): boolean {
  return (
    earlier.segmentIndex === later.segmentIndex && later.t - earlier.t <= MAX_MEDIAN_INTERVAL_MS
  );
}

/**
 * Computes a session's statistics from its points, at a constant cost per point. Recording,
 * recovery, trimming and import all use it, so their figures agree.
 */
export class StatsAccumulator {
  /** The samples that start a segment, end one, or end a counted leg. Append-only. */
  readonly vertices: ProfileSample[] = [];
  lastSample: ProfileSample | null = null;

  private readonly motion: MotionClassifier;
  private readonly odometer = new Odometer();
  private lastPoint: TrackPoint | null = null;
  private secondLastPoint: TrackPoint | null = null;

  constructor(private readonly options: StatsOptions) {
    this.motion = new MotionClassifier(options.isAutoPauseEnabled);
  }

  /** True while the athlete stands still, whether or not auto-pause is enabled. */
  get isStationary(): boolean {
    return this.motion.isStationary;
  }

  /** `point.t` is not earlier than the time of the preceding point. */
  addPoint(point: TrackPoint): ProfileSample {
    const previous = this.lastSample;
    const isSameSegment = previous?.segmentIndex === point.segmentIndex;
    if (previous && !isSameSegment && previous !== this.vertices.at(-1)) {
      this.vertices.push(previous);
    }

    const { lat, lon } = this.smoothPosition(point);
    const sample: ProfileSample = {
      t: point.t,
      lat,
      lon,
      ele: point.ele,
      segmentIndex: point.segmentIndex,
      distanceM: 0,
      movingTimeS: 0,
      speedMps: 0,
      isAfterGap: isSameSegment && point.t - previous.t > MIN_GAP_MS,
    };
    this.motion.addSample(sample, point.speedMps);
    if (!this.motion.isStationary && this.odometer.addPoint(sample)) this.vertices.push(sample);
    sample.distanceM = this.odometer.distanceM;

    this.secondLastPoint = this.lastPoint;
    this.lastPoint = point;
    this.lastSample = sample;
    return sample;
  }

  getStats(): SessionStats {
    const { lastSample, options } = this;
    const { distanceM, elevation } = this.odometer;
    const movingTimeS = Math.round(lastSample?.movingTimeS ?? 0);
    const avgSpeedMps = movingTimeS > 0 ? distanceM / movingTimeS : 0;
    const kcalPerHour = MET_BY_ACTIVITY[options.activityType] * options.weightKg;
    return {
      movingTimeS,
      elapsedTimeS: lastSample ? Math.round((lastSample.t - this.vertices[0].t) / 1000) : 0,
      distanceM,
      avgSpeedMps,
      maxSpeedMps: Math.max(this.motion.maxSpeedMps, avgSpeedMps),
      ascentM: elevation.ascentM,
      descentM: elevation.descentM,
      minEleM: elevation.minEleM ?? lastSample?.ele ?? null,
      maxEleM: elevation.maxEleM ?? lastSample?.ele ?? null,
      calories: Math.round((kcalPerHour * movingTimeS) / 3600),
    };
  }

  /** Copies the vertices, so it is not for use after every point. */
  getProfile(): Profile {
    const { lastSample, vertices } = this;
    return lastSample && lastSample !== vertices.at(-1) ? [...vertices, lastSample] : [...vertices];
  }

  /** The median of three closely spaced fixes removes a single outlier. */
  private smoothPosition(point: TrackPoint): Coordinate {
    const { secondLastPoint: first, lastPoint: second } = this;
    if (!first || !second || !areAdjacent(first, second) || !areAdjacent(second, point)) {
      return point;
    }
    return {
      lat: getMedian(first.lat, second.lat, point.lat),
      lon: getMedian(first.lon, second.lon, point.lon),
    };
  }
}
