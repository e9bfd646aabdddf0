import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../platform/use-services';

/** Serves /new/task, /new/log and /new/note, for links, home-screen actions and keyboard shortcuts. */
export function NewItemRedirect() {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const { createId } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (kind === 'note') {
        router.replace({ pathname: '/note/[id]', params: { id: createId(), new: 'plain' } });
      } else {
        router.dismissTo({ pathname: '/', params: { compose: kind, request: createId() } });
      }
    }, [createId, kind]),
  );
  return null;
}
