import { createEmitter } from '@planner/core/collections/create-emitter';
import type { PaidPurchase, PurchaseStore } from '@planner/mobile/src/platform/store/purchase-store';
import { Platform } from 'react-native';

const MONTHLY_PRICE = { displayPrice: '$4.99', price: 4.99 };
const YEARLY_PRICE = { displayPrice: '$39.99', price: 39.99 };

type CreateReceipt = (productId: string, accountId: string) => Promise<string>;

/** Buys at the dev server's fake store, whose receipts that server accepts. */
export function createDevReceiptFactory(apiUrl: string): CreateReceipt {
  return async (productId, accountId) => {
    const response = await fetch(`${apiUrl}/dev/store/purchases`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ productId, accountId }),
    });
    return response.text();
  };
}

/** A store in memory in which every purchase succeeds. */
export function createFakePurchaseStore(createReceipt: CreateReceipt) {
  const unrequestedPurchases = createEmitter<PaidPurchase>();
  const purchases: PaidPurchase[] = [];
  const finishedReceipts = new Set<string>();

  function addPurchase(receipt: string): PaidPurchase {
    const purchase = { receipt, finishPurchase: () => Promise.resolve(void finishedReceipts.add(receipt)) };
    purchases.push(purchase);
    return purchase;
  }

  const store: PurchaseStore = {
    name: Platform.OS === 'android' ? 'googlePlay' : 'appStore',
    listProducts: (productIds) =>
      Promise.resolve(
        productIds.map((id) => ({ id, ...(id.endsWith('yearly') ? YEARLY_PRICE : MONTHLY_PRICE) })),
      ),
    requestPurchase: async (productId, accountId) => addPurchase(await createReceipt(productId, accountId)),
    subscribeToPurchases: unrequestedPurchases.subscribe,
    listUnfinishedPurchases: () =>
      Promise.resolve(purchases.filter(({ receipt }) => !finishedReceipts.has(receipt))),
    restorePurchases: () => Promise.resolve(purchases),
  };
  return {
    ...store,
    /** Acts as a payment that completes outside the app. */
    emitPurchase: (receipt: string) => unrequestedPurchases.publish(addPurchase(receipt)),
  };
}
