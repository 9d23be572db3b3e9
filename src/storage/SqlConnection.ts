export type SqlValue = string | number | null;

/** One open SQLite connection. Parameters bind to `?` placeholders in order. */
export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  execute(script: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  query<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}
