import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

test.each([
  ['/new/task', 'New task'],
  ['/new/log', 'Log entry'],
])('a cold start from %s shows the "%s" field', async (url, label) => {
  await renderApp({ url });

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('a cold start from /new/note opens a new note', async () => {
  await renderApp({ url: '/new/note' });

  expect(await screen.findByLabelText(/title/i)).toHaveDisplayValue('');
});

test('/new/log returns to the current day from another day and tab', async () => {
  await renderApp();
  await pressButton('Next day');
  await act(async () => router.navigate('/notes'));

  await act(async () => router.push('/new/log'));

  expect(await screen.findByLabelText('Log entry')).toBeOnTheScreen();
});
