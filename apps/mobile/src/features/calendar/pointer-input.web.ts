import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

// A scroll container ignores the touch-action of its ancestors.
export const VERTICAL_SCROLL_STYLE = { touchAction: 'pan-y' };

export function hasMouse(): boolean {
  return window.matchMedia('(pointer: fine)').matches;
}

export function useTouchScrollLock(isLocked: boolean): void {
  const isLockedRef = useRef(isLocked);
  useEffect(() => {
    isLockedRef.current = isLocked;
  }, [isLocked]);

  // A touch can be cancelled only by a listener that existed when it started.
  useFocusEffect(
    useCallback(() => {
      function cancelScroll(event: TouchEvent): void {
        if (isLockedRef.current) {
          event.preventDefault();
        }
      }
      document.addEventListener('touchmove', cancelScroll, { passive: false });
      return () => document.removeEventListener('touchmove', cancelScroll);
    }, []),
  );
}
