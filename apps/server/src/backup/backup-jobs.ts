import type { Backup } from '@planner/core/api/backup-endpoints';
import { SECOND_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import type { AppliedChange } from '../sync/applied-change.ts';

export const BACKUP_DEBOUNCE_MS = 30 * SECOND_MS;

const jobDataSchema = type({ accountId: 'string' });

/** With the `stately` policy, an account has at most one running and one waiting job across all processes. */
export const runBackupJob = defineJob({
  name: 'run-backup',
  data: jobDataSchema,
  workerCount: 3,
  queueOptions: { policy: 'stately' },
});

/** Enqueues runBackupJob. It waits in its own queue, so that a distant retry does not delay new edits. */
export const retryBackupJob = defineJob({ name: 'retry-backup', data: jobDataSchema });

export function scheduleBackup({ jobs }: ServerContext, accountId: string, delayMs = 0): Promise<void> {
  return jobs.enqueue(runBackupJob, { accountId }, { key: accountId, delayMs });
}

export function scheduleRetry(
  { jobs }: ServerContext,
  accountId: string,
  status: Backup['status'],
  delayMs: number,
): Promise<void> {
  return jobs.enqueue(retryBackupJob, { accountId }, { key: `${accountId}:${status}`, delayMs });
}

export async function scheduleBackupAfterPush(
  context: ServerContext,
  accountId: string,
  changes: AppliedChange[],
): Promise<void> {
  if (!changes.some(({ entity }) => entity === 'notes')) {
    return;
  }
  const backupAccount = await context.controlDatabase
    .selectFrom('backupAccounts')
    .select('accountId')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  if (backupAccount !== undefined) {
    await scheduleBackup(context, accountId, BACKUP_DEBOUNCE_MS);
  }
}
