import type { Subscription } from './subscription.ts';

export interface SubscriptionTables {
  /** At most one row: the server's latest answer. */
  subscription: Subscription;
}
