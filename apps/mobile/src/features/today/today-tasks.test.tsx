import { createTask } from '@planner/core/tasks/create-task';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, submitText } from '@planner/test/screen-actions';
import { fireEvent, screen } from '@testing-library/react-native';

const OVERDUE_TASKS = [
  { title: 'Book the hotel', dueDate: '2027-03-01', dueTime: null },
  { title: 'Pay rent', dueDate: '2027-03-05', dueTime: '09:00' },
  { title: 'Send the invoice', dueDate: '2027-03-07', dueTime: '17:00' },
];

async function seedDatabase(context) {
  for (const task of OVERDUE_TASKS) {
    await createTask(context, task);
  }
}

function listTasks({ database }) {
  return database.selectFrom('tasks').select(['title', 'dueDate', 'dueTime']).orderBy('title').execute();
}

describe('acceptance check 3', () => {
  test('"Move all to today" makes the three overdue tasks due today at their times', async () => {
    const { context } = await renderApp({ seedDatabase });

    await pressButton('Move all to today');

    expect(await listTasks(context)).toEqual([
      { title: 'Book the hotel', dueDate: '2027-03-08', dueTime: null },
      { title: 'Pay rent', dueDate: '2027-03-08', dueTime: '09:00' },
      { title: 'Send the invoice', dueDate: '2027-03-08', dueTime: '17:00' },
    ]);
  });

  test('Undo restores the due dates', async () => {
    const { context } = await renderApp({ seedDatabase });
    await pressButton('Move all to today');

    await pressButton('Undo');

    expect(await listTasks(context)).toEqual(OVERDUE_TASKS);
  });
});

test.each([
  [4900, 1],
  [5000, 0],
])('%i ms after the move there are %i Undo buttons', async (elapsedMs, buttonCount) => {
  await renderApp({ seedDatabase });
  await pressButton('Move all to today');

  await advanceTime(elapsedMs);

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(buttonCount);
});

test('a task becomes overdue when its time passes', async () => {
  await renderApp({
    seedDatabase: (context) =>
      createTask(context, { title: 'Call', dueDate: '2027-03-08', dueTime: '10:30' }),
  });
  await screen.findByText('Call');
  expect(screen.queryByRole('heading', { name: 'Overdue' })).toBeNull();

  await advanceTime(60_000);

  expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test('a task added on Today is listed', async () => {
  await renderApp();
  await pressButton('Add task');

  await submitText('New task', 'Water the ferns');

  expect(await screen.findByRole('checkbox', { name: 'Water the ferns' })).not.toBeChecked();
});

test('a task added on another day is due on that day', async () => {
  const { context } = await renderApp();
  await pressButton('Next day');

  await submitText('New task', 'Water the ferns');

  expect(await listTasks(context)).toEqual([
    { title: 'Water the ferns', dueDate: '2027-03-09', dueTime: null },
  ]);
});

test('the checkbox completes a task', async () => {
  await renderApp({
    seedDatabase: (context) => createTask(context, { title: 'Pack', dueDate: '2027-03-08' }),
  });

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Pack' }));

  expect(await screen.findByRole('checkbox', { name: 'Pack', checked: true })).toBeOnTheScreen();
});
