import type { OAuthResponse } from '@planner/core/api/oauth-endpoints';
import { type } from 'arktype';
import type { ActiveSession } from '../auth/sessions.ts';
import type { AccountDatabase } from '../database/account-tables.ts';
import { createAuthorizedFetch } from '../oauth/create-authorized-fetch.ts';
import { completeOAuthFlow } from '../oauth/oauth-flow.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import { releaseGrant } from '../oauth/revoke-grants.ts';
import type { ServerContext } from '../server-context.ts';
import type { CalDavCredentials } from './calendar-provider.ts';
import { createCalendarSchedule } from './calendar-schedules.ts';
import type { ConnectionRow } from './calendar-tables.ts';
import { CALENDARS_TOPIC } from './connection-status.ts';
import { createRejection } from './create-rejection.ts';
import { runCacheTransaction } from './event-cache.ts';
import { ProviderError } from './provider-error.ts';
import { refreshConnection } from './refresh-calendars.ts';

type NewConnection = Pick<ConnectionRow, 'provider' | 'accountLabel' | 'grantId' | 'encryptedPassword'>;

const emailSchema = type('string.email');

/** Inserts the connection, or replaces the credentials of the same provider account and keeps its cache. */
function saveConnection(database: AccountDatabase, connection: NewConnection): Promise<ConnectionRow> {
  const { provider, accountLabel, grantId } = connection;
  return runCacheTransaction(database, async (transaction) => {
    const previous = await transaction
      .selectFrom('calendarConnections')
      .select('grantId')
      .where((eb) => eb.and({ provider, accountLabel }))
      .executeTakeFirst();
    const values = { ...connection, status: 'ok', retryAt: null } as const;
    const row = await transaction
      .insertInto('calendarConnections')
      .values(values)
      .onConflict((conflict) => conflict.columns(['provider', 'accountLabel']).doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (grantId !== null) {
      await transaction
        .updateTable('oauthGrants')
        .set({ email: accountLabel })
        .where('id', '=', grantId)
        .execute();
    }
    if (previous?.grantId) {
      // Revoking the previous grant would revoke the new one too.
      await transaction.deleteFrom('oauthGrants').where('id', '=', previous.grantId).execute();
    }
    return row;
  });
}

async function addConnection(
  context: ServerContext,
  accountId: string,
  connection: NewConnection,
  timeZone: string,
): Promise<{ connectionId: string }> {
  await createCalendarSchedule(context, accountId, timeZone);
  const row = await context.accountDatabases.withDatabase(accountId, (database) =>
    saveConnection(database, connection),
  );
  await refreshConnection(context, accountId, row);
  return { connectionId: row.id };
}

function toConnectionError(error: unknown, refusalMessage: string): unknown {
  if (error instanceof ProviderError && error.failure === 'unavailable') {
    return createRejection('The calendar service isn’t responding. Try again later.');
  }
  const isRefusal = error instanceof ProviderError || error instanceof ReauthRequiredError;
  return isRefusal ? createRejection(refusalMessage) : error;
}

export async function connectOAuthCalendar(
  context: ServerContext,
  session: ActiveSession,
  input: OAuthResponse & { timeZone: string },
): Promise<{ connectionId: string }> {
  const { accountId } = session;
  const { grantId, service } = await completeOAuthFlow(context, session, input, [
    'googleCalendar',
    'outlookCalendar',
  ]);
  const provider = service === 'googleCalendar' ? 'google' : 'outlook';
  const adapter = context.calendarProviders[provider](createAuthorizedFetch(context, { accountId, grantId }));
  const email = await adapter.getAccountLabel().catch(async (error: unknown) => {
    await releaseGrant(context, { accountId, grantId });
    throw toConnectionError(error, 'This account has no calendar that the app is allowed to open.');
  });
  const connection = {
    provider,
    accountLabel: email.toLowerCase(),
    grantId,
    encryptedPassword: null,
  } as const;
  return addConnection(context, accountId, connection, input.timeZone);
}

export async function connectICloud(
  context: ServerContext,
  accountId: string,
  input: CalDavCredentials & { timeZone: string },
): Promise<{ connectionId: string }> {
  // Phone keyboards add capitals, and pasting adds spaces.
  const username = input.username.trim().toLowerCase();
  const password = input.password.trim();
  if (!emailSchema.allows(username)) {
    throw createRejection('Enter the email address of your Apple Account.');
  }
  try {
    await context.calendarProviders.icloud({ username, password }, context).getAccountLabel();
  } catch (error) {
    throw toConnectionError(error, 'iCloud didn’t accept this email address and app-specific password.');
  }
  const encryptedPassword = context.credentialCipher.encrypt(password);
  const connection = {
    provider: 'icloud',
    accountLabel: username,
    grantId: null,
    encryptedPassword,
  } as const;
  return addConnection(context, accountId, connection, input.timeZone);
}

/** Deletes the connection with its credentials and cache. Succeeds when it is already deleted. */
export async function removeConnection(
  context: ServerContext,
  accountId: string,
  connectionId: string,
): Promise<void> {
  const connection = await context.accountDatabases.withDatabase(accountId, (database) =>
    runCacheTransaction(database, (transaction) =>
      transaction
        .deleteFrom('calendarConnections')
        .where('id', '=', connectionId)
        .returning('grantId')
        .executeTakeFirst(),
    ),
  );
  if (connection?.grantId) {
    await releaseGrant(context, { accountId, grantId: connection.grantId });
  }
  await context.signals.publish(accountId, CALENDARS_TOPIC);
}

export async function setCalendarVisibility(
  context: ServerContext,
  accountId: string,
  { calendarId, visible }: { calendarId: string; visible: boolean },
): Promise<void> {
  await context.accountDatabases.withDatabase(accountId, (database) =>
    database.updateTable('calendars').set({ visible }).where('id', '=', calendarId).execute(),
  );
  await context.signals.publish(accountId, CALENDARS_TOPIC);
}
