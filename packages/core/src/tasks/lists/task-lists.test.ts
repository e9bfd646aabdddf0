import { createTestContext } from '@planner/test/create-test-context';
import { describe, expect, test } from 'vitest';
import { updateEntity } from '../../database/write-entities.ts';
import { createTask } from '../create-task.ts';
import { listTasks } from '../list-tasks.ts';
import { createTaskList, findOrCreateTaskList } from './create-task-list.ts';
import { deleteTaskList, moveTaskList, updateTaskList } from './edit-task-lists.ts';
import { listTaskLists } from './list-task-lists.ts';

async function createHomeList() {
  const context = await createTestContext();
  return { context, id: await createTaskList(context, { name: 'Home office' }) };
}

async function listNames(context) {
  return (await listTaskLists(context)).map(({ name }) => name);
}

test('a list is found in any case and spacing', async () => {
  const { context, id } = await createHomeList();

  expect(await findOrCreateTaskList(context, { name: ' HOME  office' })).toBe(id);
});

test('the name Inbox resolves to no list', async () => {
  expect(await findOrCreateTaskList(await createTestContext(), { name: 'inbox' })).toBeNull();
});

test('two devices derive one id from one name', async () => {
  const { id } = await createHomeList();

  expect(await createTaskList(await createTestContext(), { name: 'home Office' })).toBe(id);
});

test('reusing the former name of a list creates a second list', async () => {
  const { context, id } = await createHomeList();
  await updateTaskList(context, { id, name: 'Study' });

  await findOrCreateTaskList(context, { name: 'Home office' });

  expect(await listNames(context)).toEqual(['Study', 'Home office']);
});

test('the tasks of a deleted list stay in the Inbox when its name is reused', async () => {
  const { context, id } = await createHomeList();
  await createTask(context, { title: 'Buy a lamp', listId: id });
  await deleteTaskList(context, id);

  await findOrCreateTaskList(context, { name: 'Home office' });

  expect(await listTasks(context, { type: 'inbox' })).toMatchObject([
    { title: 'Buy a lamp', listName: null },
  ]);
});

test.each([
  [' ', 'Give the list a name.'],
  ['home OFFICE', 'You already have a list with this name.'],
  ['Inbox', 'You already have a list with this name.'],
  ['x'.repeat(201), 'A list name can have up to 200 characters.'],
])('renaming to %j is refused', async (name, message) => {
  const { context } = await createHomeList();
  const id = await createTaskList(context, { name: 'Work' });

  await expect(updateTaskList(context, { id, name })).rejects.toThrow(message);
});

test('moveTaskList changes the order', async () => {
  const { context, id } = await createHomeList();
  await createTaskList(context, { name: 'Work' });
  await createTaskList(context, { name: 'Errands' });

  await moveTaskList(context, { id, targetIndex: 1 });

  expect(await listNames(context)).toEqual(['Work', 'Home office', 'Errands']);
});

describe('two rows that a sync gave one name', () => {
  async function createRowsWithOneName() {
    const { context, id } = await createHomeList();
    await createTask(context, { title: 'Buy a lamp', listId: id });
    await createTaskList(context, { name: 'Work' });
    const { listId } = await createTask(context, { title: 'Buy a desk', listName: 'Study' });
    await updateEntity(context, 'taskLists', listId, { name: 'home OFFICE' });
    return { context, id };
  }

  test('are one list', async () => {
    const { context } = await createRowsWithOneName();

    expect(await listNames(context)).toEqual(['Home office', 'Work']);
  });

  test('show the tasks of both', async () => {
    const { context, id } = await createRowsWithOneName();

    expect(await listTasks(context, { type: 'list', listId: id })).toHaveLength(2);
  });

  test.each([
    ['renamed', (context, id) => updateTaskList(context, { id, name: 'Den' }), ['Den', 'Work']],
    ['moved', (context, id) => moveTaskList(context, { id, targetIndex: 1 }), ['Work', 'Home office']],
    ['deleted', deleteTaskList, ['Work']],
  ])('are %s together', async (_name, changeList, expectedNames) => {
    const { context, id } = await createRowsWithOneName();

    await changeList(context, id);

    expect(await listNames(context)).toEqual(expectedNames);
  });
});
