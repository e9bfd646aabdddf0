import type { Task } from '../tasks/task.ts';
import { HOUR_MS, MINUTE_MS } from '../time/durations.ts';
import { formatRelativeDate, formatTime } from '../time/format-date-time.ts';
import { toInstant, toLocalDateTime, type Instant } from '../time/time-zone.ts';
import { getReminderId, type LocalNotification } from './local-notification.ts';
import type { TimeFormat } from './time-format.ts';

/** An inexact Android alarm can be this late, and must not be canceled while it waits. */
export const MAX_DELIVERY_DELAY_MS = HOUR_MS;

export type ReminderTask = Pick<Task, 'id' | 'title' | 'dueDate' | 'dueTime' | 'reminderMinutes'>;

export interface ReminderPlanInput {
  /** Open tasks outside Trash. */
  tasks: ReminderTask[];
  snoozedTasks: (ReminderTask & { fireAt: Instant })[];
  deliveredIds: ReadonlySet<string>;
  defaultReminderMinutes: number;
  format: TimeFormat;
  now: Date;
  /** The maximum number of reminders after `now`. */
  maxCount: number;
}

function createReminder(task: ReminderTask, fireAt: Instant, format: TimeFormat): LocalNotification {
  const { id, title, dueDate, dueTime } = task;
  const reminder = { id: getReminderId(id, fireAt), title, fireAt };
  if (dueDate === null || dueTime === null) {
    return { ...reminder, body: 'Snoozed reminder' };
  }
  const fireDate = toLocalDateTime(new Date(fireAt), format.timeZone).date;
  const dateLabel = formatRelativeDate(dueDate, fireDate, format.locale);
  const timeLabel = formatTime(dueTime, format.locale, format.uses24HourClock);
  return { ...reminder, body: `${dateLabel} at ${timeLabel}` };
}

/** A task whose reminder time passed before this device could schedule it reminds at its due time. */
function getFireAt(task: ReminderTask, input: ReminderPlanInput): Instant | null {
  if (task.dueDate === null || task.dueTime === null) {
    return null;
  }
  const dueAt = toInstant({ date: task.dueDate, time: task.dueTime }, input.format.timeZone);
  const offsetMs = (task.reminderMinutes ?? input.defaultReminderMinutes) * MINUTE_MS;
  const fireAt = new Date(dueAt.getTime() - offsetMs).toISOString();
  const isMissed =
    fireAt <= input.now.toISOString() && !input.deliveredIds.has(getReminderId(task.id, fireAt));
  return isMissed ? dueAt.toISOString() : fireAt;
}

/**
 * Returns the reminders that may be pending: those within MAX_DELIVERY_DELAY_MS before `now`, and
 * `maxCount` future ones, snoozes first and then the nearest.
 */
export function planReminders(input: ReminderPlanInput): LocalNotification[] {
  const now = input.now.toISOString();
  const earliestFireAt = new Date(input.now.getTime() - MAX_DELIVERY_DELAY_MS).toISOString();
  const snoozes = input.snoozedTasks.map((task) => ({ task, fireAt: task.fireAt }));
  const reminders = input.tasks
    .flatMap((task) => {
      const fireAt = getFireAt(task, input);
      return fireAt === null ? [] : [{ task, fireAt }];
    })
    .sort((left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt));

  const candidates = [...snoozes, ...reminders];
  const recent = candidates.filter(({ fireAt }) => fireAt > earliestFireAt && fireAt <= now);
  const upcoming = candidates.filter(({ fireAt }) => fireAt > now).slice(0, input.maxCount);
  return [...recent, ...upcoming].map(({ task, fireAt }) => createReminder(task, fireAt, input.format));
}
