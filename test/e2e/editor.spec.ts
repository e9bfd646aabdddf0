import { expect } from '@playwright/test';
import { signIn, test } from './fixtures.ts';
import { copyMarkdown, createNote, getEditor, pasteText, tapButton } from './note-actions.ts';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await createNote(page, 'Trip plan');
});

test('markup is visible at the cursor and hidden away from it', async ({ page }) => {
  await page.keyboard.type('## Go to **Lisbon**');
  await expect(getEditor(page)).toHaveText('## Go to **Lisbon**');

  await page.keyboard.press('Enter');

  await expect(getEditor(page)).toHaveText('Go to Lisbon');
});

test('Enter continues a list or a quote, and ends it on an empty item', async ({ page }) => {
  await page.keyboard.type('* a\nb\n\n9. c\nd\n\n- [x] e\nf\n\n> g\nh\n\nend');

  expect(await copyMarkdown(page)).toBe('* a\n* b\n9. c\n10. d\n- [x] e\n- [ ] f\n> g\n> h\nend');
});

test('an item inserted into a numbered list renumbers the rest', async ({ page }) => {
  await pasteText(page, '1. a\n2. c');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('\nb');

  expect(await copyMarkdown(page)).toBe('1. a\n2. b\n3. c');
});

test('a tap toggles a checkbox without opening the keyboard', async ({ page }) => {
  await pasteText(page, '- [ ] tickets\n- [ ] hotel');
  await tapButton(page, 'Done');

  await page.getByRole('checkbox', { name: 'hotel' }).tap();

  await expect(page.getByRole('checkbox', { name: 'hotel' })).toBeChecked();
  await expect(getEditor(page)).not.toBeFocused();
});

test('the toolbar formats text while it is typed', async ({ page }) => {
  for (const [button, text] of [
    ['Heading', 'Plan\n'],
    ['Checklist', 'ask '],
    ['Bold', 'very late'],
    ['Bold', ' now\n'],
    ['Indent', 'nested'],
  ]) {
    await tapButton(page, button);
    await page.keyboard.type(text);
  }

  expect(await copyMarkdown(page)).toBe('# Plan\n- [ ] ask **very late** now\n    - [ ] nested');
});

test('Undo reverts the last edit', async ({ page }) => {
  await page.keyboard.type('keep');
  await pasteText(page, ' discard');

  await tapButton(page, 'Undo');

  expect(await copyMarkdown(page)).toBe('keep');
});

test('HTML and javascript: links stay inert text', async ({ page }) => {
  const text =
    '<img src=x onerror=alert(1)> <script>alert(1)</script> [tap](javascript:alert(1)) <javascript:alert(1)>';

  await pasteText(page, `${text}\n`);

  await expect(getEditor(page)).toHaveText(text);
  await expect(getEditor(page).locator('a, script, img[src], [role=link]')).toHaveCount(0);
});

test('a paste past 2 MB is refused and the note is unchanged', async ({ page }) => {
  await page.keyboard.type('keep this');
  await page.keyboard.press('ControlOrMeta+a');

  await pasteText(page, 'é'.repeat(1024 * 1024 + 1));

  await expect(page.getByRole('alert')).toContainText('2 MB');
  expect(await copyMarkdown(page)).toBe('keep this');
});

test('a line keeps its task link through typing, Enter and a join', async ({ page }) => {
  await page.keyboard.type('Book');
  await tapButton(page, 'Make task');

  await page.keyboard.press('End');
  await page.keyboard.type(' the\n');
  await page.keyboard.press('Backspace');
  await page.keyboard.type(' hotel\nnext');

  expect(await copyMarkdown(page)).toMatch(/^Book the hotel \^[a-z0-9]{6}\nnext$/);
});

test('a copy of a line does not share its task link', async ({ page }) => {
  await page.keyboard.type('Book');
  await tapButton(page, 'Make task');
  const line = await copyMarkdown(page);

  await pasteText(page, `${line}\n`);
  await pasteText(page, line);

  expect(await copyMarkdown(page)).toMatch(/^Book \^[a-z0-9]{6}\nBook$/);
});

test('Make task on an empty line leaves no link glyph', async ({ page }) => {
  await page.keyboard.type('- ');

  await tapButton(page, 'Make task');

  await expect(page.getByRole('alert')).toHaveText('Write the task on this line first.');
  expect(await copyMarkdown(page)).toBe('- ');
});

test('text typed just before going back is stored exactly', async ({ page }) => {
  await page.keyboard.type('bring  __keys__ \\* 2 ^100000');

  await page.goBack();
  await page.getByRole('button', { name: /Trip plan.*keys/ }).tap();

  expect(await copyMarkdown(page)).toBe('bring  __keys__ \\* 2 ^100000');
});

test('the editor follows dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(getEditor(page)).toHaveCSS('color', 'rgb(242, 241, 245)');
});
