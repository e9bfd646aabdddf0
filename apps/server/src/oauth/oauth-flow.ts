import { oauthServiceSchema, type OAuthResponse, type OAuthService } from '@planner/core/api/oauth-endpoints';
import { MINUTE_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import type { ActiveSession } from '../auth/sessions.ts';
import { HttpError } from '../http/http-error.ts';
import { assertReturnUrl } from '../http/return-url.ts';
import type { ServerContext } from '../server-context.ts';
import { createGrant } from './grants.ts';
import { ReauthRequiredError } from './reauth-required-error.ts';

export const OAUTH_CALLBACK_PATH = '/api/oauth/callback';

const FLOW_LIFETIME_MS = 15 * MINUTE_MS;

/** Travels encrypted as the `state` parameter, so a flow needs no table. */
const flowSchema = type({
  sessionId: 'string',
  service: oauthServiceSchema,
  codeVerifier: 'string',
  returnUrl: 'string',
  expiresAtMs: 'number',
});
type Flow = typeof flowSchema.infer;

function encodeState({ credentialCipher }: ServerContext, flow: Flow): string {
  return Buffer.from(credentialCipher.encrypt(JSON.stringify(flow))).toString('base64url');
}

/** Returns null when this server did not issue `state`. */
function decodeState({ credentialCipher }: ServerContext, state: string): Flow | null {
  try {
    return flowSchema.assert(
      JSON.parse(credentialCipher.decrypt(Buffer.from(state, 'base64url').toString())),
    );
  } catch {
    return null;
  }
}

/** Returns the URL of the vendor's consent page. */
export async function startOAuthFlow(
  context: ServerContext,
  session: ActiveSession,
  { service, returnUrl }: Pick<Flow, 'service' | 'returnUrl'>,
): Promise<string> {
  assertReturnUrl(context, returnUrl, 'connected');
  const codeVerifier = randomPKCECodeVerifier();
  const expiresAtMs = context.clock.getNow().getTime() + FLOW_LIFETIME_MS;
  return context.oauthClients[service].getAuthorizationUrl({
    redirectUri: context.publicUrl + OAUTH_CALLBACK_PATH,
    state: encodeState(context, { sessionId: session.id, service, codeVerifier, returnUrl, expiresAtMs }),
    codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
  });
}

/**
 * Returns the app URL to which the callback forwards the vendor's response, or null for an unknown state.
 * The callback has no session, so it never redeems the code: a consent link that is opened by someone
 * else would otherwise connect their vendor account to the account that created the link.
 */
export function getCallbackRedirectUrl(
  context: ServerContext,
  { state = '', code, error = 'server_error' }: { state?: string; code?: string; error?: string },
): string | null {
  const flow = decodeState(context, state);
  const query = code ? new URLSearchParams({ code, state }) : new URLSearchParams({ error });
  return flow && `${flow.returnUrl}?${query.toString()}`;
}

/**
 * Redeems the code of a flow that `session` started for one of `services`, and stores the grant.
 * Throws an HttpError with status 422, whose message is written for the user.
 */
export async function completeOAuthFlow<Service extends OAuthService>(
  context: ServerContext,
  session: ActiveSession,
  { code, state }: OAuthResponse,
  services: Service[],
): Promise<{ grantId: string; service: Service }> {
  const flow = decodeState(context, state);
  const service = services.find((candidate) => candidate === flow?.service);
  if (
    flow?.sessionId !== session.id ||
    service === undefined ||
    flow.expiresAtMs < context.clock.getNow().getTime()
  ) {
    throw new HttpError(422, 'oauthRefused', 'This connection attempt has expired. Try again.');
  }
  try {
    const redirectUri = context.publicUrl + OAUTH_CALLBACK_PATH;
    const tokens = await context.oauthClients[service].exchangeCode({
      redirectUri,
      code,
      codeVerifier: flow.codeVerifier,
    });
    return { grantId: await createGrant(context, session.accountId, service, tokens), service };
  } catch (error) {
    throw error instanceof ReauthRequiredError
      ? new HttpError(422, 'oauthRefused', 'Access wasn’t granted. Try again and allow every permission.')
      : error;
  }
}
