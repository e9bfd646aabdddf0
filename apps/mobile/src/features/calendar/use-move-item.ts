import { setEventStart } from '@planner/core/calendar/form/event-time';
import type { CalendarItem } from '@planner/core/calendar/layout/calendar-items';
import { shiftStart, type GridOffset } from '@planner/core/calendar/layout/shift-start';
import type { EventSummary } from '@planner/core/calendar/list-events';
import { toLocalDateTime, type LocalDateTime } from '@planner/core/time/time-zone';
import { useToast } from '../../ui/toast-provider';
import { useSetEventTimeMutation } from '../events/events-api';
import { useTaskActions } from '../tasks/use-task-actions';
import { useFormatters, useRegion } from '../time/time-hooks';

export type MoveItem = (item: CalendarItem, offset: GridOffset) => Promise<void>;

/** Returns a function that moves a task or one occurrence of an event, and offers Undo. */
export function useMoveItem(): MoveItem {
  const showToast = useToast();
  const { timeZone } = useRegion();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { rescheduleTasks } = useTaskActions();
  const [setEventTime] = useSetEventTimeMutation();

  async function moveEvent(event: EventSummary, start: LocalDateTime): Promise<void> {
    const { data: movedEvent } = await setEventTime({
      id: event.id,
      ...setEventStart(event, start, timeZone),
    });
    if (movedEvent !== undefined) {
      const { date, time } = toLocalDateTime(new Date(movedEvent.start), timeZone);
      const subject = movedEvent.seriesKey === null ? 'Event' : 'This occurrence';
      showToast({
        message: `${subject} moved to ${formatRelativeDate(date)} ${formatTime(time)}`,
        actions: [{ label: 'Undo', onPress: () => void setEventTime(event) }],
      });
    }
  }

  return (item, offset) => {
    const start = shiftStart(item, offset);
    return item.type === 'event'
      ? moveEvent(item.event, start)
      : rescheduleTasks({ ids: [item.id], dueDate: start.date, dueTime: start.time });
  };
}
