import { refreshSubscription } from '@planner/core/subscriptions/cached-subscription';
import type { AccountProcess } from '../../account/account-process';
import type { Account } from '../../account/open-account';
import { reportUnexpectedError } from '../../store/describe-failure';
import { subscribeToSignal } from '../sync/sync-events';
import { submitPurchase, submitPurchases } from './purchases';

async function submitUnfinishedPurchases(account: Account): Promise<void> {
  await submitPurchases(account, (await account.services.purchaseStore?.listUnfinishedPurchases()) ?? []);
}

/** Keeps the cached subscription current, and resumes pending and interrupted purchases. */
export const startSubscriptionUpdates: AccountProcess = (account, store) => {
  const { device, purchaseStore } = account.services;
  let isStopped = false;

  function handleError(error: unknown): void {
    // Sign-out does not wait for the network, so a late response finds the database closed.
    if (!isStopped) {
      reportUnexpectedError(account.services, error);
    }
  }

  function updateSubscription(): void {
    refreshSubscription(account, account.api)
      .then(() => submitUnfinishedPurchases(account))
      .catch(handleError);
  }

  updateSubscription();
  const unsubscribeFunctions = [
    device.subscribeToForeground(updateSubscription),
    device.subscribeToReconnection(updateSubscription),
    subscribeToSignal(store, 'subscription', updateSubscription),
    purchaseStore?.subscribeToPurchases(
      (purchase) => void submitPurchase(account, purchase).catch(handleError),
    ),
  ];
  return () => {
    isStopped = true;
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe?.());
  };
};
