import { connectProvider, getButton } from './calendar-actions.ts';
import { expectNoViolations } from './expect-no-violations.ts';
import { signIn, test } from './fixtures.ts';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await connectProvider(page, 'Google');
  await getButton(page, /Stand-up/).waitFor();
});

for (const view of ['3 days', 'Month']) {
  test(`the ${view} view has no axe violations`, async ({ page }) => {
    await page.goto('/calendar');
    await page.getByRole('radio', { name: view }).click();
    await getButton(page, /Stand-up/)
      .first()
      .waitFor();

    await expectNoViolations(page);
  });
}

test('Event detail has no axe violations', async ({ page }) => {
  await getButton(page, /Stand-up/).click();
  await getButton(page, 'Delete event').waitFor();

  await expectNoViolations(page);
});

for (const [path, text] of [
  ['/event/edit', 'Description'],
  ['/settings/calendars', 'Holidays'],
  ['/settings/calendars-icloud', 'App-specific password'],
]) {
  test(`${path} has no axe violations`, async ({ page }) => {
    await page.goto(path);
    await page.getByText(text).last().waitFor();

    await expectNoViolations(page);
  });
}
