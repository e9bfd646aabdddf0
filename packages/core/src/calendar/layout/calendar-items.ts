import type { CoreContext } from '../../core-context.ts';
import { addDays, type LocalDate } from '../../time/local-date.ts';
import { DAY_MS } from '../../time/durations.ts';
import type { LocalTime } from '../../time/local-time.ts';
import type { DateRange } from '../date-range.ts';
import { getLastDate, getLocalBounds } from '../form/event-time.ts';
import { listEvents, type EventSummary } from '../list-events.ts';

/** An event or a task, with its bounds in the account's time zone. */
export type CalendarItem = {
  id: string;
  title: string;
  firstDate: LocalDate;
  /** Inclusive. */
  lastDate: LocalDate;
  /** Null for an all-day event and a task without a time. */
  startTime: LocalTime | null;
  /** Null for an all-day event and a task. */
  endTime: LocalTime | null;
  /** True when the item has no time or lasts at least 24 hours. */
  isInAllDayRow: boolean;
} & ({ type: 'event'; event: EventSummary } | { type: 'task'; isDone: boolean });

export function toEventItem(event: EventSummary, timeZone: string): CalendarItem {
  const bounds = getLocalBounds(event, timeZone);
  return {
    type: 'event',
    event,
    id: event.id,
    title: event.title,
    firstDate: bounds.start.date,
    lastDate: getLastDate(bounds),
    startTime: event.allDay ? null : bounds.start.time,
    endTime: event.allDay ? null : bounds.end.time,
    isInAllDayRow: event.allDay || Date.parse(event.end) - Date.parse(event.start) >= DAY_MS,
  };
}

async function listTaskItems({ database }: CoreContext, range: DateRange): Promise<CalendarItem[]> {
  const tasks = await database
    .selectFrom('tasks')
    .select(['id', 'title', 'dueDate', 'dueTime', 'status'])
    .where('deleted', '=', false)
    // Naming both values lets SQLite use the dueDate column of tasksByDueDate.
    .where('status', 'in', ['open', 'done'])
    .where((eb) => eb.between('dueDate', range.startDate, addDays(range.endDate, -1)))
    .$narrowType<{ dueDate: LocalDate }>()
    .orderBy('status', 'desc')
    .orderBy('priority', 'desc')
    .orderBy('createdAt')
    .execute();
  return tasks.map(({ id, title, dueDate, dueTime, status }) => ({
    type: 'task',
    isDone: status === 'done',
    id,
    title,
    firstDate: dueDate,
    lastDate: dueDate,
    startTime: dueTime,
    endTime: null,
    isInAllDayRow: dueTime === null,
  }));
}

/** Returns the events of visible calendars that overlap `range`, followed by the tasks due in it. */
export async function listCalendarItems(context: CoreContext, range: DateRange): Promise<CalendarItem[]> {
  const [events, taskItems] = await Promise.all([listEvents(context, range), listTaskItems(context, range)]);
  return [...events.map((event) => toEventItem(event, range.timeZone)), ...taskItems];
}
