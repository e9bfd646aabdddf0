import { EditorState, Prec } from '@codemirror/state';
import { keymap, type EditorView } from '@codemirror/view';
import { getEditorLineAt } from './editor-line';

const clampCursor = EditorState.transactionFilter.of((transaction) => {
  const { head, empty } = transaction.newSelection.main;
  if (!empty) {
    return transaction;
  }
  const line = getEditorLineAt(transaction.state, head);
  const anchor = Math.min(Math.max(head, line.isListItem ? line.contentFrom : line.from), line.contentTo);
  return anchor === head ? transaction : [transaction, { selection: { anchor }, sequential: true }];
});

/** Moves to the adjacent line from an end of the content, where clampCursor would undo a one-step move. */
function moveToAdjacentLine(view: EditorView, isForward: boolean): boolean {
  const { state } = view;
  const { head, empty } = state.selection.main;
  const line = getEditorLineAt(state, head);
  const isAtWidget = isForward
    ? line.lineId !== null && head === line.contentTo
    : line.isListItem && head === line.contentFrom;
  if (!empty || !isAtWidget) {
    return false;
  }
  const anchor = isForward ? Math.min(line.to + 1, state.doc.length) : Math.max(line.from - 1, 0);
  view.dispatch({ selection: { anchor }, scrollIntoView: true, userEvent: 'select' });
  return true;
}

/** Keeps the cursor after a list marker and before a link glyph, where typed text breaks neither. */
export const keepCursorInContent = [
  clampCursor,
  Prec.high(
    keymap.of([
      { key: 'ArrowLeft', run: (view) => moveToAdjacentLine(view, false) },
      { key: 'ArrowRight', run: (view) => moveToAdjacentLine(view, true) },
    ]),
  ),
];
