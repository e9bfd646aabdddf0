import { expect } from '@playwright/test';
import { addLogEntry, signIn, test } from './fixtures.ts';
import { copyMarkdown, tapButton } from './note-actions.ts';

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
