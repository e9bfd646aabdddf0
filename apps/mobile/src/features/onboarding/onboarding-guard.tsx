import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useGetCachedSubscriptionQuery } from '../subscription/subscription-api';

/** Sends an account that has not started its trial to Onboarding. */
export function OnboardingGuard({ children }: PropsWithChildren) {
  const { data: subscription, isLoading } = useGetCachedSubscriptionQuery();
  if (isLoading) {
    return null;
  }
  return subscription?.state === 'none' ? <Redirect href="/onboarding" /> : children;
}
