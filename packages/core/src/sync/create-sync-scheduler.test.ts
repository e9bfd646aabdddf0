import { createTestContext } from '@planner/test/create-test-context';
import { ApiError, NetworkError } from '../api/api-errors.ts';
import { pushEndpoint } from '../api/sync-endpoints.ts';
import { updateSettings } from '../settings/update-settings.ts';
import { HOUR_MS } from '../time/durations.ts';
import { createSyncScheduler } from './create-sync-scheduler.ts';

const EMPTY_RESPONSE = {
  rejections: [],
  previousSequence: 0,
  rows: [],
  cursor: 0,
  checkpoint: { sequence: 0 },
};
const SERVER_ERROR = new ApiError(503, 'unavailable', 'PostgreSQL is unreachable');

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function createScheduler(error = null) {
  const call = vi.fn(() => (error === null ? Promise.resolve(EMPTY_RESPONSE) : Promise.reject(error)));
  const context = { ...(await createTestContext()), api: { call } };
  const phases = [];
  const listeners = { onStatus: ({ phase }) => phases.push(phase), onError: vi.fn() };
  return { context, call, phases, listeners, scheduler: createSyncScheduler(context, listeners) };
}

test('the tenth error response sets the phase to failed', async () => {
  const { scheduler, phases } = await createScheduler(SERVER_ERROR);

  await scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(phases.indexOf('failed')).toBe(9);
});

test('attempts are counted across a restart', async () => {
  const { context, listeners, phases } = await createScheduler(SERVER_ERROR);

  for (let index = 0; index < 10; index++) {
    await createSyncScheduler(context, listeners).syncNow();
  }

  expect(phases.slice(8)).toEqual(['retrying', 'failed']);
});

test('a series of errors is reported once', async () => {
  const { scheduler, listeners } = await createScheduler(SERVER_ERROR);

  await scheduler.syncNow();
  await scheduler.syncNow();

  expect(listeners.onError.mock.calls).toEqual([[SERVER_ERROR]]);
});

test('time offline never sets the phase to failed', async () => {
  const { scheduler, phases } = await createScheduler(new NetworkError());

  await scheduler.syncNow();
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(new Set(phases)).toEqual(new Set(['offline']));
});

test('a retry waits for Retry-After, even after a local write', async () => {
  const { scheduler, call } = await createScheduler(new ApiError(429, 'rateLimited', '', 60_000));
  await scheduler.syncNow();

  scheduler.handleLocalWrite();
  await vi.advanceTimersByTimeAsync(59_999);
  expect(call).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1);
  expect(call).toHaveBeenCalledTimes(2);
});

test('continuous writes are pushed once a second', async () => {
  const { context, scheduler, call } = await createScheduler();

  for (let index = 0; index < 30; index++) {
    await updateSettings(context, { defaultReminderMinutes: index });
    scheduler.handleLocalWrite();
    await vi.advanceTimersByTimeAsync(100);
  }

  const pushes = call.mock.calls.filter(([endpoint]) => endpoint === pushEndpoint);
  expect(pushes.map(([, { ops }]) => ops.at(-1).payload.fields.defaultReminderMinutes)).toEqual([
    0, 9, 19, 29,
  ]);
});

test('no timer remains when the scheduler stops during a request', async () => {
  const { scheduler, call } = await createScheduler();
  call.mockImplementationOnce(async () => {
    scheduler.stop();
    return EMPTY_RESPONSE;
  });

  await scheduler.syncNow();

  expect(vi.getTimerCount()).toBe(0);
});
