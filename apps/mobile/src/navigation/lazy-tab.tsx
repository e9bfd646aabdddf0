import { useIsFocused } from 'expo-router';
import { useState, type PropsWithChildren } from 'react';

/** Mounts `children` when the tab is first focused. Native tabs render every tab at start-up. */
export function LazyTab({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  return hasBeenFocused ? children : null;
}
