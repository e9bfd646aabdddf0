import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './date-time-picker-props';
import { fromPickerDate, toPickerDate } from './picker-date';
import { useRegion } from './time-hooks';

function AndroidPicker({ mode, value, onSelect, onClose }: DateTimePickerProps) {
  const { uses24HourClock } = useRegion();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      is24Hour: uses24HourClock,
      onValueChange(_event, date) {
        onClose();
        onSelect(fromPickerDate(mode, date));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), [mode]);
  return null;
}

function IosPicker({ mode, title, value, onSelect, onClose }: DateTimePickerProps) {
  const { colors } = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));

  function confirmDate(): void {
    onClose();
    onSelect(fromPickerDate(mode, date));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        accentColor={colors.accent}
        style={styles.picker}
        testID="date-time-picker"
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
      <Button label="Done" onPress={confirmDate} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
