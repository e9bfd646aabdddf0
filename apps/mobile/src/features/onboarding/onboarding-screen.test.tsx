import { createFakeNotifications } from '@planner/test/create-fake-notifications';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { NO_SUBSCRIPTION, TRIAL } from '@planner/test/test-subscriptions';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

function renderOnboarding({ subscription = NO_SUBSCRIPTION, trialRoute = () => TRIAL, url = '/' } = {}) {
  const services = createTestServices({
    fetch: createStubFetch({
      '/api/subscription': () => subscription,
      '/api/subscription/trial': trialRoute,
    }),
    notifications: createFakeNotifications('undetermined'),
  });
  return renderApp({ url, services });
}

const findHeading = (name) => screen.findByRole('heading', { name });

test('a new account starts with connecting calendars', async () => {
  await renderOnboarding();

  expect(await findHeading('Connect your calendars')).toBeOnTheScreen();
});

test('an existing account is sent from Onboarding to Today', async () => {
  await renderOnboarding({ subscription: TRIAL, url: '/onboarding' });

  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('skipping all three steps opens Today', async () => {
  await renderOnboarding();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start free trial');

  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('Back does not return to a finished Onboarding', async () => {
  await renderOnboarding();
  await pressButton('Next');

  await pressButton('Skip all');

  await findHeading('Today');
  expect(router.canGoBack()).toBe(false);
});

test('Skip all starts the trial and says so', async () => {
  await renderOnboarding();

  await pressButton('Skip all');

  await findHeading('Today');
  expect(await screen.findByText('Your 7-day free trial has started.')).toBeOnTheScreen();
});

test('the Back button shows the previous step', async () => {
  await renderOnboarding();
  await pressButton('Next');

  await pressButton('Back');

  expect(await findHeading('Connect your calendars')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the system back action shows the previous step', async () => {
    await renderOnboarding();
    await pressButton('Next');
    await pressButton('Next');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await findHeading('Get reminded in time')).toBeOnTheScreen();
  });
}

test('Allow notifications in the second step turns them on', async () => {
  await renderOnboarding();
  await pressButton('Next');

  await pressButton(/Allow/);

  expect(await screen.findByText('Notifications are on')).toBeOnTheScreen();
});

test('Onboarding finishes after notifications are allowed', async () => {
  await renderOnboarding();
  await pressButton('Next');
  await pressButton(/Allow/);

  await pressButton('Next');
  await pressButton('Start free trial');

  expect(await findHeading('Today')).toBeOnTheScreen();
});

test('the third step offers 07:30 for the morning summary', async () => {
  await renderOnboarding();

  await pressButton('Next');
  await pressButton('Next');

  expect(await screen.findByText('07:30')).toBeOnTheScreen();
});

test('Onboarding stays open when the trial cannot start', async () => {
  await renderOnboarding({ trialRoute: () => Promise.reject(new TypeError('Network request failed')) });

  await pressButton('Skip all');

  await screen.findByText(/Can’t reach the server/);
  expect(await findHeading('Connect your calendars')).toBeOnTheScreen();
});
