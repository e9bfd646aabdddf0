import { addDays, type LocalDate } from '../../time/local-date.ts';
import { formatRepeatRule } from '../recurrence/format-repeat-rule.ts';
import { getNextOccurrence } from '../recurrence/get-next-occurrence.ts';
import { parseRepeatRule } from '../recurrence/parse-repeat-rule.ts';
import type { RepeatRule } from '../recurrence/repeat-rule.ts';
import type { Task } from '../task.ts';

/** The fields that position a task in its series. */
export type Schedule = Pick<
  Task,
  'dueDate' | 'dueTime' | 'repeatRule' | 'repeatStartDate' | 'scheduledDate' | 'scheduledTime'
>;

type NextSchedule = Schedule & { dueDate: LocalDate };

export function getSchedule(task: Schedule): Schedule {
  const { dueDate, dueTime, repeatRule, repeatStartDate, scheduledDate, scheduledTime } = task;
  return { dueDate, dueTime, repeatRule, repeatStartDate, scheduledDate, scheduledTime };
}

/** Returns null when the task does not repeat or its rule is unsupported. */
export function getRepeatRule({ repeatRule }: Pick<Task, 'repeatRule'>): RepeatRule | null {
  return repeatRule === null ? null : parseRepeatRule(repeatRule);
}

function getScheduleAfter(schedule: Schedule, rule: RepeatRule, afterDate: LocalDate): NextSchedule | null {
  const startDate = schedule.repeatStartDate ?? schedule.dueDate ?? afterDate;
  const date = getNextOccurrence({ repeatRule: formatRepeatRule(rule), startDate, afterDate });
  if (date === null) {
    return null;
  }
  return {
    ...getSchedule(schedule),
    repeatStartDate: startDate,
    scheduledDate: date,
    dueDate: date,
    dueTime: schedule.scheduledTime,
  };
}

/** Returns the first occurrence after both dueDate and scheduledDate, or null when there is none. */
export function getNextSchedule(schedule: Schedule, today: LocalDate): NextSchedule | null {
  const rule = getRepeatRule(schedule);
  const dueDate = schedule.dueDate ?? today;
  const scheduledDate = schedule.scheduledDate ?? dueDate;
  return rule && getScheduleAfter(schedule, rule, dueDate > scheduledDate ? dueDate : scheduledDate);
}

/** Returns the first occurrence on or after `today`, or null when dueDate is not before `today` or there is none. */
export function getScheduleAfterMissed(schedule: Schedule, today: LocalDate): NextSchedule | null {
  const rule = getRepeatRule(schedule);
  const isMissed = schedule.dueDate !== null && schedule.dueDate < today;
  return rule && isMissed ? getScheduleAfter(schedule, rule, addDays(today, -1)) : null;
}

/** Restarts the series on `completionDate`. COUNT is relative to the start, so it decreases by one. */
export function getScheduleAfterCompletion(
  schedule: Schedule,
  completionDate: LocalDate,
): NextSchedule | null {
  const rule = getRepeatRule(schedule);
  if (rule === null || rule.count === 1) {
    return null;
  }
  const repeatRule = formatRepeatRule({ ...rule, count: rule.count === null ? null : rule.count - 1 });
  const restartedSchedule = { ...schedule, repeatRule, repeatStartDate: completionDate };
  const nextSchedule = getScheduleAfter(restartedSchedule, { ...rule, count: null }, completionDate);
  return nextSchedule && { ...nextSchedule, repeatStartDate: nextSchedule.dueDate };
}
