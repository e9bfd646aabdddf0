import { createNote } from '@planner/core/notes/create-note';
import { createTask } from '@planner/core/tasks/create-task';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { advanceTime, launchApp, renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { trackLocalCopy } from './local-copies';

const ORPHANED_COPY_TITLE = 'Your previous account no longer exists';
const refuseSession = () => ({ status: 401, code: 'unauthorized', message: 'The session is unknown' });
const ENDED_SESSION_ROUTES = { '/api/sync/push': refuseSession, '/api/sync/pull': refuseSession };
const DELETED_ACCOUNT_ROUTES = { ...ENDED_SESSION_ROUTES, '/api/account/status': () => ({ exists: false }) };

const createUnsentTask = (context) => createTask(context, { title: 'Pay rent' });

function renderWithRoutes(routes, options = {}) {
  return renderApp({ services: createTestServices({ fetch: createStubFetch(routes) }), ...options });
}

function hasLocalDatabase({ databaseStorage }) {
  return readdirSync(databaseStorage.directory).some((name) => name.endsWith('.db'));
}

describe('the device that deletes the account', () => {
  async function openConfirmation(routes) {
    const { services } = await renderWithRoutes(routes, {
      url: '/settings/delete-account',
      seedDatabase: createUnsentTask,
    });
    await pressButton('Delete my account');
    return services;
  }

  test('removes its database and its last export', async () => {
    const services = await openConfirmation({ '/api/account': () => ({}) });
    await services.archiveSaver.saveArchive('export.zip', async () => {});

    await pressAlertButton('Delete');

    await screen.findByText('Your account was deleted.');
    await waitFor(() => expect(hasLocalDatabase(services)).toBe(false));
    expect(services.archiveSaver.savedArchives).toEqual([]);
  });

  test('sends nothing after Cancel', async () => {
    const deleteRoute = jest.fn();
    await openConfirmation({ '/api/account': deleteRoute });

    await pressAlertButton('Cancel');

    expect(deleteRoute).not.toHaveBeenCalled();
  });

  test('keeps its database when the server is unreachable', async () => {
    const services = await openConfirmation({});

    await pressAlertButton('Delete');

    expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(hasLocalDatabase(services)).toBe(true);
  });

  test('removes its database when a 401 precedes the response', async () => {
    const response = Promise.withResolvers();
    const routes = { '/api/account': () => response.promise };
    const services = await openConfirmation(routes);
    await pressAlertButton('Delete');
    Object.assign(routes, DELETED_ACCOUNT_ROUTES);
    await advanceTime(10_000);

    response.resolve({});

    await waitFor(() => expect(hasLocalDatabase(services)).toBe(false));
  });
});

describe('another device', () => {
  test('keeps a fully synced copy of an account that the server does not know', async () => {
    const { services } = await renderWithRoutes(DELETED_ACCOUNT_ROUTES);

    await screen.findByText(ORPHANED_COPY_TITLE);

    expect(hasLocalDatabase(services)).toBe(true);
  });

  test('exports that copy without a session', async () => {
    const { services } = await renderWithRoutes(DELETED_ACCOUNT_ROUTES, {
      seedDatabase: (context) => createNote(context, { title: 'Trip plan' }),
    });

    await pressButton('Export the old planner');

    await waitFor(() => expect(services.archiveSaver.savedArchives).toHaveLength(1));
    expect(Buffer.from(services.archiveSaver.savedArchives[0].bytes).includes('Trip plan.md')).toBe(true);
  });

  test('offers no removal when only the session has ended', async () => {
    const statusRoute = jest.fn(() => ({ exists: true }));
    await renderWithRoutes({
      ...ENDED_SESSION_ROUTES,
      '/api/account/status': statusRoute,
    });

    await waitFor(() => expect(statusRoute).toHaveBeenCalled());
    await advanceTime(0);

    expect(screen.queryByText(ORPHANED_COPY_TITLE)).toBeNull();
  });

  test.each([
    ['Remove', false],
    ['Cancel', true],
  ])('asks before a removal and follows %s', async (label, isDatabaseExpected) => {
    const { services } = await renderWithRoutes(DELETED_ACCOUNT_ROUTES);
    await pressButton('Remove it from this device');

    await pressAlertButton(label);

    expect(hasLocalDatabase(services)).toBe(isDatabaseExpected);
  });

  test('repeats a failed status request at the next launch', async () => {
    const routes = { ...ENDED_SESSION_ROUTES };
    const { services, view } = await renderWithRoutes(routes);
    await screen.findByText(/Please sign in again/);
    await view.unmount();
    Object.assign(routes, DELETED_ACCOUNT_ROUTES);

    await launchApp(services);

    expect(await screen.findByText(ORPHANED_COPY_TITLE)).toBeOnTheScreen();
  });

  test('offers the copy in the Settings of a new account', async () => {
    await renderWithRoutes(
      { '/api/account/status': () => ({ exists: false }) },
      {
        url: '/settings',
        seedDatabase: ({ services }) =>
          trackLocalCopy(services, { accountId: services.createId(), isDiscarded: false }),
      },
    );

    expect(await screen.findByText(ORPHANED_COPY_TITLE)).toBeOnTheScreen();
  });
});
