import { expect } from '@playwright/test';
import { join } from 'node:path';
import { readBackupFiles } from '../backup/read-backup-files.ts';
import { addLogEntry, signIn, test } from './fixtures.ts';

test('turning backup on writes the notes to the drive and shows the time', async ({ page, server }) => {
  await signIn(page);
  const pushResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('Water the plants') ?? false,
  );
  await addLogEntry(page, 'Water the plants');
  await pushResponse;
  await page.goto('/settings');

  await page.getByRole('switch', { name: 'Back up to Google Drive' }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(page.getByText(/^Today, \d/)).toBeVisible();
  const files = readBackupFiles(join('dev/server/.data', server.databaseName));
  expect(Object.values(files)).toEqual([expect.stringContaining('Water the plants')]);
});

test('a connected Todoist account is imported after the consent page reloads the app', async ({ page }) => {
  await signIn(page);
  await page.goto('/import?source=todoist');

  await page.getByRole('button', { name: /^Connect Todoist/ }).click();
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await page.getByRole('button', { name: 'Import 2 items' }).click();

  await expect(page.getByText('Added 2 tasks')).toBeVisible();
});
