import { type } from 'arktype';
import { instantSchema, localDateSchema } from '../time/time-schemas.ts';

export const MAX_EVENT_TEXT_LENGTHS = { title: 1000, location: 1000, description: 100_000 };

export const eventTimeSchema = type({ allDay: 'true', start: localDateSchema, end: localDateSchema })
  .or({ allDay: 'false', start: instantSchema, end: instantSchema })
  .narrow(
    ({ allDay, start, end }, context) =>
      (allDay ? end > start : end >= start) || context.mustBe('a time whose end is after its start'),
  );

const eventFieldsSchema = type({
  title: type.string.atLeastLength(1).atMostLength(MAX_EVENT_TEXT_LENGTHS.title),
  /** One field, so that two edits never combine into an end that precedes the start. */
  time: eventTimeSchema,
  location: type.string.atMostLength(MAX_EVENT_TEXT_LENGTHS.location).or('null'),
  description: type.string.atMostLength(MAX_EVENT_TEXT_LENGTHS.description).or('null'),
});
export type EventFields = typeof eventFieldsSchema.infer;

/** The copy of an event that moves to another calendar also has the original's alarms. */
const newEventFieldsSchema = eventFieldsSchema.merge({
  'alarmMinutes?': type('number.integer & number.safe').array().atMostLength(100),
});
export type NewEventFields = typeof newEventFieldsSchema.infer;

/** A UUID without hyphens, which all providers accept as an idempotency key. */
export const NEW_EVENT_KEY_PATTERN = /^[0-9a-f]{32}$/;

const changeTargetSchema = type({
  id: 'string.uuid',
  calendarId: 'string.uuid',
  eventKey: 'string <= 2000',
  /** When the change was queued. One from before the subscription expired still uploads. */
  'createdAt?': instantSchema,
});

export const eventChangeSchema = type.or(
  changeTargetSchema.merge({
    kind: "'create'",
    eventKey: NEW_EVENT_KEY_PATTERN,
    fields: newEventFieldsSchema,
  }),
  changeTargetSchema.merge({ kind: "'update'", fields: eventFieldsSchema.partial() }),
  changeTargetSchema.merge({ kind: "'delete'" }),
);
export type EventChange = typeof eventChangeSchema.infer;
