import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../platform/use-services';
import { CardItem, getCardPosition } from '../../../ui/card-item';
import { IconButton } from '../../../ui/icon-button';
import { MenuSheet } from '../../../ui/menu-sheet';
import { getDropIndex, getRowShift, type Drag } from './drag';
import { DragPressGuard } from './drag-press-guard';

// Below the distance at which the surrounding scroll view takes the touch.
const ACTIVATION_DISTANCE = 4;
const SHIFT_DURATION_MS = 120;

interface ReorderableRowProps {
  label: string;
  index: number;
  rowHeights: number[];
  drag: SharedValue<Drag | null>;
  onMove: (targetIndex: number) => void;
}

/** A row with a handle. Dragging the handle moves the row, and tapping it offers the same in a menu. */
export function ReorderableRow({
  label,
  index,
  rowHeights,
  drag,
  onMove,
  children,
}: PropsWithChildren<ReorderableRowProps>) {
  const { playSelection } = useServices().haptics;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const pan = usePanGesture({
    testID: `reorder-${label}`,
    minDistance: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      const targetIndex = getDropIndex(rowHeights, index, translationY);
      if (targetIndex !== drag.get()?.targetIndex) {
        scheduleOnRN(playSelection);
      }
      drag.set({ index, targetIndex, translationY });
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      const targetIndex = getDropIndex(rowHeights, index, translationY);
      if (canceled || targetIndex === index) {
        drag.set(null);
      } else {
        scheduleOnRN(onMove, targetIndex);
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (currentDrag === null) {
      return { zIndex: 0, transform: [{ translateY: 0 }] };
    }
    if (currentDrag.index === index) {
      return { zIndex: 1, transform: [{ translateY: currentDrag.translationY }] };
    }
    const translateY = withTiming(getRowShift(rowHeights, index, currentDrag), {
      duration: SHIFT_DURATION_MS,
    });
    return { zIndex: 0, transform: [{ translateY }] };
  });

  const menuItems = [
    index > 0 && { title: 'Move up', icon: ArrowUp, onPress: () => onMove(index - 1) },
    index < rowHeights.length - 1 && {
      title: 'Move down',
      icon: ArrowDown,
      onPress: () => onMove(index + 1),
    },
  ].filter((item) => item !== false);

  return (
    <Animated.View style={animatedStyle}>
      <CardItem position={getCardPosition(index, rowHeights.length)}>
        <View style={styles.row}>
          {children}
          {menuItems.length > 0 && (
            <GestureDetector gesture={pan}>
              <View collapsable={false}>
                <DragPressGuard>
                  <IconButton
                    icon={GripVertical}
                    label={`Reorder ${label}`}
                    color="outline"
                    onPress={() => setIsMenuOpen(true)}
                  />
                </DragPressGuard>
              </View>
            </GestureDetector>
          )}
        </View>
      </CardItem>
      {isMenuOpen && <MenuSheet title={label} items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
