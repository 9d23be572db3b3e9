import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../storage/SqlConnection';

const DATABASE_NAME = 'retrace.db';

export async function openSqliteDatabase(): Promise<SqlConnection> {
  // Android shares a cached connection between wrappers and closes it when any one is collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    execute: (script) => database.execAsync(script),
    async run(statement, parameters = []) {
      await database.runAsync(statement, parameters);
    },
    query: <Row>(statement: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(statement, parameters),
  };
}
