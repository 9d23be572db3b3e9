import initSqlJs from 'sql.js';

import type { SqlConnection } from '../../src/storage/SqlConnection';

export interface MemoryConnection extends SqlConnection {
  /** Returns the database file. sql.js reopens the database, which resets its pragmas. */
  exportBytes(): Uint8Array;
}

/** Opens a real SQLite database in memory, empty or from the bytes of a database file. */
export async function openMemoryDatabase(bytes?: Uint8Array): Promise<MemoryConnection> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    execute: async (script) => void database.exec(script),
    run: async (statement, parameters) => void database.run(statement, parameters ?? []),
    async query<Row>(statement: string, parameters = []) {
      const prepared = database.prepare(statement, parameters);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
    exportBytes: () => database.export(),
  };
}
