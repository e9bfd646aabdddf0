import { MINUTE_MS } from '@planner/core/time/durations';
import { Mutex } from 'async-mutex';
import type { ServerContext } from '../server-context.ts';
import { listGrants, updateGrantTokens, type Grant, type GrantReference } from './grants.ts';
import { ReauthRequiredError } from './reauth-required-error.ts';

const EXPIRY_MARGIN_MS = MINUTE_MS;

async function getGrant(context: ServerContext, { accountId, grantId }: GrantReference): Promise<Grant> {
  const grant = (await listGrants(context, accountId)).find(({ id }) => id === grantId);
  if (grant === undefined || grant.isReleased) {
    throw new ReauthRequiredError(`Grant ${grantId} does not exist`);
  }
  return grant;
}

/** Returns the stored access token, refreshing it first when it is expired or equals `refusedToken`. */
async function getAccessToken(
  context: ServerContext,
  reference: GrantReference,
  refusedToken: string | null,
): Promise<string> {
  const { service, tokens } = await getGrant(context, reference);
  const { accessToken, refreshToken, expiresAtMs } = tokens;
  const isExpired = expiresAtMs !== null && expiresAtMs - EXPIRY_MARGIN_MS < context.clock.getNow().getTime();
  if (!isExpired && accessToken !== refusedToken) {
    return accessToken;
  }
  if (refreshToken === null) {
    throw new ReauthRequiredError(`Grant ${reference.grantId} has no refresh token`);
  }
  try {
    const newTokens = await context.oauthClients[service].refreshTokens(refreshToken);
    // A vendor that does not rotate refresh tokens omits the field.
    await updateGrantTokens(context, reference, {
      ...newTokens,
      refreshToken: newTokens.refreshToken ?? refreshToken,
    });
    return newTokens.accessToken;
  } catch (error) {
    // Another process may have rotated the refresh token first.
    const currentToken = (await getGrant(context, reference)).tokens.accessToken;
    if (currentToken === accessToken) {
      throw error;
    }
    return currentToken;
  }
}

/**
 * Returns a fetch that sends the grant's access token. After a 401 it refreshes the token and repeats the
 * request once, so `init.body` must not be a stream. Throws ReauthRequiredError when that fails too.
 * It reads the account's database, so it must not be called inside `withDatabase`.
 */
export function createAuthorizedFetch(context: ServerContext, reference: GrantReference): typeof fetch {
  const mutex = new Mutex();
  let cachedToken: string | null = null;

  function getToken(refusedToken: string | null): Promise<string> {
    return mutex.runExclusive(async () => {
      if (cachedToken === null || cachedToken === refusedToken) {
        cachedToken = await getAccessToken(context, reference, refusedToken);
      }
      return cachedToken;
    });
  }

  return async (url, init) => {
    let token: string | null = null;
    for (let attemptIndex = 0; attemptIndex < 2; attemptIndex++) {
      token = await getToken(token);
      const headers = new Headers(init?.headers);
      headers.set('authorization', `Bearer ${token}`);
      const response = await fetch(url, { ...init, headers });
      if (response.status !== 401) {
        return response;
      }
      await response.body?.cancel();
    }
    throw new ReauthRequiredError(`The service refused a new access token of grant ${reference.grantId}`);
  };
}
