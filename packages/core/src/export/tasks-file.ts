import { type } from 'arktype';
import { stepFieldsSchema } from '../tasks/step.ts';
import { taskListFieldsSchema } from '../tasks/task-list.ts';
import { taskFieldsSchema } from '../tasks/task.ts';

export const TASKS_FILE_NAME = 'tasks.json';
export const TASKS_FILE_FORMAT = 'daily-planner-notes';
export const TASKS_FILE_VERSION = 1;

const exportedListSchema = taskListFieldsSchema.omit('deleted').merge({ id: 'string.uuid' });
const exportedStepSchema = stepFieldsSchema.omit('taskId', 'deleted').merge({ id: 'string.uuid' });
export const exportedTaskSchema = taskFieldsSchema.omit('listId', 'deleted', 'deletedAt').merge({
  id: 'string.uuid',
  /** Null is the Inbox. */
  listName: taskListFieldsSchema.get('name').or('null'),
  steps: exportedStepSchema.array(),
});

/** Each of `tasks` is validated on its own with exportedTaskSchema, so that an import can pause between them. */
export const tasksFileSchema = type({
  format: type.unit(TASKS_FILE_FORMAT),
  version: type.unit(TASKS_FILE_VERSION),
  lists: exportedListSchema.array(),
  tasks: 'unknown[]',
});

export type ExportedList = typeof exportedListSchema.infer;
export type ExportedTask = typeof exportedTaskSchema.infer;
