import type { TodoistTask } from '../../api/import-endpoints.ts';
import { createTaskDraft, keepUnparsedValue, type TaskDraft } from '../task-draft.ts';
import { parseTimestamp } from '../values/parse-timestamp.ts';
import { convertToDate, convertToDue, keepUnparsedDueDate } from '../values/resolve-timestamp.ts';
import { addParsedComment } from './add-todoist-comment.ts';
import { applyTodoistSchedule } from './apply-todoist-schedule.ts';

/** Returns the content followed by the labels, as the CONTENT column of a CSV export has it. */
export function formatTaskContent({ content, labels }: TodoistTask): string {
  return [content.trim(), ...labels.map((label) => `@${label}`)].join(' ');
}

function formatDetails({ parentId, sectionName, deadline, duration }: TodoistTask): string {
  return [
    parentId === null && sectionName && `Section: ${sectionName}`,
    deadline && `Deadline: ${deadline}`,
    duration && `Duration: ${duration}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function applyDue(draft: TaskDraft, due: NonNullable<TodoistTask['due']>, timeZone: string): void {
  const timestamp = parseTimestamp(due.date);
  if (timestamp === null) {
    keepUnparsedDueDate(draft, due.repeatText ?? due.date);
    return;
  }
  Object.assign(draft, convertToDue(timestamp, timeZone));
  if (due.repeatText === null) {
    return;
  }
  // The text gives only the repeat: the date that it implies ignores postponed and overdue occurrences.
  const schedule = createTaskDraft({ importKey: draft.importKey, title: draft.title });
  applyTodoistSchedule(
    schedule,
    { text: due.repeatText, language: due.language },
    { now: convertToDate(timestamp, timeZone), timeZone },
  );
  if (schedule.repeatRule === null) {
    keepUnparsedValue(draft, 'repeat', due.repeatText);
    return;
  }
  draft.repeatRule = schedule.repeatRule;
  draft.repeatFrom = schedule.repeatFrom;
  draft.paragraphs.push(...schedule.paragraphs);
}

export function convertTodoistTask(task: TodoistTask, importKey: string, timeZone: string): TaskDraft {
  const draft = createTaskDraft({
    importKey,
    // A leading asterisk marks a task without a checkbox.
    title: formatTaskContent(task).replace(/^\* /, ''),
    listName: task.projectName,
    priority: task.priority - 1,
    paragraphs: [task.description, formatDetails(task)],
    createdAt: task.createdAt,
  });
  if (task.due !== null) {
    applyDue(draft, task.due, timeZone);
  }
  task.comments.forEach((comment) => addParsedComment(draft, comment));
  return draft;
}
