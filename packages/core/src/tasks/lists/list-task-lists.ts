import type { CoreContext } from '../../core-context.ts';
import type { TaskList } from '../task-list.ts';

/** Returns the lists in the user's order. The Inbox is not a row: its listId is null. */
export function listTaskLists({ database }: CoreContext): Promise<TaskList[]> {
  return database
    .selectFrom('taskLists')
    .selectAll()
    .where('deleted', '=', false)
    .orderBy('sortOrder')
    .orderBy('name')
    .execute();
}
