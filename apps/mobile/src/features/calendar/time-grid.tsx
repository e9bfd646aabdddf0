import { listDates } from '@planner/core/calendar/layout/calendar-period';
import type { LocalDate } from '@planner/core/time/local-date';
import { createLocalTime, getMinuteOfDay } from '@planner/core/time/local-time';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useServices } from '../../platform/use-services';
import { createStyles, MIN_TARGET_SIZE, spacing, typography } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters, useRegion, useToday } from '../time/time-hooks';
import { AllDayRow } from './all-day-row';
import { GRID_PADDING, HOUR_HEIGHT, HOURS, MINUTE_HEIGHT } from './grid-metrics';
import { GRID_LINE_HEIGHT, GridText } from './grid-text';
import { PagerView } from './pager-view';
import { VERTICAL_SCROLL_STYLE } from './pointer-input';
import { TimeGridPage } from './time-grid-page';
import type { CalendarNavigation } from './use-calendar-navigation';
import { useGridViewport } from './use-grid-viewport';
import { usePager } from './use-pager';

const GUTTER_WIDTH = 64;
const DEFAULT_SCROLL_MINUTE = 7 * 60;
const VISIBLE_PAST_MINUTES = 150;

function HourLines() {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <GridText color="secondaryText" adjustsFontSizeToFit style={styles.hourLabel}>
            {formatTime(createLocalTime(hour, 0))}
          </GridText>
          <View style={styles.hourLine} />
        </View>
      ))}
    </View>
  );
}

/** The day and 3-day views. The header and the hours are two pagers that move together. */
export function TimeGrid({ navigation }: { navigation: CalendarNavigation }) {
  const { pageIndex, getPageRange, showDay, showPage } = navigation;
  const styles = useStyles();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const { timeZone } = useRegion();
  const today = useToday();
  const pager = usePager(pageIndex, showPage);
  const viewport = useGridViewport();
  const { scrollViewRef, scrollOffset, height } = viewport;
  const hasScrolledRef = useRef(false);

  function getInitialScrollOffset(): number {
    const minute = listDates(getPageRange(pageIndex)).includes(today)
      ? getMinuteOfDay(toLocalDateTime(clock.getNow(), timeZone).time) - VISIBLE_PAST_MINUTES
      : DEFAULT_SCROLL_MINUTE;
    return Math.max(minute, 0) * MINUTE_HEIGHT;
  }

  // A browser resets the offset of a reinserted element, and the tabs reinsert a screen to show the sidebar.
  function restoreScrollOffset(): void {
    const y = hasScrolledRef.current ? scrollOffset.get() : getInitialScrollOffset();
    hasScrolledRef.current = true;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  const formatDay = (date: LocalDate) => `${formatDate(date, 'shortWeekday')} ${Number(date.slice(8))}`;

  function renderHeader(index: number, isCurrent: boolean) {
    const range = getPageRange(index);
    return (
      <>
        <View style={styles.row}>
          {listDates(range).map((date) => (
            <Touchable
              key={date}
              aria-label={`${formatDay(date)}, ${formatDate(date, 'longWithWeekday')}`}
              tabIndex={isCurrent ? 0 : -1}
              style={styles.dayButton}
              onPress={() => showDay(date)}
            >
              <GridText
                color={date === today ? 'accent' : 'text'}
                style={date === today ? typography.label : typography.detail}
              >
                {formatDay(date)}
              </GridText>
            </Touchable>
          ))}
        </View>
        <AllDayRow range={range} isCurrent={isCurrent} />
      </>
    );
  }

  return (
    <GestureDetector gesture={pager.gesture}>
      <View collapsable={false} style={styles.grid}>
        <View style={[styles.row, styles.pages, styles.header]}>
          <PagerView pager={pager} renderPage={renderHeader} />
        </View>
        <Animated.ScrollView
          ref={scrollViewRef}
          style={VERTICAL_SCROLL_STYLE}
          contentContainerStyle={styles.scrollContent}
          onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
          onContentSizeChange={restoreScrollOffset}
        >
          <View style={[styles.row, styles.pages]}>
            <HourLines />
            <PagerView
              pager={pager}
              renderPage={(index, isCurrent) => (
                <TimeGridPage
                  range={getPageRange(index)}
                  width={pager.pageWidth}
                  viewport={viewport}
                  isCurrent={isCurrent}
                />
              )}
            />
          </View>
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flex: 1 },
  row: { flexDirection: 'row' },
  pages: { paddingLeft: GUTTER_WIDTH, paddingRight: spacing.tiny },
  header: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.border },
  dayButton: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  scrollContent: { paddingVertical: GRID_PADDING },
  hour: { height: HOUR_HEIGHT, flexDirection: 'row', alignItems: 'flex-start' },
  hourLabel: {
    width: GUTTER_WIDTH,
    marginTop: -GRID_LINE_HEIGHT / 2,
    paddingRight: 6,
    fontSize: 11,
    textAlign: 'right',
  },
  hourLine: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
