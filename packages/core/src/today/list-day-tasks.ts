import type { CoreContext } from '../core-context.ts';
import { selectTaskSummaries, type TaskSummary } from '../tasks/select-task-summaries.ts';
import type { LocalDate } from '../time/local-date.ts';

export interface DayTasksQuery {
  date: LocalDate;
  /** Whether open tasks that were due before `date` are included. */
  includesEarlier: boolean;
}

/** Returns the open tasks of a day from every list, in due order, followed by its completed tasks. */
export async function listDayTasks(
  context: CoreContext,
  { date, includesEarlier }: DayTasksQuery,
): Promise<TaskSummary[]> {
  const query = selectTaskSummaries(context)
    .orderBy('tasks.dueDate')
    .orderBy('tasks.dueTime', (order) => order.asc().nullsLast())
    .orderBy('tasks.priority', 'desc')
    .orderBy('tasks.createdAt');
  const openTasks = await query
    .where('tasks.status', '=', 'open')
    .where('tasks.dueDate', includesEarlier ? '<=' : '=', date)
    .execute();
  const doneTasks = await query
    .where('tasks.status', '=', 'done')
    .where('tasks.dueDate', '=', date)
    .execute();
  return [...openTasks, ...doneTasks];
}
