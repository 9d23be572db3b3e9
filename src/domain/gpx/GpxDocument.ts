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

/** A file that cannot be imported. `reason` names the cause. */
export class GpxFileError extends UserFacingError {
  constructor(
    readonly title: string,
    readonly reason: string,
  ) {
    super(`${title}\n${reason}`);
  }
}

/** A file that is not GPX, is malformed or has no points. */
export class NoTrackPointsError extends GpxFileError {
  constructor(reason: string) {
    super('No track points found', reason);
  }
}

export function createDamageError(lineNumber: number, detail: string): NoTrackPointsError {
  return new NoTrackPointsError(`The file is damaged on line ${lineNumber}: ${detail}.`);
}
