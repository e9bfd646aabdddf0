import { WEEKDAYS, type Weekday } from '../recurrence/repeat-rule.ts';

/** Returns the set of the whitespace-separated words in `text`. */
export function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Maps each space-separated spelling in `groups[index]` to `index + 1`. */
function numberSpellings(groups: string[]): ReadonlyMap<string, number> {
  return new Map(
    groups.flatMap((group, index) => group.split(' ').map((spelling) => [spelling, index + 1] as const)),
  );
}

const WEEKDAY_SPELLINGS = {
  MO: ['monday', 'mon'],
  TU: ['tuesday', 'tue', 'tues'],
  WE: ['wednesday', 'wed', 'weds'],
  TH: ['thursday', 'thu', 'thur', 'thurs'],
  FR: ['friday', 'fri'],
  SA: ['saturday', 'sat'],
  SU: ['sunday', 'sun'],
};

export const WEEKDAYS_BY_NAME: ReadonlyMap<string, Weekday> = new Map(
  WEEKDAYS.flatMap((weekday) => WEEKDAY_SPELLINGS[weekday].map((spelling) => [spelling, weekday] as const)),
);

export const MONTHS_BY_NAME = numberSpellings([
  'january jan',
  'february feb',
  'march mar',
  'april apr',
  'may',
  'june jun',
  'july jul',
  'august aug',
  'september sep sept',
  'october oct',
  'november nov',
  'december dec',
]);

export const CARDINALS_BY_NAME = numberSpellings(
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
   seventeen eighteen nineteen`.split(/\s+/),
);

export const TENS_BY_NAME: ReadonlyMap<string, number> = new Map(
  Object.entries({
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
  }),
);

export const ORDINALS_BY_NAME: ReadonlyMap<string, number> = new Map([
  ...numberSpellings(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
     fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/),
  ),
  ['thirtieth', 30],
]);

/** splitWords replaces each key with its value. */
export const WORDS_BY_SHORTHAND: ReadonlyMap<string, string> = new Map(
  Object.entries({
    '2nite': 'tonight',
    morn: 'morning',
    mth: 'month',
    nite: 'night',
    nxt: 'next',
    wk: 'week',
    wkdays: 'weekdays',
    wknd: 'weekend',
    yr: 'year',
  }),
);

export const TODAY_WORDS = createWordSet('today tonight tonite 2day');
export const TOMORROW_WORDS = createWordSet(
  'tomorrow tmr tmrw tmw tomorow tommorow tommorrow tmro tomoro tomoz 2moro 2morro 2morrow 2mrw',
);
export const DAY_PARTS = createWordSet('morning afternoon evening night');
export const EVERY_WORDS = createWordSet('every each');
export const WORKDAY_WORDS = createWordSet('weekday weekdays workday workdays weeknight weeknights');
