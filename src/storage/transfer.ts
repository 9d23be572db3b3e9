// Queries that import, backup and restore need across the whole library.

import type { Session } from '../domain/model';
import { updateRow } from './rows';
import type { SqlConnection } from './SqlConnection';

/** Returns the ids of all tracks in order of insertion. */
export async function selectTrackIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.query<{ id: string }>('SELECT id FROM tracks ORDER BY rowid');
  return rows.map(({ id }) => id);
}

export async function hasRow(
  sql: SqlConnection,
  table: 'sessions' | 'waypoints',
  id: string,
): Promise<boolean> {
  return (await sql.query(`SELECT 1 FROM ${table} WHERE id = ?`, [id])).length > 0;
}

/** True when a saved session has the same start and end. */
export async function hasSessionWithTimes(
  sql: SqlConnection,
  { startedAt, endedAt }: Session,
): Promise<boolean> {
  const rows = await sql.query(
    'SELECT 1 FROM sessions WHERE startedAt = ? AND endedAt = ? AND trackId IS NOT NULL LIMIT 1',
    [startedAt, endedAt],
  );
  return rows.length > 0;
}

export function updateRouteSession(
  sql: SqlConnection,
  trackId: string,
  routeSessionId: string,
): Promise<void> {
  return updateRow(sql, 'tracks', trackId, { routeSessionId });
}
