import { matchClockTime } from './match-clock-time.ts';
import { getOriginalText, getText, type MatchContext } from './match-context.ts';
import {
  createWordSet,
  MONTHS_BY_NAME,
  TODAY_WORDS,
  TOMORROW_WORDS,
  WEEKDAYS_BY_NAME,
} from './vocabulary.ts';

const TOKEN_KEYWORDS = new Set([
  ...createWordSet(
    'every each everyday daily weekly monthly yearly weekdays weekends next this starting until',
  ),
  ...TODAY_WORDS,
  ...TOMORROW_WORDS,
  ...WEEKDAYS_BY_NAME.keys(),
  ...MONTHS_BY_NAME.keys(),
]);

const CONNECTIVES = createWordSet(`
  about after and around asap at because before beginning between but by during ending for from if in
  instead latest near on over please re regarding sharp so that then through thru til till to unless via w/
  when while with without - – — @ &`);

const TASK_VERBS = createWordSet(`
  ask attend bake book bring buy call cancel change check clean collect confirm cook do don't don’t drop
  email feed file finish fix get give go leave mail make meet message move mow order pack pay phone pick
  post prepare print put read remember remind renew reply return review ring schedule see send sign start
  submit take tell text update vacuum visit walk wash watch water write`);

const NOUN_MODIFIERS = createWordSet('a an the my our your their some any no last previous every each other');
const TOPIC_PREPOSITIONS = createWordSet(
  'about after between except from of re since than through til till to until',
);
const SUBJECT_PRONOUNS = createWordSet('i we he she they who');
const QUANTITY_VERBS = createWordSet(
  'aim cap capped cut decrease divide increase look looking lower multiply price priced raise reduce sell valued',
);
const NUMBER_LABELS = createWordSet(`
  apartment apt at build chapter episode flat grade level page pages part question rate rated
  rating ratio room scale score scored section size step suite unit v verse version`);

/** Returns true when the input ends at `index`, or punctuation or another token begins there. */
export function isTokenBoundary(context: MatchContext, index: number): boolean {
  const word = context.words[index];
  // The words of an ignored token have no text.
  if (!word?.text || word.isPunctuation || TOKEN_KEYWORDS.has(word.text) || /^[@!]./.test(word.text)) {
    return true;
  }
  if (word.text === 'at' || word.text === '@') {
    return matchClockTime(context, index + 1) !== null;
  }
  const time = matchClockTime(context, index);
  return time !== null && time.value.notation !== 'number';
}

/** Returns true at a token boundary, preposition or conjunction. */
export function isWordGroupBoundary(context: MatchContext, index: number): boolean {
  return CONNECTIVES.has(getText(context, index)) || isTokenBoundary(context, index);
}

/** Returns false when the word at `index` may be a noun that the previous word modifies: "sunday roast". */
export function isPhraseBoundary(context: MatchContext, index: number): boolean {
  // Without an object, a verb such as "call" or "review" is probably a noun.
  const startsClause = TASK_VERBS.has(getText(context, index)) && !isTokenBoundary(context, index + 1);
  return startsClause || isWordGroupBoundary(context, index);
}

/** Returns true when the word before `index` makes a date the topic of the task: "notes from monday". */
export function followsTopicPreposition(context: MatchContext, index: number): boolean {
  return TOPIC_PREPOSITIONS.has(getText(context, index - 1));
}

/** Returns true when the word before `index` binds the next one into the title: "the sun", "page 3/12". */
export function continuesTitle(context: MatchContext, index: number): boolean {
  const previousText = getText(context, index - 1);
  const isLetterName = index > 1 && getOriginalText(context, index - 1) === 'A';
  return (
    (NOUN_MODIFIERS.has(previousText) && !isLetterName) ||
    SUBJECT_PRONOUNS.has(previousText) ||
    followsTopicPreposition(context, index) ||
    (NUMBER_LABELS.has(previousText) && /^\d\d?[/.:-][\d/.-]+$/.test(getText(context, index)))
  );
}

/** Returns true when the "at" or "by" at `index` introduces an amount: "sell at 3", "cut it by 1/2", "2 by 4". */
export function isQuantity(context: MatchContext, index: number): boolean {
  if (getText(context, index) !== 'by') {
    return QUANTITY_VERBS.has(getText(context, index - 1));
  }
  const isDimension =
    /^\d+$/.test(getText(context, index - 1)) && !MONTHS_BY_NAME.has(getText(context, index - 2));
  return isDimension || [1, 2, 3].some((distance) => QUANTITY_VERBS.has(getText(context, index - distance)));
}

export function isCapitalized(context: MatchContext, index: number): boolean {
  return /^[A-Z][a-z]/.test(getOriginalText(context, index));
}

/** Returns true at the second word of "read Publishers Weekly", but not in the title case of "Call Mom Weekly". */
export function continuesName(context: MatchContext, index: number): boolean {
  return (
    index > 1 &&
    isCapitalized(context, index) &&
    isCapitalized(context, index - 1) &&
    /(?:^|\s)[a-z]/.test(context.input)
  );
}
