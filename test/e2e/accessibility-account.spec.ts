import { expectNoViolations } from './expect-no-violations.ts';
import { signIn, submitSignIn, test } from './fixtures.ts';

test('Onboarding has no axe violations', async ({ page }) => {
  await submitSignIn(page);
  await page.getByRole('button', { name: 'Connect Google' }).waitFor();

  await expectNoViolations(page);
});

for (const [url, loadedText] of [
  ['/paywall', 'Subscribe on your phone'],
  ['/settings/time-zone', 'Set automatically'],
  ['/settings/sign-in-methods', 'Continue with Apple'],
  ['/settings/delete-account', 'Delete my account'],
]) {
  test(`${url} has no axe violations`, async ({ page }) => {
    await signIn(page);
    await page.goto(url);
    await page.getByText(loadedText).waitFor();

    await expectNoViolations(page);
  });
}
