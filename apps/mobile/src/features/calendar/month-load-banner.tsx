import type { DateRange } from '@planner/core/calendar/date-range';
import { listOnDemandMonths } from '@planner/core/calendar/refresh-range';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { spacing, useTheme } from '../../ui/theme';
import { useListConnectionsQuery } from '../calendar-accounts/connections-api';
import { useNowMs } from '../time/time-hooks';
import { useLoadMonthsQuery } from './calendar-api';

/** Loads the months of `range` that no refresh covers, and shows the progress or the failure. */
export function MonthLoadBanner({ range }: { range: DateRange }) {
  const { colors } = useTheme();
  const { data: connections = [] } = useListConnectionsQuery();
  const calendarIds = connections.flatMap(({ calendars }) => calendars.map(({ id }) => id));
  const months = listOnDemandMonths(range, new Date(useNowMs()));
  const { currentData, isFetching, refetch } = useLoadMonthsQuery(
    { months, calendarIds },
    { skip: months.length === 0 || calendarIds.length === 0 },
  );
  if (isFetching) {
    return <ActivityIndicator aria-label="Loading events" color={colors.accent} style={styles.indicator} />;
  }
  if (currentData?.isComplete === false) {
    return (
      <Banner
        tone="error"
        message="Some events for these dates didn’t load."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', bottom: spacing.large, alignSelf: 'center' },
});
