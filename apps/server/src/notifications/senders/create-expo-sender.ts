import type { ExpoPushTarget } from '@planner/core/api/notification-endpoints';
import { getNotificationKind } from '@planner/core/reminders/local-notification';
import { SECOND_MS } from '@planner/core/time/durations';
import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import type { NotificationSender, PushMessage } from '../notification-sender.ts';
import { DeliveryError } from './delivery-error.ts';

function toExpoMessage(
  { platform, token }: ExpoPushTarget,
  { alert, lifetimeMs }: PushMessage,
): ExpoPushMessage {
  const envelope = { to: token, ttl: lifetimeMs / SECOND_MS };
  if (alert === null) {
    // APNs requires normal priority for a silent push. Android holds a normal one until the device wakes.
    return { ...envelope, contentAvailable: true, priority: platform === 'ios' ? 'normal' : 'high' };
  }
  const { id, title, body } = alert;
  const channelId = getNotificationKind(id);
  return { ...envelope, title, body, collapseId: id, tag: id, channelId, sound: 'default', priority: 'high' };
}

/** Throws for every error except that of an unregistered token. */
function assertUnregistered({ details }: ExpoPushErrorReceipt): void {
  if (details?.error !== 'DeviceNotRegistered') {
    throw new DeliveryError(details?.error ?? 'ExpoError');
  }
}

export function createExpoSender(
  accessToken: string | undefined,
): Pick<NotificationSender, 'sendExpoPush' | 'getExpoReceipt'> {
  const expo = new Expo({ accessToken });
  return {
    async sendExpoPush(target, message) {
      const [ticket] = await expo.sendPushNotificationsAsync([toExpoMessage(target, message)]);
      if (ticket?.status === 'error') {
        assertUnregistered(ticket);
        return { status: 'unregistered' };
      }
      return { status: 'accepted', receiptId: ticket?.id };
    },
    async getExpoReceipt(receiptId) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([receiptId]))[receiptId];
      if (receipt?.status === 'error') {
        assertUnregistered(receipt);
        return 'unregistered';
      }
      return receipt === undefined ? 'pending' : 'delivered';
    },
  };
}
