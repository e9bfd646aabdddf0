import { signOutEndpoint } from '@planner/core/api/auth-endpoints';
import { unregisterPushDeviceEndpoint } from '@planner/core/api/notification-endpoints';
import { DAY_MS, MINUTE_MS } from '@planner/core/time/durations';
import { addDays } from '@planner/core/time/local-date';
import { startTestServer } from '../support/start-test-server.ts';
import { createWebTarget } from './push-targets.ts';
import { runSummaryCron, startAccount } from './start-account.ts';

let server;
let account;
beforeAll(async () => {
  server = await startTestServer();
  account = await startAccount(server);
});
afterAll(() => server.close());

function sendNextSummary() {
  const today = server.clock.getNow().toISOString().slice(0, 10);
  return runSummaryCron(`${addDays(today, 1)}T07:30:00Z`, server);
}

async function isRegistered({ deviceId }) {
  const query = server.context.controlDatabase
    .selectFrom('pushDevices')
    .select('id')
    .where('id', '=', deviceId);
  return (await query.executeTakeFirst()) !== undefined;
}

test.each([
  'https://fcm.googleapis.com/fcm/send/abc',
  'https://updates.push.services.mozilla.com/wpush/v2/abc',
  'https://web.push.apple.com/abc',
  'https://wns2-par02p.notify.windows.com/w/?token=abc',
])('the endpoint %s is accepted', async (endpoint) => {
  expect(await isRegistered(await account.addDevice({ target: createWebTarget(endpoint) }))).toBe(true);
});

test.each([
  'https://push.example/abc',
  'http://fcm.googleapis.com/abc',
  'https://fcm.googleapis.com:8443/abc',
  'https://fcm.googleapis.com.push.example/abc',
  'https://fcm.googleapis.com@push.example/abc',
])('the endpoint %s is refused', async (endpoint) => {
  const registration = account.addDevice({ target: createWebTarget(endpoint) });

  await expect(registration).rejects.toMatchObject({ code: 'unknownPushService' });
});

test('an invalid locale is refused', async () => {
  await expect(account.addDevice({ locale: 'not a locale' })).rejects.toMatchObject({ status: 400 });
});

test('an Expo token is removed when its receipt reports it unregistered', async () => {
  const [unregisteredPhone, registeredPhone] = [await account.addDevice(), await account.addDevice()];
  server.dependencies.notificationSender.unregisteredAddresses.add(unregisteredPhone.target.token);
  await sendNextSummary();

  server.clock.advanceTime(15 * MINUTE_MS);
  await server.runJobs();

  expect([await isRegistered(unregisteredPhone), await isRegistered(registeredPhone)]).toEqual([false, true]);
});

test('a Web Push subscription is removed when its service reports it gone', async () => {
  const browser = await account.addDevice({ target: createWebTarget() });
  server.dependencies.notificationSender.unregisteredAddresses.add(browser.target.endpoint);

  await sendNextSummary();

  expect(await isRegistered(browser)).toBe(false);
});

test('sign-out removes the device', async () => {
  const phone = await account.addDevice();

  await phone.api.call(signOutEndpoint, {});

  expect(await isRegistered(phone)).toBe(false);
});

test('a device unregisters without a session', async () => {
  const phone = await account.addDevice();

  await server.publicApi.call(unregisterPushDeviceEndpoint, { deviceId: phone.deviceId });

  expect(await isRegistered(phone)).toBe(false);
});

test('a token that another account registers gets only the summary of that account', async () => {
  const phone = await account.addDevice();
  await (await startAccount(server)).addDevice({ target: phone.target });

  await sendNextSummary();

  expect(await isRegistered(phone)).toBe(false);
  expect(phone.listSummaries()).toHaveLength(1);
});

test('a new token replaces the earlier token of its session', async () => {
  const oldPhone = await account.addDevice();
  const newPhone = await account.addDevice({ api: oldPhone.api });

  await sendNextSummary();

  expect([oldPhone.listSummaries().length, newPhone.listSummaries().length]).toEqual([0, 1]);
});

test('the device of an expired session gets no push', async () => {
  const phone = await account.addDevice();
  server.clock.advanceTime(90 * DAY_MS);

  await sendNextSummary();

  expect(phone.listSummaries()).toEqual([]);
});
