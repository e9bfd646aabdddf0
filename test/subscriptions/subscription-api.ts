import { getSubscriptionEndpoint, verifyPurchaseEndpoint } from '@planner/core/api/subscription-endpoints';
import { NOTIFICATION_PATHS } from '@planner/server/subscriptions/notification-paths';

export function fetchSubscription({ api }) {
  return api.call(getSubscriptionEndpoint, {});
}

export function submitReceipt({ api }, store, receipt) {
  return api.call(verifyPurchaseEndpoint, { store, receipt });
}

/** Returns the response's status code. */
export async function postNotification(server, store, body, headers = {}) {
  const response = await fetch(server.url + NOTIFICATION_PATHS[store], {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.status;
}

/** Buys the monthly plan in the dev server's fake store. Returns the purchase id. */
export async function buyMonthlyPlan(server, account) {
  const receipt = server.dependencies.receiptVerifiers.appStore.createPurchase(
    account.accountId,
    'planner.monthly',
  );
  await submitReceipt(account, 'appStore', receipt);
  return receipt;
}
