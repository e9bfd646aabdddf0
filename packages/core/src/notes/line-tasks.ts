import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { getSettings } from '../settings/get-settings.ts';
import { completeTask, reopenTask } from '../tasks/complete-task.ts';
import { createTask, type TaskInput } from '../tasks/create-task.ts';
import { parseQuickAdd } from '../tasks/quick-add/parse-quick-add.ts';
import type { Task } from '../tasks/task.ts';
import { parseLogLine } from '../today/log-entry.ts';
import { UserError } from '../user-error.ts';
import { findNote } from './get-note.ts';
import { getLineId } from './markdown/line-id.ts';
import { parseLinePrefix } from './markdown/line-prefix.ts';
import { toPlainText } from './markdown/to-plain-text.ts';
import type { Note } from './note.ts';

export interface NoteLine {
  noteId: string;
  lineId: string;
}

/** A repeating task has several occurrences: the open one comes first, then the last completed. */
function selectLineTasks({ database }: CoreContext, { noteId, lineId }: NoteLine) {
  return database
    .selectFrom('tasks')
    .selectAll()
    .where((eb) => eb.and({ sourceNoteId: noteId, sourceLineId: lineId, deleted: false }))
    .orderBy('completedAt', (order) => order.desc().nullsFirst())
    .limit(1);
}

/** Returns null when the line has no task outside Trash. */
export async function findLineTask(context: CoreContext, line: NoteLine): Promise<Task | null> {
  return (await selectLineTasks(context, line).executeTakeFirst()) ?? null;
}

async function parseTaskText(context: CoreContext, text: string, locale: string): Promise<TaskInput> {
  const { timeZone } = await getSettings(context);
  const lists = await context.database
    .selectFrom('taskLists')
    .select(['id', 'name'])
    .where('deleted', '=', false)
    .execute();
  const options = { now: context.clock.getNow(), timeZone, locale, listNames: lists.map(({ name }) => name) };
  const { listName, tokens } = parseQuickAdd(text, options);
  const listId = lists.find(({ name }) => name === listName)?.id ?? null;
  // In a note, an @name that is no list is usually a person, so it stays in the title.
  const ignoredTokens = listId === null ? tokens.filter(({ kind }) => kind === 'list') : [];
  const { title, dueDate, dueTime, priority, repeatRule } = parseQuickAdd(text, {
    ...options,
    ignoredTokens,
  });
  return { title: title || text, dueDate, dueTime, priority, repeatRule, listId };
}

/** Creates a task from the Markdown of one line, parsed like quick-add. A line keeps a task that it has. */
export function createLineTask(
  context: CoreContext,
  { noteId, lineId, lineText, locale }: NoteLine & { lineText: string; locale: string },
): Promise<{ task: Task; isNew: boolean }> {
  return runTransaction(context, async (transaction) => {
    const existingTask = await findLineTask(transaction, { noteId, lineId });
    if (existingTask !== null) {
      return { task: existingTask, isNew: false };
    }
    // The time that starts a log entry is when it was written, not when the task is due.
    const logEntry =
      (await findNote(transaction, noteId))?.kind === 'dailyLog' ? parseLogLine(lineText) : null;
    const text = toPlainText(logEntry?.text ?? lineText);
    if (text === '') {
      throw new UserError('Write the task on this line first.');
    }
    const fields = await parseTaskText(transaction, text, locale);
    const task = await createTask(transaction, { ...fields, sourceNoteId: noteId, sourceLineId: lineId });
    if (parseLinePrefix(lineText).isChecked) {
      await completeTask(transaction, task.id);
    }
    return { task, isNew: true };
  });
}

/** Returns the checked state of each checklist line that has a line id. */
function getCheckedStates(markdown: string): Map<string, boolean> {
  const states = new Map<string, boolean>();
  for (const line of markdown.includes('^') ? markdown.split('\n') : []) {
    const lineId = getLineId(line);
    const prefix = lineId === null ? null : parseLinePrefix(line);
    if (lineId !== null && prefix?.kind === 'checklist') {
      states.set(lineId, prefix.isChecked);
    }
  }
  return states;
}

/** Completes or reopens the task of each checkbox that differs between `previousNote` and `bodyMarkdown`. */
export async function updateLineTasks(
  transaction: CoreContext,
  previousNote: Note,
  bodyMarkdown: string,
): Promise<void> {
  const previousStates = getCheckedStates(previousNote.bodyMarkdown);
  for (const [lineId, isChecked] of getCheckedStates(bodyMarkdown)) {
    if (isChecked === (previousStates.get(lineId) ?? false)) {
      continue;
    }
    const task = await selectLineTasks(transaction, { noteId: previousNote.id, lineId })
      .where('status', '=', isChecked ? 'open' : 'done')
      .executeTakeFirst();
    // A checked line that is pasted back must not complete the next occurrence of its repeating task.
    if (task !== undefined && (task.repeatRule === null || previousStates.has(lineId))) {
      await (isChecked ? completeTask(transaction, task.id) : reopenTask(transaction, task.id));
    }
  }
}
