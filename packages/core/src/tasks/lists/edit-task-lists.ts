import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { updateEntities } from '../../database/write-entities.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { UserError } from '../../user-error.ts';
import { moveItem, type ItemMove } from '../move-item.ts';
import type { TaskList, TaskListFields } from '../task-list.ts';
import { getListNameError } from './list-name.ts';
import { getListRowIds, listTaskLists } from './list-task-lists.ts';

function updateListRows(
  context: CoreContext,
  listId: string,
  fields: Partial<TaskListFields>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const updates = (await getListRowIds(transaction, listId)).map((id) => ({ id, fields }));
    await updateEntities(transaction, 'taskLists', updates);
  });
}

export function updateTaskList(
  context: CoreContext,
  { id, name, color }: Pick<TaskList, 'id' | 'name'> & Partial<Pick<TaskList, 'color'>>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const otherLists = (await listTaskLists(transaction)).filter((list) => list.id !== id);
    const errorMessage = getListNameError(name, otherLists);
    if (errorMessage !== null) {
      throw new UserError(errorMessage);
    }
    await updateListRows(transaction, id, { name: collapseWhitespace(name), color });
  });
}

export function moveTaskList(context: CoreContext, move: ItemMove): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const lists = moveItem(await listTaskLists(transaction), move);
    const updates = lists.flatMap(({ rowIds }, sortOrder) =>
      rowIds.map((id) => ({ id, fields: { sortOrder } })),
    );
    await updateEntities(transaction, 'taskLists', updates);
  });
}

/** A task whose list is deleted belongs to the Inbox. That covers tasks that another device has yet to send. */
export function deleteTaskList(context: CoreContext, id: string): Promise<void> {
  return updateListRows(context, id, { deleted: true });
}
