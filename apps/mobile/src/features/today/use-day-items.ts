import { removeDuplicateEvents } from '@planner/core/calendar/remove-duplicate-events';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import { buildSchedule } from '@planner/core/today/build-schedule';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useLocalNow, useNowMs, useRegion } from '../time/time-hooks';
import { buildDayItems, type DayItem } from './build-day-items';
import {
  useListDayEventsQuery,
  useListDayNotesQuery,
  useListDayTasksQuery,
  useListLogEntriesQuery,
} from './today-api';

/** Returns the list items of `date`, or none until the first read has finished. */
export function useDayItems(date: LocalDate): DayItem[] {
  const now = useLocalNow();
  const nowMs = useNowMs();
  const { locale, timeZone } = useRegion();
  // Today stays mounted, so it would read and render the day again behind every other screen's writes.
  const options = { skip: !useIsFocused() };
  const range = { startDate: date, endDate: addDays(date, 1), timeZone };
  const { data: events } = useListDayEventsQuery(range, options);
  const { data: tasks } = useListDayTasksQuery({ date, includesEarlier: date === now.date }, options);
  const { data: logEntries } = useListLogEntriesQuery(date, options);
  const { data: notes } = useListDayNotesQuery({ date, timeZone, locale }, options);

  return useMemo(() => {
    if (!events || !tasks || !logEntries || !notes) {
      return [];
    }
    return buildDayItems({
      date,
      now,
      schedule: buildSchedule(removeDuplicateEvents(events), new Date(nowMs)),
      tasks,
      logEntries,
      notes,
    });
  }, [date, events, logEntries, notes, now, nowMs, tasks]);
}
