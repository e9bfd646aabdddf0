import { startFakeApi } from './start-fake-api.ts';

const PAGE_SIZE = 2;
const EVENTS_PATH = '/calendar/v3/calendars/:calendarId/events';
const PARAMETERS_FORBIDDEN_WITH_SYNC_TOKEN = ['timeMin', 'timeMax', 'updatedMin', 'orderBy', 'q', 'iCalUID'];
const DEFAULT_REMINDERS = [{ method: 'popup', minutes: 10 }];

export const GOOGLE_CALENDARS = [
  {
    id: 'user@example.com',
    summary: 'user@example.com',
    summaryOverride: 'Work',
    backgroundColor: '#d9662b',
    accessRole: 'owner',
    primary: true,
  },
  { id: 'en.usa#holiday@example.com', summary: 'Holidays', accessRole: 'reader' },
];

export function createGoogleErrorBody(code, reason) {
  return { error: { code, errors: [{ reason }] } };
}

function sendError(reply, status, reason) {
  return reply.code(status).send(createGoogleErrorBody(status, reason));
}

/** The first page is empty, which the API allows. Only the last has `lastPageFields`. */
function createPage(items, pageToken, lastPageFields = {}) {
  const startIndex = Number(pageToken ?? 0);
  const endIndex = pageToken === undefined ? 0 : startIndex + PAGE_SIZE;
  const pageFields = endIndex < items.length ? { nextPageToken: String(endIndex) } : lastPageFields;
  return { items: items.slice(startIndex, endIndex), ...pageFields };
}

/** Applies PATCH semantics: nested objects merge, and null removes a field. */
function mergePatch(target, patch) {
  const result = { ...target };
  for (const [name, value] of Object.entries(patch)) {
    result[name] = value?.constructor === Object ? mergePatch(result[name], value) : (value ?? undefined);
  }
  return result;
}

function hasValidTimes({ start, end }) {
  const isDate = (time) => /^\d{4}-\d\d-\d\d$/.test(time?.date) && !time.dateTime;
  const isDateTime = (time) => /T.+(Z|[+-]\d\d:\d\d)$/.test(time?.dateTime) && !time.date;
  return [start, end].every(isDate) || [start, end].every(isDateTime);
}

function isInBounds({ start, end }, { timeMin, timeMax }) {
  return (
    Date.parse(end.date ?? end.dateTime) > Date.parse(timeMin) &&
    Date.parse(start.date ?? start.dateTime) < Date.parse(timeMax)
  );
}

/** The part of Google Calendar v3 that the adapter uses. A series is stored as its instances. */
export async function startFakeGoogle() {
  const events = new Map();
  let version = 0;

  function saveEvent(event) {
    events.set(event.id, { status: 'confirmed', ...event, etag: `"${++version}"` });
    return events.get(event.id);
  }

  function listEvents({ query }, reply) {
    if (query.singleEvents !== 'true') {
      return sendError(reply, 400, 'singleEventsRequiredByFake');
    }
    const lastPageFields = query.orderBy ? {} : { nextSyncToken: String(version) };
    if (query.syncToken === undefined) {
      const items = [...events.values()].filter(
        (event) => event.status !== 'cancelled' && isInBounds(event, query),
      );
      return { ...createPage(items, query.pageToken, lastPageFields), defaultReminders: DEFAULT_REMINDERS };
    }
    if (PARAMETERS_FORBIDDEN_WITH_SYNC_TOKEN.some((name) => name in query)) {
      return sendError(reply, 400, 'invalid');
    }
    if (query.syncToken === 'expired') {
      return sendError(reply, 410, 'fullSyncRequired');
    }
    const items = [...events.values()]
      .filter((event) => Number(JSON.parse(event.etag)) > Number(query.syncToken))
      .map((event) => (event.status === 'cancelled' ? { id: event.id, status: event.status } : event));
    return createPage(items, query.pageToken, lastPageFields);
  }

  const api = await startFakeApi((app) => {
    app.addHook('preHandler', async ({ method, params }, reply) => {
      if (method !== 'GET' && params.calendarId !== GOOGLE_CALENDARS[0].id) {
        return sendError(reply, 403, 'requiredAccessLevel');
      }
      if (params.eventId !== undefined && !events.has(params.eventId)) {
        return sendError(reply, 404, 'notFound');
      }
    });
    app.get('/calendar/v3/users/me/calendarList', ({ query }) =>
      createPage(GOOGLE_CALENDARS, query.pageToken),
    );
    app.get('/calendar/v3/users/me/calendarList/primary', () => GOOGLE_CALENDARS[0]);
    app.get(EVENTS_PATH, listEvents);
    app.get(`${EVENTS_PATH}/:eventId`, ({ params }) => events.get(params.eventId));

    app.post(EVENTS_PATH, ({ body }, reply) => {
      if (!/^[a-v0-9]{5,1024}$/.test(body.id) || !hasValidTimes(body)) {
        return sendError(reply, 400, 'invalid');
      }
      return events.has(body.id) ? sendError(reply, 409, 'duplicate') : saveEvent(mergePatch({}, body));
    });

    app.patch(`${EVENTS_PATH}/:eventId`, ({ params, headers, body }, reply) => {
      const event = mergePatch(events.get(params.eventId), body);
      if (![undefined, '*', event.etag].includes(headers['if-match'])) {
        return sendError(reply, 412, 'conditionNotMet');
      }
      return hasValidTimes(event) ? saveEvent(event) : sendError(reply, 400, 'invalid');
    });

    app.delete(`${EVENTS_PATH}/:eventId`, ({ params }, reply) => {
      const event = events.get(params.eventId);
      if (event.status === 'cancelled') {
        return sendError(reply, 410, 'deleted');
      }
      saveEvent({ ...event, status: 'cancelled' });
      return reply.code(204).send();
    });
  });
  return { ...api, events, saveEvent };
}
