import { ApiError } from '@planner/core/api/api-errors';
import { PURCHASE_CONFLICT_CODE, verifyPurchaseEndpoint } from '@planner/core/api/subscription-endpoints';
import {
  cacheSubscription,
  getCachedSubscription,
  refreshSubscription,
} from '@planner/core/subscriptions/cached-subscription';
import { isPaid } from '@planner/core/subscriptions/subscription';
import { UserError } from '@planner/core/user-error';
import type { Account } from '../../account/open-account';
import type { PaidPurchase, PurchaseStore } from '../../platform/store/purchase-store';
import { reportUnexpectedError } from '../../store/describe-failure';

/** `unverified` means that the store took the payment and the server has not confirmed it yet. */
export type PurchaseOutcome = 'subscribed' | 'pending' | 'unverified' | 'canceled';

export function getPurchaseStore({ services }: Account): PurchaseStore {
  if (services.purchaseStore === null) {
    throw new Error('services.purchaseStore is null on this platform');
  }
  return services.purchaseStore;
}

/** Finishes `purchase` only after the server has recorded it. Otherwise the store offers it again later. */
export async function submitPurchase(
  account: Account,
  { receipt, finishPurchase }: PaidPurchase,
): Promise<void> {
  const store = getPurchaseStore(account).name;
  try {
    await cacheSubscription(account, await account.api.call(verifyPurchaseEndpoint, { store, receipt }));
  } catch (error) {
    if (error instanceof ApiError && error.code === PURCHASE_CONFLICT_CODE) {
      // The server has recorded it for its owner.
      await finishPurchase();
      throw new UserError('This subscription belongs to another account. Sign in with that one to use it.');
    }
    throw error;
  }
  await finishPurchase();
}

/** Submits every purchase before it throws the first failure, so that a refused one cannot block another. */
export async function submitPurchases(account: Account, purchases: PaidPurchase[]): Promise<void> {
  const errors: unknown[] = [];
  for (const purchase of purchases) {
    await submitPurchase(account, purchase).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

async function hasPaidSubscription(account: Account): Promise<boolean> {
  return isPaid(await getCachedSubscription(account));
}

export async function buyProduct(account: Account, productId: string): Promise<PurchaseOutcome> {
  // The account may have subscribed on another device, where a different store would charge it twice.
  await refreshSubscription(account, account.api);
  if (await hasPaidSubscription(account)) {
    return 'subscribed';
  }
  const result = await getPurchaseStore(account).requestPurchase(productId, account.session.accountId);
  if (typeof result === 'string') {
    return result;
  }
  try {
    await submitPurchase(account, result);
  } catch (error) {
    if (error instanceof UserError) {
      throw error;
    }
    reportUnexpectedError(account.services, error);
  }
  return (await hasPaidSubscription(account)) ? 'subscribed' : 'unverified';
}

/** Returns whether the account has a paid subscription afterwards. */
export async function restorePurchases(account: Account): Promise<boolean> {
  await submitPurchases(account, await getPurchaseStore(account).restorePurchases());
  await refreshSubscription(account, account.api);
  return hasPaidSubscription(account);
}
