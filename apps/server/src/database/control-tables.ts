import type { Kysely } from 'kysely';
import type { AccountDirectoryTables } from '../accounts/account-directory-tables.ts';
import type { AuthTables } from '../auth/auth-tables.ts';
import type { BackupControlTables } from '../backup/backup-tables.ts';
import type { CalendarControlTables } from '../calendars/calendar-tables.ts';
import type { NotificationTables } from '../notifications/notification-tables.ts';
import type { SubscriptionTables } from '../subscriptions/subscription-tables.ts';

/** The tables shared by all accounts. They hold no note, task or event content. */
export interface ControlTables
  extends
    AccountDirectoryTables,
    AuthTables,
    SubscriptionTables,
    CalendarControlTables,
    NotificationTables,
    BackupControlTables {}

export type ControlDatabase = Kysely<ControlTables>;
