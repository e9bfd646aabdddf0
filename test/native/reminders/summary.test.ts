import { updateSettings } from '@planner/core/settings/update-settings';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { randomUUID } from 'node:crypto';
import {
  advanceTo,
  PUSH_TOKEN,
  runAndSettle,
  runBackgroundRefresh,
  startPhone,
  system,
  TODAY,
} from './start-phone.ts';

const EMPTY_SUMMARY = '07:30 Today: 0 events, 0 tasks';
const SERVER_FAILURE = { status: 503, code: 'unavailable', message: 'Unavailable' };

async function startPhoneAtDawn(options = {}) {
  const registerDevice = jest.fn(() => ({ deviceId: randomUUID() }));
  const phone = await startPhone({
    now: `${TODAY}T06:00:00Z`,
    settings: { isMorningSummaryEnabled: true },
    fetch: createStubFetch({ '/api/notifications/device': registerDevice }),
    reportError: jest.fn(),
    ...options,
  });
  return { ...phone, registerDevice };
}

test('a device without push schedules the summary itself', async () => {
  await startPhoneAtDawn({
    tasks: [{}, {}, { dueDate: '2027-03-01' }, { dueDate: '2027-03-09' }],
    seedDatabase: (context) =>
      insertTestEvent(context, {
        title: 'Dentist',
        start: `${TODAY}T09:00:00.000Z`,
        end: `${TODAY}T10:00:00.000Z`,
      }),
  });

  advanceTo('07:30');

  expect([...system.presented.values()]).toMatchObject([
    { content: { title: 'Today: 1 event, 2 tasks, 1 overdue', body: 'First up: Dentist at 09:00' } },
  ]);
});

test('a registered device leaves the summary to the server', async () => {
  const { registerDevice } = await startPhoneAtDawn({ hasPush: true });

  expect(registerDevice.mock.lastCall).toMatchObject([
    { target: { token: PUSH_TOKEN }, hasLocalSummary: false },
  ]);
  expect(system.pending.size).toBe(0);
});

test('a failing server makes the device schedule the summary', async () => {
  const { registerDevice, terminateApp } = await startPhoneAtDawn({ hasPush: true });
  await terminateApp();
  registerDevice.mockReturnValue(SERVER_FAILURE);

  await runBackgroundRefresh();
  advanceTo('12:00');

  expect(system.deliveries).toEqual([EMPTY_SUMMARY]);
});

test('the local summary is canceled when the server recovers', async () => {
  const { registerDevice, services, emitForeground } = await startPhoneAtDawn({ hasPush: true });
  registerDevice.mockReturnValueOnce(SERVER_FAILURE);
  await emitForeground();
  expect(system.pending.size).toBe(7);

  await runAndSettle(services.device.emitReconnection);

  expect(system.pending.size).toBe(0);
});

test('a recovered server is told that the device showed the summary', async () => {
  const { registerDevice, emitForeground } = await startPhoneAtDawn({ hasPush: true });
  registerDevice.mockReturnValueOnce(SERVER_FAILURE);
  await emitForeground();
  advanceTo('08:00');

  await emitForeground();

  expect(registerDevice.mock.lastCall).toMatchObject([{ localSummaryDate: TODAY }]);
});

test('a device calendar moves the summary from the server to the device', async () => {
  const { context, registerDevice } = await startPhoneAtDawn({
    hasPush: true,
    seedDatabase: (account) => insertTestEvent(account, { allDay: true, start: TODAY, end: '2027-03-09' }),
  });

  await runAndSettle(() =>
    context.database.updateTable('calendarConnections').set({ isDevice: true }).execute(),
  );
  advanceTo('12:00');

  expect(registerDevice.mock.lastCall).toMatchObject([{ hasLocalSummary: true }]);
  expect(system.deliveries).toEqual(['07:30 Today: 1 event, 0 tasks']);
});

test('a new summary time applies to a summary that is pending', async () => {
  const { context } = await startPhoneAtDawn();

  await runAndSettle(() => updateSettings(context, { morningSummaryTime: '09:00' }));
  advanceTo('12:00');

  expect(system.deliveries).toEqual(['09:00 Today: 0 events, 0 tasks']);
});

test('a later summary time does not repeat a summary that was delivered', async () => {
  const { context } = await startPhoneAtDawn();
  advanceTo('08:00');

  await runAndSettle(() => updateSettings(context, { morningSummaryTime: '09:00' }));
  advanceTo('12:00');

  expect(system.deliveries).toEqual([EMPTY_SUMMARY]);
});
