import { expect } from '@playwright/test';
import { addLogEntry, signIn, test } from './fixtures.ts';
import { copyMarkdown, createNote, getEditor, tapButton } from './note-actions.ts';

test("acceptance check 6: search finds today's log, which has both time-stamped entries", async ({
  page,
}) => {
  await signIn(page);
  await addLogEntry(page, 'met at the café');
  await addLogEntry(page, '明天开会讨论API预算');

  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('cafe 开会 api');
  await page.getByRole('button', { name: /Log · Today/ }).tap();

  expect(await copyMarkdown(page)).toMatch(
    /^- \d\d:\d\d met at the café\n- \d\d:\d\d 明天开会讨论API预算\n$/,
  );
});

test('a result opens its note at the matching line', async ({ page }) => {
  await signIn(page);
  await createNote(page, 'Trip plan', `${'Another line\n'.repeat(300)}The hotel is 100% booked`);
  await page.goBack();

  await page.getByRole('searchbox').fill('hotel 100%');
  await page.getByRole('button', { name: /100% booked/ }).tap();

  await expect(getEditor(page).locator('[aria-current]', { hasText: 'The hotel' })).toBeInViewport();
});
