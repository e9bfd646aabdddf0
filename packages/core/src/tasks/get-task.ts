import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import type { Task } from './task.ts';

/** Returns the task with `id`, also when it is in Trash. Throws when there is none. */
export function getTask({ database }: CoreContext, id: string): Promise<Task> {
  return database.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Like `getTask`, but returns null when there is none. */
export async function findTask(context: CoreContext, id: string): Promise<Task | null> {
  const [task] = await readEntityRows(context, 'tasks', [id]);
  return task ?? null;
}
