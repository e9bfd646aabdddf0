import { lazy } from 'react';

// The import parsers are in a separate chunk, which start-up does not load.
export const LazyImportScreen = lazy(async () => ({
  default: (await import('./import-screen')).ImportScreen,
}));
