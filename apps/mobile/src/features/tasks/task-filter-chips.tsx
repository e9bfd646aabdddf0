import type { TaskFilter } from '@planner/core/tasks/list-tasks';
import { INBOX_NAME } from '@planner/core/tasks/lists/list-name';
import type { TaskList } from '@planner/core/tasks/task-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Chip } from '../../ui/chip';
import { ChipGroup } from '../../ui/chip-group';
import { ColorDot } from '../../ui/color-dot';
import { ListEditor } from './lists/list-editor';

interface TaskFilterChipsProps {
  lists: TaskList[];
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilterChips({ lists, filter, onChange }: TaskFilterChipsProps) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const selectList = (listId: string) => onChange({ type: 'list', listId });
  return (
    <>
      <ChipGroup isScrollable>
        <Chip
          label={INBOX_NAME}
          isSelected={filter.type === 'inbox'}
          onPress={() => onChange({ type: 'inbox' })}
        />
        <Chip label="All" isSelected={filter.type === 'all'} onPress={() => onChange({ type: 'all' })} />
        {lists.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            leading={<ColorDot color={color} />}
            isSelected={filter.type === 'list' && filter.listId === id}
            onPress={() => selectList(id)}
          />
        ))}
        <Chip label="New list" variant="tinted" trailingIcon={Plus} onPress={() => setIsEditorOpen(true)} />
      </ChipGroup>
      {isEditorOpen && (
        <ListEditor list={null} onCreate={selectList} onClose={() => setIsEditorOpen(false)} />
      )}
    </>
  );
}
