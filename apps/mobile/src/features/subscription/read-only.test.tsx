import { cacheSubscription } from '@planner/core/subscriptions/cached-subscription';
import { createTask } from '@planner/core/tasks/create-task';
import { MINUTE_MS } from '@planner/core/time/durations';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { submitText } from '@planner/test/screen-actions';
import { EXPIRED_TRIAL, TRIAL } from '@planner/test/test-subscriptions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function seedExpiredAccount(context) {
  await createTask(context, { title: 'Pay rent', dueDate: '2027-03-08' });
  await cacheSubscription(context, EXPIRED_TRIAL);
}

const findPaywall = () => screen.findByRole('heading', { name: 'Your trial has ended' });

test('an expired account sees its data', async () => {
  await renderApp({ seedDatabase: seedExpiredAccount });

  expect(await screen.findByText('Pay rent')).toBeOnTheScreen();
});

test('an attempted edit opens the paywall instead of a toast', async () => {
  await renderApp({ seedDatabase: seedExpiredAccount });

  await fireEvent.press(await screen.findByRole('checkbox', { name: /Pay rent/ }));

  expect(await findPaywall()).toBeOnTheScreen();
  expect(screen.queryByText('Subscribe to make changes.')).toBeNull();
});

test('typed text is still in its field after the paywall', async () => {
  await renderApp({ seedDatabase: seedExpiredAccount });
  await submitText('Log entry', 'called the landlord');
  await findPaywall();

  await act(() => router.back());

  expect(await screen.findByLabelText('Log entry')).toHaveDisplayValue('called the landlord');
});

test('the read-only banner appears when the trial ends while the app is open', async () => {
  await renderApp({
    now: '2027-03-13T08:59:00Z',
    seedDatabase: (context) => cacheSubscription(context, TRIAL),
  });
  await screen.findByRole('heading', { name: 'Today' });
  expect(screen.queryByText(/read-only/)).toBeNull();

  await advanceTime(MINUTE_MS);

  expect(await screen.findAllByText('Your trial has ended. Your planner is read-only.')).not.toHaveLength(0);
});
