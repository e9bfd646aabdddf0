import {
  selectWeekdays,
  WEEKDAYS,
  type Weekday,
  type WeekdaySelector,
} from '@planner/core/tasks/recurrence/repeat-rule';
import { getWeekday } from '@planner/core/tasks/series/repeat-patterns';
import { addDays, getWeekdayIndex } from '@planner/core/time/local-date';
import { View } from 'react-native';
import { Text } from '../../../ui/text';
import { createStyles, MIN_TARGET_SIZE, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useFormatters, useRegion, useToday } from '../../time/time-hooks';

interface WeekdayPickerProps {
  value: WeekdaySelector[];
  onChange: (value: WeekdaySelector[]) => void;
}

/** Selects one or more weekdays. The last selected one cannot be cleared. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const today = useToday();
  const { firstWeekdayIndex } = useRegion();
  const { formatDate } = useFormatters();
  const weekDates = WEEKDAYS.map((_weekday, index) =>
    addDays(today, firstWeekdayIndex - getWeekdayIndex(today) + index),
  );
  const weekdays = value.map(({ weekday }) => weekday);

  function toggleWeekday(weekday: Weekday): void {
    const nextWeekdays = weekdays.includes(weekday)
      ? weekdays.filter((other) => other !== weekday)
      : [...weekdays, weekday];
    if (nextWeekdays.length > 0) {
      onChange(selectWeekdays(nextWeekdays));
    }
  }

  return (
    <View style={styles.group}>
      {weekDates.map((date) => {
        const isSelected = weekdays.includes(getWeekday(date));
        return (
          <Touchable
            key={date}
            role="checkbox"
            aria-label={formatDate(date, 'weekday')}
            aria-checked={isSelected}
            style={[styles.day, isSelected && styles.selectedDay]}
            onPress={() => toggleWeekday(getWeekday(date))}
          >
            <Text variant="detail" color={isSelected ? 'onAccent' : 'text'}>
              {formatDate(date, 'shortWeekday')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The negative margin fits seven targets on one line of a 320-point screen.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginHorizontal: -spacing.medium,
  },
  day: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.tiny,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedDay: { backgroundColor: colors.accent },
}));
