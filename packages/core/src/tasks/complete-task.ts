import type { CoreContext } from '../core-context.ts';
import { updateEntity } from '../database/write-entities.ts';

export function completeTask(context: CoreContext, id: string): Promise<void> {
  return updateEntity(context, 'tasks', id, {
    status: 'done',
    completedAt: context.clock.getNow().toISOString(),
  });
}

export function reopenTask(context: CoreContext, id: string): Promise<void> {
  return updateEntity(context, 'tasks', id, { status: 'open', completedAt: null });
}
