import type { CoreContext } from '../core-context.ts';
import { executeSql } from '../database/execute-sql.ts';
import type { Entity } from '../sync/entities.ts';
import type { ExportedList, ExportedTask } from './tasks-file.ts';

const PAGE_SIZE = 200;

/** Returns the next rows outside Trash whose id sorts after `afterId`. */
export function readEntityPage<Name extends 'notes' | 'tasks'>(
  context: CoreContext,
  entity: Name,
  afterId: string,
): Promise<Entity<Name>[]> {
  // With an equality, SQLite would use an index that starts with `deleted` and sort every page.
  const sql = `select * from ${entity} where id > ? and deleted != 1 order by id limit ${PAGE_SIZE}`;
  return executeSql(context, sql, [afterId]);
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
  context: CoreContext,
  afterId: string,
  listNamesById: Map<string | null, string>,
): Promise<ExportedTask[]> {
  const tasks = await readEntityPage(context, 'tasks', afterId);
  const stepsByTaskId = new Map<string, ExportedTask['steps']>(tasks.map(({ id }) => [id, []]));
  const steps = await context.database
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
