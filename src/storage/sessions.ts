import type { Session } from '../domain/model';
import { insertRow, type Row, updateRow, upsertRow } from './rows';
import type { SqlConnection, SqlValue } from './SqlConnection';

async function querySessions(
  sql: SqlConnection,
  clauses: string,
  parameters: SqlValue[],
): Promise<Session[]> {
  const rows = await sql.query<Row<Session>>(`SELECT * FROM sessions ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    isAutoPauseEnabled: row.isAutoPauseEnabled === 1,
    isRace: row.isRace === 1,
    isEligibleForBest: row.isEligibleForBest === 1,
  }));
}

export async function selectSession(sql: SqlConnection, id: string): Promise<Session | null> {
  const [session] = await querySessions(sql, 'WHERE id = ?', [id]);
  return session ?? null;
}

/** Returns the session that is recording or paused. */
export async function selectActiveSession(sql: SqlConnection): Promise<Session | null> {
  const [session] = await querySessions(sql, 'WHERE trackId IS NULL', []);
  return session ?? null;
}

/** Returns the sessions of a track, latest first. */
export function selectTrackSessions(sql: SqlConnection, trackId: string): Promise<Session[]> {
  return querySessions(sql, 'WHERE trackId = ? ORDER BY startedAt DESC, id', [trackId]);
}

/** The keys of `session` become column names, so it must hold exactly the fields of `Session`. */
export function insertSession(sql: SqlConnection, session: Session): Promise<void> {
  return insertRow(sql, 'sessions', { ...session });
}

export function upsertSession(sql: SqlConnection, session: Session): Promise<void> {
  return upsertRow(sql, 'sessions', { ...session });
}

export function updateSession(
  sql: SqlConnection,
  id: string,
  changes: Partial<Session>,
): Promise<void> {
  return updateRow(sql, 'sessions', id, changes);
}

export function deleteSession(sql: SqlConnection, id: string): Promise<void> {
  return sql.run('DELETE FROM sessions WHERE id = ?', [id]);
}
