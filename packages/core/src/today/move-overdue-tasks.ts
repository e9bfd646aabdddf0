import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntities } from '../database/write-entities.ts';
import { getLocalNow } from '../settings/get-settings.ts';
import type { LocalDate } from '../time/local-date.ts';

export interface OverdueMove {
  targetDate: LocalDate;
  /** The moved tasks with their previous due dates. */
  tasks: { id: string; dueDate: LocalDate | null }[];
}

/** Sets dueDate to the current date on every open task that is due earlier. dueTime is unchanged. */
export function moveOverdueTasks(context: CoreContext): Promise<OverdueMove> {
  return runTransaction(context, async (transaction) => {
    const { date } = await getLocalNow(transaction);
    const tasks = await transaction.database
      .selectFrom('tasks')
      .select(['id', 'dueDate'])
      .where('deleted', '=', false)
      .where('status', '=', 'open')
      .where('dueDate', '<', date)
      .execute();
    const updates = tasks.map(({ id }) => ({ id, fields: { dueDate: date } }));
    await updateEntities(transaction, 'tasks', updates);
    return { targetDate: date, tasks };
  });
}

/** Restores the previous due dates, except on tasks that were rescheduled after `move`. */
export function undoOverdueMove(context: CoreContext, move: OverdueMove): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const previousDueDates = new Map(move.tasks.map(({ id, dueDate }) => [id, dueDate]));
    const tasks = await readEntityRows(transaction, 'tasks', [...previousDueDates.keys()]);
    const updates = tasks
      .filter((task) => task.dueDate === move.targetDate)
      .map(({ id }) => ({ id, fields: { dueDate: previousDueDates.get(id) } }));
    await updateEntities(transaction, 'tasks', updates);
  });
}
