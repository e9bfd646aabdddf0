import { useState } from 'react';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { radii, spacing, useTheme } from '../../ui/theme';
import type { DateTimePickerProps } from './date-time-picker-props';

export function DateTimePicker({ mode, title, value, onSelect, onClose }: DateTimePickerProps) {
  const { colors } = useTheme();
  const [inputValue, setInputValue] = useState(value);

  function confirmValue(): void {
    if (inputValue !== '') {
      onClose();
      onSelect(inputValue);
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        value={inputValue}
        max={mode === 'date' ? '9999-12-31' : undefined}
        style={{
          padding: spacing.large,
          border: 0,
          borderRadius: radii.card,
          font: '17px system-ui',
          color: colors.text,
          backgroundColor: colors.surface,
        }}
        onChange={(event) => setInputValue(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && confirmValue()}
      />
      <Button label="Done" isDisabled={inputValue === ''} onPress={confirmValue} />
    </Sheet>
  );
}
