import type { LocalDate } from '../../time/local-date.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import { getFirstOccurrence } from '../recurrence/get-first-occurrence.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';

/**
 * Returns the first day on or after `fromDate` that `rule` selects. The interval counts from that day, so
 * "every other tuesday" starts on the coming Tuesday, whichever week it is in.
 */
export function getSeriesStart(rule: RepeatRule, fromDate: LocalDate): LocalDate | null {
  if (rule.weekdays.length + rule.monthDays.length + rule.months.length === 0) {
    return fromDate;
  }
  return getFirstOccurrence({ repeatRule: formatRepeatRule({ ...rule, interval: 1 }), startDate: fromDate });
}
