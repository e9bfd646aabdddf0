import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { expect, test } from 'vitest';
import { loadEventForm, saveEventForm } from './event-form.ts';
import { setEventAllDay, setEventStart } from './event-time.ts';
import { setStoredEdits } from './stored-edits.ts';

const LOS_ANGELES = 'America/Los_Angeles';
const EVENING = { allDay: false, start: '2027-03-14T06:00:00.000Z', end: '2027-03-14T08:00:00.000Z' };

test('setEventStart preserves the duration across a DST change', () => {
  expect(setEventStart(EVENING, { date: '2027-03-14', time: '22:00' }, LOS_ANGELES)).toEqual({
    allDay: false,
    start: '2027-03-15T05:00:00.000Z',
    end: '2027-03-15T07:00:00.000Z',
  });
});

test('an event that ends at local midnight becomes one all-day date', () => {
  expect(setEventAllDay(EVENING, true, LOS_ANGELES)).toEqual({
    allDay: true,
    start: '2027-03-13',
    end: '2027-03-14',
  });
});

test.each([
  [{}, '2027-03-08T15:00:00.000Z'],
  [{ date: '2027-03-20' }, '2027-03-20T09:00:00.000Z'],
  [{ date: '2027-03-20', time: '18:00' }, '2027-03-20T18:00:00.000Z'],
  [{ date: 'invalid', time: '99:99' }, '2027-03-08T15:00:00.000Z'],
])('a new event for %o starts at %s', async (query, expectedStart) => {
  const context = await createTestContext({ now: '2027-03-08T14:20:00Z' });

  expect((await loadEventForm(context, query)).initialDraft.start).toBe(expectedStart);
});

test('a tapped slot keeps the text of a stored draft and replaces its time', async () => {
  const context = await createTestContext();
  await setStoredEdits(context, 'new', { ...EVENING, title: 'Lunch' });

  const form = await loadEventForm(context, { date: '2027-03-20', time: '12:00' });

  expect(form.edits).toEqual({ title: 'Lunch' });
});

test('saveEventForm preserves a field that the provider changed while the form was open', async () => {
  const context = await createTestContext();
  const { id } = await insertTestEvent(context, EVENING);
  const form = await loadEventForm(context, { eventId: id });
  await context.database.updateTable('events').set({ location: 'Room 4' }).execute();

  const event = await saveEventForm(context, { ...form, edits: { title: 'Review' } });

  expect(event).toMatchObject({ title: 'Review', location: 'Room 4' });
});

test('a failed save keeps the stored edits', async () => {
  const context = await createTestContext();
  await setStoredEdits(context, 'new', { title: 'Lunch' });

  await expect(saveEventForm(context, await loadEventForm(context, {}))).rejects.toThrow(
    'no longer connected',
  );

  expect((await loadEventForm(context, {})).edits).toEqual({ title: 'Lunch' });
});
