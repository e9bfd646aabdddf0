import { expectNoViolations } from './expect-no-violations.ts';
import { signIn, test } from './fixtures.ts';
import { createNote, getEditor, tapButton } from './note-actions.ts';

const BODY = '## Plan #travel\n> See [[Cafés]]\n```\ncode\n```\n- [x] Tickets\n- [ ] Book the **hotel**';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createNote(page, 'Trip plan', BODY);
});

test('the editor with a task link and an open completion list', async ({ page }) => {
  await tapButton(page, 'Make task');
  await page.keyboard.type(' [[tr');
  await page.getByRole('option').waitFor();

  await expectNoViolations(page);
});

test('the Notes page with a search result', async ({ page }) => {
  await page.goBack();
  await page.getByRole('searchbox').fill('hotel');
  await page.getByTestId('search-match').waitFor();

  await expectNoViolations(page);
});

test('an earlier version of a note', async ({ page }) => {
  await page.goBack();
  await page.getByRole('button', { name: /Trip plan.*Tickets/ }).tap();
  await getEditor(page).press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await tapButton(page, 'Note actions');
  await tapButton(page, 'Version history');
  await page.getByRole('button', { name: /characters/ }).tap();
  await page.getByRole('button', { name: 'Restore this version' }).waitFor();

  await expectNoViolations(page);
});
