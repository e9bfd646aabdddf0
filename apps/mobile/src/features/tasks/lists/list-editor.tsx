import { getNextListColor } from '@planner/core/tasks/lists/list-colors';
import type { TaskList } from '@planner/core/tasks/task-list';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { confirmAction } from '../../../ui/confirm-action';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { ListColorPicker } from './list-color-picker';
import {
  useCreateTaskListMutation,
  useDeleteTaskListMutation,
  useListTaskListsQuery,
  useUpdateTaskListMutation,
} from './lists-api';

interface ListEditorProps {
  /** Null creates a list. */
  list: TaskList | null;
  onCreate?: (listId: string) => void;
  onClose: () => void;
}

export function ListEditor({ list, onCreate, onClose }: ListEditorProps) {
  const { data: lists = [] } = useListTaskListsQuery();
  const [createList, creation] = useCreateTaskListMutation();
  const [updateList, update] = useUpdateTaskListMutation();
  const [deleteList] = useDeleteTaskListMutation();
  const [name, setName] = useState(list?.name ?? '');
  const [color, setColor] = useState(list?.color ?? getNextListColor(lists.length));

  async function saveList(): Promise<void> {
    const { data: newListId, error } = await (list
      ? updateList({ id: list.id, name, color })
      : createList({ name, color }));
    if (newListId) {
      onCreate?.(newListId);
    }
    if (error === undefined) {
      onClose();
    }
  }

  async function confirmDeletion({ id, name: storedName }: TaskList): Promise<void> {
    onClose();
    const title = `Delete “${storedName}”?`;
    if (await confirmAction({ title, message: 'Its tasks move to the Inbox.', confirmLabel: 'Delete' })) {
      await deleteList(id);
    }
  }

  return (
    <Sheet title={list ? 'Edit list' : 'New list'} onClose={onClose}>
      <Card>
        <TextField
          label="List name"
          value={name}
          autoFocus={list === null}
          enterKeyHint="done"
          errorMessage={(creation.error ?? update.error)?.message}
          onChangeText={setName}
          onSubmitEditing={() => void saveList()}
        />
      </Card>
      <ListColorPicker value={color} onChange={setColor} />
      <Button label="Save" onPress={() => void saveList()} />
      {list && (
        <Button label="Delete list" variant="destructive" onPress={() => void confirmDeletion(list)} />
      )}
    </Sheet>
  );
}
