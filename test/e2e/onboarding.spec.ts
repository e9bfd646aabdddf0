import { expect } from '@playwright/test';
import { signIn, submitSignIn, test } from './fixtures.ts';

test('a new account goes through three steps to Today', async ({ page }) => {
  await submitSignIn(page);

  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('heading', { name: 'Get reminded in time' })).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Start free trial' }).click();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
});

test('Onboarding continues after the redirect from a calendar provider', async ({ page }) => {
  await submitSignIn(page);

  await page.getByRole('button', { name: 'Connect Google' }).click();
  await page.getByLabel('Email').fill('onboarding@example.com');
  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByRole('heading', { name: 'Connect your calendars' })).toBeVisible();
  await expect(page.getByRole('button', { name: /onboarding@example.com/ })).toBeVisible();
});

test('a page load keeps the current step', async ({ page }) => {
  await submitSignIn(page);
  await page.getByRole('button', { name: 'Next' }).click();
  await page.waitForURL(/step=1/);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Get reminded in time' })).toBeVisible();
});

test('an existing account goes straight to Today in another browser', async ({ page, browser }) => {
  const accountName = await signIn(page);
  const secondPage = await browser.newPage();

  await submitSignIn(secondPage, accountName);

  await expect(secondPage.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await secondPage.close();
});
