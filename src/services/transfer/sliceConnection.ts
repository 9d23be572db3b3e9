import type { SqlConnection } from '../../storage/SqlConnection';
import type { TimeSlicer } from '../TimeSlicer';

/** Returns `sql` with a yield before each write, where a cancellation aborts the transaction. */
export function sliceConnection(sql: SqlConnection, slicer: TimeSlicer): SqlConnection {
  return {
    execute: (script) => sql.execute(script),
    query: (statement, parameters) => sql.query(statement, parameters),
    async run(statement, parameters) {
      await slicer.yieldIfDue();
      await sql.run(statement, parameters);
    },
  };
}
