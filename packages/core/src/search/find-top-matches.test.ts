import { createTestContext } from '@planner/test/create-test-context';
import { insertEntities, updateEntity } from '../database/write-entities.ts';
import { buildNote, createNote } from '../notes/create-note.ts';
import { createTask } from '../tasks/create-task.ts';
import { RANKED_MATCH_COUNT } from './list-matches.ts';
import { searchAll } from './search-all.ts';

const EARLIER_TIME = '2020-01-01T00:00:00.000Z';

let context;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-08T14:00:00Z' });
});

async function searchTitles(text, limit = undefined) {
  return (await searchAll(context, { text, limit })).map(({ title }) => title.text);
}

test('of two matching titles, the one edited later ranks first', async () => {
  const { id } = await createNote(context, { title: 'Rent receipts', editedAt: EARLIER_TIME });
  await createNote(context, { title: 'Rent increase' });

  await updateEntity(context, 'notes', id, { editedAt: '2027-03-10T00:00:00.000Z' });

  expect(await searchTitles('rent')).toEqual(['Rent receipts', 'Rent increase']);
});

test('an open task ranks before a completed one', async () => {
  await createTask(context, { title: 'Pay April rent' });
  await createTask(context, { title: 'Pay March rent', status: 'done' });

  expect(await searchTitles('rent')).toEqual(['Pay April rent', 'Pay March rent']);
});

test('the kinds alternate after the matches in titles', async () => {
  for (const title of ['Rent', 'Note']) {
    await createNote(context, { title, bodyMarkdown: 'rent' });
    await createNote(context, { title, bodyMarkdown: 'rent' });
    await createTask(context, { title: 'Task', notes: 'rent' });
  }

  expect(await searchTitles('rent')).toEqual(['Rent', 'Rent', 'Note', 'Task', 'Note', 'Task']);
});

test('one term can match the title and another the body', async () => {
  await createNote(context, { title: 'Lease', bodyMarkdown: 'rent is due' });

  expect(await searchTitles('lease rent')).toEqual(['Lease']);
});

describe('with more matches than RANKED_MATCH_COUNT', () => {
  const noteCount = RANKED_MATCH_COUNT + 20;

  beforeEach(async () => {
    const notes = Array.from({ length: noteCount }, (_, index) =>
      buildNote(context, { title: `Note ${index}`, bodyMarkdown: 'rent '.repeat(1 + (index % 7)) }),
    );
    await insertEntities(context, 'notes', notes);
  });

  test('the earliest note ranks first when its title matches', async () => {
    await createNote(context, { title: 'Rent', editedAt: EARLIER_TIME });

    expect(await searchTitles('rent', 1)).toEqual(['Rent']);
  });

  test('a high limit returns every match', async () => {
    expect(await searchTitles('rent', 1000)).toHaveLength(noteCount);
  });

  test('a higher limit keeps the order of the earlier results', async () => {
    await createTask(context, { title: 'Pay rent' });
    await createTask(context, { title: 'Call the bank', notes: 'about the rent' });
    const firstPage = await searchTitles('rent', 25);

    expect((await searchTitles('rent', 200)).slice(0, 25)).toEqual(firstPage);
  });
});
