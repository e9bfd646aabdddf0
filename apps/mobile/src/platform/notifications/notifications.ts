import type { PushTarget } from '@planner/core/api/notification-endpoints';
import type { NotificationResponse, NotificationScheduler } from '@planner/core/reminders/local-notification';

/** `inexact`: Android shows notifications, but may delay them because exact alarms are not allowed. */
export type NotificationPermission = 'granted' | 'inexact' | 'undetermined' | 'denied' | 'unsupported';

export type ResponseListener = (response: NotificationResponse) => Promise<void>;

export interface Notifications extends NotificationScheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt. */
  requestPermission: () => Promise<void>;
  /** Opens the system screen that grants the missing permission. Null in a browser, which has no link to it. */
  openSettings: (() => Promise<void>) | null;
  /** Cancels every pending notification and dismisses every presented one. */
  clearNotifications: () => Promise<void>;
  /** Runs `work` after all earlier work, whether the screens or a background task started it. */
  runExclusive: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Also delivers the response that launched the app. Returns the function that unsubscribes. */
  subscribeToResponses: (listener: ResponseListener) => () => void;
  /** Returns null when push is not configured. Throws NetworkError when the push service is unreachable. */
  getPushTarget: (getWebPushKey: () => Promise<string | null>) => Promise<PushTarget | null>;
  /** Invalidates the target at the push service. Throws NetworkError when that is unreachable. */
  deletePushTarget: () => Promise<void>;
}

export function canNotify(permission: NotificationPermission): boolean {
  return permission === 'granted' || permission === 'inexact';
}
