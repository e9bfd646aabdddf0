import { indexByHead, matchByHead } from './index-by-head.ts';
import { getOriginalText, getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchCardinal } from './match-number.ts';
import { CARDINALS_BY_NAME, createWordSet } from './vocabulary.ts';

export interface ClockTime {
  hour: number;
  minute: number;
  /** True when `hour` is 1–12 and the text does not say which half of the day it is in. */
  needsMeridiem: boolean;
  /**
   * 'time' can only be a time ("5pm"); 'colon' may be a ratio or verse; 'letter' may be a price or a seat
   * ("5p", "9a"); 'number' may be any quantity.
   */
  notation: 'time' | 'colon' | 'letter' | 'number';
}

const HOURS_BY_NAME = new Map(Object.entries({ noon: 12, midday: 12, midnight: 0 }));
const MINUTES_BY_FRACTION = new Map(Object.entries({ half: 30, quarter: 15 }));
const AM_WORDS = createWordSet('am a.m');
const PM_WORDS = createWordSet('pm p.m');
const OCLOCK_WORDS = createWordSet("o'clock o’clock oclock");
const DIGITS_PATTERN = /^@?(\d{1,2})(?:([:.h]?)([0-5]\d))?([ap]\.?m)?$/;
const LETTER_TIME_PATTERN = /^@?([1-9]|1[0-2])(?::?([0-5]\d))?([ap])$/;
const VIDEO_RESOLUTIONS = createWordSet('144p 240p 540p 720p');

export function applyMeridiem(hour: number, isAfterNoon: boolean): number {
  return (hour % 12) + (isAfterNoon ? 12 : 0);
}

/** Matches "pm", "in the morning" or "at night". The value is true when `hour` is after noon. */
function matchMeridiem(context: MatchContext, index: number, hour: number): Match<boolean> | null {
  const text = getText(context, index);
  if (AM_WORDS.has(text) || PM_WORDS.has(text)) {
    return { value: PM_WORDS.has(text), endIndex: index + 1 };
  }
  if (text === 'at' && getText(context, index + 1) === 'night') {
    return { value: hour >= 5 && hour < 12, endIndex: index + 2 };
  }
  const dayPart = text === 'in' && getText(context, index + 1) === 'the' ? getText(context, index + 2) : '';
  return ['morning', 'afternoon', 'evening'].includes(dayPart)
    ? { value: dayPart !== 'morning', endIndex: index + 3 }
    : null;
}

/** Matches "noon", "12 noon" or "midnight". */
function matchNamedTime(context: MatchContext, index: number): Match<ClockTime> | null {
  const nameIndex = skipWord(context, index, '12');
  const hour = HOURS_BY_NAME.get(getText(context, nameIndex));
  return hour === undefined
    ? null
    : { value: { hour, minute: 0, needsMeridiem: false, notation: 'time' }, endIndex: nameIndex + 1 };
}

/** Matches "5", "5:45", "5.45pm", "545pm", "545 pm", "0545" or "17:45". */
function matchDigits(context: MatchContext, index: number): Match<ClockTime> | null {
  const groups = DIGITS_PATTERN.exec(getText(context, index));
  if (groups === null) {
    return null;
  }
  const { 1: hourText = '', 2: separator, 3: minuteText = '0', 4: meridiem } = groups;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  const endIndex = index + 1;
  if (meridiem !== undefined) {
    const hourOfDay = applyMeridiem(hour, PM_WORDS.has(meridiem));
    const isValid = (hour >= 1 && hour <= 12) || (hour === hourOfDay && separator === ':');
    return isValid
      ? { value: { hour: hourOfDay, minute, needsMeridiem: false, notation: 'time' }, endIndex }
      : null;
  }
  const isZeroPadded = hourText.startsWith('0');
  const nextText = getText(context, endIndex);
  const precedesMeridiem =
    hour <= 12 && minute % 5 === 0 && (AM_WORDS.has(nextText) || PM_WORDS.has(nextText));
  if (
    hour > 23 ||
    (separator === '' && !isZeroPadded && !precedesMeridiem) ||
    (separator === undefined && (hour > 12 || hour === 0))
  ) {
    return null;
  }
  const notation = separator === ':' ? 'colon' : 'number';
  return { value: { hour, minute, needsMeridiem: hour <= 12 && !isZeroPadded, notation }, endIndex };
}

/** Matches "5p", "930a" or "5:30p". */
function matchLetterTime(context: MatchContext, index: number): Match<ClockTime> | null {
  const text = getText(context, index);
  const groups = LETTER_TIME_PATTERN.exec(text);
  // In uppercase, "4A" is a room or a current.
  if (groups === null || text !== getOriginalText(context, index) || VIDEO_RESOLUTIONS.has(text)) {
    return null;
  }
  const hour = applyMeridiem(Number(groups[1]), groups[3] === 'p');
  const minute = Number(groups[2] ?? 0);
  return { value: { hour, minute, needsMeridiem: false, notation: 'letter' }, endIndex: index + 1 };
}

/** Matches "five" or "five thirty". */
function matchHourWord(context: MatchContext, index: number): Match<ClockTime> | null {
  const hour = CARDINALS_BY_NAME.get(getText(context, index));
  if (hour === undefined || hour > 12) {
    return null;
  }
  const number = matchCardinal(context, index + 1);
  const minutes =
    number && number.value >= 10 && number.value < 60 ? number : { value: 0, endIndex: index + 1 };
  return {
    value: { hour, minute: minutes.value, needsMeridiem: true, notation: 'number' },
    endIndex: minutes.endIndex,
  };
}

function matchHourWithSuffix(context: MatchContext, index: number): Match<ClockTime> | null {
  const time = matchDigits(context, index) ?? matchHourWord(context, index);
  if (time === null || time.value.notation === 'time' || time.value.hour > 12) {
    return time;
  }
  const hasOclock = OCLOCK_WORDS.has(getText(context, time.endIndex));
  const endIndex = time.endIndex + (hasOclock ? 1 : 0);
  const meridiem = matchMeridiem(context, endIndex, time.value.hour);
  if (meridiem) {
    const hour = applyMeridiem(time.value.hour, meridiem.value);
    return {
      value: { ...time.value, hour, needsMeridiem: false, notation: 'time' },
      endIndex: meridiem.endIndex,
    };
  }
  return hasOclock ? { value: { ...time.value, notation: 'time' }, endIndex } : time;
}

/** Matches "half past 3" or "quarter to five". */
function matchHourFraction(context: MatchContext, index: number): Match<ClockTime> | null {
  const minuteCount = MINUTES_BY_FRACTION.get(getText(context, index));
  const direction = getText(context, index + 1);
  if (minuteCount === undefined || (direction !== 'past' && direction !== 'to')) {
    return null;
  }
  const time = matchHourWithSuffix(context, index + 2);
  if (time === null) {
    return null;
  }
  const fields =
    direction === 'past'
      ? { minute: minuteCount }
      : { hour: (time.value.hour + 23) % 24, minute: 60 - minuteCount };
  return { value: { ...time.value, ...fields, notation: 'time' }, endIndex: time.endIndex };
}

const RULES_BY_HEAD = indexByHead([
  { heads: 'CARDINAL noon midday midnight', match: matchNamedTime },
  { heads: 'CARDINAL NUMERIC TAG', match: matchHourWithSuffix },
  { heads: 'NUMERIC TAG', match: matchLetterTime },
  { heads: 'half quarter', match: matchHourFraction },
]);

export const CLOCK_TIME_HEADS = [...RULES_BY_HEAD.keys()].join(' ');

/** Matches the notation of a time of day, whatever surrounds it. */
export function matchClockTime(context: MatchContext, index: number): Match<ClockTime> | null {
  return matchByHead(context, index, RULES_BY_HEAD);
}
