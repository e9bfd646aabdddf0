import { connectBackupEndpoint } from '@planner/core/api/backup-endpoints';
import type { OAuthResponse, OAuthService } from '@planner/core/api/oauth-endpoints';
import { connectOAuthCalendar } from '@planner/core/calendar/manage-connections';
import type { Account } from '../../account/open-account';
import { saveTodoistConsent } from '../import/todoist-consent';

type OAuthHandler = (account: Account, response: OAuthResponse) => Promise<unknown>;

const connectCalendar: OAuthHandler = (account, response) =>
  connectOAuthCalendar(account, account.api, response);

/** For each service, the function that passes the code to its feature. */
export const OAUTH_HANDLERS: Record<OAuthService, OAuthHandler> = {
  googleCalendar: connectCalendar,
  outlookCalendar: connectCalendar,
  googleDrive: ({ api }, response) => api.call(connectBackupEndpoint, response),
  todoist: saveTodoistConsent,
};
