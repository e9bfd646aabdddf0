import type {
  Mail,
  NotificationSender,
  PushMessage,
} from '@planner/server/notifications/notification-sender';
import type { DevEnvironment } from '../dev-environment.ts';

/** Records messages instead of sending them. `address` is an Expo token or a Web Push endpoint. */
function createRecordingSender() {
  const pushes: (PushMessage & { address: string })[] = [];
  const mails: Mail[] = [];
  const unregisteredAddresses = new Set<string>();
  const sender: NotificationSender = {
    sendExpoPush({ token }, message) {
      pushes.push({ address: token, ...message });
      return Promise.resolve({ status: 'accepted', receiptId: token });
    },
    getExpoReceipt: (token) =>
      Promise.resolve(unregisteredAddresses.has(token) ? 'unregistered' : 'delivered'),
    sendWebPush({ endpoint }, message) {
      pushes.push({ address: endpoint, ...message });
      return Promise.resolve({ status: unregisteredAddresses.has(endpoint) ? 'unregistered' : 'accepted' });
    },
    sendMail(mail) {
      mails.push(mail);
      return Promise.resolve();
    },
  };
  return { ...sender, pushes, mails, unregisteredAddresses };
}

/** `/dev/notifications` lists the recorded messages. */
export function createDevNotificationDependencies({ addRoutes }: DevEnvironment) {
  const notificationSender = createRecordingSender();
  const { pushes, mails } = notificationSender;
  addRoutes((app) => void app.get('/dev/notifications', () => ({ pushes, mails })));
  // Without a key, a browser never contacts its vendor's push service.
  return { notificationSender, webPushPublicKey: null };
}
