import type { Generated } from 'kysely';
import type { Instant } from '../time/time-zone.ts';

export interface CalendarTables {
  calendarConnections: {
    id: string;
    provider: 'google' | 'icloud' | 'outlook';
    accountLabel: string;
    status: 'ok' | 'needsReauth' | 'error';
    lastSyncAt: Instant | null;
  };
  calendars: {
    id: string;
    connectionId: string;
    externalId: string;
    name: string;
    color: string;
    visible: boolean;
    writable: boolean;
  };
  events: {
    id: string;
    calendarId: string;
    externalId: string;
    /** Identifies one occurrence across moves, resyncs and reconnections. */
    eventKey: string;
    /** Shared by the occurrences of a recurring event. */
    seriesKey: string | null;
    etag: string | null;
    title: string;
    /** An Instant, or a LocalDate when `allDay`. */
    start: string;
    /** Exclusive. An Instant, or a LocalDate when `allDay`. */
    end: string;
    allDay: boolean;
    location: string | null;
    meetingUrl: string | null;
    description: string | null;
  };
  /** Event edits that the provider has not accepted yet. */
  eventChanges: { sequence: Generated<number>; id: string; eventId: string; payload: object };
}
