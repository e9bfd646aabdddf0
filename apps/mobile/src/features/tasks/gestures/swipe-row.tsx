import { useLayoutEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../platform/use-services';
import type { IconAction } from '../../../ui/icon-button';
import { spacing, useTheme, type ColorName } from '../../../ui/theme';
import { DragPressGuard } from './drag-press-guard';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 80;
const RETURN_DURATION_MS = 160;

type SwipeAction = IconAction & { color: ColorName };

interface SwipeBackgroundProps {
  action: SwipeAction;
  /** The sign of `offset` that reveals this background. */
  direction: 1 | -1;
  offset: SharedValue<number>;
}

function isPastTrigger(offset: number): boolean {
  'worklet';
  return Math.abs(offset) >= TRIGGER_DISTANCE;
}

function SwipeBackground({ action: { icon: Icon, color }, direction, offset }: SwipeBackgroundProps) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const opacity = isPastTrigger(offset.get()) ? 1 : 0.45;
    return { opacity: Math.sign(offset.get()) === direction ? opacity : 0 };
  });
  const alignItems = direction === 1 ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[styles.background, { alignItems, backgroundColor: colors[color] }, animatedStyle]}
    >
      <Icon size={22} color={colors.surface} />
    </Animated.View>
  );
}

interface SwipeRowProps {
  /** The id of the displayed item. When a list recycles the row for another item, a swipe in progress is dropped. */
  itemId: string;
  rightSwipeAction: SwipeAction;
  leftSwipeAction: SwipeAction;
}

/** Runs an action when a swipe is released past TRIGGER_DISTANCE. The row never stays open. */
export function SwipeRow({
  itemId,
  rightSwipeAction,
  leftSwipeAction,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const { colors } = useTheme();
  const { playSelection } = useServices().haptics;
  const offset = useSharedValue(0);
  const swipedItemId = useSharedValue<string | null>(null);

  useLayoutEffect(() => {
    offset.set(0);
    swipedItemId.set(null);
  }, [itemId, offset, swipedItemId]);

  function runAction(releasedItemId: string | null, translationX: number): void {
    if (releasedItemId === itemId) {
      (translationX > 0 ? rightSwipeAction : leftSwipeAction).onPress();
    }
  }

  const pan = usePanGesture({
    testID: `swipe-${itemId}`,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    // @ts-expect-error Typed only on GestureDetector, which loses it when this configuration changes.
    touchAction: 'pan-y',
    onActivate: () => {
      'worklet';
      swipedItemId.set(itemId);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      if (swipedItemId.get() === null) {
        return;
      }
      if (isPastTrigger(translationX) !== isPastTrigger(offset.get())) {
        scheduleOnRN(playSelection);
      }
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      offset.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      if (!canceled && isPastTrigger(translationX)) {
        scheduleOnRN(runAction, swipedItemId.get(), translationX);
      }
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        <SwipeBackground action={rightSwipeAction} direction={1} offset={offset} />
        <SwipeBackground action={leftSwipeAction} direction={-1} offset={offset} />
        <Animated.View style={[{ backgroundColor: colors.surface }, animatedStyle]}>
          <DragPressGuard>{children}</DragPressGuard>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.extraLarge,
  },
});
