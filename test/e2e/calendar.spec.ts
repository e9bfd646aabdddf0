import { expect } from '@playwright/test';
import { connectProvider, getButton, pickValue } from './calendar-actions.ts';
import { signIn, test } from './fixtures.ts';

// The sample calendars have no single events this far ahead. Clocks go forward on March 8, 2037.
const DST_DATE = '2037-03-08';

test.use({ timezoneId: 'America/Los_Angeles' });

async function openCalendar(page) {
  await page.goto('/calendar');
  await pickValue(page, 'Go to date', DST_DATE);
}

function getSlot(page, dayOfMonth, hour) {
  return getButton(page, new RegExp(`^Add event, \\w+, March ${dayOfMonth}, ${hour}:00\\sAM`));
}

/** Creates "Interview" on DST_DATE at 08:00. `editForm` runs before it is saved. */
async function createEvent(page, editForm = undefined) {
  await getSlot(page, 8, 8).click();
  await page.getByLabel('Title').fill('Interview');
  await editForm?.();
  await getButton(page, 'Save').click();
  // The label of a pending event ends with "Pending".
  const blocks = getButton(page, /^Interview.*Work$/);
  await expect(blocks.first()).toBeAttached();
  return blocks;
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragFinger(page, start, distance, holdMs = 0) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= 10; step++) {
    await sendTouch('touchMove', [
      { x: start.x + (distance.x * step) / 10, y: start.y + (distance.y * step) / 10 },
    ]);
  }
  await sendTouch('touchEnd', []);
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await connectProvider(page, 'Google');
  await expect(getButton(page, /Stand-up/)).toBeVisible();
});

test('an all-day event is on its date only in every view', async ({ page }) => {
  await openCalendar(page);
  const bar = await createEvent(page, () => page.getByRole('switch', { name: 'All day' }).click());

  const [barBox, slotBox] = [await bar.boundingBox(), await getSlot(page, 8, 8).boundingBox()];
  expect(barBox).toMatchObject({
    x: expect.closeTo(slotBox.x, -1),
    width: expect.closeTo(slotBox.width, -1),
  });
  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await expect(bar).toBeVisible();
  await getButton(page, 'Previous day').click();
  await expect(bar).toHaveCount(0);
  await page.getByRole('radio', { name: 'Month' }).click();
  await expect(getButton(page, /Interview/)).toHaveAccessibleName(/^Sunday, March 8,/);
});

test('a distant month shows the events of the next month in its last week', async ({ page }) => {
  await openCalendar(page);

  await page.getByRole('radio', { name: 'Month' }).click();

  await expect(getButton(page, /^Saturday, April 4,.*Stand-up/)).toBeVisible();
});

test('an event on a DST day lines up with its hour', async ({ page }) => {
  await openCalendar(page);

  const block = await createEvent(page);

  expect((await block.boundingBox()).y).toBeCloseTo((await getSlot(page, 8, 8).boundingBox()).y, -1);
});

test('an event that crosses midnight has a block on both days', async ({ page }) => {
  await openCalendar(page);

  const blocks = await createEvent(page, () => pickValue(page, /^Start time/, '23:30'));

  await expect(blocks).toHaveCount(2);
});

test('a long press and drag moves an event', async ({ page }) => {
  await openCalendar(page);
  const block = await createEvent(page);

  await dragFinger(page, await getCenter(block), { x: 110, y: 96 }, 800);

  await expect(block).toHaveAccessibleName(/Monday, March 9, 2037, 9:30\sAM/);
});

test('a vertical swipe that starts on an event scrolls the hours', async ({ page }) => {
  await openCalendar(page);
  const block = await createEvent(page);
  const start = await getCenter(block);

  await dragFinger(page, start, { x: 0, y: 200 });

  await expect.poll(async () => (await getCenter(getSlot(page, 8, 8))).y).toBeGreaterThan(start.y + 100);
});

test('a horizontal swipe shows the next three days', async ({ page }) => {
  await openCalendar(page);

  await dragFinger(page, await getCenter(getSlot(page, 10, 9)), { x: -250, y: 0 });

  await expect(getButton(page, /^Wed 11,/)).toBeInViewport({ ratio: 0.99 });
});

test('an event created offline is pending until the network returns', async ({ page, context }) => {
  await openCalendar(page);
  await context.setOffline(true);
  await getButton(page, 'New event').click();
  await page.getByLabel('Title').fill('Interview');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Interview.*Pending$/)).toBeVisible();

  await context.setOffline(false);

  await expect(getButton(page, /^Interview.*Work$/)).toBeVisible();
});

test('a draft survives a reload', async ({ page }) => {
  await page.goto('/event/edit');
  await page.getByLabel('Title').fill('Interview');
  await pickValue(page, /^Start time/, '18:00');

  await page.reload();

  await expect(page.getByLabel('Title')).toHaveValue('Interview');
});

test('Event detail follows an event that moves to another calendar', async ({ page }) => {
  await page.goto('/settings/calendars');
  await connectProvider(page, 'Outlook');
  await expect(page.getByRole('switch', { name: 'Clients' })).toBeVisible();
  await openCalendar(page);
  await (await createEvent(page)).click();

  await getButton(page, 'Edit').click();
  await getButton(page, /^Calendar\s*Work/).click();
  await page.getByRole('radio', { name: /^Clients/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Interview' })).toBeVisible();
  await expect(page.getByText('Clients').filter({ visible: true })).toHaveCount(1);
});

test.describe('with a mouse', () => {
  test.use({ isMobile: false, hasTouch: false, viewport: { width: 1200, height: 800 } });

  test('a drag moves an event without opening it', async ({ page }) => {
    await openCalendar(page);
    const block = await createEvent(page);
    const { x, y } = await getCenter(block);

    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 128, { steps: 64 });
    await page.mouse.up();

    await expect(block).toHaveAccessibleName(/March 8, 2037, 10:00\sAM/);
  });

  test('a fast drag moves an event as far as the pointer', async ({ page }) => {
    await openCalendar(page);
    const block = await createEvent(page);
    const { x, y } = await getCenter(block);

    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + 256, { steps: 4 });
    await page.mouse.up();

    await expect(block).toHaveAccessibleName(/March 8, 2037, 12:00\sPM/);
  });

  test('the hours keep their scroll offset when the sidebar disappears and reappears', async ({ page }) => {
    await openCalendar(page);
    const slot = getButton(page, /^Add event, \w+, March 8, 10:00\sPM/);
    await slot.scrollIntoViewIfNeeded();
    await page.setViewportSize({ width: 700, height: 800 });
    await expect.poll(async () => (await slot.boundingBox()).x).toBeLessThan(100);

    await page.setViewportSize({ width: 1200, height: 800 });

    await expect.poll(async () => (await slot.boundingBox()).x).toBeGreaterThan(200);
    await expect(slot).toBeInViewport();
  });

  for (const [edge, edgeY, expectedTime] of [
    ['top', 1, /12:00\sAM/],
    ['bottom', 799, /11:45\sPM/],
  ]) {
    test(`a drag held at the ${edge} edge scrolls the hours`, async ({ page }) => {
      await openCalendar(page);
      const blocks = await createEvent(page);
      const { x, y } = await getCenter(blocks);

      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x, edgeY, { steps: 10 });
      await expect(page.getByTestId('drag-time')).toHaveText(expectedTime);
      await page.mouse.up();

      await expect(blocks.first()).toHaveAccessibleName(expectedTime);
    });
  }
});
