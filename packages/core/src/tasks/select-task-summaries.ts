import { sql, type InferResult } from 'kysely';
import type { CoreContext } from '../core-context.ts';

/** Starts a query for the tasks outside Trash, with the columns that a task row displays. */
export function selectTaskSummaries({ database }: CoreContext) {
  return database
    .selectFrom('tasks')
    .leftJoin('taskLists', (join) =>
      join.onRef('taskLists.id', '=', 'tasks.listId').on('taskLists.deleted', '=', false),
    )
    .leftJoin('notes', (join) =>
      join.onRef('notes.id', '=', 'tasks.sourceNoteId').on('notes.deleted', '=', false),
    )
    .select([
      'tasks.id',
      'tasks.title',
      'tasks.dueDate',
      'tasks.dueTime',
      'tasks.priority',
      'tasks.repeatRule',
      'tasks.status',
      'tasks.completedAt',
      'taskLists.name as listName',
      'notes.title as sourceNoteTitle',
      sql<number>`(select count(*) from steps where taskId = tasks.id and not deleted)`.as('stepCount'),
      sql<number>`(select count(*) from steps where taskId = tasks.id and not deleted and done)`.as(
        'doneStepCount',
      ),
    ])
    .where('tasks.deleted', '=', false);
}

export type TaskSummary = InferResult<ReturnType<typeof selectTaskSummaries>>[number];
