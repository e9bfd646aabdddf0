import type { DateRange } from '@planner/core/calendar/date-range';
import type { Clock } from '@planner/core/time/clock';
import type {
  CalendarProvider,
  ProviderCalendar,
  ProviderEvent,
} from '@planner/server/calendars/calendar-provider';
import { expandCalendarEvents } from '@planner/server/calendars/expand-calendar-events';
import {
  createCalendarObject,
  readOccurrence,
  removeOccurrence,
  updateOccurrence,
} from '@planner/server/calendars/icalendar/edit-calendar-object';
import { ignoreFailures, ProviderError } from '@planner/server/calendars/provider-error';
import { hash } from 'node:crypto';

export interface FakeCalendar extends ProviderCalendar {
  /** iCalendar text by externalId. */
  objects: Record<string, string>;
}

export interface FakeAccount {
  email: string;
  calendars: FakeCalendar[];
  saveCalendars: () => void;
}

function findCalendar({ calendars }: FakeAccount, calendarId: string): FakeCalendar {
  const calendar = calendars.find(({ externalId }) => externalId === calendarId);
  if (calendar === undefined) {
    throw new ProviderError('notFound');
  }
  return calendar;
}

function getObject({ objects }: FakeCalendar, externalId: string): string {
  const icsText = objects[externalId];
  if (icsText === undefined) {
    throw new ProviderError('notFound');
  }
  return icsText;
}

function expandObjects(account: FakeAccount, calendarId: string, range: DateRange): ProviderEvent[] {
  return Object.entries(findCalendar(account, calendarId).objects).flatMap(([externalId, icsText]) =>
    expandCalendarEvents(icsText, range, [account.email]).map((event) => ({
      ...event,
      externalId,
      etag: null,
    })),
  );
}

/** `authenticate` runs before each operation, as a real provider checks each request's credentials. */
export function createFakeProvider(authenticate: () => Promise<FakeAccount>, clock: Clock): CalendarProvider {
  async function editCalendar<Result>(
    calendarId: string,
    edit: (calendar: FakeCalendar) => Result,
  ): Promise<Result> {
    const account = await authenticate();
    const calendar = findCalendar(account, calendarId);
    if (!calendar.writable) {
      throw new ProviderError('forbidden');
    }
    const result = edit(calendar);
    account.saveCalendars();
    return result;
  }

  return {
    getAccountLabel: async () => (await authenticate()).email,

    listCalendars: async () => (await authenticate()).calendars.map(({ objects, ...calendar }) => calendar),

    listEvents: async (calendarId, range) => expandObjects(await authenticate(), calendarId, range),

    async syncEvents(calendarId, range, previousToken) {
      const account = await authenticate();
      const syncToken = hash('sha256', JSON.stringify(findCalendar(account, calendarId).objects));
      return syncToken === previousToken
        ? { events: [], replacedIds: [], syncToken }
        : { events: expandObjects(account, calendarId, range), replacedIds: 'all', syncToken };
    },

    createEvent: (calendarId, eventKey, fields, timeZone) =>
      editCalendar(calendarId, ({ objects }) => {
        objects[eventKey] ??= createCalendarObject(eventKey, fields, clock.getNow());
        const event = readOccurrence(objects[eventKey], { eventKey, start: fields.time.start, timeZone });
        return { ...event, externalId: eventKey, etag: null };
      }),

    updateEvent: (calendarId, { externalId, eventKey, start }, fields, timeZone) =>
      editCalendar(calendarId, (calendar) => {
        const query = { eventKey, start, timeZone };
        const icsText = updateOccurrence(getObject(calendar, externalId), query, fields, clock.getNow());
        calendar.objects[externalId] = icsText;
        return { ...readOccurrence(icsText, query), externalId, etag: null };
      }),

    async deleteEvent(calendarId, { externalId, eventKey, start }, timeZone) {
      await editCalendar(calendarId, (calendar) => {
        const icsText = removeOccurrence(
          getObject(calendar, externalId),
          { eventKey, start, timeZone },
          clock.getNow(),
        );
        if (icsText === null) {
          delete calendar.objects[externalId];
        } else {
          calendar.objects[externalId] = icsText;
        }
      }).catch(ignoreFailures('notFound'));
    },
  };
}
