import type { CoreContext } from '../core-context.ts';
import { readEntityRows } from '../database/entity-rows.ts';
import type { Note } from '../notes/note.ts';
import { createDeterministicId } from '../sync/create-deterministic-id.ts';
import type { ImportedNote, ParsedImport } from './parsed-import.ts';

const PLAIN_NOTE_FIELDS = {
  kind: 'plain',
  logDate: null,
  eventKey: null,
  eventTitle: null,
  eventStart: null,
} as const;

function isDifferentNote(importedNote: ImportedNote, storedNote: Note): boolean {
  return (
    importedNote.createdAt !== storedNote.createdAt &&
    importedNote.bodyMarkdown.split('\n').some((line) => !storedNote.bodyMarkdown.includes(line))
  );
}

/**
 * A daily log has the id of its date in every account, and an event note that of its event. When the
 * account has written its own, the exported one becomes a plain note instead of counting as a duplicate.
 */
export async function separateCollidingNotes(
  context: CoreContext,
  parsed: ParsedImport,
): Promise<ParsedImport> {
  const ids = parsed.notes.filter(({ kind }) => kind === 'dailyLog' || kind === 'event').map(({ id }) => id);
  const storedNotesById = new Map(
    (await readEntityRows(context, 'notes', ids)).map((note) => [note.id, note]),
  );
  const copyIdsById = new Map<string | null, string>();

  const notes = parsed.notes.map((note) => {
    const storedNote = storedNotesById.get(note.id);
    if (storedNote === undefined || !isDifferentNote(note, storedNote)) {
      return note;
    }
    const id = createDeterministicId('importedCopy', `${note.id}:${note.createdAt}`);
    copyIdsById.set(note.id, id);
    return { ...note, ...PLAIN_NOTE_FIELDS, id };
  });
  const tasks = parsed.tasks.map((task) => {
    const sourceNoteId = copyIdsById.get(task.sourceNoteId);
    return sourceNoteId === undefined ? task : { ...task, sourceNoteId };
  });
  return { ...parsed, notes, tasks };
}
