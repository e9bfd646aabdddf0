import { isTextOversized } from '../sync/validate-fields.ts';
import { createEventLoopYielder, type EventLoopYielder } from './create-event-loop-yielder.ts';
import { assertItemCount } from './import-limits.ts';
import { buildImportedNote, type NoteDraft } from './note-draft.ts';
import type { ImportedNote, ImportedTask, ParsedImport } from './parsed-import.ts';
import { buildImportedTask, type TaskDraft } from './task-draft.ts';
import { truncateText } from './values/text.ts';

const MAX_SKIPPED_TITLE_LENGTH = 200;

export interface CollectorOptions {
  now: Date;
  /** The account's time zone. */
  timeZone: string;
  signal?: AbortSignal;
}

/** Accumulates a ParsedImport under the rules that all sources share: defaults, limits and repeated items. */
export interface ImportCollector {
  now: Date;
  timeZone: string;
  result: ParsedImport;
  yieldToEventLoop: EventLoopYielder;
  addNote: (note: ImportedNote) => Promise<void>;
  addTask: (task: ImportedTask) => Promise<void>;
  addNoteDraft: (draft: NoteDraft) => Promise<void>;
  addTaskDrafts: (drafts: TaskDraft[]) => Promise<void>;
}

export function createImportCollector({ now, timeZone, signal }: CollectorOptions): ImportCollector {
  const result: ParsedImport = { notes: [], tasks: [], lists: [], skipped: [], errors: [] };
  const itemIds = new Set<string>();
  const yieldToEventLoop = createEventLoopYielder(signal);

  function addItem<Item extends ImportedNote | ImportedTask>(items: Item[], item: Item, body: string) {
    const title = truncateText(item.title, MAX_SKIPPED_TITLE_LENGTH);
    if (itemIds.has(item.id)) {
      result.skipped.push({ title, reason: 'Appears more than once in this import' });
    } else if (isTextOversized(body) || isTextOversized(item.title)) {
      result.skipped.push({ title, reason: 'Longer than the 2 MB that a note can hold' });
    } else {
      itemIds.add(item.id);
      assertItemCount(itemIds.size);
      items.push(item);
    }
    return yieldToEventLoop();
  }

  const addNote = (note: ImportedNote) => addItem(result.notes, note, note.bodyMarkdown);
  const addTask = (task: ImportedTask) => addItem(result.tasks, task, task.notes);

  return {
    now,
    timeZone,
    result,
    yieldToEventLoop,
    addNote,
    addTask,
    addNoteDraft: (draft) => addNote(buildImportedNote(draft, now)),
    async addTaskDrafts(drafts) {
      for (const draft of drafts) {
        // Lists sort by createdAt, so ascending defaults keep the order of the source.
        const defaultCreatedAt = new Date(now.getTime() + result.tasks.length).toISOString();
        await addTask(buildImportedTask(draft, defaultCreatedAt));
      }
    },
  };
}
