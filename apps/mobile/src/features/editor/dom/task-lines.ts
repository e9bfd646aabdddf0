import { EditorState, Transaction, type ChangeSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { formatLineId, getLineId, removeLineIds } from '@planner/core/notes/markdown/line-id';
import type { EditorActions } from '../editor-protocol';
import { addTaskLineIds, getEditorLineAt, taskLineIdsField, type EditorLine } from './editor-line';

/** Returns the changes that put the id of `line` back at the end of the line on which its content starts. */
function moveLineId({ changes, newDoc, startState }: Transaction, line: EditorLine): ChangeSpec[] {
  const from = changes.mapPos(line.contentTo, 1);
  const to = changes.mapPos(line.to, -1);
  const idText = startState.sliceDoc(line.contentTo, line.to);
  const lineEnd = newDoc.lineAt(changes.mapPos(line.contentFrom, 1)).to;
  if (line.lineId === null || to === lineEnd || newDoc.sliceString(from, to) !== idText) {
    return [];
  }
  return [
    { from, to },
    { from: lineEnd, insert: idText },
  ];
}

/** Keeps a line linked to its task when an edit splits the line or joins the next one to it. */
export const keepLineIds = EditorState.transactionFilter.of((transaction) => {
  const editedLines = new Map<number, EditorLine>();
  transaction.changes.iterChangedRanges((from) => {
    const line = getEditorLineAt(transaction.startState, from);
    editedLines.set(line.from, line);
  });
  const changes = [...editedLines.values()].flatMap((line) => moveLineId(transaction, line));
  return changes.length === 0 ? transaction : [transaction, { changes, sequential: true }];
});

/** A task has one line, so a pasted line keeps its link when it was cut, and not when it was copied. */
export function removeDuplicateLineIds(pastedText: string, state: EditorState): string {
  const { from, to } = state.selection.main;
  const remainingText = state.sliceDoc(0, from) + state.sliceDoc(to);
  const isDuplicate = (lineId: string | null) =>
    lineId !== null &&
    state.field(taskLineIdsField).has(lineId) &&
    remainingText.includes(formatLineId(lineId));
  return pastedText
    .split('\n')
    .map((line) => (isDuplicate(getLineId(line)) ? removeLineIds(line) : line))
    .join('\n');
}

// Undo does not delete the task, so it must not remove the link.
const annotations = Transaction.addToHistory.of(false);

/** Adds the id before the task exists, so that it follows its line while the user keeps typing. */
export async function makeTask(
  view: EditorView,
  newLineId: string,
  createTask: EditorActions['createTask'],
): Promise<void> {
  view.focus();
  const line = getEditorLineAt(view.state, view.state.selection.main.head);
  const lineText = view.state.sliceDoc(line.from, line.contentTo);
  const insert = formatLineId(newLineId);
  if (line.lineId === null) {
    view.dispatch({
      changes: { from: line.to, insert },
      effects: addTaskLineIds.of([newLineId]),
      scrollIntoView: true,
      annotations,
    });
  }
  const isCreated = await createTask(line.lineId ?? newLineId, lineText);
  const from = isCreated ? -1 : view.state.doc.toString().indexOf(insert);
  if (from !== -1) {
    view.dispatch({ changes: { from, to: from + insert.length }, annotations });
  }
}
