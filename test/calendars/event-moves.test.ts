import { updateEvent } from '@planner/core/calendar/edit-events';
import { refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { createNote } from '@planner/core/notes/create-note';
import { getNote } from '@planner/core/notes/get-note';
import { startTestServer } from '@planner/test/start-test-server';
import { createConnectedDevice, listDay } from './calendar-device.ts';

let server;
let device, connection, event, objects, readOnlyFakeCalendar;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ device, connection, event, objects, readOnlyFakeCalendar } = await createConnectedDevice(server));
});
afterAll(() => server.close());

const pushChanges = () => pushCalendarChanges(device, { api: device.api });

describe('a move to another calendar', () => {
  let calendarId;
  beforeEach(async () => {
    readOnlyFakeCalendar.writable = true;
    await refreshCalendars(device, device.api);
    calendarId = connection.calendars[1].id;
  });

  async function addProviderLines(...lines) {
    objects.dentist = objects.dentist.replace('END:VEVENT', [...lines, 'END:VEVENT'].join('\r\n'));
    await refreshCalendars(device, device.api);
  }

  test('leaves one event', async () => {
    await updateEvent(device, event.id, { calendarId });

    await pushChanges();
    await refreshCalendars(device, device.api);

    expect(await listDay(device)).toMatchObject([{ title: 'Dentist', calendarId, isPending: false }]);
    expect(objects).toEqual({});
  });

  test('keeps the alarms', async () => {
    await addProviderLines(
      ...['BEGIN:VALARM', 'ACTION:DISPLAY', 'TRIGGER:-PT30M', 'END:VALARM'],
      ...['BEGIN:VALARM', 'ACTION:AUDIO', 'TRIGGER;VALUE=DATE-TIME:20270308T080000Z', 'END:VALARM'],
      ...['BEGIN:VALARM', 'ACTION:NONE', 'TRIGGER;VALUE=DATE-TIME:19760401T005545Z', 'END:VALARM'],
    );
    const { eventKey } = await updateEvent(device, event.id, { calendarId });

    await pushChanges();

    expect(readOnlyFakeCalendar.objects[eventKey].match(/TRIGGER.*/g)).toEqual([
      'TRIGGER:-PT30M',
      'TRIGGER:-PT2H',
    ]);
  });

  test.each(['ATTACH:https://example.com/form.pdf', 'CLASS:PRIVATE'])('is refused with %s', async (line) => {
    await addProviderLines(line);

    await expect(updateEvent(device, event.id, { calendarId })).rejects.toThrow('can’t move');
  });

  test('keeps the event note linked', async () => {
    const note = await createNote(device, { kind: 'event', eventKey: event.eventKey });
    const movedEvent = await updateEvent(device, event.id, { calendarId });

    await pushChanges();

    expect(await getNote(device, note.id)).toMatchObject({ eventKey: movedEvent.eventKey });
  });

  test('keeps the original when the copy is rejected', async () => {
    await updateEvent(device, event.id, { calendarId });
    readOnlyFakeCalendar.writable = false;

    await pushChanges();

    expect(Object.keys(objects)).toEqual(['dentist']);
    expect(await listDay(device)).toEqual([event]);
  });
});
