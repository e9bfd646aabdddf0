import type { CoreContext } from '../core-context.ts';
import { runTransaction } from '../database/run-transaction.ts';
import { updateEntity } from '../database/write-entities.ts';
import { mergeLines } from '../sync/merge-lines.ts';
import { isTextOversized } from '../sync/validate-fields.ts';
import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import { sanitizeText } from '../text/sanitize-text.ts';
import { createNote } from './create-note.ts';
import { findNote } from './get-note.ts';
import { updateLineTasks } from './line-tasks.ts';
import { deleteNote } from './note-status.ts';
import type { Note } from './note.ts';

/** A new note has no row until its first edit, which creates it with `kind`. */
type NoteTarget = Pick<Note, 'id'> & Partial<Pick<Note, 'kind'>>;

export function saveNoteTitle(context: CoreContext, edit: NoteTarget & { title: string }): Promise<void> {
  const { id, kind = 'plain' } = edit;
  const title = collapseWhitespace(edit.title);
  return runTransaction(context, async (transaction) => {
    const note = await findNote(transaction, id);
    if (note === null) {
      await createNote(transaction, { id, kind, title });
    } else if (note.title !== title) {
      await updateEntity(transaction, 'notes', id, { title, editedAt: context.clock.getNow().toISOString() });
    }
  });
}

/** When the texts cannot be merged into one note, the stored one is kept as a conflict copy. */
async function mergeBody(
  transaction: CoreContext,
  note: Note,
  baseText: string,
  text: string,
): Promise<string> {
  const mergedText = mergeLines(baseText, text, note.bodyMarkdown);
  if (mergedText === text || (mergedText !== null && !isTextOversized(mergedText))) {
    return mergedText;
  }
  await createNote(transaction, { title: `${note.title} (conflict copy)`, bodyMarkdown: note.bodyMarkdown });
  return text;
}

/** Applies the edit from `baseText` to `text` to whatever body is stored, and returns the new body. */
export function saveNoteBody(
  context: CoreContext,
  edit: NoteTarget & { baseText: string; text: string },
): Promise<string> {
  const { id, kind = 'plain' } = edit;
  // The stored body is sanitized, so an unsanitized base would differ from it without having been edited.
  const baseText = sanitizeText(edit.baseText);
  const text = sanitizeText(edit.text);
  return runTransaction(context, async (transaction) => {
    const note = await findNote(transaction, id);
    if (note === null) {
      await createNote(transaction, { id, kind, bodyMarkdown: text });
      return text;
    }
    const bodyMarkdown = await mergeBody(transaction, note, baseText, text);
    if (bodyMarkdown !== note.bodyMarkdown) {
      const editedAt = context.clock.getNow().toISOString();
      await updateEntity(transaction, 'notes', id, { bodyMarkdown, editedAt });
      await updateLineTasks(transaction, note, bodyMarkdown);
    }
    return bodyMarkdown;
  });
}

export function deleteNoteIfEmpty(context: CoreContext, id: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const note = await findNote(transaction, id);
    if (note !== null && !note.deleted && note.title === '' && note.bodyMarkdown.trim() === '') {
      await deleteNote(transaction, id);
    }
  });
}
