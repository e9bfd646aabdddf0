import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { completeTask } from '../tasks/complete-task.ts';
import { DAY_MS, MINUTE_MS } from '../time/durations.ts';
import { getReminderTaskId, type NotificationResponse } from './local-notification.ts';
import { isTaskOpen } from './select-open-tasks.ts';

export const SNOOZE_MINUTES = 10;

/** `obsolete`: the notification is not the reminder of an open task. */
export type ResponseOutcome = 'applied' | 'duplicate' | 'obsolete';

async function snoozeReminder({ database, clock }: CoreContext, taskId: string): Promise<void> {
  const nowMs = clock.getNow().getTime();
  const fireAt = new Date(nowMs + SNOOZE_MINUTES * MINUTE_MS).toISOString();
  const cutoff = new Date(nowMs - DAY_MS).toISOString();
  await database.deleteFrom('snoozes').where('fireAt', '<', cutoff).execute();
  await database.replaceInto('snoozes').values({ taskId, fireAt }).execute();
}

/** Applies Snooze or Done exactly once, although a background task, a listener and a launch can each deliver it. */
export function applyNotificationResponse(
  context: CoreContext,
  { notificationId, action }: NotificationResponse,
): Promise<ResponseOutcome> {
  const now = context.clock.getNow();
  const taskId = getReminderTaskId(notificationId);
  return runTransaction(context, async (transaction) => {
    const insertedRow = await transaction.database
      .insertInto('handledNotifications')
      .orIgnore()
      .values({ id: `${notificationId}:${action}`, handledAt: now.toISOString() })
      .returning('id')
      .executeTakeFirst();
    if (insertedRow === undefined) {
      return 'duplicate';
    }
    if (taskId === null || !(await isTaskOpen(transaction, taskId))) {
      return 'obsolete';
    }
    if (action === 'done') {
      await completeTask(transaction, taskId);
    } else if (action === 'snooze') {
      await snoozeReminder(transaction, taskId);
    }
    return 'applied';
  });
}
