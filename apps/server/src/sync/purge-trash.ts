import { type } from 'arktype';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { runSyncTransaction, selectLatestCheckpoint } from './checkpoints.ts';
import { commitChanges } from './commit-changes.ts';
import { getInitialLineHashes } from './merge-text.ts';
import { selectSyncRows } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';
import { TOMBSTONE_FIELDS } from './trash.ts';

const ROWS_PER_JOB = 200;

export const purgeTrashJob = defineJob({ name: 'purge-trash', data: type({ accountId: 'string' }) });

/** An account has one waiting job, which schedules the next. */
export function schedulePurge({ jobs }: ServerContext, accountId: string, delayMs: number): Promise<void> {
  return jobs.enqueue(purgeTrashJob, { accountId }, { key: accountId, delayMs });
}

function createTombstone(row: SyncRow): SyncRow {
  const deletionTimes = Object.entries(row.fieldTimes).filter(
    ([name]) => name === 'deleted' || name === 'deletedAt',
  );
  return {
    ...row,
    fields: { ...row.fields, ...TOMBSTONE_FIELDS[row.entity] },
    fieldTimes: Object.fromEntries(deletionTimes),
    initialLineHashes: getInitialLineHashes(row),
    isPurged: true,
  };
}

/** Returns expired rows, and the steps of the tasks among them. */
async function listExpiredRows(transaction: AccountDatabase, now: Date): Promise<SyncRow[]> {
  const expiredRows = selectSyncRows(sql`"purgeAt" <= ${now}`);
  const { rows } = await sql<SyncRow>`${expiredRows} limit ${ROWS_PER_JOB}`.execute(transaction);
  const ids = rows.map(({ id }) => id);
  const { rows: steps } = await selectSyncRows(
    sql`entity = 'steps' and fields ->> 'taskId' = any(${ids}) and id <> all(${ids})`,
  ).execute(transaction);
  return [...rows, ...steps];
}

/** Erases the content of expired rows. Devices erase theirs when they pull the tombstones. */
export async function purgeTrash(context: ServerContext, accountId: string): Promise<void> {
  const now = context.clock.getNow();
  const { nextPurgeAt } = await context.accountDatabases.withDatabase(accountId, (database) =>
    runSyncTransaction(database, async (transaction) => {
      const checkpoint = await transaction
        .selectFrom(selectLatestCheckpoint())
        .selectAll()
        .executeTakeFirstOrThrow();
      const rows = (await listExpiredRows(transaction, now)).map(createTombstone);
      await commitChanges(transaction, checkpoint, { rows, processedOps: [] }, now);
      return transaction
        .selectFrom('syncRows')
        .select(({ fn }) => fn.min('purgeAt').as('nextPurgeAt'))
        .executeTakeFirstOrThrow();
    }),
  );
  await context.signals.publish(accountId, 'sync');
  if (nextPurgeAt !== null) {
    await schedulePurge(context, accountId, Math.max(0, nextPurgeAt.getTime() - now.getTime()));
  }
}
