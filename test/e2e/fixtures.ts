import { test as baseTest, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { startServerProcess } from '../support/start-server-process.ts';

export const WEB_DIRECTORY = resolve('apps/mobile/dist');

/** Each worker has a server with the dev fakes, which also serves the production web export. */
export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startServerProcess({ webDirectory: WEB_DIRECTORY });
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
});

/** Signs in through the local identity provider. A new account then sees Onboarding. */
export async function submitSignIn(page, accountName = randomUUID()) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByLabel('Account name').fill(accountName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Signs in, skips Onboarding, which starts the trial, and waits for Today. Returns the account name. */
export async function signIn(page, accountName = randomUUID()) {
  await submitSignIn(page, accountName);
  const todayHeading = page.getByRole('heading', { name: 'Today', exact: true });
  const skipButton = page.getByRole('button', { name: 'Skip all' });
  await todayHeading.or(skipButton).waitFor();
  if (await skipButton.isVisible()) {
    await skipButton.click();
  }
  await todayHeading.waitFor();
  return accountName;
}

export async function addLogEntry(page, text) {
  await page.getByLabel('Log entry').fill(text);
  await page.getByLabel('Log entry').press('Enter');
  await expect(page.getByRole('button', { name: `— ${text}` })).toBeVisible();
}
