import type { CoreContext } from '../core-context.ts';

export function selectOpenTasks({ database }: CoreContext) {
  return database.selectFrom('tasks').where('deleted', '=', false).where('status', '=', 'open');
}

/** Returns false for a task that is completed, in Trash or unknown. */
export async function isTaskOpen(context: CoreContext, taskId: string): Promise<boolean> {
  const task = await selectOpenTasks(context).select('id').where('id', '=', taskId).executeTakeFirst();
  return task !== undefined;
}
