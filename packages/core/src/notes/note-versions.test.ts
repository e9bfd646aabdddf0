import { createTestContext } from '@planner/test/create-test-context';
import { storeEntityRows } from '../database/entity-rows.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { createNote } from './create-note.ts';
import { saveNoteBody } from './edit-note.ts';
import { getNoteBody } from './get-note-detail.ts';
import { findVersionBody, listNoteVersions, restoreNoteVersion } from './note-versions.ts';

let context;
let note;
beforeEach(async () => {
  context = await createTestContext({ now: '2027-03-08T14:00:00Z' });
  note = await createNote(context, { bodyMarkdown: 'the first draft' });
});

async function saveAfterMinutes(minuteCount, text) {
  context.clock.advanceTime(minuteCount * MINUTE_MS);
  await saveNoteBody(context, { id: note.id, baseText: await getNoteBody(context, note.id), text });
}

async function listVersionBodies() {
  const versions = await listNoteVersions(context, note.id);
  return Promise.all(versions.map(({ id }) => findVersionBody(context, id)));
}

test('edits within five minutes share one version', async () => {
  await saveAfterMinutes(60, 'the second draft');
  await saveAfterMinutes(1, 'the third draft');
  await saveAfterMinutes(4, 'the fourth draft');

  expect(await listVersionBodies()).toEqual(['the third draft', 'the first draft']);
});

test('a large deletion keeps a version at once', async () => {
  await saveAfterMinutes(0, 'x');

  expect(await listVersionBodies()).toEqual(['the first draft']);
});

test('a pulled edit keeps the text that it replaces', async () => {
  await storeEntityRows(context, 'notes', [
    { ...note, bodyMarkdown: 'the pulled draft', updatedAt: '2027-03-09T08:00:00.000Z' },
  ]);

  expect(await listVersionBodies()).toEqual(['the first draft']);
});

test('a note keeps its last 50 versions', async () => {
  for (let index = 1; index <= 55; index++) {
    await saveAfterMinutes(10, `draft number ${index}`);
  }

  expect((await listVersionBodies()).at(-1)).toBe('draft number 5');
});

test.each(['the second draft', 'a much longer draft'.repeat(20)])(
  'a restore keeps the replaced text once',
  async (text) => {
    await saveAfterMinutes(10, text);

    await restoreNoteVersion(context, { noteId: note.id, text: 'the first draft' });

    expect(await listVersionBodies()).toEqual([text, 'the first draft']);
  },
);
