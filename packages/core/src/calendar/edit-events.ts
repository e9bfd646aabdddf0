import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { assertCanEdit } from '../subscriptions/read-only.ts';
import { UserError } from '../user-error.ts';
import { getEventId, type CalendarEvent } from './calendar-event.ts';
import { setConfirmedEvent } from './confirmed-events.ts';
import type { EventChange } from './event-change.ts';
import { getChangedFields, parseEventDraft, toEventDraft, type EventDraft } from './event-draft.ts';
import { findMeetingUrl } from './find-meeting-url.ts';
import { getEvent } from './get-event.ts';
import { isDeviceCalendar } from './is-device-calendar.ts';
import { rebuildEvent } from './rebuild-event.ts';

async function queueChange(
  transaction: CoreContext,
  eventId: string,
  payload: { change: EventChange; draft: EventDraft },
  prerequisiteId: string | null = null,
): Promise<void> {
  await assertCanEdit(transaction);
  const { database, clock } = transaction;
  const calendar = await database
    .selectFrom('calendars')
    .select('writable')
    .where('id', '=', payload.change.calendarId)
    .executeTakeFirst();
  if (!calendar?.writable) {
    throw new UserError(calendar ? 'This calendar is read-only.' : 'This calendar is no longer connected.');
  }
  const event = await getEvent(transaction, eventId);
  if (event !== null && !event.isPending) {
    const { calendarName, color, writable, isPending, ...confirmedEvent } = event;
    await setConfirmedEvent(transaction, eventId, confirmedEvent);
  }
  const change = { ...payload.change, createdAt: clock.getNow().toISOString() };
  await database
    .insertInto('eventChanges')
    .values({ id: change.id, eventId, prerequisiteId, payload: { ...payload, change } })
    .execute();
  await rebuildEvent(transaction, eventId);
}

async function requireEvent(context: CoreContext, id: string): Promise<CalendarEvent> {
  const event = await getEvent(context, id);
  if (event === null) {
    throw new UserError('This event no longer exists.');
  }
  return event;
}

async function queueCreation(
  transaction: CoreContext,
  draft: EventDraft,
  changeId: string,
  alarmMinutes: number[] | null = null,
): Promise<CalendarEvent> {
  const { calendarId } = draft;
  const eventKey = changeId.replaceAll('-', '');
  const eventId = getEventId(calendarId, eventKey);
  const change: EventChange = {
    id: changeId,
    kind: 'create',
    calendarId,
    eventKey,
    fields: { ...parseEventDraft(draft), ...(alarmMinutes && { alarmMinutes }) },
  };
  await queueChange(transaction, eventId, { change, draft });
  return requireEvent(transaction, eventId);
}

function queueDeletion(
  transaction: CoreContext,
  event: CalendarEvent,
  prerequisiteId: string | null,
): Promise<void> {
  const { calendarId, eventKey } = event;
  const change: EventChange = { id: transaction.createId(), kind: 'delete', calendarId, eventKey };
  return queueChange(transaction, event.id, { change, draft: toEventDraft(event) }, prerequisiteId);
}

export const FIXED_CALENDAR_MESSAGE =
  'An event that repeats, is private, or has guests, attachments or a video call can’t move to another calendar.';

/** A move recreates the event, so it is refused when the copy would be incomplete. */
export function canChangeCalendar(event: CalendarEvent): boolean {
  const hasAttachedMeeting =
    event.meetingUrl !== null && findMeetingUrl([event.location, event.description]) !== event.meetingUrl;
  return event.seriesKey === null && !event.hasAttendees && !event.hasProviderOnlyData && !hasAttachedMeeting;
}

async function queueMove(
  transaction: CoreContext,
  event: CalendarEvent,
  draft: EventDraft,
): Promise<CalendarEvent> {
  if (!canChangeCalendar(event)) {
    throw new UserError(FIXED_CALENDAR_MESSAGE);
  }
  // The device store does not report whether an event has attachments.
  if (
    (await isDeviceCalendar(transaction, event.calendarId)) &&
    !(await isDeviceCalendar(transaction, draft.calendarId))
  ) {
    throw new UserError('This event can move only to another iCloud calendar on this device.');
  }
  const changeId = transaction.createId();
  const movedEvent = await queueCreation(transaction, draft, changeId, event.alarmMinutes);
  await queueDeletion(transaction, event, changeId);
  return movedEvent;
}

/** Shows the event at once and queues it for the provider. Throws UserError when `draft` is invalid. */
export function createEvent(context: CoreContext, draft: EventDraft): Promise<CalendarEvent> {
  return runTransaction(context, (transaction) => queueCreation(transaction, draft, context.createId()));
}

/**
 * Applies `edits` to one occurrence and queues the fields that differ from the cached event. Returns the
 * edited event, which has a new id when `edits` moves it to another calendar.
 */
export function updateEvent(
  context: CoreContext,
  id: string,
  edits: Partial<EventDraft>,
): Promise<CalendarEvent> {
  return runTransaction(context, async (transaction) => {
    const event = await requireEvent(transaction, id);
    const { calendarId, eventKey } = event;
    const draft = toEventDraft({ ...event, ...edits });
    if (draft.calendarId !== calendarId) {
      return queueMove(transaction, event, draft);
    }
    const fields = getChangedFields(event, draft);
    if (Object.keys(fields).length > 0) {
      const change: EventChange = { id: context.createId(), kind: 'update', calendarId, eventKey, fields };
      await queueChange(transaction, id, { change, draft });
    }
    return requireEvent(transaction, id);
  });
}

/** Hides one occurrence at once and queues its deletion. */
export function deleteEvent(context: CoreContext, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await queueDeletion(transaction, await requireEvent(transaction, id), null);
  });
}
