import type { PushResult } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { matchOps, type PushBatch } from './push-batch.ts';
import { recoverRows } from './recover-rows.ts';
import { runNonDurableTransaction } from './run-non-durable-transaction.ts';
import type { QueuedOp } from './sync-op.ts';
import { advanceSyncState, getSyncState } from './sync-state.ts';

export async function markOpsRejected({ database }: CoreContext, ops: QueuedOp[]): Promise<void> {
  await database.updateTable('syncOps').set({ isRejected: true }).where(matchOps(ops)).execute();
}

function getNextCursor(cursor: number, { previousSequence, isFastForward, checkpoint }: PushResult): number {
  if (isFastForward && cursor === previousSequence) {
    return checkpoint.sequence;
  }
  // Another tab may have pulled the pushed rows while the queued ops still hid their merged fields.
  return Math.min(cursor, previousSequence);
}

async function applyRejections(
  transaction: CoreContext,
  { ops }: PushBatch,
  { rejections }: PushResult,
): Promise<void> {
  const reasons = new Map(rejections.map(({ opId, reason }) => [opId, reason]));
  const rejectedOps = ops.filter(({ id }) => reasons.has(id));
  await recoverRows(
    transaction,
    rejectedOps.filter(({ id }) => reasons.get(id) === 'rowMissing'),
  );
  await markOpsRejected(
    transaction,
    rejectedOps.filter(({ id }) => reasons.get(id) !== 'rowMissing'),
  );
}

/**
 * Removes the ops that the server has processed from the queue. Rejected ops stay. Returns true when the
 * device has every change that the server had at its response.
 */
export function settleBatch(context: CoreContext, batch: PushBatch, result: PushResult): Promise<boolean> {
  return runNonDurableTransaction(context, async (transaction) => {
    if (result.rejections.length > 0) {
      await applyRejections(transaction, batch, result);
    }
    await transaction.database
      .deleteFrom('syncOps')
      .where(matchOps(batch.ops))
      .where('isRejected', '=', false)
      .execute();
    const state = await getSyncState(transaction);
    const cursor = getNextCursor(state.cursor, result);
    await advanceSyncState(transaction, state, cursor, result.checkpoint);
    return cursor === result.checkpoint.sequence;
  });
}
