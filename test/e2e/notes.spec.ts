import { expect } from '@playwright/test';
import { signIn, test } from './fixtures.ts';
import { copyMarkdown, createNote, getEditor, pasteText, tapButton } from './note-actions.ts';

test('acceptance check 7: a task opens its note at its line, after lines above it changed', async ({
  page,
}) => {
  await signIn(page);
  await createNote(page, 'Trip plan', 'Intro\n- [ ] Book the hotel today');
  await tapButton(page, 'Make task');
  await page.keyboard.press('ControlOrMeta+Home');
  await pasteText(page, 'A new line above\n'.repeat(300));
  await page.goBack();
  await page.getByRole('tab', { name: 'Today' }).tap();

  await page.getByRole('button', { name: /^Book the hotel/ }).tap();
  await page.waitForURL(/task/);
  await page.getByRole('button', { name: /Trip plan/ }).tap();

  const targetLine = getEditor(page).locator('[aria-current]');
  await expect(targetLine).toHaveText('Book the hotel today');
  await expect(targetLine).toBeInViewport();
});

test('completing a task checks its line in the open note', async ({ page }) => {
  await signIn(page);
  await createNote(page, 'Trip plan', '- [ ] Book the hotel');
  await tapButton(page, 'Make task');
  await expect(page.getByRole('alert')).toHaveText('Task added');

  await page.getByRole('link', { name: 'Open task' }).tap();
  await page.waitForURL(/task/);
  await page.getByRole('checkbox').tap();
  await page.goBack();

  await expect(getEditor(page).getByRole('checkbox')).toBeChecked();
});

test('a completed [[link]] opens its note, which shows the backlink', async ({ page }) => {
  await signIn(page);
  await createNote(page, 'Restaurant list');
  await page.goBack();
  await createNote(page, 'Trip plan');

  await page.keyboard.type('See [[rest');
  await page.getByRole('option', { name: 'Restaurant list' }).tap();
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Restaurant list' }).tap();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Restaurant list');
  await expect(page.getByRole('button', { name: 'Trip plan' })).toBeVisible();
});

test('an edit from another device appears above the cursor without moving it', async ({ page, browser }) => {
  const accountName = await signIn(page);
  await createNote(page, 'Trip plan', 'first\nlast');
  const secondDevice = await browser.newPage();
  await signIn(secondDevice, accountName);
  await tapButton(secondDevice, 'Trip plan');
  await getEditor(secondDevice).getByText('first').tap();

  await secondDevice.keyboard.type('\nremote');
  await expect(getEditor(page)).toContainText('remote');
  await secondDevice.close();
  await page.keyboard.type(' word');

  expect(await copyMarkdown(page)).toBe('first\nremote\nlast word');
});

test('the first note opens after the browser has gone offline', async ({ page, context }) => {
  await signIn(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await createNote(page, 'Trip plan', 'written offline');

  await expect(getEditor(page)).toHaveText('written offline');
});
