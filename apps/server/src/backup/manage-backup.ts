import type { Backup } from '@planner/core/api/backup-endpoints';
import type { OAuthResponse } from '@planner/core/api/oauth-endpoints';
import type { ActiveSession } from '../auth/sessions.ts';
import { ProviderError } from '../calendars/provider-error.ts';
import type { AccountDatabase } from '../database/account-tables.ts';
import { HttpError } from '../http/http-error.ts';
import { createAuthorizedFetch } from '../oauth/create-authorized-fetch.ts';
import { completeOAuthFlow } from '../oauth/oauth-flow.ts';
import { ReauthRequiredError } from '../oauth/reauth-required-error.ts';
import { releaseGrant } from '../oauth/revoke-grants.ts';
import type { ServerContext } from '../server-context.ts';
import { scheduleBackup } from './backup-jobs.ts';
import { countFailedNotes, findBackup } from './backup-queue.ts';
import type { BackupRow } from './backup-tables.ts';

export async function describeBackup(database: AccountDatabase): Promise<Backup | null> {
  const backup = await findBackup(database);
  if (backup === undefined) {
    return null;
  }
  const { email, status, lastSuccessAt } = backup;
  return { email, status, lastSuccessAt, failedNoteCount: await countFailedNotes(database) };
}

function deleteBackup(database: AccountDatabase): Promise<BackupRow | undefined> {
  return database.deleteFrom('backups').returningAll().executeTakeFirst();
}

/** Returns the replaced row. */
function replaceBackup(database: AccountDatabase, grantId: string, email: string) {
  return database.transaction().execute(async (transaction) => {
    const previous = await deleteBackup(transaction);
    await transaction.insertInto('backups').values({ grantId, email, status: 'running' }).execute();
    await transaction.updateTable('oauthGrants').set({ email }).where('id', '=', grantId).execute();
    return previous;
  });
}

export async function connectBackup(
  context: ServerContext,
  session: ActiveSession,
  response: OAuthResponse,
): Promise<void> {
  const { accountId } = session;
  const { grantId } = await completeOAuthFlow(context, session, response, ['googleDrive']);
  const target = context.createBackupTarget(createAuthorizedFetch(context, { accountId, grantId }));
  const email = await target.getOwnerEmail().catch(async (error: unknown) => {
    await releaseGrant(context, { accountId, grantId });
    throw error instanceof ProviderError || error instanceof ReauthRequiredError
      ? new HttpError(422, 'driveFailed', 'Google Drive couldn’t be opened. Try again later.')
      : error;
  });
  await context.controlDatabase
    .insertInto('backupAccounts')
    .values({ accountId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const previous = await context.accountDatabases.withDatabase(accountId, (database) =>
    replaceBackup(database, grantId, email.toLowerCase()),
  );
  await scheduleBackup(context, accountId);
  if (previous !== undefined) {
    await releaseGrant(context, { accountId, grantId: previous.grantId });
  }
  await context.signals.publish(accountId, 'backup');
}

export async function disconnectBackup(context: ServerContext, accountId: string): Promise<void> {
  const backup = await context.accountDatabases.withDatabase(accountId, deleteBackup);
  if (backup !== undefined) {
    await releaseGrant(context, { accountId, grantId: backup.grantId });
  }
  await context.controlDatabase.deleteFrom('backupAccounts').where('accountId', '=', accountId).execute();
  await context.signals.publish(accountId, 'backup');
}
