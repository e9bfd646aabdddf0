import { startTrialEndpoint } from '@planner/core/api/subscription-endpoints';
import { enqueuePurchaseRefreshesJob } from '@planner/server/subscriptions/refresh-overdue-purchases';
import { startTestServer } from '../support/start-test-server.ts';
import { buyMonthlyPlan, fetchSubscription, postNotification, submitReceipt } from './subscription-api.ts';

const START = '2027-03-01T12:00:00.000Z';
const TRIAL_END = '2027-03-08T12:00:00.000Z';
const RENEWAL = '2027-03-31T12:00:00.000Z';
const GRACE_END = '2027-04-06T12:00:00.000Z';
const NEXT_RENEWAL = '2027-04-30T12:00:00.000Z';

let server;
let store;
beforeAll(async () => {
  server = await startTestServer({ now: START });
  store = server.dependencies.receiptVerifiers.appStore;
});
beforeEach(() => server.clock.setNow(START));
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function createSubscriber(options = {}) {
  const account = await server.signIn(options);
  return { ...account, purchaseId: await buyMonthlyPlan(server, account) };
}

function notifyChange({ purchaseId }, changes) {
  store.updatePurchase(purchaseId, changes);
  return postNotification(server, 'appStore', { purchaseId });
}

describe('transitions', () => {
  test('a new account has the state none', async () => {
    const account = await server.signIn({ hasTrial: false });

    expect(await fetchSubscription(account)).toMatchObject({ state: 'none', expiresAt: null });
  });

  test('none becomes trial for 7 days', async () => {
    const { api } = await server.signIn({ hasTrial: false });

    expect(await api.call(startTrialEndpoint, {})).toMatchObject({ state: 'trial', expiresAt: TRIAL_END });
  });

  test('trial becomes expired at its end', async () => {
    const account = await server.signIn();

    server.clock.setNow(TRIAL_END);

    expect(await fetchSubscription(account)).toMatchObject({ state: 'expired', expiresAt: TRIAL_END });
  });

  test('an account gets no second trial', async () => {
    const { api } = await server.signIn();
    server.clock.setNow(TRIAL_END);

    expect(await api.call(startTrialEndpoint, {})).toMatchObject({ state: 'expired' });
  });

  test('trial becomes active on a purchase', async () => {
    const account = await server.signIn();

    await buyMonthlyPlan(server, account);

    expect(await fetchSubscription(account)).toEqual({
      state: 'active',
      expiresAt: RENEWAL,
      isAutoRenewing: true,
      store: 'appStore',
      plan: 'monthly',
    });
  });

  test('active is extended by a renewal', async () => {
    const subscriber = await createSubscriber();
    server.clock.setNow(RENEWAL);

    await notifyChange(subscriber, { expiresAt: new Date(NEXT_RENEWAL) });

    expect(await fetchSubscription(subscriber)).toMatchObject({ state: 'active', expiresAt: NEXT_RENEWAL });
  });

  test('active becomes grace on a failed payment', async () => {
    const subscriber = await createSubscriber();
    server.clock.setNow(RENEWAL);

    await notifyChange(subscriber, { state: 'grace', expiresAt: new Date(GRACE_END) });

    expect(await fetchSubscription(subscriber)).toMatchObject({ state: 'grace', expiresAt: GRACE_END });
  });

  test('grace becomes expired at its end', async () => {
    const subscriber = await createSubscriber();
    await notifyChange(subscriber, { state: 'grace', expiresAt: new Date(GRACE_END) });

    server.clock.setNow(GRACE_END);

    expect(await fetchSubscription(subscriber)).toMatchObject({ state: 'expired', expiresAt: GRACE_END });
  });

  test('expired becomes active on a restore', async () => {
    const subscriber = await createSubscriber();
    server.clock.setNow(GRACE_END);
    await notifyChange(subscriber, { state: 'expired' });
    store.updatePurchase(subscriber.purchaseId, { state: 'active', expiresAt: new Date(NEXT_RENEWAL) });

    expect(await submitReceipt(subscriber, 'appStore', subscriber.purchaseId)).toMatchObject({
      state: 'active',
    });
  });

  test('a canceled subscription expires at the end of the paid period', async () => {
    const subscriber = await createSubscriber();
    await notifyChange(subscriber, { isAutoRenewing: false });

    server.clock.setNow(RENEWAL);

    expect(await fetchSubscription(subscriber)).toMatchObject({ state: 'expired' });
  });
});

describe('notification delivery', () => {
  test('a subscription stays active while its renewal notification is late', async () => {
    const subscriber = await createSubscriber();

    server.clock.setNow('2027-04-01T12:00:00Z');

    expect(await fetchSubscription(subscriber)).toMatchObject({ state: 'active' });
  });

  test('the hourly job finds a renewal whose notification was lost', async () => {
    const subscriber = await createSubscriber();
    store.updatePurchase(subscriber.purchaseId, { expiresAt: new Date(NEXT_RENEWAL) });
    server.clock.setNow(RENEWAL);

    await server.runJob(enqueuePurchaseRefreshesJob);

    expect(await fetchSubscription(subscriber)).toMatchObject({ expiresAt: NEXT_RENEWAL });
  });

  test('a slow store response does not overwrite a later one', async () => {
    const subscriber = await createSubscriber();
    const stalePurchase = await store.fetchPurchase(subscriber.purchaseId);
    vi.spyOn(store, 'fetchPurchase').mockImplementationOnce(async () => {
      server.clock.advanceTime(1000);
      await notifyChange(subscriber, { expiresAt: new Date(NEXT_RENEWAL) });
      return stalePurchase;
    });

    await notifyChange(subscriber, {});

    expect(await fetchSubscription(subscriber)).toMatchObject({ expiresAt: NEXT_RENEWAL });
  });

  test('a notification activates a purchase that the app never submitted', async () => {
    const account = await server.signIn();
    const purchaseId = store.createPurchase(account.accountId, 'planner.yearly');

    await postNotification(server, 'appStore', { purchaseId });

    expect(await fetchSubscription(account)).toMatchObject({ state: 'active', plan: 'yearly' });
  });
});

describe('ownership', () => {
  test('a purchase is valid in another session of the account', async () => {
    await createSubscriber({ accountName: 'two-devices' });

    const secondSession = await server.signIn({ accountName: 'two-devices' });

    expect(await fetchSubscription(secondSession)).toMatchObject({ state: 'active' });
  });

  test('only one of several concurrent claims of an unowned purchase succeeds', async () => {
    const accounts = [await server.signIn(), await server.signIn(), await server.signIn()];
    const receipt = store.createPurchase(null, 'planner.monthly');

    const results = await Promise.allSettled(
      accounts.map((account) => submitReceipt(account, 'appStore', receipt)),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
  });

  test('a new account can restore the purchase of a deleted account', async () => {
    const { accountId, purchaseId } = await createSubscriber();
    await server.context.controlDatabase.deleteFrom('accounts').where('id', '=', accountId).execute();

    expect(await submitReceipt(await server.signIn(), 'appStore', purchaseId)).toMatchObject({
      state: 'active',
    });
  });
});
