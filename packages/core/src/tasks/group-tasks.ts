import type { LocalDate } from '../time/local-date.ts';
import { toLocalDateTime, type LocalDateTime } from '../time/time-zone.ts';
import { isTaskOverdue } from './is-task-overdue.ts';
import type { TaskSummary } from './select-task-summaries.ts';

export interface TaskGroup {
  /** Null for the overdue group and for tasks without a date. */
  date: LocalDate | null;
  isOverdue: boolean;
  tasks: TaskSummary[];
}

function getGroupDate(task: TaskSummary, timeZone: string): LocalDate | null {
  if (task.status === 'open') {
    return task.dueDate;
  }
  return task.completedAt === null ? null : toLocalDateTime(new Date(task.completedAt), timeZone).date;
}

/** Groups the result of `listTasks`: open tasks by dueDate, with the overdue together, and others by completion date. */
export function groupTasks(tasks: TaskSummary[], now: LocalDateTime, timeZone: string): TaskGroup[] {
  const groups: TaskGroup[] = [];
  for (const task of tasks) {
    const isOverdue = isTaskOverdue(task, now);
    const date = isOverdue ? null : getGroupDate(task, timeZone);
    const group = groups.at(-1);
    if (group?.date === date && group.isOverdue === isOverdue) {
      group.tasks.push(task);
    } else {
      groups.push({ date, isOverdue, tasks: [task] });
    }
  }
  return groups;
}
