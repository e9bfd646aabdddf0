import { insertNewlineKeepIndent } from '@codemirror/commands';
import type { ChangeSpec, EditorState } from '@codemirror/state';
import type { EditorView, KeyBinding } from '@codemirror/view';
import { getEditorLineAt, listEditorLines, type EditorLine } from './editor-line';

// Four columns nest an item under both "- " and "10. " in any Markdown reader.
const INDENT = '    ';
const LAST_INDENT_PATTERN = /(\t| {1,4})$/;

export function listSelectedLines(state: EditorState): EditorLine[] {
  const { from, to } = state.selection.main;
  // A selection that ends at the start of a line does not include that line.
  return listEditorLines(state, from, Math.max(from, to - 1));
}

/** Replaces the prefix of each selected line. The selection stays with the content. */
export function replacePrefixes(
  view: EditorView,
  getPrefix: (line: EditorLine, index: number) => string,
): boolean {
  const { state } = view;
  const changes = state.changes(
    listSelectedLines(state).map((line, index) => ({
      from: line.from,
      to: line.contentFrom,
      insert: getPrefix(line, index),
    })),
  );
  view.dispatch({
    changes,
    selection: state.selection.map(changes, 1),
    scrollIntoView: true,
    userEvent: 'input',
  });
  return true;
}

export function indentLines(view: EditorView): boolean {
  return replacePrefixes(view, ({ prefix }) => prefix.quote + prefix.indent + INDENT + prefix.marker);
}

export function outdentLines(view: EditorView): boolean {
  return replacePrefixes(
    view,
    ({ prefix }) => prefix.quote + prefix.indent.replace(LAST_INDENT_PATTERN, '') + prefix.marker,
  );
}

/** Removes one level of markup: an indent, or else the list marker, or else the quote. */
function removePrefixLevel(view: EditorView, { prefix }: EditorLine): boolean {
  if (prefix.indent !== '') {
    return outdentLines(view);
  }
  return replacePrefixes(view, () => (prefix.marker === '' ? '' : prefix.quote));
}

/** Returns the changes that make room for a new item after `line` in a list with consecutive numbers. */
function renumberFollowingItems(state: EditorState, line: EditorLine): ChangeSpec[] {
  const changes = [];
  let expectedNumber = parseInt(line.prefix.marker, 10) + 1;
  let item = line;
  while (item.to < state.doc.length) {
    item = getEditorLineAt(state, item.to + 1);
    const { indent, marker } = item.prefix;
    if (indent.length > line.prefix.indent.length) {
      continue;
    }
    if (indent !== line.prefix.indent || parseInt(marker, 10) !== expectedNumber) {
      break;
    }
    expectedNumber++;
    const insert = marker.replace(/\d+/, String(expectedNumber));
    changes.push({ from: item.contentFrom - marker.length, to: item.contentFrom, insert });
  }
  return changes;
}

/** Returns the cursor's line when it is a list item or a quote and nothing is selected. */
function findMarkedLine({ state }: EditorView): EditorLine | null {
  const { head, empty } = state.selection.main;
  const line = getEditorLineAt(state, head);
  return empty && head >= line.contentFrom && (line.isListItem || line.prefix.quote !== '') ? line : null;
}

function continueList(view: EditorView): boolean {
  const line = findMarkedLine(view);
  if (line === null) {
    return insertNewlineKeepIndent(view);
  }
  if (line.content.trim() === '') {
    return removePrefixLevel(view, line);
  }
  const { head } = view.state.selection.main;
  const { quote, indent, marker } = line.prefix;
  const nextMarker = line.isListItem ? marker.replace(/\d+/, (number) => String(Number(number) + 1)) : '';
  const uncheckMarker = (text: string) => text.replace(/x/i, ' ');
  // At the start of the content, the item moves down with its checked state.
  const [from, insert] =
    head === line.contentFrom
      ? [head - marker.length, `${uncheckMarker(marker)}\n${quote}${indent}${nextMarker}`]
      : [head, `\n${quote}${indent}${uncheckMarker(nextMarker)}`];
  view.dispatch({
    changes: [{ from, to: head, insert }, renumberFollowingItems(view.state, line)],
    selection: { anchor: from + insert.length },
    scrollIntoView: true,
    userEvent: 'input',
  });
  return true;
}

function deleteMarkupBackward(view: EditorView): boolean {
  const line = findMarkedLine(view);
  return (
    line !== null && view.state.selection.main.head === line.contentFrom && removePrefixLevel(view, line)
  );
}

/** Without this, Backspace on an emptied line would move its link glyph to the line above. */
function deleteLoneLineId(view: EditorView): boolean {
  const { head, empty } = view.state.selection.main;
  const { from, to, contentTo, lineId } = getEditorLineAt(view.state, head);
  if (!empty || lineId === null || contentTo !== from) {
    return false;
  }
  view.dispatch({ changes: { from, to }, userEvent: 'delete' });
  return true;
}

export const listKeymap: KeyBinding[] = [
  { key: 'Enter', run: continueList, shift: insertNewlineKeepIndent },
  { key: 'Backspace', run: (view) => deleteMarkupBackward(view) || deleteLoneLineId(view) },
  // Outside a list, Tab moves the focus.
  {
    key: 'Tab',
    run: (view) => findMarkedLine(view) !== null && indentLines(view),
    shift: (view) => findMarkedLine(view) !== null && outdentLines(view),
  },
];
