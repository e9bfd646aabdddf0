import { createTestContext } from '@planner/test/create-test-context';
import {
  EXPIRED_TRIAL,
  MONTHLY_SUBSCRIPTION,
  NO_SUBSCRIPTION,
  TRIAL,
} from '@planner/test/test-subscriptions';
import { updateEntity } from '../database/write-entities.ts';
import { applyDeviceTimeZone } from '../settings/apply-device-time-zone.ts';
import { getSettings } from '../settings/get-settings.ts';
import { updateSettings } from '../settings/update-settings.ts';
import { createTask } from '../tasks/create-task.ts';
import { getTask } from '../tasks/get-task.ts';
import { cacheSubscription, getCachedSubscription, refreshSubscription } from './cached-subscription.ts';
import { SubscriptionRequiredError } from './read-only.ts';

async function createContext(subscription, now = undefined) {
  const context = await createTestContext({ now });
  await cacheSubscription(context, subscription);
  return context;
}

test('a device without a cached subscription can edit', async () => {
  const context = await createTestContext();

  expect(await createTask(context, { title: 'Pay rent' })).toMatchObject({ title: 'Pay rent' });
});

test.each([
  ['in the last second of its trial', TRIAL, '2027-03-13T08:59:59Z'],
  ['with a subscription', MONTHLY_SUBSCRIPTION, '2027-03-20T00:00:00Z'],
  ['in a grace period', { ...MONTHLY_SUBSCRIPTION, state: 'grace' }, '2027-04-07T00:00:00Z'],
  ['that is offline two weeks past its renewal date', MONTHLY_SUBSCRIPTION, '2027-04-22T09:00:00Z'],
])('an account %s can edit', async (_description, subscription, now) => {
  const context = await createContext(subscription, now);

  expect(await createTask(context, { title: 'Pay rent' })).toMatchObject({ title: 'Pay rent' });
});

test.each([
  ['that has not started its trial', NO_SUBSCRIPTION, '2027-03-08T00:00:00Z'],
  ['whose trial ended offline', TRIAL, '2027-03-13T09:00:00Z'],
  ['that is expired and has its clock set back', EXPIRED_TRIAL, '2027-02-01T00:00:00Z'],
  [
    'whose canceled subscription ended offline',
    { ...MONTHLY_SUBSCRIPTION, isAutoRenewing: false },
    '2027-04-08T09:00:00Z',
  ],
  ['that is offline 30 days past its renewal date', MONTHLY_SUBSCRIPTION, '2027-05-08T09:00:00Z'],
])('an account %s cannot edit', async (_description, subscription, now) => {
  const context = await createContext(subscription, now);

  await expect(createTask(context, { title: 'Pay rent' })).rejects.toThrow(SubscriptionRequiredError);
});

test('a refused update leaves the row unchanged', async () => {
  const context = await createTestContext();
  const task = await createTask(context, { title: 'Pay rent' });
  await cacheSubscription(context, EXPIRED_TRIAL);

  await expect(updateEntity(context, 'tasks', task.id, { title: 'Pay' })).rejects.toThrow(
    SubscriptionRequiredError,
  );

  expect(await getTask(context, task.id)).toMatchObject({ title: 'Pay rent' });
});

test('a read-only account can change its settings', async () => {
  const context = await createContext(EXPIRED_TRIAL);

  await updateSettings(context, { isMorningSummaryEnabled: false });

  expect(await getSettings(context)).toMatchObject({ isMorningSummaryEnabled: false });
});

test('a read-only account follows the device time zone', async () => {
  const context = await createContext(EXPIRED_TRIAL);

  await applyDeviceTimeZone(context, 'Asia/Tokyo');

  expect(await getSettings(context)).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('a slow refresh does not overwrite a purchase that was cached meanwhile', async () => {
  const context = await createContext(TRIAL);
  const api = { call: () => cacheSubscription(context, MONTHLY_SUBSCRIPTION).then(() => EXPIRED_TRIAL) };

  await refreshSubscription(context, api);

  expect(await getCachedSubscription(context)).toEqual(MONTHLY_SUBSCRIPTION);
});
