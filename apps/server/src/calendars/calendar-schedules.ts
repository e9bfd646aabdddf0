import { DAY_MS, HOUR_MS, MINUTE_MS } from '@planner/core/time/durations';
import { type } from 'arktype';
import { sql } from 'kysely';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';

const ACTIVE_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const IDLE_REFRESH_INTERVAL_MS = HOUR_MS;
const IDLE_THRESHOLD_MS = DAY_MS;

export const enqueueCalendarRefreshesJob = defineJob({
  name: 'enqueue-calendar-refreshes',
  data: type({}),
  cron: '* * * * *',
});

export const refreshCalendarsJob = defineJob({
  name: 'refresh-calendars',
  data: type({ accountId: 'string' }),
  workerCount: 5,
  // The next scheduled refresh is the retry.
  queueOptions: { retryLimit: 0 },
});

function getRelativeTime({ clock }: ServerContext, offsetMs: number): Date {
  return new Date(clock.getNow().getTime() + offsetMs);
}

/** Starts the account's background refresh. */
export async function createCalendarSchedule(
  context: ServerContext,
  accountId: string,
  timeZone: string,
): Promise<void> {
  const values = {
    timeZone,
    activeAt: context.clock.getNow(),
    refreshAt: getRelativeTime(context, ACTIVE_REFRESH_INTERVAL_MS),
  };
  await context.controlDatabase
    .insertInto('calendarSchedules')
    .values({ accountId, ...values })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(values))
    .execute();
}

/** Records that a client is in use. `hasSchedule` is false when the account never connected a calendar. */
export async function recordCalendarActivity(
  context: ServerContext,
  accountId: string,
  timeZone: string,
): Promise<{ hasSchedule: boolean }> {
  const { numUpdatedRows } = await context.controlDatabase
    .updateTable('calendarSchedules')
    .set({
      timeZone,
      activeAt: context.clock.getNow(),
      refreshAt: sql`least("refreshAt", ${getRelativeTime(context, ACTIVE_REFRESH_INTERVAL_MS)})`,
    })
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return { hasSchedule: numUpdatedRows > 0 };
}

/** Returns the account's time zone as a client last reported it. */
export async function getCalendarTimeZone(
  { controlDatabase }: ServerContext,
  accountId: string,
): Promise<string> {
  const schedule = await controlDatabase
    .selectFrom('calendarSchedules')
    .select('timeZone')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return schedule?.timeZone ?? 'UTC';
}

/** Enqueues a refresh for each account that is due. It opens no account database. */
export async function enqueueCalendarRefreshes(context: ServerContext): Promise<void> {
  const schedules = await context.controlDatabase
    .updateTable('calendarSchedules')
    .set({
      refreshAt: sql`case when "activeAt" < ${getRelativeTime(context, -IDLE_THRESHOLD_MS)}
        then ${getRelativeTime(context, IDLE_REFRESH_INTERVAL_MS)}::timestamptz
        else ${getRelativeTime(context, ACTIVE_REFRESH_INTERVAL_MS)}::timestamptz end`,
    })
    .where('refreshAt', '<=', context.clock.getNow())
    .returning('accountId')
    .execute();
  await context.jobs.enqueueForAccounts(refreshCalendarsJob, schedules);
}
