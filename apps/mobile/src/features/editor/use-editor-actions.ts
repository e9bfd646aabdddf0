import { listTags } from '@planner/core/notes/list-notes';
import { suggestLinkTitles } from '@planner/core/notes/note-links';
import type { Task } from '@planner/core/tasks/task';
import { router } from 'expo-router';
import { useAccount } from '../../account/use-account';
import { useToast } from '../../ui/toast-provider';
import { useOpenUrl } from '../events/use-open-url';
import { openNote } from '../notes/note-navigation';
import { openTask } from '../tasks/open-task';
import { useFormatters, useRegion } from '../time/time-hooks';
import { editorApi } from './editor-api';
import type { EditorActions } from './editor-protocol';

/** Returns the editor's actions that do not concern its text or focus. */
export function useEditorActions(noteId: string): Omit<EditorActions, 'loadText' | 'onEdit' | 'onFocus'> {
  const account = useAccount();
  const showToast = useToast();
  const openUrl = useOpenUrl();
  const { locale } = useRegion();
  const { formatRelativeDate, formatTime } = useFormatters();
  const [createLineTask] = editorApi.useCreateLineTaskMutation();
  const [findLineTask] = editorApi.useLazyFindLineTaskQuery();
  const [resolveNoteLink] = editorApi.useResolveNoteLinkMutation();

  function describeNewTask({ dueDate, dueTime }: Task): string {
    const dueText = [dueDate && formatRelativeDate(dueDate), dueTime && formatTime(dueTime)]
      .filter(Boolean)
      .join(', ');
    return dueText === '' ? 'Task added' : `Task added for ${dueText}`;
  }

  async function createTask(lineId: string, lineText: string): Promise<boolean> {
    const { data } = await createLineTask({ noteId, lineId, lineText, locale });
    if (data !== undefined) {
      showToast({
        message: data.isNew ? describeNewTask(data.task) : 'This line is already a task',
        actions: [{ label: 'Open', onPress: () => openTask(data.task.id) }],
      });
    }
    return data !== undefined;
  }

  async function openLineTask(lineId: string): Promise<void> {
    const { data: task } = await findLineTask({ noteId, lineId });
    if (task === null) {
      showToast({
        message: 'This task was deleted',
        actions: [{ label: 'Open Trash', onPress: () => router.push('/trash') }],
      });
    } else if (task !== undefined) {
      openTask(task.id);
    }
  }

  async function openLinkedNote(title: string): Promise<void> {
    const { data: id } = await resolveNoteLink(title);
    if (id !== undefined && id !== noteId) {
      openNote(id);
    }
  }

  const linkHandlers = { url: openUrl, note: openLinkedNote, task: openLineTask };
  return {
    createTask,
    openLink: (kind, target) => void linkHandlers[kind](target),
    suggestTitles: (text) => suggestLinkTitles(account, text),
    listTags: () => listTags(account),
    onOversizedEdit: () =>
      showToast({ message: 'That text wasn’t added, because a note can hold up to 2 MB.' }),
  };
}
