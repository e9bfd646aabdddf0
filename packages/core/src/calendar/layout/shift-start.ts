import { addDays } from '../../time/local-date.ts';
import { createLocalTime, getMinuteOfDay } from '../../time/local-time.ts';
import type { LocalDateTime } from '../../time/time-zone.ts';
import type { CalendarItem } from './calendar-items.ts';
import { MINUTES_PER_DAY } from './layout-blocks.ts';

/** A distance in the time grid. */
export interface GridOffset {
  dayCount: number;
  minuteCount: number;
}

/** Returns the item's start moved by `offset` in wall-clock time, so a move across a DST change keeps its hour. */
export function shiftStart({ firstDate, startTime }: CalendarItem, offset: GridOffset): LocalDateTime {
  const totalMinutes = getMinuteOfDay(startTime ?? '00:00') + offset.minuteCount;
  const carriedDayCount = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const minute = totalMinutes - carriedDayCount * MINUTES_PER_DAY;
  return {
    date: addDays(firstDate, offset.dayCount + carriedDayCount),
    time: createLocalTime(Math.floor(minute / 60), minute % 60),
  };
}
