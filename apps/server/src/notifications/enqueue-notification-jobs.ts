import type { TaskFields } from '@planner/core/tasks/task';
import { SECOND_MS } from '@planner/core/time/durations';
import { isDeepStrictEqual } from 'node:util';
import type { ActiveSession } from '../auth/sessions.ts';
import type { ServerContext } from '../server-context.ts';
import type { AppliedChange } from '../sync/applied-change.ts';
import { sendNudgesJob } from './send-nudges.ts';
import { updateSummaryScheduleJob } from './summary-schedules.ts';

// Phones accept few silent pushes per hour, so the edits within this delay share one.
const NUDGE_DELAY_MS = 20 * SECOND_MS;

/** Returns the values that a task's reminder depends on, or null when it has no reminder. */
function getReminderValues(task: TaskFields | null): unknown[] | null {
  if (task === null || task.dueTime === null || task.status === 'done' || task.deleted) {
    return null;
  }
  return [task.title, task.dueDate, task.dueTime, task.reminderMinutes];
}

function affectsReminder(change: AppliedChange): boolean {
  if (change.entity !== 'tasks') {
    return false;
  }
  const { previousFields, fields } = change;
  // A repeated push does not tell what its first attempt changed.
  if (fields.dueTime !== null && isDeepStrictEqual(previousFields, fields)) {
    return true;
  }
  return !isDeepStrictEqual(getReminderValues(previousFields), getReminderValues(fields));
}

/** Enqueues the schedule update and the nudges that a committed sync push calls for. */
export async function enqueueNotificationJobs(
  { jobs }: ServerContext,
  { id: sessionId, accountId }: ActiveSession,
  changes: AppliedChange[],
): Promise<void> {
  const hasSettingsChange = changes.some(({ entity }) => entity === 'settings');
  if (hasSettingsChange) {
    await jobs.enqueue(updateSummaryScheduleJob, { accountId }, { key: accountId });
  }
  if (hasSettingsChange || changes.some(affectsReminder)) {
    await jobs.enqueue(sendNudgesJob, { accountId, sessionId }, { key: sessionId, delayMs: NUDGE_DELAY_MS });
  }
}
