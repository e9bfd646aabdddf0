import { updateEntity } from '@planner/core/database/write-entities';
import { createNote } from '@planner/core/notes/create-note';
import { deleteNote, restoreNote, setNoteArchived } from '@planner/core/notes/note-status';
import { defineRowOperation, editText } from './operation-helpers.ts';

export const noteOperations = {
  createNote: (client, { model }) =>
    createNote(client, {
      title: model.createWord(),
      bodyMarkdown: `${model.createWord()}\n${model.createWord()}`,
    }),
  editNote: defineRowOperation('notes', (client, note, input) =>
    updateEntity(client, 'notes', note.id, { bodyMarkdown: editText(note.bodyMarkdown, input) }),
  ),
  // Titles are last-write-wins, so the model does not expect the new one to survive.
  renameNote: defineRowOperation('notes', (client, note, { model, lineIndex }) => {
    model.deleteWords(note.title);
    return updateEntity(client, 'notes', note.id, { title: `Title ${lineIndex}` });
  }),
  archiveNote: defineRowOperation('notes', (client, { id, archived }) =>
    setNoteArchived(client, { id, archived: !archived }),
  ),
  deleteNote: defineRowOperation('notes', (client, { id }) => deleteNote(client, id)),
  restoreNote: defineRowOperation(
    'notes',
    (client, { id }) => restoreNote(client, id),
    (note) => note.deletedAt !== null,
  ),
};
