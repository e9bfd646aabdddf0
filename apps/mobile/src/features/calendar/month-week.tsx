import type { CalendarItem } from '@planner/core/calendar/layout/calendar-items';
import { DAYS_PER_WEEK } from '@planner/core/calendar/layout/calendar-period';
import { filterDaySpans, layoutSpans, limitSpanRows } from '@planner/core/calendar/layout/layout-spans';
import { formatCount } from '@planner/core/text/format-count';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters, useToday } from '../time/time-hooks';
import { getSpanFrame, WEEKDAY_INDEXES } from './grid-metrics';
import { GridText } from './grid-text';
import { ItemBox } from './item-box';

const DATE_HEIGHT = 26;
const ROW_HEIGHT = 18;
const INITIAL_HEIGHT = DATE_HEIGHT + 3 * ROW_HEIGHT;
/** A week with space for fewer rows shows dots instead of bars. */
const MIN_ROW_COUNT = 2;
const MAX_DOT_COUNT = 4;
const MAX_SPOKEN_TITLES = 5;

function ItemDots({ items }: { items: CalendarItem[] }) {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {items.slice(0, MAX_DOT_COUNT).map((item) => (
        <View
          key={item.id}
          style={[styles.dot, item.type === 'event' ? { backgroundColor: item.event.color } : styles.taskDot]}
        />
      ))}
    </View>
  );
}

interface MonthWeekProps {
  startDate: LocalDate;
  /** The month of the page, as `YYYY-MM`. */
  month: string;
  items: CalendarItem[];
  isCurrent: boolean;
  onSelectDate: (date: LocalDate) => void;
}

/** One row of the month grid. Each day is one button, since its bars are too small to tap. */
export function MonthWeek({ startDate, month, items, isCurrent, onSelectDate }: MonthWeekProps) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const rowCount = Math.floor((height - DATE_HEIGHT) / ROW_HEIGHT);
  const hasBars = rowCount >= MIN_ROW_COUNT;
  const spans = layoutSpans(items, startDate, DAYS_PER_WEEK);
  const { visibleSpans, hiddenSpans } = limitSpanRows(hasBars ? spans : [], rowCount);

  function renderDay(dayIndex: number) {
    const date = addDays(startDate, dayIndex);
    const dayItems = filterDaySpans(spans, dayIndex).map(({ item }) => item);
    const titles = dayItems.map(({ title }) => title);
    const hiddenCount = filterDaySpans(hiddenSpans, dayIndex).length;
    const isInMonth = date.startsWith(month);
    const color = isInMonth ? 'text' : 'secondaryText';
    const summary = [formatDate(date, 'longWithWeekday'), formatCount(titles.length, 'item')];
    return (
      <Touchable
        key={date}
        aria-label={[...summary, ...titles.slice(0, MAX_SPOKEN_TITLES)].join(', ')}
        tabIndex={isCurrent ? 0 : -1}
        style={styles.day}
        onPress={() => onSelectDate(date)}
      >
        <View style={[styles.date, date === today && styles.currentDate]}>
          <GridText color={date === today ? 'onAccent' : color} style={isInMonth && styles.monthDateText}>
            {Number(date.slice(8))}
          </GridText>
        </View>
        {!hasBars && <ItemDots items={dayItems} />}
        {hiddenCount > 0 && (
          <GridText color="secondaryText" style={{ marginTop: (rowCount - 1) * ROW_HEIGHT + 1 }}>
            +{hiddenCount}
          </GridText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.week} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {WEEKDAY_INDEXES.map(renderDay)}
      <View aria-hidden style={styles.spans}>
        {visibleSpans.map((span) => (
          <View key={span.item.id} style={getSpanFrame(span, DAYS_PER_WEEK, ROW_HEIGHT)}>
            <ItemBox item={span.item} isCompact />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  week: {
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  day: { flex: 1, alignItems: 'center' },
  date: {
    minWidth: DATE_HEIGHT - spacing.tiny,
    height: DATE_HEIGHT - spacing.tiny,
    marginVertical: spacing.tiny / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  currentDate: { backgroundColor: colors.accent },
  monthDateText: { fontWeight: '600' },
  dots: { flexDirection: 'row', gap: 2, paddingTop: 2 },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  taskDot: { borderWidth: 1, borderColor: colors.accent },
  spans: { position: 'absolute', top: DATE_HEIGHT, bottom: 0, width: '100%', pointerEvents: 'none' },
}));
