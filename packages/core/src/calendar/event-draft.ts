import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import { sanitizeText } from '../text/sanitize-text.ts';
import { UserError } from '../user-error.ts';
import type { CalendarEvent } from './calendar-event.ts';
import { eventTimeSchema, MAX_EVENT_TEXT_LENGTHS, type EventFields } from './event-change.ts';

/** The values of the event form. */
export type EventDraft = Pick<
  CalendarEvent,
  'calendarId' | 'title' | 'start' | 'end' | 'allDay' | 'location' | 'description'
>;

export type EventDraftErrors = Partial<Record<'title' | 'end' | 'location' | 'description', string>>;

export function toEventDraft(event: EventDraft): EventDraft {
  const { calendarId, title, start, end, allDay, location, description } = event;
  return { calendarId, title, start, end, allDay, location, description };
}

/** Returns the message to show beside each invalid field. */
export function validateEventDraft(draft: EventDraft): EventDraftErrors {
  const errors: EventDraftErrors = {};
  if (draft.title.trim() === '') {
    errors.title = 'Give the event a title.';
  }
  if (!eventTimeSchema.allows({ start: draft.start, end: draft.end, allDay: draft.allDay })) {
    errors.end = 'The event must end after it starts.';
  }
  for (const name of ['title', 'location', 'description'] as const) {
    if ((draft[name] ?? '').length > MAX_EVENT_TEXT_LENGTHS[name]) {
      errors[name] = `The ${name} can be up to ${MAX_EVENT_TEXT_LENGTHS[name]} characters long.`;
    }
  }
  return errors;
}

function normalizeOptionalText(text: string | null): string | null {
  return sanitizeText(text ?? '').trim() || null;
}

/** Returns the fields to send for `draft`. Throws UserError when it is invalid. */
export function parseEventDraft(draft: EventDraft): EventFields {
  const [message] = Object.values(validateEventDraft(draft));
  if (message !== undefined) {
    throw new UserError(message);
  }
  return {
    title: collapseWhitespace(sanitizeText(draft.title)),
    time: eventTimeSchema.assert({ start: draft.start, end: draft.end, allDay: draft.allDay }),
    location: normalizeOptionalText(draft.location),
    description: normalizeOptionalText(draft.description),
  };
}

/** Returns the fields in which `draft` differs from `original`. */
export function getChangedFields(original: EventDraft, draft: EventDraft): Partial<EventFields> {
  const { title, time, location, description } = parseEventDraft(draft);
  const isChanged = (name: keyof EventDraft) => draft[name] !== original[name];
  return {
    ...(isChanged('title') && { title }),
    ...((isChanged('start') || isChanged('end')) && { time }),
    ...(isChanged('location') && location !== original.location && { location }),
    ...(isChanged('description') && description !== original.description && { description }),
  };
}
