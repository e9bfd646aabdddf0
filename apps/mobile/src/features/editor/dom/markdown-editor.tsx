'use dom';

import type { EditorView } from '@codemirror/view';
import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useRef, useState, type Ref } from 'react';
import type { EditorActions, EditorHandle } from '../editor-protocol';
import { applySettings, createEditor, type EditorSettings } from './create-editor';
import { createEditorHandle } from './create-editor-handle';
import { getContainerStyle, type EditorAppearance } from './editor-theme';

interface MarkdownEditorProps extends EditorActions, EditorSettings, EditorAppearance {
  ref: Ref<Partial<EditorHandle>>;
  dom?: DOMProps;
}

/**
 * Runs in a WebView on phones and in the page on the web. The text is not a prop: Expo resends every prop on
 * each render, and gives a restarted WebView the props of the first render.
 */
export default function MarkdownEditor({ ref, ...props }: MarkdownEditorProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<EditorView>(null);
  const propsRef = useRef(props);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    propsRef.current = props;
    if (viewRef.current !== null) {
      applySettings(viewRef.current, props);
    }
  });

  useEffect(() => {
    let isMounted = true;
    propsRef.current.loadText().then(
      (initialText) => {
        if (isMounted && containerRef.current !== null) {
          viewRef.current = createEditor(containerRef.current, initialText, () => propsRef.current);
        }
      },
      () => setHasLoadFailed(true),
    );
    return () => {
      isMounted = false;
      viewRef.current?.destroy();
      viewRef.current = null;
    };
  }, []);

  // Expo types every argument of a handle as JSONValue.
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () =>
      createEditorHandle(
        () => viewRef.current,
        () => propsRef.current,
      ) as unknown as DOMImperativeFactory,
    [],
  );

  return (
    <div ref={containerRef} style={getContainerStyle(props)}>
      {hasLoadFailed && (
        <p role="alert" style={{ margin: 16 }}>
          This note didn’t open. Go back and try again.
        </p>
      )}
    </div>
  );
}
