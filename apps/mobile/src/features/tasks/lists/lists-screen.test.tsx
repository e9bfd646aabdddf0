import { createTask } from '@planner/core/tasks/create-task';
import { listTasks } from '@planner/core/tasks/list-tasks';
import { listTaskLists } from '@planner/core/tasks/lists/list-task-lists';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { renderApp } from '@planner/test/render-app';
import { pressButton, submitText } from '@planner/test/screen-actions';
import { fireEvent, screen, within } from '@testing-library/react-native';

async function seedDatabase(context) {
  await createTask(context, { title: 'Pay rent', listName: 'Home' });
  await createTask(context, { title: 'Send the invoice', listName: 'Work' });
}

test('a list created on the Tasks page becomes the selected one', async () => {
  await renderApp({ url: '/tasks' });
  await pressButton('New list');

  await submitText('List name', 'Errands');

  expect(await screen.findByRole('radio', { name: 'Errands', checked: true })).toBeOnTheScreen();
});

test('the editor changes the name and the color', async () => {
  const { context } = await renderApp({ url: '/lists', seedDatabase });
  await pressButton('Home');

  await fireEvent.press(screen.getByRole('radio', { name: 'Teal' }));
  await submitText('List name', 'House');

  expect(await listTaskLists(context)).toMatchObject([{ name: 'House', color: '#1898A3' }, { name: 'Work' }]);
});

test('a name in use is refused inside the editor', async () => {
  await renderApp({ url: '/lists', seedDatabase });
  await pressButton('Home');

  await submitText('List name', 'work');

  const editor = within(screen.getByLabelText('Edit list'));
  expect(await editor.findByRole('alert')).toHaveTextContent('You already have a list with this name.');
});

test('the handle’s menu reorders the lists', async () => {
  const { context } = await renderApp({ url: '/lists', seedDatabase });

  await pressButton('Reorder Work');
  await pressButton('Move up');

  expect(await listTaskLists(context)).toMatchObject([{ name: 'Work' }, { name: 'Home' }]);
});

test('deleting a list moves its tasks to the Inbox', async () => {
  const { context } = await renderApp({ url: '/lists', seedDatabase });
  await pressButton('Home');

  await pressButton('Delete list');
  await pressAlertButton('Delete');

  expect(await listTasks(context, { type: 'inbox' })).toMatchObject([{ title: 'Pay rent' }]);
});
