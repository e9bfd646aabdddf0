import type { TaskList } from '@planner/core/tasks/task-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ColorDot } from '../../../ui/color-dot';
import { EmptyState } from '../../../ui/empty-state';
import { FormScreen } from '../../../ui/form-screen';
import { IconButton } from '../../../ui/icon-button';
import { Row } from '../../../ui/row';
import { ReorderableCard } from '../gestures/reorderable-card';
import { ListEditor } from './list-editor';
import { useListTaskListsQuery, useMoveTaskListMutation } from './lists-api';

export function ListsScreen() {
  const { data: lists } = useListTaskListsQuery();
  const [moveList] = useMoveTaskListMutation();
  const [editor, setEditor] = useState<{ list: TaskList | null } | null>(null);
  const rows = (lists ?? []).map((list) => ({
    id: list.id,
    label: list.name,
    content: (
      <Row title={list.name} leading={<ColorDot color={list.color} />} onPress={() => setEditor({ list })} />
    ),
  }));

  return (
    <FormScreen
      title="Lists"
      headerRight={<IconButton icon={Plus} label="New list" onPress={() => setEditor({ list: null })} />}
    >
      <ReorderableCard rows={rows} onMove={moveList} />
      {lists?.length === 0 && (
        <EmptyState title="No lists yet" message="Tap +, or type @ and a name when you add a task." />
      )}
      {editor && <ListEditor list={editor.list} onClose={() => setEditor(null)} />}
    </FormScreen>
  );
}
