import { SNOOZE_MINUTES } from '@planner/core/reminders/apply-notification-response';

export const REMINDER_ACTIONS = [
  { action: 'snooze', title: `Snooze ${SNOOZE_MINUTES} min` },
  { action: 'done', title: 'Done' },
] as const;
