import { MINUTE_MS, SECOND_MS } from '../../time/durations.ts';
import { toInstant, toLocalDateTime, type Instant } from '../../time/time-zone.ts';
import { describeAmbiguousDate, describeUnparsedValue } from '../import-warnings.ts';
import { keepUnparsedValue, type TaskDraft } from '../task-draft.ts';
import { MAX_YEAR, MIN_YEAR, parseTimestamp, type DateOrder, type Timestamp } from './parse-timestamp.ts';

export interface DateContext {
  /** The zone of a timestamp that has no offset. */
  timeZone: string;
  dateOrder?: DateOrder | null;
}

export type Due = Pick<TaskDraft, 'dueDate' | 'dueTime'>;

export function convertToDate({ date, time, seconds, offsetMinutes }: Timestamp, timeZone: string): Date {
  const minuteStartMs =
    offsetMinutes === null
      ? toInstant({ date, time: time ?? '00:00' }, timeZone).getTime()
      : Date.parse(`${date}T${time}:00Z`) - offsetMinutes * MINUTE_MS;
  return new Date(minuteStartMs + Math.round(seconds * SECOND_MS));
}

/** Returns the date and time of `timestamp` in `timeZone`. One without an offset is taken as written. */
export function convertToDue(timestamp: Timestamp, timeZone: string): Due {
  const { date, time } =
    timestamp.offsetMinutes === null
      ? timestamp
      : toLocalDateTime(convertToDate(timestamp, timeZone), timeZone);
  return { dueDate: date, dueTime: time };
}

/** Returns null for a missing or invalid date, and for the far-off years that apps write to mean "none". */
export function convertToInstant(date: Date | null): Instant | null {
  const isInYearRange =
    date !== null && date.getUTCFullYear() >= MIN_YEAR && date.getUTCFullYear() <= MAX_YEAR;
  return isInYearRange ? date.toISOString() : null;
}

function describeUnparsedDate(label: string, text: string): string {
  return parseTimestamp(text, 'dayFirst') === null
    ? describeUnparsedValue(label, text)
    : describeAmbiguousDate(label, text);
}

/** Returns the instant that `text` names. When it is not empty and names none, adds to `warnings`. */
export function readInstant(text: string, context: DateContext, warnings: string[]): Instant | null {
  const timestamp = parseTimestamp(text, context.dateOrder);
  if (timestamp !== null) {
    return convertToDate(timestamp, context.timeZone).toISOString();
  }
  if (text !== '') {
    warnings.push(describeUnparsedDate('date', text));
  }
  return null;
}

export function keepUnparsedDueDate(draft: TaskDraft, text: string): void {
  if (text !== '') {
    keepUnparsedValue(draft, 'due date', text, describeUnparsedDate('due date', text));
  }
}
