import type { CoreContext } from '../core-context.ts';
import { insertEntities, type NewEntity } from '../database/write-entities.ts';
import type { Instant } from '../time/time-zone.ts';
import { getNote } from './get-note.ts';
import type { Note, NoteFields } from './note.ts';

export type NoteInput = Partial<NewEntity<'notes'>>;

export function buildDefaultNoteFields(now: Instant): NoteFields {
  return {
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
  };
}

/** Returns `input` with a default in every missing field. */
export function buildNote({ clock, createId }: CoreContext, input: NoteInput): NewEntity<'notes'> {
  return { id: input.id ?? createId(), ...buildDefaultNoteFields(clock.getNow().toISOString()), ...input };
}

export async function createNote(context: CoreContext, input: NoteInput): Promise<Note> {
  const note = buildNote(context, input);
  await insertEntities(context, 'notes', [note]);
  return getNote(context, note.id);
}
