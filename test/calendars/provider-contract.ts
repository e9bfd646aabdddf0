import { randomUUID } from 'node:crypto';

export const TIME_ZONE = 'America/New_York';
export const MARCH = { startDate: '2027-03-01', endDate: '2027-04-01', timeZone: TIME_ZONE };

/** "Weekly sync" on Mondays at 09:00 in New York, across a DST change. 03-08 is moved and 03-15 cancelled. */
export const SERIES_OCCURRENCES = [
  {
    originalStart: '2027-03-01T09:00:00-05:00',
    start: '2027-03-01T09:00:00-05:00',
    end: '2027-03-01T09:30:00-05:00',
  },
  {
    originalStart: '2027-03-08T09:00:00-05:00',
    start: '2027-03-09T09:00:00-05:00',
    end: '2027-03-09T09:30:00-05:00',
  },
  {
    originalStart: '2027-03-22T09:00:00-04:00',
    start: '2027-03-22T09:00:00-04:00',
    end: '2027-03-22T09:30:00-04:00',
  },
];

export const DENTIST = {
  title: 'Dentist',
  time: { allDay: false, start: '2027-03-10T15:00:00.000Z', end: '2027-03-10T15:45:00.000Z' },
  location: 'High Street',
  description: 'Bring the form',
};
const ALL_DAY_TIME = { allDay: true, start: '2027-03-10', end: '2027-03-11' };
const LATER_TIME = { allDay: false, start: '2027-03-23T18:00:00.000Z', end: '2027-03-23T19:00:00.000Z' };

export function createEventKey() {
  return randomUUID().replaceAll('-', '');
}

/**
 * Declares the tests that every CalendarProvider must pass. `createAccount` returns `provider`, the ids
 * of an empty writable and a read-only calendar, and functions that act on the service directly:
 * `addSeries`, `getEventText`, `revokeAccess`, `expireSyncToken` and `addDeclinedEvent`.
 */
export function describeProviderContract(createAccount) {
  describe('CalendarProvider contract', () => {
    let account, provider, calendarId;
    beforeEach(async () => {
      account = await createAccount();
      ({ provider, calendarId } = account);
    });

    const sortEvents = (events) => events.toSorted((left, right) => left.start.localeCompare(right.start));
    const listEvents = async (range = MARCH) => sortEvents(await provider.listEvents(calendarId, range));
    const createEvent = (fields = {}, key = createEventKey()) =>
      provider.createEvent(calendarId, key, { ...DENTIST, ...fields }, TIME_ZONE);
    const updateEvent = (event, fields) => provider.updateEvent(calendarId, event, fields, TIME_ZONE);
    const deleteEvent = (event) => provider.deleteEvent(calendarId, event, TIME_ZONE);

    async function addSeries() {
      await account.addSeries();
      return listEvents();
    }

    /** Applies one sync to `cache` as the server does. */
    async function syncCache(cache = { events: [], syncToken: null }) {
      const { events, replacedIds, syncToken } = await provider.syncEvents(
        calendarId,
        MARCH,
        cache.syncToken,
      );
      const keptEvents = cache.events.filter(
        (event) =>
          replacedIds !== 'all' &&
          !replacedIds.includes(event.externalId) &&
          !replacedIds.includes(event.seriesKey),
      );
      return { events: sortEvents([...keptEvents, ...events]), syncToken };
    }

    test('the account label is its email address', async () => {
      expect(await provider.getAccountLabel()).toMatch(/^[\w-]+@example\.com$/);
    });

    test('calendars have a name, a color and a permission', async () => {
      const calendars = await provider.listCalendars();

      expect(calendars.toSorted((left, right) => left.name.localeCompare(right.name))).toMatchObject([
        { externalId: account.readOnlyCalendarId, name: 'Holidays', writable: false },
        { externalId: calendarId, name: 'Work', color: '#D9662B', writable: true },
      ]);
    });

    test.each([
      ['timed', DENTIST.time],
      ['all-day', ALL_DAY_TIME],
      ['zero-length', { ...DENTIST.time, end: DENTIST.time.start }],
      ['DST-crossing', { allDay: false, start: '2027-03-14T04:00:00.000Z', end: '2027-03-14T08:00:00.000Z' }],
    ])('a created %s event is listed with its fields and key', async (_name, time) => {
      const eventKey = createEventKey();

      const event = await createEvent({ time }, eventKey);

      expect(event).toMatchObject({
        eventKey,
        title: 'Dentist',
        location: 'High Street',
        seriesKey: null,
        ...time,
      });
      expect(await listEvents()).toEqual([event]);
    });

    test('markup, separators and emoji stay text', async () => {
      const title = 'R&D; <b>plan</b>, C:\\new 会议 🎉';
      const description = `a < b &amp; <i>c</i> ]]>\nEND:VEVENT\n${'🎉'.repeat(100)}`;

      await createEvent({ title, description });

      expect(await listEvents()).toMatchObject([{ title, description }]);
    });

    test.each([[[]], [[0]], [[1500]]])('a created event has the alarms %j', async (alarmMinutes) => {
      await createEvent({ alarmMinutes });

      expect(await listEvents()).toMatchObject([{ alarmMinutes }]);
    });

    test('creating twice with one key yields one event', async () => {
      const event = await createEvent();

      expect(await createEvent({}, event.eventKey)).toEqual(event);
      expect(await listEvents()).toHaveLength(1);
    });

    test('a listing spans several pages', async () => {
      await Promise.all(Array.from({ length: 5 }, () => createEvent()));

      expect((await syncCache()).events).toHaveLength(5);
    });

    test('a listing omits an all-day event on the adjacent day', async () => {
      await createEvent({ time: ALL_DAY_TIME });

      expect(await listEvents({ ...MARCH, endDate: '2027-03-10' })).toEqual([]);
    });

    test('an update clears a field and leaves the others', async () => {
      await updateEvent(await createEvent(), { location: null });

      expect(await listEvents()).toMatchObject([
        { title: 'Dentist', location: null, description: 'Bring the form', ...DENTIST.time },
      ]);
    });

    test.each([
      ['all-day', DENTIST.time, ALL_DAY_TIME],
      ['timed', ALL_DAY_TIME, DENTIST.time],
    ])('an update makes an event %s', async (_name, initialTime, time) => {
      await updateEvent(await createEvent({ time: initialTime }), { time });

      expect(await listEvents()).toMatchObject([time]);
    });

    test('an update with a stale etag keeps both edits', async () => {
      const staleEvent = await createEvent();
      await updateEvent(staleEvent, { time: LATER_TIME });

      await updateEvent(staleEvent, { title: 'Checkup' });

      expect(await listEvents()).toMatchObject([{ title: 'Checkup', ...LATER_TIME }]);
    });

    test('an update of a deleted event fails as notFound', async () => {
      const event = await createEvent();
      await deleteEvent(event);

      await expect(updateEvent(event, { title: 'Checkup' })).rejects.toMatchObject({ failure: 'notFound' });
    });

    test('deleting twice succeeds', async () => {
      const event = await createEvent();

      await deleteEvent(event);
      await deleteEvent(event);

      expect(await listEvents()).toEqual([]);
    });

    test('a write to a read-only calendar fails as forbidden', async () => {
      const creation = provider.createEvent(account.readOnlyCalendarId, createEventKey(), DENTIST, TIME_ZONE);

      await expect(creation).rejects.toMatchObject({ failure: 'forbidden' });
    });

    test('a series lists its moved occurrence and omits its cancelled one', async () => {
      expect(await addSeries()).toMatchObject([
        { title: 'Weekly sync', start: '2027-03-01T14:00:00.000Z' },
        {
          title: 'Weekly sync',
          start: '2027-03-09T14:00:00.000Z',
          eventKey: 'weekly/2027-03-08T14:00:00.000Z',
        },
        { title: 'Weekly sync', start: '2027-03-22T13:00:00.000Z', seriesKey: 'weekly' },
      ]);
    });

    test('moving an occurrence keeps its key and the other occurrences', async () => {
      const [first, second, third] = await addSeries();

      const movedEvent = await updateEvent(third, { time: LATER_TIME });

      expect(movedEvent).toMatchObject({ eventKey: third.eventKey, ...LATER_TIME });
      expect(await listEvents()).toMatchObject([{ start: first.start }, { start: second.start }, movedEvent]);
    });

    test.each([0, 1])('deleting occurrence %i keeps the others', async (index) => {
      const events = await addSeries();

      await deleteEvent(events[index]);

      expect(await listEvents()).toMatchObject(events.toSpliced(index, 1).map(({ start }) => ({ start })));
    });

    test('an update preserves attendees, the alarm and the meeting link', async () => {
      const [event] = await addSeries();

      const updatedEvent = await updateEvent(event, { title: 'Planning', description: 'New <agenda>' });

      expect(updatedEvent).toMatchObject({
        description: 'New <agenda>',
        hasAttendees: true,
        meetingUrl: 'https://meet.google.com/abc',
      });
      expect(await account.getEventText(updatedEvent)).toMatch(/minutes\w*":17|TRIGGER:-PT17M/i);
    });

    test('a declined event is not listed', async () => {
      await account.addDeclinedEvent();

      expect(await listEvents()).toEqual([]);
    });

    test('a sync without changes returns no events', async () => {
      await createEvent();
      const { syncToken } = await syncCache();

      expect(await provider.syncEvents(calendarId, MARCH, syncToken)).toEqual({
        events: [],
        replacedIds: [],
        syncToken: expect.any(String),
      });
    });

    test('a sync reports a creation, an update and a deletion', async () => {
      const [renamedEvent, deletedEvent] = [await createEvent(), await createEvent()];
      const cache = await syncCache();
      await updateEvent(renamedEvent, { title: 'Checkup' });
      await deleteEvent(deletedEvent);
      await createEvent({ title: 'Lunch', time: LATER_TIME });

      expect((await syncCache(cache)).events).toMatchObject([{ title: 'Checkup' }, { title: 'Lunch' }]);
    });

    test('a sync removes an event that moved out of the range', async () => {
      const event = await createEvent();
      const cache = await syncCache();
      await updateEvent(event, { time: { allDay: true, start: '2027-09-01', end: '2027-09-02' } });

      expect((await syncCache(cache)).events).toEqual([]);
    });

    test('a sync removes a deleted occurrence', async () => {
      const [first, second, third] = await addSeries();
      const cache = await syncCache();
      await deleteEvent(first);

      expect((await syncCache(cache)).events).toMatchObject([
        { start: second.start },
        { start: third.start, title: 'Weekly sync' },
      ]);
    });

    test('an expired sync token yields a full listing', async () => {
      const event = await createEvent();
      const syncToken = account.expireSyncToken((await syncCache()).syncToken);

      expect(await provider.syncEvents(calendarId, MARCH, syncToken)).toMatchObject({
        events: [event],
        replacedIds: 'all',
      });
    });

    test('revoked credentials throw ReauthRequiredError', async () => {
      await account.revokeAccess();

      await expect(provider.listCalendars()).rejects.toMatchObject({ name: 'ReauthRequiredError' });
    });
  });
}
