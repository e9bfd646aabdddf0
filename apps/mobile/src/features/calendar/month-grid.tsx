import type { DateRange } from '@planner/core/calendar/date-range';
import { DAYS_PER_WEEK, listDates } from '@planner/core/calendar/layout/calendar-period';
import { addDays, type LocalDate } from '@planner/core/time/local-date';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { spacing } from '../../ui/theme';
import { useFormatters } from '../time/time-hooks';
import { WEEKDAY_INDEXES } from './grid-metrics';
import { GridText } from './grid-text';
import { MonthWeek } from './month-week';
import { PagerView } from './pager-view';
import { useCalendarItems } from './use-calendar-items';
import type { CalendarNavigation } from './use-calendar-navigation';
import { usePager } from './use-pager';

interface MonthPageProps {
  range: DateRange;
  isCurrent: boolean;
  onSelectDate: (date: LocalDate) => void;
}

function MonthPage({ range, ...weekProps }: MonthPageProps) {
  const { items } = useCalendarItems(range);
  const month = addDays(range.startDate, DAYS_PER_WEEK).slice(0, 7);
  return listDates(range)
    .filter((_date, index) => index % DAYS_PER_WEEK === 0)
    .map((startDate) => (
      <MonthWeek key={startDate} {...weekProps} startDate={startDate} month={month} items={items} />
    ));
}

export function MonthGrid({ navigation }: { navigation: CalendarNavigation }) {
  const { pageIndex, getPageRange, showDay, showPage } = navigation;
  const { formatDate } = useFormatters();
  const pager = usePager(pageIndex, showPage);
  const { startDate } = getPageRange(pageIndex);
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_INDEXES.map((index) => (
          <GridText key={index} color="secondaryText" style={styles.weekday}>
            {formatDate(addDays(startDate, index), 'shortWeekday')}
          </GridText>
        ))}
      </View>
      <GestureDetector gesture={pager.gesture}>
        <View collapsable={false} style={styles.pages}>
          <PagerView
            pager={pager}
            renderPage={(index, isCurrent) => (
              <MonthPage range={getPageRange(index)} isCurrent={isCurrent} onSelectDate={showDay} />
            )}
          />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingHorizontal: spacing.tiny, paddingVertical: spacing.small },
  weekday: { flex: 1, textAlign: 'center' },
  pages: { flex: 1, paddingHorizontal: spacing.tiny },
});
