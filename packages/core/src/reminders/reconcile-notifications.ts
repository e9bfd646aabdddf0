import type { CoreContext } from '../core-context.ts';
import { listExpectedNotifications } from './list-expected-notifications.ts';
import {
  getReminderTaskId,
  type LocalNotification,
  type NotificationScheduler,
} from './local-notification.ts';
import { recordScheduleChanges } from './notification-history.ts';
import { isTaskOpen } from './select-open-tasks.ts';
import { getSummarySource } from './summary-source.ts';
import type { ClockFormat } from './time-format.ts';

interface ReconcileOptions {
  scheduler: NotificationScheduler;
  clockFormat: ClockFormat;
  isPermitted: boolean;
  /** Also schedules the notifications that are pending and unchanged. */
  reschedulesAll: boolean;
}

function isSameNotification(left: LocalNotification, right: LocalNotification): boolean {
  return (
    left.id === right.id &&
    left.fireAt === right.fireAt &&
    left.title === right.title &&
    left.body === right.body
  );
}

async function dismissObsoleteReminders(
  context: CoreContext,
  scheduler: NotificationScheduler,
): Promise<void> {
  for (const id of await scheduler.listPresentedIds()) {
    const taskId = getReminderTaskId(id);
    if (taskId !== null && !(await isTaskOpen(context, taskId))) {
      await scheduler.dismissNotification(id);
    }
  }
}

/** Applies the difference between the expected and the pending notifications. Calls must not overlap. */
export async function reconcileNotifications(
  context: CoreContext,
  { scheduler, clockFormat, isPermitted, reschedulesAll }: ReconcileOptions,
): Promise<void> {
  const isSummaryPushed = (await getSummarySource(context)) === 'push';
  const expected = isPermitted
    ? await listExpectedNotifications(context, { clockFormat, isSummaryPushed })
    : [];
  const pending = await scheduler.listPending();
  const now = context.clock.getNow().toISOString();

  const canceledIds = pending
    .filter(({ id, fireAt }) => !expected.some((other) => other.id === id && other.fireAt === fireAt))
    .map(({ id }) => id);
  const scheduled = expected
    .filter(({ fireAt }) => fireAt > now)
    .filter(
      (notification) => reschedulesAll || !pending.some((other) => isSameNotification(notification, other)),
    );

  // Canceling first keeps the total within the system's limit.
  await Promise.all(canceledIds.map((id) => scheduler.cancelNotification(id)));
  if (scheduled.length > 0 || canceledIds.length > 0) {
    // Recorded first: the next call repeats an interrupted schedule, but would not repeat a missing record.
    await recordScheduleChanges(context, { scheduled, canceledIds });
  }
  await Promise.all(scheduled.map((notification) => scheduler.scheduleNotification(notification)));
  await dismissObsoleteReminders(context, scheduler);
}
