import { DEFAULT_CALENDAR_COLOR } from '@planner/core/calendar/calendar';
import { filterEventsInRange } from '@planner/core/calendar/date-range';
import {
  DEVICE_KEY_PREFIX,
  type DeviceCalendarStore,
  type DeviceEvent,
} from '@planner/core/calendar/device/device-calendar-store';
import { DAY_MS } from '@planner/core/time/durations';
import { UserError } from '@planner/core/user-error';
import {
  AttendeeStatus,
  EntityTypes,
  EventStatus,
  ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { updateEventAsync } from 'expo-calendar/legacy';
import type { Device } from '../device/device';
import { toDeviceEvent, toNativeFields } from './native-event';

// Covers the difference between any two time zones.
const SEARCH_MARGIN_MS = 2 * DAY_MS;

/** Other CalDAV accounts, such as Google, have the same source type, so the name identifies iCloud. */
function isICloudCalendar({ source }: ExpoCalendar): boolean {
  return source.type === (SourceType.CALDAV as string) && /icloud/i.test(source.name);
}

async function isHidden(event: ExpoCalendarEvent): Promise<boolean> {
  const attendees = event.organizer ? await event.getAttendees() : [];
  return (
    event.status === EventStatus.CANCELED ||
    attendees.some(({ isCurrentUser, status }) => isCurrentUser && status === AttendeeStatus.DECLINED)
  );
}

/** `start` and `end` are dates or instants. The result can include events just outside them. */
async function listNativeEvents(calendarId: string, start: string, end: string) {
  const calendar = await ExpoCalendar.get(calendarId);
  return calendar.listEvents(
    new Date(Date.parse(start) - SEARCH_MARGIN_MS),
    new Date(Date.parse(end) + SEARCH_MARGIN_MS),
  );
}

/** The store is local, so a write that fails would fail again. */
function throwRejection(cause: unknown): never {
  throw new UserError('iCloud didn’t accept this change.', { cause });
}

/** Reads and writes iCloud calendars through EventKit. */
export function createDeviceCalendarStore(device: Device): DeviceCalendarStore {
  const getTimeZone = () => device.getRegion().timeZone;

  // getOccurrenceSync matches by start alone, so it can return another event that starts at the same time.
  async function findOccurrence(calendarId: string, { start, end, eventKey }: DeviceEvent) {
    const events = await listNativeEvents(calendarId, start, end);
    return events.find((event) => toDeviceEvent(event, getTimeZone()).eventKey === eventKey);
  }

  return {
    hasPermission: async () => (await getCalendarPermissions()).granted,
    requestPermission: async () => (await requestCalendarPermissions()).granted,

    async listCalendars() {
      const calendars = await getCalendars(EntityTypes.EVENT);
      return calendars.filter(isICloudCalendar).map(({ id, title, color, allowsModifications }) => ({
        externalId: id,
        name: title,
        color: color ?? DEFAULT_CALENDAR_COLOR,
        writable: allowsModifications,
      }));
    },

    async listEvents(calendarId, range) {
      const timeZone = getTimeZone();
      const events: DeviceEvent[] = [];
      for (const event of await listNativeEvents(calendarId, range.startDate, range.endDate)) {
        if (!(await isHidden(event))) {
          events.push(toDeviceEvent(event, timeZone));
        }
      }
      return filterEventsInRange(events, range);
    },

    async createEvent(calendarId, fields) {
      const calendar = await ExpoCalendar.get(calendarId);
      const event = await calendar.createEvent(toNativeFields(fields, getTimeZone())).catch(throwRejection);
      return toDeviceEvent(event, getTimeZone());
    },

    async moveEvent(calendarId, storedEvent, targetCalendarId) {
      const event = await findOccurrence(calendarId, storedEvent);
      if (event === undefined) {
        return null;
      }
      // Only the legacy API changes the calendar. It resets these properties unless it receives them.
      const id = await updateEventAsync(event.id, {
        calendarId: targetCalendarId,
        title: event.title,
        location: event.location ?? '',
        notes: event.notes ?? '',
        allDay: event.allDay,
        availability: event.availability,
        alarms: event.alarms ?? [],
      }).catch(throwRejection);
      return { ...storedEvent, externalId: id, eventKey: DEVICE_KEY_PREFIX + id };
    },

    async updateEvent(calendarId, storedEvent, fields) {
      const timeZone = getTimeZone();
      const event = await findOccurrence(calendarId, storedEvent);
      if (event === undefined) {
        return null;
      }
      if (event.allDay && fields.time?.allDay === false) {
        // One update assigns the dates before allDay, and an all-day event has no time of day or zone.
        await event.update({ allDay: false }).catch(throwRejection);
        await event.update({ timeZone }).catch(throwRejection);
      }
      await event.update(toNativeFields(fields, timeZone)).catch(throwRejection);
      return toDeviceEvent(event, timeZone);
    },

    async deleteEvent(calendarId, storedEvent) {
      const event = await findOccurrence(calendarId, storedEvent);
      await event?.delete().catch(throwRejection);
    },
  };
}
