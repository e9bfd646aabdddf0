import type { RepeatRule } from './repeat-rule.ts';

/** Returns the RRULE value of `rule`, without the parts that have their default value. */
export function formatRepeatRule(rule: RepeatRule): string {
  const parts = {
    FREQ: rule.frequency,
    INTERVAL: rule.interval === 1 ? '' : rule.interval,
    BYMONTH: rule.months.join(),
    BYWEEKNO: rule.weekNumbers.join(),
    BYYEARDAY: rule.yearDays.join(),
    BYMONTHDAY: rule.monthDays.join(),
    BYDAY: rule.weekdays.map(({ weekday, ordinal }) => `${ordinal ?? ''}${weekday}`).join(),
    BYSETPOS: rule.setPositions.join(),
    WKST: rule.weekStart === 'MO' ? '' : rule.weekStart,
    COUNT: rule.count ?? '',
    UNTIL: rule.untilDate?.replaceAll('-', '') ?? '',
  };
  return Object.entries(parts)
    .filter(([, value]) => value !== '')
    .map((part) => part.join('='))
    .join(';');
}
