import { expect } from '@playwright/test';
import { signIn, test } from './fixtures.ts';

test.use({ timezoneId: 'UTC', locale: 'en-US' });

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the Fridays of the next ten weeks, from `dayOffset` days after the current date. */
function listFridays(dayOffset) {
  const dates = Array.from(
    { length: 70 },
    (_value, index) => new Date(Date.now() + (dayOffset + index) * DAY_MS),
  );
  return dates.filter((date) => date.getUTCDay() === 5);
}

function isLastOfMonth(date) {
  return new Date(date.getTime() + 7 * DAY_MS).getUTCMonth() !== date.getUTCMonth();
}

async function addTask(page, text) {
  await page.getByLabel('New task').fill(text);
  await page.getByLabel('New task').press('Enter');
}

/** Opens the task's date picker, which shows the due date in an absolute form. */
async function expectDueDate(page, title, date) {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(date.toISOString().slice(0, 10));
}

async function dragWithMouse(page, locator, deltaX, deltaY) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 15 });
  await page.mouse.up();
}

/** Puts a finger on the middle of `locator`. Playwright's own touch API can only tap. */
async function startTouch(page, locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendEvent = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (deltaX, deltaY) => ({ x: x + width / 2 + deltaX, y: y + height / 2 + deltaY });
  await sendEvent('touchStart', [getPoint(0, 0)]);
  return {
    moveTouch: (deltaX, deltaY) => sendEvent('touchMove', [getPoint(deltaX, deltaY)]),
    endTouch: () => sendEvent('touchEnd', []),
  };
}

async function dragWithFinger(page, locator, deltaX, deltaY) {
  const { moveTouch, endTouch } = await startTouch(page, locator);
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    await moveTouch(deltaX * fraction, deltaY * fraction);
  }
  await endTouch();
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.goto('/tasks');
});

test('acceptance check 4: quick-add sets the date, time and list', async ({ page }) => {
  await addTask(page, 'pay rent friday at 9am @home');
  await page.getByRole('button', { name: 'Create the list “Home”' }).click();

  await page.getByRole('radio', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: 'pay rent' })).toContainText(/9:00\sAM/);
  await expectDueDate(page, 'pay rent', listFridays(1)[0]);
});

test('acceptance check 5: a completed repeat continues on the next last Friday', async ({ page }) => {
  await addTask(page, 'send invoices last friday of every month');

  await page.getByRole('checkbox', { name: 'send invoices' }).click();

  await expect(page.getByRole('alert')).toContainText('Completed');
  await page.reload();
  await expectDueDate(page, 'send invoices', listFridays(0).filter(isLastOfMonth)[1]);
});

test('quick-add keeps the focus for the next task', async ({ page }) => {
  await page.getByLabel('New task').fill('water the ferns');

  await page.getByRole('button', { name: 'Save task' }).click();

  await expect(page.getByLabel('New task')).toBeFocused();
});

for (const [pointerName, dragElement] of Object.entries({ mouse: dragWithMouse, finger: dragWithFinger })) {
  test.describe(`with a ${pointerName}`, () => {
    test('a swipe to the right completes the task without opening it', async ({ page }) => {
      await addTask(page, 'water the ferns');

      await dragElement(page, page.getByRole('button', { name: 'water the ferns' }), 150, 0);

      await expect(page.getByText('No open tasks')).toBeVisible();
      await expect(page).toHaveURL('/tasks');
    });

    test('dragging a step reorders it without opening its menu', async ({ page }) => {
      await addTask(page, 'pack');
      await page.getByRole('button', { name: 'pack' }).click();
      await page.getByLabel('New step').pressSequentially('socks\npassport\n');

      await dragElement(page, page.getByRole('button', { name: 'Reorder socks' }), 0, 80);

      await expect(page.getByLabel('Step 1')).toHaveValue('passport');
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });
  });
}

test('a long press with a finger selects the task', async ({ page }) => {
  await addTask(page, 'pack');
  const { endTouch } = await startTouch(page, page.getByRole('button', { name: 'pack' }));
  await page.getByText('1 selected').waitFor();

  await endTouch();

  await page.getByRole('button', { name: 'Complete', exact: true }).tap();
  await expect(page.getByText('No open tasks')).toBeVisible();
});

test('a vertical drag with a finger on a task scrolls the list', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  for (const title of ['pack', 'dust', 'mop', 'iron', 'cook', 'shop']) {
    await addTask(page, title);
  }
  await page.getByText('6 open').waitFor();

  await dragWithFinger(page, page.getByRole('button', { name: 'dust' }), 0, -180);

  await expect(page.getByRole('button', { name: 'pack' })).not.toBeInViewport();
});

test('notes typed just before going back are complete', async ({ page }) => {
  await addTask(page, 'pack');
  await page.getByRole('button', { name: 'pack' }).click();

  await page.getByLabel('Task notes').pressSequentially('bring keys\nand the blue folder');
  await page.goBack();

  await page.getByRole('button', { name: 'pack' }).click();
  await expect(page.getByLabel('Task notes')).toHaveValue('bring keys\nand the blue folder');
});
