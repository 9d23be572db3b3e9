import type { Waypoint, WaypointDetails } from '../domain/model';
import { insertRows, updateRow } from './rows';
import type { SqlConnection } from './SqlConnection';

const COLUMNS = [
  'id',
  'trackId',
  'sessionId',
  'name',
  'category',
  'note',
  'lat',
  'lon',
  'ele',
  'createdAt',
] as const;

/** Returns the waypoints of a track, of a session, or of both, in the order of their creation. */
export function selectWaypoints(
  sql: SqlConnection,
  owner: { trackId?: string; sessionId?: string },
): Promise<Waypoint[]> {
  return sql.query(
    'SELECT * FROM waypoints WHERE trackId = ? OR sessionId = ? ORDER BY createdAt, rowid',
    [owner.trackId ?? null, owner.sessionId ?? null],
  );
}

export function insertWaypoints(sql: SqlConnection, waypoints: readonly Waypoint[]): Promise<void> {
  return insertRows(sql, 'waypoints', COLUMNS, waypoints, (waypoint) =>
    COLUMNS.map((column) => waypoint[column]),
  );
}

export function updateWaypoint(
  sql: SqlConnection,
  id: string,
  { name, category, note }: WaypointDetails,
): Promise<void> {
  return updateRow(sql, 'waypoints', id, { name, category, note });
}

export function attachSessionWaypoints(
  sql: SqlConnection,
  sessionId: string,
  trackId: string,
): Promise<void> {
  return sql.run('UPDATE waypoints SET trackId = ? WHERE sessionId = ?', [trackId, sessionId]);
}

export function moveTrackWaypoints(
  sql: SqlConnection,
  fromTrackId: string,
  toTrackId: string,
): Promise<void> {
  return sql.run('UPDATE waypoints SET trackId = ? WHERE trackId = ?', [toTrackId, fromTrackId]);
}

export function deleteWaypoint(sql: SqlConnection, id: string): Promise<void> {
  return sql.run('DELETE FROM waypoints WHERE id = ?', [id]);
}

export function deleteSessionWaypoints(sql: SqlConnection, sessionId: string): Promise<void> {
  return sql.run('DELETE FROM waypoints WHERE sessionId = ?', [sessionId]);
}
