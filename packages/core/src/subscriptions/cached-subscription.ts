import type { ApiClient } from '../api/create-api-client.ts';
import { getSubscriptionEndpoint, startTrialEndpoint } from '../api/subscription-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { executeSql } from '../database/execute-sql.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { subscriptionSchema, type Subscription } from './subscription.ts';

function isSameSubscription(left: Subscription | null, right: Subscription | null): boolean {
  return subscriptionSchema.props.every(({ key }) => left?.[key] === right?.[key]);
}

/** Returns the server's latest answer, or null when this device has not received one. */
export async function getCachedSubscription(context: CoreContext): Promise<Subscription | null> {
  const [subscription] = await executeSql<Subscription>(context, 'select * from subscription');
  return subscription ?? null;
}

export function cacheSubscription(context: CoreContext, subscription: Subscription): Promise<void> {
  const { state, expiresAt, isAutoRenewing, store, plan } = subscription;
  return runTransaction(context, async ({ database }) => {
    await database.deleteFrom('subscription').execute();
    await database
      .insertInto('subscription')
      .values({ state, expiresAt, isAutoRenewing, store, plan })
      .execute();
  });
}

/** Caches the server's current answer. The `subscription` table is written only when that has changed. */
export async function refreshSubscription(context: CoreContext, api: ApiClient): Promise<void> {
  const previous = await getCachedSubscription(context);
  const received = await api.call(getSubscriptionEndpoint, {});
  await runTransaction(context, async (transaction) => {
    // A purchase or trial that was cached during the request is newer than `received`.
    const isStale = !isSameSubscription(previous, await getCachedSubscription(transaction));
    if (!isStale && !isSameSubscription(previous, received)) {
      await cacheSubscription(transaction, received);
    }
  });
}

export async function startTrial(context: CoreContext, api: ApiClient): Promise<void> {
  await cacheSubscription(context, await api.call(startTrialEndpoint, {}));
}
