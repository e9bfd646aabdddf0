import { createTask } from '@planner/core/tasks/create-task';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { getAlertMessage, pressAlertButton } from '@planner/test/native-dialogs';
import { advanceTime, launchApp, renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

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
      seed: createUnsentTask,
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

  test('needs no second confirmation when a 401 precedes the response', async () => {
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
  test('removes the database of a deleted account', async () => {
    const { services } = await renderWithRoutes(DELETED_ACCOUNT_ROUTES);

    await screen.findByText('Your account was deleted.');

    expect(hasLocalDatabase(services)).toBe(false);
  });

  test('keeps the database when only the session has ended', async () => {
    const statusRoute = jest.fn(() => ({ exists: true }));
    const { services } = await renderWithRoutes({
      ...ENDED_SESSION_ROUTES,
      '/api/account/status': statusRoute,
    });

    await waitFor(() => expect(statusRoute).toHaveBeenCalled());
    await advanceTime(0);

    expect(hasLocalDatabase(services)).toBe(true);
  });

  test.each([
    ['Remove', false],
    ['Cancel', true],
  ])('asks about unsent changes and follows %s', async (label, isDatabaseExpected) => {
    const { services } = await renderWithRoutes(DELETED_ACCOUNT_ROUTES, { seed: createUnsentTask });
    await waitFor(() => expect(getAlertMessage()).toMatch('changes to 1 item that never synced'));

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

    await waitFor(() => expect(hasLocalDatabase(services)).toBe(false));
  });
});
