import { UserFacingError } from '../domain/errors';
import { MIGRATIONS } from './migrations';
import { SerialQueue } from './SerialQueue';
import type { SqlConnection } from './SqlConnection';

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

export class NewerDatabaseError extends UserFacingError {
  constructor() {
    super('Your tracks were saved by a newer version of Retrace. Update the app to open them.');
  }
}

async function runTransaction<Result>(
  sql: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await sql.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails with a less useful error.
    await Promise.allSettled([sql.execute('ROLLBACK')]);
    throw error;
  }
}

async function migrateSchema(sql: SqlConnection): Promise<void> {
  const [{ user_version: version }] = await sql.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  await sql.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (let index = version; index < MIGRATIONS.length; index++) {
    await runTransaction(sql, () =>
      sql.execute(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}

/**
 * The single connection, opened and migrated on first use. Operations run one at a time in call
 * order, so an operation must use the `sql` that it receives and never call `read` or `write`.
 */
export class Database {
  private connection: SqlConnection | null = null;
  private isMigrated = false;
  private readonly queue = new SerialQueue();

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  read<Result>(operation: Operation<Result>): Promise<Result> {
    return this.queue.run(async () => operation(await this.getConnection()));
  }

  /** Runs `operation` in a transaction that rolls back if it throws. */
  write<Result>(operation: Operation<Result>): Promise<Result> {
    return this.read((sql) => runTransaction(sql, operation));
  }

  private async getConnection(): Promise<SqlConnection> {
    this.connection ??= await this.openConnection();
    if (!this.isMigrated) {
      await migrateSchema(this.connection);
      this.isMigrated = true;
    }
    return this.connection;
  }
}
