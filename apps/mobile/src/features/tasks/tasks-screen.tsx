import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { TabHeader } from '../../navigation/tab-header';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { TextButton } from '../../ui/text-button';
import { GroupedTaskList } from './grouped-task-list';
import { QuickAddBar } from './quick-add-bar';
import { SelectionBar } from './selection/selection-bar';
import { useSelection } from './selection/use-selection';
import { TaskFilterChips } from './task-filter-chips';
import { TasksMenuButton } from './tasks-menu-button';
import { useFilteredTasks } from './use-filtered-tasks';

const OPEN_EMPTY_STATE = (
  <EmptyState title="No open tasks" message="Add one below. Try “pay rent friday at 9am @home”." />
);
const COMPLETED_EMPTY_STATE = (
  <EmptyState title="Nothing completed yet" message="Tap a task’s circle or swipe it right to complete it." />
);

export function TasksScreen() {
  const { lists, filter, tasks, selectFilter, toggleCompleted, loadNextPage } = useFilteredTasks();
  const { selectedIds, setSelectedIds, toggleSelection } = useSelection();
  const isCompletedView = filter.type === 'completed';
  const selectedTasks = selectedIds && (tasks ?? []).filter(({ id }) => selectedIds.has(id));
  const endSelection = () => setSelectedIds(null);

  const footer = selectedTasks ? (
    <SelectionBar tasks={selectedTasks} onFinish={endSelection} />
  ) : (
    !isCompletedView && (
      <QuickAddBar
        draftName="task"
        defaultDueDate={null}
        defaultListId={filter.type === 'list' ? filter.listId : null}
      />
    )
  );

  return (
    <Screen footer={footer}>
      {selectedTasks ? (
        <TabHeader title="Tasks" subtitle={`${selectedTasks.length.toLocaleString()} selected`}>
          <TextButton
            label="Select all"
            onPress={() => setSelectedIds(new Set(tasks?.map(({ id }) => id)))}
          />
          <IconButton icon={X} label="Cancel selection" onPress={endSelection} />
        </TabHeader>
      ) : (
        <TabHeader
          title={isCompletedView ? 'Completed' : 'Tasks'}
          subtitle={isCompletedView ? 'From every list' : `${(tasks?.length ?? 0).toLocaleString()} open`}
        >
          <IconButton
            icon={CircleCheck}
            label={isCompletedView ? 'Show open tasks' : 'Show completed tasks'}
            isFilled={isCompletedView}
            onPress={toggleCompleted}
          />
          <TasksMenuButton onStartSelection={() => setSelectedIds(new Set())} />
        </TabHeader>
      )}
      <TaskFilterChips lists={lists} filter={filter} onChange={selectFilter} />
      {tasks && (
        <GroupedTaskList
          key={filter.type === 'list' ? filter.listId : filter.type}
          tasks={tasks}
          isListNameHidden={filter.type === 'list'}
          selectedIds={selectedIds}
          emptyState={isCompletedView ? COMPLETED_EMPTY_STATE : OPEN_EMPTY_STATE}
          onSelect={toggleSelection}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}
