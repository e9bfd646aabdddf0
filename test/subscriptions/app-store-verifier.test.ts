import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { createAppStoreVerifier } from '@planner/server/subscriptions/verifiers/create-app-store-verifier';
import { UnsecuredJWT } from 'jose';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { startTestServer } from '../support/start-test-server.ts';
import { createCertificateChain } from './create-certificate-chain.ts';
import { fetchSubscription, postNotification, submitReceipt } from './subscription-api.ts';

const APP = { bundleId: 'app.dailyplannernotes', appAppleId: 1234 };
const PAST = '2027-03-07T00:00:00.000Z';
const FUTURE = '2027-04-01T00:00:00.000Z';

const trustedChain = createCertificateChain();
const untrustedChain = createCertificateChain();
const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

let server;
let account;
/** What the App Store Server API knows. */
let transaction;
let renewal;
let status;
let isApiAvailable;

async function respondToApiRequest(environment, path) {
  const { originalTransactionId } = transaction;
  if (!isApiAvailable) {
    return Response.json({ errorCode: 5000001 }, { status: 500 });
  }
  if (
    environment !== transaction.environment ||
    path !== `/inApps/v1/subscriptions/${originalTransactionId}`
  ) {
    return Response.json({ errorCode: 4040010 }, { status: 404 });
  }
  const signedTransactionInfo = await trustedChain.signPayload(transaction);
  const signedRenewalInfo = await trustedChain.signPayload({ ...renewal, environment });
  return Response.json({
    data: [
      { lastTransactions: [{ originalTransactionId, status, signedTransactionInfo, signedRenewalInfo }] },
    ],
  });
}

function createClient(environment) {
  class LocalClient extends AppStoreServerAPIClient {
    makeFetchRequest(path) {
      return respondToApiRequest(environment, path);
    }
  }
  return new LocalClient(apiKey, 'key-id', 'issuer-id', APP.bundleId, environment);
}

beforeAll(async () => {
  const appStore = createAppStoreVerifier({
    ...APP,
    rootCertificates: [trustedChain.rootCertificate],
    isRevocationChecked: false,
    createClient,
  });
  server = await startTestServer({
    now: '2027-03-08T14:00:00Z',
    overrides: { receiptVerifiers: { appStore }, reportError: undefined },
  });
});
beforeEach(async () => {
  account = await server.signIn({ hasTrial: false });
  transaction = {
    bundleId: APP.bundleId,
    environment: 'Production',
    originalTransactionId: randomUUID(),
    productId: 'planner.yearly',
    expiresDate: Date.parse(FUTURE),
    appAccountToken: account.accountId,
  };
  renewal = { autoRenewStatus: 1 };
  status = Status.ACTIVE;
  isApiAvailable = true;
});
afterAll(() => server.close());

async function submitTransaction(submitter = account) {
  return submitReceipt(submitter, 'appStore', await trustedChain.signPayload(transaction));
}

async function createNotification(notificationType, chain = trustedChain) {
  const signedTransactionInfo = await trustedChain.signPayload(transaction);
  const data = { ...APP, environment: transaction.environment, signedTransactionInfo };
  return { signedPayload: await chain.signPayload({ notificationType, data }) };
}

describe('receipts', () => {
  test.each(['Production', 'Sandbox'])('a %s transaction activates the subscription', async (environment) => {
    transaction.environment = environment;

    expect(await submitTransaction()).toEqual({
      state: 'active',
      expiresAt: FUTURE,
      isAutoRenewing: true,
      store: 'appStore',
      plan: 'yearly',
    });
  });

  test('a sandbox purchase with a later expiry does not displace a real one', async () => {
    await submitTransaction();
    Object.assign(transaction, {
      environment: 'Sandbox',
      productId: 'planner.monthly',
      expiresDate: Date.parse('2027-05-01T00:00:00Z'),
    });

    expect(await submitTransaction()).toMatchObject({ plan: 'yearly', expiresAt: FUTURE });
  });

  test.each([
    ['signed under another root', () => untrustedChain.signPayload(transaction)],
    ['of another app', () => trustedChain.signPayload({ ...transaction, bundleId: 'other.app' })],
    [
      'unknown to the App Store',
      () => trustedChain.signPayload({ ...transaction, originalTransactionId: '1' }),
    ],
    ['without a signature', () => new UnsecuredJWT(transaction).encode()],
    [
      'that names the LocalTesting environment',
      () => new UnsecuredJWT({ ...transaction, environment: 'LocalTesting' }).encode(),
    ],
    ['that is not a JWS', () => 'receipt'],
  ])('a receipt %s is refused', async (_description, createReceipt) => {
    await expect(submitReceipt(account, 'appStore', await createReceipt())).rejects.toMatchObject({
      code: 'invalidReceipt',
    });
  });

  test('a receipt whose payload was edited is refused', async () => {
    const [header, , signature] = (
      await trustedChain.signPayload({ ...transaction, originalTransactionId: '1' })
    ).split('.');
    const payload = Buffer.from(JSON.stringify(transaction)).toString('base64url');

    await expect(
      submitReceipt(account, 'appStore', `${header}.${payload}.${signature}`),
    ).rejects.toMatchObject({ code: 'invalidReceipt' });
  });

  test('another account’s receipt is refused', async () => {
    await expect(submitTransaction(await server.signIn())).rejects.toMatchObject({
      code: 'purchaseConflict',
    });
  });

  test('a receipt from before a refund grants nothing', async () => {
    const receipt = await trustedChain.signPayload(transaction);
    status = Status.REVOKED;
    transaction.revocationDate = Date.parse(PAST);

    expect(await submitReceipt(account, 'appStore', receipt)).toMatchObject({ state: 'expired' });
  });
});

describe('notifications', () => {
  test.each([
    [
      'DID_FAIL_TO_RENEW',
      Status.BILLING_GRACE_PERIOD,
      { expiresDate: Date.parse(PAST) },
      { gracePeriodExpiresDate: Date.parse(FUTURE) },
      { state: 'grace', expiresAt: FUTURE },
    ],
    [
      'GRACE_PERIOD_EXPIRED',
      Status.BILLING_RETRY,
      { expiresDate: Date.parse('2027-03-01') },
      { gracePeriodExpiresDate: Date.parse(PAST) },
      { state: 'expired', expiresAt: PAST },
    ],
    ['EXPIRED', Status.EXPIRED, { expiresDate: Date.parse(PAST) }, {}, { state: 'expired', expiresAt: PAST }],
    [
      'REFUND',
      Status.REVOKED,
      { revocationDate: Date.parse(PAST) },
      {},
      { state: 'expired', expiresAt: PAST },
    ],
    [
      'DID_CHANGE_RENEWAL_STATUS',
      Status.ACTIVE,
      {},
      { autoRenewStatus: 0 },
      { state: 'active', isAutoRenewing: false },
    ],
  ])(
    '%s updates the subscription',
    async (notificationType, nextStatus, transactionChanges, renewalChanges, expected) => {
      await submitTransaction();
      status = nextStatus;
      Object.assign(transaction, transactionChanges);
      Object.assign(renewal, renewalChanges);

      await postNotification(server, 'appStore', await createNotification(notificationType));

      expect(await fetchSubscription(account)).toMatchObject(expected);
    },
  );

  test('a renewal that is repeated after a refund does not reactivate the subscription', async () => {
    const renewalNotification = await createNotification('DID_RENEW');
    await postNotification(server, 'appStore', renewalNotification);
    status = Status.REVOKED;
    transaction.revocationDate = Date.parse(PAST);
    await postNotification(server, 'appStore', await createNotification('REFUND'));

    await postNotification(server, 'appStore', renewalNotification);

    expect(await fetchSubscription(account)).toMatchObject({ state: 'expired' });
  });

  test('a forged notification is refused', async () => {
    const notification = await createNotification('SUBSCRIBED', untrustedChain);

    expect(await postNotification(server, 'appStore', notification)).toBe(401);
    expect(await fetchSubscription(account)).toMatchObject({ state: 'none' });
  });

  test('a notification without a transaction is accepted', async () => {
    const signedPayload = await trustedChain.signPayload({
      notificationType: 'TEST',
      data: { bundleId: APP.bundleId, environment: 'Sandbox' },
    });

    expect(await postNotification(server, 'appStore', { signedPayload })).toBe(200);
  });

  test('a notification fails while the API is unavailable, so that Apple repeats it', async () => {
    isApiAvailable = false;

    expect(await postNotification(server, 'appStore', await createNotification('DID_RENEW'))).toBe(500);
  });
});
