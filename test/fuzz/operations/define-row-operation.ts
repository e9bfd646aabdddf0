import { listRows } from '../../sync/create-sync-client.ts';

/** Returns an operation that runs on one row of `table`, and does nothing when no row matches. */
export function defineRowOperation(table, operation, isCandidate = (row) => !row.deleted) {
  return async (client, input) => {
    const rows = (await listRows(client, table)).filter(isCandidate);
    if (rows.length > 0) {
      await operation(client, rows[input.rowIndex % rows.length], input);
    }
  };
}
