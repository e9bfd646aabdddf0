import type { LocalDate } from '../time/local-date.ts';
import type { Instant } from '../time/time-zone.ts';

/** Also the id of the Android channel. */
export type NotificationKind = 'reminder' | 'summary';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  fireAt: Instant;
}

export interface NotificationResponse {
  notificationId: string;
  action: 'open' | 'snooze' | 'done';
}

/** The operating system's list of notifications. */
export interface NotificationScheduler {
  listPending: () => Promise<LocalNotification[]>;
  /** Replaces the pending notification that has the same id. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  listPresentedIds: () => Promise<string[]>;
  dismissNotification: (id: string) => Promise<void>;
}

export const SUMMARY_ID_PREFIX = 'summary:';

/** The id includes `fireAt`, so a reminder and each of its snoozes are separate notifications. */
export function getReminderId(taskId: string, fireAt: Instant): string {
  return `reminder:${taskId}:${Date.parse(fireAt)}`;
}

/** The server's push has the same id, so the system keeps one summary when both arrive. */
export function getSummaryId(date: LocalDate): string {
  return SUMMARY_ID_PREFIX + date;
}

/** Returns null unless `notificationId` is the id of a reminder. */
export function getReminderTaskId(notificationId: string): string | null {
  return /^reminder:([^:]+):/.exec(notificationId)?.[1] ?? null;
}

export function getNotificationKind(notificationId: string): NotificationKind {
  return getReminderTaskId(notificationId) === null ? 'summary' : 'reminder';
}
