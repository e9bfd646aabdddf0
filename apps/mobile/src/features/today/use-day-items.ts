import { removeDuplicateEvents } from '@planner/core/calendar/remove-duplicate-events';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import { buildSchedule } from '@planner/core/today/build-schedule';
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
  const { data: events } = useListDayEventsQuery({ startDate: date, endDate: addDays(date, 1), timeZone });
  const { data: tasks } = useListDayTasksQuery({ date, includesEarlier: date === now.date });
  const { data: logEntries } = useListLogEntriesQuery(date);
  const { data: notes } = useListDayNotesQuery({ date, timeZone, locale });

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
