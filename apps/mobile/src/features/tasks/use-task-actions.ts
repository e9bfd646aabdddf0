import type { SkipRequest } from '@planner/core/tasks/series/skip-occurrences';
import type { Task } from '@planner/core/tasks/task';
import type { RescheduleRequest } from '@planner/core/tasks/update-tasks';
import { formatCount } from '@planner/core/text/format-count';
import { useServices } from '../../platform/use-services';
import { useAppDispatch } from '../../store/store-hooks';
import type { Action } from '../../ui/action';
import { confirmAction } from '../../ui/confirm-action';
import { useToast } from '../../ui/toast-provider';
import { useFormatters } from '../time/time-hooks';
import { tasksApi } from './tasks-api';

const { endpoints } = tasksApi;
// Dispatching untracked mutations spares each task row a subscription to their state.
const UNTRACKED = { track: false };

function describeTasks(ids: string[]): string {
  return ids.length === 1 ? 'Task' : formatCount(ids.length, 'task');
}

/** Returns the actions that rows, multi-select and Task detail share. Each shows a toast with Undo. */
export function useTaskActions() {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { formatRelativeDate, formatTime } = useFormatters();
  const showToast = useToast();

  function offerUndo(message: string, undoChange: () => unknown, otherActions: Action[] = []): void {
    showToast({ message, actions: [...otherActions, { label: 'Undo', onPress: undoChange }] });
  }

  function reopenTasks(ids: string[]) {
    return dispatch(endpoints.reopenTasks.initiate(ids, UNTRACKED));
  }

  async function skipOccurrences(request: SkipRequest): Promise<void> {
    const { data: skip } = await dispatch(endpoints.skipOccurrences.initiate(request, UNTRACKED));
    if (skip !== undefined) {
      offerUndo(`Skipped. Next: ${formatRelativeDate(skip.dueDate)}`, () =>
        dispatch(endpoints.undoTaskChange.initiate(skip.undo, UNTRACKED)),
      );
    }
  }

  async function completeTasks(ids: string[]): Promise<void> {
    const { data: completion } = await dispatch(endpoints.completeTasks.initiate(ids, UNTRACKED));
    if (completion === undefined || completion.completedIds.length === 0) {
      return;
    }
    haptics.playSuccess();
    const { completedIds, successors } = completion;
    const successor = completedIds.length === 1 ? successors[0] : undefined;
    if (successor === undefined) {
      offerUndo(`${describeTasks(completedIds)} completed`, () => reopenTasks(completedIds));
      return;
    }
    const skipMissed = () => void skipOccurrences({ id: successor.id, scope: 'missed' });
    offerUndo(
      `Completed. Next: ${formatRelativeDate(successor.dueDate)}`,
      () => reopenTasks(completedIds),
      successor.canSkipMissed ? [{ label: 'Skip missed', onPress: skipMissed }] : [],
    );
  }

  async function reopenTask(id: string): Promise<void> {
    const { error } = await reopenTasks([id]);
    if (error === undefined) {
      offerUndo('Task reopened', () => completeTasks([id]));
    }
  }

  async function toggleTask({ id, status }: Pick<Task, 'id' | 'status'>): Promise<void> {
    await (status === 'done' ? reopenTask(id) : completeTasks([id]));
  }

  async function rescheduleTasks(request: RescheduleRequest): Promise<void> {
    const { data: undo } = await dispatch(endpoints.rescheduleTasks.initiate(request, UNTRACKED));
    if (undo !== undefined) {
      const { ids, dueDate, dueTime } = request;
      const timeSuffix = dueTime ? ` ${formatTime(dueTime)}` : '';
      const message =
        dueDate === null
          ? 'Date removed'
          : `${describeTasks(ids)} moved to ${formatRelativeDate(dueDate)}${timeSuffix}`;
      offerUndo(message, () => dispatch(endpoints.undoTaskChange.initiate(undo, UNTRACKED)));
    }
  }

  async function moveTasks(ids: string[], list: { id: string | null; name: string }): Promise<void> {
    const { data: undo } = await dispatch(endpoints.moveTasks.initiate({ ids, listId: list.id }, UNTRACKED));
    if (undo !== undefined) {
      offerUndo(`${describeTasks(ids)} moved to ${list.name}`, () =>
        dispatch(endpoints.undoTaskChange.initiate(undo, UNTRACKED)),
      );
    }
  }

  /** Asks first. Returns true when the tasks were deleted. */
  async function deleteTasks(ids: string[]): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: ids.length === 1 ? 'Delete this task?' : `Delete ${describeTasks(ids)}?`,
      message: 'Deleted tasks stay in Trash for 30 days.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await dispatch(endpoints.deleteTasks.initiate(ids, UNTRACKED));
    if (error === undefined) {
      offerUndo(`${describeTasks(ids)} deleted`, () =>
        dispatch(endpoints.restoreTasks.initiate(ids, UNTRACKED)),
      );
    }
    return error === undefined;
  }

  return { completeTasks, toggleTask, rescheduleTasks, moveTasks, skipOccurrences, deleteTasks };
}
