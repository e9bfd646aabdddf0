import { readConfig } from '@planner/server/config/read-config';
import {
  createNotificationDependencies,
  notificationConfigSchema,
} from '@planner/server/notifications/notification-dependencies';
import { generateVAPIDKeys } from 'web-push';
import { createPhoneTarget, createWebTarget } from './push-targets.ts';

const SUMMARY = { alert: { id: 'summary:2027-03-08', title: 'Today', body: 'Dentist' }, lifetimeMs: 60_000 };
const UNREGISTERED_TOKEN_ERROR = {
  status: 'error',
  message: 'Not registered',
  details: { error: 'DeviceNotRegistered' },
};

const { publicKey, privateKey } = generateVAPIDKeys();
const { notificationSender: sender } = createNotificationDependencies(
  readConfig(notificationConfigSchema, {
    VAPID_PUBLIC_KEY: publicKey,
    VAPID_PRIVATE_KEY: privateKey,
    MAIL_FROM: 'planner@example.com',
    SMTP_HOST: '127.0.0.1',
  }),
);

// No request leaves the process.
const fetchMock = vi.fn();
beforeEach(() => void vi.stubGlobal('fetch', fetchMock.mockReset()));
afterEach(() => void vi.unstubAllGlobals());

const setExpoResponse = (data) => fetchMock.mockResolvedValue(Response.json({ data }));
const getRequest = () => fetchMock.mock.lastCall[1];

describe('Expo push', () => {
  test('a summary collapses with the local notification of the same id', async () => {
    setExpoResponse([{ status: 'ok', id: 'receipt' }]);

    const result = await sender.sendExpoPush(createPhoneTarget('phone'), SUMMARY);

    expect(result).toEqual({ status: 'accepted', receiptId: 'receipt' });
    expect(JSON.parse(getRequest().body)).toMatchObject([
      {
        body: 'Dentist',
        ttl: 60,
        channelId: 'summary',
        collapseId: 'summary:2027-03-08',
        tag: 'summary:2027-03-08',
      },
    ]);
  });

  test('a nudge has no visible content', async () => {
    setExpoResponse([{ status: 'ok', id: 'receipt' }]);

    await sender.sendExpoPush(createPhoneTarget('phone'), { alert: null, lifetimeMs: 60_000 });

    expect(JSON.parse(getRequest().body)).toEqual([
      { to: 'ExponentPushToken[phone]', ttl: 60, contentAvailable: true, priority: 'normal' },
    ]);
  });

  test('a ticket reports an unregistered token', async () => {
    setExpoResponse([UNREGISTERED_TOKEN_ERROR]);

    expect(await sender.sendExpoPush(createPhoneTarget('phone'), SUMMARY)).toEqual({
      status: 'unregistered',
    });
  });

  test('any other failed ticket throws', async () => {
    setExpoResponse([{ status: 'error', message: 'Slow down', details: { error: 'MessageRateExceeded' } }]);

    await expect(sender.sendExpoPush(createPhoneTarget('phone'), SUMMARY)).rejects.toThrow(
      'MessageRateExceeded',
    );
  });

  test.each([
    ['delivered', { receipt: { status: 'ok' } }],
    ['pending', {}],
    ['unregistered', { receipt: UNREGISTERED_TOKEN_ERROR }],
  ])('a receipt is %s', async (expectedStatus, receipts) => {
    setExpoResponse(receipts);

    expect(await sender.getExpoReceipt('receipt')).toBe(expectedStatus);
  });
});

describe('Web Push', () => {
  test('the request is signed and encrypted, and follows no redirect', async () => {
    fetchMock.mockResolvedValue(new Response(null, { status: 201 }));

    await sender.sendWebPush(createWebTarget(), SUMMARY);

    expect(getRequest()).toMatchObject({
      redirect: 'error',
      headers: {
        TTL: 60,
        'Content-Encoding': 'aes128gcm',
        Authorization: expect.stringContaining(publicKey),
      },
    });
    expect(getRequest().body.includes('Dentist')).toBe(false);
  });

  test.each([404, 410])('status %i reports an unregistered subscription', async (status) => {
    fetchMock.mockResolvedValue(new Response(null, { status }));

    expect(await sender.sendWebPush(createWebTarget(), SUMMARY)).toEqual({ status: 'unregistered' });
  });

  test('status 500 throws', async () => {
    fetchMock.mockResolvedValue(new Response(null, { status: 500 }));

    await expect(sender.sendWebPush(createWebTarget(), SUMMARY)).rejects.toThrow('HTTP_500');
  });
});
