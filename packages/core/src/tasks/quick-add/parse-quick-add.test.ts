import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isLocalDate } from '../../time/local-date.ts';
import { getFirstOccurrence } from '../recurrence/get-first-occurrence.ts';
import { parseQuickAdd } from './parse-quick-add.ts';

// A Thursday.
const options = { now: new Date('2027-01-07T10:30:00-05:00'), timeZone: 'America/New_York', locale: 'en-US' };

/** Parses `input | title | dueDate | dueTime | repeatRule | listName | priority`. An input alone is its own title. */
function parseCase(line) {
  const [input, title = input, dueDate, dueTime, repeatRule, listName, priority] = line
    .split('|')
    .map((cell) => cell.trim());
  const expected = {
    title,
    dueDate: dueDate || null,
    dueTime: dueTime || null,
    repeatRule: repeatRule || null,
    listName: listName || null,
    priority: Number(priority ?? 0),
  };
  return { input, expected };
}

// The phrases are model-labelled. A section begins with `# locale description`.
const sections = readFileSync(new URL('test-phrases.txt', import.meta.url), 'utf8')
  .split(/^# /m)
  .slice(1)
  .map((section) => {
    const [heading, ...lines] = section.trim().split('\n');
    return { heading, locale: heading.split(' ')[0], cases: lines.map(parseCase) };
  });

describe.each(sections)('$heading', ({ locale, cases }) => {
  test.each(cases)('$input', ({ input, expected }) => {
    expect(parseQuickAdd(input, { ...options, locale })).toMatchObject(expected);
  });
});

test('tokens carry their kind and character range', () => {
  expect(parseQuickAdd('🎂 cake friday at 9am @home !2', options).tokens).toEqual([
    { kind: 'date', start: 8, end: 14, text: 'friday' },
    { kind: 'time', start: 15, end: 21, text: 'at 9am' },
    { kind: 'list', start: 22, end: 27, text: '@home' },
    { kind: 'priority', start: 28, end: 30, text: '!2' },
  ]);
});

test('an input of only tokens has an empty title', () => {
  expect(parseQuickAdd('every friday at 9am', options).title).toBe('');
});

describe('time zones', () => {
  test('today is the date in timeZone', () => {
    expect(parseQuickAdd('pack today', { ...options, timeZone: 'Pacific/Auckland' }).dueDate).toBe(
      '2027-01-08',
    );
  });

  test('an interval in hours is elapsed time across a DST change', () => {
    const now = new Date('2027-03-14T01:30:00-05:00');

    expect(parseQuickAdd('check in 1 hour', { ...options, now }).dueTime).toBe('03:30');
  });
});

describe('listNames', () => {
  const listOptions = { ...options, listNames: ['Home', 'Home Office', '2027'] };

  test.each([
    ['dust @HOME shelves', 'Home'],
    ['dust @home office shelves', 'Home Office'],
    ['dust @homework shelves', 'homework'],
    ['dust @2027 shelves', '2027'],
  ])('"%s" selects the list %s', (input, listName) => {
    expect(parseQuickAdd(input, listOptions)).toMatchObject({ title: 'dust shelves', listName });
  });

  test('an unknown name after an existing list stays in the title', () => {
    expect(parseQuickAdd('@home reply to @sam', listOptions)).toMatchObject({
      title: 'reply to @sam',
      listName: 'Home',
    });
  });
});

describe('ignoredTokens', () => {
  function parseAfterDismissal(earlierInput, input) {
    return parseQuickAdd(input, { ...options, ignoredTokens: parseQuickAdd(earlierInput, options).tokens });
  }

  test('no part of an ignored token matches', () => {
    expect(parseAfterDismissal('sing every mon and fri', 'sing every mon and fri').tokens).toEqual([]);
  });

  test('an ignored token stays in the title when text is typed around it', () => {
    expect(parseAfterDismissal('watch Wednesday', 'please watch Wednesday at 8pm')).toMatchObject({
      title: 'please watch Wednesday',
      dueDate: '2027-01-07',
      dueTime: '20:00',
    });
  });

  test('a second occurrence of the same words matches', () => {
    expect(parseAfterDismissal('watch Wednesday', 'watch Wednesday wednesday')).toMatchObject({
      title: 'watch Wednesday',
      dueDate: '2027-01-13',
    });
  });
});

describe('any input', () => {
  const inputs = sections.flatMap(({ cases }) => cases.map(({ input }) => input));
  const fragment = fc.oneof(
    fc.constantFrom(...inputs.flatMap((input) => input.split(' '))),
    fc.constantFrom(...inputs.map((input) => input.slice(input.indexOf(' ') + 1))),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const separator = fc.constantFrom(' ', ' ', ' ', ' ', '', ', ', '. ', ' - ', ' (', ') ', '\n', '"');
  const inputArbitrary = fc.array(fc.tuple(fragment, separator)).map((parts) => parts.flat().join(''));

  function assertProperty(check) {
    fc.assert(
      fc.property(inputArbitrary, (input) => {
        check(parseQuickAdd(input, options), input);
      }),
      { numRuns: 2000 },
    );
  }

  test('keeps every character outside its tokens in the title', () => {
    assertProperty(({ title, tokens }, input) => {
      const remainder = input
        .split('')
        .filter((_character, offset) => !tokens.some(({ start, end }) => offset >= start && offset < end));

      expect(title.replace(/\s/g, '')).toBe(remainder.join('').replace(/\s/g, ''));
    });
  });

  test('has ordered tokens that do not overlap', () => {
    assertProperty(({ tokens }) => {
      const offsets = tokens.flatMap(({ start, end }) => [start, end]);

      expect(offsets).toEqual(offsets.toSorted((left, right) => left - right));
    });
  });

  test('has a valid dueDate and dueTime, or none', () => {
    assertProperty(({ dueDate, dueTime }) => {
      expect(dueDate === null || isLocalDate(dueDate)).toBe(true);
      expect(dueTime ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    });
  });

  test('is due on the first occurrence of its repeatRule', () => {
    assertProperty(({ repeatRule, dueDate }) => {
      expect(repeatRule && getFirstOccurrence({ repeatRule, startDate: dueDate })).toBe(
        repeatRule && dueDate,
      );
    });
  });
});
