import {
  createRepeatForm,
  getDefaultPattern,
  previewRepeatForm,
  type RepeatForm,
} from '@planner/core/tasks/series/repeat-form';
import type { Task } from '@planner/core/tasks/task';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { SwitchRow } from '../../../ui/switch-row';
import { TextButton } from '../../../ui/text-button';
import { TextField } from '../../../ui/text-field';
import { useToday } from '../../time/time-hooks';
import { RepeatDayFields } from './repeat-day-fields';
import { RepeatEndFields } from './repeat-end-fields';
import { RepeatSummary } from './repeat-summary';

const FREQUENCY_OPTIONS = [
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
  { value: 'YEARLY', label: 'Yearly' },
] as const;

const UNIT_LABELS = { DAILY: 'Days', WEEKLY: 'Weeks', MONTHLY: 'Months', YEARLY: 'Years' };

interface RepeatEditorProps {
  task: Task;
  onSave: (repeat: Pick<Task, 'repeatRule' | 'repeatFrom'>) => void;
  onClose: () => void;
}

export function RepeatEditor({ task, onSave, onClose }: RepeatEditorProps) {
  const today = useToday();
  const fromDate = task.dueDate ?? today;
  const [form, setForm] = useState(() => createRepeatForm(task, fromDate));
  const preview = previewRepeatForm(form, fromDate);
  const updateForm = (fields: Partial<RepeatForm>) =>
    setForm((previousForm) => ({ ...previousForm, ...fields }));

  function saveRule(repeatRule: string | null): void {
    onClose();
    onSave({ repeatRule, repeatFrom: repeatRule === null ? 'schedule' : form.repeatFrom });
  }

  return (
    <Sheet title="Repeat" onClose={onClose}>
      <SegmentedControl
        label="Frequency"
        options={FREQUENCY_OPTIONS}
        value={form.pattern.frequency}
        onChange={(frequency) => updateForm({ pattern: getDefaultPattern(frequency, fromDate) })}
      />
      {form.repeatFrom === 'schedule' && (
        <RepeatDayFields
          pattern={form.pattern}
          fromDate={fromDate}
          onChange={(pattern) => updateForm({ pattern })}
        />
      )}
      <Card>
        <TextField
          label={`${UNIT_LABELS[form.pattern.frequency]} between repeats`}
          inputMode="numeric"
          selectTextOnFocus
          value={form.intervalText}
          errorMessage={preview.errors.interval}
          onChangeText={(intervalText) => updateForm({ intervalText })}
        />
        <SwitchRow
          title="Repeat from completion"
          subtitle="Counts from the day you complete it"
          isOn={form.repeatFrom === 'completion'}
          onChange={(isOn) => updateForm({ repeatFrom: isOn ? 'completion' : 'schedule' })}
        />
      </Card>
      <RepeatEndFields form={form} countError={preview.errors.count} onChange={updateForm} />
      <RepeatSummary preview={preview} />
      <Button
        label="Save"
        isDisabled={preview.repeatRule === null}
        onPress={() => saveRule(preview.repeatRule)}
      />
      {task.repeatRule !== null && (
        <TextButton label="Stop repeating" color="danger" onPress={() => saveRule(null)} />
      )}
    </Sheet>
  );
}
