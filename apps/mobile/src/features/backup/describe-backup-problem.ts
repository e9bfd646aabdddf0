import type { Backup } from '@planner/core/api/backup-endpoints';
import { formatCount } from '@planner/core/text/format-count';

/** Returns the problem and its remedy in the user's words, or null when there is none. */
export function describeBackupProblem({
  status,
  failedNoteCount,
}: Backup): { title: string; remedy: string } | null {
  switch (status) {
    case 'running':
    case 'ok':
      return null;
    case 'needsReauth':
      return { title: 'Reconnect Google Drive', remedy: 'Backup is paused until you allow access again.' };
    case 'storageFull':
      return {
        title: 'Your Google Drive is full',
        remedy: 'Free up space there. Backup continues within an hour.',
      };
    case 'unavailable':
      return {
        title: 'Google Drive isn’t responding',
        remedy: 'Your changes are waiting, and backup will try again by itself.',
      };
    case 'notesRefused':
      return {
        title: `Google Drive refused ${formatCount(failedNoteCount, 'note')}`,
        remedy: 'Backup tries again every hour. For a full copy now, use Export .zip.',
      };
  }
}
