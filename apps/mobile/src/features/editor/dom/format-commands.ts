import { startCompletion } from '@codemirror/autocomplete';
import type { Command, EditorView, KeyBinding } from '@codemirror/view';
import type { FormatCommand } from '../editor-protocol';
import { getEditorLineAt } from './editor-line';
import { indentLines, listSelectedLines, outdentLines, replacePrefixes } from './list-commands';
import { parseInlineSpans } from './parse-inline-spans';

const INLINE_MARKS = { bold: '**', italic: '*', code: '`' };
const NEXT_HEADING_MARKERS: Record<string, string> = { '# ': '## ', '## ': '### ', '### ': '' };

/** Returns the selected content of each line without outer spaces, or else the word at the cursor. */
function listRangesToWrap({ state }: EditorView): { from: number; to: number }[] {
  const selection = state.selection.main;
  if (selection.empty) {
    return [state.wordAt(selection.head) ?? selection];
  }
  return listSelectedLines(state).flatMap((line) => {
    const start = Math.max(selection.from, line.contentFrom);
    const text = state.sliceDoc(start, Math.max(start, Math.min(selection.to, line.contentTo)));
    const from = start + text.length - text.trimStart().length;
    return text.trim() === '' ? [] : [{ from, to: from + text.trim().length }];
  });
}

function wrapSelection(view: EditorView, mark: string): void {
  const ranges = listRangesToWrap(view);
  const changes = view.state.changes(
    ranges.flatMap(({ from, to }) => [
      { from, insert: mark },
      { from: to, insert: mark },
    ]),
  );
  const { from, to, empty } = view.state.selection.main;
  const selection = empty
    ? { anchor: from + mark.length }
    : { anchor: changes.mapPos(from, 1), head: changes.mapPos(to, -1) };
  view.dispatch({ changes, selection, userEvent: 'input' });
}

function toggleInlineStyle(view: EditorView, style: keyof typeof INLINE_MARKS): boolean {
  const { from, to, empty } = view.state.selection.main;
  const line = getEditorLineAt(view.state, from);
  const span = parseInlineSpans(line.content, line.contentFrom).find(
    (candidate) => candidate.style === style && candidate.from <= from && to <= candidate.to,
  );
  const mark = INLINE_MARKS[style];
  const emptyPair = { from: Math.max(0, from - mark.length), to: to + mark.length };
  if (empty && span !== undefined && from === span.marks.at(-1)?.from) {
    // At the end of the styled text, the button ends the style, as it does in a word processor.
    view.dispatch({ selection: { anchor: span.to } });
  } else if (span !== undefined) {
    view.dispatch({ changes: span.marks, userEvent: 'delete' });
  } else if (empty && view.state.sliceDoc(emptyPair.from, emptyPair.to) === mark + mark) {
    view.dispatch({ changes: emptyPair, userEvent: 'delete' });
  } else {
    wrapSelection(view, mark);
  }
  return true;
}

function toggleList(view: EditorView, kind: 'bullet' | 'numbered' | 'checklist'): boolean {
  const isActive = listSelectedLines(view.state).every(({ prefix }) => prefix.kind === kind);
  return replacePrefixes(view, ({ prefix }, index) => {
    const markers = {
      bullet: '- ',
      numbered: `${index + 1}. `,
      checklist: prefix.isChecked ? '- [x] ' : '- [ ] ',
    };
    return isActive ? prefix.quote : prefix.quote + prefix.indent + markers[kind];
  });
}

function toggleQuote(view: EditorView): boolean {
  const isActive = listSelectedLines(view.state).every(({ prefix }) => prefix.quote !== '');
  return replacePrefixes(view, ({ prefix }) => (isActive ? '' : '> ') + prefix.indent + prefix.marker);
}

function cycleHeading(view: EditorView): boolean {
  return replacePrefixes(view, ({ prefix }) => prefix.quote + (NEXT_HEADING_MARKERS[prefix.marker] ?? '# '));
}

/** Inserts `trigger` before the selection, as a new word, and opens the completion list. */
function startReference(view: EditorView, trigger: string): boolean {
  const { from, to } = view.state.selection.main;
  const insert = view.state.sliceDoc(Math.max(0, from - 1), from).trim() === '' ? trigger : ` ${trigger}`;
  view.dispatch({ changes: { from, insert }, selection: { anchor: to + insert.length }, userEvent: 'input' });
  return startCompletion(view);
}

export const FORMAT_COMMANDS: Record<FormatCommand, Command> = {
  heading: cycleHeading,
  bold: (view) => toggleInlineStyle(view, 'bold'),
  italic: (view) => toggleInlineStyle(view, 'italic'),
  code: (view) => toggleInlineStyle(view, 'code'),
  bullet: (view) => toggleList(view, 'bullet'),
  numbered: (view) => toggleList(view, 'numbered'),
  checklist: (view) => toggleList(view, 'checklist'),
  quote: toggleQuote,
  indent: indentLines,
  outdent: outdentLines,
  tag: (view) => startReference(view, '#'),
  link: (view) => startReference(view, '[['),
};

export const formatKeymap: KeyBinding[] = [
  { key: 'Mod-b', run: FORMAT_COMMANDS.bold },
  { key: 'Mod-i', run: FORMAT_COMMANDS.italic },
];
