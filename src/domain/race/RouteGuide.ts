import { getBearingDeg, getDistanceM } from '../geodesy';
import type { Coordinate } from '../model';
import type { ProfileSample } from '../recording/ProfileSample';
import { RouteAttempt } from './RouteAttempt';
import { CORRIDOR_M } from './RouteMatcher';
import type { SampledRoute } from './SampledRoute';

const LOOKAHEAD_M = 30;
const OFF_ROUTE_DELAY_MS = 5000;
const BACK_ON_ROUTE_M = 35;

/** Where to go next. */
export interface Guidance {
  bearingDeg: number;
  remainingM: number;
  /** The distance to the nearest route point ahead while off route, otherwise null. */
  offRouteM: number | null;
  isFinished: boolean;
}

/** Guides a live session along a route. */
export class RouteGuide {
  readonly attempt: RouteAttempt;
  private isOffRoute = false;
  private leftCorridorAtT: number | null = null;

  constructor(private readonly route: SampledRoute) {
    this.attempt = new RouteAttempt(route);
  }

  /** Progress holds while `isStationary`, so that GPS drift does not move it. */
  addSample(sample: ProfileSample, isStationary: boolean): void {
    if (isStationary) this.attempt.handleStop();
    else this.attempt.addSample(sample);

    const distanceM = this.attempt.finish ? 0 : this.getDistanceToRouteM(sample);
    this.leftCorridorAtT = distanceM > CORRIDOR_M ? (this.leftCorridorAtT ?? sample.t) : null;
    this.isOffRoute = this.isOffRoute
      ? distanceM > BACK_ON_ROUTE_M
      : sample.t - (this.leftCorridorAtT ?? sample.t) >= OFF_ROUTE_DELAY_MS;
  }

  getGuidance(position: Coordinate): Guidance {
    const { progressM, remainingM, finish } = this.attempt;
    const target = this.isOffRoute
      ? this.route.findNearestSample(position, progressM)
      : this.route.getCoordinateAt(progressM + LOOKAHEAD_M);
    return {
      bearingDeg: getBearingDeg(position, target),
      remainingM,
      offRouteM: this.isOffRoute ? getDistanceM(position, target) : null,
      isFinished: finish !== null,
    };
  }

  private getDistanceToRouteM(position: Coordinate): number {
    const matchedM = getDistanceM(position, this.route.getCoordinateAt(this.attempt.progressM));
    if (matchedM <= BACK_ON_ROUTE_M) return matchedM;
    return getDistanceM(position, this.route.findNearestSample(position));
  }
}
