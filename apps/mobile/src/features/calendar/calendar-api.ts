import { listCalendarItems } from '@planner/core/calendar/layout/calendar-items';
import { calendarViewSchema, type CalendarView } from '@planner/core/calendar/layout/calendar-period';
import { getDeviceState, setDeviceState } from '@planner/core/database/device-state';
import type { LocalDate } from '@planner/core/time/local-date';
import type { Account } from '../../account/open-account';
import { createQueryFn } from '../../store/create-query-fn';
import { reportUnexpectedError } from '../../store/describe-failure';
import { getTableTags, localApi } from '../../store/local-api';
import { remoteApi } from '../../store/remote-api';
import { loadMonthEvents } from './sync-calendars';

const VIEW_KEY = 'calendarView';

async function getCalendarView(account: Account): Promise<CalendarView> {
  const view = await getDeviceState(account, VIEW_KEY);
  return calendarViewSchema.allows(view) ? view : 'threeDays';
}

/** A failure is a result, because the screen shows it as a banner. `calendarIds` is part of the cache key. */
async function loadMonths(account: Account, { months }: { months: LocalDate[]; calendarIds: string[] }) {
  try {
    const results = await Promise.all(months.map((month) => loadMonthEvents(account, month)));
    return { isComplete: results.every(Boolean) };
  } catch (error) {
    reportUnexpectedError(account.services, error);
    return { isComplete: false };
  }
}

export const calendarApi = localApi.injectEndpoints({
  endpoints: (build) => ({
    listCalendarItems: build.query({
      queryFn: createQueryFn(listCalendarItems),
      providesTags: getTableTags('events', 'calendars', 'tasks'),
    }),
    getCalendarView: build.query({ queryFn: createQueryFn(getCalendarView), keepUnusedDataFor: 0 }),
    storeCalendarView: build.mutation({
      queryFn: createQueryFn((account: Account, view: CalendarView) =>
        setDeviceState(account, VIEW_KEY, view),
      ),
    }),
  }),
});

export const { useListCalendarItemsQuery, useGetCalendarViewQuery, useStoreCalendarViewMutation } =
  calendarApi;

export const { useLoadMonthsQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({ loadMonths: build.query({ queryFn: createQueryFn(loadMonths) }) }),
});
