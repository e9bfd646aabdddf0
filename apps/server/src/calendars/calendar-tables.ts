import type { Calendar, CalendarConnection } from '@planner/core/calendar/calendar';
import type { CalendarEvent } from '@planner/core/calendar/calendar-event';
import type { DateRange } from '@planner/core/calendar/date-range';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface CalendarTables {
  calendarConnections: Omit<CalendarConnection, 'id'> & {
    id: Generated<string>;
    /** The provider's Retry-After. No request is sent before it. */
    retryAt: Date | null;
    /** Set for Google and Outlook. */
    grantId: string | null;
    /** Set for iCloud. */
    encryptedPassword: string | null;
  };
  calendars: Omit<Calendar, 'id' | 'visible'> & {
    id: Generated<string>;
    visible: Generated<boolean>;
    syncToken: string | null;
    /** The range for which `syncToken` is valid. */
    syncRange: DateRange | null;
  };
  events: {
    id: string;
    calendarId: string;
    /** Increases with every write. Clients use it as their cursor. */
    sequence: Generated<string>;
    /** Null marks a deleted event. */
    payload: CalendarEvent | null;
    start: GeneratedAlways<string | null>;
    end: GeneratedAlways<string | null>;
  };
  appliedEventChanges: { id: string; appliedAt: Date };
}

export interface CalendarControlTables {
  /** One row for each account that has ever connected a calendar. */
  calendarSchedules: { accountId: string; timeZone: string; activeAt: Date; refreshAt: Date };
}

export type ConnectionRow = Selectable<CalendarTables['calendarConnections']>;
export type CalendarRow = Selectable<CalendarTables['calendars']>;
