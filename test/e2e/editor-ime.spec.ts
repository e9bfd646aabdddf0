import { devices, expect } from '@playwright/test';
import { addLogEntry, signIn, test } from './fixtures.ts';
import { copyMarkdown, createNote, getEditor, tapButton } from './note-actions.ts';

// CodeMirror selects its Android input handling by user agent.
test.use({ userAgent: devices['Pixel 7'].userAgent });

let session;
test.beforeEach(async ({ page, context }) => {
  await signIn(page);
  session = await context.newCDPSession(page);
});

/** Composes `word` letter by letter, as a predictive keyboard does, and leaves the composition open. */
async function composeWord(word) {
  for (let length = 1; length <= word.length; length++) {
    const text = word.slice(0, length);
    await session.send('Input.imeSetComposition', { text, selectionStart: length, selectionEnd: length });
  }
}

function commitText(text) {
  return session.send('Input.insertText', { text });
}

for (const prefix of ['**Today**\n', '- [ ] ']) {
  test(`predicted words after ${JSON.stringify(prefix)} are exact and leave the cursor at the end`, async ({
    page,
  }) => {
    await createNote(page, 'Errands', prefix);

    for (const [typedText, predictedText] of [
      ['cal', 'call '],
      ['teh', 'the '],
      ['ba', 'bank'],
    ]) {
      await composeWord(typedText);
      await commitText(predictedText);
    }
    await commitText('.');

    expect(await copyMarkdown(page)).toBe(`${prefix}call the bank.`);
  });
}

test('a composition before a link glyph keeps the link', async ({ page }) => {
  await createNote(page, 'Errands', '- [ ] 明天');
  await tapButton(page, 'Make task');

  await composeWord('kaihui');
  await commitText('开会');

  expect(await copyMarkdown(page)).toMatch(/^- \[ \] 明天开会 \^[a-z0-9]{6}$/);
});

test('a word that is still being composed is saved on going back', async ({ page }) => {
  await createNote(page, 'Errands', 'bring ');

  await composeWord('keys');
  await page.goBack();

  await expect(page.getByRole('button', { name: /bring keys/ })).toBeVisible();
});

test('a log entry that arrives during a composition merges without moving the cursor', async ({
  page,
  context,
}) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await addLogEntry(page, 'first');
  await page.getByRole('button', { name: '— first' }).tap();
  await getEditor(page).getByText('first').tap();
  await commitText(' ');
  await composeWord('ent');

  await addLogEntry(secondPage, 'second');
  await expect(getEditor(page)).toContainText('second');
  await commitText('entry');

  expect(await copyMarkdown(page)).toMatch(/^- \d\d:\d\d first entry\n- \d\d:\d\d second\n$/);
});
