import { expectNoViolations } from './expect-no-violations.ts';
import { addLogEntry, signIn, test } from './fixtures.ts';

test('Sign-in has no axe violations', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();

  await expectNoViolations(page);
});

test('Today has no axe violations', async ({ page }) => {
  await signIn(page);
  await addLogEntry(page, 'called the landlord');

  await expectNoViolations(page);
});

test('a sheet has no axe violations', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Go to date' }).click();

  await expectNoViolations(page);
});

test('a second tab has no axe violations', async ({ page }) => {
  await signIn(page);
  await page.getByRole('tab', { name: 'Tasks' }).click();

  await expectNoViolations(page);
});

test('Settings has no axe violations', async ({ page }) => {
  await signIn(page);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();

  await expectNoViolations(page);
});
