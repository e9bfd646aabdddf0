import type { Kysely } from 'kysely';
import type { BackupTables } from '../backup/backup-tables.ts';
import type { CalendarTables } from '../calendars/calendar-tables.ts';
import type { OAuthTables } from '../oauth/oauth-tables.ts';
import type { SyncTables } from '../sync/sync-tables.ts';

/** The tables in each account's own database. */
export interface AccountTables extends OAuthTables, CalendarTables, SyncTables, BackupTables {
  kysely_migration: { name: string; timestamp: string };
}

export type AccountDatabase = Kysely<AccountTables>;
