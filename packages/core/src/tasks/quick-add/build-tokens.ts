import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { Phrases } from './find-phrases.ts';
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

const PHRASE_KINDS = ['list', 'priority', 'repeat', 'repeatEnd', 'date', 'time'] as const;
const SEPARATORS = createWordSet(', ; : . - – —');

/** Returns the ranges in input order. A repeat and an end that directly follows it are one range. */
function listRanges(phrases: Phrases): WordRange[] {
  const ranges: WordRange[] = [];
  for (const kind of PHRASE_KINDS) {
    const phrase = phrases[kind];
    const previousRange = ranges.at(-1);
    if (phrase && kind === 'repeatEnd' && previousRange?.endIndex === phrase.startIndex) {
      previousRange.endIndex = phrase.endIndex;
    } else if (phrase) {
      ranges.push({
        kind: kind === 'repeatEnd' ? 'repeat' : kind,
        startIndex: phrase.startIndex,
        endIndex: phrase.endIndex,
      });
    }
  }
  return ranges.sort((left, right) => left.startIndex - right.startIndex);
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
  extendOverPunctuation(context, ranges);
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
