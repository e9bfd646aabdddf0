import type { CoreContext } from '../../core-context.ts';
import { runTransaction } from '../../database/run-transaction.ts';
import { updateEntity } from '../../database/write-entities.ts';
import { getLocalNow } from '../../settings/get-settings.ts';
import { addDays, type LocalDate } from '../../time/local-date.ts';
import type { LocalTime } from '../../time/local-time.ts';
import { getTask } from '../get-task.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import { getFirstOccurrence } from '../recurrence/get-first-occurrence.ts';
import { listOccurrences } from '../recurrence/list-occurrences.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import { validateRepeatRule } from '../recurrence/validate-repeat-rule.ts';
import type { Task, TaskFields } from '../task.ts';
import { getRepeatRule } from './get-next-schedule.ts';
import { moveRepeatRule } from './repeat-patterns.ts';

/** Whether a change applies to this occurrence only or also to all future ones. */
export type ChangeScope = 'occurrence' | 'series';

function editSchedule(
  context: CoreContext,
  id: string,
  buildFields: (task: Task, today: LocalDate) => Partial<TaskFields>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const task = await getTask(transaction, id);
    const { date: today } = await getLocalNow(transaction);
    await updateEntity(transaction, 'tasks', id, buildFields(task, today));
  });
}

/** Returns COUNT minus the occurrences before `date`. */
export function getRemainingCount(rule: RepeatRule, startDate: LocalDate, date: LocalDate): number | null {
  if (rule.count === null) {
    return null;
  }
  const repeatRule = formatRepeatRule({ ...rule, count: null, untilDate: addDays(date, -1) });
  return rule.count - listOccurrences({ repeatRule, startDate, limit: rule.count - 1 }).length;
}

/**
 * Returns the first day on or after `fromDate` that the rule selects, or null when there is none. The interval
 * counts from that day, so "every 2 weeks on Tuesday" starts on the coming Tuesday.
 */
export function getRestartDate(repeatRule: string, fromDate: LocalDate): LocalDate | null {
  const rule = getRepeatRule({ repeatRule });
  return (
    rule &&
    getFirstOccurrence({ repeatRule: formatRepeatRule({ ...rule, interval: 1 }), startDate: fromDate })
  );
}

/** Moves this occurrence to `dueDate` and continues the series from there. */
export function rescheduleSeries(
  context: CoreContext,
  { id, dueDate }: { id: string; dueDate: LocalDate },
): Promise<void> {
  return editSchedule(context, id, (task) => {
    const rule = getRepeatRule(task);
    if (rule === null) {
      return { dueDate };
    }
    const fromDate = task.scheduledDate ?? dueDate;
    const count = getRemainingCount(rule, task.repeatStartDate ?? fromDate, fromDate);
    const repeatRule = formatRepeatRule({ ...moveRepeatRule(rule, fromDate, dueDate), count });
    validateRepeatRule({ repeatRule, startDate: dueDate });
    return { repeatRule, dueDate, scheduledDate: dueDate, repeatStartDate: dueDate };
  });
}

/** A task without a dueDate becomes due on the current date. */
export function setTaskTime(
  context: CoreContext,
  { id, dueTime, scope }: { id: string; dueTime: LocalTime | null; scope: ChangeScope },
): Promise<void> {
  return editSchedule(context, id, (task, today) => ({
    dueTime,
    dueDate: task.dueDate ?? today,
    scheduledTime: scope === 'series' ? dueTime : task.scheduledTime,
  }));
}

/** Restarts the series at its first occurrence on or after dueDate. A null `repeatRule` ends it. */
export function setTaskRepeat(
  context: CoreContext,
  { id, repeatRule, repeatFrom }: Pick<Task, 'id' | 'repeatRule' | 'repeatFrom'>,
): Promise<void> {
  return editSchedule(context, id, (task, today) => {
    if (repeatRule === null) {
      return { repeatRule, repeatFrom, repeatStartDate: null, scheduledDate: null, scheduledTime: null };
    }
    const fromDate = task.dueDate ?? today;
    const dueDate = getRestartDate(repeatRule, fromDate) ?? fromDate;
    validateRepeatRule({ repeatRule, startDate: dueDate });
    return {
      repeatRule,
      repeatFrom,
      dueDate,
      repeatStartDate: dueDate,
      scheduledDate: dueDate,
      scheduledTime: task.dueTime,
    };
  });
}
