import { ApiError } from '../api/api-errors.ts';
import {
  connectICloudEndpoint,
  connectOAuthCalendarEndpoint,
  removeConnectionEndpoint,
} from '../api/calendar-endpoints.ts';
import type { ApiClient } from '../api/create-api-client.ts';
import type { OAuthResponse } from '../api/oauth-endpoints.ts';
import type { CoreContext } from '../core-context.ts';
import { getSettings } from '../settings/get-settings.ts';
import { UserError } from '../user-error.ts';
import { PROVIDER_TIMEOUT_MS, pullCalendars } from './pull-calendars.ts';

const REQUEST_OPTIONS = { timeoutMs: PROVIDER_TIMEOUT_MS };

/** The message of a 422 response is written for the user. */
function rethrowRejection(error: unknown): never {
  const isRejection = error instanceof ApiError && error.status === 422;
  throw isRejection ? new UserError(error.message) : error;
}

/** Makes the changes that waited for a reconnection due now. */
async function resetBackoff({ database }: CoreContext): Promise<void> {
  await database
    .updateTable('eventChanges')
    .set({ attemptCount: 0, retryAt: null })
    .where('attemptCount', '>', 0)
    .execute();
}

/** Completes the flow that `startOAuthEndpoint` began, and caches the account's calendars and events. */
export async function connectOAuthCalendar(
  context: CoreContext,
  api: ApiClient,
  response: OAuthResponse,
): Promise<void> {
  const { timeZone } = await getSettings(context);
  await api
    .call(connectOAuthCalendarEndpoint, { ...response, timeZone }, REQUEST_OPTIONS)
    .catch(rethrowRejection);
  await resetBackoff(context);
  await pullCalendars(context, api);
}

/** Connects iCloud over CalDAV. Throws UserError when iCloud refuses the app-specific password. */
export async function connectICloud(
  context: CoreContext,
  api: ApiClient,
  credentials: { username: string; password: string },
): Promise<void> {
  const { timeZone } = await getSettings(context);
  await api
    .call(connectICloudEndpoint, { ...credentials, timeZone }, REQUEST_OPTIONS)
    .catch(rethrowRejection);
  await resetBackoff(context);
  await pullCalendars(context, api);
}

/** Removes a server connection with its cached events. Event notes and the provider's events remain. */
export async function removeConnection(
  context: CoreContext,
  api: ApiClient,
  connectionId: string,
): Promise<void> {
  await api.call(removeConnectionEndpoint, { connectionId }, REQUEST_OPTIONS);
  await pullCalendars(context, api);
}
