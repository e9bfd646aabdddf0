import {
  CARDINALS_BY_NAME,
  MONTHS_BY_NAME,
  ORDINALS_BY_NAME,
  TENS_BY_NAME,
  TODAY_WORDS,
  TOMORROW_WORDS,
  WEEKDAYS_BY_NAME,
  WORDS_BY_SHORTHAND,
  WORKDAY_WORDS,
} from './vocabulary.ts';

const SEPARATOR_PATTERN = /[/.\d-]/;
const WEEKDAY_NAMES = [...WEEKDAYS_BY_NAME.keys()];

const WORDS_BY_CLASS = {
  CARDINAL: [...CARDINALS_BY_NAME.keys()],
  /** Begins a cardinal or an ordinal. */
  TENS: [...TENS_BY_NAME.keys()],
  ORDINAL: [...ORDINALS_BY_NAME.keys(), 'last', 'penultimate'],
  MONTH: [...MONTHS_BY_NAME.keys()],
  WEEKDAY: WEEKDAY_NAMES,
  WEEKDAYS: [
    ...WEEKDAY_NAMES.filter((name) => name.endsWith('day')).map((name) => `${name}s`),
    ...WORKDAY_WORDS,
    'weekend',
    'weekends',
  ],
  RELATIVE_DAY: [...TODAY_WORDS, ...TOMORROW_WORDS],
  LEAD_IN: ['due', 'on', 'by', 'at', '@', 'around', 'before', 'for', 'the'],
  SHORTHAND: [...WORDS_BY_SHORTHAND.keys()],
  DASH: ['-', '–', '—'],
};

const CLASSES_BY_WORD = new Map(
  Object.entries(WORDS_BY_CLASS).flatMap(([wordClass, words]) =>
    words.map((word) => [word, wordClass] as const),
  ),
);

/**
 * Returns the grammar symbol of the lowercase `text`: a key of WORDS_BY_CLASS, NUMERIC ("5pm", "3/4"), TAG
 * ("@home", "!2"), or else the word itself.
 */
export function classifyWord(text: string): string {
  const wordClass = CLASSES_BY_WORD.get(text);
  if (wordClass !== undefined) {
    return wordClass;
  }
  const initial = text[0] ?? '';
  if (initial >= '0' && initial <= '9') {
    if (/^\d+$/.test(text)) {
      return 'CARDINAL';
    }
    return /(?:st|nd|rd|th)$/.test(text) ? 'ORDINAL' : 'NUMERIC';
  }
  if (initial === '@' || initial === '!') {
    return 'TAG';
  }
  // A compound such as "mon/wed", "twenty-one" or "jan15" has the class of its first part.
  const separatorOffset = text.search(SEPARATOR_PATTERN);
  return separatorOffset > 0 ? (CLASSES_BY_WORD.get(text.slice(0, separatorOffset)) ?? text) : text;
}
