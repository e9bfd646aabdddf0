import type { CalendarProviderName } from '@planner/core/calendar/calendar';
import type { CalendarProviders } from '@planner/server/calendars/calendar-provider';
import { ReauthRequiredError } from '@planner/server/oauth/reauth-required-error';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { DevEnvironment } from '../dev-environment.ts';
import { fetchDevUserEmail } from './create-dev-oauth-dependencies.ts';
import { createFakeProvider, type FakeAccount, type FakeCalendar } from './create-fake-provider.ts';
import { createSampleCalendars } from './create-sample-calendars.ts';

/** The fake iCloud accepts every other password. */
const REFUSED_PASSWORD = 'wrong';

/** Reads the account's file, or creates it with sample events in this computer's time zone. */
function loadAccount(
  { dataDirectory, clock }: DevEnvironment,
  provider: CalendarProviderName,
  email: string,
): FakeAccount {
  const filePath = path.join(dataDirectory, 'calendars', `${provider}-${hash('sha256', email)}.json`);
  const calendars = existsSync(filePath)
    ? (JSON.parse(readFileSync(filePath, 'utf8')) as FakeCalendar[])
    : createSampleCalendars(provider, clock.getNow(), new Intl.DateTimeFormat().resolvedOptions().timeZone);
  function saveCalendars(): void {
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(calendars));
  }
  saveCalendars();
  return { email, calendars, saveCalendars };
}

/** Stands in for the three calendar services. Tests edit their data through `getFakeCalendarAccount`. */
export function createDevCalendarDependencies(environment: DevEnvironment) {
  const accounts = new Map<string, FakeAccount>();

  function getFakeCalendarAccount(provider: CalendarProviderName, email: string): FakeAccount {
    const key = `${provider}/${email}`;
    const account = accounts.get(key) ?? loadAccount(environment, provider, email);
    accounts.set(key, account);
    return account;
  }

  function createProvider(provider: CalendarProviderName, getEmail: () => string | Promise<string>) {
    return createFakeProvider(
      async () => getFakeCalendarAccount(provider, await getEmail()),
      environment.clock,
    );
  }

  const calendarProviders: CalendarProviders = {
    google: (authorizedFetch) =>
      createProvider('google', () => fetchDevUserEmail(environment, authorizedFetch)),
    outlook: (authorizedFetch) =>
      createProvider('outlook', () => fetchDevUserEmail(environment, authorizedFetch)),
    icloud: ({ username, password }) =>
      createProvider('icloud', () => {
        if (password === REFUSED_PASSWORD) {
          throw new ReauthRequiredError('password equals REFUSED_PASSWORD');
        }
        return username;
      }),
  };
  return { calendarProviders, getFakeCalendarAccount };
}
