import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '../../platform/use-services';
import {
  useFinishBrowserLinkMutation,
  useLinkWithNativeAppleMutation,
  useStartBrowserLinkMutation,
} from './identities-api';

export function useLinkProvider() {
  const { requestAppleCredential } = useServices();
  // On every platform the browser's result arrives as route parameters.
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();
  const [startBrowserLink, browserStart] = useStartBrowserLinkMutation();
  const [finishBrowserLink, browserLink] = useFinishBrowserLinkMutation();
  const [linkWithNativeApple, nativeLink] = useLinkWithNativeAppleMutation();

  useEffect(() => {
    if (code !== undefined) {
      void finishBrowserLink(code);
    }
  }, [code, finishBrowserLink]);

  async function linkProvider(provider: AuthProvider): Promise<void> {
    router.setParams({ code: undefined, error: undefined });
    browserLink.reset();
    if (provider === 'apple' && requestAppleCredential !== null) {
      await linkWithNativeApple();
      return;
    }
    const { data: parameters } = await startBrowserLink(provider);
    if (parameters) {
      router.setParams(parameters);
    }
  }

  const isRefused = error !== undefined && error !== 'cancelled';
  return {
    linkProvider,
    isPending: browserStart.isLoading || browserLink.isLoading || nativeLink.isLoading,
    outcome: isRefused ? 'refused' : (browserLink.data ?? nativeLink.data ?? null),
  };
}
