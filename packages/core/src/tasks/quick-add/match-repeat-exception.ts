import { selectWeekdays, WEEKDAYS, type RepeatRule, type Weekday } from '../recurrence/repeat-rule.ts';
import { getText, skipWord, type Match, type MatchContext } from './match-context.ts';
import { matchWeekdays } from './match-weekday.ts';
import { createWordSet } from './vocabulary.ts';

const EXCEPTION_WORDS = createWordSet('except excluding but');

/** Returns no weekdays for a rule that a weekly rule cannot express. */
function listRuleWeekdays({ frequency, interval, weekdays }: RepeatRule): readonly Weekday[] {
  if (frequency === 'DAILY' && interval === 1) {
    return WEEKDAYS;
  }
  return frequency === 'WEEKLY' ? weekdays.map(({ weekday }) => weekday) : [];
}

/** Matches "except sunday" or "except on weekends" after `repeat`, and returns its rule without those days. */
export function matchRepeatException(
  context: MatchContext,
  repeat: Match<RepeatRule>,
): Match<RepeatRule> | null {
  const exception = EXCEPTION_WORDS.has(getText(context, repeat.endIndex))
    ? matchWeekdays(context, skipWord(context, skipWord(context, repeat.endIndex + 1, 'for'), 'on'))
    : null;
  if (exception === null) {
    return null;
  }
  const weekdays = selectWeekdays(
    listRuleWeekdays(repeat.value).filter((weekday) => !exception.value.includes(weekday)),
  );
  return weekdays.length > 0
    ? { value: { ...repeat.value, frequency: 'WEEKLY', weekdays }, endIndex: exception.endIndex }
    : null;
}
