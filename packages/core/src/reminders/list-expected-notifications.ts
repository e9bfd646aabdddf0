import { sql } from 'kysely';
import { filterEventsInRange } from '../calendar/date-range.ts';
import { listEvents } from '../calendar/list-events.ts';
import type { CoreContext } from '../core-context.ts';
import { getSettings } from '../settings/get-settings.ts';
import { HOUR_MS } from '../time/durations.ts';
import { addDays, type LocalDate } from '../time/local-date.ts';
import { toInstant, toLocalDateTime } from '../time/time-zone.ts';
import { getSummaryId, type LocalNotification } from './local-notification.ts';
import {
  formatMorningSummary,
  getNextSummary,
  type DayOverview,
  type SummaryTime,
} from './morning-summary.ts';
import { listDeliveredIds } from './notification-history.ts';
import { MAX_DELIVERY_DELAY_MS, planReminders } from './plan-reminders.ts';
import { selectOpenTasks } from './select-open-tasks.ts';
import type { ClockFormat, TimeFormat } from './time-format.ts';

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_COUNT = 64;
const SUMMARY_DAY_COUNT = 7;
// Bounds the time zone conversions, which are slow on Hermes.
const MAX_CANDIDATE_COUNT = 500;
const TASK_COLUMNS = ['id', 'title', 'dueDate', 'dueTime', 'reminderMinutes'] as const;

function listTimedTasks(context: CoreContext, timeZone: string, defaultReminderMinutes: number) {
  // The extra hour covers a due time that a DST gap moves forward.
  const earliestMs = context.clock.getNow().getTime() - MAX_DELIVERY_DELAY_MS - HOUR_MS;
  const { date, time } = toLocalDateTime(new Date(earliestMs), timeZone);
  const offsetMinutes = sql`coalesce(reminderMinutes, ${defaultReminderMinutes})`;
  return selectOpenTasks(context)
    .select(TASK_COLUMNS)
    .where('dueTime', 'is not', null)
    .where(sql<boolean>`(dueDate, dueTime) >= (${date}, ${time})`)
    .orderBy(sql`unixepoch(dueDate || ' ' || dueTime) - 60 * ${offsetMinutes}`)
    .orderBy('id')
    .limit(MAX_CANDIDATE_COUNT)
    .execute();
}

function listSnoozedTasks(context: CoreContext) {
  return selectOpenTasks(context)
    .innerJoin('snoozes', 'snoozes.taskId', 'tasks.id')
    .select([...TASK_COLUMNS, 'fireAt'])
    .execute();
}

/** Reads all days with two queries, because it runs after every change to a task. */
async function listDayOverviews(
  context: CoreContext,
  firstDate: LocalDate,
  timeZone: string,
): Promise<DayOverview[]> {
  const endDate = addDays(firstDate, SUMMARY_DAY_COUNT);
  const events = await listEvents(context, { startDate: firstDate, endDate, timeZone });
  const taskCounts = await selectOpenTasks(context)
    .select(({ fn }) => ['dueDate', fn.countAll<number>().as('taskCount')])
    .where('dueDate', '<', endDate)
    .$narrowType<{ dueDate: LocalDate }>()
    .groupBy('dueDate')
    .execute();
  const sumCounts = (rows: typeof taskCounts) => rows.reduce((sum, { taskCount }) => sum + taskCount, 0);
  const dates = Array.from({ length: SUMMARY_DAY_COUNT }, (_value, index) => addDays(firstDate, index));
  return dates.map((date) => ({
    date,
    events: filterEventsInRange(events, { startDate: date, endDate: addDays(date, 1), timeZone }),
    dueTaskCount: sumCounts(taskCounts.filter(({ dueDate }) => dueDate === date)),
    overdueTaskCount: sumCounts(taskCounts.filter(({ dueDate }) => dueDate < date)),
  }));
}

async function listSummaries(
  context: CoreContext,
  summaryTime: SummaryTime,
  format: TimeFormat,
  deliveredIds: ReadonlySet<string>,
): Promise<LocalNotification[]> {
  const now = context.clock.getNow();
  const firstDate = getNextSummary(summaryTime, new Date(now.getTime() - MAX_DELIVERY_DELAY_MS)).date;
  const summaries = [];
  for (const day of await listDayOverviews(context, firstDate, format.timeZone)) {
    const id = getSummaryId(day.date);
    const fireAt = toInstant({ date: day.date, time: summaryTime.morningSummaryTime }, format.timeZone);
    // Moving the time later in the day must not repeat a summary that was delivered.
    const isRepeat = fireAt > now && deliveredIds.has(id);
    if (!isRepeat) {
      summaries.push({ id, fireAt: fireAt.toISOString(), ...formatMorningSummary(day, format) });
    }
  }
  return summaries;
}

/** Returns the reminders and local summaries that may be pending on this device. */
export async function listExpectedNotifications(
  context: CoreContext,
  { clockFormat, isSummaryPushed }: { clockFormat: ClockFormat; isSummaryPushed: boolean },
): Promise<LocalNotification[]> {
  const now = context.clock.getNow();
  const settings = await getSettings(context);
  const { timeZone, defaultReminderMinutes } = settings;
  const format = { ...clockFormat, timeZone };
  const deliveredIds = await listDeliveredIds(context);
  const hasLocalSummary = settings.isMorningSummaryEnabled && !isSummaryPushed;
  const summaries = hasLocalSummary ? await listSummaries(context, settings, format, deliveredIds) : [];
  const reminders = planReminders({
    tasks: await listTimedTasks(context, timeZone, defaultReminderMinutes),
    snoozedTasks: await listSnoozedTasks(context),
    deliveredIds,
    defaultReminderMinutes,
    format,
    now,
    maxCount: MAX_PENDING_COUNT - summaries.length,
  });
  return [...reminders, ...summaries];
}
