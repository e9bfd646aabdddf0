import type { TaskDetail } from '@planner/core/tasks/get-task-detail';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { Row } from '../../../ui/row';
import { useToast } from '../../../ui/toast-provider';
import { ClearableRow } from './clearable-row';
import { NotePicker } from './note-picker';
import { useUpdateTaskMutation } from './task-detail-api';

export function LinkedNoteRow({ task }: { task: TaskDetail }) {
  const { id, sourceNoteId, sourceLineId, sourceNoteTitle } = task;
  const [updateTask] = useUpdateTaskMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const showToast = useToast();

  async function unlinkNote(): Promise<void> {
    const { error } = await updateTask({ id, sourceNoteId: null, sourceLineId: null });
    if (error === undefined) {
      const restoreLink = () => void updateTask({ id, sourceNoteId, sourceLineId });
      showToast({ message: 'Note unlinked', actions: [{ label: 'Undo', onPress: restoreLink }] });
    }
  }

  // The title is null when the note is in Trash.
  if (sourceNoteId === null || sourceNoteTitle === null) {
    return (
      <>
        <Row title="Linked note" icon={FileText} value="None" onPress={() => setIsPickerOpen(true)} />
        {isPickerOpen && (
          <NotePicker
            onSelect={(noteId) => void updateTask({ id, sourceNoteId: noteId, sourceLineId: null })}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </>
    );
  }
  const params = sourceLineId === null ? { id: sourceNoteId } : { id: sourceNoteId, line: sourceLineId };
  return (
    <ClearableRow
      title="Linked note"
      icon={FileText}
      value={sourceNoteTitle || 'Untitled'}
      clearAction={{ label: 'Unlink note', onPress: () => void unlinkNote() }}
      onPress={() => router.push({ pathname: '/note/[id]', params })}
    />
  );
}
