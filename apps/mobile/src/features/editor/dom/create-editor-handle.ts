import { redo, undo } from '@codemirror/commands';
import type { EditorView } from '@codemirror/view';
import type { EditorActions, EditorCommand, EditorHandle } from '../editor-protocol';
import { FORMAT_COMMANDS } from './format-commands';
import { applyExternalEdit } from './report-edits';
import { makeTask } from './task-lines';

const EDIT_COMMANDS = { ...FORMAT_COMMANDS, undo, redo };

function runCommand(view: EditorView, command: EditorCommand): void {
  if (command === 'blur') {
    view.contentDOM.blur();
    return;
  }
  // In a browser, pressing a toolbar button has taken the focus.
  view.focus();
  if (command !== 'focus') {
    EDIT_COMMANDS[command](view);
  }
}

/** Each method does nothing while `getView` returns null, which is until the text has loaded. */
export function createEditorHandle(
  getView: () => EditorView | null,
  getActions: () => EditorActions,
): EditorHandle {
  function bindView<Argument>(method: (view: EditorView, argument: Argument) => void) {
    return (argument: Argument) => {
      const view = getView();
      if (view !== null) {
        method(view, argument);
      }
    };
  }
  return {
    runCommand: bindView(runCommand),
    applyExternalEdit: bindView(applyExternalEdit),
    makeTask: bindView((view, newLineId) => void makeTask(view, newLineId, getActions().createTask)),
  };
}
