import type { Instant } from '../time/time-zone.ts';

export interface ReminderTables {
  snoozes: { taskId: string; fireAt: Instant };
  /** Notifications that were scheduled and not canceled. One whose `fireAt` has passed counts as delivered. */
  scheduledNotifications: { id: string; fireAt: Instant };
  /** Notification actions that were applied, so a redelivered action is ignored. */
  handledNotifications: { id: string; handledAt: Instant };
}
