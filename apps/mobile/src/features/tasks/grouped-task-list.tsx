import { groupTasks, type TaskGroup } from '@planner/core/tasks/group-tasks';
import type { TaskSummary } from '@planner/core/tasks/select-task-summaries';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { CardItem, getCardPosition, type CardPosition } from '../../ui/card-item';
import { scrollProps } from '../../ui/scroll-props';
import { SectionHeader } from '../../ui/section-header';
import { useRefreshControl } from '../sync/use-refresh-control';
import { useFormatters, useLocalNow, useRegion } from '../time/time-hooks';
import { SelectableTaskRow } from './selection/selectable-task-row';
import { TaskRow } from './task-row';

type ListItem =
  | { type: 'header'; key: string; group: TaskGroup }
  | { type: 'task'; key: string; group: TaskGroup; task: TaskSummary; position: CardPosition };

function buildItems(group: TaskGroup): ListItem[] {
  const rows = group.tasks.map((task, index): ListItem => ({
    type: 'task',
    key: task.id,
    group,
    task,
    position: getCardPosition(index, group.tasks.length),
  }));
  return [{ type: 'header', key: group.isOverdue ? 'overdue' : (group.date ?? 'undated'), group }, ...rows];
}

interface GroupedTaskListProps {
  tasks: TaskSummary[];
  isListNameHidden: boolean;
  /** Null outside a multi-selection. */
  selectedIds: ReadonlySet<string> | null;
  emptyState: ReactElement;
  onSelect: (id: string) => void;
  onEndReached: () => void;
}

export function GroupedTaskList({
  tasks,
  isListNameHidden,
  selectedIds,
  emptyState,
  onSelect,
  onEndReached,
}: GroupedTaskListProps) {
  const now = useLocalNow();
  const { timeZone } = useRegion();
  const { formatRelativeDate } = useFormatters();
  const refreshControl = useRefreshControl();
  const items = useMemo(() => groupTasks(tasks, now, timeZone).flatMap(buildItems), [tasks, now, timeZone]);

  function renderItem({ item }: { item: ListItem }) {
    const { date, isOverdue } = item.group;
    if (item.type === 'header') {
      return isOverdue ? (
        <SectionHeader title="Overdue" color="danger" />
      ) : (
        <SectionHeader title={date === null ? 'No date' : formatRelativeDate(date)} />
      );
    }
    const rowProps = { task: item.task, isOverdue, sectionDate: date, isListNameHidden, onSelect };
    return (
      <CardItem position={item.position}>
        {selectedIds ? (
          <SelectableTaskRow {...rowProps} isSelected={selectedIds.has(item.task.id)} />
        ) : (
          <TaskRow {...rowProps} />
        )}
      </CardItem>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      refreshControl={refreshControl}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
    />
  );
}
