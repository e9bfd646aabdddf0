import { expectNoViolations } from './expect-no-violations.ts';
import { signIn, test } from './fixtures.ts';
import { confirmImport, previewImport } from './import-actions.ts';

const FILES = Object.entries({
  'Plan.md': 'Water the plants',
  'Trip.md': '![](map.png)',
  'Damaged.zip': 'not an archive',
}).map(([name, text]) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) }));

test.beforeEach(({ page }) => signIn(page));

test('the sources and their instructions have no axe violations', async ({ page }) => {
  await page.goto('/import');
  const sourceButton = page.getByRole('button', { name: /^Markdown/ });
  await sourceButton.waitFor();
  await expectNoViolations(page);

  await sourceButton.click();
  await page.getByRole('button', { name: 'Choose files' }).waitFor();
  await expectNoViolations(page);
});

test('the preview and the summary have no axe violations', async ({ page }) => {
  await previewImport(page, 'markdown', 'Choose files', FILES);
  await page.getByRole('checkbox', { name: 'Plan' }).waitFor();
  await expectNoViolations(page);

  await confirmImport(page, 'Added 2 notes');
  await expectNoViolations(page);
});
