import type { DateRange } from '@planner/core/calendar/date-range';
import { useIsFocused } from 'expo-router';
import { useDispatch } from 'react-redux';
import type { AppStore } from '../../store/create-store';
import { calendarApi, useListCalendarItemsQuery } from './calendar-api';

/** Returns the items of `range`. They are not read again while the Calendar page is hidden. */
export function useCalendarItems(range: DateRange) {
  const dispatch = useDispatch<AppStore['dispatch']>();
  const { data: items = [] } = useListCalendarItemsQuery(range, { skip: !useIsFocused() });

  // The query's own refetch throws while the query is skipped.
  async function reloadItems(): Promise<void> {
    await dispatch(
      calendarApi.endpoints.listCalendarItems.initiate(range, { subscribe: false, forceRefetch: true }),
    );
  }

  return { items, reloadItems };
}
