import { getSettings } from '@planner/core/settings/get-settings';
import { updateSettings } from '@planner/core/settings/update-settings';
import { refreshSubscription } from '@planner/core/subscriptions/cached-subscription';
import { createTask } from '@planner/core/tasks/create-task';
import { listRows, syncClients } from '../sync/create-sync-client.ts';
import { test } from '../sync/fixtures.ts';
import { buyMonthlyPlan } from './subscription-api.ts';

const AFTER_TRIAL = '2027-03-20T00:00:00Z';

const listTitles = async (client) => (await listRows(client, 'tasks')).map(({ title }) => title).sort();

/** The phone has no cached subscription, so only the server can refuse the second task. */
async function createTasksAroundExpiry(server, phone) {
  await createTask(phone, { title: 'Before' });
  server.clock.setNow(AFTER_TRIAL);
  phone.clock.setNow(AFTER_TRIAL);
  await createTask(phone, { title: 'After' });
}

test('only the changes made before the expiry upload', async ({ server, phone, laptop }) => {
  await createTasksAroundExpiry(server, phone);

  await syncClients(phone, laptop);

  expect(await listTitles(laptop)).toEqual(['Before']);
});

test('a later change stays queued without a failed attempt', async ({ server, phone }) => {
  await createTasksAroundExpiry(server, phone);

  await syncClients(phone);

  expect(await listRows(phone, 'syncOps')).toMatchObject([
    { attempts: 0, payload: { fields: { title: 'After' } } },
  ]);
});

test('a held change uploads after a purchase', async ({ server, user, phone, laptop }) => {
  await createTasksAroundExpiry(server, phone);
  await syncClients(phone);
  await buyMonthlyPlan(server, user);
  await refreshSubscription(phone, phone.api);

  await syncClients(phone, laptop);

  expect(await listTitles(laptop)).toEqual(['After', 'Before']);
});

test('settings sync while other changes are held', async ({ server, phone, laptop }) => {
  await createTasksAroundExpiry(server, phone);
  await updateSettings(phone, { morningSummaryTime: '06:00' });

  await syncClients(phone, laptop);

  expect(await getSettings(laptop)).toMatchObject({ morningSummaryTime: '06:00' });
});
