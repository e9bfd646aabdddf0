import type { EventTime } from '@planner/core/calendar/calendar-event';
import { getLastDate, getLocalBounds } from '@planner/core/calendar/form/event-time';
import type { LocalDate } from '@planner/core/time/local-date';
import { useFormatters, useRegion, useToday } from '../time/time-hooks';

/** Returns a function that describes an event's time in two lines, such as its date and its hours. */
export function useFormatEventTime(): (time: EventTime) => [string, string] {
  const { formatDate, formatTime } = useFormatters();
  const { timeZone } = useRegion();
  const currentYear = useToday().slice(0, 4);
  const formatDay = (date: LocalDate) =>
    formatDate(date, date.startsWith(currentYear) ? 'longWithWeekday' : 'full');

  return (time) => {
    const { start, end } = getLocalBounds(time, timeZone);
    const isSingleDay = getLastDate({ start, end }) === start.date;
    if (time.allDay) {
      return [
        isSingleDay ? formatDay(start.date) : `${formatDay(start.date)} – ${formatDay(end.date)}`,
        'All day',
      ];
    }
    if (isSingleDay) {
      return [formatDay(start.date), `${formatTime(start.time)} – ${formatTime(end.time)}`];
    }
    return [
      `${formatDay(start.date)}, ${formatTime(start.time)}`,
      `to ${formatDay(end.date)}, ${formatTime(end.time)}`,
    ];
  };
}
