import { ApiError } from '@planner/core/api/api-errors';
import { authProviderSchema, type AuthProvider } from '@planner/core/api/auth-endpoints';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../account/session-provider';
import { useServices } from '../../platform/use-services';
import { describeFailure } from '../../store/describe-failure';
import {
  finishBrowserSignIn,
  SIGN_IN_REFUSED_MESSAGE,
  signInWithNativeApple,
  startBrowserSignIn,
} from './sign-in-flow';

const PROVIDER_KEY = 'lastAuthProvider';

export function useSignIn() {
  const services = useServices();
  const { signIn } = useSession();
  // On every platform the browser's result arrives as route parameters.
  const { code, error: providerError } = useLocalSearchParams<{ code?: string; error?: string }>();
  const [isStarting, setIsStarting] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function showFailure(error: unknown): void {
    const { message } = describeFailure(services, error);
    setFailureMessage(error instanceof ApiError ? SIGN_IN_REFUSED_MESSAGE : message);
  }

  const exchangeCode = useEffectEvent((signInCode: string) => {
    finishBrowserSignIn(services, signInCode).then(signIn).catch(showFailure);
  });

  useEffect(() => {
    if (code !== undefined) {
      exchangeCode(code);
    }
  }, [code]);

  async function openProvider(provider: AuthProvider): Promise<void> {
    if (provider === 'apple' && services.requestAppleCredential !== null) {
      const session = await signInWithNativeApple(services);
      if (session !== null) {
        await signIn(session);
      }
      return;
    }
    const parameters = await startBrowserSignIn(services, provider);
    if (parameters !== null) {
      router.setParams(parameters);
    }
  }

  /** Without `provider`, repeats the last attempt, which on the web was made before a page load. */
  async function startSignIn(provider?: AuthProvider): Promise<void> {
    router.setParams({ code: undefined, error: undefined });
    setFailureMessage(null);
    setIsStarting(true);
    try {
      const selectedProvider = provider ?? (await services.secureStore.getValue(PROVIDER_KEY));
      if (authProviderSchema.allows(selectedProvider)) {
        await services.secureStore.setValue(PROVIDER_KEY, selectedProvider);
        await openProvider(selectedProvider);
      }
    } catch (error) {
      showFailure(error);
    } finally {
      setIsStarting(false);
    }
  }

  const isRefused = providerError !== undefined && providerError !== 'cancelled';
  return {
    startSignIn,
    isPending: isStarting || (code !== undefined && failureMessage === null),
    errorMessage: failureMessage ?? (isRefused ? SIGN_IN_REFUSED_MESSAGE : null),
  };
}
