import { startTrialEndpoint } from '@planner/core/api/subscription-endpoints';
import { createNote } from '@planner/core/notes/create-note';
import { countUnsentChanges } from '@planner/core/sync/count-unsent-changes';
import { syncChanges } from '@planner/core/sync/sync-changes';
import { createTask } from '@planner/core/tasks/create-task';
import { openSocket } from '@planner/mobile/src/platform/socket/open-socket';
import { connectEditor } from '@planner/test/connect-editor';
import { createTestContext } from '@planner/test/create-test-context';
import { createTestServices } from '@planner/test/create-test-services';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, submitText } from '@planner/test/screen-actions';
import { submitProviderPage } from '@planner/test/sign-in';
import { startServerProcess } from '@planner/test/start-server-process';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';

const NOW = '2027-03-08T10:30:00Z';
const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 600;

// The presets replace the network and timer globals inside Jest's sandbox.
const nodeGlobals = runInThisContext('globalThis');
const nodeFetch = (url, init) => nodeGlobals.fetch(url, { ...init, signal: undefined });

/** Node's WebSocket with React Native's constructor. */
globalThis.WebSocket = function WebSocket(url, _protocols, options) {
  return new nodeGlobals.WebSocket(url, options);
};

let server;
let accountName;
let user;
beforeAll(async () => {
  server = await startServerProcess({ now: NOW });
});
afterAll(() => server.close());
beforeEach(async () => {
  accountName = randomUUID();
  user = await server.signIn({ accountName, fetch: nodeFetch });
  await user.api.call(startTrialEndpoint, {});
});

/** Advances the fake timers in step with real time, which requests to the server need. */
async function waitUntil(isDone) {
  for (let pollCount = 0; !(await act(async () => isDone())); pollCount++) {
    expect(pollCount).toBeLessThan(MAX_POLL_COUNT);
    await act(() => new Promise((resolve) => nodeGlobals.setTimeout(resolve, POLL_INTERVAL_MS)));
    await advanceTime(POLL_INTERVAL_MS);
  }
}

const waitForUpload = ({ context }) => waitUntil(async () => (await countUnsentChanges(context)) === 0);

async function launchDevice({ token = user.token, seedDatabase = undefined } = {}) {
  const network = { isOnline: true };
  const services = createTestServices({
    apiUrl: server.url,
    fetch: (url, init) =>
      network.isOnline ? nodeFetch(url, init) : Promise.reject(new TypeError('Offline')),
    openSocket,
  });
  return {
    network,
    ...(await renderApp({ now: NOW, services, session: { accountId: user.accountId, token }, seedDatabase })),
  };
}

async function createOtherClient() {
  const { api } = await server.signIn({ accountName, fetch: nodeFetch });
  return { ...(await createTestContext({ now: NOW })), api };
}

test('a note edit and a task made offline reach a second device after reconnecting', async () => {
  const phone = await launchDevice({
    seedDatabase: (context) => createNote(context, { title: 'Trip', bodyMarkdown: 'Pack' }),
  });
  await waitForUpload(phone);
  phone.network.isOnline = false;
  await pressButton(/Trip/);
  await (await connectEditor()).appendText(' the charger');
  await act(async () => router.back());
  await pressButton('Add task');
  await submitText('New task', 'Water the ferns');
  await screen.findByText('Offline');

  phone.network.isOnline = true;
  phone.services.device.emitReconnection();
  await waitForUpload(phone);
  await phone.view.unmount();
  await launchDevice();

  await waitUntil(() => screen.queryByText('Water the ferns') !== null);
  await pressButton(/Trip/);
  expect((await connectEditor()).text).toBe('Pack the charger');
});

test("another device's task appears through the WebSocket", async () => {
  await waitForUpload(
    await launchDevice({ seedDatabase: (context) => createTask(context, { title: 'First' }) }),
  );
  const laptop = await createOtherClient();

  await createTask(laptop, { title: 'Pay rent', dueDate: '2027-03-08' });
  await act(() => syncChanges(laptop));

  await waitUntil(() => screen.queryByText('Pay rent') !== null);
  expect(screen.getByText('Pay rent')).toBeOnTheScreen();
});

test('five queued edits upload after a 401 and a new sign-in', async () => {
  const { services, context } = await launchDevice({
    token: 'revoked',
    seedDatabase: (account) =>
      Promise.all([1, 2, 3, 4, 5].map((index) => createTask(account, { title: `Task ${index}` }))),
  });
  services.authBrowser.openUrl.mockImplementation(async (url) => {
    const returnUrl = new URL(await submitProviderPage(url, { accountName }, nodeFetch));
    return Object.fromEntries(returnUrl.searchParams);
  });
  await waitUntil(() => screen.queryByRole('button', { name: 'Continue with Google' }) !== null);

  await pressButton('Continue with Google');
  await waitForUpload({ context });

  const laptop = await createOtherClient();
  await act(() => syncChanges(laptop));
  expect(await laptop.database.selectFrom('tasks').selectAll().execute()).toHaveLength(5);
});
