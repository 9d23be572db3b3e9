import { UserFacingError } from '../errors';
import type { ActivityType, Position, RoutePoint, WaypointDetails } from '../model';

export interface GpxPoint extends RoutePoint {
  t: number | null;
}

/** A `trk` or an `rte` with at least one valid point. */
export interface GpxTrack {
  name: string;
  note: string;
  activityType: ActivityType | null;
  points: GpxPoint[];
  /** The offset of the first time, or null when that time is in UTC or has no zone. */
  utcOffsetMin: number | null;
  /** The text of the first `time` element that could not be read. */
  unreadableTime: string | null;
}

export interface GpxWaypoint extends Position, WaypointDetails {
  t: number | null;
}

export interface GpxDocument {
  tracks: GpxTrack[];
  waypoints: GpxWaypoint[];
  /** Points and waypoints that were skipped for their coordinates. */
  invalidPointCount: number;
  /** Points that were kept without their elevation. */
  invalidElevationCount: number;
}

export const NO_POINTS_TITLE = 'No track points found';

/** A file that is not GPX, is malformed or has no points. `reason` names the cause. */
export class NoTrackPointsError extends UserFacingError {
  constructor(readonly reason: string) {
    super(`${NO_POINTS_TITLE}\n${reason}`);
  }
}
