import { createTask } from '@planner/core/tasks/create-task';
import { getAlertMessage, pressAlertButton } from '@planner/test/native-dialogs';
import { launchApp, renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

const listDatabaseFiles = ({ databaseStorage }) =>
  readdirSync(databaseStorage.directory).filter((name) => name.endsWith('.db'));

test('sign-out warns about unsent changes', async () => {
  await renderApp({
    url: '/settings',
    seedDatabase: (context) => createTask(context, { title: 'Pay rent' }),
  });

  await pressButton('Sign out');

  expect(getAlertMessage()).toMatch('Changes to 1 item haven’t synced yet');
});

test('sign-out warns about text that was typed and not added', async () => {
  await renderApp();
  await typeText('Log entry', 'called the');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(getAlertMessage()).toMatch('You started typing “called the”');
});

test('a confirmed sign-out deletes the local database', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton('Sign out');

  await pressAlertButton('Sign out');

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(listDatabaseFiles(services)).toEqual([]);
});

test('the next launch completes an interrupted sign-out', async () => {
  const { services, view } = await renderApp({ url: '/settings' });
  const deleteDatabase = jest.spyOn(services.databaseStorage, 'deleteDatabase');
  deleteDatabase.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Sign out');
  await pressAlertButton('Sign out');
  await waitFor(() => expect(deleteDatabase).toHaveBeenCalled());
  await view.unmount();

  await launchApp(services);

  expect(listDatabaseFiles(services)).toEqual([]);
});

test('a cancelled sign-out keeps the session', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressButton('Sign out');

  await pressAlertButton('Cancel');

  expect(await services.secureStore.getValue('session')).not.toBeNull();
});
