import { ApiError } from '../../api/api-errors.ts';
import type { ApiClient } from '../../api/create-api-client.ts';
import { readTodoistAccountEndpoint } from '../../api/import-endpoints.ts';
import type { OAuthResponse } from '../../api/oauth-endpoints.ts';
import type { CoreContext } from '../../core-context.ts';
import { MINUTE_MS } from '../../time/durations.ts';
import { UserError } from '../../user-error.ts';
import { createImportCollector, type CollectorOptions } from '../create-import-collector.ts';
import { foldSubtasks, type TaskNode } from '../fold-subtasks.ts';
import type { ParsedImport } from '../parsed-import.ts';
import { convertTodoistTask } from './convert-todoist-task.ts';
import { createAccountKeySequence } from './create-account-key-sequence.ts';

const READ_TIMEOUT_MS = 3 * MINUTE_MS;

const OMITTED_DATA = {
  title: 'Completed tasks, archived projects, project comments and reminders',
  reason: 'These stay in Todoist',
};

/** Reads the Todoist account whose consent page returned `response`. */
export async function readTodoistAccount(
  context: CoreContext & { api: ApiClient },
  response: OAuthResponse,
  options: CollectorOptions,
): Promise<ParsedImport> {
  const { tasks } = await context.api
    .call(readTodoistAccountEndpoint, response, { timeoutMs: READ_TIMEOUT_MS })
    .catch((error: unknown) => {
      throw error instanceof ApiError && error.status === 422 ? new UserError(error.message) : error;
    });
  const createNextImportKey = await createAccountKeySequence(context);
  const collector = createImportCollector(options);
  const nodes: TaskNode[] = [];
  for (const task of tasks) {
    const draft = convertTodoistTask(task, createNextImportKey(task), options.timeZone);
    nodes.push({ sourceId: task.id, parentId: task.parentId, draft });
    await collector.yieldToEventLoop();
  }
  await collector.addTaskDrafts(foldSubtasks(nodes));
  collector.result.skipped.push(OMITTED_DATA);
  return collector.result;
}
