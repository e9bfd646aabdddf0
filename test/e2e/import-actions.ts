import { expect } from '@playwright/test';

/** `files` is anything that Playwright's FileChooser.setFiles accepts. */
export async function previewImport(page, source, buttonName, files) {
  await page.goto(`/import?source=${source}`);
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}

export async function confirmImport(page, expectedSummary) {
  await page.getByRole('button', { name: /^Import \d/ }).click();
  await expect(page.getByText(expectedSummary)).toBeVisible();
}
