import type { CoreContext } from '../core-context.ts';
import { insertEntities, type NewEntity } from '../database/write-entities.ts';
import { getNote } from './get-note.ts';
import type { Note } from './note.ts';

export type NoteInput = Partial<NewEntity<'notes'>>;

/** Returns `input` with a default in every missing field. */
export function buildNote({ clock, createId }: CoreContext, input: NoteInput): NewEntity<'notes'> {
  const now = clock.getNow().toISOString();
  return {
    id: input.id ?? createId(),
    title: '',
    bodyMarkdown: '',
    tags: [],
    kind: 'plain',
    eventKey: null,
    eventTitle: null,
    eventStart: null,
    logDate: null,
    archived: false,
    importKey: null,
    createdAt: now,
    editedAt: now,
    deleted: false,
    deletedAt: null,
    ...input,
  };
}

export async function createNote(context: CoreContext, input: NoteInput): Promise<Note> {
  const note = buildNote(context, input);
  await insertEntities(context, 'notes', [note]);
  return getNote(context, note.id);
}
