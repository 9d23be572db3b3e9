import { getDistanceM } from '../geodesy';
import type { RoutePoint } from '../model';
import { ElevationTracker } from './ElevationTracker';

/** Shorter legs are mostly GPS jitter. */
const MIN_LEG_M = 5;

/** Totals distance and elevation along a line of points. */
export class Odometer {
  distanceM = 0;
  readonly elevation = new ElevationTracker();
  private anchor: RoutePoint | null = null;

  /** Returns true when `point` starts a segment or ends a counted leg. */
  addPoint(point: RoutePoint): boolean {
    if (this.anchor?.segmentIndex === point.segmentIndex) {
      const legM = getDistanceM(this.anchor, point);
      if (legM < MIN_LEG_M) return false;
      this.distanceM += legM;
      this.elevation.addLeg(legM, point.ele);
    } else {
      this.elevation.startSegment(point.ele);
    }
    this.anchor = point;
    return true;
  }
}
