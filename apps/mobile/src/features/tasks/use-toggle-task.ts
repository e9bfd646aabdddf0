import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import { useServices } from '../../platform/use-services';
import { useAppDispatch } from '../../store/store-hooks';
import { useToast } from '../../ui/toast-provider';
import { tasksApi } from './tasks-api';

/** Returns a function that completes an open task, with Undo, or reopens a completed one. */
export function useToggleTask() {
  // Dispatching directly spares each row a subscription to the mutation's state.
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const showToast = useToast();

  return async function toggleTask({ id, status }: TaskSummary): Promise<void> {
    const reopenTask = () => void dispatch(tasksApi.endpoints.reopenTask.initiate(id, { track: false }));
    if (status === 'done') {
      reopenTask();
      return;
    }
    const { error } = await dispatch(tasksApi.endpoints.completeTask.initiate(id, { track: false }));
    if (error === undefined) {
      haptics.playSuccess();
      showToast({ message: 'Task completed', actions: [{ label: 'Undo', onPress: reopenTask }] });
    }
  };
}
