import { clamp, scrollTo, useFrameCallback, type SharedValue } from 'react-native-reanimated';
import { GRID_PADDING, HOUR_HEIGHT, HOURS } from './grid-metrics';
import type { DragState } from './use-block-drag';
import type { GridViewport } from './use-grid-viewport';

const EDGE_HEIGHT = 48;
const MAX_POINTS_PER_MS = 0.4;
const CONTENT_HEIGHT = HOURS.length * HOUR_HEIGHT + 2 * GRID_PADDING;

/** Returns how far the pointer is into the edge that it moves toward, from -1 at the top to 1 at the bottom. */
function getEdgeFraction({ startY, translationY }: DragState, viewportHeight: number): number {
  'worklet';
  const y = startY + translationY;
  const edgeDistance = translationY < 0 ? y : viewportHeight - y;
  return Math.sign(translationY) * clamp(1 - edgeDistance / EDGE_HEIGHT, 0, 1);
}

interface EdgeScrollerProps {
  viewport: GridViewport;
  dragState: SharedValue<DragState>;
  /** A worklet. */
  onScroll: (changes: Pick<DragState, 'scrollDistance'>) => void;
}

/** Scrolls the hours while a drag is near the top or bottom edge. It runs on every frame while mounted. */
export function EdgeScroller({ viewport, dragState, onScroll }: EdgeScrollerProps) {
  const { scrollViewRef, height } = viewport;
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { startScrollOffset, scrollDistance } = dragState.get();
    const speed = MAX_POINTS_PER_MS * getEdgeFraction(dragState.get(), height.get());
    if (speed === 0 || timeSincePreviousFrame === null) {
      return;
    }
    const scrollOffset = clamp(
      startScrollOffset + scrollDistance + speed * timeSincePreviousFrame,
      0,
      Math.max(CONTENT_HEIGHT - height.get(), 0),
    );
    scrollTo(scrollViewRef, 0, scrollOffset, false);
    onScroll({ scrollDistance: scrollOffset - startScrollOffset });
  });
  return null;
}
