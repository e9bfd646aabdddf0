import { describeRepeatRule } from '@planner/core/tasks/recurrence/describe-repeat-rule';
import { formatRepeatRule } from '@planner/core/tasks/recurrence/format-repeat-rule';
import type { RepeatRule } from '@planner/core/tasks/recurrence/repeat-rule';
import { listMonthlyRules } from '@planner/core/tasks/series/repeat-patterns';
import type { LocalDate } from '@planner/core/time/local-date';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { WeekdayPicker } from './weekday-picker';

interface RepeatDayFieldsProps {
  pattern: RepeatRule;
  fromDate: LocalDate;
  onChange: (pattern: RepeatRule) => void;
}

function describePattern(pattern: RepeatRule): string {
  return describeRepeatRule(formatRepeatRule(pattern));
}

/** Selects the days within a week or a month. */
export function RepeatDayFields({ pattern, fromDate, onChange }: RepeatDayFieldsProps) {
  if (pattern.frequency === 'WEEKLY') {
    return (
      <WeekdayPicker value={pattern.weekdays} onChange={(weekdays) => onChange({ ...pattern, weekdays })} />
    );
  }
  if (pattern.frequency !== 'MONTHLY') {
    return null;
  }
  const optionsByLabel = new Map(
    [...listMonthlyRules(fromDate), pattern].map((option) => [describePattern(option), option]),
  );
  return (
    <Card>
      {[...optionsByLabel].map(([label, option]) => (
        <Row key={label} title={label} isSelected={option === pattern} onPress={() => onChange(option)} />
      ))}
    </Card>
  );
}
