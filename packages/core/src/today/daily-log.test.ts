import { createTestContext } from '@planner/test/create-test-context';
import { updateEntity } from '../database/write-entities.ts';
import { getNote } from '../notes/get-note.ts';
import { addLogEntry, getDailyLogId, listLogEntries } from './daily-log.ts';

test('two entries on one date share a note titled with that date', async () => {
  const context = await createTestContext({ now: '2027-03-08T09:00:00Z' });
  await addLogEntry(context, 'standup');
  context.clock.setNow('2027-03-08T14:05:00Z');

  await addLogEntry(context, 'called the landlord');

  expect(await getNote(context, getDailyLogId('2027-03-08'))).toMatchObject({
    title: '2027-03-08',
    kind: 'dailyLog',
    bodyMarkdown: '- 09:00 standup\n- 14:05 called the landlord\n',
  });
});

test("an entry takes its date and time from the account's time zone", async () => {
  const context = await createTestContext({ now: '2027-03-09T02:30:00Z', timeZone: 'America/New_York' });

  await addLogEntry(context, 'read a chapter');

  expect(await listLogEntries(context, '2027-03-08')).toEqual([{ time: '21:30', text: 'read a chapter' }]);
});

test('pasted line breaks stay inside one entry', async () => {
  const context = await createTestContext({ now: '2027-03-08T09:00:00Z' });

  await addLogEntry(context, 'first\r\n- 10:00 second');

  expect(await listLogEntries(context, '2027-03-08')).toEqual([
    { time: '09:00', text: 'first - 10:00 second' },
  ]);
});

test('concurrent entries are both stored', async () => {
  const context = await createTestContext({ now: '2027-03-08T09:00:00Z' });

  await Promise.all([addLogEntry(context, 'first'), addLogEntry(context, 'second')]);

  expect(await listLogEntries(context, '2027-03-08')).toMatchObject([{ text: 'first' }, { text: 'second' }]);
});

test('an entry starts a new line after text typed in the editor', async () => {
  const context = await createTestContext({ now: '2027-03-08T09:00:00Z' });
  await addLogEntry(context, 'first');
  await updateEntity(context, 'notes', getDailyLogId('2027-03-08'), { bodyMarkdown: 'A quiet day' });

  await addLogEntry(context, 'second');

  expect(await listLogEntries(context, '2027-03-08')).toEqual([
    { time: null, text: 'A quiet day' },
    { time: '09:00', text: 'second' },
  ]);
});

test('an entry restores the log note from Trash', async () => {
  const context = await createTestContext({ now: '2027-03-08T09:00:00Z' });
  await addLogEntry(context, 'first');
  await updateEntity(context, 'notes', getDailyLogId('2027-03-08'), { deleted: true });

  await addLogEntry(context, 'second');

  expect(await listLogEntries(context, '2027-03-08')).toMatchObject([{ text: 'first' }, { text: 'second' }]);
});
