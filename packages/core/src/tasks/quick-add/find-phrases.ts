import type { LocalDate } from '../../time/local-date.ts';
import type { LocalDateTime } from '../../time/time-zone.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import { indexByHead } from './index-by-head.ts';
import { CLOCK_TIME_HEADS, type ClockTime } from './match-clock-time.ts';
import { getText, getToday, type Match, type MatchContext } from './match-context.ts';
import { DATE_HEADS, matchDate } from './match-date.ts';
import { matchDueDate } from './match-due-date.ts';
import { matchList } from './match-list.ts';
import { matchPriority } from './match-priority.ts';
import {
  END_HEADS,
  matchRepeatEnd,
  matchStartDate,
  START_HEADS,
  type RepeatEnd,
} from './match-repeat-bounds.ts';
import { hasRepeatMarker, matchRepeat, REPEAT_HEADS } from './match-repeat.ts';
import { matchRelativeTime, matchTime } from './match-time.ts';
import { followsTopicPreposition } from './phrase-boundaries.ts';
import { createWordSet } from './vocabulary.ts';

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

interface PhraseRule {
  heads: string;
  kind: keyof Phrases;
  /** `phrases` are those before `index`. */
  match: (context: MatchContext, index: number, phrases: Phrases) => Match<unknown> | null;
}

const END_OF_DAY_WORDS = createWordSet('eod day');
const TOPIC_WORDS = createWordSet('for before');

/** Returns true when at most a comma or dash stands between `phrase` and `index`. */
function followsPhrase(context: MatchContext, index: number, phrase: Phrase<unknown> | undefined): boolean {
  return (
    phrase !== undefined &&
    (phrase.endIndex === index ||
      (phrase.endIndex === index - 1 && [',', '-'].includes(getText(context, index - 1))))
  );
}

function followsRepeat(
  context: MatchContext,
  index: number,
  { repeat, repeatEnd, date, time }: Phrases,
): boolean {
  return (
    repeat !== undefined &&
    [repeat, repeatEnd, date, time].some((phrase) => followsPhrase(context, index, phrase))
  );
}

function matchListPhrase(context: MatchContext, index: number, { list }: Phrases): Match<string> | null {
  const match = matchList(context, index);
  // In "@work reply to @sam", the unknown name is a mention.
  const isMention =
    list && match && context.listNames.includes(list.value) && !context.listNames.includes(match.value);
  return isMention ? null : match;
}

function matchDatePhrase(
  context: MatchContext,
  index: number,
  { date, time }: Phrases,
): Match<LocalDate> | null {
  // In "tomorrow buy tickets for friday", the second date is the topic.
  const isTopic =
    date && (TOPIC_WORDS.has(getText(context, index - 1)) || TOPIC_WORDS.has(getText(context, index)));
  const match = isTopic ? null : matchDueDate(context, index, followsPhrase(context, index, time));
  // In "friday by eod" and "friday by end of day", the day is Friday and not today.
  return date && match && END_OF_DAY_WORDS.has(getText(context, match.endIndex - 1)) ? null : match;
}

function matchTimePhrase(
  context: MatchContext,
  index: number,
  { date, repeat }: Phrases,
): Match<ClockTime> | null {
  return matchTime(
    context,
    index,
    followsPhrase(context, index, date) || followsPhrase(context, index, repeat),
  );
}

function matchStartPhrase(context: MatchContext, index: number, phrases: Phrases): Match<LocalDate> | null {
  return matchStartDate(context, index, followsRepeat(context, index, phrases));
}

function matchEndPhrase(context: MatchContext, index: number, phrases: Phrases): Match<RepeatEnd> | null {
  return phrases.repeat
    ? matchRepeatEnd(
        context,
        index,
        followsRepeat(context, index, phrases),
        phrases.date?.value ?? getToday(context),
      )
    : null;
}

const REPEAT_RULES: PhraseRule[] = [
  { heads: REPEAT_HEADS, kind: 'repeat', match: matchRepeat },
  { heads: END_HEADS, kind: 'repeatEnd', match: matchEndPhrase },
];
const BASIC_RULES: PhraseRule[] = [
  { heads: 'TAG', kind: 'list', match: matchListPhrase },
  { heads: 'TAG', kind: 'priority', match: matchPriority },
  { heads: START_HEADS, kind: 'date', match: matchStartPhrase },
  { heads: DATE_HEADS, kind: 'date', match: matchDatePhrase },
  { heads: 'in', kind: 'time', match: matchRelativeTime },
  { heads: CLOCK_TIME_HEADS, kind: 'time', match: matchTimePhrase },
];
const BASIC_RULES_BY_HEAD = indexByHead(BASIC_RULES);
const ALL_RULES_BY_HEAD = indexByHead([...REPEAT_RULES, ...BASIC_RULES]);

/** Stores in `phrases` the first match of `rules` at `index`, and returns the index to continue from. */
function readPhrase(context: MatchContext, index: number, rules: PhraseRule[], phrases: Phrases): number {
  for (const rule of rules) {
    const match = rule.match(context, index, phrases);
    if (match) {
      const phrasesByKind: Partial<Record<keyof Phrases, Phrase<unknown>>> = phrases;
      phrasesByKind[rule.kind] = { value: match.value, startIndex: index, endIndex: match.endIndex };
      return match.endIndex;
    }
  }
  // In "move lunch to friday at 1pm", the date and its time are the topic and stay in the title.
  const topic = followsTopicPreposition(context, index) ? matchDate(context, index) : null;
  return topic ? (matchTime(context, topic.endIndex, true) ?? topic).endIndex : index + 1;
}

/** Scans the words once. Of several phrases of one kind the last counts, and the others stay in the title. */
export function findPhrases(context: MatchContext): Phrases {
  const { words } = context;
  const rulesByHead = hasRepeatMarker(words) ? ALL_RULES_BY_HEAD : BASIC_RULES_BY_HEAD;
  const phrases: Phrases = {};
  let index = 0;
  for (let word = words[index]; word; word = words[index]) {
    const rules = rulesByHead.get(word.head);
    index = rules ? readPhrase(context, index, rules, phrases) : index + 1;
  }
  return phrases;
}
