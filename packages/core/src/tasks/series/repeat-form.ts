import type { LocalDate } from '../../time/local-date.ts';
import { addMonths, splitDate } from '../recurrence/date-parts.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import { listOccurrences } from '../recurrence/list-occurrences.ts';
import { MAX_REPEAT_COUNT, MAX_REPEAT_INTERVAL } from '../recurrence/parse-repeat-rule.ts';
import {
  buildRepeatRule,
  selectWeekdays,
  type Frequency,
  type RepeatRule,
} from '../recurrence/repeat-rule.ts';
import { UNSATISFIABLE_RULE_MESSAGE } from '../recurrence/validate-repeat-rule.ts';
import type { Task } from '../task.ts';
import { getRemainingCount, getRestartDate } from './edit-schedule.ts';
import { getRepeatRule } from './get-next-schedule.ts';
import { getWeekday } from './repeat-patterns.ts';

const PREVIEW_DATE_COUNT = 4;

/** The state of the repeat editor. */
export interface RepeatForm {
  /** The frequency and the days. Its interval, count and untilDate have their defaults. */
  pattern: RepeatRule;
  intervalText: string;
  endType: 'never' | 'date' | 'count';
  untilDate: LocalDate;
  countText: string;
  repeatFrom: Task['repeatFrom'];
}

export interface RepeatPreview {
  /** Null when there is an error. */
  repeatRule: string | null;
  dates: LocalDate[];
  errors: { interval?: string; count?: string; rule?: string };
}

/** Returns the pattern of `frequency` that includes `date`. */
export function getDefaultPattern(frequency: Frequency, date: LocalDate): RepeatRule {
  return buildRepeatRule(frequency, {
    weekdays: frequency === 'WEEKLY' ? selectWeekdays([getWeekday(date)]) : [],
    monthDays: frequency === 'MONTHLY' ? [splitDate(date).day] : [],
  });
}

export function createRepeatForm(task: Task, fromDate: LocalDate): RepeatForm {
  const rule = getRepeatRule(task) ?? buildRepeatRule('WEEKLY');
  const startDate = task.repeatStartDate ?? fromDate;
  const pattern = { ...rule, interval: 1, count: null, untilDate: null };
  const hasImpliedDays = formatRepeatRule(pattern) === `FREQ=${rule.frequency}`;
  const endTypeWithoutCount = rule.untilDate === null ? 'never' : 'date';
  return {
    pattern: hasImpliedDays ? getDefaultPattern(rule.frequency, startDate) : pattern,
    intervalText: String(rule.interval),
    endType: rule.count === null ? endTypeWithoutCount : 'count',
    untilDate: rule.untilDate ?? addMonths(fromDate, 3),
    countText: String(getRemainingCount(rule, startDate, task.scheduledDate ?? fromDate) ?? 10),
    repeatFrom: task.repeatFrom,
  };
}

function getNumberError(text: string, maximum: number): string | undefined {
  const isValid = /^\d+$/.test(text.trim()) && Number(text) >= 1 && Number(text) <= maximum;
  return isValid ? undefined : `Enter a whole number from 1 to ${maximum}.`;
}

/** Validates `form` and lists the first dates of the series that saving it would start. */
export function previewRepeatForm(form: RepeatForm, fromDate: LocalDate): RepeatPreview {
  const errors = {
    interval: getNumberError(form.intervalText, MAX_REPEAT_INTERVAL),
    count: form.endType === 'count' ? getNumberError(form.countText, MAX_REPEAT_COUNT) : undefined,
  };
  if (errors.interval !== undefined || errors.count !== undefined) {
    return { repeatRule: null, dates: [], errors };
  }
  const repeatRule = formatRepeatRule({
    // A repeat from completion takes its day from the completion date.
    ...(form.repeatFrom === 'completion' ? buildRepeatRule(form.pattern.frequency) : form.pattern),
    interval: Number(form.intervalText),
    count: form.endType === 'count' ? Number(form.countText) : null,
    untilDate: form.endType === 'date' ? form.untilDate : null,
  });
  const startDate = getRestartDate(repeatRule, fromDate);
  return startDate === null
    ? { repeatRule: null, dates: [], errors: { rule: UNSATISFIABLE_RULE_MESSAGE } }
    : { repeatRule, dates: listOccurrences({ repeatRule, startDate, limit: PREVIEW_DATE_COUNT }), errors };
}
