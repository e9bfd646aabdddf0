import {
  createLinkNonceEndpoint,
  LINK_RETURN_ROUTE,
  linkWithAppleTokenEndpoint,
  linkWithCodeEndpoint,
  startLinkEndpoint,
  type LinkResult,
} from '@planner/core/api/account-endpoints';
import { ApiError } from '@planner/core/api/api-errors';
import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import type { Account } from '../../account/open-account';
import { createPkcePair } from '../sign-in/create-pkce-pair';

const CODE_VERIFIER_KEY = 'linkCodeVerifier';

export type LinkOutcome = LinkResult['outcome'] | 'refused';

async function readOutcome(request: Promise<LinkResult>): Promise<LinkOutcome> {
  try {
    return (await request).outcome;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'signInRefused') {
      return 'refused';
    }
    throw error;
  }
}

/** Opens the provider's page. Returns what `AuthBrowser.openUrl` returns. */
export async function startBrowserLink(account: Account, provider: AuthProvider) {
  const { api, services } = account;
  const { codeVerifier, codeChallenge } = await createPkcePair(services);
  const returnUrl = services.authBrowser.getReturnUrl(LINK_RETURN_ROUTE);
  const { authorizationUrl } = await api.call(startLinkEndpoint, { provider, codeChallenge, returnUrl });
  // The verifier must survive a page load on the web, and the app's termination on Android.
  await setDeviceState(account, CODE_VERIFIER_KEY, codeVerifier);
  return services.authBrowser.openUrl(authorizationUrl, returnUrl);
}

/** Returns null when no flow is pending, as after a reload of the return URL. */
export async function finishBrowserLink(account: Account, code: string): Promise<LinkOutcome | null> {
  const codeVerifier = await getDeviceState(account, CODE_VERIFIER_KEY);
  if (codeVerifier === null) {
    return null;
  }
  const outcome = await readOutcome(account.api.call(linkWithCodeEndpoint, { code, codeVerifier }));
  await setDeviceState(account, CODE_VERIFIER_KEY, null);
  return outcome;
}

/** Returns null when the user cancels the native sheet. */
export async function linkWithNativeApple({ api, services }: Account): Promise<LinkOutcome | null> {
  const { nonce } = await api.call(createLinkNonceEndpoint, {});
  const credential = await services.requestAppleCredential?.(nonce);
  return credential ? readOutcome(api.call(linkWithAppleTokenEndpoint, { ...credential, nonce })) : null;
}
