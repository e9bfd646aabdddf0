import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { DATE_KEYWORDS } from './date-keywords.ts';

const MONTH_DATES = Array.from({ length: 12 }, (_, index) => Date.UTC(2001, index, 1));
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => Date.UTC(2001, 0, index + 1));

const ORDINAL_PATTERN = /(^| )(\d\d?)(?:\.|e|er|ste|de|º)(?= |,|$)/g;

interface Dictionary {
  englishByPhrase: Map<string, string>;
  /** Matches a whole phrase, with a plural s or an abbreviation's period. */
  phrasePattern: RegExp;
}

/** Months are last, so that they prevail over a weekday with the same abbreviation: Spanish "mar". */
function listCalendarNames(language: string): string[] {
  const formatDates = (dates: number[], options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return dates.map((date) => formatter.format(date).toLowerCase().replace(/\.$/, ''));
  };
  return [
    ...formatDates(WEEKDAY_DATES, { weekday: 'short' }),
    ...formatDates(WEEKDAY_DATES, { weekday: 'long' }),
    ...formatDates(MONTH_DATES, { month: 'short' }),
    ...formatDates(MONTH_DATES, { month: 'long' }),
  ];
}

function buildDictionary(language: string, keywords: Record<string, string>): Dictionary {
  const englishNames = listCalendarNames('en');
  const englishByPhrase = new Map(
    listCalendarNames(language).map((name, index) => [name, englishNames[index] ?? name]),
  );
  for (const [english, phrases] of Object.entries(keywords)) {
    phrases.split(', ').forEach((phrase) => englishByPhrase.set(phrase, english));
  }
  const longestFirst = [...englishByPhrase.keys()].sort((left, right) => right.length - left.length);
  const phrasePattern = new RegExp(`(?<![^ ,])(${longestFirst.join('|')})[s.]?(?![^ ,!])`, 'g');
  return { englishByPhrase, phrasePattern };
}

// Building a dictionary constructs eight Intl.DateTimeFormat objects, which costs far more than a lookup.
const dictionaryCache = new Map<string, Dictionary>();

/** Replaces the date words of `language` in `text` with English ones. Other words are kept. */
export function translateDateText(text: string, language: string): string {
  const languageCode = language.slice(0, 2).toLowerCase();
  const keywords = DATE_KEYWORDS.get(languageCode);
  if (keywords === undefined) {
    return text;
  }
  const dictionary = dictionaryCache.get(languageCode) ?? buildDictionary(languageCode, keywords);
  dictionaryCache.set(languageCode, dictionary);
  const englishText = text
    .toLowerCase()
    .replaceAll("'", '’')
    .replace(
      dictionary.phrasePattern,
      (_, phrase: string) => dictionary.englishByPhrase.get(phrase) ?? phrase,
    )
    .replace(ORDINAL_PATTERN, '$1$2th');
  return collapseWhitespace(englishText);
}
