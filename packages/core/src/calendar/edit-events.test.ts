import { createTestContext } from '@planner/test/create-test-context';
import { insertTestEvent } from '@planner/test/insert-test-event';
import { UserError } from '../user-error.ts';
import { createEvent, updateEvent } from './edit-events.ts';
import { toEventDraft } from './event-draft.ts';
import { getEvent } from './get-event.ts';
import { pushCalendarChanges } from './push-calendar-changes.ts';
import { storeConnections } from './store-connections.ts';

async function createContextWithEvent(fields = {}) {
  const context = await createTestContext();
  const time = { start: '2027-03-08T10:00:00.000Z', end: '2027-03-08T11:00:00.000Z' };
  const { id } = await insertTestEvent(context, { ...time, ...fields });
  return { context, event: await getEvent(context, id) };
}

test.each([
  ['a blank title', { title: ' ' }, 'Give the event a title.'],
  ['an end before the start', { end: '2027-03-08T09:00:00.000Z' }, 'The event must end after it starts.'],
  ['a long location', { location: 'x'.repeat(1001) }, 'The location can be up to 1000 characters long.'],
  ['an unknown calendar', { calendarId: 'unknown' }, 'This calendar is no longer connected.'],
])('createEvent refuses %s', async (_name, fields, message) => {
  const { context, event } = await createContextWithEvent();

  await expect(createEvent(context, { ...toEventDraft(event), ...fields })).rejects.toThrow(
    new UserError(message),
  );
});

test('updateEvent refuses a read-only calendar', async () => {
  const { context, event } = await createContextWithEvent();
  await context.database.updateTable('calendars').set({ writable: false }).execute();

  await expect(updateEvent(context, event.id, { title: 'Review' })).rejects.toThrow(
    'This calendar is read-only.',
  );
});

test.each([{ hasAttendees: true }, { seriesKey: 'weekly' }, { meetingUrl: 'https://meet.google.com/abc' }])(
  'an event with %j cannot change its calendar',
  async (fields) => {
    const { context, event } = await createContextWithEvent(fields);

    await expect(updateEvent(context, event.id, { calendarId: 'home' })).rejects.toThrow('can’t move');
  },
);

test('saving an unchanged form queues nothing', async () => {
  const { context, event } = await createContextWithEvent();

  await updateEvent(context, event.id, { ...toEventDraft(event), location: '', description: '' });

  expect(await getEvent(context, event.id)).toMatchObject({ isPending: false });
});

describe('a device calendar', () => {
  let context, event;
  beforeEach(async () => {
    ({ context, event } = await createContextWithEvent());
    await context.database.updateTable('calendarConnections').set({ isDevice: true }).execute();
  });

  test('receives only the edited fields through applyDeviceChange', async () => {
    const applyDeviceChange = vi.fn(async (change, storedEvent) => ({ ...storedEvent, ...change.fields }));
    await updateEvent(context, event.id, { ...toEventDraft(event), title: 'Review' });

    await pushCalendarChanges(context, { api: null, applyDeviceChange });

    expect(applyDeviceChange.mock.calls[0][0].fields).toEqual({ title: 'Review' });
    expect(await getEvent(context, event.id)).toMatchObject({ title: 'Review', isPending: false });
  });

  test('reverts a change for which applyDeviceChange throws UserError', async () => {
    await updateEvent(context, event.id, { title: 'Review' });

    await pushCalendarChanges(context, {
      api: null,
      applyDeviceChange: () => Promise.reject(new UserError('Denied')),
    });

    expect(await getEvent(context, event.id)).toEqual(event);
  });

  test('is not removed by a snapshot of the server connections', async () => {
    await storeConnections(context, { isDevice: false, connections: [], calendars: [] });

    expect(await getEvent(context, event.id)).toEqual(event);
  });
});
