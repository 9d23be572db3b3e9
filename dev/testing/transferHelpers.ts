import type { ImportedFile } from '../../src/services/transfer/GpxImporter';
import type { RestoreResult } from '../../src/services/transfer/LibraryMerger';
import { createInputFile } from '../fakes/createFakeFiles';
import type { MemoryApp } from '../fakes/createMemoryApp';

export type TableRows = Record<string, object[]>;

/** Returns the rows of every table, in an order that does not depend on the order of insertion. */
export async function dumpTables({ sql }: MemoryApp): Promise<TableRows> {
  const tables = await sql.query<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowsByTable: TableRows = {};
  for (const { name } of tables) {
    rowsByTable[name] = await sql.query(`SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  return rowsByTable;
}

export function importGpx(
  { services }: MemoryApp,
  content: string | Uint8Array,
  signal?: AbortSignal,
): Promise<ImportedFile> {
  return services.gpxImporter.importFile(createInputFile('activity.gpx', content), {
    chooseActivityType: async () => 'other',
    signal,
  });
}

export function getLastSharedText({ adapters }: MemoryApp): string {
  const { sharedFiles } = adapters.files;
  return sharedFiles[sharedFiles.length - 1].text;
}

export async function createBackupText(app: MemoryApp): Promise<string> {
  await app.services.backupExporter.exportBackup();
  return getLastSharedText(app);
}

export function restoreBackup(
  { services }: MemoryApp,
  content: string | Uint8Array,
): Promise<RestoreResult> {
  return services.backupRestorer.restoreBackup(createInputFile('backup.jsonl', content));
}
