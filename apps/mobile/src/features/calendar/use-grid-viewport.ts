import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';

export type GridViewport = ReturnType<typeof useGridViewport>;

/** The scroll view of the hours, in a form that worklets can read. */
export function useGridViewport() {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  useScrollOffset(scrollViewRef, scrollOffset);
  const height = useSharedValue(0);
  return { scrollViewRef, scrollOffset, height };
}
