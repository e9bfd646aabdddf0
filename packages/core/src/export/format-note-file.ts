import type { Note } from '../notes/note.ts';

/** The front matter key that marks a Markdown file as this app's own. */
export const NOTE_ID_KEY = 'plannerId';

export type ExportedNote = Omit<Note, 'deleted' | 'deletedAt' | 'updatedAt'>;

// Characters that JSON leaves unescaped, but that YAML forbids or reads as line breaks.
const YAML_UNSAFE_PATTERN = /[\u007F-\u009F\u2028\u2029\uFEFF\uFFFE\uFFFF]/g;

function formatYamlValue(value: string | string[] | boolean): string {
  return JSON.stringify(value).replace(
    YAML_UNSAFE_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the Markdown file of `note`: YAML front matter without default values, then the body unchanged. */
export function formatNoteFile(note: ExportedNote): string {
  const properties = {
    title: note.title,
    tags: note.tags.length > 0 ? note.tags : null,
    created: note.createdAt,
    updated: note.editedAt,
    archived: note.archived || null,
    kind: note.kind === 'plain' ? null : note.kind,
    logDate: note.logDate,
    eventKey: note.eventKey,
    eventTitle: note.eventTitle,
    eventStart: note.eventStart,
    importKey: note.importKey,
    [NOTE_ID_KEY]: note.id,
  };
  const lines = Object.entries(properties).flatMap(([key, value]) =>
    value === null ? [] : [`${key}: ${formatYamlValue(value)}`],
  );
  return ['---', ...lines, '---', note.bodyMarkdown].join('\n');
}
