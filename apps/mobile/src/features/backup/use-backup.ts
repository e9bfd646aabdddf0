import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import type { AppStore } from '../../store/create-store';
import { subscribeToSignal } from '../sync/sync-events';
import { refreshBackupState, useGetBackupStateQuery } from './backup-api';

const useAppStore = useStore.withTypes<AppStore>();

/** `backup` is null when backup is off and undefined when unknown. It stays current while the screen has focus. */
export function useBackup() {
  const store = useAppStore();
  const { data } = useGetBackupStateQuery();
  const refreshBackup = useCallback(() => void refreshBackupState(store), [store]);

  useFocusEffect(
    useCallback(() => {
      refreshBackup();
      return subscribeToSignal(store, 'backup', refreshBackup);
    }, [refreshBackup, store]),
  );
  return { backup: data?.backup, isUnreachable: data === null, refreshBackup };
}
