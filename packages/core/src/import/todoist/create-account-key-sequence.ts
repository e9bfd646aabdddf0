import type { TodoistTask } from '../../api/import-endpoints.ts';
import type { CoreContext } from '../../core-context.ts';
import { createImportKeySequence, getImportedItemId } from '../create-import-key.ts';
import { formatTaskContent } from './convert-todoist-task.ts';

const ACCOUNT_KEY_PATTERN = /^todoist_(\w+):hash:/;

/**
 * Returns a function that gives each task of a connected account, in display order, the importKey
 * `todoist_<task id>:hash:<item id>`. The task id recognizes a task that was renamed or moved. The item id
 * is the one that a CSV export, which has no task ids, gives the task, so either import skips the other's.
 */
export async function createAccountKeySequence({
  database,
}: CoreContext): Promise<(task: TodoistTask) => string> {
  const storedTasks = await database
    .selectFrom('tasks')
    .select(['id', 'importKey'])
    .where('importKey', 'like', 'todoist_%:hash:%')
    .$narrowType<{ importKey: string }>()
    .execute();
  const storedKeysByTaskId = new Map(
    storedTasks.map(({ importKey }) => [ACCOUNT_KEY_PATTERN.exec(importKey)?.[1], importKey]),
  );
  const storedItemIds = new Set(storedTasks.map(({ id }) => id));
  const createNextCsvKey = createImportKeySequence('todoist');

  return (task) => {
    const csvItemId = getImportedItemId(createNextCsvKey([task.projectName, formatTaskContent(task)]));
    // A new task can have the list and title of another that was imported earlier.
    const itemId = storedItemIds.has(csvItemId) ? getImportedItemId(`todoist:${task.id}`) : csvItemId;
    return storedKeysByTaskId.get(task.id) ?? `todoist_${task.id}:hash:${itemId}`;
  };
}
