import type { Commit } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql } from '../database/execute-sql.ts';
import { storePulledRows } from './store-pulled-rows.ts';
import { runNonDurableTransaction } from './run-non-durable-transaction.ts';
import { advanceSyncState, getSyncState } from './sync-state.ts';

/** The response to a running push would hide that a commit stored meanwhile was lost in a server restore. */
async function isPushPending(transaction: CoreContext, sentSequence: number): Promise<boolean> {
  const sql = 'select 1 from syncOps where sequence <= ? and not isRejected limit 1';
  return (await executeSql(transaction, sql, [sentSequence])).length > 0;
}

/**
 * Stores a commit from the WebSocket. Returns false, and stores nothing, when the device lacks an earlier
 * change, already knows of a later one, or is pushing.
 */
export function storeCommit(
  context: CoreContext,
  { previousCheckpoint, checkpoint, rows }: Commit,
): Promise<boolean> {
  return runNonDurableTransaction(context, async (transaction) => {
    const state = await getSyncState(transaction);
    const isNext =
      state.checkpointId === previousCheckpoint.id && state.cursor === previousCheckpoint.sequence;
    if (!isNext || (await isPushPending(transaction, state.sentSequence))) {
      return false;
    }
    await storePulledRows(transaction, rows);
    await advanceSyncState(transaction, state, checkpoint.sequence, checkpoint);
    return true;
  });
}
