import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import type { EditorActions, LinkKind } from '../editor-protocol';
import { getEditorLineAt } from './editor-line';

/** A link is a span and never an anchor, so no text in a note can make the WebView navigate. */
export function getLinkAttributes(kind: LinkKind, target: string): Record<string, string> {
  return { role: 'link', 'data-kind': kind, 'data-target': target };
}

function findControl({ target }: Event): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>('[role=link], [role=checkbox]') : null;
}

function toggleCheckbox(view: EditorView, offset: number): boolean {
  const { prefix, contentFrom } = getEditorLineAt(view.state, offset);
  if (prefix.kind !== 'checklist') {
    return false;
  }
  const from = contentFrom - 'x] '.length;
  view.dispatch({
    changes: { from, to: from + 1, insert: prefix.isChecked ? ' ' : 'x' },
    userEvent: 'input',
  });
  return true;
}

/** Toggles checkboxes and opens links, without moving the cursor or opening the keyboard. */
export function handleTaps(openLink: EditorActions['openLink']): Extension {
  const handlers = EditorView.domEventHandlers({
    // Returning true prevents the default action, which is to focus the editor.
    mousedown: (event) => findControl(event) !== null,
    click(event, view) {
      const control = findControl(event);
      if (control === null) {
        return false;
      }
      const { kind, target } = control.dataset;
      if (target === undefined) {
        return toggleCheckbox(view, view.posAtDOM(control));
      }
      openLink(kind as LinkKind, target);
      return true;
    },
  });
  return [
    handlers,
    keymap.of([{ key: 'Mod-Enter', run: (view) => toggleCheckbox(view, view.state.selection.main.head) }]),
  ];
}
