import { createTask } from '@planner/core/tasks/create-task';
import { getAlertMessage, pressAlertButton } from '@planner/test/native-dialogs';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

test('sign-out warns about unsent changes', async () => {
  await renderApp({ url: '/settings', seed: (context) => createTask(context, { title: 'Pay rent' }) });

  await pressButton('Sign out');

  expect(getAlertMessage()).toMatch('Changes to 1 item haven’t synced yet');
});

test('a confirmed sign-out deletes the local database', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton('Sign out');

  await pressAlertButton('Sign out');

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(readdirSync(services.databaseStorage.directory).filter((name) => name.endsWith('.db'))).toEqual([]);
});

test('a cancelled sign-out keeps the session', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton('Sign out');

  await pressAlertButton('Cancel');

  expect(await services.secureStore.getValue('session')).not.toBeNull();
});
