import { ExpoCalendar, getCalendars } from 'expo-calendar';
import { updateEventAsync } from 'expo-calendar/legacy';
import { createDeviceCalendarStore } from './create-device-calendar-store';

jest.mock('expo-calendar', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  ExpoCalendar: { get: jest.fn() },
  getCalendars: jest.fn(),
}));
jest.mock('expo-calendar/legacy', () => ({ updateEventAsync: jest.fn(async (id) => id) }));

const timeZone = 'America/Los_Angeles';
const store = createDeviceCalendarStore({ getRegion: () => ({ timeZone }) });

function stubNativeEvents(...overrides) {
  const events = overrides.map((fields) => ({
    id: 'A1',
    title: 'Dentist',
    allDay: false,
    startDate: '2027-03-10T18:00:00.000Z',
    endDate: '2027-03-10T19:00:00.000Z',
    update: jest.fn(async () => {}),
    delete: jest.fn(async () => {}),
    ...fields,
  }));
  ExpoCalendar.get.mockResolvedValue({ listEvents: async () => events });
  return events;
}

function listMarchEvents() {
  return store.listEvents('home', { startDate: '2027-03-01', endDate: '2027-04-01', timeZone });
}

test('listCalendars returns only iCloud calendars', async () => {
  getCalendars.mockResolvedValue([
    { title: 'Home', source: { type: 'caldav', name: 'iCloud' } },
    { title: 'Work', source: { type: 'caldav', name: 'Gmail' } },
  ]);

  expect(await store.listCalendars()).toMatchObject([{ name: 'Home' }]);
});

test.each(['2027-03-11T07:59:59.000Z', '2027-03-11T08:00:00.000Z'])(
  'an all-day event that ends at %s covers one date',
  async (endDate) => {
    stubNativeEvents({ allDay: true, startDate: '2027-03-10T08:00:00.000Z', endDate });

    expect(await listMarchEvents()).toMatchObject([{ start: '2027-03-10', end: '2027-03-11' }]);
  },
);

test('the key of a moved occurrence has its original start', async () => {
  stubNativeEvents({ isDetached: true, originalStartDate: '2027-03-09T18:00:00.000Z' });

  expect(await listMarchEvents()).toMatchObject([{ eventKey: 'device:A1/2027-03-09T18:00:00.000Z' }]);
});

test('cancelled and declined events are hidden', async () => {
  const getAttendees = async () => [{ isCurrentUser: true, status: 'declined' }];
  stubNativeEvents({ status: 'canceled' }, { organizer: {}, getAttendees });

  expect(await listMarchEvents()).toEqual([]);
});

test('updateEvent sends only the edited fields', async () => {
  const [nativeEvent] = stubNativeEvents({});
  const [event] = await listMarchEvents();

  await store.updateEvent('home', event, { time: { allDay: true, start: '2027-03-14', end: '2027-03-15' } });

  expect(nativeEvent.update).toHaveBeenCalledWith({
    allDay: true,
    startDate: new Date('2027-03-14T08:00:00Z'),
    endDate: new Date('2027-03-15T06:59:59Z'),
  });
});

test('deleteEvent leaves another event with the same start', async () => {
  const nativeEvents = stubNativeEvents({ id: 'A1' }, { id: 'B2' });
  const [, secondEvent] = await listMarchEvents();

  await store.deleteEvent('home', secondEvent);

  expect(nativeEvents.map((event) => event.delete.mock.calls.length)).toEqual([0, 1]);
});

test('moveEvent keeps the alarms', async () => {
  const alarms = [{ relativeOffset: -30 }];
  stubNativeEvents({ alarms });
  const [event] = await listMarchEvents();

  await store.moveEvent('home', event, 'family');

  expect(updateEventAsync).toHaveBeenCalledWith(
    'A1',
    expect.objectContaining({ calendarId: 'family', alarms }),
  );
});
