import { expect } from '@playwright/test';

export function getEditor(page) {
  return page.getByRole('textbox', { name: 'Note text' });
}

export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).tap();
}

export function pasteText(page, text) {
  return getEditor(page).evaluate((element, pastedText) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/plain', pastedText);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, text);
}

/** Opens a new note from any tab, and leaves the cursor after `text`. */
export async function createNote(page, title, text = '') {
  await page.getByRole('tab', { name: 'Notes' }).tap();
  await tapButton(page, 'New note');
  await tapButton(page, 'Blank note');
  await getEditor(page).waitFor();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.keyboard.press('Enter');
  await expect(getEditor(page)).toBeFocused();
  await pasteText(page, text);
}

/** Returns the editor's Markdown by selecting and copying all of it. */
export async function copyMarkdown(page) {
  await getEditor(page).press('ControlOrMeta+a');
  return getEditor(page).evaluate((element) => {
    const clipboardData = new DataTransfer();
    element.dispatchEvent(new ClipboardEvent('copy', { clipboardData, bubbles: true, cancelable: true }));
    return clipboardData.getData('text/plain');
  });
}
