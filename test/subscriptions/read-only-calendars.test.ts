import { deleteEvent, updateEvent } from '@planner/core/calendar/edit-events';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { refreshSubscription } from '@planner/core/subscriptions/cached-subscription';
import { SubscriptionRequiredError } from '@planner/core/subscriptions/read-only';
import { DAY_MS, MINUTE_MS } from '@planner/core/time/durations';
import { createConnectedDevice, listDay } from '../calendars/calendar-device.ts';
import { startTestServer } from '../support/start-test-server.ts';
import { buyMonthlyPlan } from './subscription-api.ts';

let server;
let device, event, objects;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ device, event, objects } = await createConnectedDevice(server));
});
afterAll(() => server.close());

const renameEvent = () => updateEvent(device, event.id, { title: 'Orthodontist' });
const pushChanges = () => pushCalendarChanges(device, { api: device.api });

function endTrial() {
  server.clock.advanceTime(8 * DAY_MS);
  device.clock.advanceTime(8 * DAY_MS);
}

test('a device that knows of the expiry refuses an event change', async () => {
  endTrial();
  await refreshSubscription(device, device.api);

  await expect(deleteEvent(device, event.id)).rejects.toThrow(SubscriptionRequiredError);
});

test('an event change made before the expiry reaches the provider after it', async () => {
  await renameEvent();
  endTrial();

  await pushChanges();

  expect(objects.dentist).toContain('Orthodontist');
});

test('an event change made after the expiry stays on the device', async () => {
  endTrial();
  await renameEvent();

  await pushChanges();

  expect(objects.dentist).not.toContain('Orthodontist');
  expect(await listDay(device)).toMatchObject([{ title: 'Orthodontist', isPending: true }]);
});

test('a held event change uploads after a purchase', async () => {
  endTrial();
  await renameEvent();
  await pushChanges();
  await buyMonthlyPlan(server, device);
  device.clock.advanceTime(MINUTE_MS);

  await pushChanges();

  expect(objects.dentist).toContain('Orthodontist');
});
