import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';

/**
 * Records a request or response in a transaction that does not wait for the disk. A power loss can undo it as a
 * whole, and the device then repeats the request. The user's edits cannot be repeated, so they do wait.
 */
export function runNonDurableTransaction<Result>(
  context: CoreContext,
  work: (transaction: CoreContext) => Promise<Result>,
): Promise<Result> {
  // Holding the connection keeps other writes out until the setting is restored.
  return context.database.connection().execute(async (database) => {
    await sql`pragma synchronous = normal`.execute(database);
    try {
      return await runTransaction({ ...context, database }, work);
    } finally {
      await sql`pragma synchronous = full`.execute(database);
    }
  });
}
