import { addDays, type LocalDate } from '../../time/local-date.ts';
import { isTimeZone, toLocalDateTime } from '../../time/time-zone.ts';
import type { CollectorOptions } from '../create-import-collector.ts';
import { keepUnparsedValue, type TaskDraft } from '../task-draft.ts';
import { applyReminder } from '../values/apply-reminder.ts';
import { applyRepeatRule } from '../values/apply-repeat-rule.ts';
import { parseTimestamp, type Timestamp } from '../values/parse-timestamp.ts';
import type { CsvRow } from '../values/read-csv-table.ts';
import {
  convertToDate,
  convertToDue,
  keepUnparsedDueDate,
  type DateContext,
  type Due,
} from '../values/resolve-timestamp.ts';
import { parseBoolean } from '../values/text.ts';

export type TickTickContext = CollectorOptions & DateContext;

const VENDOR_RULE_PART_PATTERN = /;TT_\w+=[^;]*/gi;
const TRIGGER_PATTERN = /(-?)P(?:0Y)?(?:0M)?(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?)?/g;

/** An all-day value is local midnight written in UTC. Without its zone, the nearest UTC midnight has its date. */
function getAllDayDate(timestamp: Timestamp, taskTimeZone: string | null): LocalDate {
  const isLocalMidnight = timestamp.offsetMinutes === null && (timestamp.time ?? '00:00') === '00:00';
  if (taskTimeZone !== null && !isLocalMidnight) {
    return toLocalDateTime(convertToDate(timestamp, 'UTC'), taskTimeZone).date;
  }
  return addDays(timestamp.date, (timestamp.time ?? '00:00') < '12:00' ? 0 : 1);
}

function resolveDue(timestamp: Timestamp, row: CsvRow, accountTimeZone: string): Due {
  const zoneName = row.getCell('timezone');
  const taskTimeZone = zoneName !== '' && isTimeZone(zoneName) ? zoneName : null;
  if (parseBoolean(row.getCell('isallday'))) {
    return { dueDate: getAllDayDate(timestamp, taskTimeZone), dueTime: null };
  }
  // A floating time shows the same on every clock, so it keeps the time of the zone it was set in.
  const isFloating = taskTimeZone !== null && parseBoolean(row.getCell('isfloating'));
  return convertToDue(timestamp, isFloating ? taskTimeZone : accountTimeZone);
}

function applyDueDate(draft: TaskDraft, row: CsvRow, { timeZone, dateOrder }: DateContext): void {
  const startText = row.getCell('startdate');
  const dueText = row.getCell('duedate') || startText;
  const dueTimestamp = parseTimestamp(dueText, dateOrder);
  if (dueTimestamp === null) {
    keepUnparsedDueDate(draft, dueText);
    return;
  }
  Object.assign(draft, resolveDue(dueTimestamp, row, timeZone));
  if (draft.dueTime !== null && dueTimestamp.offsetMinutes === null) {
    draft.warnings.push(`The due time in “${dueText}” has no time zone, so it was taken as written.`);
  }

  const startTimestamp = startText === dueText ? null : parseTimestamp(startText, dateOrder);
  if (startTimestamp === null || draft.dueDate === null) {
    return;
  }
  const start = resolveDue(startTimestamp, row, timeZone);
  draft.paragraphs.push(`Starts: ${start.dueDate} ${start.dueTime ?? ''}`);
  // An all-day range ends at the midnight after its last day.
  if (draft.dueTime === null && dueTimestamp.time !== null && (start.dueDate ?? '') < draft.dueDate) {
    draft.dueDate = addDays(draft.dueDate, -1);
  }
}

/** Returns the minutes before the due time of each ISO 8601 trigger, such as 30 for -PT30M. */
function listReminderMinutes(text: string): number[] {
  return Array.from(
    text.matchAll(TRIGGER_PATTERN),
    ([, sign, weeks = 0, days = 0, hours = 0, minutes = 0]) => {
      const totalMinutes = ((Number(weeks) * 7 + Number(days)) * 24 + Number(hours)) * 60 + Number(minutes);
      return sign === '-' || totalMinutes === 0 ? totalMinutes : -totalMinutes;
    },
  );
}

/** Sets the due date, repeat and reminder of `draft` from its row. */
export function applyTickTickSchedule(draft: TaskDraft, row: CsvRow, context: TickTickContext): void {
  applyDueDate(draft, row, context);
  const repeatText = row.getCell('repeat');
  applyRepeatRule(draft, repeatText.replace(VENDOR_RULE_PART_PATTERN, ''), context);
  for (const vendorPart of repeatText.match(VENDOR_RULE_PART_PATTERN) ?? []) {
    keepUnparsedValue(draft, 'repeat option', vendorPart.slice(1));
  }
  applyReminder(draft, listReminderMinutes(row.getCell('reminder')));
}
