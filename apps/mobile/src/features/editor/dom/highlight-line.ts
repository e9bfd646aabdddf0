import { StateField, type Extension } from '@codemirror/state';
import { Decoration, EditorView } from '@codemirror/view';

const highlight = Decoration.line({ attributes: { 'aria-current': 'location' } });

/** Highlights the line at `initialOffset` until the user moves the cursor or types. */
export function highlightLine(initialOffset: number | null): Extension {
  const offsetField = StateField.define<number | null>({
    create: () => initialOffset,
    update: (offset, transaction) =>
      offset === null || transaction.isUserEvent('select') || transaction.isUserEvent('input')
        ? null
        : transaction.changes.mapPos(offset, 1),
  });
  const decorations = EditorView.decorations.compute([offsetField, 'doc'], (state) => {
    const offset = state.field(offsetField);
    return offset === null ? Decoration.none : Decoration.set(highlight.range(state.doc.lineAt(offset).from));
  });
  return [offsetField, decorations];
}
