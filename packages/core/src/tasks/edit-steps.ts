import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { insertEntities, updateEntities, updateEntity } from '../database/write-entities.ts';
import { moveItem, type ItemMove } from './move-item.ts';
import { normalizeTitle } from './normalize-title.ts';
import type { Step } from './step.ts';

export function listSteps({ database }: CoreContext, taskId: string): Promise<Step[]> {
  return database
    .selectFrom('steps')
    .selectAll()
    .where('taskId', '=', taskId)
    .where('deleted', '=', false)
    .orderBy('order')
    .orderBy('id')
    .execute();
}

/** Appends a step and returns its id. */
export function addStep(
  context: CoreContext,
  { taskId, title }: Pick<Step, 'taskId' | 'title'>,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const lastStep = (await listSteps(transaction, taskId)).at(-1);
    const step = {
      id: context.createId(),
      taskId,
      title: normalizeTitle(title, 'step'),
      done: false,
      order: lastStep ? lastStep.order + 1 : 0,
      deleted: false,
    };
    await insertEntities(transaction, 'steps', [step]);
    return step.id;
  });
}

export function updateStep(
  context: CoreContext,
  { id, ...fields }: Pick<Step, 'id'> & Partial<Pick<Step, 'done' | 'deleted'>>,
): Promise<void> {
  return updateEntity(context, 'steps', id, fields);
}

export function moveStep(context: CoreContext, move: ItemMove & Pick<Step, 'taskId'>): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const steps = moveItem(await listSteps(transaction, move.taskId), move);
    const updates = steps.map(({ id }, order) => ({ id, fields: { order } }));
    await updateEntities(transaction, 'steps', updates);
  });
}
