import {
  createLocalPlane,
  getBearingDeg,
  getDistanceM,
  interpolateCoordinate,
  RADIANS_PER_DEGREE,
} from '../../src/domain/geodesy';
import { findInterval, findLowerBound, interpolateNumber } from '../../src/domain/interpolation';
import type { Fix, Position } from '../../src/domain/model';
import type { AthleteRoute } from './athleteRoutes';
import type { Controls } from './controls';

const OFF_ROUTE_DISTANCE_M = 150;
const LOOP_GAP_M = 50;
const LOOKAHEAD_M = 10;
const ACCURACY_M = 5;

export interface AthleteProgress {
  /** Along the route. It exceeds the route's length on repeats. */
  distanceM: number;
  /** The seconds of a replay that have been delivered. */
  replayedS: number;
  /** How far the athlete is beside the route, and in which direction. */
  offsetM: number;
  offsetBearingDeg: number;
}

export const START_PROGRESS: AthleteProgress = {
  distanceM: 0,
  replayedS: 0,
  offsetM: 0,
  offsetBearingDeg: 225,
};

/** Follows a route in steps of one second, and reports exact positions. */
export class Athlete {
  readonly lengthM: number;
  headingDeg: number;
  private readonly points: (Position & { distanceM: number })[];

  constructor(
    readonly route: AthleteRoute,
    public progress: AthleteProgress = { ...START_PROGRESS },
  ) {
    let distanceM = 0;
    this.points = route.points.map((point, index) => {
      distanceM += getDistanceM(route.points[Math.max(0, index - 1)], point);
      return { ...point, distanceM };
    });
    this.lengthM = distanceM;
    this.headingDeg = this.getRouteBearingDeg();
  }

  hasFinished({ isRepeating, isTurnedBack }: Controls): boolean {
    const { offsetsMs } = this.route;
    if (offsetsMs) return (this.progress.replayedS - 1) * 1000 >= offsetsMs[offsetsMs.length - 1];
    if (isTurnedBack) return this.progress.distanceM === 0;
    return !isRepeating && this.progress.distanceM >= this.lengthM;
  }

  getFix(t: number, speedMps: number | null = 0): Fix {
    return this.createFix(this.getRoutePosition(this.progress.distanceM), t, speedMps);
  }

  /** Moves for the second that ends at `t`, and returns the fixes of that second. */
  moveOneSecond(t: number, controls: Controls): Fix[] {
    if (controls.isStopped) return [this.getFix(t)];
    const speedMps = controls.speedMps ?? this.route.speedMps;
    const previousFix = this.getFix(t);
    const targetOffsetM = controls.isOffRoute ? OFF_ROUTE_DISTANCE_M : 0;

    let fixes: Fix[];
    if (this.progress.offsetM !== targetOffsetM) {
      this.moveSideways(targetOffsetM, speedMps);
      fixes = [this.getFix(t, speedMps)];
    } else if (this.route.offsetsMs) {
      fixes = this.replayOneSecond(t, this.route.offsetsMs);
    } else if (this.hasFinished(controls)) {
      fixes = [previousFix];
    } else {
      this.moveAlongRoute(speedMps, controls);
      fixes = [this.getFix(t, speedMps)];
    }

    const currentFix = this.getFix(t);
    if (getDistanceM(previousFix, currentFix) > 0) {
      this.headingDeg = getBearingDeg(previousFix, currentFix);
    }
    return fixes;
  }

  private moveAlongRoute(stepM: number, { isRepeating, isTurnedBack }: Controls): void {
    const { distanceM } = this.progress;
    this.progress.distanceM = isTurnedBack
      ? Math.max(0, distanceM - stepM)
      : Math.min(isRepeating ? Infinity : this.lengthM, distanceM + stepM);
  }

  private moveSideways(targetOffsetM: number, stepM: number): void {
    const { offsetM } = this.progress;
    if (offsetM === 0) this.progress.offsetBearingDeg = this.getRouteBearingDeg() - 90;
    this.progress.offsetM =
      offsetM < targetOffsetM
        ? Math.min(targetOffsetM, offsetM + stepM)
        : Math.max(targetOffsetM, offsetM - stepM);
  }

  /** Returns no fix during a gap in the file or after its end, so that its duration is kept. */
  private replayOneSecond(t: number, offsetsMs: readonly number[]): Fix[] {
    const replayMs = this.progress.replayedS++ * 1000;
    const findIndexAfter = (offsetMs: number): number =>
      findLowerBound(offsetsMs, (value) => value, offsetMs + 1);
    const firstIndex = findIndexAfter(replayMs - 1000);
    const points = this.points.slice(firstIndex, findIndexAfter(replayMs));
    this.progress.distanceM = points.at(-1)?.distanceM ?? this.progress.distanceM;
    return points.map((point, index) =>
      this.createFix(point, t - replayMs + offsetsMs[firstIndex + index], null),
    );
  }

  private createFix(position: Position, t: number, speedMps: number | null): Fix {
    const { offsetM, offsetBearingDeg } = this.progress;
    const angle = offsetBearingDeg * RADIANS_PER_DEGREE;
    const offset = { x: offsetM * Math.sin(angle), y: offsetM * Math.cos(angle) };
    const coordinate = createLocalPlane(position).unproject(offset);
    return { ...coordinate, ele: position.ele, t, accuracyM: ACCURACY_M, speedMps };
  }

  private getRouteBearingDeg(): number {
    const { distanceM } = this.progress;
    return getBearingDeg(
      this.getRoutePosition(distanceM),
      this.getRoutePosition(distanceM + LOOKAHEAD_M),
    );
  }

  /** Beyond the end, a loop starts again and any other route is followed back. */
  private getRoutePosition(distanceM: number): Position {
    const { points, lengthM } = this;
    const lapIndex = distanceM > lengthM && lengthM > 0 ? Math.floor(distanceM / lengthM) : 0;
    const lapDistanceM = distanceM - lapIndex * lengthM;
    const isLoop = getDistanceM(points[0], points[points.length - 1]) <= LOOP_GAP_M;
    const { from, to, fraction } = findInterval(
      points,
      (point) => point.distanceM,
      isLoop || lapIndex % 2 === 0 ? lapDistanceM : lengthM - lapDistanceM,
    );
    const ele =
      from.ele === null || to.ele === null ? null : interpolateNumber(from.ele, to.ele, fraction);
    return { ...interpolateCoordinate(from, to, fraction), ele };
  }
}
