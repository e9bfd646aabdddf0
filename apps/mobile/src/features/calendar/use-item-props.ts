import type { CalendarItem } from '@planner/core/calendar/layout/calendar-items';
import { router } from 'expo-router';
import { useFormatEventTime } from '../events/use-format-event-time';
import { useFormatters } from '../time/time-hooks';

/** Returns the props of the button that opens `item`. Its label starts with the visible text, for voice control. */
export function useItemProps(item: CalendarItem, visibleDetail?: string) {
  const { formatDate, formatTime } = useFormatters();
  const formatEventTime = useFormatEventTime();
  const details =
    item.type === 'event'
      ? [...formatEventTime(item.event), item.event.calendarName, item.event.isPending && 'Pending']
      : [
          item.isDone ? 'Completed task' : 'Task',
          formatDate(item.firstDate, 'longWithWeekday'),
          item.startTime !== null && formatTime(item.startTime),
        ];
  return {
    'aria-label': [item.title, visibleDetail, ...details].filter(Boolean).join(', '),
    onPress: () => router.push({ pathname: `/${item.type}/[id]`, params: { id: item.id } }),
  };
}
