import { formatCount } from '@planner/core/text/format-count';
import { SectionHeader } from '../../ui/section-header';
import { useToast } from '../../ui/toast-provider';
import { useMoveOverdueTasksMutation, useUndoOverdueMoveMutation } from './today-api';

/** A task that was due earlier today has no date to change, so the action needs `hasEarlierTasks`. */
export function OverdueHeader({ hasEarlierTasks }: { hasEarlierTasks: boolean }) {
  const [moveOverdueTasks] = useMoveOverdueTasksMutation();
  const [undoOverdueMove] = useUndoOverdueMoveMutation();
  const showToast = useToast();

  async function moveTasks(): Promise<void> {
    const { data: move } = await moveOverdueTasks();
    if (move !== undefined && move.tasks.length > 0) {
      showToast({
        message: `${formatCount(move.tasks.length, 'task')} moved to today`,
        actions: [{ label: 'Undo', onPress: () => void undoOverdueMove(move) }],
      });
    }
  }

  const action = { label: 'Move all to today', onPress: () => void moveTasks() };
  return <SectionHeader title="Overdue" color="danger" action={hasEarlierTasks ? action : undefined} />;
}
