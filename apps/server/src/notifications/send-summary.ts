import { getSummaryId } from '@planner/core/reminders/local-notification';
import { formatMorningSummary, type DayOverview } from '@planner/core/reminders/morning-summary';
import type { ClockFormat } from '@planner/core/reminders/time-format';
import { HOUR_MS } from '@planner/core/time/durations';
import type { LocalDate } from '@planner/core/time/local-date';
import { toInstant } from '@planner/core/time/time-zone';
import { type } from 'arktype';
import { listDayEvents } from '../calendars/list-day-events.ts';
import type { AccountDatabase } from '../database/account-tables.ts';
import { defineJob } from '../jobs/define-job.ts';
import type { ServerContext } from '../server-context.ts';
import { listOpenTasksDueBy } from '../sync/read-entities.ts';
import { listPushDevices } from './push-devices.ts';
import { sendPush } from './send-push.ts';

/** A summary that would be later than this is dropped. */
export const SUMMARY_LIFETIME_MS = 4 * HOUR_MS;

const DEFAULT_MAIL_FORMAT: ClockFormat = { locale: 'en-US', uses24HourClock: true };
const MAIL_FOOTER =
  'To stop these emails, open Settings in Daily Planner Notes and turn off “Also send by email”.';

const summaryRequestSchema = type({ accountId: 'string', date: 'string' });

export const sendSummaryJob = defineJob({
  name: 'send-summary',
  data: summaryRequestSchema,
  workerCount: 3,
  // One job per account and date runs at a time, so nothing sends between sendOnce's check and its record.
  queueOptions: { policy: 'stately' },
});

/** The row whose sentSummaryDate records the delivery. */
type Recipient =
  | { table: 'pushDevices'; idColumn: 'id'; id: string }
  | { table: 'summarySchedules'; idColumn: 'accountId'; id: string };

/**
 * Records `date` after `send`, so a retry skips the recipient. A crash between the two repeats the summary,
 * and a device then replaces the first one, which has the same id.
 */
async function sendOnce(
  { controlDatabase }: ServerContext,
  { table, idColumn, id }: Recipient,
  date: LocalDate,
  send: () => Promise<void>,
): Promise<void> {
  const pendingRecipient = await controlDatabase
    .selectFrom(table)
    .select('sentSummaryDate')
    .where(idColumn, '=', id)
    .where('sentSummaryDate', 'is distinct from', date)
    .executeTakeFirst();
  if (pendingRecipient !== undefined) {
    await send();
    await controlDatabase
      .updateTable(table)
      .set({ sentSummaryDate: date })
      .where(idColumn, '=', id)
      .execute();
  }
}

async function findEmailAddress(
  { controlDatabase }: ServerContext,
  accountId: string,
): Promise<string | null> {
  const identity = await controlDatabase
    .selectFrom('identities')
    .select('email')
    .where('accountId', '=', accountId)
    .where('email', 'is not', null)
    // Google before Apple, whose address can be a relay.
    .orderBy('provider', 'desc')
    .executeTakeFirst();
  return identity?.email ?? null;
}

async function readDayOverview(
  database: AccountDatabase,
  date: LocalDate,
  timeZone: string,
): Promise<DayOverview> {
  const events = await listDayEvents(database, date, timeZone);
  const tasks = await listOpenTasksDueBy(database, date);
  const dueTaskCount = tasks.filter(({ dueDate }) => dueDate === date).length;
  return { date, events, dueTaskCount, overdueTaskCount: tasks.length - dueTaskCount };
}

/** Sends the summary of `date` to each device that does not schedule its own, and by mail when that is on. */
export async function sendSummary(
  context: ServerContext,
  { accountId, date }: typeof summaryRequestSchema.infer,
): Promise<void> {
  const schedule = await context.controlDatabase
    .selectFrom('summarySchedules')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('sendAt', 'is not', null)
    .executeTakeFirst();
  if (schedule === undefined) {
    return;
  }
  const { timeZone, morningSummaryTime: time, isSummaryEmailEnabled } = schedule;
  const delayMs = context.clock.getNow().getTime() - toInstant({ date, time }, timeZone).getTime();
  const allDevices = await listPushDevices(context, accountId);
  const devices = allDevices.filter((device) => !device.hasLocalSummary && device.localSummaryDate !== date);
  const emailAddress = isSummaryEmailEnabled ? await findEmailAddress(context, accountId) : null;
  if (delayMs > SUMMARY_LIFETIME_MS || (devices.length === 0 && emailAddress === null)) {
    return;
  }

  const day = await context.accountDatabases.withDatabase(accountId, (database) =>
    readDayOverview(database, date, timeZone),
  );
  const formatSummary = ({ locale, uses24HourClock }: ClockFormat) =>
    formatMorningSummary(day, { locale, uses24HourClock, timeZone });

  const deliveries = devices.map((device) => {
    const message = {
      alert: { id: getSummaryId(date), ...formatSummary(device) },
      lifetimeMs: SUMMARY_LIFETIME_MS,
    };
    const recipient = { table: 'pushDevices', idColumn: 'id', id: device.id } as const;
    return sendOnce(context, recipient, date, () => sendPush(context, device, message));
  });
  if (emailAddress !== null) {
    const { title, body } = formatSummary(allDevices[0] ?? DEFAULT_MAIL_FORMAT);
    const mail = { to: emailAddress, subject: title, text: `${title}\n${body}\n\n${MAIL_FOOTER}\n` };
    const recipient = { table: 'summarySchedules', idColumn: 'accountId', id: accountId } as const;
    deliveries.push(sendOnce(context, recipient, date, () => context.notificationSender.sendMail(mail)));
  }
  // Every delivery ends before a failed one causes the retry.
  await Promise.allSettled(deliveries);
  await Promise.all(deliveries);
}
