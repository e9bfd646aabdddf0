import { lazy, useDeferredValue, type ComponentProps } from 'react';

// CodeMirror is a separate bundle, so start-up does not wait for it. The service worker caches it.
const LazyEditor = lazy(() => import('./dom/markdown-editor'));

export function MarkdownEditor(props: ComponentProps<typeof LazyEditor>) {
  // A deferred render suspends without showing the fallback, which React would keep for 300 ms.
  const isMounted = useDeferredValue(true, false);
  return isMounted && <LazyEditor {...props} />;
}
