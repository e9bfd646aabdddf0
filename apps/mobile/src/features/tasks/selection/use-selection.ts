import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useServices } from '../../../platform/use-services';

/** Holds the ids of a multi-selection, or null when there is none. Android's Back ends the selection. */
export function useSelection() {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  const toggleSelection = useCallback(
    (id: string) => {
      haptics.playSelection();
      setSelectedIds((previousIds) => {
        const ids = new Set(previousIds);
        if (ids.has(id)) {
          ids.delete(id);
        } else {
          ids.add(id);
        }
        return ids;
      });
    },
    [haptics],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return { selectedIds, setSelectedIds, toggleSelection };
}
