import type { NoteDetail } from '@planner/core/notes/get-note-detail';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileClock from 'lucide-react-native/icons/file-clock';
import Trash from 'lucide-react-native/icons/trash';
import { confirmAction } from '../../ui/confirm-action';
import { MenuSheet, type MenuItem } from '../../ui/menu-sheet';
import { useToast } from '../../ui/toast-provider';
import {
  useDeleteNoteMutation,
  useRestoreNoteMutation,
  useSetNoteArchivedMutation,
} from '../notes/notes-api';

const DELETE_CONFIRMATION = {
  title: 'Delete this note?',
  message: 'You can restore it from Trash for 30 days.',
  confirmLabel: 'Delete',
};

export function NoteMenu({ note, onClose }: { note: NoteDetail; onClose: () => void }) {
  const { id, archived } = note;
  const showToast = useToast();
  const [setNoteArchived] = useSetNoteArchivedMutation();
  const [deleteNote] = useDeleteNoteMutation();
  const [restoreNote] = useRestoreNoteMutation();

  function closeNote(message: string, undoChange: () => unknown): void {
    router.back();
    showToast({ message, actions: [{ label: 'Undo', onPress: undoChange }] });
  }

  async function archiveNote(): Promise<void> {
    if ((await setNoteArchived({ id, archived: true })).error === undefined) {
      closeNote('Note archived', () => setNoteArchived({ id, archived: false }));
    }
  }

  async function confirmDeletion(): Promise<void> {
    if ((await confirmAction(DELETE_CONFIRMATION)) && (await deleteNote(id)).error === undefined) {
      closeNote('Note moved to Trash', () => restoreNote(id));
    }
  }

  const archiveItem = { title: 'Archive', icon: Archive, onPress: () => void archiveNote() };
  const items: MenuItem[] = [
    {
      title: 'Version history',
      icon: FileClock,
      hasChevron: true,
      onPress: () => router.push({ pathname: '/note-history/[id]', params: { id } }),
    },
    ...(archived || note.kind === 'template' ? [] : [archiveItem]),
    { title: 'Delete', icon: Trash, color: 'danger', onPress: () => void confirmDeletion() },
  ];
  return <MenuSheet title={note.title || 'Untitled'} items={items} onClose={onClose} />;
}
