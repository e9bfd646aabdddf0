import type { CalendarEvent } from '../calendar-event.ts';
import type { Calendar } from '../calendar.ts';
import type { DateRange } from '../date-range.ts';
import type { EventFields, NewEventFields } from '../event-change.ts';

/** Starts every key that the device store assigns. Such a key means nothing on another device. */
export const DEVICE_KEY_PREFIX = 'device:';

export type DeviceCalendar = Pick<Calendar, 'externalId' | 'name' | 'color' | 'writable'>;
export type DeviceEvent = Omit<CalendarEvent, 'id' | 'calendarId' | 'etag'>;

/** The iCloud calendars of the device. Each `calendarId` is the `externalId` of a DeviceCalendar. */
export interface DeviceCalendarStore {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  listCalendars: () => Promise<DeviceCalendar[]>;
  /** Returns the occurrences that overlap `range`, without cancelled and declined ones. */
  listEvents: (calendarId: string, range: DateRange) => Promise<DeviceEvent[]>;
  createEvent: (calendarId: string, fields: NewEventFields) => Promise<DeviceEvent>;
  /** Moves an event that does not repeat. Returns null when it no longer exists. */
  moveEvent: (
    calendarId: string,
    event: DeviceEvent,
    targetCalendarId: string,
  ) => Promise<DeviceEvent | null>;
  /** Changes one occurrence. Returns null when it no longer exists. */
  updateEvent: (
    calendarId: string,
    event: DeviceEvent,
    fields: Partial<EventFields>,
  ) => Promise<DeviceEvent | null>;
  /** Deletes one occurrence, if it still exists. */
  deleteEvent: (calendarId: string, event: DeviceEvent) => Promise<void>;
}
