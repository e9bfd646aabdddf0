import type { StoreName } from '@planner/core/subscriptions/subscription';
import type { PurchaseStatus } from './receipt-verifier.ts';

export interface SubscriptionTables {
  trials: { accountId: string; expiresAt: Date };
  purchases: PurchaseStatus & {
    store: StoreName;
    purchaseId: string;
    accountId: string;
    /** When the request that returned this status started. */
    fetchedAt: Date;
  };
}
