import type { RepeatForm } from '@planner/core/tasks/series/repeat-form';
import { useState } from 'react';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { SegmentedControl } from '../../../ui/segmented-control';
import { TextField } from '../../../ui/text-field';
import { DateTimePicker } from '../../time/date-time-picker';
import { useFormatters } from '../../time/time-hooks';

const END_OPTIONS = [
  { value: 'never', label: 'No end' },
  { value: 'date', label: 'Until a date' },
  { value: 'count', label: 'A set number' },
] as const;

interface RepeatEndFieldsProps {
  form: RepeatForm;
  countError: string | undefined;
  onChange: (fields: Partial<RepeatForm>) => void;
}

export function RepeatEndFields({ form, countError, onChange }: RepeatEndFieldsProps) {
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SegmentedControl
        label="End"
        options={END_OPTIONS}
        value={form.endType}
        onChange={(endType) => onChange({ endType })}
      />
      {form.endType === 'date' && (
        <Card>
          <Row
            title="End date"
            value={formatDate(form.untilDate, 'medium')}
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      )}
      {form.endType === 'count' && (
        <Card>
          <TextField
            label="Number of times"
            inputMode="numeric"
            selectTextOnFocus
            value={form.countText}
            errorMessage={countError}
            onChangeText={(countText) => onChange({ countText })}
          />
        </Card>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="End date"
          value={form.untilDate}
          onSelect={(untilDate) => onChange({ untilDate })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
