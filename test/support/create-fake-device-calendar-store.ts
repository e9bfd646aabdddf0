import { filterEventsInRange } from '@planner/core/calendar/date-range';
import { DEVICE_KEY_PREFIX } from '@planner/core/calendar/device/device-calendar-store';
import { randomUUID } from 'node:crypto';

/** Returns a DeviceCalendarStore with one calendar, "Home". Tests edit `events`, `calendars` and `isPermitted`. */
export function createFakeDeviceCalendarStore() {
  const store = {
    isPermitted: true,
    calendars: [{ externalId: 'home', name: 'Home', color: '#D9662B', writable: true }],
    events: [],
    hasPermission: async () => store.isPermitted,
    requestPermission: async () => store.isPermitted,
    listCalendars: async () => store.calendars,
    listEvents: async (calendarId, range) =>
      filterEventsInRange(store.events, range).filter((event) => event.calendarId === calendarId),
    addEvent(fields) {
      const externalId = randomUUID();
      const defaults = {
        calendarId: 'home',
        seriesKey: null,
        location: null,
        description: null,
        meetingUrl: null,
      };
      const eventKey = DEVICE_KEY_PREFIX + externalId;
      store.events.push({ ...defaults, externalId, eventKey, allDay: false, hasAttendees: false, ...fields });
      return store.events.at(-1);
    },
    createEvent: async (calendarId, { time, ...fields }) =>
      store.addEvent({ calendarId, ...fields, ...time }),
    moveEvent: (calendarId, event, targetCalendarId) =>
      store.updateEvent(calendarId, event, { calendarId: targetCalendarId }),
    async updateEvent(_calendarId, { eventKey }, { time, ...fields }) {
      const event = store.events.find((candidate) => candidate.eventKey === eventKey);
      return event ? Object.assign(event, fields, time) : null;
    },
    async deleteEvent(calendarId, { eventKey }) {
      store.events = store.events.filter(
        (event) => event.calendarId !== calendarId || event.eventKey !== eventKey,
      );
    },
  };
  return store;
}
