import type { LocalDate } from '../../time/local-date.ts';
import { toLocalDateTime, type LocalDateTime } from '../../time/time-zone.ts';
import type { Word } from './split-words.ts';
import { createWordSet } from './vocabulary.ts';

export interface MatchContext {
  input: string;
  words: Word[];
  now: Date;
  /** Read it through resolveLocalNow: the conversion is slow, and many inputs name no date. */
  localNow: LocalDateTime | null;
  timeZone: string;
  locale: string;
  listNames: readonly string[];
}

export interface Match<Value> {
  value: Value;
  /** The index of the first word after the match. */
  endIndex: number;
}

/** Reads a value from the words that begin at `index`, or returns null. */
export type Matcher<Value> = (context: MatchContext, index: number) => Match<Value> | null;

const CONJUNCTIONS = createWordSet('and & + /');
// Bounds the work per word, which keeps parsing linear. A month has at most 31 days to list.
const MAX_SEQUENCE_LENGTH = 31;

export function resolveLocalNow(context: MatchContext): LocalDateTime {
  context.localNow ??= toLocalDateTime(context.now, context.timeZone);
  return context.localNow;
}

export function getToday(context: MatchContext): LocalDate {
  return resolveLocalNow(context).date;
}

/** Returns the lowercase word at `index`, or '' outside the input. */
export function getText({ words }: MatchContext, index: number): string {
  return index < 0 ? '' : (words[index]?.text ?? '');
}

export function getHead({ words }: MatchContext, index: number): string {
  return index < 0 ? '' : (words[index]?.head ?? '');
}

/** Returns the word at `index` as it was typed, or '' outside the input. */
export function getOriginalText({ input, words }: MatchContext, index: number): string {
  const word = words[index];
  return word ? input.slice(word.start, word.end) : '';
}

/** Returns the index after the optional word `text`. */
export function skipWord(context: MatchContext, index: number, text: string): number {
  return context.words[index]?.text === text ? index + 1 : index;
}

/** Matches one or more items, separated by spaces, commas or "and". */
export function matchSequence<Value>(
  context: MatchContext,
  index: number,
  matchItem: Matcher<Value>,
): Match<Value[]> | null {
  const values: Value[] = [];
  let endIndex = index;
  let item = matchItem(context, index);
  while (item && values.length < MAX_SEQUENCE_LENGTH) {
    values.push(item.value);
    endIndex = item.endIndex;
    const nextIndex = skipWord(context, endIndex, ',');
    item = matchItem(context, CONJUNCTIONS.has(getText(context, nextIndex)) ? nextIndex + 1 : nextIndex);
  }
  return values.length > 0 ? { value: values, endIndex } : null;
}
