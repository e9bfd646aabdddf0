import type { CoreContext } from '../core-context.ts';
import { insertEntities, type NewEntity } from '../database/write-entities.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import { UserError } from '../user-error.ts';
import { getTask } from './get-task.ts';
import { MAX_TITLE_LENGTH, type Task } from './task.ts';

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

export async function createTask(context: CoreContext, input: TaskInput): Promise<Task> {
  const title = collapseWhitespace(input.title);
  if (title === '') {
    throw new UserError('Give the task a title.');
  }
  if (title.length > MAX_TITLE_LENGTH) {
    throw new UserError(`A task title can have up to ${MAX_TITLE_LENGTH} characters.`);
  }
  const task = buildTask(context, { ...input, title });
  await insertEntities(context, 'tasks', [task]);
  return getTask(context, task.id);
}
