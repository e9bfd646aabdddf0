import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import { MAX_LIST_NAME_LENGTH } from '../tasks/task-list.ts';
import { MAX_TITLE_LENGTH } from '../tasks/task.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import type { Instant } from '../time/time-zone.ts';
import { getImportedItemId } from './create-import-key.ts';
import { describeUnparsedValue } from './import-warnings.ts';
import type { ImportedTask } from './parsed-import.ts';
import { joinParagraphs, truncateText } from './values/text.ts';

type DirectField =
  | 'title'
  | 'listName'
  | 'dueDate'
  | 'dueTime'
  | 'priority'
  | 'repeatRule'
  | 'repeatFrom'
  | 'status'
  | 'completedAt'
  | 'reminderMinutes'
  | 'sourceNoteId'
  | 'warnings';

/** A task as its source describes it. An importer fills it in place, then passes it to the collector. */
export interface TaskDraft extends Pick<ImportedTask, DirectField> {
  importKey: string;
  /** The paragraphs of the task's notes. */
  paragraphs: string[];
  steps: { title: string; done: boolean }[];
  createdAt: Instant | null;
}

export function createTaskDraft(
  fields: Partial<TaskDraft> & Pick<TaskDraft, 'importKey' | 'title'>,
): TaskDraft {
  return {
    listName: null,
    dueDate: null,
    dueTime: null,
    priority: 0,
    repeatRule: null,
    repeatFrom: 'schedule',
    status: 'open',
    completedAt: null,
    reminderMinutes: null,
    sourceNoteId: null,
    paragraphs: [],
    steps: [],
    createdAt: null,
    warnings: [],
    ...fields,
  };
}

/** Keeps a value that has no equivalent in the task's notes, and reports it. */
export function keepUnparsedValue(
  draft: TaskDraft,
  label: string,
  text: string,
  warning = describeUnparsedValue(label, text),
): void {
  draft.paragraphs.push(`Original ${label}: ${text}`);
  draft.warnings.push(warning);
}

/** Returns a valid title, and the rest of `text` when it exceeds MAX_TITLE_LENGTH. */
function splitTitle(text: string): { title: string; overflow: string } {
  const fullTitle = collapseWhitespace(text) || 'Untitled';
  const title = truncateText(fullTitle, MAX_TITLE_LENGTH);
  return { title: title.trimEnd(), overflow: fullTitle.slice(title.length) };
}

export function buildImportedTask(
  { paragraphs, ...draft }: TaskDraft,
  defaultCreatedAt: Instant,
): ImportedTask {
  const id = getImportedItemId(draft.importKey);
  const { title, overflow } = splitTitle(draft.title);
  const steps = draft.steps.map((step) => ({ ...splitTitle(step.title), done: step.done }));
  const listName = truncateText(collapseWhitespace(draft.listName ?? ''), MAX_LIST_NAME_LENGTH).trimEnd();
  const createdAt = draft.createdAt ?? defaultCreatedAt;
  const isRepeating = draft.repeatRule !== null;
  return {
    ...draft,
    id,
    title,
    listName: listName || null,
    notes: joinParagraphs([overflow, ...paragraphs, ...steps.map((step) => step.overflow)]),
    repeatStartDate: isRepeating ? draft.dueDate : null,
    scheduledDate: isRepeating ? draft.dueDate : null,
    scheduledTime: isRepeating ? draft.dueTime : null,
    completedAt: draft.status === 'done' ? (draft.completedAt ?? createdAt) : null,
    sourceLineId: null,
    createdAt,
    steps: steps.map((step, order) => ({
      id: createDeterministicId('importStep', `${id}:${order}`),
      title: step.title,
      done: step.done,
      order,
    })),
    warnings: [...new Set(draft.warnings)],
  };
}
