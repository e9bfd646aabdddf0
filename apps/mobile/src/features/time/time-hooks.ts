import {
  formatDate,
  formatRelativeDate,
  formatTime,
  type DateStyle,
} from '@planner/core/time/format-date-time';
import type { LocalDate } from '@planner/core/time/local-date';
import type { LocalTime } from '@planner/core/time/local-time';
import { toLocalDateTime, type LocalDateTime } from '@planner/core/time/time-zone';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Region } from '../../platform/device/device';
import type { AppState } from '../../store/create-store';
import { useAppSelector } from '../../store/store-hooks';

const selectNowMs = (state: AppState) => state.time.nowMs;
const selectRegion = (state: AppState) => state.time.region;
const selectLocalNow = createSelector(
  [selectNowMs, selectRegion],
  (nowMs, { timeZone }) => toLocalDateTime(new Date(nowMs), timeZone),
  { memoize: lruMemoize },
);

/** Re-renders the component every minute. */
export function useNowMs(): number {
  return useAppSelector(selectNowMs);
}

/** Returns the date and time in the account's time zone. Re-renders the component every minute. */
export function useLocalNow(): LocalDateTime {
  return useAppSelector(selectLocalNow);
}

export function useToday(): LocalDate {
  return useAppSelector((state) => selectLocalNow(state).date);
}

export function useRegion(): Region {
  return useAppSelector(selectRegion);
}

/** Returns the core's formatting functions, bound to the device's locale and clock setting. */
export function useFormatters() {
  const { locale, uses24HourClock } = useRegion();
  const today = useToday();
  return useMemo(
    () => ({
      formatDate: (date: LocalDate, style: DateStyle) => formatDate(date, locale, style),
      formatRelativeDate: (date: LocalDate) => formatRelativeDate(date, today, locale),
      formatTime: (time: LocalTime) => formatTime(time, locale, uses24HourClock),
    }),
    [locale, today, uses24HourClock],
  );
}
