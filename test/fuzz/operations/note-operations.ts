import { ensureEventNote } from '@planner/core/calendar/notes/event-notes';
import { createNote } from '@planner/core/notes/create-note';
import { saveNoteBody, saveNoteTitle } from '@planner/core/notes/edit-note';
import { createLineTask } from '@planner/core/notes/line-tasks';
import { deleteNote, restoreNote, setNoteArchived } from '@planner/core/notes/note-status';
import { defineRowOperation } from './define-row-operation.ts';
import { editText } from './edit-text.ts';

export const noteOperations = {
  createNote: (client, { model }) =>
    createNote(client, {
      title: model.createWord(),
      bodyMarkdown: `${model.createWord()}\n${model.createWord()}`,
    }),
  editNote: defineRowOperation('notes', (client, note, input) =>
    saveNoteBody(client, {
      id: note.id,
      baseText: note.bodyMarkdown,
      text: editText(note.bodyMarkdown, input),
    }),
  ),
  // Titles are last-write-wins, so the model does not expect the new one to survive.
  renameNote: defineRowOperation('notes', (client, note, { model, lineIndex }) => {
    model.deleteWords(note.title);
    return saveNoteTitle(client, { id: note.id, title: `Title ${lineIndex}` });
  }),
  openEventNote: (client) =>
    ensureEventNote(client, {
      eventKey: 'dentist',
      seriesKey: null,
      title: 'Dentist',
      start: '2027-03-08T10:00:00.000Z',
    }),
  makeTaskFromLine: defineRowOperation('notes', (client, { id }, { lineIndex }) =>
    createLineTask(client, {
      noteId: id,
      lineId: `line0${lineIndex}`,
      lineText: 'Call tomorrow',
      locale: 'en-US',
    }),
  ),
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
