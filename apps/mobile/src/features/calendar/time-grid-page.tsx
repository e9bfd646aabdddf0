import type { DateRange } from '@planner/core/calendar/date-range';
import { listDates } from '@planner/core/calendar/layout/calendar-period';
import { layoutBlocks } from '@planner/core/calendar/layout/layout-blocks';
import type { LocalDate } from '@planner/core/time/local-date';
import { createLocalTime, getMinuteOfDay } from '@planner/core/time/local-time';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStyles, radii } from '../../ui/theme';
import { openEventForm } from '../events/open-event-form';
import { useFormatters, useLocalNow } from '../time/time-hooks';
import { HOUR_HEIGHT, HOURS, MINUTE_HEIGHT, toPercent } from './grid-metrics';
import { DraggableBlock, StaticBlock } from './time-block';
import { useCalendarItems } from './use-calendar-items';
import type { GridViewport } from './use-grid-viewport';
import { useMoveItem, type MoveItem } from './use-move-item';

const SLOT_TIMES = HOURS.map((hour) => createLocalTime(hour, 0));

const HourSlots = memo(function HourSlots({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const dateLabel = formatDate(date, 'longWithWeekday');
  return SLOT_TIMES.map((time) => (
    <Pressable
      key={time}
      role="button"
      aria-label={`Add event, ${dateLabel}, ${formatTime(time)}`}
      tabIndex={-1}
      style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
      onPress={() => openEventForm({ date, time })}
    />
  ));
});

function CurrentTimeLine({ dates }: { dates: LocalDate[] }) {
  const styles = useStyles();
  const now = useLocalNow();
  const dayIndex = dates.indexOf(now.date);
  if (dayIndex === -1) {
    return null;
  }
  const frame = {
    top: getMinuteOfDay(now.time) * MINUTE_HEIGHT,
    left: toPercent(dayIndex / dates.length),
    width: toPercent(1 / dates.length),
  };
  return (
    <View testID="current-time-line" style={[styles.timeLine, frame]}>
      <View style={styles.timeDot} />
    </View>
  );
}

interface TimeGridPageProps {
  range: DateRange;
  width: number;
  viewport: GridViewport;
  /** An adjacent page is visible only during a swipe, so it has no slots and no gestures. */
  isCurrent: boolean;
}

export function TimeGridPage({ range, width, viewport, isCurrent }: TimeGridPageProps) {
  const styles = useStyles();
  const { items, reloadItems } = useCalendarItems(range);
  const moveItem = useMoveItem();
  const dates = listDates(range);
  const onMove: MoveItem = async (item, offset) => {
    await moveItem(item, offset);
    await reloadItems();
  };

  function renderBlocks(date: LocalDate, dayIndex: number) {
    const props = { dayIndex, dayCount: dates.length, dayWidth: width / dates.length, viewport, onMove };
    return layoutBlocks(items, date).map((block) => {
      const { item } = block;
      // A move remounts the block, so its new position and the end of its drag offset render together.
      const key = `${date}/${item.id}/${item.firstDate}/${item.startTime}`;
      return isCurrent && (item.type === 'task' || item.event.writable) ? (
        <DraggableBlock key={key} {...props} block={block} />
      ) : (
        <StaticBlock key={key} {...props} block={block} isFocusable={isCurrent} />
      );
    });
  }

  return (
    <View style={styles.page}>
      {dates.map((date) => (
        <View key={date} style={styles.day}>
          {isCurrent && <HourSlots date={date} />}
        </View>
      ))}
      {dates.flatMap(renderBlocks)}
      <CurrentTimeLine dates={dates} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  page: { height: HOURS.length * HOUR_HEIGHT, flexDirection: 'row' },
  day: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.border },
  slot: { height: HOUR_HEIGHT },
  pressedSlot: { backgroundColor: colors.accentSurface },
  timeLine: {
    position: 'absolute',
    height: 2,
    marginTop: -1,
    pointerEvents: 'none',
    backgroundColor: colors.danger,
  },
  timeDot: { width: 8, height: 8, marginTop: -3, borderRadius: radii.pill, backgroundColor: colors.danger },
}));
