// The records of backup format 1, which docs/data-formats.md describes. The schemas list their own
// fields, so that a change to the data model cannot silently change the format.

import { z } from 'zod';

import { isValidCoordinate } from '../geodesy';
import { ACTIVITY_TYPES, type RoutePoint, type TrackPoint, WAYPOINT_CATEGORIES } from '../model';
import { settingsSchema } from '../validation';

export type RoutePointRow = [lat: number, lon: number, ele: number | null, segmentIndex: number];
export type TrackPointRow = [
  ...RoutePointRow,
  t: number,
  accuracyM: number | null,
  speedMps: number | null,
];

export function toRoutePointRow({ lat, lon, ele, segmentIndex }: RoutePoint): RoutePointRow {
  return [lat, lon, ele, segmentIndex];
}

export function toTrackPointRow(point: TrackPoint): TrackPointRow {
  const { lat, lon, ele, segmentIndex, t, accuracyM, speedMps } = point;
  return [lat, lon, ele, segmentIndex, t, accuracyM, speedMps];
}

export function toRoutePoint(row: RoutePointRow): RoutePoint {
  return { lat: row[0], lon: row[1], ele: row[2], segmentIndex: row[3] };
}

export function toTrackPoint(row: TrackPointRow): TrackPoint {
  return {
    lat: row[0],
    lon: row[1],
    ele: row[2],
    segmentIndex: row[3],
    t: row[4],
    accuracyM: row[5],
    speedMps: row[6],
  };
}

// Rows number in the millions, so plain functions check them in place of tuple schemas.

function isNullableNumber(value: unknown): boolean {
  return value === null || Number.isFinite(value);
}

function isRoutePointRow(row: unknown): row is unknown[] {
  return (
    Array.isArray(row) &&
    Number.isFinite(row[0]) &&
    Number.isFinite(row[1]) &&
    isValidCoordinate({ lat: row[0], lon: row[1] }) &&
    isNullableNumber(row[2]) &&
    Number.isInteger(row[3])
  );
}

function isTrackPointRow(row: unknown): boolean {
  return (
    isRoutePointRow(row) &&
    Number.isFinite(row[4]) &&
    isNullableNumber(row[5]) &&
    isNullableNumber(row[6])
  );
}

function createRowsSchema<Row>(isRow: (row: unknown) => boolean): z.ZodType<Row[]> {
  return z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow));
}

const coordinateShape = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };

const trackSchema = z.object({
  id: z.string(),
  name: z.string(),
  activityType: z.enum(ACTIVITY_TYPES),
  createdAt: z.number(),
  source: z.enum(['recorded', 'imported']),
  distanceM: z.number(),
  ascentM: z.number(),
  outline: z.array(z.object(coordinateShape)).min(1),
  routeSessionId: z.string().nullable(),
});

const sessionSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  state: z.literal('finished'),
  activityType: z.enum(ACTIVITY_TYPES),
  startedAt: z.number(),
  endedAt: z.number(),
  utcOffsetMin: z.number(),
  weightKg: z.number(),
  isAutoPauseEnabled: z.boolean(),
  isRace: z.boolean(),
  isEligibleForBest: z.boolean(),
  note: z.string(),
  movingTimeS: z.number(),
  elapsedTimeS: z.number(),
  distanceM: z.number(),
  avgSpeedMps: z.number(),
  maxSpeedMps: z.number(),
  ascentM: z.number(),
  descentM: z.number(),
  minEleM: z.number().nullable(),
  maxEleM: z.number().nullable(),
  calories: z.number(),
});

const waypointSchema = z.object({
  id: z.string(),
  trackId: z.string(),
  sessionId: z.string().nullable(),
  name: z.string(),
  category: z.enum(WAYPOINT_CATEGORIES),
  note: z.string(),
  ...coordinateShape,
  ele: z.number().nullable(),
  createdAt: z.number(),
});

export const recordSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('settings'),
    settings: settingsSchema.nullable(),
    contact: z.object({ name: z.string(), template: z.string() }).nullable(),
  }),
  z.object({
    type: z.literal('routePoints'),
    rows: createRowsSchema<RoutePointRow>(isRoutePointRow),
  }),
  z.object({ type: z.literal('track'), track: trackSchema }),
  z.object({
    type: z.literal('sessionPoints'),
    rows: createRowsSchema<TrackPointRow>(isTrackPointRow),
  }),
  z.object({ type: z.literal('session'), session: sessionSchema }),
  z.object({ type: z.literal('waypoint'), waypoint: waypointSchema }),
  z.object({ type: z.literal('end'), checksum: z.number() }),
]);

export type BackupRecord = z.infer<typeof recordSchema>;
export type BackupTrack = z.infer<typeof trackSchema>;
