import { getBearingDeg } from '../geodesy';
import type { RoutePoint, SessionStats, StatsOptions, TrackPoint } from '../model';
import type { Ghost } from '../race/ghost';
import { getRaceStatus, type RaceStatus } from '../race/raceStatus';
import { type Guidance, RouteGuide } from '../race/RouteGuide';
import { SampledRoute } from '../race/SampledRoute';
import { EMPTY_TRAIL, extendTrail, type Trail } from '../trail';
import type { Profile } from './ProfileSample';
import { StatsAccumulator } from './StatsAccumulator';

/** The route that a session follows. */
export interface Course {
  route: SampledRoute;
  isRace: boolean;
  ghost: Ghost | null;
}

export interface LiveSnapshot {
  pointCount: number;
  stats: SessionStats;
  speedMps: number;
  courseDeg: number | null;
  isAutoPaused: boolean;
  /** Times of the first and the last point, or null before the first point. */
  timeRange: { fromT: number; toT: number } | null;
  trail: Trail;
  /** Along the athlete's own trail while backtracking, otherwise along the course. */
  guidance: Guidance | null;
  /** The athlete's own trail in reverse, while backtracking. */
  backtrackRoute: readonly RoutePoint[] | null;
  race: RaceStatus | null;
}

/** Everything that follows from the points of a running session, at a constant cost per point. */
export class LiveSession {
  readonly points: TrackPoint[] = [];
  private readonly accumulator: StatsAccumulator;
  private readonly guide: RouteGuide | null;
  private backtrack: { guide: RouteGuide; route: readonly RoutePoint[]; seq: number } | null = null;
  private trail = EMPTY_TRAIL;

  constructor(
    private readonly options: StatsOptions,
    private readonly course: Course | null,
  ) {
    this.accumulator = new StatsAccumulator(options);
    this.guide = course && new RouteGuide(course.route);
  }

  get vertices(): Profile {
    return this.accumulator.vertices;
  }

  get backtrackSeq(): number | null {
    return this.backtrack?.seq ?? null;
  }

  addPoint(point: TrackPoint): void {
    const { accumulator } = this;
    const vertexCount = accumulator.vertices.length;
    const sample = accumulator.addPoint(point);
    this.points.push(point);
    for (const vertex of accumulator.vertices.slice(vertexCount)) {
      this.trail = extendTrail(this.trail, vertex);
    }
    this.guide?.addSample(sample, accumulator.isStationary);
    this.backtrack?.guide.addSample(sample, accumulator.isStationary);
  }

  /** Starts guidance along the trail so far, in reverse. Does nothing before the first point. */
  startBacktrack(): void {
    if (this.points.length === 0) return;
    // Segments are joined, because the athlete has to cross the stretches that were paused.
    const route = this.accumulator
      .getProfile()
      .map(({ lat, lon, ele }) => ({ lat, lon, ele, segmentIndex: 0 }))
      .reverse();
    this.backtrack = {
      route,
      guide: new RouteGuide(new SampledRoute(route)),
      seq: this.points.length,
    };
  }

  stopBacktrack(): void {
    this.backtrack = null;
  }

  /** `pausedNowT` is the current time during a manual pause, when the ghost moves on. */
  getSnapshot(pausedNowT: number | null): LiveSnapshot {
    const { lastSample, vertices, isStationary } = this.accumulator;
    const guide = this.backtrack?.guide ?? this.guide;
    const [from, to] = vertices.slice(-2);
    return {
      pointCount: this.points.length,
      stats: this.accumulator.getStats(),
      speedMps: isStationary || pausedNowT !== null ? 0 : (lastSample?.speedMps ?? 0),
      courseDeg: to ? getBearingDeg(from, to) : null,
      isAutoPaused: isStationary && this.options.isAutoPauseEnabled,
      timeRange: lastSample && { fromT: vertices[0].t, toT: lastSample.t },
      trail: this.trail,
      guidance: guide && lastSample && guide.getGuidance(lastSample),
      backtrackRoute: this.backtrack?.route ?? null,
      race: this.getRace(pausedNowT),
    };
  }

  private getRace(pausedNowT: number | null): RaceStatus | null {
    const { course, guide } = this;
    const { lastSample, vertices } = this.accumulator;
    if (!course?.isRace || !guide || !lastSample) return null;
    const totals = pausedNowT === null ? lastSample : { ...lastSample, t: pausedNowT };
    return getRaceStatus(guide.attempt, course.ghost, vertices[0].t, totals);
  }
}
