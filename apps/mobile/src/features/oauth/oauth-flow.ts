import { ApiError } from '@planner/core/api/api-errors';
import {
  oauthResponseSchema,
  oauthServiceSchema,
  startOAuthEndpoint,
} from '@planner/core/api/oauth-endpoints';
import type { OAuthService } from '@planner/core/api/oauth-endpoints';
import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import { runTransaction } from '@planner/core/database/run-transaction';
import { UserError } from '@planner/core/user-error';
import type { Account } from '../../account/open-account';
import { OAUTH_HANDLERS } from './oauth-handlers';

const PENDING_SERVICE_KEY = 'oauthPendingService';
const RETURN_PATH_KEY = 'oauthReturnPath';

/** The query parameters of the /connected route. */
export type OAuthParameters = Partial<Record<'code' | 'state' | 'error', string>>;

/** Opens the consent page of `service`. Returns what `AuthBrowser.openUrl` returns. */
export async function startOAuthFlow(
  account: Account,
  { service, returnPath }: { service: OAuthService; returnPath: string },
): Promise<OAuthParameters | null> {
  const { authBrowser } = account.services;
  const returnUrl = authBrowser.getReturnUrl('connected');
  const { authorizationUrl } = await account.api.call(startOAuthEndpoint, { service, returnUrl });
  // The page reloads on the web, and Android can terminate the app while the browser is open.
  await setDeviceState(account, RETURN_PATH_KEY, returnPath);
  await setDeviceState(account, PENDING_SERVICE_KEY, service);
  return authBrowser.openUrl(authorizationUrl, returnUrl);
}

/** Returns the path of the screen that started the latest flow. */
export async function getOAuthReturnPath(account: Account): Promise<string> {
  return (await getDeviceState(account, RETURN_PATH_KEY)) ?? '/';
}

/** Returns the service to only one caller, because a reload or Android can deliver a response twice. */
function consumePendingService(account: Account): Promise<OAuthService | null> {
  return runTransaction(account, async (transaction) => {
    const service = await getDeviceState(transaction, PENDING_SERVICE_KEY);
    await setDeviceState(transaction, PENDING_SERVICE_KEY, null);
    return oauthServiceSchema.allows(service) ? service : null;
  });
}

/** Redeems the code of the pending flow. Does nothing when there is none or the user declined. */
export async function finishOAuthFlow(account: Account, parameters: OAuthParameters): Promise<void> {
  const service = await consumePendingService(account);
  if (service === null || parameters.error === 'access_denied') {
    return;
  }
  const response = { code: parameters.code, state: parameters.state };
  if (!oauthResponseSchema.allows(response)) {
    throw new UserError('The account wasn’t connected. Please try again.');
  }
  const redeemCode = OAUTH_HANDLERS[service];
  try {
    await redeemCode(account, response);
  } catch (error) {
    // The message of a 422 response is written for the user.
    throw error instanceof ApiError && error.status === 422 ? new UserError(error.message) : error;
  }
}
