import { history, historyKeymap, standardKeymap } from '@codemirror/commands';
import { Compartment, EditorState } from '@codemirror/state';
import { EditorView, keymap, placeholder, ViewPlugin } from '@codemirror/view';
import type { EditorActions, InitialText } from '../editor-protocol';
import { completeLinksAndTags } from './complete-links-and-tags';
import { keepCursorInContent } from './keep-cursor-in-content';
import { addTaskLineIds, codeBlocksField, taskLineIdsField } from './editor-line';
import { editorTheme } from './editor-theme';
import { formatKeymap } from './format-commands';
import { handleTaps } from './handle-taps';
import { highlightLine } from './highlight-line';
import { limitSize } from './limit-size';
import { listKeymap } from './list-commands';
import { formatLive } from './format-live';
import { keepLineIds, removeDuplicateLineIds } from './task-lines';
import { reportEdits } from './report-edits';

// With the EditContext API, Android keyboards lose the cursor and duplicate predicted words.
Object.assign(EditorView, { EDIT_CONTEXT: false });

export interface EditorSettings {
  isReadOnly: boolean;
  maxBytes: number;
  taskLineIds: string[];
}

const readOnlyCompartment = new Compartment();

function configureReadOnly(isReadOnly: boolean) {
  return [
    EditorState.readOnly.of(isReadOnly),
    EditorView.editable.of(!isReadOnly),
    EditorState.changeFilter.of(() => !isReadOnly),
  ];
}

// The editor shrinks when the keyboard opens, which can hide the line that was just tapped.
const revealCursorOnResize = ViewPlugin.define((view) => {
  const observer = new ResizeObserver(() => {
    if (view.hasFocus) {
      view.dispatch({ scrollIntoView: true });
    }
  });
  observer.observe(view.dom);
  return { destroy: () => observer.disconnect() };
});

const TOAST_HEIGHT = 88;

const keepCursorAboveToast = EditorView.scrollMargins.of((view) => ({
  bottom: Math.min(TOAST_HEIGHT, view.dom.clientHeight / 3),
}));

/** `getProps` returns the current props, because Expo replaces the action functions on each render. */
export function createEditor(
  parent: HTMLElement,
  { text, revision, targetOffset }: InitialText,
  getProps: () => EditorActions & EditorSettings,
): EditorView {
  const { isReadOnly, maxBytes, taskLineIds } = getProps();
  return new EditorView({
    parent,
    doc: text,
    selection: { anchor: targetOffset ?? 0 },
    scrollTo: targetOffset === null ? undefined : EditorView.scrollIntoView(targetOffset, { y: 'center' }),
    extensions: [
      // Keeps any carriage return, so that offsets here are offsets in the stored text.
      EditorState.lineSeparator.of('\n'),
      EditorView.clipboardInputFilter.of((pastedText) => pastedText.replace(/\r\n?/g, '\n')),
      EditorView.clipboardInputFilter.of(removeDuplicateLineIds),
      EditorView.lineWrapping,
      EditorView.perLineTextDirection.of(true),
      EditorView.contentAttributes.of({
        'aria-label': 'Note text',
        autocapitalize: 'sentences',
        autocorrect: 'on',
        spellcheck: 'true',
        tabindex: '0',
      }),
      EditorView.domEventObservers({ focus: () => getProps().onFocus() }),
      readOnlyCompartment.of(configureReadOnly(isReadOnly)),
      history(),
      keymap.of([...listKeymap, ...formatKeymap, ...historyKeymap, ...standardKeymap]),
      placeholder('Start writing…'),
      editorTheme,
      revealCursorOnResize,
      keepCursorAboveToast,
      codeBlocksField,
      taskLineIdsField.init(() => new Set(taskLineIds)),
      formatLive,
      highlightLine(targetOffset),
      // Transaction filters run from last to first.
      limitSize(maxBytes, () => getProps().onOversizedEdit()),
      keepCursorInContent,
      keepLineIds,
      handleTaps((kind, target) => getProps().openLink(kind, target)),
      completeLinksAndTags(getProps),
      reportEdits(revision, (edit) => getProps().onEdit(edit)),
    ],
  });
}

/** Applies the settings that can change while a note is open. */
export function applySettings(view: EditorView, { isReadOnly, taskLineIds }: EditorSettings): void {
  if (view.state.readOnly !== isReadOnly) {
    view.dispatch({ effects: readOnlyCompartment.reconfigure(configureReadOnly(isReadOnly)) });
  }
  if (taskLineIds.some((lineId) => !view.state.field(taskLineIdsField).has(lineId))) {
    view.dispatch({ effects: addTaskLineIds.of(taskLineIds) });
  }
}
