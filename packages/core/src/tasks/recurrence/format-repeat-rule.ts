import type { RepeatRule } from './repeat-rule.ts';

function formatListPart(name: string, values: (string | number)[]): string {
  return values.length > 0 ? `;${name}=${values.join()}` : '';
}

/** Returns the RRULE value of `rule`, without the parts that have their default value. */
export function formatRepeatRule(rule: RepeatRule): string {
  const weekdayCodes = rule.weekdays.map(({ weekday, ordinal }) => `${ordinal ?? ''}${weekday}`);
  return (
    `FREQ=${rule.frequency}` +
    (rule.interval === 1 ? '' : `;INTERVAL=${rule.interval}`) +
    formatListPart('BYMONTH', rule.months) +
    formatListPart('BYWEEKNO', rule.weekNumbers) +
    formatListPart('BYYEARDAY', rule.yearDays) +
    formatListPart('BYMONTHDAY', rule.monthDays) +
    formatListPart('BYDAY', weekdayCodes) +
    formatListPart('BYSETPOS', rule.setPositions) +
    (rule.weekStart === 'MO' ? '' : `;WKST=${rule.weekStart}`) +
    (rule.count === null ? '' : `;COUNT=${rule.count}`) +
    (rule.untilDate === null ? '' : `;UNTIL=${rule.untilDate.replaceAll('-', '')}`)
  );
}
