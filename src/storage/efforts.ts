import type { Effort } from '../domain/efforts';
import type { Session } from '../domain/model';
import { insertRows } from './rows';
import type { SqlConnection } from './SqlConnection';

export async function replaceEfforts(
  sql: SqlConnection,
  session: Session,
  efforts: readonly Effort[],
): Promise<void> {
  await sql.run('DELETE FROM session_efforts WHERE sessionId = ?', [session.id]);
  const columns = ['sessionId', 'activityType', 'kind', 'value'];
  await insertRows(sql, 'session_efforts', columns, efforts, ({ kind, value }) => [
    session.id,
    session.activityType,
    kind,
    value,
  ]);
}
