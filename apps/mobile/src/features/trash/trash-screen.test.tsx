import { createNote } from '@planner/core/notes/create-note';
import { searchAll } from '@planner/core/search/search-all';
import { createTask } from '@planner/core/tasks/create-task';
import { connectEditor } from '@planner/test/connect-editor';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';

const fields = { title: 'Lease', deleted: true, deletedAt: '2027-03-07T08:00:00.000Z' };

test.each([
  ['note', createNote],
  ['task', createTask],
])('a restored %s leaves Trash and is searchable again', async (kind, createItem) => {
  const { context } = await renderApp({
    url: '/trash',
    seedDatabase: (seedContext) => createItem(seedContext, fields),
  });

  await pressButton('Restore Lease');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  expect(await searchAll(context, { text: 'lease' })).toMatchObject([{ kind }]);
});

test('a note can be read before it is restored', async () => {
  await renderApp({
    url: '/trash',
    seedDatabase: (context) => createNote(context, { ...fields, bodyMarkdown: 'Ends in May' }),
  });

  await pressButton(/^Lease/);

  expect((await connectEditor()).text).toBe('Ends in May');
});
