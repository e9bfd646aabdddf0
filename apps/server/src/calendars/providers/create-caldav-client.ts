import type { DateRange } from '@planner/core/calendar/date-range';
import { type } from 'arktype';
import * as dav from 'tsdav';
import { ReauthRequiredError } from '../../oauth/reauth-required-error.ts';
import type { CalDavCredentials, ProviderCalendar } from '../calendar-provider.ts';
import { ignoreFailures } from '../provider-error.ts';
import { createProviderFetch } from './create-provider-fetch.ts';
import { getQueryBounds, normalizeCalendarName, normalizeColor } from './provider-values.ts';

/** One resource: a single event, or a series with its overrides. */
export interface CalendarObject {
  url: string;
  etag: string | null;
  icsText: string;
}

const OBJECT_PROPERTIES = { 'd:getetag': {}, 'c:calendar-data': {} };
const CALENDAR_PROPERTIES = {
  'd:displayname': {},
  'd:resourcetype': {},
  'd:current-user-privilege-set': {},
  'c:supported-calendar-component-set': {},
  'ca:calendar-color': {},
};
const WRITE_PRIVILEGES = ['all', 'write', 'writeContent'];

const xmlElementSchema = type('Record<string, unknown>');

/** Returns the nodes at `path` in tsdav's parsed XML, where only a repeated element is an array. */
function selectNodes(node: unknown, ...path: string[]): unknown[] {
  const [name, ...remainingPath] = path;
  if (name === undefined) {
    return [node];
  }
  const children = xmlElementSchema.allows(node) ? [node[name] ?? []].flat() : [];
  return children.flatMap((child) => selectNodes(child, ...remainingPath));
}

function selectTexts(node: unknown, ...path: string[]): string[] {
  return selectNodes(node, ...path)
    .flatMap((child) => [child, ...selectNodes(child, '_cdata'), ...selectNodes(child, '_text')])
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map(String);
}

function isEventCalendar({ props }: dav.DAVResponse): boolean {
  const components = selectTexts(props, 'supportedCalendarComponentSet', 'comp', '_attributes', 'name');
  const isCalendar = selectNodes(props, 'resourcetype', 'calendar').length > 0;
  return isCalendar && (components.length === 0 || components.includes('VEVENT'));
}

function resolveHref({ href = '' }: dav.DAVResponse, baseUrl: string): string {
  return new URL(href, baseUrl).href;
}

function parseCalendar(row: dav.DAVResponse, homeUrl: string): ProviderCalendar {
  const privileges = selectNodes(row.props, 'currentUserPrivilegeSet', 'privilege');
  const hasPrivilege = (name: string) =>
    privileges.some((privilege) => selectNodes(privilege, name).length > 0);
  return {
    externalId: resolveHref(row, homeUrl).replace(/\/?$/, '/'),
    name: normalizeCalendarName(selectTexts(row.props, 'displayname')[0]),
    color: normalizeColor(selectTexts(row.props, 'calendarColor')[0]),
    writable: privileges.length === 0 || WRITE_PRIVILEGES.some(hasPrivilege),
    isPrimary: false,
  };
}

function parseObjects(rows: dav.DAVResponse[], calendarUrl: string): CalendarObject[] {
  return rows.flatMap((row) => {
    const icsText = selectTexts(row.props, 'calendarData').join('');
    const [etag = null] = selectTexts(row.props, 'getetag');
    return icsText === '' ? [] : { url: resolveHref(row, calendarUrl), etag, icsText };
  });
}

/** The WebDAV requests of the CalDAV adapter. */
export function createCalDavClient(serverUrl: string, credentials: CalDavCredentials) {
  // tsdav's own encoder throws on characters outside Latin-1.
  const authorization = `Basic ${Buffer.from(`${credentials.username}:${credentials.password}`).toString('base64')}`;
  const options = { headers: { authorization }, fetch: createProviderFetch(fetch) };

  return {
    async discoverAccount(): Promise<{ homeUrl: string; addresses: string[] }> {
      const account = await dav
        .createAccount({ ...options, account: { serverUrl, accountType: 'caldav' } })
        .catch(ignoreFailures('forbidden'));
      if (!account?.principalUrl || !account.homeUrl) {
        throw new ReauthRequiredError('The CalDAV server denied access to the principal');
      }
      const props = { 'c:calendar-user-address-set': {} };
      const [row] = await dav.propfind({ ...options, url: account.principalUrl, props, depth: '0' });
      const addresses = [credentials.username, ...selectTexts(row?.props, 'calendarUserAddressSet', 'href')];
      return { homeUrl: account.homeUrl, addresses };
    },

    async listCalendars(url: string): Promise<ProviderCalendar[]> {
      const rows = await dav.propfind({ ...options, url, props: CALENDAR_PROPERTIES, depth: '1' });
      return rows.filter(isEventCalendar).map((row) => parseCalendar(row, url));
    },

    async getSyncToken(url: string): Promise<string | null> {
      const [row] = await dav.propfind({ ...options, url, props: { 'd:sync-token': {} }, depth: '0' });
      return selectTexts(row?.props, 'syncToken')[0] ?? null;
    },

    /** Returns null when the result is incomplete, which a row with status 507 indicates. */
    async listChangedUrls(url: string, syncToken: string) {
      const rows = await dav.syncCollection({
        ...options,
        url,
        props: { 'd:getetag': {} },
        syncLevel: 1,
        syncToken,
      });
      if (rows.some((row) => !row.ok && row.status !== 404)) {
        return null;
      }
      const objectRows = rows.filter((row) => resolveHref(row, url).length > url.length);
      return {
        changedUrls: objectRows.filter((row) => row.ok).map((row) => resolveHref(row, url)),
        deletedUrls: objectRows.filter((row) => !row.ok).map((row) => resolveHref(row, url)),
        syncToken: selectTexts(rows[0]?.raw, 'multistatus', 'syncToken')[0] ?? null,
      };
    },

    async queryObjects(url: string, range: DateRange): Promise<CalendarObject[]> {
      const { start, end } = getQueryBounds(range);
      const timeRange = { start: start.replace(/[-:]/g, ''), end: end.replace(/[-:]/g, '') };
      const eventFilter = { _attributes: { name: 'VEVENT' }, 'time-range': { _attributes: timeRange } };
      const filters = { 'comp-filter': { _attributes: { name: 'VCALENDAR' }, 'comp-filter': eventFilter } };
      return parseObjects(
        await dav.calendarQuery({ ...options, url, props: OBJECT_PROPERTIES, filters, depth: '1' }),
        url,
      );
    },

    async getObjects(url: string, urls: string[]): Promise<CalendarObject[]> {
      const objectUrls = urls.map((objectUrl) => new URL(objectUrl).pathname);
      const request = { ...options, url, props: OBJECT_PROPERTIES, objectUrls };
      return urls.length === 0
        ? []
        : parseObjects(await dav.calendarMultiGet({ ...request, depth: '1' }), url);
    },

    async getObject(url: string): Promise<CalendarObject> {
      // A compressed response can carry an altered etag, which If-Match would refuse.
      const response = await options.fetch(url, {
        headers: { ...options.headers, 'accept-encoding': 'identity' },
      });
      return { url, etag: response.headers.get('etag'), icsText: await response.text() };
    },

    async createObject(calendarUrl: string, filename: string, iCalString: string): Promise<void> {
      await dav.createCalendarObject({ ...options, calendar: { url: calendarUrl }, filename, iCalString });
    },

    /** Replaces the object, or deletes it when `icsText` is null, provided that its etag is current. */
    async writeObject({ url, etag }: CalendarObject, icsText: string | null): Promise<Response> {
      const request = { ...options, calendarObject: { url, etag: etag ?? undefined, data: icsText } };
      return icsText === null ? dav.deleteCalendarObject(request) : dav.updateCalendarObject(request);
    },
  };
}
