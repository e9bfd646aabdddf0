import type { PurchaseStore } from './purchase-store';

/** Browsers have no store: the user subscribes in the phone app. */
export function createPurchaseStore(): PurchaseStore | null {
  return null;
}
