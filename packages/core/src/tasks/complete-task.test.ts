import { createTestContext } from '@planner/test/create-test-context';
import { expect, test } from 'vitest';
import { updateEntity } from '../database/write-entities.ts';
import { completeTask, completeTasks, reopenTask } from './complete-task.ts';
import { createTask } from './create-task.ts';
import { deleteTasks } from './delete-task.ts';
import { addStep, listSteps, updateStep } from './edit-steps.ts';
import { getTask } from './get-task.ts';
import { listTasks } from './list-tasks.ts';
import { rescheduleTasks } from './update-tasks.ts';

const DAILY_TASK = {
  id: '0b9c6f0e-52c1-4f6b-8d0a-3f1e2a4b5c6d',
  title: 'Water the ferns',
  dueDate: '2027-03-08',
  repeatRule: 'FREQ=DAILY',
};
const { id } = DAILY_TASK;

async function createContextWithTask(fields = {}, options = {}) {
  const context = await createTestContext({ now: '2027-03-08T14:00:00Z', ...options });
  await createTask(context, { ...DAILY_TASK, ...fields });
  return context;
}

async function listOpenDueDates(context) {
  return (await listTasks(context, { type: 'all' })).map((task) => task.dueDate);
}

test.each([
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-03-26', ['2027-04-30', '2027-05-28']],
  ['FREQ=MONTHLY', '2027-01-30', ['2027-02-28', '2027-03-30']],
  ['FREQ=DAILY;COUNT=2', '2027-03-08', ['2027-03-09', undefined]],
  ['FREQ=WEEKLY;UNTIL=20270315', '2027-03-08', ['2027-03-15', undefined]],
])('%s from %s continues on %j', async (repeatRule, dueDate, expectedDates) => {
  const context = await createContextWithTask({ repeatRule, dueDate });

  const second = await completeTask(context, id);
  const third = await completeTask(context, second.id);

  expect([second.dueDate, third?.dueDate]).toEqual(expectedDates);
});

test('completing twice creates one successor', async () => {
  const context = await createContextWithTask();

  await Promise.all([completeTask(context, id), completeTask(context, id)]);

  expect(await listOpenDueDates(context)).toEqual(['2027-03-09']);
});

test('deleted and unknown tasks are not completed', async () => {
  const context = await createContextWithTask();
  await deleteTasks(context, [id]);

  expect(await completeTasks(context, [id, context.createId()])).toEqual({
    completedIds: [],
    successors: [],
  });
});

test('two devices derive the same successor and step ids', async () => {
  async function completeOnNewDevice() {
    const context = await createContextWithTask();
    await addStep(context, { taskId: id, title: 'Fill the can' });
    await context.database.updateTable('steps').set({ id }).execute();
    return listSteps(context, (await completeTask(context, id)).id);
  }

  const [firstStep] = await completeOnNewDevice();

  expect(await completeOnNewDevice()).toMatchObject([{ id: firstStep.id, taskId: firstStep.taskId }]);
});

test('the successor has the steps unchecked', async () => {
  const context = await createContextWithTask();
  const stepId = await addStep(context, { taskId: id, title: 'Fill the can' });
  await updateStep(context, { id: stepId, done: true });

  const successor = await completeTask(context, id);

  expect(await listSteps(context, successor.id)).toMatchObject([{ title: 'Fill the can', done: false }]);
});

test.each([
  ['2027-03-05', '2027-03-15'],
  ['2027-03-10', '2027-03-15'],
  ['2027-03-16', '2027-03-22'],
])('a Monday task moved to %s continues on %s', async (dueDate, expectedDate) => {
  const context = await createContextWithTask({ repeatRule: 'FREQ=WEEKLY' });
  await rescheduleTasks(context, { ids: [id], dueDate });

  expect(await completeTask(context, id)).toMatchObject({ dueDate: expectedDate });
});

test('a repeat from completion counts from the local completion date', async () => {
  const context = await createContextWithTask(
    { dueDate: '2027-03-01', repeatRule: 'FREQ=DAILY;INTERVAL=5', repeatFrom: 'completion' },
    { timeZone: 'Pacific/Auckland' },
  );

  expect(await completeTask(context, id)).toMatchObject({ dueDate: '2027-03-14' });
});

test('COUNT ends a repeat from completion', async () => {
  const context = await createContextWithTask({ repeatRule: 'FREQ=DAILY;COUNT=2', repeatFrom: 'completion' });
  const successor = await completeTask(context, id);

  expect(await completeTask(context, successor.id)).toBeNull();
});

test('a task with an unsupported rule completes without a successor', async () => {
  const context = await createContextWithTask();
  await updateEntity(context, 'tasks', id, { repeatRule: 'FREQ=HOURLY' });

  expect(await completeTasks(context, [id])).toEqual({ completedIds: [id], successors: [] });
});

test('reopening removes the successor', async () => {
  const context = await createContextWithTask();
  await completeTask(context, id);

  await reopenTask(context, id);

  expect(await listOpenDueDates(context)).toEqual(['2027-03-08']);
});

test.each([
  ['notes', (context, taskId) => updateEntity(context, 'tasks', taskId, { notes: 'use rainwater' })],
  ['a step', (context, taskId) => addStep(context, { taskId, title: 'Buy fertilizer' })],
])('reopening keeps a successor with %s of its own', async (_name, editSuccessor) => {
  const context = await createContextWithTask();
  await editSuccessor(context, (await completeTask(context, id)).id);

  await reopenTask(context, id);

  expect(await listOpenDueDates(context)).toEqual(['2027-03-08', '2027-03-09']);
});

test('completing again passes on the edits made after the undo', async () => {
  const context = await createContextWithTask();
  const stepId = await addStep(context, { taskId: id, title: 'Fill the can' });
  await completeTask(context, id);
  await reopenTask(context, id);
  await updateEntity(context, 'tasks', id, { title: 'Mist the ferns' });
  await updateStep(context, { id: stepId, deleted: true });
  await addStep(context, { taskId: id, title: 'Fill the sprayer' });

  const successor = await completeTask(context, id);

  expect(await listTasks(context, { type: 'all' })).toMatchObject([{ title: 'Mist the ferns' }]);
  expect(await listSteps(context, successor.id)).toMatchObject([{ title: 'Fill the sprayer' }]);
});

test('completing again keeps text that a sync added to the removed successor', async () => {
  const context = await createContextWithTask();
  const successor = await completeTask(context, id);
  await reopenTask(context, id);
  await updateEntity(context, 'tasks', successor.id, { notes: 'use rainwater' });

  await completeTask(context, id);

  expect(await getTask(context, successor.id)).toMatchObject({ notes: 'use rainwater', deleted: false });
});

test('reopening and completing an early occurrence does not fork the series', async () => {
  const context = await createContextWithTask();
  await completeTask(context, (await completeTask(context, id)).id);

  await reopenTask(context, id);
  await completeTask(context, id);

  expect(await listOpenDueDates(context)).toEqual(['2027-03-10']);
});
