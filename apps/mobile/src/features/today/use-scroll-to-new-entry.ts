import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { DayItem } from './build-day-items';

/** Returns a function that makes the list reveal the last log entry once the next entry is in `items`. */
export function useScrollToNewEntry(listRef: RefObject<FlashListRef<DayItem> | null>, items: DayItem[]) {
  const isRequestedRef = useRef(false);
  const lastEntryIndex = items.map((item) => item.type).lastIndexOf('logEntry');

  useEffect(() => {
    if (isRequestedRef.current && lastEntryIndex >= 0) {
      isRequestedRef.current = false;
      void listRef.current?.scrollToIndex({ index: lastEntryIndex, viewPosition: 0.9, animated: true });
    }
  }, [lastEntryIndex, listRef]);

  return () => {
    isRequestedRef.current = true;
  };
}
