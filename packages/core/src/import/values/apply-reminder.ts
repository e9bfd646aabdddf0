import { taskFieldsSchema } from '../../tasks/task.ts';
import type { TaskDraft } from '../task-draft.ts';

const reminderMinutesSchema = taskFieldsSchema.get('reminderMinutes');

/** Sets the first usable one of `reminders`, each given in minutes before the due time, and reports the rest. */
export function applyReminder(draft: TaskDraft, reminders: number[]): void {
  if (draft.dueTime !== null) {
    draft.reminderMinutes = reminders.find((minutes) => reminderMinutesSchema.allows(minutes)) ?? null;
  }
  const importedCount = draft.reminderMinutes === null ? 0 : 1;
  if (draft.status === 'open' && reminders.length > importedCount) {
    draft.warnings.push('Reminder not imported: a task here has one reminder, before its due time.');
  }
}
