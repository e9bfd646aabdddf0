import { createEditorBuffer, type ExternalEdit } from '@planner/core/notes/create-editor-buffer';
import { getNoteBody } from '@planner/core/notes/get-note-detail';
import { useFocusEffect, usePreventRemove } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../../account/use-account';
import { useAppDispatch } from '../../store/store-hooks';
import { confirmAction } from '../../ui/confirm-action';
import type { NewNoteKind } from '../notes/note-navigation';
import { editorApi } from './editor-api';
import { subscribeToUnload } from './subscribe-to-unload';

const { saveNoteBody, deleteNoteIfEmpty } = editorApi.endpoints;

const DISCARD_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'Your latest changes to this note couldn’t be saved.',
  confirmLabel: 'Discard changes',
};

/** Saves the editor's text continuously, on leaving and on backgrounding. Its arguments must not change. */
export function useEditorBuffer(
  id: string,
  newNoteKind: NewNoteKind | undefined,
  sendExternalEdit: (edit: ExternalEdit) => void,
) {
  const account = useAccount();
  const dispatch = useAppDispatch();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [buffer] = useState(() =>
    createEditorBuffer({
      readBody: () => getNoteBody(account, id),
      // A tracked mutation would keep both texts in the store and render the screen on each save.
      saveBody: (baseText, text) =>
        dispatch(saveNoteBody.initiate({ id, kind: newNoteKind, baseText, text }, { track: false })).unwrap(),
      sendExternalEdit,
      onSuccess: () => setHasSaveFailed(false),
      onError: () => setHasSaveFailed(true),
    }),
  );

  const saveUnsavedText = useCallback(
    () => (buffer.hasUnsavedText() ? buffer.flushText() : Promise.resolve()),
    [buffer],
  );

  // A screen that opens above this one can change the note: completing a task checks its line.
  useFocusEffect(useCallback(() => () => void saveUnsavedText(), [saveUnsavedText]));

  useEffect(() => {
    const unsubscribeFunctions = [
      account.subscribeToChanges((tables) => tables.includes('notes') && buffer.scheduleFlush()),
      account.services.device.subscribeToBackground(() => void saveUnsavedText()),
      subscribeToUnload(buffer.hasUnsavedText),
    ];
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      void saveUnsavedText().then(
        () => newNoteKind && dispatch(deleteNoteIfEmpty.initiate(id, { track: false })),
      );
    };
  }, [account, buffer, dispatch, id, newNoteKind, saveUnsavedText]);

  usePreventRemove(hasSaveFailed, ({ repeat }) => {
    void confirmAction(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) {
        setHasSaveFailed(false);
        repeat();
      }
    });
  });

  return { buffer, hasSaveFailed };
}
