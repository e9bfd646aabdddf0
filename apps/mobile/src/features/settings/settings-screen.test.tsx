import { getSettings } from '@planner/core/settings/get-settings';
import { updateSettings } from '@planner/core/settings/update-settings';
import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { TRIAL } from '@planner/test/test-subscriptions';
import { fireEvent, screen } from '@testing-library/react-native';
import { searchTimeZones } from './search-time-zones';

test('the subscription status opens the paywall', async () => {
  await renderApp({ url: '/settings', seedDatabase: (context) => cacheSubscription(context, TRIAL) });

  await pressButton(/5 days left in your trial/);

  expect(await screen.findByRole('heading', { name: '5 days left in your trial' })).toBeOnTheScreen();
});

test('choosing a time zone fixes it', async () => {
  const { context } = await renderApp({ url: '/settings' });
  await pressButton(/Time zone/);
  await typeText('Find a time zone', 'osaka');

  await fireEvent.press(await screen.findByRole('radio', { name: /Tokyo/ }));

  await screen.findByRole('button', { name: /Time zone.*Tokyo/ });
  expect(await getSettings(context)).toMatchObject({ timeZone: 'Asia/Tokyo', isTimeZoneFixed: true });
});

test('Set automatically returns to the device time zone', async () => {
  const { context } = await renderApp({
    url: '/settings/time-zone',
    seedDatabase: (context) => updateSettings(context, { timeZone: 'Asia/Tokyo', isTimeZoneFixed: true }),
  });

  await fireEvent(await screen.findByLabelText('Set automatically'), 'valueChange', true);

  await screen.findByText('Now UTC');
  expect(await getSettings(context)).toMatchObject({ timeZone: 'UTC', isTimeZoneFixed: false });
});

test.each([
  ['new york ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['germany', 'Europe/Berlin'],
  ['Calcutta', 'Asia/Kolkata'],
])('searching for "%s" finds %s', (query, name) => {
  expect(searchTimeZones(query)).toContainEqual(expect.objectContaining({ name }));
});
