import { getNextSummary } from '@planner/core/reminders/morning-summary';
import { type } from 'arktype';
import { sql } from 'kysely';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { readSettings } from '../sync/read-entities.ts';
import { sendSummaryJob, SUMMARY_LIFETIME_MS } from './send-summary.ts';

const BATCH_SIZE = 200;

export const updateSummaryScheduleJob = defineJob({
  name: 'update-summary-schedule',
  data: type({ accountId: 'string' }),
  // One job per account runs at a time, so older settings never overwrite newer ones.
  queueOptions: { policy: 'stately' },
});

export const enqueueSummariesJob = defineJob({
  name: 'enqueue-summaries',
  data: type({}),
  cron: '* * * * *',
});

/** Copies the account's summary settings to the control database. */
export async function updateSummarySchedule(context: ServerContext, accountId: string): Promise<void> {
  const settings = await context.accountDatabases.withDatabase(accountId, readSettings);
  const { timeZone, morningSummaryTime, isSummaryEmailEnabled, isMorningSummaryEnabled } = settings;
  const values = { timeZone, morningSummaryTime, isSummaryEmailEnabled };
  const sendAt = isMorningSummaryEnabled ? getNextSummary(settings, context.clock.getNow()).sendAt : null;
  await context.controlDatabase
    .insertInto('summarySchedules')
    .values({ accountId, sendAt, ...values })
    .onConflict((conflict) =>
      conflict.column('accountId').doUpdateSet({
        ...values,
        // Keeping the earlier time means that moving the summary into the past does not skip today's.
        sendAt: sendAt === null ? null : sql`least("summarySchedules"."sendAt", ${sendAt})`,
      }),
    )
    .execute();
}

/** Advances due schedules in the transaction that enqueues their jobs. Returns how many it advanced. */
function enqueueSummaryBatch({ controlDatabase, clock, jobs }: ServerContext): Promise<number> {
  const now = clock.getNow();
  const earliestSendAt = new Date(now.getTime() - SUMMARY_LIFETIME_MS);
  return controlDatabase.transaction().execute(async (transaction) => {
    const schedules = await transaction
      .selectFrom('summarySchedules')
      .selectAll()
      .where('sendAt', '<=', now)
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked()
      .execute();
    for (const { accountId, ...schedule } of schedules) {
      const { date, sendAt } = getNextSummary(schedule, earliestSendAt);
      if (sendAt <= now) {
        await jobs.enqueue(sendSummaryJob, { accountId, date }, { key: `${accountId}:${date}`, transaction });
      }
      await transaction
        .updateTable('summarySchedules')
        .set({ sendAt: getNextSummary(schedule, now).sendAt })
        .where('accountId', '=', accountId)
        .execute();
    }
    return schedules.length;
  });
}

/** Enqueues the summary of each account whose local time has come. It opens no account database. */
export async function enqueueSummaries(context: ServerContext): Promise<void> {
  let scheduleCount;
  do {
    scheduleCount = await enqueueSummaryBatch(context);
  } while (scheduleCount === BATCH_SIZE);
}
