import type { RecordingCheckpoint } from '../domain/recording/RecordingPlan';
import { upsertRow } from './rows';
import type { SqlConnection } from './SqlConnection';

/** Every active session has a checkpoint, because one transaction writes both. */
export async function selectCheckpoint(
  sql: SqlConnection,
  sessionId: string,
): Promise<RecordingCheckpoint> {
  const [{ checkpoint }] = await sql.query<{ checkpoint: string }>(
    'SELECT checkpoint FROM recording_checkpoints WHERE sessionId = ?',
    [sessionId],
  );
  return JSON.parse(checkpoint) as RecordingCheckpoint;
}

export function upsertCheckpoint(
  sql: SqlConnection,
  sessionId: string,
  checkpoint: RecordingCheckpoint,
): Promise<void> {
  return upsertRow(
    sql,
    'recording_checkpoints',
    { sessionId, checkpoint: JSON.stringify(checkpoint) },
    'sessionId',
  );
}

export function deleteCheckpoint(sql: SqlConnection, sessionId: string): Promise<void> {
  return sql.run('DELETE FROM recording_checkpoints WHERE sessionId = ?', [sessionId]);
}
