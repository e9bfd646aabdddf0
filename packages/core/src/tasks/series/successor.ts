import type { CoreContext } from '../../core-context.ts';
import { getDeviceState, setDeviceState } from '../../database/device-state.ts';
import { readEntityRows } from '../../database/entity-rows.ts';
import { insertEntities, updateEntities, updateEntity } from '../../database/write-entities.ts';
import { createDeterministicId } from '../../sync/create-deterministic-id.ts';
import type { LocalDate } from '../../time/local-date.ts';
import { listSteps } from '../edit-steps.ts';
import { findTask } from '../get-task.ts';
import type { Task, TaskFields } from '../task.ts';
import { getNextSchedule, getScheduleAfterCompletion, getScheduleAfterMissed } from './get-next-schedule.ts';

export interface Successor {
  id: string;
  dueDate: LocalDate;
  /** True when dueDate is in the past and the series continues on or after the current date. */
  canSkipMissed: boolean;
}

function getSuccessorId(task: Task): string {
  return createDeterministicId('successorTask', task.id);
}

/** The device state key of the text hash that a successor had when `removeSuccessor` deleted it. */
function getRemovalKey(successor: Task): string {
  return `removedSuccessor:${successor.id}`;
}

/** Returns a hash of everything that the user can type into `task`. */
async function hashTaskText(transaction: CoreContext, task: Task): Promise<string> {
  const steps = await listSteps(transaction, task.id);
  const stepTitles = steps.map(({ title }) => title).sort();
  return createDeterministicId('taskText', JSON.stringify([task.title, task.notes, stepTitles]));
}

/** Gives the successor the steps of `task`, unchecked, in place of those from an earlier completion. */
async function copySteps(transaction: CoreContext, task: Task): Promise<void> {
  const steps = await transaction.database
    .selectFrom('steps')
    .selectAll()
    .where('taskId', '=', task.id)
    .execute();
  const taskId = getSuccessorId(task);
  const copies = steps.map(({ id, title, order, deleted }) => ({
    id: createDeterministicId('successorStep', id),
    fields: { taskId, title, order, deleted, done: false },
  }));
  const copyIds = copies.map(({ id }) => id);
  const storedIds = new Set((await readEntityRows(transaction, 'steps', copyIds)).map(({ id }) => id));
  const updates = copies.filter(({ id }) => storedIds.has(id));
  const newSteps = copies
    .filter(({ id, fields }) => !storedIds.has(id) && !fields.deleted)
    .map(({ id, fields }) => ({ id, ...fields }));
  await updateEntities(transaction, 'steps', updates);
  await insertEntities(transaction, 'steps', newSteps);
}

/** Takes `successor` out of Trash. Its text is replaced only when it was purged or is an unedited copy. */
async function restoreSuccessor(
  transaction: CoreContext,
  task: Task,
  successor: Task,
  fields: TaskFields,
): Promise<void> {
  const removedHash = await getDeviceState(transaction, getRemovalKey(successor));
  await setDeviceState(transaction, getRemovalKey(successor), null);
  const isPurged = successor.deletedAt === null && successor.notes === '';
  if (isPurged || removedHash === (await hashTaskText(transaction, successor))) {
    await updateEntity(transaction, 'tasks', successor.id, fields);
    await copySteps(transaction, task);
  } else {
    const { title, notes, ...fieldsWithoutText } = fields;
    await updateEntity(transaction, 'tasks', successor.id, fieldsWithoutText);
  }
}

/** Creates the occurrence after `task`. Returns null when there is none or it exists already. */
export async function createSuccessor(
  transaction: CoreContext,
  task: Task,
  today: LocalDate,
): Promise<Successor | null> {
  const schedule =
    task.repeatFrom === 'completion' ? getScheduleAfterCompletion(task, today) : getNextSchedule(task, today);
  if (schedule === null) {
    return null;
  }
  const { id, updatedAt, ...inheritedFields } = task;
  const fields: TaskFields = {
    ...inheritedFields,
    ...schedule,
    status: 'open',
    completedAt: null,
    importKey: null,
    createdAt: transaction.clock.getNow().toISOString(),
    deletedAt: null,
  };
  const successorId = getSuccessorId(task);
  const storedSuccessor = await findTask(transaction, successorId);
  if (storedSuccessor === null) {
    await insertEntities(transaction, 'tasks', [{ ...fields, id: successorId }]);
    await copySteps(transaction, task);
  } else if (storedSuccessor.deleted) {
    await restoreSuccessor(transaction, task, storedSuccessor, fields);
  } else {
    return null;
  }
  const canSkipMissed = getScheduleAfterMissed(schedule, today) !== null;
  return { id: successorId, dueDate: schedule.dueDate, canSkipMissed };
}

/**
 * Deletes the successor of `task`, unless it is completed or has text of its own. The null deletedAt tells
 * the server that another device's completion may restore it. The server then moves it to Trash.
 */
export async function removeSuccessor(transaction: CoreContext, task: Task): Promise<void> {
  const successor = await findTask(transaction, getSuccessorId(task));
  if (successor === null || successor.deleted || successor.status === 'done') {
    return;
  }
  const textHash = await hashTaskText(transaction, successor);
  if (textHash === (await hashTaskText(transaction, task))) {
    await updateEntity(transaction, 'tasks', successor.id, { deleted: true, deletedAt: null });
    await setDeviceState(transaction, getRemovalKey(successor), textHash);
  }
}
