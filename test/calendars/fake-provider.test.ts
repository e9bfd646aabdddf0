import { systemClock } from '@planner/core/time/clock';
import { createFakeProvider } from '@planner/dev-server/calendars/create-fake-provider';
import { ReauthRequiredError } from '@planner/server/oauth/reauth-required-error';
import { formatDeclinedIcs, SERIES_ICS } from './format-ics.ts';
import { describeProviderContract } from './provider-contract.ts';

describeProviderContract(() => {
  const email = 'user@example.com';
  const objects = {};
  const calendars = [
    { externalId: 'work', name: 'Work', color: '#D9662B', writable: true, objects },
    { externalId: 'holidays', name: 'Holidays', color: '#2E8B57', writable: false, objects: {} },
  ];
  const authenticate = vi.fn().mockResolvedValue({ email, calendars, saveCalendars() {} });
  return {
    provider: createFakeProvider(authenticate, systemClock),
    calendarId: 'work',
    readOnlyCalendarId: 'holidays',
    addSeries: () => (objects.weekly = SERIES_ICS),
    addDeclinedEvent: () => (objects.declined = formatDeclinedIcs(email)),
    getEventText: ({ externalId, title }) =>
      objects[externalId].split('BEGIN:VEVENT').find((text) => text.includes(title)),
    revokeAccess: () => authenticate.mockRejectedValue(new ReauthRequiredError()),
    expireSyncToken: () => 'expired',
  };
});
