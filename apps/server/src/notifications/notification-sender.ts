import type { ExpoPushTarget, WebPushTarget } from '@planner/core/api/notification-endpoints';

export interface Alert {
  /** A device replaces the notification that has the same id. */
  id: string;
  title: string;
  body: string;
}

export interface PushMessage {
  /** Null for a silent push, which wakes the app. */
  alert: Alert | null;
  /** How long the push service keeps the message for an unreachable device. */
  lifetimeMs: number;
}

export type PushResult = { status: 'accepted'; receiptId?: string } | { status: 'unregistered' };

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Each function throws when the service refuses the message or cannot be reached. */
export interface NotificationSender {
  sendExpoPush: (target: ExpoPushTarget, message: PushMessage) => Promise<PushResult>;
  getExpoReceipt: (receiptId: string) => Promise<'delivered' | 'pending' | 'unregistered'>;
  sendWebPush: (target: WebPushTarget, message: PushMessage) => Promise<PushResult>;
  sendMail: (mail: Mail) => Promise<void>;
}
