import { useState } from 'react';

/** Every item starts selected, so only the exceptions are stored. */
export interface ItemSelection {
  excludedIds: ReadonlySet<string>;
  setSelected: (ids: string[], isSelected: boolean) => void;
}

export function useItemSelection(): ItemSelection {
  const [excludedIds, setExcludedIds] = useState(new Set<string>());

  function setSelected(ids: string[], isSelected: boolean): void {
    const nextIds = new Set(excludedIds);
    for (const id of ids) {
      if (isSelected) {
        nextIds.delete(id);
      } else {
        nextIds.add(id);
      }
    }
    setExcludedIds(nextIds);
  }

  return { excludedIds, setSelected };
}
