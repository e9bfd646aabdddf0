import type { OAuthResponse, OAuthService } from '@planner/core/api/oauth-endpoints';
import { connectOAuthCalendar } from '@planner/core/calendar/manage-connections';
import type { Account } from '../../account/open-account';

type OAuthHandler = (account: Account, response: OAuthResponse) => Promise<unknown>;

const connectCalendar: OAuthHandler = (account, response) =>
  connectOAuthCalendar(account, account.api, response);

/** For each service, the function that sends the code to the feature's endpoint. */
export const OAUTH_HANDLERS: Partial<Record<OAuthService, OAuthHandler>> = {
  googleCalendar: connectCalendar,
  outlookCalendar: connectCalendar,
};
