import type { DateRange } from '@planner/core/calendar/date-range';
import type { CalendarItem } from '@planner/core/calendar/layout/calendar-items';
import { listDates } from '@planner/core/calendar/layout/calendar-period';
import { filterDaySpans, layoutSpans, limitSpanRows } from '@planner/core/calendar/layout/layout-spans';
import { useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getSpanFrame } from './grid-metrics';
import { GridText } from './grid-text';
import { ItemBox } from './item-box';
import { useCalendarItems } from './use-calendar-items';
import { useItemProps } from './use-item-props';

const ROW_HEIGHT = 28;
const COLLAPSED_ROW_COUNT = 3;
// Half a row shows that the expanded rows scroll.
const MAX_HEIGHT = 6.5 * ROW_HEIGHT;

function ItemButton({ item, frame, tabIndex }: { item: CalendarItem; frame: ViewStyle; tabIndex: 0 | -1 }) {
  return (
    <Touchable {...useItemProps(item)} tabIndex={tabIndex} style={frame}>
      <ItemBox item={item} />
    </Touchable>
  );
}

/** Shows all-day events, events of 24 hours or more, and tasks without a time. */
export function AllDayRow({ range, isCurrent }: { range: DateRange; isCurrent: boolean }) {
  const { items } = useCalendarItems(range);
  const [isExpanded, setIsExpanded] = useState(false);
  const dates = listDates(range);
  const allDayItems = items.filter(({ isInAllDayRow }) => isInAllDayRow);
  const spans = layoutSpans(allDayItems, range.startDate, dates.length);
  const totalRowCount = spans.reduce((count, { rowIndex }) => Math.max(count, rowIndex + 1), 0);
  const rowCount = isExpanded ? totalRowCount : Math.min(totalRowCount, COLLAPSED_ROW_COUNT);
  const { visibleSpans, hiddenSpans } = limitSpanRows(spans, rowCount);
  const tabIndex = isCurrent ? 0 : -1;

  function renderMoreButton(date: string, dayIndex: number) {
    const hiddenCount = filterDaySpans(hiddenSpans, dayIndex).length;
    const frame = getSpanFrame({ dayIndex, dayCount: 1, rowIndex: rowCount - 1 }, dates.length, ROW_HEIGHT);
    return (
      hiddenCount > 0 && (
        <Touchable
          key={date}
          tabIndex={tabIndex}
          style={[frame, styles.moreButton]}
          onPress={() => setIsExpanded(true)}
        >
          <GridText color="accent">{hiddenCount} more</GridText>
        </Touchable>
      )
    );
  }

  return (
    <ScrollView style={styles.scrollView} scrollEnabled={isExpanded}>
      <View style={{ height: rowCount * ROW_HEIGHT }}>
        {visibleSpans.map((span) => (
          <ItemButton
            key={span.item.id}
            item={span.item}
            frame={getSpanFrame(span, dates.length, ROW_HEIGHT)}
            tabIndex={tabIndex}
          />
        ))}
        {dates.map(renderMoreButton)}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, maxHeight: MAX_HEIGHT, marginBottom: 2 },
  moreButton: { justifyContent: 'center', paddingLeft: spacing.small },
});
