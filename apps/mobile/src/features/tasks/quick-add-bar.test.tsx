import { listTasks } from '@planner/core/tasks/list-tasks';
import { createTaskList } from '@planner/core/tasks/lists/create-task-list';
import { renderApp } from '@planner/test/render-app';
import { pressButton, submitText, typeText } from '@planner/test/screen-actions';
import { fireEvent, screen } from '@testing-library/react-native';

async function renderQuickAdd({ listName = 'Home', url = '/tasks' } = {}) {
  const { context } = await renderApp({
    url,
    seedDatabase: (account) => createTaskList(account, { name: listName }),
  });
  return { listOpenTasks: () => listTasks(context, { type: 'all' }) };
}

test('acceptance check 4: "pay rent friday at 9am @home" sets the date, time and list', async () => {
  const { listOpenTasks } = await renderQuickAdd();

  await submitText('New task', 'pay rent friday at 9am @home');

  expect(await listOpenTasks()).toMatchObject([
    { title: 'pay rent', dueDate: '2027-03-12', dueTime: '09:00', listName: 'Home' },
  ]);
});

test('acceptance check 5: "last friday of every month" continues in the following month', async () => {
  await renderQuickAdd();
  await submitText('New task', 'send invoices last friday of every month');

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'send invoices' }));

  expect(await screen.findByRole('heading', { name: 'Fri, Apr 30' })).toBeOnTheScreen();
});

test('each recognized token has a chip before the task is saved', async () => {
  await renderQuickAdd();

  await typeText('New task', 'pay rent friday at 9am @home !3 every month');

  const chips = screen.getAllByRole('button', { name: /keep as text/ });
  const expectedLabels = ['Fri, Mar 12', '09:00', 'Home', 'High priority', 'Every month'];
  expectedLabels.forEach((label, index) => expect(chips[index]).toHaveTextContent(label));
});

test('tapping a chip returns its words to the title', async () => {
  const { listOpenTasks } = await renderQuickAdd();
  await typeText('New task', 'watch friday !1');

  await pressButton('Fri, Mar 12, keep as text');
  await pressButton('Save task');

  expect(await listOpenTasks()).toMatchObject([{ title: 'watch friday', dueDate: null, priority: 1 }]);
});

test('a dismissed chip does not affect the next task', async () => {
  await renderQuickAdd();
  await typeText('New task', 'watch friday');
  await pressButton('Fri, Mar 12, keep as text');
  await pressButton('Save task');

  await typeText('New task', 'shop friday');

  expect(screen.getByRole('button', { name: 'Fri, Mar 12, keep as text' })).toBeOnTheScreen();
});

test.each([
  ['Create the list “Garden”', { title: 'buy seeds', listName: 'Garden' }],
  ['Keep it in the title', { title: 'buy seeds @garden', listName: null }],
])('an unknown list offers: %s', async (choice, expectedTask) => {
  const { listOpenTasks } = await renderQuickAdd();
  await submitText('New task', 'buy seeds @garden');

  await pressButton(choice);

  expect(await listOpenTasks()).toMatchObject([expectedTask]);
});

test('"Keep it in the title" creates no list for a second unknown name', async () => {
  const { listOpenTasks } = await renderQuickAdd();
  await submitText('New task', 'ask @ana and @bo');

  await pressButton('Keep it in the title');

  expect(await listOpenTasks()).toMatchObject([{ title: 'ask @ana and @bo', listName: null }]);
});

test('the chip of a time without a date names its day', async () => {
  await renderQuickAdd();

  await typeText('New task', 'run at 6am');

  expect(screen.getByRole('button', { name: 'Tomorrow 06:00, keep as text' })).toBeOnTheScreen();
});

test('a suggestion completes a list name with spaces', async () => {
  const { listOpenTasks } = await renderQuickAdd({ listName: 'Home office' });
  await typeText('New task', 'buy a lamp @ho');

  await pressButton('@Home office');
  await pressButton('Save task');

  expect(await listOpenTasks()).toMatchObject([{ title: 'buy a lamp', listName: 'Home office' }]);
});

test.each([
  ['buy a lamp', 'Home'],
  ['buy a lamp @inbox', null],
])('with Home selected, %j goes to the list %j', async (text, listName) => {
  const { listOpenTasks } = await renderQuickAdd();
  await fireEvent.press(await screen.findByRole('radio', { name: 'Home' }));

  await submitText('New task', text);

  expect(await listOpenTasks()).toMatchObject([{ listName }]);
});

test('a time typed on the page of another day belongs to that day', async () => {
  const { listOpenTasks } = await renderQuickAdd({ url: '/' });
  await pressButton('Next day');

  await submitText('New task', 'call the bank at 3pm');

  expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-03-09', dueTime: '15:00' }]);
});

test('text without a title is refused and stays in the field', async () => {
  await renderQuickAdd();

  await submitText('New task', 'tomorrow !2');

  expect(await screen.findByRole('alert')).toHaveTextContent('Give the task a title.');
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('tomorrow !2');
});
