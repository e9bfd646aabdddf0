import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { Phrase, Phrases } from './find-phrases.ts';
import { getText, type MatchContext } from './match-context.ts';
import { createWordSet } from './vocabulary.ts';

export type QuickAddTokenKind = 'date' | 'time' | 'list' | 'priority' | 'repeat';

export interface QuickAddToken {
  kind: QuickAddTokenKind;
  /** UTF-16 offsets in the input; `end` is exclusive. */
  start: number;
  end: number;
  /** Equal to `input.slice(start, end)`. */
  text: string;
}

interface WordRange {
  kind: QuickAddTokenKind;
  startIndex: number;
  endIndex: number;
}

const SEPARATORS = createWordSet(', ; : . - – —');

function createRange(kind: QuickAddTokenKind, first: Phrase<unknown>, last = first): WordRange {
  return { kind, startIndex: first.startIndex, endIndex: last.endIndex };
}

/** Returns the ranges in input order. A repeat and an end that directly follows it are one range. */
function listRanges({ list, priority, repeat, repeatEnd, date, time }: Phrases): WordRange[] {
  const isEndAttached = repeat && repeatEnd?.startIndex === repeat.endIndex;
  const ranges = [
    list && createRange('list', list),
    priority && createRange('priority', priority),
    date && createRange('date', date),
    time && createRange('time', time),
    repeat && createRange('repeat', repeat, isEndAttached ? repeatEnd : repeat),
    repeatEnd && !isEndAttached ? createRange('repeat', repeatEnd) : undefined,
  ];
  return ranges
    .filter((range) => range !== undefined)
    .sort((left, right) => left.startIndex - right.startIndex);
}

/** Extends a run of adjacent ranges, from `first` to `last`, over punctuation that only sets it apart. */
function extendRun(context: MatchContext, first: WordRange, last: WordRange): void {
  if (getText(context, first.startIndex - 1) === '(' && getText(context, last.endIndex) === ')') {
    first.startIndex--;
    last.endIndex++;
  }
  const hasSeparatorBefore = SEPARATORS.has(getText(context, first.startIndex - 1));
  const hasSeparatorAfter = SEPARATORS.has(getText(context, last.endIndex));
  const endsInput = last.endIndex + (hasSeparatorAfter ? 1 : 0) === context.words.length;
  if (hasSeparatorAfter && (first.startIndex === 0 || endsInput)) {
    last.endIndex++;
  }
  if (hasSeparatorBefore && (hasSeparatorAfter || endsInput)) {
    first.startIndex--;
  }
}

function extendOverPunctuation(context: MatchContext, ranges: WordRange[]): void {
  let firstOfRun: WordRange | undefined;
  ranges.forEach((range, rangeIndex) => {
    firstOfRun ??= range;
    let nextIndex = range.endIndex;
    while (SEPARATORS.has(getText(context, nextIndex))) {
      nextIndex++;
    }
    if (ranges[rangeIndex + 1]?.startIndex === nextIndex) {
      range.endIndex = nextIndex;
    } else {
      extendRun(context, firstOfRun, range);
      firstOfRun = undefined;
    }
  });
}

/** Returns the character ranges of `phrases`, in order and without overlap. */
export function buildTokens(context: MatchContext, phrases: Phrases): QuickAddToken[] {
  const ranges = listRanges(phrases);
  if (context.words.some((word) => word.isPunctuation)) {
    extendOverPunctuation(context, ranges);
  }
  return ranges.map(({ kind, startIndex, endIndex }) => {
    const start = context.words[startIndex]?.start ?? 0;
    const end = context.words[endIndex - 1]?.end ?? start;
    return { kind, start, end, text: context.input.slice(start, end) };
  });
}

/** Returns `input` without `tokens`, on one line. */
export function removeTokens(input: string, tokens: QuickAddToken[]): string {
  let title = '';
  let offset = 0;
  for (const { start, end } of tokens) {
    title += input.slice(offset, start);
    // Punctuation after a token attaches to the word before the token.
    title = /[,;:.!?)]/.test(input.charAt(end)) ? title.trimEnd() : `${title} `;
    offset = end;
  }
  return collapseWhitespace(title + input.slice(offset));
}
