import type { CoreContext } from '../core-context.ts';
import { updateEntities } from '../database/write-entities.ts';

/** Moves tasks to Trash. Their steps are unchanged, so they return with the task. */
export function deleteTasks(context: CoreContext, ids: string[]): Promise<void> {
  const deletedAt = context.clock.getNow().toISOString();
  const updates = ids.map((id) => ({ id, fields: { deleted: true, deletedAt } }));
  return updateEntities(context, 'tasks', updates);
}

export function restoreTasks(context: CoreContext, ids: string[]): Promise<void> {
  const updates = ids.map((id) => ({ id, fields: { deleted: false, deletedAt: null } }));
  return updateEntities(context, 'tasks', updates);
}
