import { isTaskOverdue } from '@planner/core/tasks/is-task-overdue';
import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import type { LocalDate } from '@planner/core/time/local-date';
import type { LocalDateTime } from '@planner/core/time/time-zone';
import type { ScheduleItem } from '@planner/core/today/build-schedule';
import type { DayNote } from '@planner/core/today/list-day-notes';
import type { LogEntry } from '@planner/core/today/log-entry';
import { getCardPosition, type CardPosition } from '../../ui/card-item';

type RowContent =
  | { type: 'event'; key: string; scheduleItem: ScheduleItem }
  | { type: 'task'; key: string; task: TaskSummary; isOverdue: boolean }
  | { type: 'logEntry'; key: string; entry: LogEntry };

export type DayItem =
  | { type: 'header' | 'emptyText'; key: string; text: string }
  | { type: 'emptySchedule'; key: string }
  | { type: 'overdueHeader'; key: string; hasEarlierTasks: boolean }
  | { type: 'notes'; key: string; notes: DayNote[] }
  | (RowContent & { position: CardPosition });

interface Day {
  date: LocalDate;
  now: LocalDateTime;
  schedule: ScheduleItem[];
  tasks: TaskSummary[];
  logEntries: LogEntry[];
  notes: DayNote[];
}

function buildCard(rows: RowContent[]): DayItem[] {
  return rows.map((row, index) => ({ ...row, position: getCardPosition(index, rows.length) }));
}

function buildSection(title: string, items: DayItem[], emptyText: string): DayItem[] {
  const header: DayItem = { type: 'header', key: title, text: title };
  return items.length > 0
    ? [header, ...items]
    : [header, { type: 'emptyText', key: emptyText, text: emptyText }];
}

function buildTaskSections({ date, now, tasks }: Day): DayItem[] {
  const rows = tasks.map((task) => ({
    type: 'task' as const,
    key: task.id,
    task,
    isOverdue: isTaskOverdue(task, now),
  }));
  if (date !== now.date) {
    return buildSection('Tasks', buildCard(rows), 'Nothing due');
  }
  const overdueRows = rows.filter((row) => row.isOverdue);
  const dueItems = buildCard(rows.filter((row) => !row.isOverdue));
  if (overdueRows.length === 0) {
    return buildSection('Due today', dueItems, 'Nothing due. Tap + to add a task.');
  }
  return [
    {
      type: 'overdueHeader',
      key: 'Overdue',
      hasEarlierTasks: overdueRows.some(({ task }) => task.dueDate !== date),
    },
    ...buildCard(overdueRows),
    ...buildSection('Due today', dueItems, 'Nothing else due'),
  ];
}

/** Flattens a day's sections into the items of one virtualized list. */
export function buildDayItems(day: Day): DayItem[] {
  const { schedule, logEntries, notes } = day;
  const eventItems = buildCard(
    schedule.map((scheduleItem) => ({ type: 'event', key: scheduleItem.event.id, scheduleItem })),
  );
  const logItems = buildCard(
    logEntries.map((entry, index) => ({ type: 'logEntry', key: `log-${index}`, entry })),
  );
  const noteItems: DayItem[] = notes.length > 0 ? [{ type: 'notes', key: 'notes', notes }] : [];
  return [
    { type: 'header', key: 'Schedule', text: 'Schedule' },
    ...(eventItems.length > 0 ? eventItems : [{ type: 'emptySchedule', key: 'emptySchedule' } as const]),
    ...buildTaskSections(day),
    ...buildSection('Log', logItems, 'Nothing logged'),
    ...buildSection('Notes for the day', noteItems, 'No notes'),
  ];
}
