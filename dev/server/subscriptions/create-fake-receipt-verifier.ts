import type { Clock } from '@planner/core/time/clock';
import { DAY_MS } from '@planner/core/time/durations';
import { parseInput } from '@planner/server/http/parse-input';
import type {
  PurchaseStatus,
  ReceiptVerifier,
  StorePurchase,
} from '@planner/server/subscriptions/receipt-verifier';
import { type } from 'arktype';
import { randomUUID } from 'node:crypto';

export const DEV_PRODUCT_IDS = { monthly: 'planner.monthly', yearly: 'planner.yearly' };

const notificationBodySchema = type({ purchaseId: 'string' });

export interface FakeReceiptVerifier extends ReceiptVerifier {
  /** Returns the receipt, which is also the purchase id. */
  createPurchase: (accountId: string | null, productId: string) => string;
  updatePurchase: (purchaseId: string, changes: Partial<PurchaseStatus>) => void;
}

/** A store's server side, in memory. */
export function createFakeReceiptVerifier(clock: Clock): FakeReceiptVerifier {
  const purchases = new Map<string, StorePurchase>();
  return {
    verifyReceipt: (receipt) => Promise.resolve(receipt),
    verifyNotification: ({ body }) => Promise.resolve(parseInput(notificationBodySchema, body).purchaseId),
    fetchPurchase: (purchaseId) => Promise.resolve(purchases.get(purchaseId) ?? null),

    createPurchase(accountId, productId) {
      const purchaseId = randomUUID();
      const periodMs = (productId === DEV_PRODUCT_IDS.yearly ? 365 : 30) * DAY_MS;
      const expiresAt = new Date(clock.getNow().getTime() + periodMs);
      purchases.set(purchaseId, {
        accountId,
        status: { productId, state: 'active', expiresAt, isAutoRenewing: true },
      });
      return purchaseId;
    },

    updatePurchase(purchaseId, changes) {
      const purchase = purchases.get(purchaseId);
      if (purchase === undefined) {
        throw new Error(`No purchase has the id ${purchaseId}`);
      }
      purchases.set(purchaseId, { ...purchase, status: { ...purchase.status, ...changes } });
    },
  };
}
