import type { CoreContext } from '../core-context.ts';
import { getListRowIds } from './lists/list-task-lists.ts';
import { selectTaskSummaries, type TaskSummary } from './select-task-summaries.ts';

export type TaskFilter =
  | { type: 'inbox' }
  | { type: 'all' }
  | { type: 'list'; listId: string }
  | { type: 'completed'; limit: number };

/** Returns open tasks in due order, or completed tasks from the most recent. */
export async function listTasks(context: CoreContext, filter: TaskFilter): Promise<TaskSummary[]> {
  if (filter.type === 'completed') {
    return selectTaskSummaries(context)
      .where('tasks.status', '=', 'done')
      .orderBy('tasks.completedAt', 'desc')
      .limit(filter.limit)
      .execute();
  }
  const query = selectTaskSummaries(context)
    .where('tasks.status', '=', 'open')
    .orderBy('tasks.dueDate', (order) => order.asc().nullsLast())
    .orderBy('tasks.dueTime', (order) => order.asc().nullsLast())
    .orderBy('tasks.priority', 'desc')
    .orderBy('tasks.createdAt');
  switch (filter.type) {
    case 'all':
      return query.execute();
    case 'inbox':
      // The join finds no row for a deleted list.
      return query.where('taskLists.id', 'is', null).execute();
    case 'list':
      return query.where('taskLists.id', 'in', await getListRowIds(context, filter.listId)).execute();
  }
}
