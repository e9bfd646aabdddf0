import { createECDH, randomBytes } from 'node:crypto';

export function createPhoneTarget(name) {
  return { platform: 'ios', token: `ExponentPushToken[${name}]` };
}

export function createWebTarget(endpoint = 'https://fcm.googleapis.com/fcm/send/browser') {
  const p256dh = createECDH('prime256v1').generateKeys('base64url');
  return { platform: 'web', endpoint, keys: { p256dh, auth: randomBytes(16).toString('base64url') } };
}
