import { sql } from 'kysely';
import { ApiError } from '../api/api-errors.ts';
import { MAX_PUSH_OPS, pushEndpoint, type PushResult } from '../api/sync-endpoints.ts';
import { refreshSubscription } from '../subscriptions/cached-subscription.ts';
import { isSubscriptionRefusal } from '../subscriptions/read-only.ts';
import { SECOND_MS } from '../time/durations.ts';
import { callWithCheckpoint } from './call-with-checkpoint.ts';
import { claimBatch, matchOps, type PushBatch } from './push-batch.ts';
import { markOpsRejected, settleBatch } from './settle-batch.ts';
import type { SyncContext } from './sync-context.ts';

const BASE_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_UPLOAD_BYTES_PER_MS = 10;

function sendBatch(context: SyncContext, { ops, byteCount, state }: PushBatch): Promise<PushResult> {
  const timeoutMs = BASE_TIMEOUT_MS + byteCount / MIN_UPLOAD_BYTES_PER_MS;
  return callWithCheckpoint(context, state, (input) =>
    context.api.call(pushEndpoint, { ...input, ops }, { timeoutMs }),
  );
}

async function recordAttempt({ database }: SyncContext, { ops }: PushBatch): Promise<void> {
  await database
    .updateTable('syncOps')
    .set({ attempts: sql`attempts + 1` })
    .where(matchOps(ops))
    .execute();
}

/** Pushes one batch of at most `maxOpCount` ops. Returns true when more ops wait. */
async function pushNextBatch(context: SyncContext, maxOpCount: number): Promise<boolean> {
  const batch = await claimBatch(context, maxOpCount);
  if (batch === null) {
    return false;
  }
  try {
    const result = await sendBatch(context, batch);
    await settleBatch(context, batch, result);
    return batch.hasMore || result.rejections.length > 0;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 401 || isSubscriptionRefusal(error)) {
      throw error;
    }
    if (error.status !== 400 && error.status !== 413) {
      await recordAttempt(context, batch);
      throw error;
    }
  }
  // The server or a proxy refused the body as a whole. Halving the batch isolates the cause.
  if (batch.ops.length > 1) {
    return pushNextBatch(context, Math.ceil(batch.ops.length / 2));
  }
  await markOpsRejected(context, batch.ops);
  return batch.hasMore;
}

async function pushAllBatches(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pushNextBatch(context, MAX_PUSH_OPS);
  }
}

/** Uploads the queue. An edit made during the last request waits for the next call. */
export async function pushChanges(context: SyncContext): Promise<void> {
  try {
    await pushAllBatches(context);
  } catch (error) {
    if (!isSubscriptionRefusal(error)) {
      throw error;
    }
    // With the current expiry cached, batches hold only the changes made before it.
    await refreshSubscription(context, context.api);
    await pushAllBatches(context);
  }
}
