import { isLocalDate } from '../../time/local-date.ts';
import {
  buildRepeatRule,
  FREQUENCIES,
  WEEKDAYS,
  type RepeatRule,
  type WeekdaySelector,
} from './repeat-rule.ts';

export const MAX_REPEAT_INTERVAL = 9999;
export const MAX_REPEAT_COUNT = 99_999;

const INTEGER_LIST_PARTS = {
  BYMONTH: { field: 'months', minimum: 1, maximum: 12 },
  BYMONTHDAY: { field: 'monthDays', minimum: -31, maximum: 31 },
  BYYEARDAY: { field: 'yearDays', minimum: -366, maximum: 366 },
  BYWEEKNO: { field: 'weekNumbers', minimum: -53, maximum: 53 },
  BYSETPOS: { field: 'setPositions', minimum: -366, maximum: 366 },
} as const;

function isNonZeroInteger(text: string, minimum: number, maximum: number): boolean {
  const value = Number(text);
  return /^[+-]?\d+$/.test(text) && value !== 0 && value >= minimum && value <= maximum;
}

function parseWeekdaySelector(text: string): WeekdaySelector | null {
  const weekday = WEEKDAYS.find((code) => text.endsWith(code));
  const ordinalText = text.slice(0, -2);
  if (weekday === undefined || (ordinalText !== '' && !isNonZeroInteger(ordinalText, -53, 53))) {
    return null;
  }
  return { weekday, ordinal: ordinalText === '' ? null : Number(ordinalText) };
}

function parsePart(name: string, value: string): Partial<RepeatRule> | null {
  switch (name) {
    case 'FREQ': {
      const frequency = FREQUENCIES.find((candidate) => candidate === value);
      return frequency ? { frequency } : null;
    }
    case 'WKST': {
      const weekStart = WEEKDAYS.find((candidate) => candidate === value);
      return weekStart ? { weekStart } : null;
    }
    case 'INTERVAL':
      return isNonZeroInteger(value, 1, MAX_REPEAT_INTERVAL) ? { interval: Number(value) } : null;
    case 'COUNT':
      return isNonZeroInteger(value, 1, MAX_REPEAT_COUNT) ? { count: Number(value) } : null;
    case 'UNTIL': {
      const untilDate = value.replace(/^(\d{4})(\d{2})(\d{2})(T\d{6}Z?)?$/, '$1-$2-$3');
      return isLocalDate(untilDate) ? { untilDate } : null;
    }
    case 'BYDAY': {
      const weekdays = value.split(',').map(parseWeekdaySelector);
      return weekdays.every((selector) => selector !== null) ? { weekdays } : null;
    }
    case 'BYMONTH':
    case 'BYMONTHDAY':
    case 'BYYEARDAY':
    case 'BYWEEKNO':
    case 'BYSETPOS': {
      const { field, minimum, maximum } = INTEGER_LIST_PARTS[name];
      const items = value.split(',');
      return items.every((item) => isNonZeroInteger(item, minimum, maximum))
        ? { [field]: items.map(Number) }
        : null;
    }
    default:
      return null;
  }
}

/**
 * Parses an RRULE value, with or without its `RRULE:` prefix. Returns null when it is malformed or has
 * parts that select times of day, since a task's time is its dueTime.
 */
export function parseRepeatRule(repeatRule: string): RepeatRule | null {
  const parts = repeatRule
    .trim()
    .toUpperCase()
    .replace(/^RRULE:|;$/g, '')
    .split(';');
  const fields: Partial<RepeatRule> = {};
  for (const part of parts) {
    const [, name = '', value = ''] = /^(\w+)=(.+)$/.exec(part) ?? [];
    const partFields = parsePart(name, value);
    if (partFields === null) {
      return null;
    }
    Object.assign(fields, partFields);
  }
  return fields.frequency ? buildRepeatRule(fields.frequency, fields) : null;
}
