import { addDays, type LocalDate } from '../../time/local-date.ts';
import { createLocalTime, type LocalTime } from '../../time/local-time.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import type { Phrases } from './find-phrases.ts';
import { getSeriesStart } from './get-series-start.ts';
import { applyMeridiem, type ClockTime } from './match-clock-time.ts';
import { getToday, resolveLocalNow, type MatchContext } from './match-context.ts';
import { addPeriod } from './match-period.ts';
import type { RepeatEnd } from './match-repeat-bounds.ts';
import { createWordSet } from './vocabulary.ts';

interface Schedule {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  repeatRule: string | null;
  /** The phrases that took effect. One that contradicts the others is absent and stays in the title. */
  phrases: Phrases;
}

const MORNING_WORDS = createWordSet('morning mornings breakfast wake alarm');
const EVENING_WORDS = createWordSet(
  'afternoon afternoons evening evenings night nights nightly tonight tonite dinner supper drinks',
);
const NIGHT_WORDS = createWordSet('night tonight tonite');
const FIRST_MORNING_HOUR = 7;
const END_OF_NIGHT = '05:00';

/** Without am, pm or a word such as "dinner", 7 to 11 are before noon and 12 to 6 after. */
function resolveClockTime({ words }: MatchContext, { hour, minute, needsMeridiem }: ClockTime): LocalTime {
  if (!needsMeridiem) {
    return createLocalTime(hour, minute);
  }
  const isAfterNoon =
    hour < FIRST_MORNING_HOUR
      ? !words.some(({ text }) => MORNING_WORDS.has(text))
      : hour === 12 || words.some(({ text }) => EVENING_WORDS.has(text));
  return createLocalTime(applyMeridiem(hour, isAfterNoon), minute);
}

/** A duration is a count when the rule has one occurrence in each of its units, and otherwise an end date. */
function resolveRepeatEnd(rule: RepeatRule, end: RepeatEnd, startDate: LocalDate): Partial<RepeatRule> {
  if (!('duration' in end)) {
    return end;
  }
  const isOncePerUnit =
    rule.frequency === end.duration.frequency &&
    rule.interval === 1 &&
    rule.weekdays.length + rule.monthDays.length <= 1;
  return isOncePerUnit
    ? { count: end.duration.interval }
    : { untilDate: addDays(addPeriod(startDate, end.duration), -1) };
}

function resolveSingleSchedule(context: MatchContext, phrases: Phrases): Schedule {
  const { date, time } = phrases;
  if (time === undefined || ('date' in time.value && date && date.value !== time.value.date)) {
    return {
      dueDate: date?.value ?? null,
      dueTime: null,
      repeatRule: null,
      phrases: time ? { ...phrases, time: undefined } : phrases,
    };
  }
  if ('date' in time.value) {
    return { dueDate: time.value.date, dueTime: time.value.time, repeatRule: null, phrases };
  }
  const dueTime = resolveClockTime(context, time.value);
  // "tonight at midnight" falls on the next calendar day.
  const isNextDay = date
    ? dueTime < END_OF_NIGHT && NIGHT_WORDS.has(context.words[date.endIndex - 1]?.text ?? '')
    : dueTime <= resolveLocalNow(context).time;
  const baseDate = date?.value ?? getToday(context);
  return { dueDate: isNextDay ? addDays(baseDate, 1) : baseDate, dueTime, repeatRule: null, phrases };
}

/** Combines the date, time and repeat phrases into task fields. */
export function resolveSchedule(context: MatchContext, phrases: Phrases): Schedule {
  const { repeat, repeatEnd } = phrases;
  const schedule = resolveSingleSchedule(context, phrases);
  if (repeat === undefined) {
    return schedule;
  }
  const dueDate = getSeriesStart(repeat.value, phrases.date?.value ?? getToday(context));
  if (dueDate === null) {
    return { ...schedule, phrases: { ...schedule.phrases, repeat: undefined, repeatEnd: undefined } };
  }
  const rule = repeatEnd
    ? { ...repeat.value, ...resolveRepeatEnd(repeat.value, repeatEnd.value, dueDate) }
    : repeat.value;
  const isEndValid = rule.untilDate === null || rule.untilDate >= dueDate;
  return {
    dueDate,
    dueTime: schedule.dueTime,
    repeatRule: formatRepeatRule(isEndValid ? rule : repeat.value),
    phrases: isEndValid ? schedule.phrases : { ...schedule.phrases, repeatEnd: undefined },
  };
}
