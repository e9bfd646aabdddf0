import { describeSubscription } from '@planner/core/subscriptions/describe-subscription';
import { applyExpiry, isReadOnly, type Subscription } from '@planner/core/subscriptions/subscription';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/store-hooks';
import { useNowMs, useRegion } from '../time/time-hooks';
import { useGetCachedSubscriptionQuery } from './subscription-api';

const UNKNOWN_STATUS = { title: 'Your subscription', detail: 'Go online to see its status.' };

/** Returns the subscription as of now, or null until this device has received it. */
export function useSubscription(): Subscription | null {
  const { data } = useGetCachedSubscriptionQuery();
  return useAppSelector(({ time }) => (data ? applyExpiry(data, new Date(time.nowMs)) : null), shallowEqual);
}

export function useIsReadOnly(): boolean {
  const subscription = useSubscription();
  return subscription !== null && isReadOnly(subscription);
}

export function useSubscriptionStatus(): { title: string; detail: string } {
  const subscription = useSubscription();
  const nowMs = useNowMs();
  const { locale, timeZone } = useRegion();
  return subscription === null
    ? UNKNOWN_STATUS
    : describeSubscription(subscription, { nowMs, locale, timeZone });
}
