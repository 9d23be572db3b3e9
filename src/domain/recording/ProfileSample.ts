import type { RoutePoint } from '../model';

/** A smoothed position of a session with the totals up to it. `ele` is not smoothed. */
export interface ProfileSample extends RoutePoint {
  t: number;
  distanceM: number;
  movingTimeS: number;
  /** The speed over the preceding 10 s. */
  speedMps: number;
  /** True when the preceding point of the segment is over 15 s older. */
  isAfterGap: boolean;
}

/**
 * The samples of a session that end a counted leg, plus the first and last of each segment.
 * `t`, `distanceM` and `movingTimeS` never decrease, and the last sample holds the totals.
 */
export type Profile = readonly ProfileSample[];
