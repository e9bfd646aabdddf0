import { expect } from '@playwright/test';
import { postNotification } from '../subscriptions/subscription-api.ts';
import { addLogEntry, signIn, test } from './fixtures.ts';

const EIGHT_DAYS_MS = 8 * 24 * 60 * 60 * 1000;

async function endTrial(page) {
  await page.clock.setSystemTime(Date.now() + EIGHT_DAYS_MS);
  await page.reload();
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
}

test('an edit after the trial leads to the paywall, which says where to subscribe', async ({ page }) => {
  await signIn(page);
  await endTrial(page);

  await page.getByLabel('Log entry').fill('called the landlord');
  await page.getByLabel('Log entry').press('Enter');

  await expect(page.getByText('Subscribe on your phone')).toBeVisible();
});

test('an expired account can search', async ({ page }) => {
  await signIn(page);
  await addLogEntry(page, 'called the landlord');
  await endTrial(page);

  await page.goto('/search');
  await page.getByPlaceholder(/Search/).fill('landlord');

  await expect(page.getByRole('button', { name: /called the landlord/ })).toBeVisible();
});

test('an expired account can export', async ({ page }) => {
  await signIn(page);
  await endTrial(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Export \.zip/ }).click();

  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

test('a purchase on a phone reaches an open browser', async ({ page, server, request }) => {
  const { accountId } = await server.signIn({ accountName: await signIn(page) });
  await page.goto('/paywall');
  await expect(page.getByRole('heading', { name: '7 days left in your trial' })).toBeVisible();

  const response = await request.post('/dev/store/purchases', {
    data: { accountId, productId: 'planner.yearly' },
  });
  await postNotification(server, 'appStore', { purchaseId: await response.text() });

  await expect(page.getByRole('heading', { name: 'Yearly subscription' })).toBeVisible();
});
