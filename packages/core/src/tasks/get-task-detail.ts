import type { CoreContext } from '../core-context.ts';
import { getSettings } from '../settings/get-settings.ts';
import { listSteps } from './edit-steps.ts';
import { selectTaskSummaries, type TaskSummary } from './select-task-summaries.ts';
import type { Step } from './step.ts';
import type { Task } from './task.ts';

export type TaskDetail = Task & TaskSummary & { steps: Step[]; defaultReminderMinutes: number };

/** Returns null when the task is in Trash or does not exist. */
export async function getTaskDetail(context: CoreContext, id: string): Promise<TaskDetail | null> {
  const task = await selectTaskSummaries(context)
    .selectAll('tasks')
    .where('tasks.id', '=', id)
    .executeTakeFirst();
  if (task === undefined) {
    return null;
  }
  const { defaultReminderMinutes } = await getSettings(context);
  return { ...task, steps: await listSteps(context, id), defaultReminderMinutes };
}
