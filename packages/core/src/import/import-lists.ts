import type { CoreContext } from '../core-context.ts';
import { findOrCreateTaskList } from '../tasks/lists/create-task-list.ts';
import { getListNameError } from '../tasks/lists/list-name.ts';
import { listTaskLists } from '../tasks/lists/list-task-lists.ts';
import type { ImportedList } from './parsed-import.ts';

/** Returns the exported `lists` that the account has under neither their id nor their name, in their order. */
export async function listMissingLists(context: CoreContext, lists: ImportedList[]): Promise<ImportedList[]> {
  const storedLists = await listTaskLists(context);
  const storedIds = new Set(storedLists.map(({ id }) => id));
  return lists
    .filter(({ id, name }) => !storedIds.has(id) && getListNameError(name, storedLists) === null)
    .sort((left, right) => left.sortOrder - right.sortOrder);
}

export type ListIdResolver = (name: string | null) => Promise<string | null>;

/** Returns a function that finds or creates each list once within `transaction`. Null is the Inbox. */
export function createListIdResolver(transaction: CoreContext): ListIdResolver {
  const listIdsByName = new Map<string | null, string | null>();
  return async (name) => {
    if (name !== null && !listIdsByName.has(name)) {
      listIdsByName.set(name, await findOrCreateTaskList(transaction, { name }));
    }
    return listIdsByName.get(name) ?? null;
  };
}
