import { expect } from '@playwright/test';
import { addLogEntry, signIn, test as baseTest } from './fixtures.ts';
import { createNote, getEditor, tapButton } from './note-actions.ts';

/** `page` and `secondPage` are signed in to one account in separate browser contexts. */
const test = baseTest.extend({
  secondPage: async ({ page, browser }, use) => {
    const secondContext = await browser.newContext();
    const secondPage = await secondContext.newPage();
    await signIn(secondPage, await signIn(page));
    await use(secondPage);
    await secondContext.close();
  },
});

test('a note edit and a task made offline reach a second browser after reconnecting', async ({
  page,
  context,
  secondPage,
}) => {
  await createNote(page, 'Trip', 'Pack');
  await secondPage.getByRole('button', { name: /Trip/ }).tap();
  await expect(getEditor(secondPage)).toHaveText('Pack');
  await context.setOffline(true);
  await page.keyboard.type(' the charger');
  await page.goBack();
  await page.getByRole('tab', { name: 'Today' }).tap();
  await tapButton(page, 'Add task');
  await page.getByRole('textbox', { name: 'New task' }).fill('Water the ferns');
  await page.getByRole('textbox', { name: 'New task' }).press('Enter');
  await expect(page.getByText('Offline').filter({ visible: true }).first()).toBeVisible();

  await context.setOffline(false);

  await expect(getEditor(secondPage)).toHaveText('Pack the charger');
  await secondPage.goBack();
  await expect(secondPage.getByText('Water the ferns')).toBeVisible();
});

test('log entries from two offline browsers and a second tab each appear once everywhere', async ({
  page,
  context,
  secondPage,
}) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByLabel('Log entry')).toBeVisible();
  const pages = [page, secondTab, secondPage];
  for (const [index, currentPage] of pages.entries()) {
    await currentPage.context().setOffline(true);
    await addLogEntry(currentPage, `entry ${index}`);
  }

  await Promise.all([context.setOffline(false), secondPage.context().setOffline(false)]);

  for (const currentPage of pages) {
    await expect(currentPage.getByRole('button', { name: /— entry \d/ })).toHaveCount(3);
  }
});
