import type { LocalDate } from '@planner/core/time/local-date';
import { getDailyLogId } from '@planner/core/today/daily-log';
import type { LogEntry } from '@planner/core/today/log-entry';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/text';
import { MIN_TARGET_SIZE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { openNote } from '../notes/note-navigation';
import { useFormatters } from '../time/time-hooks';

export function LogEntryRow({ entry, date }: { entry: LogEntry; date: LocalDate }) {
  const { formatTime } = useFormatters();
  return (
    <Touchable
      accessibilityHint="Opens the log as a note"
      style={styles.row}
      onPress={() => openNote(getDailyLogId(date))}
    >
      <Text>
        {entry.time !== null && (
          <Text color="secondaryText" style={styles.time}>
            {`${formatTime(entry.time)} — `}
          </Text>
        )}
        {entry.text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  time: { fontSize: 14, fontVariant: ['tabular-nums'] },
});
