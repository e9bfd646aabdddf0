import { useEffect, useRef } from 'react';
import { useToast } from '../../ui/toast-provider';
import { useDismissRejectedChangeMutation, useListRejectedChangesQuery } from './events-api';
import { openEventForm } from './open-event-form';

/** Shows a toast for each change that a provider rejects. RejectedChangeBanner keeps the draft reachable. */
export function useRejectionToasts(): void {
  const showToast = useToast();
  const { data: changes } = useListRejectedChangesQuery();
  const [dismissRejectedChange] = useDismissRejectedChangeMutation();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const newChanges = changes?.filter(({ id }) => !announcedIds.current.has(id)) ?? [];
    for (const { id, kind, draft, reason } of newChanges) {
      announcedIds.current.add(id);
      if (kind === 'delete') {
        showToast({ message: `“${draft.title}” wasn’t deleted. ${reason}` });
        void dismissRejectedChange(id);
      } else {
        showToast({
          message: `“${draft.title}” wasn’t saved. ${reason}`,
          actions: [{ label: 'Open draft', onPress: () => openEventForm({ rejectedChangeId: id }) }],
        });
      }
    }
  }, [changes, dismissRejectedChange, showToast]);
}
