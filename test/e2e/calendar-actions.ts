import { randomUUID } from 'node:crypto';

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function pickValue(page, buttonName, value) {
  await getButton(page, buttonName).click();
  await page.getByRole('dialog').locator('input').fill(value);
  await getButton(page, 'Done').click();
}

export async function connectProvider(page, name) {
  await getButton(page, `Connect ${name}`).click();
  await page.getByLabel('Email address').fill(`${randomUUID()}@example.com`);
  await getButton(page, 'Allow').click();
}
