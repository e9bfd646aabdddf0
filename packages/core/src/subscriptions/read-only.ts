import { ApiError } from '../api/api-errors.ts';
import { SUBSCRIPTION_REQUIRED_CODE } from '../api/subscription-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import type { Instant } from '../time/time-zone.ts';
import { UserError } from '../user-error.ts';
import { getCachedSubscription } from './cached-subscription.ts';
import { applyExpiry, getUploadCutoff, isReadOnly } from './subscription.ts';

/** Its name equals the server's error code, so the app handles both refusals alike. */
export class SubscriptionRequiredError extends UserError {
  override name = SUBSCRIPTION_REQUIRED_CODE;

  constructor() {
    super('Subscribe to make changes.');
  }
}

/** Throws SubscriptionRequiredError when the account is read-only. An unknown subscription allows edits. */
export async function assertCanEdit(context: CoreContext): Promise<void> {
  const subscription = await getCachedSubscription(context);
  if (subscription !== null && isReadOnly(applyExpiry(subscription, context.clock.getNow()))) {
    throw new SubscriptionRequiredError();
  }
}

/** Returns the instant from which queued changes stay on this device, or null when all of them upload. */
export async function getCachedUploadCutoff(context: CoreContext): Promise<Instant | null> {
  const subscription = await getCachedSubscription(context);
  return subscription === null ? null : getUploadCutoff(subscription);
}

export function isSubscriptionRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code === SUBSCRIPTION_REQUIRED_CODE;
}
