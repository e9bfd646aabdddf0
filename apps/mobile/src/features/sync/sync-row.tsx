import type { SyncStatus } from '@planner/core/sync/create-sync-scheduler';
import { formatCount } from '@planner/core/text/format-count';
import { useAppSelector } from '../../store/store-hooks';
import { Row } from '../../ui/row';
import { useCountUnsentChangesQuery } from './sync-api';
import { useRefresh } from './use-refresh';

const PHASE_LABELS: Record<SyncStatus['phase'], string> = {
  starting: 'Syncing…',
  synced: 'Up to date',
  offline: 'Offline',
  retrying: 'Trying again…',
  failed: 'Can’t sync',
};

function describeStatus(phase: SyncStatus['phase'], unsentCount: number): string {
  if (unsentCount === 0) {
    return PHASE_LABELS[phase];
  }
  const queueText = `${formatCount(unsentCount, 'item')} waiting to sync`;
  return phase === 'synced' ? queueText : `${PHASE_LABELS[phase]} · ${queueText}`;
}

export function SyncRow() {
  const phase = useAppSelector((state) => state.sync.phase);
  const { data: unsentCount = 0 } = useCountUnsentChangesQuery();
  const { isRefreshing, startRefresh } = useRefresh();
  return (
    <Row
      title="Sync now"
      subtitle={describeStatus(isRefreshing ? 'starting' : phase, unsentCount)}
      onPress={startRefresh}
    />
  );
}
