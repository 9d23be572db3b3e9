import type { Settings } from '../domain/model';
import { type Row, upsertRow } from './rows';
import type { SqlConnection } from './SqlConnection';

export async function selectSettings(sql: SqlConnection): Promise<Settings | null> {
  const [row] = await sql.query<Row<Settings>>(
    'SELECT weightKg, units, sampleIntervalS, mapStyle, autoPause, voiceCues FROM settings',
  );
  return row ? { ...row, autoPause: row.autoPause === 1, voiceCues: row.voiceCues === 1 } : null;
}

/** The keys of `settings` become column names, so it must be the output of `settingsSchema`. */
export function upsertSettings(sql: SqlConnection, settings: Settings): Promise<void> {
  return upsertRow(sql, 'settings', { id: 1, ...settings });
}
