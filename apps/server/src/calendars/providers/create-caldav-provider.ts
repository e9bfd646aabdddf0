import type { DateRange } from '@planner/core/calendar/date-range';
import type {
  CalDavCredentials,
  CalDavServices,
  CalendarProvider,
  EventSyncResult,
  ProviderEvent,
} from '../calendar-provider.ts';
import { expandCalendarEvents } from '../expand-calendar-events.ts';
import {
  createCalendarObject,
  readOccurrence,
  removeOccurrence,
  updateOccurrence,
  type OccurrenceQuery,
} from '../icalendar/edit-calendar-object.ts';
import { ignoreFailures } from '../provider-error.ts';
import { createCalDavClient, type CalendarObject } from './create-caldav-client.ts';

// With more changed objects than this, one range query is cheaper than fetching each.
const MAX_MULTIGET_COUNT = 200;

export function createCalDavProvider(
  serverUrl: string,
  credentials: CalDavCredentials,
  { clock, reportError }: CalDavServices,
): CalendarProvider {
  const client = createCalDavClient(serverUrl, credentials);
  let account: ReturnType<typeof client.discoverAccount> | undefined;
  const getAccount = () => (account ??= client.discoverAccount());

  async function expandObjects(objects: CalendarObject[], range: DateRange): Promise<ProviderEvent[]> {
    const { addresses } = await getAccount();
    return objects.flatMap(({ url, etag, icsText }) => {
      try {
        return expandCalendarEvents(icsText, range, addresses).map((event) => ({
          ...event,
          externalId: url,
          etag,
        }));
      } catch (error) {
        reportError(error, 'CalDAV object');
        return [];
      }
    });
  }

  async function listEvents(calendarUrl: string, range: DateRange): Promise<ProviderEvent[]> {
    return expandObjects(await client.queryObjects(calendarUrl, range), range);
  }

  async function listAllEvents(calendarUrl: string, range: DateRange): Promise<EventSyncResult> {
    // The token is read first, so a change during the listing appears in the next sync.
    const syncToken = await client.getSyncToken(calendarUrl);
    return { events: await listEvents(calendarUrl, range), replacedIds: 'all', syncToken };
  }

  async function listChanges(
    calendarUrl: string,
    range: DateRange,
    syncToken: string,
  ): Promise<EventSyncResult | null> {
    // Servers differ in the status with which they refuse an expired token.
    const changes = await client
      .listChangedUrls(calendarUrl, syncToken)
      .catch(ignoreFailures('forbidden', 'conflict', 'notFound', 'invalid'));
    if (changes === null || changes.changedUrls.length > MAX_MULTIGET_COUNT) {
      return null;
    }
    return {
      events: await expandObjects(await client.getObjects(calendarUrl, changes.changedUrls), range),
      replacedIds: [...changes.changedUrls, ...changes.deletedUrls],
      syncToken: changes.syncToken,
    };
  }

  async function fetchEvent(url: string, query: OccurrenceQuery): Promise<ProviderEvent> {
    const { etag, icsText } = await client.getObject(url);
    return { ...readOccurrence(icsText, query), externalId: url, etag };
  }

  /** PUT replaces the whole object, so `editText` runs on the current text, and again after a conflict. */
  async function editObject(url: string, editText: (icsText: string) => string | null): Promise<Response> {
    async function writeCurrentVersion(): Promise<Response> {
      const object = await client.getObject(url);
      return client.writeObject(object, editText(object.icsText));
    }
    return (await writeCurrentVersion().catch(ignoreFailures('conflict'))) ?? writeCurrentVersion();
  }

  return {
    async getAccountLabel() {
      await getAccount();
      return credentials.username;
    },

    async listCalendars() {
      return client.listCalendars((await getAccount()).homeUrl);
    },

    listEvents,

    async syncEvents(calendarUrl, range, syncToken) {
      const changes = syncToken === null ? null : await listChanges(calendarUrl, range, syncToken);
      return changes ?? listAllEvents(calendarUrl, range);
    },

    async createEvent(calendarUrl, eventKey, fields, timeZone) {
      const filename = `${eventKey}.ics`;
      const icsText = createCalendarObject(eventKey, fields, clock.getNow());
      await client.createObject(calendarUrl, filename, icsText).catch(ignoreFailures('conflict'));
      return fetchEvent(calendarUrl + filename, { eventKey, start: fields.time.start, timeZone });
    },

    async updateEvent(_calendarUrl, { externalId, eventKey, start }, fields, timeZone) {
      const query = { eventKey, start, timeZone };
      await editObject(externalId, (icsText) => updateOccurrence(icsText, query, fields, clock.getNow()));
      return fetchEvent(externalId, query);
    },

    async deleteEvent(_calendarUrl, { externalId, eventKey, start }, timeZone) {
      const query = { eventKey, start, timeZone };
      await editObject(externalId, (icsText) => removeOccurrence(icsText, query, clock.getNow())).catch(
        ignoreFailures('notFound'),
      );
    },
  };
}
