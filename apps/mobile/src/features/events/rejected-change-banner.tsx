import { Banner } from '../../ui/banner';
import { useListRejectedChangesQuery } from './events-api';
import { openEventForm } from './open-event-form';

/** Links to the oldest rejected draft until the user saves or discards it. */
export function RejectedChangeBanner() {
  const { data: changes } = useListRejectedChangesQuery();
  const change = changes?.find(({ kind }) => kind !== 'delete');
  if (change === undefined) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={`Unsaved draft: ${change.draft.title}`}
      action={{ label: 'Review', onPress: () => openEventForm({ rejectedChangeId: change.id }) }}
    />
  );
}
