import { formatCount } from '@planner/core/text/format-count';
import { useAppDispatch, useAppSelector } from '../../store/store-hooks';
import { Banner } from '../../ui/banner';
import { useListRejectedTitlesQuery, useRetryRejectedChangesMutation } from './sync-api';
import { refreshAccount } from './sync-events';

const MAX_TITLE_LENGTH = 60;

function describeProblem([firstTitle, ...otherTitles]: string[]): string {
  if (firstTitle === undefined) {
    return 'Can’t sync right now. Your changes are saved on this device.';
  }
  const title =
    firstTitle.length > MAX_TITLE_LENGTH ? `${firstTitle.slice(0, MAX_TITLE_LENGTH)}…` : firstTitle;
  const others = otherTitles.length === 0 ? '' : ` and ${formatCount(otherTitles.length, 'other item')}`;
  return `Changes to “${title}”${others} couldn’t sync. They are saved on this device.`;
}

/** Appears when sync keeps failing or the server has rejected a change. */
export function SyncBanner() {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector((state) => state.sync.phase === 'failed');
  const { data: rejectedTitles = [] } = useListRejectedTitlesQuery();
  const [retryRejectedChanges] = useRetryRejectedChangesMutation();
  if (!hasFailed && rejectedTitles.length === 0) {
    return null;
  }

  async function retrySync(): Promise<void> {
    await retryRejectedChanges();
    await refreshAccount(dispatch);
  }

  return (
    <Banner
      tone="error"
      message={describeProblem(rejectedTitles)}
      action={{ label: 'Retry', onPress: () => void retrySync() }}
    />
  );
}
