import { EditorSelection, StateField, Transaction, type Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { EditorEdit, ExternalEdit } from '@planner/core/notes/create-editor-buffer';
import type { TextChange } from '@planner/core/notes/text-changes';

// The editor's side of the protocol that createEditorBuffer describes.

const revisionField = StateField.define<number>({
  create: () => 0,
  update: (revision, transaction) => (transaction.docChanged ? revision + 1 : revision),
});

function toEditorEdit(transaction: Transaction): EditorEdit {
  const changes: TextChange[] = [];
  transaction.changes.iterChanges((from, to, _newFrom, _newTo, text) => {
    changes.push({ from, to, insert: text.toString() });
  });
  return { changes, isExternal: transaction.annotation(Transaction.remote) ?? false };
}

/** Reports each edit at once, also during an IME composition, so the WebView holds no unreported text. */
export function reportEdits(initialRevision: number, onEdit: (edit: EditorEdit) => void): Extension {
  return [
    revisionField.init(() => initialRevision),
    EditorView.updateListener.of(({ transactions }) => {
      for (const transaction of transactions.filter(({ docChanged }) => docChanged)) {
        onEdit(toEditorEdit(transaction));
      }
    }),
  ];
}

export function applyExternalEdit(view: EditorView, edit: ExternalEdit): void {
  const { state } = view;
  if (edit.revision !== state.field(revisionField)) {
    return;
  }
  const changes = state.changes(edit.changes);
  const { head, empty } = state.selection.main;
  // A cursor at the start of a line stays with that line when other lines are inserted there.
  const isAtLineStart = empty && head === state.doc.lineAt(head).from;
  view.dispatch({
    changes,
    selection: isAtLineStart ? EditorSelection.cursor(changes.mapPos(head, 1)) : undefined,
    annotations: [Transaction.remote.of(true), Transaction.addToHistory.of(false)],
    filter: false,
  });
}
