import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { addLogEntry, signIn, test } from './fixtures.ts';

async function continueWithApple(page, accountName) {
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await page.getByLabel('Account name').fill(accountName);
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function linkApple(page, accountName) {
  await page.goto('/settings/sign-in-methods');
  await continueWithApple(page, accountName);
}

async function deleteAccount(page) {
  await page.goto('/settings/delete-account');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account was deleted.')).toBeVisible();
}

let otherPage;
test.beforeEach(async ({ browser }) => {
  otherPage = await browser.newPage();
});
test.afterEach(() => otherPage.close());

test('a linked provider opens the same planner on another device', async ({ page }) => {
  const appleName = randomUUID();
  await signIn(page);
  await addLogEntry(page, 'called the landlord');
  await linkApple(page, appleName);
  await expect(page.getByText(/^Linked/)).toBeVisible();

  await otherPage.goto('/');
  await continueWithApple(otherPage, appleName);

  await expect(otherPage.getByRole('button', { name: '— called the landlord' })).toBeVisible();
});

test('an identity that has its own account is explained', async ({ page }) => {
  const appleName = randomUUID();
  await signIn(otherPage);
  await linkApple(otherPage, appleName);
  await expect(otherPage.getByText(/^Linked/)).toBeVisible();
  await signIn(page);

  await linkApple(page, appleName);

  await expect(page.getByText(/already has its own planner/)).toBeVisible();
});

test('deletion reaches another open device', async ({ page }) => {
  await signIn(otherPage, await signIn(page));

  await deleteAccount(page);

  await expect(otherPage.getByText('Your previous account no longer exists')).toBeVisible();
});

test("deletion leaves no text in the browser's files", async ({ page }) => {
  const hasStoredText = () =>
    page.evaluate(async () => {
      async function readText(handle) {
        if (handle.kind === 'file') {
          return (await handle.getFile()).text();
        }
        return (await Array.fromAsync(handle.values(), readText)).join();
      }
      return (await readText(await navigator.storage.getDirectory())).includes('landlord');
    });
  await signIn(page);
  await addLogEntry(page, 'called the landlord');
  await expect(async () => expect(await hasStoredText()).toBe(true)).toPass();

  await deleteAccount(page);

  await expect(async () => expect(await hasStoredText()).toBe(false)).toPass();
});

test('an offline sign-out ends the session at the next page load', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.context().setOffline(true);
  page.once('dialog', (dialog) => dialog.accept());
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/api/auth/session'),
  );
  await page.getByRole('button', { name: 'Sign out' }).click();
  await failedRequest;

  await page.context().setOffline(false);
  await page.reload();

  await expect.poll(() => page.context().cookies()).toEqual([]);
});
