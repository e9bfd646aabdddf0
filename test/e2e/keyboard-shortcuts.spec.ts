import { expect } from '@playwright/test';
import { signIn, test } from './fixtures.ts';

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false });

test('T focuses the new task field from another screen', async ({ page }) => {
  await signIn(page);
  await page.keyboard.press('3');
  await page.getByRole('heading', { name: 'Notes', exact: true }).waitFor();

  await page.keyboard.press('t');

  await expect(page.getByRole('textbox', { name: 'New task' })).toBeFocused();
});

test('L focuses the log field', async ({ page }) => {
  await signIn(page);

  await page.keyboard.press('l');

  await expect(page.getByLabel('Log entry')).toBeFocused();
});

test('shortcut keys typed in a field are text', async ({ page }) => {
  await signIn(page);

  await page.getByLabel('Log entry').pressSequentially('tn 1/2?');

  await expect(page.getByLabel('Log entry')).toHaveValue('tn 1/2?');
});

test('? lists the shortcuts', async ({ page }) => {
  await signIn(page);

  await page.keyboard.press('?');

  await expect(page.getByRole('heading', { name: 'Keyboard shortcuts' })).toBeVisible();
});
