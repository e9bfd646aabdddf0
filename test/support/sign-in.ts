import { exchangeSignInCodeEndpoint, startSignInEndpoint } from '@planner/core/api/auth-endpoints';
import { createApiClient } from '@planner/core/api/create-api-client';
import { startTrialEndpoint } from '@planner/core/api/subscription-endpoints';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

export function postForm(url, fields, fetch = globalThis.fetch) {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
    redirect: 'manual',
  });
}

export function readFormFields(html) {
  const matches = html.matchAll(/name="(\w+)" value="(.+?)"/g);
  return new URLSearchParams(Array.from(matches, ([, name, value]) => [name, value]));
}

/** Acts as the browser on the local provider's page. Returns the URL to which the server redirects it. */
export async function submitProviderPage(authorizationUrl, fields, fetch = globalThis.fetch) {
  const response = await postForm(authorizationUrl, fields, fetch);
  if (response.headers.has('location')) {
    return (await fetch(response.headers.get('location'), { redirect: 'manual' })).headers.get('location');
  }
  const html = await response.text();
  const [, callbackUrl] = html.match(/action="(.+?)"/);
  return (await postForm(callbackUrl, readFormFields(html), fetch)).headers.get('location');
}

/** Starts a code flow as the app does. */
export async function startSignIn(
  baseUrl,
  { provider = 'google', returnUrl = 'dailyplanner://sign-in', fetch = globalThis.fetch } = {},
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const api = createApiClient({ baseUrl, fetch, token: null });
  const { authorizationUrl } = await api.call(startSignInEndpoint, { provider, codeChallenge, returnUrl });
  return { authorizationUrl, codeVerifier };
}

/** Runs a code flow up to the redirect into the app. Returns the input of the exchange endpoint. */
export async function requestSignInCode(baseUrl, { accountName = randomUUID(), ...options } = {}) {
  const { authorizationUrl, codeVerifier } = await startSignIn(baseUrl, options);
  const redirectUrl = await submitProviderPage(authorizationUrl, { accountName }, options.fetch);
  return { code: new URL(redirectUrl).searchParams.get('code'), codeVerifier };
}

/**
 * Signs in to a dev server as a phone does, and starts the trial unless `hasTrial` is false.
 * Without `accountName`, the account is new.
 */
export async function signIn(baseUrl, { fetch = globalThis.fetch, hasTrial = true, ...options } = {}) {
  const input = await requestSignInCode(baseUrl, { ...options, fetch });
  const publicApi = createApiClient({ baseUrl, fetch, token: null });
  const { accountId, token } = await publicApi.call(exchangeSignInCodeEndpoint, input);
  const api = createApiClient({ baseUrl, fetch, token });
  if (hasTrial) {
    await api.call(startTrialEndpoint, {});
  }
  return { accountId, token, api };
}
