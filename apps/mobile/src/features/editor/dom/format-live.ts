import type { Extension } from '@codemirror/state';
import { Decoration, EditorView, ViewPlugin, type DecorationSet, type ViewUpdate } from '@codemirror/view';
import { decorateLine, listLineWidgets, type IsRangeActive } from './decorate-line';
import { listEditorLines } from './editor-line';

function listViewportLines({ state, viewport }: EditorView) {
  return listEditorLines(state, viewport.from, viewport.to);
}

function decorateViewport(view: EditorView, targetLineId: string | null): DecorationSet {
  const selection = view.hasFocus && !view.state.readOnly ? view.state.selection.main : null;
  const isRangeActive: IsRangeActive = ({ from, to }) =>
    selection !== null && selection.from <= to && selection.to >= from;
  const decorations = listViewportLines(view).flatMap((line) =>
    decorateLine(line, isRangeActive, line.lineId !== null && line.lineId === targetLineId),
  );
  return Decoration.set(decorations, true);
}

/**
 * Draws the Markdown as formatted text without changing it. Each line is parsed on its own, and only lines in
 * the viewport are parsed, so the cost of a keystroke does not depend on the length of the note.
 */
export function formatLive(targetLineId: string | null): Extension {
  const plugin = ViewPlugin.define(
    (view) => ({
      decorations: decorateViewport(view, targetLineId),
      update({ transactions, viewportChanged, focusChanged }: ViewUpdate) {
        if (transactions.length > 0 || viewportChanged || focusChanged) {
          this.decorations = decorateViewport(view, targetLineId);
        }
      },
    }),
    { decorations: ({ decorations }) => decorations },
  );
  const atomicWidgets = EditorView.atomicRanges.of((view) =>
    Decoration.set(listViewportLines(view).flatMap(listLineWidgets)),
  );
  return [plugin, atomicWidgets];
}
