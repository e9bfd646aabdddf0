import { lazy, useState, type ComponentProps } from 'react';
import type DomEditor from './dom/markdown-editor';

let loadedEditor: typeof DomEditor | undefined;

// CodeMirror is a separate bundle, so start-up does not wait for it. The download starts now and not with
// the first note, because by then the browser can be offline.
const editorModule = import('./dom/markdown-editor').then((module) => {
  loadedEditor = module.default;
  return module;
});

const LazyEditor = lazy(() => editorModule);

export function MarkdownEditor(props: ComponentProps<typeof DomEditor>) {
  // `lazy` suspends even when its module has loaded, and React then keeps the fallback for 300 ms.
  const [Editor] = useState(() => loadedEditor ?? LazyEditor);
  return <Editor {...props} />;
}
