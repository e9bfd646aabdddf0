import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { insertEntities } from '../../database/write-entities.ts';
import { createDeterministicId } from '../../sync/create-deterministic-id.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { UserError } from '../../user-error.ts';
import { getNextListColor } from './list-colors.ts';
import { findListByName, getListKey, getListNameError, isInboxName } from './list-name.ts';
import { listTaskLists } from './list-task-lists.ts';

export interface TaskListInput {
  name: string;
  color?: string;
}

/**
 * Derives the id from the name, so that two offline devices create the same list. A renamed or deleted
 * list keeps its id; the next list with that name derives its id from the one in use.
 */
async function createListId({ database }: CoreContext, name: string): Promise<string> {
  const rows = await database.selectFrom('taskLists').select('id').execute();
  const usedIds = new Set(rows.map((row) => row.id));
  let id = createDeterministicId('taskList', getListKey(name));
  while (usedIds.has(id)) {
    id = createDeterministicId('taskList', id);
  }
  return id;
}

/** Appends a list and returns its id. Throws a UserError when the name is invalid or in use. */
export function createTaskList(context: CoreContext, { name, color }: TaskListInput): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const lists = await listTaskLists(transaction);
    const errorMessage = getListNameError(name, lists);
    if (errorMessage !== null) {
      throw new UserError(errorMessage);
    }
    const list = {
      id: await createListId(transaction, name),
      name: collapseWhitespace(name),
      color: color ?? getNextListColor(lists.length),
      sortOrder: (lists.at(-1)?.sortOrder ?? -1) + 1,
      deleted: false,
    };
    await insertEntities(transaction, 'taskLists', [list]);
    return list.id;
  });
}

/** Returns the id of the list with `name` in any case, creating it when needed, or null for the Inbox. */
export function findOrCreateTaskList(context: CoreContext, input: TaskListInput): Promise<string | null> {
  return runTransaction(context, async (transaction) => {
    if (isInboxName(input.name)) {
      return null;
    }
    const list = findListByName(await listTaskLists(transaction), input.name);
    return list?.id ?? createTaskList(transaction, input);
  });
}
