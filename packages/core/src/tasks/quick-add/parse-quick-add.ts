import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import type { LocalDate } from '../../time/local-date.ts';
import type { LocalTime } from '../../time/local-time.ts';
import type { LocalDateTime } from '../../time/time-zone.ts';
import { buildTokens, removeTokens, type QuickAddToken } from './build-tokens.ts';
import { findPhrases } from './find-phrases.ts';
import { maskIgnoredTokens, type IgnoredToken } from './mask-ignored-tokens.ts';
import { resolveSchedule } from './resolve-schedule.ts';
import { splitWords } from './split-words.ts';

export type { QuickAddToken, QuickAddTokenKind } from './build-tokens.ts';

export interface QuickAddOptions {
  now: Date;
  timeZone: string;
  /** `now` in `timeZone`. A caller that has it spares the parser the conversion. */
  localNow?: LocalDateTime;
  /** Decides the order of day and month in numeric dates. */
  locale: string;
  /** Existing lists. They match in any case and may contain spaces. */
  listNames?: readonly string[];
  /** Tokens of earlier results that the user dismissed. Their words stay in the title. */
  ignoredTokens?: readonly IgnoredToken[];
}

export interface QuickAddResult {
  /** The input without its tokens. Empty when the input has nothing else. */
  title: string;
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
  /** An entry of `listNames`, or else the name as typed. */
  listName: string | null;
  priority: number;
  repeatRule: string | null;
  /** In input order. One of each kind at most, except that a repeat's detached end is a second token. */
  tokens: QuickAddToken[];
}

/** Extracts task fields from a line such as "pay rent friday at 9am @home !3". */
export function parseQuickAdd(input: string, options: QuickAddOptions): QuickAddResult {
  const { now, timeZone, localNow = null, locale, listNames = [], ignoredTokens = [] } = options;
  const words = splitWords(input);
  maskIgnoredTokens(words, ignoredTokens);
  const context = { input, words, now, localNow, timeZone, locale, listNames };

  const foundPhrases = findPhrases(context);
  if (Object.keys(foundPhrases).length === 0) {
    const title = collapseWhitespace(input);
    return { title, dueDate: null, dueTime: null, listName: null, priority: 0, repeatRule: null, tokens: [] };
  }
  const { dueDate, dueTime, repeatRule, phrases } = resolveSchedule(context, foundPhrases);
  const tokens = buildTokens(context, phrases);
  return {
    title: removeTokens(input, tokens),
    dueDate,
    dueTime,
    listName: phrases.list?.value ?? null,
    priority: phrases.priority?.value ?? 0,
    repeatRule,
    tokens,
  };
}
