// The data model. Quantities are in SI units and instants are epoch milliseconds.

export const ACTIVITY_TYPES = ['walk', 'run', 'cycle', 'hike', 'ski', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const WAYPOINT_CATEGORIES = ['view', 'water', 'shelter', 'danger', 'other'] as const;
export type WaypointCategory = (typeof WAYPOINT_CATEGORIES)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Units = (typeof UNIT_SYSTEMS)[number];

export const MAP_STYLES = ['standard', 'terrain'] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface Position extends Coordinate {
  /** Height above sea level, or null when unknown. */
  ele: number | null;
}

/** A location reading. `accuracyM` is null for a point that came from a file. */
export interface Fix extends Position {
  t: number;
  accuracyM: number | null;
  speedMps: number | null;
}

/** A vertex of a polyline. Points with different `segmentIndex` values are not connected. */
export interface RoutePoint extends Position {
  segmentIndex: number;
}

/** An accepted fix of a session. Its `seq` column is its index in the session's point array. */
export interface TrackPoint extends Fix, RoutePoint {}

export interface Track {
  id: string;
  name: string;
  activityType: ActivityType;
  createdAt: number;
  source: 'recorded' | 'imported';
  distanceM: number;
  ascentM: number;
  /** The route reduced to a few dozen points, from its start to its end. */
  outline: Coordinate[];
  bestSessionId: string | null;
  /** The session that defined the route, while it exists. */
  routeSessionId: string | null;
}

/** A track with the figures that lists show. */
export interface TrackSummary extends Track {
  sessionCount: number;
  bestTimeS: number | null;
  /** True when the latest session is the best one and beat an earlier qualifying session. */
  hasNewBest: boolean;
  /** Start of the latest session, or `createdAt` for a track without sessions. */
  lastActivityAt: number;
  /** UTC offset of the latest session, or null for a track without sessions. */
  lastUtcOffsetMin: number | null;
}

export interface SessionStats {
  movingTimeS: number;
  elapsedTimeS: number;
  distanceM: number;
  avgSpeedMps: number;
  maxSpeedMps: number;
  ascentM: number;
  descentM: number;
  minEleM: number | null;
  maxEleM: number | null;
  calories: number;
}

/** The inputs, besides its points, that a session's statistics depend on. */
export interface StatsOptions {
  activityType: ActivityType;
  weightKg: number;
  isAutoPauseEnabled: boolean;
}

/** A discarded session is deleted, so that state is never stored. */
export type SessionState = 'recording' | 'paused' | 'finished';

export interface Session extends SessionStats, StatsOptions {
  id: string;
  /** Null until the session is saved. */
  trackId: string | null;
  /** In a finished session, the times of the first and the last point. */
  startedAt: number;
  endedAt: number;
  utcOffsetMin: number;
  state: SessionState;
  isRace: boolean;
  isEligibleForBest: boolean;
  note: string;
}

export interface WaypointDetails {
  name: string;
  category: WaypointCategory;
  note: string;
}

export interface Waypoint extends Position, WaypointDetails {
  id: string;
  /** Null while the session that marked the waypoint is unsaved. */
  trackId: string | null;
  sessionId: string | null;
  createdAt: number;
}

export interface Settings {
  weightKg: number;
  units: Units;
  sampleIntervalS: number;
  mapStyle: MapStyle;
  autoPause: boolean;
  voiceCues: boolean;
}

export interface EmergencyContact {
  name: string;
  /** E.164. */
  phone: string;
  template: string;
}
