import type { CalendarEvent } from '@planner/core/calendar/calendar-event';
import type { Calendar } from '@planner/core/calendar/calendar';
import type { DateRange } from '@planner/core/calendar/date-range';
import type { EventFields, NewEventFields } from '@planner/core/calendar/event-change';
import type { Clock } from '@planner/core/time/clock';
import type { ReportError } from '../logging/report-error.ts';

export type ProviderCalendar = Omit<Calendar, 'id' | 'connectionId' | 'visible'>;

/** One occurrence. Cancelled and declined occurrences are never returned. */
export type ProviderEvent = Omit<CalendarEvent, 'id' | 'calendarId'>;

export interface EventSyncResult {
  events: ProviderEvent[];
  /** `events` replaces the cached events with one of these as externalId or seriesKey, or the whole range. */
  replacedIds: string[] | 'all';
  syncToken: string | null;
}

/**
 * One connected account. `calendarId` is a calendar's externalId. Methods throw ReauthRequiredError,
 * ProviderError, or UserError for a change that the adapter itself refuses.
 */
export interface CalendarProvider {
  /** Returns the account's email address, which identifies the connection. */
  getAccountLabel: () => Promise<string>;
  listCalendars: () => Promise<ProviderCalendar[]>;
  listEvents: (calendarId: string, range: DateRange) => Promise<ProviderEvent[]>;
  /** Returns what changed in `range` since `syncToken`; everything when the token is null or expired. */
  syncEvents: (calendarId: string, range: DateRange, syncToken: string | null) => Promise<EventSyncResult>;
  /** Creates at most one event for each `eventKey`. The result has that key. */
  createEvent: (
    calendarId: string,
    eventKey: string,
    fields: NewEventFields,
    timeZone: string,
  ) => Promise<ProviderEvent>;
  /** Changes only `fields`, and only in this occurrence. */
  updateEvent: (
    calendarId: string,
    event: ProviderEvent,
    fields: Partial<EventFields>,
    timeZone: string,
  ) => Promise<ProviderEvent>;
  /** Deletes only this occurrence. Succeeds when it is already deleted. */
  deleteEvent: (calendarId: string, event: ProviderEvent, timeZone: string) => Promise<void>;
}

export interface CalDavCredentials {
  username: string;
  password: string;
}

export interface CalDavServices {
  clock: Clock;
  /** Receives the error of a calendar object that cannot be parsed and is skipped. */
  reportError: ReportError;
}

/** The adapter factories that an entry point injects. `authorizedFetch` adds the OAuth access token. */
export interface CalendarProviders {
  google: (authorizedFetch: typeof fetch) => CalendarProvider;
  outlook: (authorizedFetch: typeof fetch) => CalendarProvider;
  icloud: (credentials: CalDavCredentials, services: CalDavServices) => CalendarProvider;
}
