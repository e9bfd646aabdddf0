import { createTestContext } from '@planner/test/create-test-context';
import { beforeEach, expect, test } from 'vitest';
import { updateEntity } from '../../database/write-entities.ts';
import { getNote } from '../../notes/get-note.ts';
import { ensureEventNote, findPreviousEventNote } from './event-notes.ts';

function createOccurrence(date, seriesKey = 'standup') {
  const start = `${date}T09:00:00.000Z`;
  return { eventKey: `${seriesKey}/${start}`, seriesKey, title: 'Stand-up', start };
}

const occurrence = createOccurrence('2027-03-08');
let context;
let noteId;

beforeEach(async () => {
  context = await createTestContext();
  noteId = await ensureEventNote(context, occurrence);
});

test('two devices create the same note id', async () => {
  expect(await ensureEventNote(await createTestContext(), occurrence)).toBe(noteId);
});

test('each occurrence has its own note', async () => {
  expect(await ensureEventNote(context, createOccurrence('2027-03-15'))).not.toBe(noteId);
});

test('a moved and renamed occurrence keeps its note', async () => {
  const movedOccurrence = { ...occurrence, title: 'Sync', start: '2027-03-09T10:00:00.000Z' };

  expect(await ensureEventNote(context, movedOccurrence)).toBe(noteId);
});

test('a device event finds the note by title and start', async () => {
  expect(await ensureEventNote(context, createOccurrence('2027-03-08', 'device:A1'))).toBe(noteId);
});

test('a note in Trash is restored with its text', async () => {
  await updateEntity(context, 'notes', noteId, { bodyMarkdown: 'agenda', deleted: true });

  await ensureEventNote(context, occurrence);

  expect(await getNote(context, noteId)).toMatchObject({ bodyMarkdown: 'agenda', deleted: false });
});

test('the previous note is that of the latest earlier occurrence', async () => {
  for (const date of ['2027-03-01', '2027-03-22', '2027-03-29']) {
    await ensureEventNote(context, createOccurrence(date));
  }

  expect(await findPreviousEventNote(context, createOccurrence('2027-03-22'))).toMatchObject({ id: noteId });
});

test('another series with the same title has no previous note', async () => {
  expect(await findPreviousEventNote(context, createOccurrence('2027-03-15', 'other'))).toBeNull();
});

test('a device series finds the previous note by title', async () => {
  const note = await findPreviousEventNote(context, createOccurrence('2027-03-15', 'device:A1'));

  expect(note).toMatchObject({ id: noteId });
});
