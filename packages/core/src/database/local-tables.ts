import type { CalendarTables } from '../calendar/calendar-tables.ts';
import type { ImportTables } from '../import/import-tables.ts';
import type { NoteTables } from '../notes/note-tables.ts';
import type { ReminderTables } from '../reminders/reminder-tables.ts';
import type { SearchTables } from '../search/search-tables.ts';
import type { SubscriptionTables } from '../subscriptions/subscription-tables.ts';
import type { EntityTables } from '../sync/entities.ts';
import type { SyncTables } from '../sync/sync-tables.ts';

export interface LocalTables
  extends
    EntityTables,
    SyncTables,
    NoteTables,
    SearchTables,
    CalendarTables,
    ReminderTables,
    ImportTables,
    SubscriptionTables {
  deviceState: { key: string; value: string };
}

export type TableName = keyof LocalTables;
