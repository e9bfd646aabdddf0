import { type } from 'arktype';
import { localDateSchema } from '../time/time-schemas.ts';
import { defineEndpoint } from './endpoint.ts';

export const pushTargetSchema = type({
  platform: "'ios' | 'android'",
  token: /^Expo(?:nent)?PushToken\[[\w-]{1,200}\]$/,
}).or({
  platform: "'web'",
  endpoint: 'string.url <= 2000',
  /** A P-256 public key of 65 bytes and a secret of 16 bytes, in base64url. */
  keys: { p256dh: /^[\w-]{87}$/, auth: /^[\w-]{22}$/ },
});

export type PushTarget = typeof pushTargetSchema.infer;
export type WebPushTarget = Extract<PushTarget, { platform: 'web' }>;
export type ExpoPushTarget = Exclude<PushTarget, WebPushTarget>;

function isLocale(text: string): boolean {
  try {
    new Intl.DateTimeFormat(text);
    return true;
  } catch {
    return false;
  }
}

const pushDeviceSchema = type({
  target: pushTargetSchema,
  locale: type('string <= 100').narrow((text, context) => isLocale(text) || context.mustBe('a language tag')),
  uses24HourClock: 'boolean',
  /** True when the device schedules its own morning summary, so the server sends it only nudges. */
  hasLocalSummary: 'boolean',
  /** The date of the last summary that the device showed on its own. */
  localSummaryDate: localDateSchema.or('null'),
});
export type PushDeviceInput = typeof pushDeviceSchema.infer;

export const getWebPushKeyEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/notifications/web-push-key',
  input: type({}),
  output: type({ publicKey: 'string | null' }),
});

export const registerPushDeviceEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/notifications/device',
  input: pushDeviceSchema,
  output: type({ deviceId: 'string.uuid' }),
});

/** Needs no session, so a device that signed out offline can call it later. `deviceId` is random and secret. */
export const unregisterPushDeviceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/notifications/device/unregister',
  input: type({ deviceId: 'string.uuid' }),
  output: type({}),
});
