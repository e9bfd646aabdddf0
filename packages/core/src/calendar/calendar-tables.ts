import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from '../time/time-zone.ts';
import type { CalendarEvent } from './calendar-event.ts';
import type { Calendar, CalendarConnection } from './calendar.ts';
import type { EventChange } from './event-change.ts';
import type { EventDraft } from './event-draft.ts';

export interface CalendarTables {
  calendarConnections: CalendarConnection & {
    /** True when the events come from this device's calendar store, which the server never sees. */
    isDevice: Generated<boolean>;
  };
  calendars: Calendar & { isVisibilityPending: Generated<boolean> };
  /** What the user sees: the provider's events with the queued changes applied. */
  events: CalendarEvent & {
    /** The id of the event's search document. */
    searchId: string;
    maxDurationDays: GeneratedAlways<number | null>;
  };
  /** Event edits that the provider has not accepted yet. */
  eventChanges: {
    sequence: Generated<number>;
    id: string;
    eventId: string;
    /** The change that must be accepted first. A move deletes the original only after creating the copy. */
    prerequisiteId: string | null;
    payload: { change: EventChange; draft: EventDraft };
    attemptCount: Generated<number>;
    retryAt: Instant | null;
  };
  /** The provider's version of each event that has queued changes. A rejection restores it. */
  confirmedEvents: { id: string; payload: CalendarEvent };
  rejectedEventChanges: {
    id: string;
    eventId: string;
    kind: EventChange['kind'];
    /** Written for the user. */
    reason: string;
    payload: EventDraft;
  };
}
