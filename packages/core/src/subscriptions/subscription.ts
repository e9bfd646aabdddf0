import { type } from 'arktype';
import { DAY_MS } from '../time/durations.ts';
import { instantSchema } from '../time/time-schemas.ts';
import type { Instant } from '../time/time-zone.ts';

export const TRIAL_DAYS = 7;

/** How long past the renewal date a device that cannot reach the server assumes that the store renewed. */
const OFFLINE_RENEWAL_ALLOWANCE_MS = 30 * DAY_MS;

export const storeNameSchema = type("'appStore' | 'googlePlay'");
export type StoreName = typeof storeNameSchema.infer;

const planSchema = type("'monthly' | 'yearly'");
export type Plan = typeof planSchema.infer;
export const PLANS: Plan[] = ['yearly', 'monthly'];

export const subscriptionSchema = type({
  /** `none` means that the account has not started its trial. */
  state: "'none' | 'trial' | 'active' | 'grace' | 'expired'",
  /** The end of the trial, paid period or grace period. Null in the state `none`. */
  expiresAt: instantSchema.or('null'),
  isAutoRenewing: 'boolean',
  /** `store` and `plan` are null unless the state comes from a purchase. */
  store: storeNameSchema.or('null'),
  plan: planSchema.or('null'),
});
export type Subscription = typeof subscriptionSchema.infer;

export function isReadOnly({ state }: Subscription): boolean {
  return state === 'none' || state === 'expired';
}

export function isPaid(subscription: Subscription | null): boolean {
  return subscription?.state === 'active' || subscription?.state === 'grace';
}

/** Returns the instant from which changes may not upload, or null when all of them may. */
export function getUploadCutoff(subscription: Subscription): Instant | null {
  return isReadOnly(subscription) ? (subscription.expiresAt ?? new Date(0).toISOString()) : null;
}

/** Returns what a subscription that the server reported earlier means at `now`. */
export function applyExpiry(subscription: Subscription, now: Date): Subscription {
  const { expiresAt, isAutoRenewing } = subscription;
  const allowanceMs = isAutoRenewing ? OFFLINE_RENEWAL_ALLOWANCE_MS : 0;
  const isExpired = expiresAt !== null && now.getTime() >= Date.parse(expiresAt) + allowanceMs;
  return isExpired ? { ...subscription, state: 'expired' } : subscription;
}
