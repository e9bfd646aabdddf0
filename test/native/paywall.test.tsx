import { createFakePurchaseStore } from '@planner/dev-mobile/create-fake-purchase-store';
import { createStubFetch } from '@planner/test/create-stub-fetch';
import { createTestServices } from '@planner/test/create-test-services';
import { renderApp, TEST_SESSION } from '@planner/test/render-app';
import { pressButton } from '@planner/test/screen-actions';
import {
  EXPIRED_TRIAL,
  MONTHLY_SUBSCRIPTION,
  NO_SUBSCRIPTION,
  TRIAL,
} from '@planner/test/test-subscriptions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

const PAYWALL_CONFIG = {
  productIds: { monthly: 'planner.monthly', yearly: 'planner.yearly' },
  termsUrl: 'https://planner.example/terms',
  privacyUrl: 'https://planner.example/privacy',
};

async function renderPaywall({ subscription = EXPIRED_TRIAL, storeOverrides = {} } = {}) {
  const createReceipt = jest.fn(async () => 'receipt');
  const store = { ...createFakePurchaseStore(createReceipt), ...storeOverrides };
  const subscriptionRoute = jest.fn(() => subscription);
  const verifyRoute = jest.fn(() => {
    subscriptionRoute.mockReturnValue(MONTHLY_SUBSCRIPTION);
    return MONTHLY_SUBSCRIPTION;
  });
  const fetch = createStubFetch({
    '/api/subscription': subscriptionRoute,
    '/api/subscription/paywall': () => PAYWALL_CONFIG,
    '/api/subscription/purchases': verifyRoute,
    '/api/subscription/trial': () => TRIAL,
  });
  const services = createTestServices({ fetch, purchaseStore: store });
  await renderApp({ url: '/paywall', services });
  return { services, store, createReceipt, subscriptionRoute, verifyRoute };
}

const findSubscribedHeading = () => screen.findByRole('heading', { name: 'Monthly subscription' });

test.each([
  ['5 days left in your trial', TRIAL],
  ['Renews on Apr 8, 2027.', MONTHLY_SUBSCRIPTION],
  ['Ends on Apr 8, 2027.', { ...MONTHLY_SUBSCRIPTION, isAutoRenewing: false }],
  ['Update your payment method by Apr 8, 2027 to keep editing.', { ...MONTHLY_SUBSCRIPTION, state: 'grace' }],
  ['Your subscription has ended', { ...MONTHLY_SUBSCRIPTION, state: 'expired' }],
])('the status reads "%s"', async (text, subscription) => {
  await renderPaywall({ subscription });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('both plans show the store’s prices', async () => {
  await renderPaywall();

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toHaveTextContent(/Save 33%\$39\.99 a year/);
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$4\.99 a month/);
});

test('Retry loads prices that were unavailable', async () => {
  const listProducts = jest
    .fn(async () => [{ id: 'planner.monthly', displayPrice: '¥700', price: 700 }])
    .mockResolvedValueOnce([]);
  await renderPaywall({ storeOverrides: { listProducts } });

  await pressButton('Retry');

  expect(await screen.findByText('¥700 a month')).toBeOnTheScreen();
});

test('an eligible account can start its trial', async () => {
  await renderPaywall({ subscription: NO_SUBSCRIPTION });

  await pressButton('Start free trial');

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('Subscribe buys the selected plan for the account', async () => {
  const { createReceipt } = await renderPaywall();

  await fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await pressButton('Subscribe');

  await findSubscribedHeading();
  expect(createReceipt).toHaveBeenCalledWith('planner.monthly', TEST_SESSION.accountId);
});

test('a verified purchase is finished', async () => {
  const { store } = await renderPaywall();

  await pressButton('Subscribe');

  await findSubscribedHeading();
  expect(await store.listUnfinishedPurchases()).toEqual([]);
});

test('a purchase stays unfinished while the server is unreachable', async () => {
  const { store, verifyRoute } = await renderPaywall();
  verifyRoute.mockRejectedValueOnce(new TypeError('Network request failed'));

  await pressButton('Subscribe');

  await screen.findByText(/couldn’t confirm your purchase yet/);
  expect(await store.listUnfinishedPurchases()).toHaveLength(1);
});

test('an interrupted purchase resumes on reconnection', async () => {
  const { services, verifyRoute } = await renderPaywall();
  verifyRoute.mockRejectedValueOnce(new TypeError('Network request failed'));
  await pressButton('Subscribe');
  await screen.findByText(/couldn’t confirm your purchase yet/);

  await act(() => services.device.emitReconnection());

  expect(await findSubscribedHeading()).toBeOnTheScreen();
});

test('a pending purchase takes effect when it is paid', async () => {
  const { store } = await renderPaywall({ storeOverrides: { requestPurchase: async () => 'pending' } });
  await pressButton('Subscribe');
  await screen.findByText(/Your payment is pending/);

  await act(() => store.emitPurchase('receipt'));

  expect(await findSubscribedHeading()).toBeOnTheScreen();
});

test('an account that subscribed on another device is not charged again', async () => {
  const { createReceipt, subscriptionRoute } = await renderPaywall();
  await screen.findByText('Your trial has ended');
  subscriptionRoute.mockReturnValue(MONTHLY_SUBSCRIPTION);

  await pressButton('Subscribe');

  await findSubscribedHeading();
  expect(createReceipt).not.toHaveBeenCalled();
});

test('Restore purchase activates the store account’s subscription', async () => {
  const restorePurchases = async () => [{ receipt: 'receipt', finishPurchase: jest.fn() }];
  await renderPaywall({ storeOverrides: { restorePurchases } });

  await pressButton('Restore purchase');

  expect(await findSubscribedHeading()).toBeOnTheScreen();
});

test('a refused receipt does not block the next one', async () => {
  const restorePurchases = async () =>
    ['refused', 'valid'].map((receipt) => ({ receipt, finishPurchase: jest.fn() }));
  const { verifyRoute } = await renderPaywall({ storeOverrides: { restorePurchases } });
  verifyRoute.mockReturnValueOnce({ status: 422, code: 'invalidReceipt', message: '' });

  await pressButton('Restore purchase');

  expect(await findSubscribedHeading()).toBeOnTheScreen();
});

test('Restore purchase says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressButton('Restore purchase');

  expect(await screen.findByText('This store account has no active subscription.')).toBeOnTheScreen();
});

test('another account’s purchase is explained', async () => {
  const { verifyRoute } = await renderPaywall();
  verifyRoute.mockReturnValue({ status: 409, code: 'purchaseConflict', message: '' });

  await pressButton('Subscribe');

  expect(await screen.findByText(/belongs to another account/)).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', 'https://planner.example/terms'],
  ['Privacy Policy', 'https://planner.example/privacy'],
  [/Manage subscription/, 'https://apps.apple.com/account/subscriptions'],
])('%s opens %s', async (label, url) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderPaywall({ subscription: MONTHLY_SUBSCRIPTION });

  await pressButton(label);

  await waitFor(() => expect(openUrl).toHaveBeenLastCalledWith(url));
});
