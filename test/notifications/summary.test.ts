import { connectICloudEndpoint } from '@planner/core/api/calendar-endpoints';
import { updateSettings } from '@planner/core/settings/update-settings';
import { completeTask } from '@planner/core/tasks/complete-task';
import { createTask } from '@planner/core/tasks/create-task';
import { sendSummary } from '@planner/server/notifications/send-summary';
import { startTestServer } from '../support/start-test-server.ts';
import { createWebTarget } from './push-targets.ts';
import { runSummaryCron, startAccount } from './start-account.ts';

let server;
beforeEach(async () => {
  server = await startTestServer({ now: '2027-03-13T05:00:00Z' });
});
afterEach(() => server.close());

const listIds = (device) => device.listSummaries().map(({ id }) => id);

test('a phone and a browser get the counts and the first event in their own clock format', async () => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  // The fake calendar has an all-day event, Dentist at 16:30 and a run at 18:30.
  await client.api.call(connectICloudEndpoint, {
    username: 'user@example.com',
    password: 'secret',
    timeZone: 'UTC',
  });
  await createTask(client, { title: 'Pay rent', dueDate: '2027-03-13' });
  await createTask(client, { title: 'Call the bank', dueDate: '2027-03-01' });
  await completeTask(client, (await createTask(client, { title: 'Buy milk', dueDate: '2027-03-13' })).id);
  await uploadChanges();
  const phone = await addDevice();
  const browser = await addDevice({ target: createWebTarget(), uses24HourClock: false });

  await runSummaryCron('2027-03-13T07:30:00Z', server);

  expect(phone.listSummaries()).toMatchObject([
    { title: 'Today: 3 events, 1 task, 1 overdue', body: 'First up: Dentist at 16:30' },
  ]);
  expect(browser.listSummaries()).toMatchObject([{ body: expect.stringMatching(/at 4:30\sPM$/) }]);
});

test('two servers send one summary a day at 07:30 local time, across a DST change and a restart', async () => {
  const servers = [server, await server.startSecondServer()];
  const phone = await (await startAccount(server, { timeZone: 'America/New_York' })).addDevice();
  const summaryCounts = [];

  // New York is at UTC-5 on March 13 and at UTC-4 on March 14.
  for (const time of ['13T12:29', '13T12:30', '13T12:31', '14T11:29', '14T11:30', '14T12:30']) {
    await runSummaryCron(`2027-03-${time}:00Z`, ...servers);
    summaryCounts.push(phone.listSummaries().length);
    await server.restart();
  }

  expect(summaryCounts).toEqual([0, 1, 1, 1, 2, 2]);
});

test.each([
  ['2027-03-13T09:00:00Z', ['summary:2027-03-13']],
  ['2027-03-13T18:00:00Z', []],
  ['2027-03-16T08:00:00Z', ['summary:2027-03-16']],
])('after an outage until %s, the summaries sent are %j', async (now, expectedIds) => {
  const phone = await (await startAccount(server)).addDevice();

  await runSummaryCron(now, server);

  expect(listIds(phone)).toEqual(expectedIds);
});

test('a later summary time does not repeat the summary of the day', async () => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  const phone = await addDevice();
  await runSummaryCron('2027-03-13T07:30:00Z', server);
  await updateSettings(client, { morningSummaryTime: '09:00' });
  await uploadChanges();

  await runSummaryCron('2027-03-13T09:00:00Z', server);
  await runSummaryCron('2027-03-14T07:30:00Z', server);

  expect(listIds(phone)).toEqual(['summary:2027-03-13']);
});

test('a summary that is turned off is not sent', async () => {
  const { client, uploadChanges, addDevice } = await startAccount(server);
  const phone = await addDevice();
  await updateSettings(client, { isMorningSummaryEnabled: false });
  await uploadChanges();

  await runSummaryCron('2027-03-13T07:30:00Z', server);

  expect(listIds(phone)).toEqual([]);
});

test.each([{ hasLocalSummary: true }, { localSummaryDate: '2027-03-13' }])(
  'a device with %j gets no push, and the account database stays closed',
  async (preferences) => {
    const phone = await (await startAccount(server)).addDevice(preferences);
    const withDatabase = vi.spyOn(server.context.accountDatabases, 'withDatabase');

    await runSummaryCron('2027-03-13T07:30:00Z', server);

    expect(listIds(phone)).toEqual([]);
    expect(withDatabase).not.toHaveBeenCalled();
  },
);

test('a failed push is retried without repeating the others', async () => {
  const { addDevice } = await startAccount(server);
  const devices = [await addDevice(), await addDevice()];
  vi.spyOn(server.dependencies.notificationSender, 'sendExpoPush').mockRejectedValueOnce(
    new Error('Timeout'),
  );

  await runSummaryCron('2027-03-13T07:30:00Z', server);
  await runSummaryCron('2027-03-13T07:35:00Z', server);

  expect(devices.map(listIds)).toEqual([['summary:2027-03-13'], ['summary:2027-03-13']]);
});

test('a summary whose process ended before the push was accepted is sent by the next attempt', async () => {
  const { accountId, addDevice } = await startAccount(server);
  const phone = await addDevice();
  const sendExpoPush = vi.spyOn(server.dependencies.notificationSender, 'sendExpoPush');
  sendExpoPush.mockReturnValueOnce(new Promise(() => {}));
  void sendSummary(server.context, { accountId, date: '2027-03-13' });
  await vi.waitFor(() => expect(sendExpoPush).toHaveBeenCalled(), { timeout: 5000 });

  await runSummaryCron('2027-03-13T07:30:00Z', server);

  expect(listIds(phone)).toEqual(['summary:2027-03-13']);
});
