import { createTask } from '@planner/core/tasks/create-task';
import { MINUTE_MS } from '@planner/core/time/durations';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

const checkpoint = { id: randomUUID(), sequence: 1 };
const PUSH_RESULT = { rejections: [], previousSequence: 0, isFastForward: false, checkpoint };

function createServer() {
  const pushRoute = jest.fn(() => PUSH_RESULT);
  const pullRoute = jest.fn(() => ({ rows: [], cursor: 1, checkpoint }));
  const fetch = createStubFetch({ '/api/sync/push': pushRoute, '/api/sync/pull': pullRoute });
  return { pushRoute, pullRoute, services: createTestServices({ fetch, reportError: jest.fn() }) };
}

const seedDatabase = (context) => createTask(context, { title: 'Pay rent' });

test('a long time offline shows a quiet status and no banner', async () => {
  await renderApp({ seedDatabase });

  await advanceTime(30 * MINUTE_MS);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('repeated server errors show a banner, which a successful Retry removes', async () => {
  const { services, pushRoute } = createServer();
  pushRoute.mockReturnValue({ status: 503 });
  await renderApp({ services, seedDatabase });
  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByText(/Can’t sync right now/)).toBeOnTheScreen();

  pushRoute.mockReturnValue(PUSH_RESULT);
  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/Can’t sync right now/)).toBeNull());
});

test('a rejected change is named in the banner until Retry uploads it', async () => {
  const { services, pushRoute } = createServer();
  pushRoute.mockImplementationOnce(({ ops }) => ({
    ...PUSH_RESULT,
    rejections: [{ opId: ops.at(-1).id, reason: 'invalid' }],
  }));
  await renderApp({ services, seedDatabase });
  expect(await screen.findByText(/Changes to “Pay rent” couldn’t sync/)).toBeOnTheScreen();

  await pressButton('Retry');

  await waitFor(() => expect(screen.queryByText(/couldn’t sync/)).toBeNull());
  expect(pushRoute.mock.lastCall[0].ops).toMatchObject([{ payload: { fields: { title: 'Pay rent' } } }]);
});

test('a first sync shows its progress', async () => {
  const { services, pullRoute } = createServer();
  pullRoute
    .mockReturnValueOnce({ rows: [], cursor: 1000, checkpoint: { ...checkpoint, sequence: 4000 } })
    .mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  expect(await screen.findByText('Syncing 25%')).toBeOnTheScreen();
});

function pullToRefresh() {
  const [list] = screen.container.queryAll((element) => element.props.refreshControl !== undefined);
  list.props.refreshControl.props.onRefresh();
}

test.each([
  ['returning to the foreground', (device) => device.emitForeground()],
  ['leaving the app', (device) => device.emitBackground()],
  ['a reconnection', (device) => device.emitReconnection()],
  ['pull to refresh', pullToRefresh],
])('%s syncs', async (_name, triggerSync) => {
  const { services, pullRoute } = createServer();
  await renderApp({ services });
  await waitFor(() => expect(pullRoute).toHaveBeenCalledTimes(1));

  await act(async () => triggerSync(services.device));

  await waitFor(() => expect(pullRoute).toHaveBeenCalledTimes(2));
});
