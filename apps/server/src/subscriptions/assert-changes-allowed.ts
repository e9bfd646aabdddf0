import { SUBSCRIPTION_REQUIRED_CODE } from '@planner/core/api/subscription-endpoints';
import { getUploadCutoff } from '@planner/core/subscriptions/subscription';
import type { Instant } from '@planner/core/time/time-zone';
import { HttpError } from '../http/http-error.ts';
import type { ServerContext } from '../server-context.ts';
import { getSubscription } from './get-subscription.ts';

/** Responds with 402 when the account is read-only and one of `changeTimes` is not before its expiry. */
export async function assertChangesAllowed(
  context: ServerContext,
  accountId: string,
  changeTimes: Instant[],
): Promise<void> {
  const now = context.clock.getNow().toISOString();
  const subscription = await context.subscriptionCache.getValue(accountId, {
    loadValue: () => getSubscription(context, accountId),
    // A refusal is never based on the cache.
    isReusable: ({ state, expiresAt }) => state !== 'expired' && expiresAt !== null && now < expiresAt,
  });
  const cutoff = getUploadCutoff(subscription);
  if (cutoff !== null && changeTimes.some((changeTime) => changeTime >= cutoff)) {
    throw new HttpError(
      402,
      SUBSCRIPTION_REQUIRED_CODE,
      `A change made at or after ${cutoff} requires a trial or subscription`,
    );
  }
}
