import type { ExternalEdit } from '@planner/core/notes/create-editor-buffer';
import { useMemo, useRef, useState } from 'react';
import type { EditorCommand, EditorHandle } from './editor-protocol';

/** On a phone, Expo's ref has the WebView's own methods, and the editor's once the WebView has loaded. */
export type EditorRefValue = Partial<EditorHandle & { requestFocus: () => void }>;

/** Controls the editor from native code. `editorKey` changes when the editor needs a new WebView. */
export function useEditorHandle() {
  const editorRef = useRef<EditorRefValue>(null);
  const [editorKey, setEditorKey] = useState(0);
  const editor = useMemo(
    () => ({
      runCommand: (command: EditorCommand) => {
        if (command === 'focus') {
          // Android sends key input to the WebView only when that view has the native focus.
          editorRef.current?.requestFocus?.();
        }
        editorRef.current?.runCommand?.(command);
      },
      makeTask: (newLineId: string) => editorRef.current?.makeTask?.(newLineId),
      applyExternalEdit: (edit: ExternalEdit) => editorRef.current?.applyExternalEdit?.(edit),
      restartEditor: () => {
        // Expo assigns the ref only while it is null.
        editorRef.current = null;
        setEditorKey((key) => key + 1);
      },
    }),
    [],
  );
  return { editor, editorRef, editorKey };
}
