import { toLocalDateTime, type Instant } from '@planner/core/time/time-zone';
import { useFormatters, useRegion } from '../time/time-hooks';

/** Returns a function that formats an instant as, for example, "Yesterday, 14:05". */
export function useFormatInstant(): (instant: Instant) => string {
  const { formatRelativeDate, formatTime } = useFormatters();
  const { timeZone } = useRegion();
  return (instant) => {
    const { date, time } = toLocalDateTime(new Date(instant), timeZone);
    return `${formatRelativeDate(date)}, ${formatTime(time)}`;
  };
}
