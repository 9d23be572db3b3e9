import type { SqlConnection, SqlValue } from './SqlConnection';

const MAX_ROWS_PER_INSERT = 200;

/** `Entity` as SQLite stores it, with 0 and 1 for booleans. */
export type Row<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

type ColumnValues = Record<string, SqlValue | boolean>;

function toSqlValues(values: ColumnValues): SqlValue[] {
  return Object.values(values).map((value) => (typeof value === 'boolean' ? Number(value) : value));
}

function createPlaceholders(columnCount: number): string {
  return `(${Array(columnCount).fill('?').join(', ')})`;
}

// In the functions below, `table` and the column names are literals of the calling repository.

/** Inserts a row, or updates the row that has the same value in `keyColumn`. */
export function upsertRow(
  sql: SqlConnection,
  table: string,
  values: ColumnValues,
  keyColumn = 'id',
): Promise<void> {
  const columns = Object.keys(values);
  return sql.run(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${createPlaceholders(columns.length)}
     ON CONFLICT (${keyColumn})
     DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join(', ')}`,
    toSqlValues(values),
  );
}

export function insertRow(sql: SqlConnection, table: string, values: ColumnValues): Promise<void> {
  return insertRows(sql, table, Object.keys(values), [values], toSqlValues);
}

export function updateRow(
  sql: SqlConnection,
  table: string,
  id: string,
  values: ColumnValues,
): Promise<void> {
  const assignments = Object.keys(values).map((name) => `${name} = ?`);
  return sql.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...toSqlValues(values),
    id,
  ]);
}

/** Inserts `items` with multi-row statements, because each statement costs three native calls. */
export async function insertRows<Item>(
  sql: SqlConnection,
  table: string,
  columns: readonly string[],
  items: readonly Item[],
  getValues: (item: Item, index: number) => SqlValue[],
): Promise<void> {
  const placeholders = createPlaceholders(columns.length);
  for (let start = 0; start < items.length; start += MAX_ROWS_PER_INSERT) {
    const batch = items.slice(start, start + MAX_ROWS_PER_INSERT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${Array(batch.length).fill(placeholders).join(', ')}`,
      batch.flatMap((item, index) => getValues(item, start + index)),
    );
  }
}
