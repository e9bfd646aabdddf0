import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { createNote } from '../notes/create-note.ts';
import { addLogEntry } from './daily-log.ts';
import { listDayNotes } from './list-day-notes.ts';

const query = { date: '2027-03-08', timeZone: 'America/New_York', locale: 'en-US' };
const earlierInstant = '2027-02-01T12:00:00Z';

test.each([
  ['titled with the ISO date', { title: '2027-03-08' }],
  ['titled with the written date', { title: 'march 8, 2027' }],
  ['archived and titled with the date', { title: '2027-03-08', archived: true }],
  ['edited late on that local date', { editedAt: '2027-03-09T04:59:00.000Z' }],
])('a note %s is listed', async (_title, fields) => {
  const context = await createTestContext({ now: earlierInstant });
  const note = await createNote(context, fields);

  expect(await listDayNotes(context, query)).toMatchObject([{ id: note.id }]);
});

test.each([
  ['edited on the previous local date', { editedAt: '2027-03-08T04:59:00.000Z' }],
  ['in Trash', { title: '2027-03-08', deleted: true }],
])('a note %s is not listed', async (_title, fields) => {
  const context = await createTestContext({ now: earlierInstant });
  await createNote(context, fields);

  expect(await listDayNotes(context, query)).toEqual([]);
});

test("the note of one of the day's events is listed", async () => {
  const context = await createTestContext({ now: earlierInstant });
  const event = await insertTestEvent(context, {
    start: '2027-03-08T15:00:00.000Z',
    end: '2027-03-08T16:00:00.000Z',
  });
  const note = await createNote(context, { kind: 'event', eventKey: event.eventKey });

  expect(await listDayNotes(context, query)).toMatchObject([{ id: note.id }]);
});

test("the day's own log is not listed", async () => {
  const context = await createTestContext({ now: '2027-03-08T15:00:00Z' });
  await addLogEntry(context, 'standup');

  expect(await listDayNotes(context, query)).toEqual([]);
});
