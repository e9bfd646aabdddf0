import type { CalendarView } from '@planner/core/calendar/layout/calendar-period';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../ui/screen';
import { spacing } from '../../ui/theme';
import { RejectedChangeBanner } from '../events/rejected-change-banner';
import { useGetCalendarViewQuery } from './calendar-api';
import { CalendarFooter } from './calendar-footer';
import { CalendarHeader } from './calendar-header';
import { MonthGrid } from './month-grid';
import { MonthLoadBanner } from './month-load-banner';
import { TimeGrid } from './time-grid';
import { useCalendarNavigation } from './use-calendar-navigation';

function CalendarContent({ initialView }: { initialView: CalendarView }) {
  const navigation = useCalendarNavigation(initialView);
  const Grid = navigation.view === 'month' ? MonthGrid : TimeGrid;
  return (
    <Screen isWide footer={<CalendarFooter date={navigation.date} />}>
      <CalendarHeader navigation={navigation} />
      <Grid key={navigation.gridKey} navigation={navigation} />
      <View style={styles.banners}>
        <RejectedChangeBanner />
        <MonthLoadBanner range={navigation.getPageRange(navigation.pageIndex)} />
      </View>
    </Screen>
  );
}

export function CalendarScreen() {
  const isFocused = useIsFocused();
  // Native tabs mount every screen at launch, and the grid would delay Today.
  const [wasOpened, setWasOpened] = useState(false);
  if (isFocused && !wasOpened) {
    setWasOpened(true);
  }
  const { data: initialView } = useGetCalendarViewQuery();
  return wasOpened && initialView !== undefined ? <CalendarContent initialView={initialView} /> : <Screen />;
}

const styles = StyleSheet.create({ banners: { gap: spacing.tiny, paddingHorizontal: spacing.tiny } });
