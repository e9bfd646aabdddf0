import { expect } from '@playwright/test';
import { addLogEntry, signIn, test } from './fixtures.ts';

test('a log entry is present after a reload', async ({ page }) => {
  await signIn(page);
  await addLogEntry(page, 'called the landlord');

  await page.reload();

  await expect(page.getByText('called the landlord')).toBeVisible();
});

test('a signed-in app opens and saves while the API is unreachable', async ({ page, context }) => {
  await signIn(page);
  await context.route('**/api/**', (route) => route.abort());
  await page.reload();
  await addLogEntry(page, 'wrote this offline');

  await page.reload();

  await expect(page.getByText('wrote this offline')).toBeVisible();
});

test('two tabs that write at the same time both show every entry', async ({ page, context }) => {
  await signIn(page);
  await context.route('**/api/**', (route) => route.abort());
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByText('Nothing logged').waitFor();

  for (const index of [1, 2, 3]) {
    await Promise.all([addLogEntry(page, `entry a${index}`), addLogEntry(secondPage, `entry b${index}`)]);
  }

  await expect(page.getByRole('button', { name: /entry [ab]\d/ })).toHaveCount(6);
  await expect(secondPage.getByRole('button', { name: /entry [ab]\d/ })).toHaveCount(6);
});

test('signing out in one tab signs out the other', async ({ page, context }) => {
  await signIn(page);
  const secondPage = await context.newPage();
  secondPage.on('dialog', (dialog) => dialog.accept());
  await secondPage.goto('/settings');

  await secondPage.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('scripts cannot read the session token', async ({ page, context }) => {
  await signIn(page);

  const [cookie] = await context.cookies();

  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toContain(
    cookie.value,
  );
});
