import { sql } from 'kysely';
import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { getCachedUploadCutoff } from '../subscriptions/read-only.ts';
import type { SyncOp } from './sync-op.ts';
import { getSyncState } from './sync-state.ts';
import type { SyncState } from './sync-tables.ts';

/** A larger op is sent alone. */
const MAX_BATCH_BYTES = 768 * 1024;

export interface PushBatch {
  ops: (SyncOp & { sequence: number })[];
  byteCount: number;
  /** False when the batch held the whole queue. */
  hasMore: boolean;
  state: SyncState;
}

export function matchOps(ops: { sequence: number }[]) {
  const sequences = ops.map(({ sequence }) => sequence);
  return sql<boolean>`sequence in (select value from json_each(${JSON.stringify(sequences)}))`;
}

/** Returns the start of the queue, without rejected ops and those that wait for a subscription. */
export async function listPushableOps(context: CoreContext, limit: number) {
  const cutoff = await getCachedUploadCutoff(context);
  return context.database
    .selectFrom('syncOps')
    .select(['sequence', sql<number>`octet_length(payload)`.as('byteCount')])
    .where('isRejected', '=', false)
    .where(sql<boolean>`(${cutoff} is null or createdAt < ${cutoff} or entity = 'settings')`)
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

/**
 * Marks the start of the queue as sent and returns it, or null when the queue is empty. Every tab starts at
 * the same op, so concurrent pushes repeat ops and never reorder them.
 */
export function claimBatch(context: CoreContext, maxOpCount: number): Promise<PushBatch | null> {
  return runTransaction(context, async (transaction) => {
    const candidates = await listPushableOps(transaction, maxOpCount + 1);
    const [firstOp] = candidates;
    if (firstOp === undefined) {
      return null;
    }
    const state = await getSyncState(transaction);
    const isRetry = firstOp.sequence <= state.sentSequence;
    const claimedOps = [firstOp];
    let { byteCount, sequence: lastSequence } = firstOp;
    for (const op of candidates.slice(1, maxOpCount)) {
      // A retry takes no new ops, so those continue to coalesce while the device is offline.
      if ((isRetry && op.sequence > state.sentSequence) || byteCount + op.byteCount > MAX_BATCH_BYTES) {
        break;
      }
      claimedOps.push(op);
      byteCount += op.byteCount;
      lastSequence = op.sequence;
    }
    if (!isRetry) {
      await transaction.database.updateTable('syncState').set({ sentSequence: lastSequence }).execute();
    }
    const ops = await transaction.database
      .selectFrom('syncOps')
      .select(['sequence', 'id', 'entity', 'entityId', 'op', 'payload', 'createdAt'])
      .where(matchOps(claimedOps))
      .orderBy('sequence')
      .execute();
    return { ops, byteCount, hasMore: ops.length < candidates.length, state };
  });
}
