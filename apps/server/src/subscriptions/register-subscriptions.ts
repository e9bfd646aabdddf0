import {
  getPaywallConfigEndpoint,
  getSubscriptionEndpoint,
  PURCHASE_CONFLICT_CODE,
  startTrialEndpoint,
  verifyPurchaseEndpoint,
} from '@planner/core/api/subscription-endpoints';
import type { StoreName } from '@planner/core/subscriptions/subscription';
import { MINUTE_MS } from '@planner/core/time/durations';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/http-error.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';
import type { ServerContext } from '../server-context.ts';
import { getSubscription } from './get-subscription.ts';
import { grantTrial } from './grant-trial.ts';
import { NOTIFICATION_PATHS } from './notification-paths.ts';
import { InvalidReceiptError } from './receipt-verifier.ts';
import {
  enqueuePurchaseRefreshes,
  enqueuePurchaseRefreshesJob,
  refreshOverduePurchases,
  refreshOverduePurchasesJob,
} from './refresh-overdue-purchases.ts';
import { updatePurchase } from './update-purchase.ts';

/** The response is sent after the update, so the store repeats a notification whose update failed. */
function registerNotificationRoute(app: FastifyInstance, context: ServerContext, store: StoreName): void {
  app.post(NOTIFICATION_PATHS[store], { config: { isPublic: true } }, async ({ body, headers }) => {
    const purchaseId = await context.receiptVerifiers[store].verifyNotification({
      body,
      authorizationHeader: headers.authorization,
    });
    if (purchaseId !== null) {
      await updatePurchase(context, { store, purchaseId });
    }
    return {};
  });
}

export function registerSubscriptions(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, getSubscriptionEndpoint, ({ session }) =>
    getSubscription(context, session.accountId),
  );

  registerEndpoint(app, getPaywallConfigEndpoint, () => context.paywallConfig);

  registerEndpoint(app, startTrialEndpoint, async ({ session }) => {
    await grantTrial(context, session.accountId);
    return getSubscription(context, session.accountId);
  });

  registerEndpoint(
    app,
    verifyPurchaseEndpoint,
    async ({ session, input: { store, receipt } }) => {
      const purchaseId = await context.receiptVerifiers[store].verifyReceipt(receipt);
      const ownerId = await updatePurchase(context, { store, purchaseId }, session.accountId);
      if (ownerId === undefined) {
        throw new InvalidReceiptError();
      }
      if (ownerId !== session.accountId) {
        throw new HttpError(409, PURCHASE_CONFLICT_CODE, 'The purchase belongs to another account');
      }
      return getSubscription(context, session.accountId);
    },
    { config: { rateLimit: { max: 30, timeWindow: MINUTE_MS } } },
  );

  registerNotificationRoute(app, context, 'appStore');
  registerNotificationRoute(app, context, 'googlePlay');

  context.jobs.register(enqueuePurchaseRefreshesJob, () => enqueuePurchaseRefreshes(context));
  context.jobs.register(refreshOverduePurchasesJob, ({ accountId }) =>
    refreshOverduePurchases(context, accountId),
  );
}
