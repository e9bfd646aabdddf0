import type { CoreContext } from '../../core-context.ts';
import type { TaskList } from '../task-list.ts';
import { getListKey } from './list-name.ts';

/** Offline devices can give one name to several rows. They are one list, with the fields of the first row. */
export type MergedTaskList = TaskList & { rowIds: string[] };

/** Returns the lists in the user's order. The Inbox is not a row: its listId is null. */
export async function listTaskLists({ database }: CoreContext): Promise<MergedTaskList[]> {
  const rows = await database
    .selectFrom('taskLists')
    .selectAll()
    .where('deleted', '=', false)
    .orderBy('sortOrder')
    .orderBy('name')
    .orderBy('id')
    .execute();
  const listsByKey = new Map<string, MergedTaskList>();
  for (const row of rows) {
    const key = getListKey(row.name);
    const list = listsByKey.get(key) ?? { ...row, rowIds: [] };
    list.rowIds.push(row.id);
    listsByKey.set(key, list);
  }
  return [...listsByKey.values()];
}

/** Returns `id` and the ids of the other rows of its list. */
export async function getListRowIds(context: CoreContext, id: string): Promise<string[]> {
  const lists = await listTaskLists(context);
  return lists.find(({ rowIds }) => rowIds.includes(id))?.rowIds ?? [id];
}
