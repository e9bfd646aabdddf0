import { lazy } from 'react';

// CodeMirror is a separate bundle, so start-up does not wait for it. The download starts now and not with
// the first note, because by then the browser can be offline.
const editorModule = import('./dom/markdown-editor');

export const MarkdownEditor = lazy(() => editorModule);
