import { parseQuickAdd } from '../../tasks/quick-add/parse-quick-add.ts';
import { DAY_MS } from '../../time/durations.ts';
import { addDays } from '../../time/local-date.ts';
import { toLocalDateTime } from '../../time/time-zone.ts';
import type { CollectorOptions } from '../create-import-collector.ts';
import type { TaskDraft } from '../task-draft.ts';
import { parseTimestamp } from '../values/parse-timestamp.ts';
import {
  convertToDate,
  convertToDue,
  keepUnparsedDueDate,
  type DateContext,
} from '../values/resolve-timestamp.ts';
import { translateDateText } from './translate-date-text.ts';

const MAX_TEXT_LENGTH = 200;
const EVERY_PATTERN = /^(ev(ery)?(! ?| )|after )/i;
const AFTER_COMPLETION_PATTERN = /^(ev(ery)?!|after )/i;
const START_DATE_PATTERN = /^(\d{4}-\d\d-\d\d) (.*)/;
// The export does not record whether the account writes the day or the month first.
const AMBIGUOUS_DATE_PATTERN = /(^| )(0?\d|1[0-2])[-/](0?\d|1[0-2])\b/;

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const FIRST_DATE_PATTERN = new RegExp(
  String.raw`(^|starting (on )?|from )(\d\d?\w* ${MONTH}|${MONTH}\w* \d)`,
  'i',
);
// A date without a year that passed this recently is overdue, not due next year.
const MAX_OVERDUE_DAYS = 90;
const DAY_NUMBERS_PATTERN = /^every \d\d?(, ?\d\d?)*(?=$| at )/;
// The times that Todoist documents for "every morning" and the like.
const TIMES_BY_DAY_PART = new Map([
  ['morning', '09:00'],
  ['afternoon', '12:00'],
  ['evening', '19:00'],
  ['night', '22:00'],
]);

type Schedule = Pick<TaskDraft, 'dueDate' | 'dueTime' | 'repeatRule' | 'repeatFrom'>;

/** Rewrites the forms that Todoist has and quick add lacks. */
function convertToQuickAddText(phrase: string, { now, timeZone }: CollectorOptions): string {
  return phrase
    .toLowerCase()
    .replace(EVERY_PATTERN, 'every ')
    .replace(/ @ ?/, ' at ')
    .replace(/^tod\b/, 'today')
    .replace(/^tom\b/, 'tomorrow')
    .replace(/^yesterday/, () => addDays(toLocalDateTime(now, timeZone).date, -1))
    .replace(/^(?:today )?\+ ?(\d+)(?: days?)?$/, 'in $1 days')
    .replace(DAY_NUMBERS_PATTERN, (days) => days.replace(/\d+/g, '$&th'))
    .replace(
      /^every (morning|afternoon|evening|night)$/,
      (_, dayPart: string) => `every day at ${TIMES_BY_DAY_PART.get(dayPart)}`,
    );
}

function parseEnglishSchedule(text: string, { now, timeZone }: CollectorOptions): Schedule | null {
  const [, startText = '', remainder = ''] = START_DATE_PATTERN.exec(text) ?? [];
  const start = parseTimestamp(startText);
  const phrase = start === null ? text : remainder;
  const input = convertToQuickAddText(phrase, { now, timeZone });
  const earliestDate = FIRST_DATE_PATTERN.test(input)
    ? new Date(now.getTime() - MAX_OVERDUE_DAYS * DAY_MS)
    : now;
  const { title, dueDate, dueTime, repeatRule } = parseQuickAdd(input, {
    now: start === null ? earliestDate : convertToDate(start, timeZone),
    timeZone,
    locale: /(^| )(1[3-9]|[23]\d)\/\d/.test(input) ? 'en-GB' : 'en-US',
  });
  if (title !== '' || dueDate === null) {
    return null;
  }
  const repeatFrom = AFTER_COMPLETION_PATTERN.test(phrase) ? 'completion' : 'schedule';
  return { dueDate, dueTime, repeatRule, repeatFrom };
}

/** Sets the due date and repeat of `draft` from Todoist's date text, or keeps the text in its notes. */
export function applyTodoistSchedule(
  draft: TaskDraft,
  { text, language }: { text: string; language: string },
  context: CollectorOptions & DateContext,
): void {
  if (text === '') {
    return;
  }
  const englishText = translateDateText(text, language);
  const timestamp = parseTimestamp(englishText, context.dateOrder);
  if (timestamp !== null) {
    Object.assign(draft, convertToDue(timestamp, context.timeZone));
    return;
  }
  const isReadable = text.length <= MAX_TEXT_LENGTH && !AMBIGUOUS_DATE_PATTERN.test(text);
  const schedule = isReadable ? parseEnglishSchedule(englishText, context) : null;
  if (schedule === null) {
    keepUnparsedDueDate(draft, text);
    return;
  }
  Object.assign(draft, schedule);
  if (schedule.repeatRule !== null && englishText !== text) {
    draft.paragraphs.push(`Original repeat: ${text}`);
  }
}
