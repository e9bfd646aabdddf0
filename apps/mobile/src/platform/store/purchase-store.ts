import type { StoreName } from '@planner/core/subscriptions/subscription';

export interface StoreProduct {
  id: string;
  /** Formatted by the store, in the user's currency. */
  displayPrice: string;
  price: number | null;
}

export interface PaidPurchase {
  receipt: string;
  /** Until this is called, the store keeps listing the purchase as unfinished. */
  finishPurchase: () => Promise<void>;
}

/** `pending` waits for a parent's approval or a delayed payment. */
export type PurchaseResult = PaidPurchase | 'pending' | 'canceled';

/** The App Store or Google Play. A method throws UserError when the store is unavailable or declines. */
export interface PurchaseStore {
  name: StoreName;
  listProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  requestPurchase: (productId: string, accountId: string) => Promise<PurchaseResult>;
  /** Reports the purchases that are paid outside `requestPurchase`. Returns the unsubscribe function. */
  subscribeToPurchases: (listener: (purchase: PaidPurchase) => void) => () => void;
  listUnfinishedPurchases: () => Promise<PaidPurchase[]>;
  /** Returns the store account's current subscriptions. It can ask for the store password. */
  restorePurchases: () => Promise<PaidPurchase[]>;
}
