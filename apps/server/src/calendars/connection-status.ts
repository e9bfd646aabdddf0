import { HOUR_MS } from '@planner/core/time/durations';
import { AccountNotFoundError } from '../database/database-errors.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import type { ServerContext } from '../server-context.ts';
import type { ConnectionRow } from './calendar-tables.ts';
import { ProviderError } from './provider-error.ts';

/** The signal after which clients pull. */
export const CALENDARS_TOPIC = 'calendars';

const MAX_RETRY_AFTER_MS = HOUR_MS;

type ConnectionState = Partial<Pick<ConnectionRow, 'status' | 'lastSyncAt' | 'retryAt'>>;

/** Does nothing when the user has reconnected since `connection` was read. */
export async function updateConnectionState(
  { accountDatabases }: ServerContext,
  accountId: string,
  connection: ConnectionRow,
  state: ConnectionState,
): Promise<void> {
  await accountDatabases.withDatabase(accountId, (database) =>
    database
      .updateTable('calendarConnections')
      .set(state)
      .where('id', '=', connection.id)
      .where('grantId', 'is not distinct from', connection.grantId)
      .where('encryptedPassword', 'is not distinct from', connection.encryptedPassword)
      .execute(),
  );
}

/** Stores the status and Retry-After that `errors` imply, and reports those that no provider caused. */
export async function recordConnectionErrors(
  context: ServerContext,
  accountId: string,
  connection: ConnectionRow,
  errors: unknown[],
): Promise<void> {
  const state: ConnectionState = { status: 'error' };
  for (const error of errors) {
    if (error instanceof ReauthRequiredError) {
      state.status = 'needsReauth';
    } else if (error instanceof ProviderError && error.retryAfterMs !== null) {
      state.retryAt = new Date(
        context.clock.getNow().getTime() + Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS),
      );
    } else if (!(error instanceof ProviderError || error instanceof AccountNotFoundError)) {
      context.reportError(error, `calendar provider ${connection.provider}`);
    }
  }
  await updateConnectionState(context, accountId, connection, state);
}
