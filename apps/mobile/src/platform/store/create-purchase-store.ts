import { createEmitter } from '@planner/core/collections/create-emitter';
import { UserError } from '@planner/core/user-error';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { PaidPurchase, PurchaseResult, PurchaseStore, StoreProduct } from './purchase-store';

const UNAVAILABLE_ERROR_CODES: unknown[] = [
  ErrorCode.BillingUnavailable,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
  ErrorCode.SyncError,
];

interface PurchaseRequest {
  productId: string;
  resolve: (result: PurchaseResult) => void;
  reject: (error: unknown) => void;
}

function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Connects when necessary, runs `work`, and turns the store's expected refusals into UserErrors. */
async function callStore<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    await initConnection();
    return await work();
  } catch (error) {
    const code = getErrorCode(error);
    if (code === ErrorCode.AlreadyOwned) {
      throw new UserError('You already have this subscription. Tap Restore purchase.');
    }
    if (code === ErrorCode.UserCancelled) {
      throw new UserError('Sign in to your store account to continue.');
    }
    if (UNAVAILABLE_ERROR_CODES.includes(code)) {
      throw new UserError('The store isn’t available. Check your connection and your store account.');
    }
    throw error;
  }
}

/** Google Play sells a subscription through offers. The one with a single pricing phase is the base plan. */
function findBasePlanOffer(product: ProductOrSubscription) {
  return product.platform === 'android'
    ? product.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1)
    : undefined;
}

async function fetchSubscriptions(skus: string[]): Promise<ProductOrSubscription[]> {
  return (await fetchProducts({ skus, type: 'subs' })) ?? [];
}

function toStoreProduct(product: ProductOrSubscription): StoreProduct {
  const { displayPrice, price = null } = findBasePlanOffer(product) ?? product;
  return { id: product.id, displayPrice, price };
}

function listPaidPurchases(purchases: Purchase[]): PaidPurchase[] {
  return purchases.flatMap((purchase) =>
    purchase.purchaseState === 'purchased' && purchase.purchaseToken
      ? { receipt: purchase.purchaseToken, finishPurchase: () => finishTransaction({ purchase }) }
      : [],
  );
}

async function listUnfinishedTransactions(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') {
    return getPendingTransactionsIOS();
  }
  const purchases = await getAvailablePurchases();
  return purchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

async function openPurchaseSheet(sku: string, accountId: string): Promise<Purchase[]> {
  const [offer] = (await fetchSubscriptions([sku])).map(findBasePlanOffer);
  const subscriptionOffers = offer?.offerTokenAndroid ? [{ sku, offerToken: offer.offerTokenAndroid }] : [];
  const purchases = await requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: accountId },
      google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: accountId },
    },
  });
  return [purchases ?? []].flat();
}

function convertPurchaseError(error: unknown): PurchaseResult {
  const code = getErrorCode(error);
  if (code === ErrorCode.UserCancelled) {
    return 'canceled';
  }
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) {
    return 'pending';
  }
  throw error;
}

export function createPurchaseStore(): PurchaseStore | null {
  const unrequestedPurchases = createEmitter<PaidPurchase>();
  let currentRequest: PurchaseRequest | null = null;

  // expo-iap reports the outcome of a purchase through these two events.
  purchaseErrorListener((error) => currentRequest?.reject(error));
  purchaseUpdatedListener((purchase) => {
    const [paidPurchase] = listPaidPurchases([purchase]);
    if (currentRequest?.productId === purchase.productId) {
      currentRequest.resolve(paidPurchase ?? 'pending');
    } else if (paidPurchase !== undefined) {
      unrequestedPurchases.publish(paidPurchase);
    }
  });

  function waitForPurchase(productId: string, accountId: string): Promise<PurchaseResult> {
    return new Promise<PurchaseResult>((resolve, reject) => {
      currentRequest = { productId, resolve, reject };
      // iOS emits no event for a transaction that it has already reported, but still returns it.
      openPurchaseSheet(productId, accountId).then(
        (purchases) => listPaidPurchases(purchases).forEach(resolve),
        reject,
      );
    }).finally(() => {
      currentRequest = null;
    });
  }

  return {
    name: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    listProducts: (productIds) =>
      callStore(async () => (await fetchSubscriptions(productIds)).map(toStoreProduct)),
    requestPurchase: (productId, accountId) =>
      callStore(() => waitForPurchase(productId, accountId).catch(convertPurchaseError)),
    subscribeToPurchases: unrequestedPurchases.subscribe,
    listUnfinishedPurchases: () =>
      callStore(async () => listPaidPurchases(await listUnfinishedTransactions())),
    restorePurchases: () =>
      callStore(async () => {
        await restorePurchases();
        return listPaidPurchases(await getAvailablePurchases());
      }),
  };
}
