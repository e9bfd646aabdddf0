import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../ui/checkbox';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SwipeRow } from './gestures/swipe-row';
import { openTask } from './open-task';
import { getPriority } from './priorities';
import { RescheduleMenu } from './reschedule-menu';
import { TaskRowText, type TaskRowTextProps } from './task-row-text';
import { useTaskActions } from './use-task-actions';

interface TaskRowProps extends TaskRowTextProps {
  /** Called on a long press, to start a multi-selection. */
  onSelect?: (id: string) => void;
}

export const TaskRow = memo(function TaskRow({ onSelect, ...textProps }: TaskRowProps) {
  const { task, isOverdue } = textProps;
  const { toggleTask, rescheduleTasks } = useTaskActions();
  // The menu keeps its own task, because the list can recycle this row while the menu is open.
  const [menuTask, setMenuTask] = useState<TaskSummary | null>(null);
  const isDone = task.status === 'done';

  const toggleAction = { label: isDone ? 'Reopen' : 'Complete', onPress: () => void toggleTask(task) };
  const rescheduleAction = { label: 'Reschedule', onPress: () => setMenuTask(task) };
  const selectAction = onSelect && { label: 'Select', onPress: () => onSelect(task.id) };
  const actions = [toggleAction, rescheduleAction, selectAction].filter((action) => action !== undefined);

  return (
    <>
      <SwipeRow
        itemId={task.id}
        rightSwipeAction={{ ...toggleAction, icon: isDone ? Undo2 : Check, color: 'success' }}
        leftSwipeAction={{ ...rescheduleAction, icon: CalendarDays, color: 'accent' }}
      >
        <View style={styles.row}>
          <Checkbox
            label={task.title}
            isChecked={isDone}
            color={isOverdue && task.priority === 0 ? 'danger' : getPriority(task.priority).color}
            onPress={toggleAction.onPress}
          />
          <Touchable
            style={styles.button}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
            }
            onPress={() => openTask(task.id)}
            onLongPress={selectAction?.onPress}
          >
            <TaskRowText {...textProps} />
          </Touchable>
        </View>
      </SwipeRow>
      {menuTask && (
        <RescheduleMenu
          tasks={[menuTask]}
          onSelect={(dueDate) => void rescheduleTasks({ ids: [menuTask.id], dueDate })}
          onClose={() => setMenuTask(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.tiny },
  button: { flex: 1, flexDirection: 'row' },
});
