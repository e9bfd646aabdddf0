import { RRuleTemporal } from 'rrule-temporal';
import type { LocalDate } from '../../time/local-date.ts';
import { addMonths, joinDate, splitDate } from './date-parts.ts';
import { formatRepeatRule } from './format-repeat-rule.ts';
import { parseRepeatRule } from './parse-repeat-rule.ts';
import type { RepeatRule } from './repeat-rule.ts';

export interface OccurrenceQuery {
  /** An RRULE value, with or without its `RRULE:` prefix. */
  repeatRule: string;
  /** The DTSTART of the series. It is an occurrence only when it matches the rule. */
  startDate: LocalDate;
  /** Exclusive. */
  afterDate: LocalDate;
}

// The rarest date, February 29 on a given weekday, recurs within 40 years.
const SEARCH_YEARS = 40;
const MAX_YEAR = 9999;
// UNTIL bounds every search, so rrule-temporal's own limit must not end one early.
const MAX_ITERATIONS = MAX_YEAR * 366;

/** Returns `rule` with an untilDate that ends the search when the rule is unsatisfiable. */
function limitSearch(rule: RepeatRule, fromDate: LocalDate): RepeatRule {
  const isLongPeriod = rule.frequency === 'MONTHLY' || rule.frequency === 'YEARLY';
  const year = splitDate(fromDate).year + SEARCH_YEARS * (isLongPeriod ? rule.interval : 1);
  const limitDate = joinDate({ year: Math.min(year, MAX_YEAR), month: 12, day: 31 });
  return rule.untilDate !== null && rule.untilDate < limitDate ? rule : { ...rule, untilDate: limitDate };
}

function getMonthDays(rule: RepeatRule, startDate: LocalDate): number[] {
  return rule.monthDays.length > 0 ? rule.monthDays : [splitDate(startDate).day];
}

/** Returns true for a monthly rule on day 29–31 and a yearly rule on day 29. */
function needsClamping(rule: RepeatRule, startDate: LocalDate): boolean {
  if ([rule.weekdays, rule.yearDays, rule.weekNumbers, rule.setPositions].some((part) => part.length > 0)) {
    return false;
  }
  const highestDay = Math.max(...getMonthDays(rule, startDate));
  return (
    (rule.frequency === 'MONTHLY' && highestDay >= 29) || (rule.frequency === 'YEARLY' && highestDay === 29)
  );
}

/** Returns the start of a period of the series shortly before `afterDate`, or `startDate` when there is none. */
function skipElapsedPeriods(rule: RepeatRule, startDate: LocalDate, afterDate: LocalDate): LocalDate {
  const periodMonths = rule.interval * (rule.frequency === 'YEARLY' ? 12 : 1);
  const start = splitDate(startDate);
  const after = splitDate(afterDate);
  const periodCount = Math.floor(
    ((after.year - start.year) * 12 + after.month - start.month - 1) / periodMonths,
  );
  // COUNT is relative to the original DTSTART.
  return rule.count === null && periodCount > 0
    ? addMonths(startDate, periodCount * periodMonths, 1)
    : startDate;
}

function formatSeries(rule: RepeatRule, startDate: LocalDate): string {
  return `DTSTART;VALUE=DATE:${startDate.replaceAll('-', '')}\nRRULE:${formatRepeatRule(rule)}`;
}

/**
 * SKIP=BACKWARD (RFC 7529) clamps a missing day to the end of its month. rrule-temporal expands such a
 * rule from DTSTART, so DTSTART moves close to `afterDate` and the parts that it implied become explicit.
 */
function formatClampedSeries(rule: RepeatRule, startDate: LocalDate, afterDate: LocalDate): string {
  const isMonthImplied = rule.frequency === 'YEARLY' && rule.months.length + rule.monthDays.length === 0;
  const explicitRule = {
    ...rule,
    months: isMonthImplied ? [splitDate(startDate).month] : rule.months,
    monthDays: getMonthDays(rule, startDate),
  };
  const series = formatSeries(explicitRule, skipElapsedPeriods(rule, startDate, afterDate));
  return `${series};RSCALE=GREGORIAN;SKIP=BACKWARD`;
}

/** Returns the first occurrence after `afterDate`, or null when there is none. Throws for a malformed rule. */
export function getNextOccurrence({ repeatRule, startDate, afterDate }: OccurrenceQuery): LocalDate | null {
  const parsedRule = parseRepeatRule(repeatRule);
  if (parsedRule === null) {
    throw new RangeError(`repeatRule must be a date-only RRULE, received "${repeatRule}"`);
  }
  const rule = limitSearch(parsedRule, afterDate > startDate ? afterDate : startDate);
  const series = new RRuleTemporal({
    rruleString: needsClamping(rule, startDate)
      ? formatClampedSeries(rule, startDate, afterDate)
      : formatSeries(rule, startDate),
    tzid: 'UTC',
    maxIterations: MAX_ITERATIONS,
  });
  const occurrence = series.next(new Date(afterDate));
  return occurrence ? new Date(occurrence.epochMilliseconds).toISOString().slice(0, 10) : null;
}
