import type { CoreContext } from '../core-context.ts';
import type { Note } from '../notes/note.ts';
import type { ExportedList, ExportedTask } from './tasks-file.ts';

const PAGE_SIZE = 200;

/** Returns the next notes outside Trash whose id sorts after `afterId`. */
export function readNotePage({ database }: CoreContext, afterId: string): Promise<Note[]> {
  return (
    database
      .selectFrom('notes')
      .selectAll()
      .where('id', '>', afterId)
      // With an equality, SQLite could use an index on `deleted` and sort every page.
      .where('deleted', '!=', true)
      .orderBy('id')
      .limit(PAGE_SIZE)
      .execute()
  );
}

export function readExportedLists({ database }: CoreContext): Promise<ExportedList[]> {
  return database
    .selectFrom('taskLists')
    .select(['id', 'name', 'color', 'sortOrder'])
    .where('deleted', '=', false)
    .orderBy('sortOrder')
    .execute();
}

/** Returns the next tasks outside Trash whose id sorts after `afterId`, with their steps. */
export async function readTaskPage(
  { database }: CoreContext,
  afterId: string,
  listNamesById: Map<string | null, string>,
): Promise<ExportedTask[]> {
  const tasks = await database
    .selectFrom('tasks')
    .selectAll()
    .where('id', '>', afterId)
    // With an equality, SQLite would use an index that starts with `deleted` and sort every page.
    .where('deleted', '!=', true)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  const stepsByTaskId = new Map<string, ExportedTask['steps']>(tasks.map(({ id }) => [id, []]));
  const steps = await database
    .selectFrom('steps')
    .select(['taskId', 'id', 'title', 'done', 'order'])
    .where('taskId', 'in', [...stepsByTaskId.keys()])
    .where('deleted', '=', false)
    .orderBy('order')
    .execute();
  for (const { taskId, ...step } of steps) {
    stepsByTaskId.get(taskId)?.push(step);
  }
  return tasks.map(({ listId, deleted, deletedAt, updatedAt, ...task }) => ({
    ...task,
    listName: listNamesById.get(listId) ?? null,
    steps: stepsByTaskId.get(task.id) ?? [],
  }));
}
