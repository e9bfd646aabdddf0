import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntities, updateEntity, type EntityUpdate } from '../database/write-entities.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { LocalTime } from '../time/local-time.ts';
import { UserError } from '../user-error.ts';
import type { Task } from './task.ts';

/** The previous values of the fields that an action changed. */
export type TaskUndo = EntityUpdate<'tasks'>[];

export function undoTaskChange(context: CoreContext, undo: TaskUndo): Promise<void> {
  return updateEntities(context, 'tasks', undo);
}

type DetailField = 'listId' | 'priority' | 'reminderMinutes' | 'sourceNoteId' | 'sourceLineId';

/** Sets fields that affect neither the text nor the schedule. */
export function updateTask(
  context: CoreContext,
  { id, ...fields }: Pick<Task, 'id'> & Partial<Pick<Task, DetailField>>,
): Promise<void> {
  return updateEntity(context, 'tasks', id, fields);
}

export function moveTasks(
  context: CoreContext,
  { ids, listId }: { ids: string[]; listId: string | null },
): Promise<TaskUndo> {
  return runTransaction(context, async (transaction) => {
    const tasks = await readEntityRows(transaction, 'tasks', ids);
    const updates = tasks.map(({ id }) => ({ id, fields: { listId } }));
    await updateEntities(transaction, 'tasks', updates);
    return tasks.map((task) => ({ id: task.id, fields: { listId: task.listId } }));
  });
}

export interface RescheduleRequest {
  ids: string[];
  dueDate: LocalDate | null;
  /** When absent, each task keeps its dueTime. A null `dueDate` clears it. */
  dueTime?: LocalTime | null;
}

/** Moves single occurrences, so it never shifts a series. */
export function rescheduleTasks(
  context: CoreContext,
  { ids, dueDate, dueTime }: RescheduleRequest,
): Promise<TaskUndo> {
  return runTransaction(context, async (transaction) => {
    const tasks = await readEntityRows(transaction, 'tasks', ids);
    if (dueDate === null && tasks.some((task) => task.repeatRule !== null)) {
      throw new UserError('A repeating task needs a date. Turn off its repeat first.');
    }
    const fields = { dueDate, dueTime: dueDate === null ? null : dueTime };
    const updates = tasks.map(({ id }) => ({ id, fields }));
    await updateEntities(transaction, 'tasks', updates);
    return tasks.map((task) => ({ id: task.id, fields: { dueDate: task.dueDate, dueTime: task.dueTime } }));
  });
}
