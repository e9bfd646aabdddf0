import { sql } from 'kysely';
import { ApiError } from '../api/api-errors.ts';
import { pushEndpoint, type PushResult } from '../api/sync-endpoints.ts';
import { splitIntoBatches } from '../collections/split-into-batches.ts';
import { refreshSubscription } from '../subscriptions/cached-subscription.ts';
import { isSubscriptionRefusal } from '../subscriptions/read-only.ts';
import { SECOND_MS } from '../time/durations.ts';
import { callWithCheckpoint } from './call-with-checkpoint.ts';
import { claimBatch, matchOps, type PushBatch } from './push-batch.ts';
import { markOpsRejected, settleBatch } from './settle-batch.ts';
import type { SyncContext } from './sync-context.ts';
import { getSyncState } from './sync-state.ts';

const BASE_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_UPLOAD_BYTES_PER_MS = 5;

interface PushOutcome {
  hasMore: boolean;
  /** True when the response left nothing to pull. */
  isUpToDate: boolean;
}

async function sendBatch(context: SyncContext, { ops, byteCount }: PushBatch): Promise<PushResult> {
  const timeoutMs = BASE_TIMEOUT_MS + byteCount / MIN_UPLOAD_BYTES_PER_MS;
  return callWithCheckpoint(context, await getSyncState(context), (input) =>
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

/** Returns the number of error responses to the start of the queue, those before a restart included. */
export async function getAttemptCount({ database }: SyncContext): Promise<number> {
  const { attemptCount } = await database
    .selectFrom('syncOps')
    .select(sql<number>`coalesce(max(attempts), 0)`.as('attemptCount'))
    .where('isRejected', '=', false)
    .executeTakeFirstOrThrow();
  return attemptCount;
}

/** Any other 400, such as a proxy's for a long header, says nothing about the ops. */
function isBodyRefusal({ status, code }: ApiError): boolean {
  return status === 413 || (status === 400 && code === 'invalidInput');
}

/** When this resolves, each op of `batch` has been applied or rejected. */
async function pushBatch(context: SyncContext, batch: PushBatch): Promise<PushOutcome> {
  try {
    const result = await sendBatch(context, batch);
    const isUpToDate = await settleBatch(context, batch, result);
    return { hasMore: batch.hasMore || result.rejections.length > 0, isUpToDate };
  } catch (error) {
    if (!(error instanceof ApiError) || error.status === 401 || isSubscriptionRefusal(error)) {
      throw error;
    }
    if (!isBodyRefusal(error)) {
      await recordAttempt(context, batch);
      throw error;
    }
  }
  // The server or a proxy refused the body as a whole. Halving the batch isolates the cause.
  if (batch.ops.length === 1) {
    await markOpsRejected(context, batch.ops);
  } else {
    for (const ops of splitIntoBatches(batch.ops, Math.ceil(batch.ops.length / 2))) {
      await pushBatch(context, { ...batch, ops });
    }
  }
  return { hasMore: true, isUpToDate: false };
}

async function startNextPush(context: SyncContext, pendingBatch?: PushBatch) {
  const batch = await claimBatch(context, pendingBatch);
  if (batch === null) {
    return null;
  }
  const outcome = pushBatch(context, batch);
  // Nothing awaits this push when the one before it fails. Its ops then stay queued unless it succeeds.
  outcome.catch(() => {});
  return { batch, outcome };
}

/** Runs up to two requests at once, so a batch is read, uploaded and parsed while the previous one commits. */
async function pushAllBatches(context: SyncContext): Promise<Pick<PushOutcome, 'isUpToDate'>> {
  let push = await startNextPush(context);
  let isUpToDate = push !== null;
  while (push !== null) {
    const nextPush = push.batch.canOverlapNext ? await startNextPush(context, push.batch) : null;
    const outcome = await push.outcome;
    isUpToDate &&= outcome.isUpToDate;
    push = nextPush ?? (outcome.hasMore ? await startNextPush(context) : null);
  }
  return { isUpToDate };
}

/** Uploads the queue. An edit made during the last request waits for the next call. */
export async function pushChanges(context: SyncContext): Promise<Pick<PushOutcome, 'isUpToDate'>> {
  try {
    return await pushAllBatches(context);
  } catch (error) {
    if (!isSubscriptionRefusal(error)) {
      throw error;
    }
    // With the current expiry cached, batches hold only the changes made before it.
    await refreshSubscription(context, context.api);
    return pushAllBatches(context);
  }
}
