import { randomUUID } from 'node:crypto';
import { startFakeApi } from './start-fake-api.ts';

const PAGE_SIZE = 2;
const CALENDAR_PATH = '/me/calendars/:calendarId';
const DELTA_OCCURRENCE_FIELDS = ['id', 'type', 'seriesMasterId', 'start', 'end'];

export const GRAPH_CALENDARS = [
  {
    id: 'AAMk/work=',
    name: 'Work',
    hexColor: '#d9662b',
    canEdit: true,
    isDefaultCalendar: true,
    owner: { address: 'user@example.com' },
  },
  { id: 'AAMk/holidays=', name: 'Holidays', hexColor: '', canEdit: false },
];

function sendError(reply, status, code) {
  return reply.code(status).send({ error: { code } });
}

export function formatGraphTime(instant) {
  return { dateTime: new Date(instant).toISOString().replace('Z', '0000'), timeZone: 'UTC' };
}

function createLink(request, query) {
  return `http://${request.host}${request.url.split('?')[0]}?${new URLSearchParams(query)}`;
}

function createPage(request, items, lastPageFields = {}) {
  const startIndex = Number(request.query.$skiptoken ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  const nextLink = createLink(request, { ...request.query, $skiptoken: endIndex });
  return {
    value: items.slice(startIndex, endIndex),
    ...(endIndex < items.length ? { '@odata.nextLink': nextLink } : lastPageFields),
  };
}

function selectFields(event, names) {
  return Object.fromEntries(['@odata.etag', ...names].map((name) => [name, event[name]]));
}

/** Bodies are HTML unless the request prefers text, and originalStart must be selected. */
function formatEvent({ query, headers }, event) {
  const html = event.body?.content ?? '';
  const text = html
    .replace(/<.*?>/g, '')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
  const prefersText = headers.prefer.includes('outlook.body-content-type="text"');
  const result = {
    ...event,
    body: prefersText ? { contentType: 'text', content: text } : { contentType: 'html', content: html },
  };
  return query.$select
    ? selectFields(result, query.$select.split(','))
    : { ...result, originalStart: undefined };
}

function convertBodyToHtml(body) {
  return body?.contentType === 'text'
    ? { content: body.content.replaceAll('&', '&amp;').replaceAll('<', '&lt;') }
    : body;
}

function hasValidTimes({ isAllDay, start, end }) {
  const pattern = isAllDay ? /T00:00:00(\.0+)?$/ : /T[\d:.]+$/;
  return [start, end].every(
    (time) => pattern.test(time.dateTime) && time.timeZone === (isAllDay ? start.timeZone : 'UTC'),
  );
}

function isInView(event, { startDateTime, endDateTime }) {
  return !event.isDeleted && event.end.dateTime > startDateTime && event.start.dateTime < endDateTime;
}

/** The part of Microsoft Graph that the adapter uses. A series is stored as its master and occurrences. */
export async function startFakeGraph() {
  const events = new Map();
  const hooks = { beforePatch() {} };
  let version = 0;

  function saveEvent(event) {
    version++;
    events.set(event.id, {
      type: 'singleInstance',
      ...event,
      body: convertBodyToHtml(event.body),
      version,
      '@odata.etag': `W/"${version}"`,
    });
    return events.get(event.id);
  }

  function listDelta(request, reply) {
    const { $deltatoken, $skiptoken, ...bounds } = request.query;
    if (Object.keys(bounds).some((name) => name.startsWith('$'))) {
      return sendError(reply, 400, 'ErrorInvalidUrlQuery');
    }
    if ($deltatoken === 'expired') {
      return sendError(reply, 410, 'syncStateNotFound');
    }
    const changedEvents = [...events.values()].filter((event) => event.version > Number($deltatoken ?? 0));
    const items = changedEvents.flatMap((event) => {
      if (!isInView(event, bounds)) {
        // A deleted occurrence has no tombstone.
        return event.seriesMasterId ? [] : { id: event.id, '@removed': { reason: 'deleted' } };
      }
      return event.type === 'occurrence'
        ? selectFields(event, DELTA_OCCURRENCE_FIELDS)
        : formatEvent(request, event);
    });
    return createPage(request, items, {
      '@odata.deltaLink': createLink(request, { ...bounds, $deltatoken: version }),
    });
  }

  const api = await startFakeApi((app) => {
    app.addHook('preHandler', async ({ method, params, headers }, reply) => {
      if (!headers.prefer?.includes('IdType="ImmutableId"')) {
        return sendError(reply, 400, 'ImmutableIdRequiredByFake');
      }
      if (method !== 'GET' && params.calendarId !== GRAPH_CALENDARS[0].id) {
        return sendError(reply, 403, 'ErrorAccessDenied');
      }
      if (
        params.eventId !== undefined &&
        (!events.has(params.eventId) || events.get(params.eventId).isDeleted)
      ) {
        return sendError(reply, 404, 'ErrorItemNotFound');
      }
    });
    app.get('/me/calendar', () => GRAPH_CALENDARS[0]);
    app.get('/me/calendars', (request) => createPage(request, GRAPH_CALENDARS));
    app.get(`${CALENDAR_PATH}/calendarView/delta`, listDelta);
    app.get(`${CALENDAR_PATH}/events/:eventId`, (request) =>
      formatEvent(request, events.get(request.params.eventId)),
    );

    app.get(`${CALENDAR_PATH}/calendarView`, (request) => {
      const items = [...events.values()].filter(
        (event) => event.type !== 'seriesMaster' && isInView(event, request.query),
      );
      return createPage(
        request,
        items.map((event) => formatEvent(request, event)),
      );
    });

    app.post(`${CALENDAR_PATH}/events`, (request, reply) => {
      if (!hasValidTimes(request.body)) {
        return sendError(reply, 400, 'ErrorInvalidRequest');
      }
      const { transactionId } = request.body;
      const existingEvent = [...events.values()].find(
        (event) => transactionId && event.transactionId === transactionId,
      );
      return reply
        .code(201)
        .send(
          formatEvent(request, existingEvent ?? saveEvent({ ...request.body, id: `AAk/${randomUUID()}=` })),
        );
    });

    app.patch(`${CALENDAR_PATH}/events/:eventId`, (request, reply) => {
      hooks.beforePatch();
      const event = { ...events.get(request.params.eventId), ...request.body };
      if (![undefined, event['@odata.etag']].includes(request.headers['if-match'])) {
        return sendError(reply, 412, 'ErrorIrresolvableConflict');
      }
      if (event.isOnlineMeeting && !event.body.content.includes('class="me-email-text"')) {
        Object.assign(event, { isOnlineMeeting: false, onlineMeeting: null });
      }
      return hasValidTimes(event)
        ? formatEvent(request, saveEvent(event))
        : sendError(reply, 400, 'ErrorInvalidRequest');
    });

    app.delete(`${CALENDAR_PATH}/events/:eventId`, ({ params }, reply) => {
      const { seriesMasterId } = saveEvent({ ...events.get(params.eventId), isDeleted: true });
      if (seriesMasterId) {
        saveEvent(events.get(seriesMasterId));
      }
      return reply.code(204).send();
    });
  });
  return { ...api, events, hooks, saveEvent };
}
