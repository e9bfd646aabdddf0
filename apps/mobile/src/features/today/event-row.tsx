import type { LocalDate } from '@planner/core/time/local-date';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import type { ScheduleItem } from '@planner/core/today/build-schedule';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createStyles, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFormatters, useRegion, useToday } from '../time/time-hooks';

const MAX_COUNTDOWN_MINUTES = 90;

function formatCountdown(minuteCount: number): string {
  if (minuteCount <= MAX_COUNTDOWN_MINUTES) {
    return `in ${minuteCount} min`;
  }
  const hourLabel = `in ${Math.floor(minuteCount / 60)} h`;
  return minuteCount % 60 === 0 ? hourLabel : `${hourLabel} ${minuteCount % 60} min`;
}

function formatStatus({ phase, minutesUntilStart }: ScheduleItem): string | null {
  if (phase === 'current') {
    return 'Now';
  }
  return minutesUntilStart === null ? null : formatCountdown(minutesUntilStart);
}

export function EventRow({ item, date }: { item: ScheduleItem; date: LocalDate }) {
  const styles = useStyles();
  const { formatDate, formatTime } = useFormatters();
  const { timeZone, uses24HourClock } = useRegion();
  const isToday = useToday() === date;
  const { event, phase } = item;
  const isCurrent = isToday && phase === 'current';
  const status = isToday ? formatStatus(item) : null;

  /** An event that crosses midnight also names the day of a bound outside `date`. */
  function formatBound(instant: string, separator: string): string {
    const bound = toLocalDateTime(new Date(instant), timeZone);
    const dateLabel = bound.date === date ? '' : formatDate(bound.date, 'monthAndDay') + separator;
    return dateLabel + formatTime(bound.time);
  }

  const details = [
    isCurrent && `until ${formatBound(event.end, ' ')}`,
    event.location,
    event.calendarName,
    event.isPending && 'Pending',
  ];
  return (
    <Touchable
      style={[styles.row, isCurrent && styles.currentRow]}
      onPress={() => router.push({ pathname: '/event/[id]', params: { id: event.id } })}
    >
      <Text variant="detail" color="secondaryText" style={[styles.time, !uses24HourClock && styles.wideTime]}>
        {event.allDay ? 'All day' : formatBound(event.start, '\n')}
      </Text>
      <View style={[styles.colorBar, { backgroundColor: event.color }]} />
      <View style={styles.content}>
        <View style={styles.description}>
          <Text color={isToday && phase === 'past' ? 'secondaryText' : 'text'} numberOfLines={2}>
            {event.title || 'Untitled event'}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {status !== null && (
          <Text variant="label" color="accent">
            {status}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  currentRow: { backgroundColor: colors.accentSurface },
  time: { minWidth: 46, fontVariant: ['tabular-nums'] },
  wideTime: { minWidth: 66 },
  colorBar: { width: 4, borderRadius: 2, alignSelf: 'stretch' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
