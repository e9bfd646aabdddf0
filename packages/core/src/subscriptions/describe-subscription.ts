import { formatCount } from '../text/format-count.ts';
import { DAY_MS } from '../time/durations.ts';
import { formatDate } from '../time/format-date-time.ts';
import { toLocalDateTime } from '../time/time-zone.ts';
import { TRIAL_DAYS, type Subscription } from './subscription.ts';

export const PLAN_LABELS = { monthly: 'Monthly', yearly: 'Yearly' };
export const STORE_LABELS = { appStore: 'the App Store', googlePlay: 'Google Play' };

interface DescribeOptions {
  nowMs: number;
  locale: string;
  timeZone: string;
}

export function describeSubscription(
  { state, expiresAt, isAutoRenewing, store, plan }: Subscription,
  { nowMs, locale, timeZone }: DescribeOptions,
): { title: string; detail: string } {
  if (expiresAt === null) {
    return { title: `Try it free for ${TRIAL_DAYS} days`, detail: 'No payment details needed.' };
  }
  const endDate = formatDate(toLocalDateTime(new Date(expiresAt), timeZone).date, locale, 'medium');
  if (state === 'trial') {
    // The device's clock can be behind the server's.
    const dayCount = Math.min(Math.ceil((Date.parse(expiresAt) - nowMs) / DAY_MS), TRIAL_DAYS);
    return {
      title: `${formatCount(dayCount, 'day')} left in your trial`,
      detail: `It ends on ${endDate} and doesn’t renew.`,
    };
  }
  if (state === 'active') {
    return {
      title: plan === null ? 'Subscribed' : `${PLAN_LABELS[plan]} subscription`,
      detail: `${isAutoRenewing ? 'Renews' : 'Ends'} on ${endDate}.`,
    };
  }
  if (state === 'grace') {
    return {
      title: 'Your payment didn’t go through',
      detail: `Update your payment method by ${endDate} to keep editing.`,
    };
  }
  return {
    title: `Your ${store === null ? 'trial' : 'subscription'} has ended`,
    detail: 'You can still view, search and export everything. Subscribe to make changes.',
  };
}
