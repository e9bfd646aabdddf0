import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { startTestServer } from '../support/start-test-server.ts';
import { PACKAGE_NAME, startFakeGooglePlay } from './start-fake-google-play.ts';
import { fetchSubscription, postNotification, submitReceipt } from './subscription-api.ts';

const PAST = '2027-03-07T00:00:00.000Z';
const FUTURE = '2027-04-01T00:00:00.000Z';

let googlePlay;
let server;
let account;
beforeAll(async () => {
  googlePlay = await startFakeGooglePlay();
  server = await startTestServer({
    now: '2027-03-08T14:00:00Z',
    overrides: { receiptVerifiers: { googlePlay: googlePlay.verifier } },
  });
});
beforeEach(async () => {
  account = await server.signIn({ hasTrial: false });
});
afterAll(() => Promise.all([server.close(), googlePlay.close()]));

/** Creates or replaces a subscription at Google. Returns its purchase token. */
function putSubscription({
  token = randomUUID(),
  state = 'ACTIVE',
  expiryTime = FUTURE,
  productId = 'planner.monthly',
  ...fields
} = {}) {
  googlePlay.subscriptions.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.accountId },
    lineItems: [{ productId, expiryTime, autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' } }],
    ...fields,
  });
  return token;
}

async function pushEvent(event, pushToken = googlePlay.signPushToken()) {
  const data = Buffer.from(JSON.stringify({ version: '1.0', packageName: PACKAGE_NAME, ...event })).toString(
    'base64',
  );
  return postNotification(
    server,
    'googlePlay',
    { message: { data } },
    { authorization: `Bearer ${await pushToken}` },
  );
}

describe('receipts', () => {
  test('a purchase token activates the subscription', async () => {
    expect(await submitReceipt(account, 'googlePlay', putSubscription())).toEqual({
      state: 'active',
      expiresAt: FUTURE,
      isAutoRenewing: true,
      store: 'googlePlay',
      plan: 'monthly',
    });
  });

  test('a verified purchase is acknowledged', async () => {
    const token = putSubscription();

    await submitReceipt(account, 'googlePlay', token);

    expect(googlePlay.subscriptions.get(token).acknowledgementState).toBe(
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    );
  });

  test.each([
    ['unknown to Google', () => 'forged-token'],
    ['that is a relative path', () => `../tokens/${putSubscription()}`],
    ['whose payment is pending', () => putSubscription({ state: 'PENDING' })],
  ])('a token %s is refused', async (_description, createToken) => {
    await expect(submitReceipt(account, 'googlePlay', createToken())).rejects.toMatchObject({
      code: 'invalidReceipt',
    });
  });

  test('another account’s token is refused', async () => {
    await expect(submitReceipt(await server.signIn(), 'googlePlay', putSubscription())).rejects.toMatchObject(
      { code: 'purchaseConflict' },
    );
  });

  test('a plan change ends the purchase that it replaces', async () => {
    const yearlyToken = putSubscription({ productId: 'planner.yearly', expiryTime: '2028-03-01T00:00:00Z' });
    await submitReceipt(account, 'googlePlay', yearlyToken);

    const subscription = await submitReceipt(
      account,
      'googlePlay',
      putSubscription({ linkedPurchaseToken: yearlyToken }),
    );

    expect(subscription).toMatchObject({ plan: 'monthly', expiresAt: FUTURE });
  });
});

describe('notifications', () => {
  test.each([
    ['ACTIVE', '2027-05-01T00:00:00.000Z', 'active'],
    ['CANCELED', FUTURE, 'active'],
    ['CANCELED', PAST, 'expired'],
    ['IN_GRACE_PERIOD', FUTURE, 'grace'],
    ['ON_HOLD', PAST, 'expired'],
    ['PAUSED', PAST, 'expired'],
    ['EXPIRED', PAST, 'expired'],
  ])('the state %s until %s means %s', async (state, expiryTime, expectedState) => {
    const token = putSubscription();
    await submitReceipt(account, 'googlePlay', token);
    putSubscription({ token, state, expiryTime });

    await pushEvent({ subscriptionNotification: { purchaseToken: token } });

    expect(await fetchSubscription(account)).toMatchObject({ state: expectedState, expiresAt: expiryTime });
  });

  test('a refund ends the subscription', async () => {
    const token = putSubscription();
    await submitReceipt(account, 'googlePlay', token);
    putSubscription({ token, state: 'EXPIRED', expiryTime: PAST });

    await pushEvent({ voidedPurchaseNotification: { purchaseToken: token } });

    expect(await fetchSubscription(account)).toMatchObject({ state: 'expired' });
  });

  test('a resubscription in the Play Store goes to the previous account', async () => {
    const token = putSubscription({
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: account.accountId },
      },
    });

    await pushEvent({ subscriptionNotification: { purchaseToken: token } });

    expect(await fetchSubscription(account)).toMatchObject({ state: 'active' });
  });

  test('a test notification is accepted', async () => {
    expect(await pushEvent({ testNotification: { version: '1.0' } })).toBe(200);
  });

  test.each([
    ['without a token', () => ''],
    [
      'signed with another key',
      () => googlePlay.signPushToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    ],
    ['for another audience', () => googlePlay.signPushToken({ aud: 'https://other.example' })],
    ['from another issuer', () => googlePlay.signPushToken({ iss: 'https://other.example' })],
    ['from another service account', () => googlePlay.signPushToken({ email: 'billing@other.example' })],
    ['with an unverified email', () => googlePlay.signPushToken({ email_verified: false })],
  ])('a push %s is refused', async (_description, createPushToken) => {
    const event = { subscriptionNotification: { purchaseToken: putSubscription() } };

    expect(await pushEvent(event, createPushToken())).toBe(401);
    expect(await fetchSubscription(account)).toMatchObject({ state: 'none' });
  });
});
