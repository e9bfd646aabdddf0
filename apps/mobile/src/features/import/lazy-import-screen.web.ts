import { createElement, lazy } from 'react';

// The import parsers are in a separate chunk, which start-up does not load.
const ImportScreen = lazy(async () => ({ default: (await import('./import-screen')).ImportScreen }));

/** The router wraps each route in `lazy`, and a lazy component cannot resolve to another one. */
export function LazyImportScreen() {
  return createElement(ImportScreen);
}
