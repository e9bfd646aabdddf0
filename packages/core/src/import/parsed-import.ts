import type { NewEntity } from '../database/write-entities.ts';

export type ImportSource = 'evernote' | 'notion' | 'googleKeep' | 'todoist' | 'ticktick' | 'markdown';

export interface ImportedNote extends Omit<NewEntity<'notes'>, 'deleted' | 'deletedAt'> {
  /** The members of `tags` that the body spells as #tags, and that are therefore not stored separately. */
  bodyTags: string[];
  /** What does not carry over, in the user's words. */
  warnings: string[];
}

export type ImportedStep = Omit<NewEntity<'steps'>, 'taskId' | 'deleted'>;

export interface ImportedTask extends Omit<NewEntity<'tasks'>, 'listId' | 'deleted' | 'deletedAt'> {
  listName: string | null;
  steps: ImportedStep[];
  /** What does not carry over, in the user's words. */
  warnings: string[];
}

export type ImportedList = Omit<NewEntity<'taskLists'>, 'deleted'>;

export interface SkippedItem {
  title: string;
  reason: string;
}

export interface FileError {
  path: string;
  message: string;
}

export interface ParsedImport {
  notes: ImportedNote[];
  tasks: ImportedTask[];
  /** The lists of this app's own export. Other sources name a list only through a task's listName. */
  lists: ImportedList[];
  skipped: SkippedItem[];
  errors: FileError[];
}
