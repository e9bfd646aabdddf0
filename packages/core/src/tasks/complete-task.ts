import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntities } from '../database/write-entities.ts';
import { updateSourceLine } from '../notes/update-source-line.ts';
import { getLocalNow } from '../settings/get-settings.ts';
import { createSuccessor, removeSuccessor, type Successor } from './series/successor.ts';
import type { Task } from './task.ts';

export interface Completion {
  /** The tasks that were open before the call. */
  completedIds: string[];
  successors: Successor[];
}

/** Returns the tasks whose status changed. */
async function setStatus(transaction: CoreContext, ids: string[], status: Task['status']): Promise<Task[]> {
  const rows = await readEntityRows(transaction, 'tasks', ids);
  const tasks = rows.filter((task) => !task.deleted && task.status !== status);
  const completedAt = status === 'done' ? transaction.clock.getNow().toISOString() : null;
  const updates = tasks.map(({ id }) => ({ id, fields: { status, completedAt } }));
  await updateEntities(transaction, 'tasks', updates);
  for (const task of tasks.filter(({ sourceLineId }) => sourceLineId !== null)) {
    await updateSourceLine(transaction, task.id);
  }
  return tasks;
}

/** Completes tasks and creates the successors of repeating ones. Done, deleted and unknown ids are ignored. */
export function completeTasks(context: CoreContext, ids: string[]): Promise<Completion> {
  return runTransaction(context, async (transaction) => {
    const tasks = await setStatus(transaction, ids, 'done');
    const { date: today } = await getLocalNow(transaction);
    const successors = [];
    for (const task of tasks) {
      const successor = await createSuccessor(transaction, task, today);
      if (successor !== null) {
        successors.push(successor);
      }
    }
    return { completedIds: tasks.map(({ id }) => id), successors };
  });
}

/** Undoes `completeTasks`. Open, deleted and unknown ids are ignored. */
export function reopenTasks(context: CoreContext, ids: string[]): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const tasks = await setStatus(transaction, ids, 'open');
    for (const task of tasks.filter(({ repeatRule }) => repeatRule !== null)) {
      await removeSuccessor(transaction, task);
    }
  });
}

/** Returns the successor that the completion created, if any. */
export async function completeTask(context: CoreContext, id: string): Promise<Successor | null> {
  const { successors } = await completeTasks(context, [id]);
  return successors[0] ?? null;
}

export function reopenTask(context: CoreContext, id: string): Promise<void> {
  return reopenTasks(context, [id]);
}
