import { createEvent, deleteEvent } from '@planner/core/calendar/edit-events';
import { listConnections } from '@planner/core/calendar/list-connections';
import { connectICloud } from '@planner/core/calendar/manage-connections';
import { refreshCalendars } from '@planner/core/calendar/pull-calendars';
import { pushCalendarChanges } from '@planner/core/calendar/push-calendar-changes';
import { createCalendarDependencies } from '@planner/server/calendars/calendar-dependencies';
import { startTestServer } from '@planner/test/start-test-server';
import { createDevice, createDraft, listDay, listTitles } from './calendar-device.ts';
import { formatDeclinedIcs, SERIES_ICS } from './format-ics.ts';
import { describeProviderContract } from './provider-contract.ts';
import { startRadicale } from './start-radicale.ts';

let radicale, server;
beforeAll(async () => {
  radicale = await startRadicale();
  server = await startTestServer({ overrides: createCalendarDependencies({ CALDAV_URL: radicale.url }) });
});
afterAll(() => Promise.all([server?.close(), radicale?.close()]));

describeProviderContract(async () => {
  const user = await radicale.createUser();
  return {
    ...user,
    provider: server.dependencies.calendarProviders.icloud(user.credentials, server.context),
    addSeries: () => radicale.sendAdminRequest('PUT', `${user.calendarId}weekly%20sync.ics`, SERIES_ICS),
    addDeclinedEvent: () =>
      radicale.sendAdminRequest(
        'PUT',
        `${user.calendarId}declined.ics`,
        formatDeclinedIcs(user.credentials.username),
      ),
    async getEventText({ externalId, title }) {
      const icsText = await radicale.sendAdminRequest('GET', externalId);
      return icsText.split('BEGIN:VEVENT').find((text) => text.includes(title));
    },
    expireSyncToken: (syncToken) => syncToken.replace(/\w{8}$/, '00000000'),
  };
});

describe('from the client core through the server', () => {
  let user, device;
  beforeEach(async () => {
    user = await radicale.createUser();
    device = await createDevice(server);
    await connectICloud(device, device.api, user.credentials);
  });

  test('an event created in the app is read back by an independent request', async () => {
    const [{ calendars }] = await listConnections(device);
    await createEvent(device, createDraft(calendars.find((calendar) => calendar.writable).id));

    await pushCalendarChanges(device, { api: device.api });

    const lines = (await radicale.sendAdminRequest('GET', user.calendarId)).split('\r\n');
    expect(lines).toEqual(
      expect.arrayContaining(['SUMMARY:Lunch', 'DTSTART:20270308T120000Z', 'DTEND:20270308T130000Z']),
    );
  });

  test('a Monday meeting is shown where the provider moved it, and not where it was cancelled', async () => {
    await radicale.sendAdminRequest('PUT', `${user.calendarId}weekly.ics`, SERIES_ICS);

    await refreshCalendars(device, device.api);

    const dates = ['2027-03-08', '2027-03-09', '2027-03-15', '2027-03-22'];
    expect(await Promise.all(dates.map((date) => listTitles(device, date)))).toEqual([
      [],
      ['Weekly sync'],
      [],
      ['Weekly sync'],
    ]);
  });

  test('every occurrence of a series can be deleted', async () => {
    await radicale.sendAdminRequest('PUT', `${user.calendarId}weekly.ics`, SERIES_ICS);
    await refreshCalendars(device, device.api);
    const dates = ['2027-03-01', '2027-03-09', '2027-03-22'];
    for (const date of dates) {
      await deleteEvent(device, (await listDay(device, date))[0].id);
    }

    await pushCalendarChanges(device, { api: device.api });
    await refreshCalendars(device, device.api);

    expect(await Promise.all(dates.map((date) => listTitles(device, date)))).toEqual([[], [], []]);
  });

  test.each(['incorrect', 'пароль'])(
    'the password %s is refused with a message for the user',
    async (password) => {
      await expect(connectICloud(device, device.api, { ...user.credentials, password })).rejects.toThrow(
        'iCloud didn’t accept',
      );
    },
  );
});
