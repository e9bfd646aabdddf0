import type { CalendarView } from '@planner/core/calendar/layout/calendar-period';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../navigation/tab-header';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { TextButton } from '../../ui/text-button';
import { spacing } from '../../ui/theme';
import { DateTimePicker } from '../time/date-time-picker';
import { useFormatters } from '../time/time-hooks';
import type { CalendarNavigation } from './use-calendar-navigation';

const VIEW_OPTIONS: { value: CalendarView; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'threeDays', label: '3 days' },
  { value: 'month', label: 'Month' },
];

const PERIOD_NAMES: Record<CalendarView, string> = { day: 'day', threeDays: '3 days', month: 'month' };

export function CalendarHeader({ navigation }: { navigation: CalendarNavigation }) {
  const { view, date, pageIndex, showDate, showPage, showToday, showView } = navigation;
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const periodName = PERIOD_NAMES[view];
  return (
    <>
      <TabHeader title={formatDate(date, 'month')} subtitle={date.slice(0, 4)}>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${periodName}`}
          onPress={() => showPage(pageIndex - 1)}
        />
        <IconButton icon={CalendarDays} label="Go to date" onPress={() => setIsPickerOpen(true)} />
        <IconButton
          icon={ChevronRight}
          label={`Next ${periodName}`}
          onPress={() => showPage(pageIndex + 1)}
        />
      </TabHeader>
      <View style={styles.controls}>
        <View style={styles.views}>
          <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={showView} />
        </View>
        <TextButton label="Today" onPress={showToday} />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Go to date"
          value={date}
          onSelect={showDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.tiny,
  },
  views: { flex: 1 },
});
