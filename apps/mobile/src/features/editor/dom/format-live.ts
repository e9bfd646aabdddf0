import type { Extension, Range } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin, type ViewUpdate } from '@codemirror/view';
import { decorateLine, listLineWidgets, type IsRangeActive } from './decorate-line';
import { codeBlocksField, listEditorLines, taskLineIdsField } from './editor-line';

interface LineRange {
  from: number;
  to: number;
}

/** Returns the one line whose formatting `update` can change, as when typing, or null when there can be more. */
function findOnlyAffectedLine({ changes, startState, state, viewportMoved }: ViewUpdate): LineRange | null {
  const line = state.doc.lineAt(state.selection.main.head);
  const ranges: LineRange[] = [state.selection.main, startState.selection.main.map(changes)];
  changes.iterChangedRanges((_oldFrom, _oldTo, from, to) => ranges.push({ from, to }));
  const isOnlyLine =
    !viewportMoved &&
    // An edit that adds or removes a line also replaces the value of codeBlocksField.
    state.field(codeBlocksField) === startState.field(codeBlocksField) &&
    state.field(taskLineIdsField) === startState.field(taskLineIdsField) &&
    ranges.every(({ from, to }) => line.from <= from && to <= line.to);
  return isOnlyLine ? line : null;
}

function decorateLines(view: EditorView, range: LineRange): Range<Decoration>[] {
  const selection = view.hasFocus && !view.state.readOnly ? view.state.selection.main : null;
  const isRangeActive: IsRangeActive = ({ from, to }) =>
    selection !== null && selection.from <= to && selection.to >= from;
  return listEditorLines(view.state, range.from, range.to).flatMap((line) =>
    decorateLine(line, isRangeActive),
  );
}

const decorationPlugin = ViewPlugin.define(
  (view) => ({
    decorations: Decoration.set(decorateLines(view, view.viewport), true),
    update(update: ViewUpdate) {
      if (update.transactions.length === 0 && !update.viewportChanged && !update.focusChanged) {
        return;
      }
      const line = findOnlyAffectedLine(update);
      if (line === null) {
        this.decorations = Decoration.set(decorateLines(view, view.viewport), true);
        return;
      }
      this.decorations = this.decorations.map(update.changes).update({
        filterFrom: line.from,
        filterTo: line.to,
        filter: () => false,
        add: decorateLines(view, line),
        sort: true,
      });
    },
  }),
  { decorations: ({ decorations }) => decorations },
);

const atomicWidgets = EditorView.atomicRanges.of(({ state, viewport }) =>
  Decoration.set(listEditorLines(state, viewport.from, viewport.to).flatMap(listLineWidgets)),
);

/**
 * Draws the Markdown as formatted text without changing it. Each line is parsed on its own, and only lines in
 * the viewport are parsed, so the cost of a keystroke does not depend on the length of the note.
 */
export const formatLive: Extension = [decorationPlugin, atomicWidgets];
