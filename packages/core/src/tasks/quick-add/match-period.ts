import { addDays, type LocalDate } from '../../time/local-date.ts';
import { addMonths } from '../recurrence/date-parts.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import { getHead, getText, type Match, type MatchContext } from './match-context.ts';
import { matchQuantity } from './match-number.ts';

/** A whole number of days, weeks, months or years. */
export type Period = Pick<RepeatRule, 'frequency' | 'interval'>;

const UNITS: [string[], Period][] = [
  [['day', 'days'], { frequency: 'DAILY', interval: 1 }],
  [['week', 'weeks', 'wks'], { frequency: 'WEEKLY', interval: 1 }],
  [['fortnight', 'fortnights'], { frequency: 'WEEKLY', interval: 2 }],
  [['month', 'months', 'mo', 'mos'], { frequency: 'MONTHLY', interval: 1 }],
  [['quarter', 'quarters'], { frequency: 'MONTHLY', interval: 3 }],
  [['year', 'years', 'yrs'], { frequency: 'YEARLY', interval: 1 }],
];
const PERIODS_BY_UNIT = new Map(
  UNITS.flatMap(([names, period]) => names.map((name) => [name, period] as const)),
);

/** Matches a unit such as "weeks" and returns `unitCount` of it. */
export function matchPeriodUnit(context: MatchContext, index: number, unitCount = 1): Match<Period> | null {
  const text = getText(context, index);
  // The unit is possessive in "in 2 weeks' time".
  const unit = PERIODS_BY_UNIT.get(
    getText(context, index + 1) === 'time' ? text.replace(/['’]s?$/, '') : text,
  );
  return unit
    ? { value: { frequency: unit.frequency, interval: unit.interval * unitCount }, endIndex: index + 1 }
    : null;
}

/** Matches "3days" or "2wks". */
export function matchCompactPeriod(context: MatchContext, index: number): Match<Period> | null {
  const groups =
    getHead(context, index) === 'NUMERIC' && /^([1-9]\d{0,2})([a-z]+)$/.exec(getText(context, index));
  const unit = groups && PERIODS_BY_UNIT.get(groups[2] ?? '');
  return unit
    ? {
        value: { frequency: unit.frequency, interval: unit.interval * Number(groups[1]) },
        endIndex: index + 1,
      }
    : null;
}

/** Matches "3 days", "3days", "two weeks" or "a month". */
export function matchPeriod(context: MatchContext, index: number): Match<Period> | null {
  const quantity = matchQuantity(context, index);
  return quantity
    ? matchPeriodUnit(context, quantity.endIndex, quantity.value)
    : matchCompactPeriod(context, index);
}

export function addPeriod(date: LocalDate, { frequency, interval }: Period): LocalDate {
  switch (frequency) {
    case 'DAILY':
      return addDays(date, interval);
    case 'WEEKLY':
      return addDays(date, interval * 7);
    case 'MONTHLY':
      return addMonths(date, interval);
    case 'YEARLY':
      return addMonths(date, interval * 12);
  }
}
