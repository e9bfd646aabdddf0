import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { updateEntity } from '../../database/write-entities.ts';
import { getLocalNow } from '../../settings/get-settings.ts';
import type { LocalDate } from '../../time/local-date.ts';
import { UserError } from '../../user-error.ts';
import { getTask } from '../get-task.ts';
import type { TaskUndo } from '../update-tasks.ts';
import { getNextSchedule, getSchedule, getScheduleAfterMissed } from './get-next-schedule.ts';

export interface SkipRequest {
  id: string;
  /** `missed` skips every occurrence before the current date. */
  scope: 'current' | 'missed';
}

/** Advances a repeating task along its series without recording a completion. */
export function skipOccurrences(
  context: CoreContext,
  { id, scope }: SkipRequest,
): Promise<{ dueDate: LocalDate; undo: TaskUndo }> {
  return runTransaction(context, async (transaction) => {
    const task = await getTask(transaction, id);
    const { date: today } = await getLocalNow(transaction);
    const schedule = scope === 'missed' ? getScheduleAfterMissed(task, today) : getNextSchedule(task, today);
    if (schedule === null) {
      throw new UserError('This repeat has no later date to skip to.');
    }
    await updateEntity(transaction, 'tasks', id, schedule);
    return { dueDate: schedule.dueDate, undo: [{ id, fields: getSchedule(task) }] };
  });
}
