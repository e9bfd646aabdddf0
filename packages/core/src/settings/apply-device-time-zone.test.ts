import { createTestContext } from '@planner/test/create-test-context';
import { applyDeviceTimeZone } from './apply-device-time-zone.ts';
import { getSettings } from './get-settings.ts';
import { updateSettings } from './update-settings.ts';

test('the account follows a device whose time zone changes', async () => {
  const context = await createTestContext({ timeZone: 'Europe/London' });

  await applyDeviceTimeZone(context, 'America/New_York');

  expect(await getSettings(context)).toMatchObject({ timeZone: 'America/New_York' });
});

test('a fixed time zone does not follow the device', async () => {
  const context = await createTestContext({ timeZone: 'Europe/London' });
  await updateSettings(context, { isTimeZoneFixed: true });

  await applyDeviceTimeZone(context, 'America/New_York');

  expect(await getSettings(context)).toMatchObject({ timeZone: 'Europe/London' });
});

test('a device with an unchanged time zone keeps the zone that another device set', async () => {
  const context = await createTestContext({ timeZone: 'Europe/London' });
  await updateSettings(context, { timeZone: 'Asia/Tokyo' });

  await applyDeviceTimeZone(context, 'Europe/London');

  expect(await getSettings(context)).toMatchObject({ timeZone: 'Asia/Tokyo' });
});

test('a new device with an unknown time zone starts in UTC', async () => {
  const context = await createTestContext({ timeZone: 'Etc/Unknown' });

  expect(await getSettings(context)).toMatchObject({ timeZone: 'UTC' });
});

test('a change to an unknown time zone keeps the previous one', async () => {
  const context = await createTestContext({ timeZone: 'Europe/London' });

  await applyDeviceTimeZone(context, 'Etc/Unknown');

  expect(await getSettings(context)).toMatchObject({ timeZone: 'Europe/London' });
});
