import type { CoreContext } from '../core-context.ts';
import { insertEntities } from '../database/write-entities.ts';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import type { ImportedList } from './parsed-import.ts';

/** Returns the exported `lists` that the account has under neither their id nor their name. */
export async function listMissingLists(
  { database }: CoreContext,
  lists: ImportedList[],
): Promise<ImportedList[]> {
  const storedLists = await database.selectFrom('taskLists').select(['id', 'name', 'deleted']).execute();
  const ids = new Set(storedLists.map(({ id }) => id));
  const names = new Set(storedLists.filter(({ deleted }) => !deleted).map(({ name }) => name.toLowerCase()));
  const missingLists = [];
  for (const list of lists) {
    if (!ids.has(list.id) && !names.has(list.name.toLowerCase())) {
      missingLists.push(list);
      ids.add(list.id);
      names.add(list.name.toLowerCase());
    }
  }
  return missingLists;
}

/** Creates the missing ones of the exported `lists`, with their color and order. */
export async function restoreLists(transaction: CoreContext, lists: ImportedList[]): Promise<void> {
  const missingLists = await listMissingLists(transaction, lists);
  const newLists = missingLists.map((list) => ({ ...list, deleted: false }));
  await insertEntities(transaction, 'taskLists', newLists);
}

/** Returns the id of the list with each of `names`, creating it when needed. The Inbox has no entry. */
export async function resolveListIds(
  transaction: CoreContext,
  names: (string | null)[],
): Promise<Map<string | null, string>> {
  const listIds = new Map<string | null, string>();
  for (const name of new Set(names)) {
    if (name !== null && name.toLowerCase() !== 'inbox') {
      const id = createDeterministicId('taskList', name.toLowerCase());
      await restoreLists(transaction, [{ id, name, color: '#808080', sortOrder: 0 }]);
      const lists = await transaction.database.selectFrom('taskLists').selectAll().execute();
      listIds.set(name, lists.find((list) => list.name.toLowerCase() === name.toLowerCase())?.id ?? id);
    }
  }
  return listIds;
}
