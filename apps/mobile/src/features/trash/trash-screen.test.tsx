import { createNote } from '@planner/core/notes/create-note';
import { searchAll } from '@planner/core/search/search-all';
import { createTask } from '@planner/core/tasks/create-task';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';

test.each([
  ['note', createNote],
  ['task', createTask],
])('a restored %s leaves Trash and is searchable again', async (kind, createItem) => {
  const fields = { title: 'Lease', deleted: true, deletedAt: '2027-03-07T08:00:00.000Z' };
  const { context } = await renderApp({
    url: '/trash',
    seed: (seedContext) => createItem(seedContext, fields),
  });

  await pressButton('Restore Lease');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  expect(await searchAll(context, { text: 'lease' })).toMatchObject([{ kind }]);
});
