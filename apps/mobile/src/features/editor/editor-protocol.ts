import type { EditorEdit, EditorText, ExternalEdit } from '@planner/core/notes/create-editor-buffer';

// Every argument and result here crosses the WebView bridge as JSON.

export type FormatCommand =
  | 'heading'
  | 'bold'
  | 'italic'
  | 'code'
  | 'bullet'
  | 'numbered'
  | 'checklist'
  | 'quote'
  | 'indent'
  | 'outdent'
  | 'tag'
  | 'link';

export type EditorCommand = FormatCommand | 'undo' | 'redo' | 'focus' | 'blur';

/** What the app can ask of the editor. */
export interface EditorHandle {
  runCommand: (command: EditorCommand) => void;
  /** Makes a task from the cursor's line. `newLineId` is used when the line has no id yet. */
  makeTask: (newLineId: string) => void;
  applyExternalEdit: (edit: ExternalEdit) => void;
}

export type LinkKind = 'url' | 'note' | 'task';

export interface InitialText extends EditorText {
  /** An offset in the line to scroll to and highlight. */
  targetOffset: number | null;
}

/** What the editor can ask of the app. */
export interface EditorActions {
  loadText: () => Promise<InitialText>;
  /** Returns false when no task was created. */
  createTask: (lineId: string, lineText: string) => Promise<boolean>;
  suggestTitles: (text: string) => Promise<string[]>;
  listTags: () => Promise<string[]>;
  /** `target` is a URL, a note title or a line id. */
  openLink: (kind: LinkKind, target: string) => void;
  onEdit: (edit: EditorEdit) => void;
  onFocus: () => void;
  onOversizedEdit: () => void;
}
