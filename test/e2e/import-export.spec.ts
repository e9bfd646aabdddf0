import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { addLogEntry, signIn, test } from './fixtures.ts';
import { confirmImport, previewImport } from './import-actions.ts';

function writeInputFile(relativePath, text) {
  const path = test.info().outputPath(relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, text);
  return path;
}

function writeVault() {
  writeInputFile('Vault/Daily/Trip.md', '---\ntags: [travel]\n---\nPack bags');
  return dirname(writeInputFile('Vault/Plan.md', 'Water the plants'));
}

/** Exports while offline and returns the path of the download. */
async function downloadExport(page) {
  await page.goto('/settings');
  const exportButton = page.getByRole('button', { name: 'Export .zip' });
  await exportButton.waitFor();
  await page.context().setOffline(true);
  const [download] = await Promise.all([page.waitForEvent('download'), exportButton.click()]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  await page.context().setOffline(false);
  return path;
}

test('acceptance check 8: a second import of a directory marks every item as a duplicate', async ({
  page,
}) => {
  const vault = writeVault();
  await signIn(page);
  await previewImport(page, 'markdown', 'Choose a folder', vault);
  await confirmImport(page, 'Added 2 notes');

  await previewImport(page, 'markdown', 'Choose a folder', vault);

  await expect(page.getByText('duplicate, will skip')).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Import \d/ })).toHaveCount(0);
});

test('Done opens the imported notes', async ({ page }) => {
  await signIn(page);
  await previewImport(page, 'markdown', 'Choose a folder', writeVault());
  await confirmImport(page, 'Added 2 notes');

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page).toHaveURL('/notes');
  await expect(page.getByText('Water the plants')).toBeVisible();
});

test('acceptance check 12: the download has one .md file per note and a tasks file', async ({ page }) => {
  await signIn(page);
  await previewImport(page, 'markdown', 'Choose a folder', writeVault());
  await confirmImport(page, 'Added 2 notes');

  const entries = unzipSync(readFileSync(await downloadExport(page)));

  expect(Object.keys(entries).sort()).toEqual(['notes/Plan.md', 'notes/Trip.md', 'tasks.json']);
});

test('an export restores the log and the tasks in another account', async ({ page, browser, baseURL }) => {
  await signIn(page);
  await addLogEntry(page, 'called the landlord');
  await previewImport(
    page,
    'todoist',
    'Choose files',
    writeInputFile('Home.csv', 'TYPE,CONTENT,DATE\ntask,Pay rent,today'),
  );
  await confirmImport(page, 'Added 1 task');
  const archivePath = await downloadExport(page);
  const otherPage = await browser.newPage({ baseURL });
  await signIn(otherPage);

  await previewImport(otherPage, 'export', 'Choose files', archivePath);
  await confirmImport(otherPage, 'Added 1 note and 1 task');
  await otherPage.goto('/');

  await expect(otherPage.getByText('called the landlord')).toBeVisible();
  await expect(otherPage.getByText('Pay rent')).toBeVisible();
});
