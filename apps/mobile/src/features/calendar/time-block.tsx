import type { Block } from '@planner/core/calendar/layout/layout-blocks';
import { shiftStart } from '@planner/core/calendar/layout/shift-start';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters } from '../time/time-hooks';
import { EdgeScroller } from './edge-scroller';
import { MINUTE_HEIGHT, SNAP_MINUTES, toPercent } from './grid-metrics';
import { GRID_LINE_HEIGHT, GridText } from './grid-text';
import { ItemBox } from './item-box';
import { useBlockDrag, type BlockProps } from './use-block-drag';
import { useItemProps } from './use-item-props';

const MIN_DETAIL_WIDTH = 70;

/** The screen-reader equivalents of a drag. */
const MOVE_ACTIONS = [
  { name: 'earlier', label: `Move ${SNAP_MINUTES} minutes earlier`, dayCount: 0, minuteCount: -SNAP_MINUTES },
  { name: 'later', label: `Move ${SNAP_MINUTES} minutes later`, dayCount: 0, minuteCount: SNAP_MINUTES },
  { name: 'previousDay', label: 'Move to the previous day', dayCount: -1, minuteCount: 0 },
  { name: 'nextDay', label: 'Move to the next day', dayCount: 1, minuteCount: 0 },
];

function getHeight({ startMinute, endMinute }: Block): number {
  return (endMinute - startMinute) * MINUTE_HEIGHT;
}

function getFrame({ block, dayIndex, dayCount }: BlockProps) {
  return {
    top: block.startMinute * MINUTE_HEIGHT,
    height: getHeight(block),
    left: toPercent((dayIndex + block.columnIndex / block.columnCount) / dayCount),
    width: toPercent(block.columnSpan / block.columnCount / dayCount),
  };
}

/** Returns the props of a block's button and of the box inside it. */
function useBlockContent({ block, dayWidth }: BlockProps) {
  const { formatTime } = useFormatters();
  const { item } = block;
  const lineCount = Math.floor((getHeight(block) - spacing.small) / GRID_LINE_HEIGHT);
  const width = (dayWidth * block.columnSpan) / block.columnCount;
  const hasDetail = lineCount > 1 && width >= MIN_DETAIL_WIDTH;
  const details = [
    item.startTime && formatTime(item.startTime),
    item.type === 'event' && item.event.location,
  ];
  const detail = hasDetail ? details.filter(Boolean).join(' · ') : undefined;
  return {
    itemProps: useItemProps(item, detail),
    boxProps: { item, detail, titleLineCount: hasDetail ? lineCount - 1 : lineCount },
  };
}

/** A block of a read-only calendar or of an adjacent page. */
export function StaticBlock(props: BlockProps & { isFocusable: boolean }) {
  const styles = useStyles();
  const { itemProps, boxProps } = useBlockContent(props);
  return (
    <Touchable {...itemProps} tabIndex={props.isFocusable ? 0 : -1} style={[styles.frame, getFrame(props)]}>
      <ItemBox {...boxProps} />
    </Touchable>
  );
}

export function DraggableBlock(props: BlockProps) {
  const { block, viewport, onMove } = props;
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { itemProps, boxProps } = useBlockContent(props);
  const { gesture, dragStyle, dragOffset, dragState, updateDrag } = useBlockDrag(props);
  const isDragging = dragOffset !== null;

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action !== undefined) {
      void onMove(block.item, action);
    }
  }

  return (
    <Animated.View style={[styles.frame, getFrame(props), isDragging && styles.draggedFrame, dragStyle]}>
      <GestureDetector gesture={gesture}>
        <Touchable
          {...itemProps}
          accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
          style={styles.button}
          onAccessibilityAction={runMoveAction}
          // A browser sends a click at the end of a drag.
          onPress={isDragging ? undefined : itemProps.onPress}
        >
          <ItemBox {...boxProps} />
        </Touchable>
      </GestureDetector>
      {isDragging && <EdgeScroller viewport={viewport} dragState={dragState} onScroll={updateDrag} />}
      {isDragging && (
        <View testID="drag-time" style={styles.timeBadge}>
          <GridText color="onAccent">{formatTime(shiftStart(block.item, dragOffset).time)}</GridText>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { position: 'absolute', padding: 1 },
  draggedFrame: { zIndex: 1 },
  button: { flex: 1 },
  timeBadge: {
    position: 'absolute',
    bottom: '100%',
    width: 76,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
