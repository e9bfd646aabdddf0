import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Fragment } from 'react';
import { EmptyState } from '../../../ui/empty-state';
import { FormScreen } from '../../../ui/form-screen';
import { IconButton } from '../../../ui/icon-button';
import { useTaskActions } from '../use-task-actions';
import { StepsSection } from './steps-section';
import { useGetTaskDetailQuery } from './task-detail-api';
import { TaskFields } from './task-fields';
import { TaskTextCard } from './task-text-card';

export function TaskDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData: task } = useGetTaskDetailQuery(id);
  const { deleteTasks } = useTaskActions();

  async function deleteTask(): Promise<void> {
    if (!(await deleteTasks([id]))) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/tasks');
    }
  }

  return (
    <FormScreen
      title="Task"
      headerRight={
        task && (
          <IconButton icon={Trash2} label="Delete task" color="danger" onPress={() => void deleteTask()} />
        )
      }
    >
      {task && (
        <Fragment key={task.id}>
          <TaskTextCard task={task} />
          <StepsSection task={task} />
          <TaskFields task={task} />
        </Fragment>
      )}
      {task === null && (
        <EmptyState
          title="This task isn’t here"
          message="It was deleted, or it hasn’t reached this device yet."
          action={{ label: 'Open Trash', onPress: () => router.push('/trash') }}
        />
      )}
    </FormScreen>
  );
}
