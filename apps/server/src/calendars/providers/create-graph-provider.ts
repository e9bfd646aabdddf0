import type { Calendar } from '@microsoft/microsoft-graph-types';
import { filterEventsInRange, type DateRange } from '@planner/core/calendar/date-range';
import type { CalendarProvider, EventSyncResult, ProviderEvent } from '../calendar-provider.ts';
import { ignoreFailures, ProviderError } from '../provider-error.ts';
import { createProviderFetch } from './create-provider-fetch.ts';
import {
  formatGraphEvent,
  formatOnlineMeetingBody,
  GRAPH_EVENT_FIELDS,
  isGraphEventVisible,
  parseGraphEvent,
  type GraphEvent,
} from './graph-events.ts';
import { getQueryBounds, normalizeCalendarName, normalizeColor } from './provider-values.ts';

const GRAPH_URL = 'https://graph.microsoft.com/v1.0';
const PAGE_SIZE = 250;

interface GraphRequest {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  body?: object;
  etag?: string | null;
  bodyContentType?: 'text' | 'html';
}

interface GraphPage<Item> {
  value: Item[];
  '@odata.nextLink'?: string;
  '@odata.deltaLink'?: string;
}

function formatRangeQuery(range: DateRange): string {
  const { start, end } = getQueryBounds(range);
  return `startDateTime=${start}&endDateTime=${end}`;
}

function parseEvents(items: GraphEvent[], range: DateRange): ProviderEvent[] {
  return filterEventsInRange(items.filter(isGraphEventVisible).map(parseGraphEvent), range);
}

export function createGraphProvider(authorizedFetch: typeof fetch, baseUrl = GRAPH_URL): CalendarProvider {
  const providerFetch = createProviderFetch(authorizedFetch);
  const getCalendarUrl = (calendarId: string) => `${baseUrl}/me/calendars/${encodeURIComponent(calendarId)}`;
  const getEventUrl = (calendarId: string, { externalId }: ProviderEvent) =>
    `${getCalendarUrl(calendarId)}/events/${encodeURIComponent(externalId)}`;

  function sendRequest(url: string, { method, body, etag, bodyContentType = 'text' }: GraphRequest) {
    return providerFetch(url, {
      method,
      headers: {
        prefer: `IdType="ImmutableId", outlook.body-content-type="${bodyContentType}", odata.maxpagesize=${PAGE_SIZE}`,
        ...(body && { 'content-type': 'application/json' }),
        ...(etag && { 'if-match': etag }),
      },
      body: body && JSON.stringify(body),
    });
  }

  async function fetchJson<Result>(url: string, request: GraphRequest = {}): Promise<Result> {
    return (await (await sendRequest(url, request)).json()) as Result;
  }

  async function fetchAllPages<Item>(url: string): Promise<{ items: Item[]; deltaLink: string | null }> {
    let page = await fetchJson<GraphPage<Item>>(url);
    const items = page.value;
    while (page['@odata.nextLink'] !== undefined) {
      page = await fetchJson<GraphPage<Item>>(page['@odata.nextLink']);
      items.push(...page.value);
    }
    return { items, deltaLink: page['@odata.deltaLink'] ?? null };
  }

  async function listEvents(calendarId: string, range: DateRange): Promise<ProviderEvent[]> {
    const query = `${formatRangeQuery(range)}&$select=${GRAPH_EVENT_FIELDS}&$top=${PAGE_SIZE}`;
    const { items } = await fetchAllPages<GraphEvent>(`${getCalendarUrl(calendarId)}/calendarView?${query}`);
    return parseEvents(items, range);
  }

  /** Returns null when a series changed: a delta omits its occurrences' fields and deletions. */
  async function listChanges(range: DateRange, url: string): Promise<EventSyncResult | null> {
    const { items, deltaLink } = await fetchAllPages<GraphEvent>(url);
    if (items.some((item) => !item['@removed'] && item.type !== 'singleInstance')) {
      return null;
    }
    // An event can repeat in a delta; its last entry is current.
    const itemsById = new Map(items.map((item) => [item.id, item]));
    return {
      events: parseEvents([...itemsById.values()], range),
      replacedIds: [...itemsById.keys()],
      syncToken: deltaLink,
    };
  }

  async function listAllEvents(calendarId: string, range: DateRange): Promise<EventSyncResult> {
    // The delta link is obtained first, so a change during the listing appears in the next delta.
    const { deltaLink } = await fetchAllPages(
      `${getCalendarUrl(calendarId)}/calendarView/delta?${formatRangeQuery(range)}`,
    );
    return { events: await listEvents(calendarId, range), replacedIds: 'all', syncToken: deltaLink };
  }

  return {
    async getAccountLabel() {
      const { owner } = await fetchJson<Calendar>(`${baseUrl}/me/calendar`);
      if (!owner?.address) {
        throw new ProviderError('invalid', 'missingOwnerAddress');
      }
      return owner.address;
    },

    async listCalendars() {
      const { items } = await fetchAllPages<Calendar & { id: string }>(`${baseUrl}/me/calendars`);
      return items.map((calendar) => ({
        externalId: calendar.id,
        name: normalizeCalendarName(calendar.name),
        color: normalizeColor(calendar.hexColor),
        writable: calendar.canEdit ?? false,
        isPrimary: calendar.isDefaultCalendar ?? false,
      }));
    },

    listEvents,

    async syncEvents(calendarId, range, syncToken) {
      const changes =
        syncToken === null
          ? null
          : await listChanges(range, syncToken).catch(ignoreFailures('notFound', 'invalid'));
      return changes ?? listAllEvents(calendarId, range);
    },

    async createEvent(calendarId, eventKey, fields, timeZone) {
      const body = { transactionId: eventKey, ...formatGraphEvent(fields, timeZone) };
      return parseGraphEvent(
        await fetchJson(`${getCalendarUrl(calendarId)}/events`, { method: 'POST', body }),
      );
    },

    async updateEvent(calendarId, event, fields, timeZone) {
      const url = getEventUrl(calendarId, event);
      async function patchCurrentVersion(): Promise<GraphEvent> {
        const current = await fetchJson<GraphEvent>(url, { bodyContentType: 'html' });
        const body = formatGraphEvent(fields, timeZone);
        if (current.isOnlineMeeting && fields.description !== undefined) {
          body.body = formatOnlineMeetingBody(current.body?.content ?? '', fields.description ?? '');
        }
        return fetchJson(url, { method: 'PATCH', body, etag: current['@odata.etag'] });
      }
      const updatedEvent =
        (await patchCurrentVersion().catch(ignoreFailures('conflict'))) ?? (await patchCurrentVersion());
      // The response lacks originalStart, from which an occurrence's key is derived.
      return { ...parseGraphEvent(updatedEvent), eventKey: event.eventKey };
    },

    async deleteEvent(calendarId, event) {
      await sendRequest(getEventUrl(calendarId, event), { method: 'DELETE' }).catch(
        ignoreFailures('notFound'),
      );
    },
  };
}
