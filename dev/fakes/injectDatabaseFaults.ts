import type { SqlConnection } from '../../src/storage/SqlConnection';

export interface DatabaseFaults {
  isOpenFailing: boolean;
  /** The number of writing statements that succeed before the disk is full. */
  remainingWriteCount: number;
}

export function createDatabaseFaults(): DatabaseFaults {
  return { isOpenFailing: false, remainingWriteCount: Infinity };
}

/** Wraps `openDatabase` so that it and its connection fail as `faults` currently says. */
export function injectDatabaseFaults(
  openDatabase: () => Promise<SqlConnection>,
  faults: DatabaseFaults,
): () => Promise<SqlConnection> {
  return async () => {
    if (faults.isOpenFailing) throw new Error('unable to open database file');
    const connection = await openDatabase();
    return {
      ...connection,
      async run(statement, parameters) {
        if (faults.remainingWriteCount <= 0) throw new Error('database or disk is full');
        faults.remainingWriteCount--;
        await connection.run(statement, parameters);
      },
    };
  };
}
