import { getMonthStart } from '@planner/core/calendar/date-range';
import { addPeriods, getPeriodRange, type CalendarView } from '@planner/core/calendar/layout/calendar-period';
import type { LocalDate } from '@planner/core/time/local-date';
import { useState } from 'react';
import { useRegion, useToday } from '../time/time-hooks';
import { useStoreCalendarViewMutation } from './calendar-api';

interface NavigationState {
  view: CalendarView;
  /** A date of page 0. Null follows the current date across midnight. */
  anchorDate: LocalDate | null;
  pageIndex: number;
  /** Changes on every jump, which remounts the grid at its initial scroll position. */
  gridKey: number;
}

export type CalendarNavigation = ReturnType<typeof useCalendarNavigation>;

export function useCalendarNavigation(initialView: CalendarView) {
  const today = useToday();
  const region = useRegion();
  const [storeCalendarView] = useStoreCalendarViewMutation();
  const [state, setState] = useState<NavigationState>({
    view: initialView,
    anchorDate: null,
    pageIndex: 0,
    gridKey: 0,
  });
  const { view, pageIndex, gridKey } = state;
  const anchorDate = state.anchorDate ?? today;
  const pageDate = pageIndex === 0 ? anchorDate : addPeriods(view, anchorDate, pageIndex);
  const date = view === 'month' && pageIndex !== 0 && pageDate === getMonthStart(today) ? today : pageDate;

  function showDate(nextDate: LocalDate, nextView = view): void {
    const nextAnchorDate = nextDate === today ? null : nextDate;
    setState({ view: nextView, anchorDate: nextAnchorDate, pageIndex: 0, gridKey: gridKey + 1 });
  }

  function showPage(nextIndex: number): void {
    const isToday = nextIndex === 0 && anchorDate === today;
    setState({ ...state, anchorDate: isToday ? null : anchorDate, pageIndex: nextIndex });
  }

  function showView(nextView: CalendarView): void {
    showDate(date, nextView);
    void storeCalendarView(nextView);
  }

  return {
    view,
    date,
    pageIndex,
    gridKey,
    getPageRange: (index: number) => getPeriodRange(view, addPeriods(view, anchorDate, index), region),
    showDate,
    showDay: (nextDate: LocalDate) => showDate(nextDate, 'day'),
    showToday: () => showDate(today),
    showPage,
    showView,
  };
}
