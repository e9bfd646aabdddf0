import type { CoreContext } from '../../core-context.ts';
import { getDeviceState, setDeviceState } from '../../database/device-state.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { getSettings } from '../../settings/get-settings.ts';
import { HOUR_MS } from '../../time/durations.ts';
import { localDateSchema, localTimeSchema } from '../../time/time-schemas.ts';
import { toLocalDateTime, type LocalDateTime } from '../../time/time-zone.ts';
import type { CalendarEvent } from '../calendar-event.ts';
import { createEvent, updateEvent } from '../edit-events.ts';
import { toEventDraft, type EventDraft } from '../event-draft.ts';
import { getEvent } from '../get-event.ts';
import { listConnections } from '../list-connections.ts';
import { dismissRejectedChange, listRejectedChanges, type RejectedChange } from '../rejected-changes.ts';
import { createEventTime, DEFAULT_START_TIME } from './event-time.ts';
import { getStoredEdits, setStoredEdits, type EventEdits } from './stored-edits.ts';

const NEW_FORM_ID = 'new';
const LAST_CALENDAR_KEY = 'lastEventCalendarId';

/** Selects an event, a rejected change or, with neither, a new event at `date` and `time`. */
export type EventFormQuery = Partial<Record<'eventId' | 'rejectedChangeId' | 'date' | 'time', string>>;

export interface EventForm {
  id: string;
  /** Null when saving creates an event. */
  event: CalendarEvent | null;
  rejectedChange: RejectedChange | null;
  /** The values before `edits`. */
  initialDraft: EventDraft;
  /** What the user left unsaved. */
  edits: EventEdits;
}

/** Without a time, an event on the current date starts at the next full hour. */
function getDefaultStart(query: EventFormQuery, now: Date, timeZone: string): LocalDateTime {
  const date = localDateSchema.allows(query.date) ? query.date : toLocalDateTime(now, timeZone).date;
  if (localTimeSchema.allows(query.time)) {
    return { date, time: query.time };
  }
  if (date !== toLocalDateTime(now, timeZone).date) {
    return { date, time: DEFAULT_START_TIME };
  }
  const nextHour = toLocalDateTime(new Date(now.getTime() + HOUR_MS), timeZone);
  return { date: nextHour.date, time: `${nextHour.time.slice(0, 2)}:00` };
}

/** Returns the calendar of the last new event, or the first one that is shown. Empty when none is writable. */
async function getDefaultCalendarId(context: CoreContext): Promise<string> {
  const lastId = await getDeviceState(context, LAST_CALENDAR_KEY);
  const connections = await listConnections(context);
  const calendars = connections.flatMap(({ calendars }) => calendars).filter(({ writable }) => writable);
  const visibleCalendars = calendars.filter(({ visible }) => visible);
  return (visibleCalendars.find(({ id }) => id === lastId) ?? visibleCalendars[0] ?? calendars[0])?.id ?? '';
}

async function loadNewEventForm(context: CoreContext, query: EventFormQuery): Promise<EventForm> {
  const { timeZone } = await getSettings(context);
  const storedEdits = await getStoredEdits(context, NEW_FORM_ID);
  const { start, end, allDay, ...editsWithoutTime } = storedEdits;
  return {
    id: NEW_FORM_ID,
    event: null,
    rejectedChange: null,
    initialDraft: {
      ...createEventTime(getDefaultStart(query, context.clock.getNow(), timeZone), timeZone),
      calendarId: await getDefaultCalendarId(context),
      title: '',
      location: null,
      description: null,
    },
    // A tapped slot replaces the time of an earlier draft.
    edits: query.time === undefined ? storedEdits : editsWithoutTime,
  };
}

async function loadRejectedForm(context: CoreContext, id: string): Promise<EventForm | null> {
  const rejectedChange = (await listRejectedChanges(context)).find((change) => change.id === id);
  if (rejectedChange === undefined) {
    return null;
  }
  const event = await getEvent(context, rejectedChange.eventId);
  const edits = await getStoredEdits(context, id);
  return { id, event, rejectedChange, initialDraft: rejectedChange.draft, edits };
}

/** Returns null when the event or the rejected change no longer exists. */
export async function loadEventForm(context: CoreContext, query: EventFormQuery): Promise<EventForm | null> {
  if (query.rejectedChangeId !== undefined) {
    return loadRejectedForm(context, query.rejectedChangeId);
  }
  if (query.eventId === undefined) {
    return loadNewEventForm(context, query);
  }
  const event = await getEvent(context, query.eventId);
  const edits = await getStoredEdits(context, query.eventId);
  return event && { id: event.id, event, rejectedChange: null, initialDraft: toEventDraft(event), edits };
}

/** Deletes the form's stored edits and its rejected change. */
export async function discardEventForm(context: CoreContext, form: EventForm): Promise<void> {
  await setStoredEdits(context, form.id, {});
  if (form.rejectedChange !== null) {
    await dismissRejectedChange(context, form.rejectedChange.id);
  }
}

/** Queues the form's event for its provider. A field that was not edited keeps the provider's latest value. */
export function saveEventForm(context: CoreContext, form: EventForm): Promise<CalendarEvent> {
  const draft = { ...form.initialDraft, ...form.edits };
  return runTransaction(context, async (transaction) => {
    await discardEventForm(transaction, form);
    if (form.event !== null) {
      return updateEvent(transaction, form.event.id, form.rejectedChange === null ? form.edits : draft);
    }
    await setDeviceState(transaction, LAST_CALENDAR_KEY, draft.calendarId);
    return createEvent(transaction, draft);
  });
}
