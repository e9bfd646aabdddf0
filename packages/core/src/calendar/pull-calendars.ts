import {
  loadMonthEndpoint,
  pullCalendarsEndpoint,
  refreshCalendarsEndpoint,
} from '../api/calendar-endpoints.ts';
import type { ApiClient } from '../api/create-api-client.ts';
import type { CoreContext } from '../core-context.ts';
import { getDeviceState, setDeviceState } from '../database/device-state.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { getSettings } from '../settings/get-settings.ts';
import { MINUTE_MS } from '../time/durations.ts';
import type { LocalDate } from '../time/local-date.ts';
import { storeConnections } from './store-connections.ts';
import { storeProviderEvents } from './store-provider-events.ts';

const CURSOR_KEY = 'calendarCursor';

/** The timeout of a request during which the server calls a provider. */
export const PROVIDER_TIMEOUT_MS = MINUTE_MS;

export async function getCalendarCursor(context: CoreContext): Promise<string> {
  return (await getDeviceState(context, CURSOR_KEY)) ?? '0';
}

export async function setCalendarCursor(context: CoreContext, cursor: string): Promise<void> {
  if (cursor !== (await getCalendarCursor(context))) {
    await setDeviceState(context, CURSOR_KEY, cursor);
  }
}

/** Copies what changed in the server's cache since the last pull. Concurrent calls are safe. */
export async function pullCalendars(context: CoreContext, api: ApiClient): Promise<void> {
  const { timeZone } = await getSettings(context);
  let hasMore = true;
  while (hasMore) {
    const cursor = await getCalendarCursor(context);
    const page = await api.call(pullCalendarsEndpoint, { cursor, timeZone });
    hasMore = await runTransaction(context, async (transaction) => {
      const isPageStale = cursor !== (await getCalendarCursor(transaction));
      if (isPageStale) {
        return true;
      }
      await storeConnections(transaction, { ...page, isDevice: false });
      await storeProviderEvents(transaction, page);
      await setCalendarCursor(transaction, page.cursor);
      return page.hasMore;
    });
  }
}

/** Has the server query the providers, then pulls. */
export async function refreshCalendars(context: CoreContext, api: ApiClient): Promise<void> {
  await api.call(refreshCalendarsEndpoint, {}, { timeoutMs: PROVIDER_TIMEOUT_MS });
  await pullCalendars(context, api);
}

/** Caches the month of `date`, however distant. `isComplete` is false when a calendar failed to load. */
export async function loadMonth(
  context: CoreContext,
  api: ApiClient,
  date: LocalDate,
): Promise<{ isComplete: boolean }> {
  const month = date.slice(0, 7);
  const result = await api.call(loadMonthEndpoint, { month }, { timeoutMs: PROVIDER_TIMEOUT_MS });
  await pullCalendars(context, api);
  return result;
}
