import { sql } from 'kysely';
import { MAX_PUSH_OPS } from '../api/sync-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql } from '../database/execute-sql.ts';
import { matchValues } from '../database/match-values.ts';
import { getCachedUploadCutoff } from '../subscriptions/read-only.ts';
import { runNonDurableTransaction } from './run-non-durable-transaction.ts';
import type { QueuedOp } from './sync-op.ts';
import { getSyncState } from './sync-state.ts';

/** Overlapping batches share this limit. A larger op is sent alone. */
const MAX_BATCH_BYTES = 768 * 1024;

export interface PushBatch {
  ops: QueuedOp[];
  byteCount: number;
  /** False when the batch held the whole queue. */
  hasMore: boolean;
  /** True when the next batch may be sent before the response to this one. */
  canOverlapNext: boolean;
}

export function matchOps(ops: { sequence: number }[]) {
  const sequences = ops.map(({ sequence }) => sequence);
  return matchValues('sequence', sequences);
}

/** Returns the start of the queue, without `excludedOps`, rejected ops and those that wait for a subscription. */
export async function listPushableOps(context: CoreContext, limit: number, excludedOps: QueuedOp[] = []) {
  const cutoff = await getCachedUploadCutoff(context);
  const { rows } = await sql<{ sequence: number; entityId: string; byteCount: number }>`
    select sequence, entityId, octet_length(payload) as byteCount from syncOps
    where not isRejected and not ${matchOps(excludedOps)}
      and (${cutoff} is null or createdAt < ${cutoff} or entity = 'settings')
    order by sequence limit ${sql.lit(limit)}`.execute(context.database);
  return rows;
}

/**
 * Marks the start of the queue as sent and returns it, or null when the queue is empty. Every tab starts at
 * the same op, so concurrent pushes repeat ops and never reorder those of one row.
 *
 * With `pendingBatch`, which is being sent, it returns the batch after that one. Either can arrive first, so the
 * result is null when both name one row.
 */
export function claimBatch(context: CoreContext, pendingBatch?: PushBatch): Promise<PushBatch | null> {
  const pendingOps = pendingBatch?.ops ?? [];
  const maxByteCount = MAX_BATCH_BYTES - (pendingBatch?.byteCount ?? 0);
  return runNonDurableTransaction(context, async (transaction) => {
    const candidates = await listPushableOps(transaction, MAX_PUSH_OPS + 1, pendingOps);
    const [firstOp] = candidates;
    const pendingIds = new Set(pendingOps.map(({ entityId }) => entityId));
    if (firstOp === undefined || candidates.some(({ entityId }) => pendingIds.has(entityId))) {
      return null;
    }
    if (pendingBatch !== undefined && firstOp.byteCount > maxByteCount) {
      return null;
    }
    const { sentSequence } = await getSyncState(transaction);
    const isRetry = firstOp.sequence <= sentSequence;
    const claimedOps = [firstOp];
    let { byteCount, sequence: lastSequence } = firstOp;
    for (const op of candidates.slice(1, MAX_PUSH_OPS)) {
      // A retry takes no new ops, so those continue to coalesce while the device is offline.
      if ((isRetry && op.sequence > sentSequence) || byteCount + op.byteCount > maxByteCount) {
        break;
      }
      claimedOps.push(op);
      byteCount += op.byteCount;
      lastSequence = op.sequence;
    }
    if (!isRetry) {
      await executeSql(transaction, 'update syncState set sentSequence = ?', [lastSequence]);
    }
    const { rows: ops } = await sql<QueuedOp>`
      select sequence, id, entity, entityId, op, payload, createdAt from syncOps
      where ${matchOps(claimedOps)} order by sequence`.execute(transaction.database);
    const hasLaterOps = ops.length < candidates.length;
    return {
      ops,
      byteCount,
      hasMore: hasLaterOps || pendingOps.length > 0,
      canOverlapNext: hasLaterOps && !isRetry && byteCount <= MAX_BATCH_BYTES / 2,
    };
  });
}
