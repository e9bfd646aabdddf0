import { useState } from 'react';

const PAGE_SIZE = 50;

/** Returns the number of results to load. It starts at one page again whenever `listKey` changes. */
export function useResultLimit(listKey: string) {
  const [state, setState] = useState({ listKey, limit: PAGE_SIZE });
  const limit = state.listKey === listKey ? state.limit : PAGE_SIZE;

  function raiseLimit(loadedCount: number): void {
    if (loadedCount >= limit) {
      setState({ listKey, limit: 2 * limit });
    }
  }

  return { limit, raiseLimit };
}
