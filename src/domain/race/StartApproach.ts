import { getBearingDeg, getDistanceM } from '../geodesy';
import type { Coordinate } from '../model';
import type { Guidance } from './RouteGuide';

const START_RADIUS_M = 50;
const ARRIVAL_RADIUS_M = 12;
const RETREAT_M = 8;

/** Guides the athlete to the start of a race and detects the arrival. */
export class StartApproach {
  private closestM = Infinity;

  constructor(private readonly start: Coordinate) {}

  /** True once a position has been seen that was not at the start. */
  get hasPosition(): boolean {
    return this.closestM !== Infinity;
  }

  /**
   * Returns true when the session should start at `position`. An athlete who comes from farther
   * away starts at the closest approach, because starting at 50 m would be a handicap.
   */
  detectArrival(position: Coordinate): boolean {
    const distanceM = getDistanceM(position, this.start);
    if (!this.hasPosition && distanceM <= START_RADIUS_M) return true;
    this.closestM = Math.min(this.closestM, distanceM);
    const hasPassed = this.closestM <= START_RADIUS_M && distanceM > this.closestM + RETREAT_M;
    return distanceM <= ARRIVAL_RADIUS_M || hasPassed;
  }

  getGuidance(position: Coordinate): Guidance {
    return {
      bearingDeg: getBearingDeg(position, this.start),
      remainingM: getDistanceM(position, this.start),
      offRouteM: null,
      isFinished: false,
    };
  }
}
