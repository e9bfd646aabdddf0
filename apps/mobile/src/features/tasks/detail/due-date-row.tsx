import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import type { ChangeScope } from '@planner/core/tasks/series/edit-schedule';
import type { LocalDate } from '@planner/core/time/local-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Row } from '../../../ui/row';
import { useFormatters } from '../../time/time-hooks';
import { RescheduleMenu } from '../reschedule-menu';
import { useTaskActions } from '../use-task-actions';
import { ScopeMenu } from './scope-menu';
import { useRescheduleSeriesMutation } from './task-detail-api';

export function DueDateRow({ task }: { task: TaskDetail }) {
  const { formatRelativeDate } = useFormatters();
  const { rescheduleTasks } = useTaskActions();
  const [rescheduleSeries] = useRescheduleSeriesMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [pendingDate, setPendingDate] = useState<LocalDate | null>(null);

  function saveDate(dueDate: LocalDate | null, scope: ChangeScope): void {
    if (scope === 'series' && dueDate !== null) {
      void rescheduleSeries({ id: task.id, dueDate });
    } else {
      void rescheduleTasks({ ids: [task.id], dueDate });
    }
  }

  function selectDate(dueDate: LocalDate | null): void {
    if (task.repeatRule !== null && task.status === 'open') {
      setPendingDate(dueDate);
    } else {
      saveDate(dueDate, 'occurrence');
    }
  }

  return (
    <>
      <Row
        title="Date"
        icon={CalendarDays}
        value={task.dueDate === null ? 'None' : formatRelativeDate(task.dueDate)}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <RescheduleMenu tasks={[task]} onSelect={selectDate} onClose={() => setIsMenuOpen(false)} />
      )}
      {pendingDate !== null && (
        <ScopeMenu onSelect={(scope) => saveDate(pendingDate, scope)} onClose={() => setPendingDate(null)} />
      )}
    </>
  );
}
