import type { LocalDate } from '../../time/local-date.ts';
import type { LocalDateTime } from '../../time/time-zone.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import type { ClockTime } from './match-clock-time.ts';
import { getText, type Match, type MatchContext } from './match-context.ts';
import { matchDate } from './match-date.ts';
import { matchDueDate } from './match-due-date.ts';
import { matchList } from './match-list.ts';
import { matchPriority } from './match-priority.ts';
import { matchRepeatEnd, matchRepeatStart, type RepeatEnd } from './match-repeat-bounds.ts';
import { matchRepeat } from './match-repeat.ts';
import { matchRelativeTime, matchTime } from './match-time.ts';
import { followsTopicPreposition } from './phrase-boundaries.ts';

export interface Phrase<Value> extends Match<Value> {
  startIndex: number;
}

export interface Phrases {
  list?: Phrase<string>;
  priority?: Phrase<number>;
  repeat?: Phrase<RepeatRule>;
  repeatEnd?: Phrase<RepeatEnd>;
  date?: Phrase<LocalDate>;
  /** A time of day, or the date and time that "in 45 minutes" resolves to. */
  time?: Phrase<ClockTime | LocalDateTime>;
}

/** Returns true when at most a comma or dash stands between `phrase` and `index`. */
function followsPhrase(context: MatchContext, index: number, phrase: Phrase<unknown> | undefined): boolean {
  return (
    phrase !== undefined &&
    (phrase.endIndex === index ||
      (phrase.endIndex === index - 1 && [',', '-'].includes(getText(context, index - 1))))
  );
}

/** Stores in `phrases` the phrase that begins at `index`, and returns it. */
function recordPhrase(context: MatchContext, index: number, phrases: Phrases): Phrase<unknown> | null {
  function recordMatch<Kind extends keyof Phrases>(
    kind: Kind,
    match: Match<Required<Phrases>[Kind]['value']> | null,
  ) {
    const phrase = match && { ...match, startIndex: index };
    if (phrase) {
      Object.assign(phrases, { [kind]: phrase });
    }
    return phrase;
  }
  const { date, time, repeat } = phrases;
  const followsDate = followsPhrase(context, index, date) || followsPhrase(context, index, repeat);
  // In "tomorrow buy tickets for friday", the second date is the topic.
  const isTopic =
    date !== undefined &&
    ['for', 'before'].some((text) => [getText(context, index), getText(context, index - 1)].includes(text));
  return (
    recordMatch('list', matchList(context, index)) ??
    recordMatch('priority', matchPriority(context, index)) ??
    recordMatch('repeat', matchRepeat(context, index)) ??
    (repeat && recordMatch('date', matchRepeatStart(context, index))) ??
    (repeat && recordMatch('repeatEnd', matchRepeatEnd(context, index))) ??
    recordMatch('date', isTopic ? null : matchDueDate(context, index, followsPhrase(context, index, time))) ??
    recordMatch('time', matchRelativeTime(context, index) ?? matchTime(context, index, followsDate))
  );
}

/** Returns the index after the title word at `index`, or after the topic in "move lunch to friday at 1pm". */
function skipTitleText(context: MatchContext, index: number): number {
  const topic = followsTopicPreposition(context, index) ? matchDate(context, index) : null;
  return topic ? (matchTime(context, topic.endIndex, true) ?? topic).endIndex : index + 1;
}

/** Scans the words once. Of several phrases of one kind the last counts, and the others stay in the title. */
export function findPhrases(context: MatchContext): Phrases {
  const phrases: Phrases = {};
  let index = 0;
  while (index < context.words.length) {
    index = recordPhrase(context, index, phrases)?.endIndex ?? skipTitleText(context, index);
  }
  return phrases;
}
