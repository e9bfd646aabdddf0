import { LINK_RETURN_ROUTE } from '@planner/core/api/account-endpoints';
import type { AuthProvider, startSignInEndpoint } from '@planner/core/api/auth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import { createRandomToken, hashToken } from '../crypto/tokens.ts';
import { assertReturnUrl, isWebReturnUrl } from '../http/return-url.ts';
import type { ServerContext } from '../server-context.ts';
import { getExpiry, isExpired } from './expiry.ts';
import { SignInRefusedError } from './identity-provider.ts';
import { createSignInCode } from './sign-in-codes.ts';

const FLOW_LIFETIME_MS = 15 * MINUTE_MS;
// The `error` parameter of Google and of Apple.
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

export function getCallbackPath(provider: AuthProvider): string {
  return `/api/auth/callback/${provider}`;
}

/** Returns the URL of the provider's sign-in page. With a `sessionId`, the flow links a provider. */
export async function startCodeFlow(
  context: ServerContext,
  { provider, codeChallenge, returnUrl }: typeof startSignInEndpoint.input.infer,
  sessionId: string | null,
): Promise<string> {
  assertReturnUrl(context, returnUrl, sessionId === null ? 'sign-in' : LINK_RETURN_ROUTE);
  const state = createRandomToken();
  const nonce = createRandomToken();
  const expiresAt = getExpiry(context.clock, FLOW_LIFETIME_MS);
  await context.controlDatabase
    .insertInto('signInFlows')
    .values({ stateHash: hashToken(state), provider, nonce, codeChallenge, returnUrl, sessionId, expiresAt })
    .execute();
  const redirectUri = context.publicUrl + getCallbackPath(provider);
  return context.identityProviders[provider].getAuthorizationUrl({ redirectUri, state, nonce });
}

/**
 * Handles the provider's callback. Returns the flow's `returnUrl` with a `code` or an `error` parameter, or
 * null when `state` matches no flow.
 */
export async function finishCodeFlow(
  context: ServerContext,
  provider: AuthProvider,
  callbackParameters: URLSearchParams,
): Promise<string | null> {
  const state = callbackParameters.get('state') ?? '';
  const flow = await context.controlDatabase
    .deleteFrom('signInFlows')
    .where('stateHash', '=', hashToken(state))
    .where('provider', '=', provider)
    .returningAll()
    .executeTakeFirst();
  if (flow === undefined) {
    return null;
  }
  const { returnUrl, nonce, codeChallenge, sessionId } = flow;
  if (CANCELLATION_ERRORS.includes(callbackParameters.get('error') ?? '')) {
    return `${returnUrl}?error=cancelled`;
  }
  if (isExpired(context.clock, flow)) {
    return `${returnUrl}?error=expired`;
  }
  try {
    const request = { redirectUri: context.publicUrl + getCallbackPath(provider), state, nonce };
    const identity = await context.identityProviders[provider].exchangeCode(request, callbackParameters);
    const grant = { identity, isWeb: isWebReturnUrl(returnUrl) };
    return `${returnUrl}?code=${await createSignInCode(context, grant, { codeChallenge, sessionId })}`;
  } catch (error) {
    if (error instanceof SignInRefusedError) {
      return `${returnUrl}?error=refused`;
    }
    context.reportError(error, `${provider} sign-in`);
    return `${returnUrl}?error=failed`;
  }
}
