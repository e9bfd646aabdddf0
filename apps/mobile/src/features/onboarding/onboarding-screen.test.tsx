import { createFakeNotifications } from '@planner/test/create-fake-notifications';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import { NO_SUBSCRIPTION, TRIAL } from '@planner/test/test-subscriptions';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

function renderOnboarding({ subscription = NO_SUBSCRIPTION, trialRoute = () => TRIAL, url = '/' } = {}) {
  const services = createTestServices({
    fetch: createStubFetch({
      '/api/subscription': () => subscription,
      '/api/subscription/trial': trialRoute,
    }),
    notifications: { ...createFakeNotifications('undetermined'), requestPermission: jest.fn() },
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

test('passing over all three steps opens Today', async () => {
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

test('Allow notifications in the second step requests the permission', async () => {
  const { services } = await renderOnboarding();

  await pressButton('Next');
  await pressButton(/Allow/);

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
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
