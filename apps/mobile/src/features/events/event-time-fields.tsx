import type { EventTime } from '@planner/core/calendar/calendar-event';
import {
  getLocalBounds,
  setEventAllDay,
  setEventEnd,
  setEventStart,
} from '@planner/core/calendar/form/event-time';
import type { LocalDateTime } from '@planner/core/time/time-zone';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { DateTimePicker } from '../time/date-time-picker';
import { useFormatters, useRegion } from '../time/time-hooks';

interface BoundRowProps {
  label: string;
  value: LocalDateTime;
  hasTime: boolean;
  errorMessage?: string;
  onChange: (value: LocalDateTime) => void;
}

function BoundRow({ label, value, hasTime, errorMessage, onChange }: BoundRowProps) {
  const { formatRelativeDate, formatTime } = useFormatters();
  const [pickerMode, setPickerMode] = useState<keyof LocalDateTime | null>(null);

  function renderChip(mode: keyof LocalDateTime, text: string) {
    function openPicker(): void {
      Keyboard.dismiss();
      setPickerMode(mode);
    }
    return (
      <Chip
        variant="tinted"
        label={text}
        accessibilityLabel={`${label} ${mode}, ${text}`}
        onPress={openPicker}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Text>{label}</Text>
      <ChipGroup>
        {renderChip('date', formatRelativeDate(value.date))}
        {hasTime && renderChip('time', formatTime(value.time))}
      </ChipGroup>
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {pickerMode !== null && (
        <DateTimePicker
          mode={pickerMode}
          title={`${label} ${pickerMode}`}
          value={value[pickerMode]}
          onSelect={(selection) => onChange({ ...value, [pickerMode]: selection })}
          onClose={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

interface EventTimeFieldsProps {
  time: EventTime;
  errorMessage?: string;
  onChange: (time: EventTime) => void;
}

export function EventTimeFields({ time, errorMessage, onChange }: EventTimeFieldsProps) {
  const { timeZone } = useRegion();
  const { start, end } = getLocalBounds(time, timeZone);
  // Turning "All day" on and off again restores the hours.
  const [timeBeforeToggle, setTimeBeforeToggle] = useState<EventTime | null>(null);

  function toggleAllDay(allDay: boolean): void {
    const canRestore = timeBeforeToggle?.allDay === allDay;
    onChange(canRestore ? timeBeforeToggle : setEventAllDay(time, allDay, timeZone));
    setTimeBeforeToggle({ allDay: time.allDay, start: time.start, end: time.end });
  }

  function changeBound(nextTime: EventTime): void {
    setTimeBeforeToggle(null);
    onChange(nextTime);
  }

  return (
    <Card>
      <SwitchRow title="All day" isOn={time.allDay} onChange={toggleAllDay} />
      <BoundRow
        label="Start"
        value={start}
        hasTime={!time.allDay}
        onChange={(value) => changeBound(setEventStart(time, value, timeZone))}
      />
      <BoundRow
        label="End"
        value={end}
        hasTime={!time.allDay}
        errorMessage={errorMessage}
        onChange={(value) => changeBound(setEventEnd(time, value, timeZone))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  error: { width: '100%', paddingBottom: spacing.small },
});
