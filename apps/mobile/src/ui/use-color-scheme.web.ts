import { createEmitter } from '@planner/core/collections/create-emitter';
import { useSyncExternalStore } from 'react';

// Chromium drops the change event of a query whose `matches` was read first. react-native-web reads it in each
// render, which can leave part of a screen in the previous scheme.
const query = matchMedia('(prefers-color-scheme: dark)');
let isDark = query.matches;
const changes = createEmitter<void>();

query.addEventListener('change', (event) => {
  isDark = event.matches;
  changes.publish();
});

export function useColorScheme(): 'light' | 'dark' {
  return useSyncExternalStore(changes.subscribe, () => (isDark ? 'dark' : 'light'));
}
