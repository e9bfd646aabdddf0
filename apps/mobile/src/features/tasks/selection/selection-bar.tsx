import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconAction } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { spacing, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { ListMenu } from '../lists/list-menu';
import { RescheduleMenu } from '../reschedule-menu';
import { useTaskActions } from '../use-task-actions';

interface BarButtonProps extends IconAction {
  color?: 'accent' | 'danger';
  isDisabled: boolean;
}

function BarButton({ icon: Icon, label, color = 'accent', isDisabled, onPress }: BarButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable disabled={isDisabled} style={styles.button} onPress={onPress}>
      <Icon aria-hidden size={22} color={colors[color]} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions on the selected `tasks`. `onFinish` is called when one has been chosen. */
export function SelectionBar({ tasks, onFinish }: { tasks: TaskSummary[]; onFinish: () => void }) {
  const { completeTasks, rescheduleTasks, moveTasks, deleteTasks } = useTaskActions();
  const [openMenu, setOpenMenu] = useState<'date' | 'list' | null>(null);
  const ids = tasks.map(({ id }) => id);
  const isEmpty = ids.length === 0;
  const closeMenu = () => setOpenMenu(null);

  async function deleteSelection(): Promise<void> {
    if (await deleteTasks(ids)) {
      onFinish();
    }
  }

  return (
    <View style={styles.bar}>
      <BarButton
        icon={CalendarDays}
        label="Reschedule"
        isDisabled={isEmpty}
        onPress={() => setOpenMenu('date')}
      />
      <BarButton icon={FolderInput} label="Move" isDisabled={isEmpty} onPress={() => setOpenMenu('list')} />
      <BarButton
        icon={CircleCheck}
        label="Complete"
        isDisabled={tasks.every((task) => task.status === 'done')}
        onPress={() => void completeTasks(ids).then(onFinish)}
      />
      <BarButton
        icon={Trash2}
        label="Delete"
        color="danger"
        isDisabled={isEmpty}
        onPress={() => void deleteSelection()}
      />
      {openMenu === 'date' && (
        <RescheduleMenu
          tasks={tasks}
          onSelect={(dueDate) => void rescheduleTasks({ ids, dueDate }).then(onFinish)}
          onClose={closeMenu}
        />
      )}
      {openMenu === 'list' && (
        <ListMenu onSelect={(list) => void moveTasks(ids, list).then(onFinish)} onClose={closeMenu} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, alignItems: 'center', gap: spacing.tiny, padding: spacing.small },
});
