import type { Backup } from '@planner/core/api/backup-endpoints';
import { formatRelativeDate, formatTime } from '@planner/core/time/format-date-time';
import { toLocalDateTime } from '@planner/core/time/time-zone';
import { Row } from '../../ui/row';
import { useRegion, useToday } from '../time/time-hooks';

export function BackupStatusRow({ backup }: { backup: Backup }) {
  const { locale, timeZone, uses24HourClock } = useRegion();
  const today = useToday();

  function describeLastSuccess(): string {
    if (backup.lastSuccessAt === null) {
      return 'Not yet';
    }
    const { date, time } = toLocalDateTime(new Date(backup.lastSuccessAt), timeZone);
    return `${formatRelativeDate(date, today, locale)}, ${formatTime(time, locale, uses24HourClock)}`;
  }

  return (
    <Row
      title="Last backup"
      value={backup.status === 'running' ? 'Backing up…' : describeLastSuccess()}
      subtitle={backup.email}
    />
  );
}
