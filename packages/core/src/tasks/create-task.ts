import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { insertEntities, type NewEntity } from '../database/write-entities.ts';
import { getTask } from './get-task.ts';
import { findOrCreateTaskList } from './lists/create-task-list.ts';
import { normalizeTitle } from './normalize-title.ts';
import type { Task } from './task.ts';

export type TaskInput = Partial<NewEntity<'tasks'>> & { title: string };

/** Returns `input` with a default in every missing field. */
export function buildTask({ clock, createId }: CoreContext, input: TaskInput): NewEntity<'tasks'> {
  const { dueDate = null, dueTime = null, repeatRule = null } = input;
  const isRepeating = repeatRule !== null;
  return {
    id: input.id ?? createId(),
    listId: null,
    notes: '',
    dueDate,
    dueTime,
    priority: 0,
    repeatRule,
    repeatFrom: 'schedule',
    repeatStartDate: isRepeating ? dueDate : null,
    scheduledDate: isRepeating ? dueDate : null,
    scheduledTime: isRepeating ? dueTime : null,
    status: 'open',
    completedAt: null,
    reminderMinutes: null,
    sourceNoteId: null,
    sourceLineId: null,
    importKey: null,
    createdAt: clock.getNow().toISOString(),
    deleted: false,
    deletedAt: null,
    ...input,
  };
}

/** `listName` takes precedence over `listId`, and its list is created when there is none. */
export function createTask(
  context: CoreContext,
  { listName, ...input }: TaskInput & { listName?: string | null },
): Promise<Task> {
  return runTransaction(context, async (transaction) => {
    const task = buildTask(transaction, { ...input, title: normalizeTitle(input.title, 'task') });
    if (listName) {
      task.listId = await findOrCreateTaskList(transaction, { name: listName });
    }
    await insertEntities(transaction, 'tasks', [task]);
    return getTask(transaction, task.id);
  });
}
