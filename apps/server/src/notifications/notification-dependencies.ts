import { type } from 'arktype';
import { positiveIntegerSchema } from '../config/config-schemas.ts';
import type { NotificationSender } from './notification-sender.ts';
import { createExpoSender } from './senders/create-expo-sender.ts';
import { createMailSender } from './senders/create-mail-sender.ts';
import { createWebPushSender } from './senders/create-web-push-sender.ts';

export const notificationConfigSchema = type({
  'EXPO_ACCESS_TOKEN?': 'string',
  VAPID_PUBLIC_KEY: type(/^[\w-]{87}$/).describe('a VAPID public key in base64url'),
  VAPID_PRIVATE_KEY: type(/^[\w-]{43}$/).describe('a VAPID private key in base64url'),
  MAIL_FROM: 'string.email',
  SMTP_HOST: 'string',
  SMTP_PORT: positiveIntegerSchema.default('587'),
  'SMTP_USER?': 'string',
  'SMTP_PASSWORD?': 'string',
});

export interface NotificationDependencies {
  notificationSender: NotificationSender;
  /** Browsers subscribe with this key. With null they schedule their own summary. */
  webPushPublicKey: string | null;
}

export function createNotificationDependencies(
  config: typeof notificationConfigSchema.infer,
): NotificationDependencies {
  return {
    webPushPublicKey: config.VAPID_PUBLIC_KEY,
    notificationSender: {
      ...createExpoSender(config.EXPO_ACCESS_TOKEN),
      sendWebPush: createWebPushSender({
        subject: `mailto:${config.MAIL_FROM}`,
        publicKey: config.VAPID_PUBLIC_KEY,
        privateKey: config.VAPID_PRIVATE_KEY,
      }),
      sendMail: createMailSender({
        from: config.MAIL_FROM,
        host: config.SMTP_HOST,
        port: config.SMTP_PORT,
        user: config.SMTP_USER,
        password: config.SMTP_PASSWORD,
      }),
    },
  };
}
