import { calendar, type calendar_v3 } from '@googleapis/calendar';
import { filterEventsInRange, type DateRange } from '@planner/core/calendar/date-range';
import type {
  CalendarProvider,
  EventSyncResult,
  ProviderCalendar,
  ProviderEvent,
} from '../calendar-provider.ts';
import { ignoreFailures, ProviderError } from '../provider-error.ts';
import { createProviderFetch } from './create-provider-fetch.ts';
import {
  formatGoogleEvent,
  isGoogleEventVisible,
  parseGoogleEvent,
  type GoogleEvent,
} from './google-events.ts';
import { getQueryBounds, normalizeCalendarName, normalizeColor } from './provider-values.ts';

const PAGE_SIZE = 2500;
const WRITABLE_ROLES = ['owner', 'writer', 'writerWithoutPrivateAccess'];

/** Returns the response body. The SDK wraps the errors of its fetch implementation; this unwraps them. */
export async function readData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  try {
    return (await request).data;
  } catch (error) {
    throw error instanceof Error && error.cause instanceof Error ? error.cause : error;
  }
}

function parseCalendar(entry: calendar_v3.Schema$CalendarListEntry): ProviderCalendar {
  return {
    externalId: entry.id ?? '',
    name: normalizeCalendarName(entry.summaryOverride ?? entry.summary),
    color: normalizeColor(entry.backgroundColor),
    writable: WRITABLE_ROLES.includes(entry.accessRole ?? ''),
    isPrimary: entry.primary ?? false,
  };
}

function parseEvents(items: GoogleEvent[], range: DateRange): ProviderEvent[] {
  return filterEventsInRange(items.filter(isGoogleEventVisible).map(parseGoogleEvent), range);
}

export function createGoogleProvider(authorizedFetch: typeof fetch, rootUrl?: string): CalendarProvider {
  // The SDK's own retries ignore Retry-After.
  const client = calendar({
    version: 'v3',
    rootUrl,
    retry: false,
    fetchImplementation: createProviderFetch(authorizedFetch),
  });

  async function* listEventPages(query: calendar_v3.Params$Resource$Events$List) {
    let pageToken: string | undefined;
    do {
      const page = await readData(
        client.events.list({ ...query, singleEvents: true, maxResults: PAGE_SIZE, pageToken }),
      );
      const reminders = { overrides: page.defaultReminders };
      const items = page.items?.map((item) => (item.reminders?.useDefault ? { ...item, reminders } : item));
      yield { items: items ?? [], syncToken: page.nextSyncToken ?? null };
      pageToken = page.nextPageToken ?? undefined;
    } while (pageToken !== undefined);
  }

  async function listAllEvents(calendarId: string, range: DateRange): Promise<EventSyncResult> {
    const { start, end } = getQueryBounds(range);
    const result: EventSyncResult = { events: [], replacedIds: 'all', syncToken: null };
    for await (const page of listEventPages({ calendarId, timeMin: start, timeMax: end })) {
      result.events.push(...parseEvents(page.items, range));
      result.syncToken = page.syncToken;
    }
    return result;
  }

  /** Returns null when a series changed: a sync token has no time bounds, so its instances can span decades. */
  async function listChanges(
    calendarId: string,
    range: DateRange,
    syncToken: string,
  ): Promise<EventSyncResult | null> {
    const items: GoogleEvent[] = [];
    let nextSyncToken = null;
    for await (const page of listEventPages({ calendarId, syncToken })) {
      if (page.items.some((item) => item.recurringEventId)) {
        return null;
      }
      items.push(...page.items);
      nextSyncToken = page.syncToken;
    }
    return {
      events: parseEvents(items, range),
      replacedIds: items.flatMap(({ id }) => id ?? []),
      syncToken: nextSyncToken,
    };
  }

  async function getEvent(calendarId: string, eventId: string): Promise<GoogleEvent> {
    const event = await readData(client.events.get({ calendarId, eventId }));
    if (event.status === 'cancelled') {
      throw new ProviderError('notFound', 'cancelled');
    }
    return event;
  }

  return {
    async getAccountLabel() {
      // The id of the primary calendar is the account's email address.
      return parseCalendar(await readData(client.calendarList.get({ calendarId: 'primary' }))).externalId;
    },

    async listCalendars() {
      const calendars = [];
      let pageToken: string | undefined;
      do {
        const page = await readData(client.calendarList.list({ pageToken }));
        calendars.push(...(page.items ?? []).map(parseCalendar));
        pageToken = page.nextPageToken ?? undefined;
      } while (pageToken !== undefined);
      return calendars;
    },

    async listEvents(calendarId, range) {
      return (await listAllEvents(calendarId, range)).events;
    },

    async syncEvents(calendarId, range, syncToken) {
      const changes =
        syncToken === null
          ? null
          : await listChanges(calendarId, range, syncToken).catch(ignoreFailures('notFound', 'invalid'));
      return changes ?? listAllEvents(calendarId, range);
    },

    async createEvent(calendarId, eventKey, fields, timeZone) {
      const requestBody = { id: eventKey, ...formatGoogleEvent(fields, timeZone) };
      const createdEvent = await readData(client.events.insert({ calendarId, requestBody })).catch(
        ignoreFailures('conflict'),
      );
      return parseGoogleEvent(createdEvent ?? (await getEvent(calendarId, eventKey)));
    },

    async updateEvent(calendarId, event, fields, timeZone) {
      const eventId = event.externalId;
      const request = {
        calendarId,
        eventId,
        sendUpdates: 'all',
        requestBody: formatGoogleEvent(fields, timeZone),
      };
      const patchVersion = ({ etag }: Pick<GoogleEvent, 'etag'>) =>
        readData(client.events.patch(request, { headers: { 'if-match': etag ?? '*' } }));
      const updatedEvent = await patchVersion(event).catch(ignoreFailures('conflict'));
      return parseGoogleEvent(updatedEvent ?? (await patchVersion(await getEvent(calendarId, eventId))));
    },

    async deleteEvent(calendarId, event) {
      await readData(
        client.events.delete({ calendarId, eventId: event.externalId, sendUpdates: 'all' }),
      ).catch(ignoreFailures('notFound'));
    },
  };
}
