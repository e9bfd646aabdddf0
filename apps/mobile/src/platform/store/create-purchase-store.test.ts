import { UserError } from '@planner/core/user-error';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { createPurchaseStore } from './create-purchase-store';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const PURCHASE = { productId: 'monthly', purchaseState: 'purchased', purchaseToken: 'receipt' };
const PLAY_PRODUCT = {
  id: 'monthly',
  platform: 'android',
  displayPrice: 'Free',
  subscriptionOffers: [
    {
      displayPrice: 'Free',
      price: 0,
      offerTokenAndroid: 'promotion',
      pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
    },
    {
      displayPrice: '4,99 €',
      price: 4.99,
      offerTokenAndroid: 'base',
      pricingPhasesAndroid: { pricingPhaseList: [{}] },
    },
  ],
};

const emitPurchase = (purchase) => iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => iap.purchaseErrorListener.mock.lastCall[0]({ code });

let store;
beforeEach(() => {
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
  iap.requestPurchase.mockImplementation(async () => emitPurchase(PURCHASE));
  store = createPurchaseStore();
});

test('a Google Play product has the price of its base plan', async () => {
  expect(await store.listProducts(['monthly'])).toEqual([
    { id: 'monthly', displayPrice: '4,99 €', price: 4.99 },
  ]);
});

test('a purchase request names the account and the base plan', async () => {
  await store.requestPurchase('monthly', 'account-id');

  expect(iap.requestPurchase.mock.lastCall[0].request).toEqual({
    apple: { sku: 'monthly', appAccountToken: 'account-id' },
    google: {
      skus: ['monthly'],
      subscriptionOffers: [{ sku: 'monthly', offerToken: 'base' }],
      obfuscatedAccountId: 'account-id',
    },
  });
});

test.each([
  ['a purchase event', async () => emitPurchase(PURCHASE), expect.objectContaining({ receipt: 'receipt' })],
  ['a returned purchase', async () => PURCHASE, expect.objectContaining({ receipt: 'receipt' })],
  ['a pending purchase', async () => emitPurchase({ ...PURCHASE, purchaseState: 'pending' }), 'pending'],
  ['a deferred payment', async () => emitError('deferred-payment'), 'pending'],
  ['a cancellation event', async () => emitError('user-cancelled'), 'canceled'],
  ['a thrown cancellation', () => Promise.reject({ code: 'user-cancelled' }), 'canceled'],
])('requestPurchase resolves on %s', async (_description, respond, expected) => {
  iap.requestPurchase.mockImplementation(respond);

  expect(await store.requestPurchase('monthly', 'account-id')).toEqual(expected);
});

test('an unavailable store is a UserError', async () => {
  iap.initConnection.mockRejectedValueOnce({ code: 'billing-unavailable' });

  await expect(store.listProducts(['monthly'])).rejects.toThrow(UserError);
});

test('subscribers receive only the purchases that no request waits for', async () => {
  const receipts = [];
  store.subscribeToPurchases(({ receipt }) => receipts.push(receipt));

  await store.requestPurchase('monthly', 'account-id');
  emitPurchase({ ...PURCHASE, purchaseToken: 'renewal' });

  expect(receipts).toEqual(['renewal']);
});

test('unfinished purchases are the pending transactions on iOS and the unacknowledged ones on Android', async () => {
  iap.getPendingTransactionsIOS.mockResolvedValue([{ ...PURCHASE, purchaseToken: 'ios' }]);
  iap.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, isAcknowledgedAndroid: true },
    { ...PURCHASE, isAcknowledgedAndroid: false, purchaseState: 'pending' },
    { ...PURCHASE, isAcknowledgedAndroid: false, purchaseToken: 'android' },
  ]);

  expect(await store.listUnfinishedPurchases()).toMatchObject([{ receipt: Platform.OS }]);
});
