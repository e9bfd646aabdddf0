import { expectNoViolations } from './expect-no-violations.ts';
import { signIn, test } from './fixtures.ts';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.goto('/tasks');
  await page.getByLabel('New task').fill('pack every friday at 9am !3');
  await page.getByLabel('New task').press('Enter');
  await page.getByRole('button', { name: 'pack' }).waitFor();
});

test('Tasks with quick-add chips has no violations', async ({ page }) => {
  await page.getByLabel('New task').fill('pay rent friday at 9am @home');

  await expectNoViolations(page);
});

test('a multi-selection has no violations', async ({ page }) => {
  await page.getByRole('button', { name: 'More task options' }).click();
  await page.getByRole('button', { name: 'Select tasks' }).click();
  await page.getByRole('checkbox', { name: 'Select pack' }).click();

  await expectNoViolations(page);
});

test('Task detail has no violations', async ({ page }) => {
  await page.getByRole('button', { name: 'pack' }).click();
  await page.getByLabel('New step').pressSequentially('socks\nhat\n');
  await page.getByLabel('Step 2').waitFor();

  await expectNoViolations(page);
});

test('the repeat editor has no violations', async ({ page }) => {
  await page.getByRole('button', { name: 'pack' }).click();
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('dialog').waitFor();

  await expectNoViolations(page);
});
