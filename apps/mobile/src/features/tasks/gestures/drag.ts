export interface Drag {
  index: number;
  targetIndex: number;
  translationY: number;
}

/** Returns the index of the last row whose middle the dragged row has passed. */
export function getDropIndex(rowHeights: number[], index: number, translationY: number): number {
  'worklet';
  const direction = translationY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(translationY);
  let targetIndex = index;
  let nextHeight = rowHeights[targetIndex + direction];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    targetIndex += direction;
    nextHeight = rowHeights[targetIndex + direction];
  }
  return targetIndex;
}

/** Returns the distance that the row at `index` moves to make room for the dragged row. */
export function getRowShift(rowHeights: number[], index: number, drag: Drag): number {
  'worklet';
  const draggedHeight = rowHeights[drag.index] ?? 0;
  if (index > drag.index && index <= drag.targetIndex) {
    return -draggedHeight;
  }
  return index < drag.index && index >= drag.targetIndex ? draggedHeight : 0;
}
