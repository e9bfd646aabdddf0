import {
  createNonceEndpoint,
  exchangeAppleTokenEndpoint,
  exchangeSignInCodeEndpoint,
  startSignInEndpoint,
  type AuthProvider,
  type Session,
} from '@planner/core/api/auth-endpoints';
import { createApiClient } from '@planner/core/api/create-api-client';
import { UserError } from '@planner/core/user-error';
import { sendQueuedRevocation } from '../../account/session-revocation';
import type { Services } from '../../platform/services';
import { createPkcePair } from './create-pkce-pair';

const CODE_VERIFIER_KEY = 'codeVerifier';

export const SIGN_IN_REFUSED_MESSAGE = 'We couldn’t sign you in. Please try again.';

export function createPublicApi({ apiUrl, fetch }: Services) {
  return createApiClient({ baseUrl: apiUrl, fetch, token: null });
}

/** Opens the provider's page. Returns what `AuthBrowser.openUrl` returns. */
export async function startBrowserSignIn(services: Services, provider: AuthProvider) {
  const { authBrowser, secureStore } = services;
  // In a browser, a later revocation would carry the cookie of the new session.
  await sendQueuedRevocation(services);
  const { codeVerifier, codeChallenge } = await createPkcePair(services);
  // The page reloads on the web, and Android can terminate the app while the browser is open.
  await secureStore.setValue(CODE_VERIFIER_KEY, codeVerifier);
  const returnUrl = authBrowser.getReturnUrl('sign-in');
  const { authorizationUrl } = await createPublicApi(services).call(startSignInEndpoint, {
    provider,
    codeChallenge,
    returnUrl,
  });
  return authBrowser.openUrl(authorizationUrl, returnUrl);
}

export async function finishBrowserSignIn(services: Services, code: string): Promise<Session> {
  const codeVerifier = await services.secureStore.getValue(CODE_VERIFIER_KEY);
  if (codeVerifier === null) {
    throw new UserError(SIGN_IN_REFUSED_MESSAGE);
  }
  const session = await createPublicApi(services).call(exchangeSignInCodeEndpoint, { code, codeVerifier });
  await services.secureStore.deleteValue(CODE_VERIFIER_KEY);
  return session;
}

/** Returns null when the user cancels the native sheet. */
export async function signInWithNativeApple(services: Services): Promise<Session | null> {
  const api = createPublicApi(services);
  const { nonce } = await api.call(createNonceEndpoint, {});
  const credential = await services.requestAppleCredential?.(nonce);
  return credential ? api.call(exchangeAppleTokenEndpoint, { ...credential, nonce }) : null;
}
