import { type } from 'arktype';
import { SESSIONS_TOPIC } from '../auth/sessions.ts';
import { AccountNotFoundError } from '../database/database-errors.ts';
import { defineJob } from '../jobs/define-job.ts';
import { listGrants } from '../oauth/grants.ts';
import type { ServerContext } from '../server-context.ts';
import { queueRevocations, runPendingRevocations } from './pending-revocations.ts';

/** Each deletion enqueues this job. The schedule resumes the work after a crash or an outage. */
export const completeDeletionsJob = defineJob({
  name: 'complete-account-deletions',
  data: type({}),
  cron: '*/10 * * * *',
});

/**
 * Deletes the account's control rows and records the remaining work, in one transaction. From then on the
 * account has no session, and a sign-in with its identity creates a new account.
 */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const grants = await listGrants(context, accountId);
  await context.controlDatabase.transaction().execute(async (transaction) => {
    // The lock excludes a sign-in or link, which would store a refresh token that is never revoked.
    const location = await transaction
      .selectFrom('accounts')
      .select(['id as accountId', 'clusterId'])
      .where('id', '=', accountId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new AccountNotFoundError(`Account ${accountId} does not exist`));
    await queueRevocations({ ...context, controlDatabase: transaction }, accountId, grants);
    await transaction.insertInto('pendingDeletions').values(location).execute();
    await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
    await context.jobs.enqueue(completeDeletionsJob, {}, { transaction });
  });
  await context.signals.publish(accountId, SESSIONS_TOPIC);
}

/** Every step is idempotent, and the pendingDeletions row is deleted last. */
export async function completeDeletions(context: ServerContext): Promise<void> {
  const { controlDatabase, accountDatabases, jobs, signals } = context;
  for (const location of await controlDatabase.selectFrom('pendingDeletions').selectAll().execute()) {
    const { accountId } = location;
    try {
      // The process that served the request may have ended before it closed the sockets.
      await signals.publish(accountId, SESSIONS_TOPIC);
      await accountDatabases.dropDatabase(location);
      await jobs.deleteAccountJobs(accountId);
      await controlDatabase.deleteFrom('pendingDeletions').where('accountId', '=', accountId).execute();
    } catch (error) {
      context.reportError(error, 'account deletion');
    }
  }
  await runPendingRevocations(context);
}
