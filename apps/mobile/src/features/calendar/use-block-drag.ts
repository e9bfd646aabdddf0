import { MINUTES_PER_DAY, type Block } from '@planner/core/calendar/layout/layout-blocks';
import type { GridOffset } from '@planner/core/calendar/layout/shift-start';
import { useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../platform/use-services';
import { GRID_PADDING, MINUTE_HEIGHT, SNAP_MINUTES } from './grid-metrics';
import { hasMouse, useTouchScrollLock } from './pointer-input';
import type { GridViewport } from './use-grid-viewport';
import type { MoveItem } from './use-move-item';

const MOUSE_ACTIVATION = { longPressMs: 0, minDistance: 3 };
// A finger that moves at once scrolls or swipes instead: the long press fails at 10 pt, before minDistance.
const TOUCH_ACTIVATION = { longPressMs: 300, minDistance: 20 };
const STEP_HEIGHT = SNAP_MINUTES * MINUTE_HEIGHT;
const ZERO_OFFSET: GridOffset = { dayCount: 0, minuteCount: 0 };
const INITIAL_DRAG_STATE = {
  /** The pointer's distance from the top of the viewport when the drag began. */
  startY: 0,
  startScrollOffset: 0,
  translationX: 0,
  translationY: 0,
  /** How far EdgeScroller has scrolled since the drag began. */
  scrollDistance: 0,
};

export type DragState = typeof INITIAL_DRAG_STATE;

export interface BlockProps {
  block: Block;
  dayIndex: number;
  dayCount: number;
  dayWidth: number;
  viewport: GridViewport;
  /** Resolves when the grid shows the result of the move. */
  onMove: MoveItem;
}

function countSteps(distance: number, stepSize: number, maxBackward: number, maxForward: number): number {
  'worklet';
  return Math.min(Math.max(Math.round(distance / stepSize), -maxBackward), maxForward);
}

/** Drags a block in steps of SNAP_MINUTES and whole days. `dragOffset` is null while the block is at rest. */
export function useBlockDrag({ block, dayIndex, dayCount, dayWidth, viewport, onMove }: BlockProps) {
  const { scrollOffset } = viewport;
  const { haptics } = useServices();
  const earlierStepCount = Math.floor(block.startMinute / SNAP_MINUTES);
  const laterStepCount = Math.floor((MINUTES_PER_DAY - 1 - block.startMinute) / SNAP_MINUTES);
  const blockTop = GRID_PADDING + block.startMinute * MINUTE_HEIGHT;
  const dragState = useSharedValue(INITIAL_DRAG_STATE);
  const pressPosition = useSharedValue({ x: 0, y: 0 });
  // A pan's translation restarts at activation, so it omits the pointer movement that activated it.
  const activationDistance = useSharedValue({ x: 0, y: 0 });
  const offset = useSharedValue(ZERO_OFFSET);
  const [dragOffset, setDragOffset] = useState<GridOffset | null>(null);
  useTouchScrollLock(dragOffset !== null);

  function showOffset(nextOffset: GridOffset): void {
    haptics.playSelection();
    setDragOffset(nextOffset);
  }

  async function dropBlock(finalOffset: GridOffset): Promise<void> {
    if (finalOffset.dayCount !== 0 || finalOffset.minuteCount !== 0) {
      await onMove(block.item, finalOffset);
    }
    offset.set(ZERO_OFFSET);
    setDragOffset(null);
  }

  function updateDrag(changes: Partial<DragState>): void {
    'worklet';
    dragState.set({ ...dragState.get(), ...changes });
    const { translationX, translationY, scrollDistance } = dragState.get();
    const stepCount = countSteps(
      translationY + scrollDistance,
      STEP_HEIGHT,
      earlierStepCount,
      laterStepCount,
    );
    const nextOffset = {
      dayCount: countSteps(translationX, dayWidth, dayIndex, dayCount - 1 - dayIndex),
      minuteCount: stepCount * SNAP_MINUTES,
    };
    if (
      nextOffset.dayCount !== offset.get().dayCount ||
      nextOffset.minuteCount !== offset.get().minuteCount
    ) {
      offset.set(nextOffset);
      scheduleOnRN(showOffset, nextOffset);
    }
  }

  const activation = hasMouse() ? MOUSE_ACTIVATION : TOUCH_ACTIVATION;
  const gesture = usePanGesture({
    testID: `drag-${block.item.id}`,
    activateAfterLongPress: activation.longPressMs,
    minDistance: activation.minDistance,
    // @ts-expect-error Typed only on GestureDetector, which loses it when this configuration changes.
    touchAction: 'pan-y',
    onBegin: ({ x, y }) => {
      pressPosition.set({ x, y });
    },
    onActivate: ({ x, y }) => {
      const press = pressPosition.get();
      // A long press activates in place, and a finger's drift during it is not a move.
      activationDistance.set(
        activation.longPressMs > 0 ? { x: 0, y: 0 } : { x: x - press.x, y: y - press.y },
      );
      const startScrollOffset = scrollOffset.get();
      const startY = blockTop + y - activationDistance.get().y - startScrollOffset;
      dragState.set({ ...INITIAL_DRAG_STATE, startScrollOffset, startY });
      scheduleOnRN(showOffset, ZERO_OFFSET);
    },
    onUpdate: ({ translationX, translationY }) => {
      const { x, y } = activationDistance.get();
      updateDrag({ translationX: translationX + x, translationY: translationY + y });
    },
    onDeactivate: ({ canceled }) => {
      scheduleOnRN(dropBlock, canceled ? ZERO_OFFSET : offset.get());
    },
  });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().dayCount * dayWidth },
      { translateY: offset.get().minuteCount * MINUTE_HEIGHT },
    ],
  }));

  return { gesture, dragStyle, dragOffset, dragState, updateDrag };
}
