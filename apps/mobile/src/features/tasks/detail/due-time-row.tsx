import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import type { LocalTime } from '@planner/core/time/local-time';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { DateTimePicker } from '../../time/date-time-picker';
import { useFormatters } from '../../time/time-hooks';
import { ClearableRow } from './clearable-row';
import { ScopeMenu } from './scope-menu';
import { useSetTaskTimeMutation } from './task-detail-api';

const INITIAL_PICKER_TIME = '09:00';

export function DueTimeRow({ task }: { task: TaskDetail }) {
  const { formatTime } = useFormatters();
  const [setTaskTime] = useSetTaskTimeMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pendingChange, setPendingChange] = useState<{ id: string; dueTime: LocalTime | null } | null>(null);

  function selectTime(dueTime: LocalTime | null): void {
    if (task.repeatRule !== null && task.status === 'open') {
      setPendingChange({ id: task.id, dueTime });
    } else {
      void setTaskTime({ id: task.id, dueTime, scope: 'occurrence' });
    }
  }

  return (
    <>
      <ClearableRow
        title="Time"
        icon={Clock}
        value={task.dueTime === null ? 'None' : formatTime(task.dueTime)}
        clearAction={task.dueTime === null ? null : { label: 'Remove time', onPress: () => selectTime(null) }}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Due time"
          value={task.dueTime ?? INITIAL_PICKER_TIME}
          onSelect={selectTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {pendingChange && (
        <ScopeMenu
          onSelect={(scope) => void setTaskTime({ ...pendingChange, scope })}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  );
}
