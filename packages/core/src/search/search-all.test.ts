import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import * as fc from 'fast-check';
import { deleteEventRows, writeEventRows } from '../calendar/event-rows.ts';
import { insertEntities, updateEntity } from '../database/write-entities.ts';
import { createNote } from '../notes/create-note.ts';
import { deleteNote } from '../notes/note-status.ts';
import { createTask } from '../tasks/create-task.ts';
import { addLogEntry } from '../today/daily-log.ts';
import { searchAll } from './search-all.ts';

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-08T14:00:00Z' });
});

async function searchTitles(text, kind = undefined) {
  return (await searchAll(context, { text, kind })).map(({ title }) => title.text);
}

async function createEvent(date, fields) {
  const time = { start: `${date}T09:00:00.000Z`, end: `${date}T10:00:00.000Z` };
  const event = await insertTestEvent(context, { ...time, ...fields });
  await writeEventRows(context, [event]);
  return event;
}

function markMatches({ text, matches }) {
  return matches.reduceRight(
    (result, { from, to }) => `${result.slice(0, from)}<${result.slice(from, to)}>${result.slice(to)}`,
    text,
  );
}

test.each([
  ['land', 'called the Landlord in Finland', 'called the <Land>lord in Finland'],
  ['cafe', 'Le Café du coin', 'Le <Café> du coin'],
  ['CAFÉ', 'a cafe nearby', 'a <cafe> nearby'],
  ['cafe', 'Cafe\u0301 noir', '<Cafe\u0301> noir'],
  ['strasse', 'Große Straße 5', 'Große <Straße> 5'],
  ['lodz', 'to Łódź', 'to <Łódź>'],
  ['οδος', 'η ΟΔΌΣ μας', 'η <ΟΔΌΣ> μας'],
  ['开会', '明天开会讨论API预算', '明天<开会>讨论API预算'],
  ['API', '明天开会讨论API预算', '明天开会讨论<API>预算'],
  ['データ', '売上データを確認', '売上<データ>を確認'],
  ['회의', '내일 주간회의에서', '내일 주간<회의>에서'],
  ['ประชุม', 'พรุ่งนี้ประชุมทีม', 'พรุ่งนี้<ประชุม>ทีม'],
  ['हिंदी', 'यह हिंदी है', 'यह <हिंदी> है'],
  ['done', '🥳done', '🥳<done>'],
  ['c++', 'learn C++ soon', 'learn <C>++ soon'],
  ["it's", 'It’s late', '<It’s> late'],
  ['ana@example.com', 'mail ana@example.com', 'mail <ana@example.com>'],
  ['NOT OR', 'not this or that', '<not> this <or> that'],
  ['“red car”', 'car red\nthe red car', 'the <red car>'],
  ['the landlord', 'the rent\nask my landlord', 'ask my <landlord>'],
  ['call bank', 'call Ana\nbank holiday\ncall the bank', '<call> the <bank>'],
  ['hotel', '- [ ] Book **the hotel** ^k3x9q2', 'Book the <hotel>'],
  ['example', '[site](https://example.com)', '[site](https://<example>.com)'],
  ['target', `${'word '.repeat(100)}target end`, '…word word word word <target> end'],
])('the query %j is highlighted in its snippet', async (text, bodyMarkdown, expected) => {
  await createNote(context, { bodyMarkdown });

  const [result] = await searchAll(context, { text });

  expect(markMatches(result.snippet)).toBe(expected);
});

test('no query is a syntax error', async () => {
  await createNote(context, { bodyMarkdown: 'a and near 会' });
  const syntaxUnit = fc.constantFrom(...'"\'*^:(){}[]+-.\\ a会\0\uD800', 'AND', 'NEAR');
  const queries = fc.oneof(fc.string({ unit: syntaxUnit }), fc.string({ unit: 'binary' }));

  await fc.assert(
    fc.asyncProperty(queries, async (text) => Array.isArray(await searchAll(context, { text }))),
  );
});

describe('with a note, a log, a completed task and an event', () => {
  beforeEach(async () => {
    await createNote(context, { title: 'Lease', bodyMarkdown: 'ask the landlord', archived: true });
    await addLogEntry(context, 'called the landlord');
    await createTask(context, { title: 'Pay the landlord', status: 'done' });
    await createEvent('2027-03-09', { title: 'Viewing', description: 'with the landlord' });
  });

  test('one query finds all of them', async () => {
    expect((await searchTitles('landlord')).sort()).toEqual([
      '2027-03-08',
      'Lease',
      'Pay the landlord',
      'Viewing',
    ]);
  });

  test('a match in the title ranks first', async () => {
    expect((await searchTitles('landlord'))[0]).toBe('Pay the landlord');
  });

  test('kind restricts the results', async () => {
    expect(await searchTitles('landlord', 'event')).toEqual(['Viewing']);
  });

  test('every term must match', async () => {
    expect(await searchTitles('landlord ask')).toEqual(['Lease']);
  });
});

test('a note with more occurrences of the term ranks higher', async () => {
  await createNote(context, { title: 'Thrice', bodyMarkdown: 'rent rent rent' });
  await createNote(context, { title: 'Once', bodyMarkdown: 'rent is due' });

  expect(await searchTitles('rent')).toEqual(['Thrice', 'Once']);
});

test.each([
  ['its next occurrence', ['2027-03-07', '2027-03-21', '2027-03-14'], '2027-03-14T09:00:00.000Z'],
  ['its last occurrence once it has ended', ['2027-03-07', '2027-02-28'], '2027-03-07T09:00:00.000Z'],
])('a recurring event is found once, at %s', async (_, dates, start) => {
  for (const date of dates) {
    await createEvent(date, { title: 'Standup', seriesKey: 'standup' });
  }

  expect(await searchAll(context, { text: 'standup' })).toMatchObject([{ start }]);
});

test('upcoming events sort ascending, before past events in descending order', async () => {
  for (const date of ['2027-01-04', '2027-03-01', '2027-03-10', '2027-04-01']) {
    await createEvent(date, { title: 'Shift' });
  }
  for (const date of ['2027-03-12', '2027-12-01']) {
    await createEvent(date, { title: 'Night shift', seriesKey: 'night' });
  }

  const results = await searchAll(context, { text: 'shift' });

  expect(results.map(({ start }) => start.slice(5, 10))).toEqual([
    '03-10',
    '03-12',
    '04-01',
    '03-01',
    '01-04',
  ]);
});

test('an event after the year 9999 is found', async () => {
  await createEvent('+010000-01-01', { title: 'Standup' });

  expect(await searchTitles('standup')).toEqual(['Standup']);
});

test('a recurring event is still found after one occurrence is deleted', async () => {
  const { id } = await createEvent('2027-03-14', { title: 'Standup', seriesKey: 'standup' });
  const { start } = await createEvent('2027-03-21', { title: 'Standup', seriesKey: 'standup' });

  await deleteEventRows(context, [id]);

  expect(await searchAll(context, { text: 'standup' })).toMatchObject([{ start }]);
});

test('a renamed occurrence is found by its own title only', async () => {
  const event = await createEvent('2027-03-14', { title: 'Standup', seriesKey: 'standup' });
  await createEvent('2027-03-21', { title: 'Standup', seriesKey: 'standup' });

  await writeEventRows(context, [{ ...event, title: 'Retro' }]);

  expect(await searchTitles('retro')).toEqual(['Retro']);
  expect(await searchTitles('standup')).toEqual(['Standup']);
});

test('an event of a hidden calendar is not found', async () => {
  await createEvent('2027-03-14', { title: 'Standup' });

  await context.database.updateTable('calendars').set({ visible: false }).execute();

  expect(await searchTitles('standup')).toEqual([]);
});

test('a task is found by one of its steps', async () => {
  const task = await createTask(context, { title: 'Pack' });
  const step = {
    id: context.createId(),
    taskId: task.id,
    title: 'Passport',
    done: false,
    order: 0,
    deleted: false,
  };
  await insertEntities(context, 'steps', [step]);

  expect(await searchTitles('passport')).toEqual(['Pack']);
});

test('a note is found by an imported label', async () => {
  await createNote(context, { title: 'Soup', tags: ['recipes'] });

  expect(await searchTitles('#recipes')).toEqual(['Soup']);
});

test('replaced text is not found', async () => {
  const note = await createNote(context, { bodyMarkdown: 'draft' });

  await updateEntity(context, 'notes', note.id, { bodyMarkdown: 'final' });

  expect(await searchTitles('draft')).toEqual([]);
});

test('a note in Trash is not found', async () => {
  const note = await createNote(context, { title: 'Lease' });

  await deleteNote(context, note.id);

  expect(await searchTitles('lease')).toEqual([]);
});
