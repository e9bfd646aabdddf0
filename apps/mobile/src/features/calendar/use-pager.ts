import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { hasMouse } from './pointer-input';

const SWIPE_THRESHOLD = 16;
const VELOCITY_PROJECTION_SECONDS = 0.2;
const PAGE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

export type Pager = ReturnType<typeof usePager>;

/** Drives an endless row of pages. `position` is the fractional index of the page in view. */
export function usePager(pageIndex: number, onChangePage: (pageIndex: number) => void) {
  const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);
  const position = useSharedValue(pageIndex);
  const startPosition = useSharedValue(pageIndex);

  useEffect(() => {
    position.set(withTiming(pageIndex, PAGE_ANIMATION));
  }, [pageIndex, position]);

  const gesture = usePanGesture({
    testID: 'calendar-pager',
    enabled: !hasMouse(),
    activeOffsetX: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    failOffsetY: [-SWIPE_THRESHOLD, SWIPE_THRESHOLD],
    onActivate: () => {
      startPosition.set(position.get());
    },
    onUpdate: ({ translationX }) => {
      position.set(startPosition.get() - translationX / pageWidth);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isPageChange = !canceled && Math.abs(distance) > pageWidth / 3;
      const nextIndex = isPageChange ? pageIndex - Math.sign(distance) : pageIndex;
      position.set(withTiming(nextIndex, PAGE_ANIMATION));
      if (isPageChange) {
        scheduleOnRN(onChangePage, nextIndex);
      }
    },
  });

  return { gesture, pageIndex, pageWidth, position, setPageWidth };
}
