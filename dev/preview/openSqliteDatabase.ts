import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../src/storage/SqlConnection';

export async function openSqliteDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('retrace.db');
  return {
    execute: (script) => database.execAsync(script),
    run: async (statement, parameters = []) =>
      void (await database.runAsync(statement, parameters)),
    query: (statement, parameters = []) => database.getAllAsync(statement, parameters),
  };
}
