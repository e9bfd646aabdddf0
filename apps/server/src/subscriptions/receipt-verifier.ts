import { INVALID_RECEIPT_CODE } from '@planner/core/api/subscription-endpoints';
import { SECOND_MS } from '@planner/core/time/durations';
import { HttpError } from '../http/http-error.ts';

export const STORE_TIMEOUT_MS = 10 * SECOND_MS;

export interface PurchaseStatus {
  productId: string;
  state: 'active' | 'grace' | 'expired';
  /** The end of the paid period or the grace period, or the time of the refund. */
  expiresAt: Date;
  isAutoRenewing: boolean;
}

export interface StorePurchase {
  status: PurchaseStatus;
  /** The account id that the app passed to the store. Null for a purchase made outside the app. */
  accountId: string | null;
  /** The purchase that this one replaces, after a plan change or a resubscription on Google Play. */
  previousPurchaseId?: string;
  /** Present while Google Play waits for an acknowledgement. Without one, it refunds after three days. */
  acknowledgePurchase?: () => Promise<void>;
}

export interface StoreNotification {
  body: unknown;
  authorizationHeader: string | undefined;
}

/**
 * A receipt or notification only identifies a purchase. Its status always comes from `fetchPurchase`, so
 * the order and repetition of notifications do not matter, and an old receipt grants nothing.
 */
export interface ReceiptVerifier {
  /** Returns the purchase id, which renewals keep. Throws InvalidReceiptError. */
  verifyReceipt: (receipt: string) => Promise<string>;
  /** Returns the purchase id, or null when the notification names none. Throws InvalidNotificationError. */
  verifyNotification: (notification: StoreNotification) => Promise<string | null>;
  /** Returns null when the store has no paid subscription with this id. */
  fetchPurchase: (purchaseId: string) => Promise<StorePurchase | null>;
}

export class InvalidReceiptError extends HttpError {
  constructor() {
    super(422, INVALID_RECEIPT_CODE, 'receipt does not identify a paid subscription of this app');
  }
}

export class InvalidNotificationError extends HttpError {
  constructor() {
    super(401, 'invalidNotification', 'The notification is not signed by the store');
  }
}
