import { expect } from '@playwright/test';
import { signIn, test } from './fixtures.ts';

const MINUTE_MS = 60_000;

test.use({ permissions: ['notifications'] });

function listNotifications(page) {
  return page.evaluate(async () => {
    const notifications = await (await navigator.serviceWorker.ready).getNotifications();
    return notifications.map(({ title, actions }) => ({
      title,
      actions: actions.map((action) => action.title),
    }));
  });
}

/** Runs the page's clock forward until a notification appears. Returns the elapsed minutes. */
async function advanceUntilNotified(page) {
  let elapsedMinutes = 0;
  await expect(async () => {
    await page.clock.fastForward(MINUTE_MS);
    elapsedMinutes++;
    await expect.poll(() => listNotifications(page), { timeout: 500 }).not.toEqual([]);
  }).toPass({ intervals: [0] });
  return elapsedMinutes;
}

/** Playwright cannot click a system notification, so the event is dispatched in the service worker. */
async function clickNotification(page, action) {
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async (action) => {
    const [notification] = await self.registration.getNotifications();
    const event = new NotificationEvent('notificationclick', { notification, action });
    self.dispatchEvent(Object.assign(event, { waitUntil: () => {} }));
  }, action);
}

async function showReminder(page) {
  await page.clock.install();
  await signIn(page);
  await page.goto('/tasks');
  await page.getByLabel('New task').fill('Pay rent in 15 minutes');
  await page.getByLabel('New task').press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Pay rent' })).toBeVisible();
  await advanceUntilNotified(page);
}

test('a reminder appears with Snooze and Done', async ({ page }) => {
  await showReminder(page);

  expect(await listNotifications(page)).toEqual([{ title: 'Pay rent', actions: ['Snooze 10 min', 'Done'] }]);
});

test('Snooze shows the reminder again, no sooner than 10 minutes later', async ({ page }) => {
  await showReminder(page);

  await clickNotification(page, 'snooze');
  await expect(page.getByText('Snoozed for 10 minutes')).toBeVisible();

  expect(await advanceUntilNotified(page)).toBeGreaterThanOrEqual(10);
});

test('Done while the app is closed completes the task when it opens', async ({ page }) => {
  await showReminder(page);
  await page.goto('about:blank');

  await clickNotification(page, 'done');
  await page.goto('/tasks');

  await expect(page.getByText('Task completed')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Pay rent', checked: false })).toBeHidden();
});

test('a click on a reminder opens the task', async ({ page }) => {
  await showReminder(page);

  await clickNotification(page, '');

  await expect(page).toHaveURL(/\/task\/[\w-]{36}$/);
});

test('a Web Push message is shown', async ({ page, context, server }) => {
  await page.goto('/');
  await page.evaluate(() => navigator.serviceWorker.ready);
  const devTools = await context.newCDPSession(page);
  const registrationUpdate = new Promise((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', resolve),
  );
  await devTools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await registrationUpdate).registrations;
  const data = JSON.stringify({
    id: 'summary:2027-03-08',
    title: 'Today: 1 event, 2 tasks',
    body: 'Dentist',
  });

  await devTools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data });

  await expect
    .poll(() => listNotifications(page))
    .toEqual([{ title: 'Today: 1 event, 2 tasks', actions: [] }]);
});
