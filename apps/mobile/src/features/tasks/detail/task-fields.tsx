import { describeReminderOffset, REMINDER_OFFSETS_MINUTES } from '@planner/core/reminders/reminder-offsets';
import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import { INBOX_NAME } from '@planner/core/tasks/lists/list-name';
import Bell from 'lucide-react-native/icons/bell';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/row';
import { SectionHeader } from '../../../ui/section-header';
import { ListMenu } from '../lists/list-menu';
import { getPriority, PRIORITIES } from '../priorities';
import { ChoiceRow } from './choice-row';
import { DueDateRow } from './due-date-row';
import { DueTimeRow } from './due-time-row';
import { LinkedNoteRow } from './linked-note-row';
import { RepeatRow } from './repeat-row';
import { useUpdateTaskMutation } from './task-detail-api';

export function TaskFields({ task }: { task: TaskDetail }) {
  const { id } = task;
  const [updateTask] = useUpdateTaskMutation();
  const [isListMenuOpen, setIsListMenuOpen] = useState(false);

  function describeReminder(minutes: number | null): string {
    return minutes === null
      ? `${describeReminderOffset(task.defaultReminderMinutes)} (default)`
      : describeReminderOffset(minutes);
  }

  return (
    <>
      <SectionHeader title="When" />
      <Card>
        <DueDateRow task={task} />
        <DueTimeRow task={task} />
        {task.dueTime !== null && (
          <ChoiceRow
            title="Reminder"
            icon={Bell}
            options={[null, ...REMINDER_OFFSETS_MINUTES]}
            value={task.reminderMinutes}
            getLabel={describeReminder}
            onChange={(reminderMinutes) => void updateTask({ id, reminderMinutes })}
          />
        )}
        <RepeatRow task={task} />
      </Card>
      <SectionHeader title="Details" />
      <Card>
        <Row
          title="List"
          icon={List}
          value={task.listName ?? INBOX_NAME}
          onPress={() => setIsListMenuOpen(true)}
        />
        <ChoiceRow
          title="Priority"
          icon={Flag}
          options={[...PRIORITIES.keys()].reverse()}
          value={task.priority}
          getLabel={(priority) => getPriority(priority).name}
          onChange={(priority) => void updateTask({ id, priority })}
        />
        <LinkedNoteRow task={task} />
      </Card>
      {isListMenuOpen && (
        <ListMenu
          selectedName={task.listName ?? INBOX_NAME}
          onSelect={(list) => void updateTask({ id, listId: list.id })}
          onClose={() => setIsListMenuOpen(false)}
        />
      )}
    </>
  );
}
