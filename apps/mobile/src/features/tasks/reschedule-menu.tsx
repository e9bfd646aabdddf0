import { listDateShortcuts } from '@planner/core/tasks/list-date-shortcuts';
import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import type { SkipRequest } from '@planner/core/tasks/series/skip-occurrences';
import type { LocalDate } from '@planner/core/time/local-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import FastForward from 'lucide-react-native/icons/fast-forward';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { DateTimePicker } from '../time/date-time-picker';
import { useFormatters, useToday } from '../time/time-hooks';
import { useTaskActions } from './use-task-actions';

interface RescheduleMenuProps {
  tasks: TaskSummary[];
  onSelect: (dueDate: LocalDate | null) => void;
  onClose: () => void;
}

/** Offers due dates for `tasks`. For one repeating task it also offers to skip, and does so itself. */
export function RescheduleMenu({ tasks, onSelect, onClose }: RescheduleMenuProps) {
  const today = useToday();
  const { formatDate } = useFormatters();
  const { skipOccurrences } = useTaskActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const onlyTask = tasks.length === 1 ? tasks[0] : undefined;
  const currentDate = onlyTask?.dueDate ?? today;
  const canRemoveDate =
    tasks.some((task) => task.dueDate !== null) && tasks.every((task) => task.repeatRule === null);

  function selectDate(dueDate: LocalDate | null): void {
    onClose();
    onSelect(dueDate);
  }

  function selectSkip(request: SkipRequest): void {
    onClose();
    void skipOccurrences(request);
  }

  if (isPickerOpen) {
    return (
      <DateTimePicker
        mode="date"
        title="Due date"
        value={currentDate}
        onSelect={onSelect}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Due date" onClose={onClose}>
      <Card>
        {listDateShortcuts(today).map(({ name, date }) => (
          <Row
            key={name}
            title={name}
            value={formatDate(date, 'shortWithWeekday')}
            onPress={() => selectDate(date)}
          />
        ))}
      </Card>
      <Card>
        <Row title="Pick a date" icon={CalendarDays} onPress={() => setIsPickerOpen(true)} />
        {canRemoveDate && <Row title="No date" icon={CalendarOff} onPress={() => selectDate(null)} />}
      </Card>
      {onlyTask?.status === 'open' && onlyTask.repeatRule !== null && (
        <Card>
          <Row
            title="Skip this one"
            icon={SkipForward}
            onPress={() => selectSkip({ id: onlyTask.id, scope: 'current' })}
          />
          {currentDate < today && (
            <Row
              title="Skip missed"
              icon={FastForward}
              onPress={() => selectSkip({ id: onlyTask.id, scope: 'missed' })}
            />
          )}
        </Card>
      )}
    </Sheet>
  );
}
