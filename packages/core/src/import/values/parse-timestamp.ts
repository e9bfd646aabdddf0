import { joinDate } from '../../tasks/recurrence/date-parts.ts';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { isLocalDate, type LocalDate } from '../../time/local-date.ts';
import { createLocalTime, type LocalTime } from '../../time/local-time.ts';

/** A date as a file spells it, with as much of a time and a UTC offset as it gives. */
export interface Timestamp {
  date: LocalDate;
  time: LocalTime | null;
  seconds: number;
  offsetMinutes: number | null;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

const MAX_TEXT_LENGTH = 80;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME_PATTERN = /(?:T|,? (?:at )?)(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))? ?([ap]m)? ?(.*)$/i;
const OFFSET_PATTERN = /^\(?(?:Z|GMT|UTC)? ?(?:([+-])(\d\d?):?(\d\d)?)?\)?$/i;
// An abbreviation such as (CST) names several zones, so its time is taken as written.
const ZONE_ABBREVIATION_PATTERN = /^\([A-Z]{2,5}\)$/;

const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const MONTH_NAME_FIRST_PATTERN = /^([a-z]{3,})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/i;
const MONTH_NAME_SECOND_PATTERN = /^(\d\d?)[ -]([a-z]{3,})\.?,?[ -](\d{4}|\d\d)$/i;

function createDate(yearText = '', month: number, day: number): LocalDate | null {
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const date = joinDate({ year, month, day });
  return year >= MIN_YEAR && year <= MAX_YEAR && isLocalDate(date) ? date : null;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name.toLowerCase())) + 1;
}

function parseYearLastDate(match: RegExpExecArray, dateOrder: DateOrder | null): LocalDate | null {
  const [, first, separator, second, year] = match;
  const dayFirstDate = createDate(year, Number(second), Number(first));
  const monthFirstDate = createDate(year, Number(first), Number(second));
  if (separator === '.' || dateOrder === 'dayFirst') {
    return dayFirstDate;
  }
  if (dateOrder === 'monthFirst') {
    return monthFirstDate;
  }
  const isAmbiguous = dayFirstDate !== null && monthFirstDate !== null && dayFirstDate !== monthFirstDate;
  return isAmbiguous ? null : (dayFirstDate ?? monthFirstDate);
}

function parseDate(text: string, dateOrder: DateOrder | null): LocalDate | null {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match !== null) {
    return createDate(match[1], Number(match[2] ?? match[4]), Number(match[3] ?? match[5]));
  }
  match = MONTH_NAME_FIRST_PATTERN.exec(text);
  if (match !== null) {
    return createDate(match[3], getMonthNumber(match[1]), Number(match[2]));
  }
  match = MONTH_NAME_SECOND_PATTERN.exec(text);
  if (match !== null) {
    return createDate(match[3], getMonthNumber(match[2]), Number(match[1]));
  }
  match = YEAR_LAST_PATTERN.exec(text);
  return match === null ? null : parseYearLastDate(match, dateOrder);
}

function parseTime(match: RegExpExecArray): Omit<Timestamp, 'date'> | null {
  const [, hourText, minuteText, secondsText = '0', meridiem, zoneText = ''] = match;
  const clockHour = Number(hourText);
  const offset = zoneText === '' ? null : OFFSET_PATTERN.exec(zoneText);
  const isZoneValid = zoneText === '' || offset !== null || ZONE_ABBREVIATION_PATTERN.test(zoneText);
  if (clockHour > (meridiem === undefined ? 23 : 12) || !isZoneValid) {
    return null;
  }
  const afternoonHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hour = meridiem === undefined ? clockHour : (clockHour % 12) + afternoonHours;
  const [, sign = '+', offsetHours = '0', offsetMinutes = '0'] = offset ?? [];
  return {
    time: createLocalTime(hour, Number(minuteText)),
    seconds: Number(secondsText),
    offsetMinutes: offset === null ? null : Number(sign + offsetHours) * 60 + Number(sign + offsetMinutes),
  };
}

/**
 * Parses the absolute dates that apps and spreadsheets write. Returns null for other text, and for a date
 * such as 03/04/2027 unless `dateOrder` settles it.
 */
export function parseTimestamp(text: string, dateOrder: DateOrder | null = null): Timestamp | null {
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = collapseWhitespace(text)
    .replace(COMPACT_PATTERN, '$1-$2-$3T$4:$5:$6')
    .replace(WEEKDAY_PREFIX_PATTERN, '');
  const timeMatch = TIME_PATTERN.exec(normalizedText);
  const date = parseDate(normalizedText.slice(0, timeMatch?.index), dateOrder);
  const time = timeMatch === null ? { time: null, seconds: 0, offsetMinutes: null } : parseTime(timeMatch);
  return date === null || time === null ? null : { date, ...time };
}

/** Returns the order that the unambiguous dates among one file's `texts` agree on, or null. */
export function detectDateOrder(texts: string[]): DateOrder | null {
  const matches = texts.map((text) => /^(\d\d?)[-/](\d\d?)[-/]/.exec(text));
  const hasDayFirstDate = matches.some((match) => Number(match?.[1]) > 12);
  const hasMonthFirstDate = matches.some((match) => Number(match?.[2]) > 12);
  if (hasDayFirstDate === hasMonthFirstDate) {
    return null;
  }
  return hasDayFirstDate ? 'dayFirst' : 'monthFirst';
}
