import type { CoreContext } from '../core-context.ts';
import type { Task } from './task.ts';

/** Returns the task with `id`, also when it is in Trash. Throws when there is none. */
export function getTask({ database }: CoreContext, id: string): Promise<Task> {
  return database.selectFrom('tasks').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}
