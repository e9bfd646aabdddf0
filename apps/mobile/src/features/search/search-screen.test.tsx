import { createTask } from '@planner/core/tasks/create-task';
import { connectEditor } from '@planner/test/connect-editor';
import { renderApp } from '@planner/test/render-app';
import { pressButton, submitText, typeText } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';

const seedDatabase = (context) => createTask(context, { title: 'Pay the landlord', status: 'done' });

test("acceptance check 6: search finds today's log, which has both time-stamped entries", async () => {
  await renderApp({ now: '2027-03-08T14:05:00Z' });
  await submitText('Log entry', 'called the landlord');
  await submitText('Log entry', 'sent the invoice');

  await pressButton('Search');
  await typeText('Search everything', 'landlord');
  await pressButton(/Log · Today/);

  expect((await connectEditor()).text).toBe('- 14:05 called the landlord\n- 14:05 sent the invoice\n');
});

test('the matching part of a word is highlighted', async () => {
  await renderApp({ url: '/search', seedDatabase });

  await typeText('Search everything', 'LAND');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('land');
});

test('a completed task opens from its result', async () => {
  await renderApp({ url: '/search', seedDatabase });

  await typeText('Search everything', 'landlord');
  await pressButton(/Completed task/);

  expect(await screen.findByDisplayValue('Pay the landlord')).toBeOnTheScreen();
});

test('a query without matches says so', async () => {
  await renderApp({ url: '/search', seedDatabase });

  await typeText('Search everything', '"(');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
