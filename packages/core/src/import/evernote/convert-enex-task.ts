import { MINUTE_MS } from '../../time/durations.ts';
import { isTimeZone } from '../../time/time-zone.ts';
import type { CollectorOptions } from '../create-import-collector.ts';
import { createImportKey, getImportedItemId } from '../create-import-key.ts';
import { createTaskDraft, type TaskDraft } from '../task-draft.ts';
import { applyReminder } from '../values/apply-reminder.ts';
import { applyRepeatRule } from '../values/apply-repeat-rule.ts';
import { parseTimestamp } from '../values/parse-timestamp.ts';
import { convertToDue, keepUnparsedDueDate, readInstant } from '../values/resolve-timestamp.ts';
import { parseBoolean } from '../values/text.ts';
import { getChildText, listChildren, type EnexElement } from './stream-enex-notes.ts';

// The largest JavaScript date, which Evernote writes for a task without a due date.
const NO_DUE_DATE = '2757600913T000000Z';

export function readEnexInstant(element: EnexElement, name: string, warnings: string[]) {
  return readInstant(getChildText(element, name), { timeZone: 'UTC' }, warnings);
}

function applyDueDate(draft: TaskDraft, task: EnexElement, accountTimeZone: string): void {
  const text = getChildText(task, 'dueDate');
  const timestamp = parseTimestamp(text);
  if (timestamp === null) {
    keepUnparsedDueDate(draft, text === NO_DUE_DATE ? '' : text);
  } else if (getChildText(task, 'dueDateUIOption') === 'date_only') {
    // The value is 23:59:59 in the zone where the date was chosen.
    const taskTimeZone = getChildText(task, 'timeZone');
    draft.dueDate = convertToDue(
      timestamp,
      isTimeZone(taskTimeZone) ? taskTimeZone : accountTimeZone,
    ).dueDate;
  } else {
    Object.assign(draft, convertToDue(timestamp, accountTimeZone));
  }
}

/** Returns NaN for a reminder when either date is missing. */
function listReminderMinutes(task: EnexElement): number[] {
  const dueMs = Date.parse(readEnexInstant(task, 'dueDate', []) ?? '');
  return listChildren(task, 'reminder').map((reminder) => {
    const reminderMs = Date.parse(readEnexInstant(reminder, 'reminderDate', []) ?? '');
    return Math.round((dueMs - reminderMs) / MINUTE_MS);
  });
}

export function convertEnexTask(
  task: EnexElement,
  { noteImportKey, index }: { noteImportKey: string; index: number },
  options: CollectorOptions,
): TaskDraft {
  const warnings: string[] = [];
  const noteLevelId = getChildText(task, 'noteLevelID');
  const draft = createTaskDraft({
    importKey: createImportKey('evernote', noteLevelId === '' ? [noteImportKey, index] : [noteLevelId]),
    title: getChildText(task, 'title'),
    priority: parseBoolean(getChildText(task, 'taskFlag')) ? 3 : 0,
    status: getChildText(task, 'taskStatus') === 'completed' ? 'done' : 'open',
    repeatFrom: parseBoolean(getChildText(task, 'repeatAfterCompletion')) ? 'completion' : 'schedule',
    sourceNoteId: getImportedItemId(noteImportKey),
    createdAt: readEnexInstant(task, 'created', warnings),
    completedAt: readEnexInstant(task, 'statusUpdated', warnings),
    warnings,
  });
  applyDueDate(draft, task, options.timeZone);
  applyRepeatRule(draft, getChildText(task, 'recurrence'), options);
  applyReminder(draft, listReminderMinutes(task));
  return draft;
}
