import { RESULT_PAGE_SIZE } from '@planner/core/search/search-result';
import { useState } from 'react';

/** Returns the number of results to load. It starts at one page again whenever `listKey` changes. */
export function useResultLimit(listKey: string) {
  const [state, setState] = useState({ listKey, limit: RESULT_PAGE_SIZE });
  const limit = state.listKey === listKey ? state.limit : RESULT_PAGE_SIZE;

  function raiseLimit(loadedCount: number): void {
    if (loadedCount >= limit) {
      setState({ listKey, limit: 2 * limit });
    }
  }

  return { limit, raiseLimit };
}
