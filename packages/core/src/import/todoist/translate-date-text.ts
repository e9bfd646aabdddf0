const ENGLISH_KEYWORDS = ['every', 'day', 'week', 'month', 'year', 'today', 'tomorrow', 'at'];
/** Each language's forms of ENGLISH_KEYWORDS, in the same order. */
const KEYWORDS_BY_LANGUAGE = new Map([
  ['de', 'jeden jede jedes alle, tag tage, woche wochen, monat monate, jahr jahre, heute, morgen, um'],
  ['es', 'cada, día días, semana semanas, mes meses, año años, hoy, mañana'],
  ['fr', 'chaque, jour jours, semaine semaines, mois, an ans année, aujourd’hui, demain, à'],
  ['it', 'ogni, giorno giorni, settimana settimane, mese mesi, anno anni, oggi, domani, alle'],
  ['nl', 'elke elk iedere, dag dagen, week weken, maand maanden, jaar, vandaag, morgen, om'],
  ['pt', 'todo toda cada, dia dias, semana semanas, mês meses, ano anos, hoje, amanhã, às'],
]);

const MONTH_DATES = Array.from({ length: 12 }, (_, index) => Date.UTC(2001, index, 1));
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => Date.UTC(2001, 0, index + 1));

function normalizeWord(word: string): string {
  return word.toLowerCase().replace(/\.$/, '').replace("'", '’');
}

/** Short weekday names are left out, because some are also month names: Spanish "mar". */
function listCalendarNames(language: string): string[] {
  const formatDates = (dates: number[], options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
    return dates.map((date) => normalizeWord(formatter.format(date)));
  };
  return [
    ...formatDates(MONTH_DATES, { month: 'short' }),
    ...formatDates(MONTH_DATES, { month: 'long' }),
    ...formatDates(WEEKDAY_DATES, { weekday: 'long' }),
  ];
}

function buildDictionary(language: string, keywords: string): Map<string, string | undefined> {
  const englishWords = [...listCalendarNames('en'), ...ENGLISH_KEYWORDS];
  const wordForms = [...listCalendarNames(language), ...keywords.split(', ')];
  return new Map(
    wordForms.flatMap((forms, index) => forms.split(' ').map((form) => [form, englishWords[index]])),
  );
}

// Building a dictionary constructs six Intl.DateTimeFormat objects, which costs far more than a lookup.
const dictionaryCache = new Map<string, Map<string, string | undefined>>();

/** Replaces the date words of `language` in `text` with English ones. Other words are unchanged. */
export function translateDateText(text: string, language: string): string {
  const languageCode = language.slice(0, 2).toLowerCase();
  const keywords = KEYWORDS_BY_LANGUAGE.get(languageCode);
  if (keywords === undefined) {
    return text;
  }
  const dictionary = dictionaryCache.get(languageCode) ?? buildDictionary(languageCode, keywords);
  dictionaryCache.set(languageCode, dictionary);
  return text
    .replace(/\p{L}[\p{L}'’-]*\.?/gu, (word) => dictionary.get(normalizeWord(word)) ?? word)
    .replace(/(^| )(\d\d?)(?:\.|e|er|ste|de|º)(?= |,|$)/g, '$1$2th');
}
