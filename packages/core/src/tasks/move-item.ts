export interface ItemMove {
  id: string;
  targetIndex: number;
}

/** Returns a copy of `items` in which the item with `id` is at `targetIndex`. */
export function moveItem<Item extends { id: string }>(items: Item[], { id, targetIndex }: ItemMove): Item[] {
  const movedItems = items.filter((item) => item.id !== id);
  movedItems.splice(Math.max(targetIndex, 0), 0, ...items.filter((item) => item.id === id));
  return movedItems;
}
