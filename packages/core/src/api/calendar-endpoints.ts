import { type } from 'arktype';
import { calendarEventSchema } from '../calendar/calendar-event.ts';
import { calendarSchema, connectionSchema } from '../calendar/calendar.ts';
import { eventChangeSchema } from '../calendar/event-change.ts';
import { timeZoneSchema } from '../time/time-schemas.ts';
import { defineEndpoint } from './endpoint.ts';
import { oauthResponseSchema } from './oauth-endpoints.ts';

/** The error code of a request that can never succeed. Its message is written for the user. */
export const CALENDAR_REJECTION_CODE = 'calendarRejection';

/** Connects a Google or Outlook account, or reconnects it when it is already connected. */
export const connectOAuthCalendarEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/calendars/connections/oauth',
  input: oauthResponseSchema.merge({ timeZone: timeZoneSchema }),
  output: type({ connectionId: 'string' }),
});

export const connectICloudEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/calendars/connections/icloud',
  input: type({ username: '0 < string <= 320', password: '0 < string <= 200', timeZone: timeZoneSchema }),
  output: type({ connectionId: 'string' }),
});

export const removeConnectionEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/api/calendars/connections',
  input: type({ connectionId: 'string.uuid' }),
  output: type({}),
});

export const setCalendarVisibilityEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/api/calendars/visibility',
  input: type({ calendarId: 'string.uuid', visible: 'boolean' }),
  output: type({}),
});

/** Updates the server's cache from the providers. */
export const refreshCalendarsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/calendars/refresh',
  input: type({}),
  output: type({}),
});

/** Adds a month (`YYYY-MM`) to the server's cache. `isComplete` is false when a calendar failed. */
export const loadMonthEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/calendars/months',
  input: type({ month: /^[12]\d{3}-(0[1-9]|1[0-2])$/ }),
  output: type({ isComplete: 'boolean' }),
});

/**
 * Returns all connections and calendars, and one page of the events that changed after `cursor`.
 * The server uses `timeZone` for the events it writes and for those that have no zone of their own.
 */
export const pullCalendarsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/api/calendars/changes',
  input: type({ cursor: /^\d{1,15}$/, timeZone: timeZoneSchema }),
  output: type({
    connections: connectionSchema.array(),
    calendars: calendarSchema.array(),
    events: calendarEventSchema.array(),
    deletedEventIds: 'string[]',
    cursor: 'string',
    hasMore: 'boolean',
  }),
});

/** Writes one change to the provider. Repeating a change has no further effect. */
export const pushEventChangeEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/calendars/changes',
  input: eventChangeSchema,
  output: type({ event: calendarEventSchema.or('null') }),
});
