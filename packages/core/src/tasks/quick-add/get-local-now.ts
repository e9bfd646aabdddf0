import { MINUTE_MS } from '../../time/durations.ts';
import { toLocalDateTime, type LocalDateTime } from '../../time/time-zone.ts';

// The parser runs after every keystroke, and this conversion, its slowest step, changes once a minute.
let lastConversion: { epochMinute: number; timeZone: string; localNow: LocalDateTime } | undefined;

export function getLocalNow(now: Date, timeZone: string): LocalDateTime {
  const epochMinute = Math.floor(now.getTime() / MINUTE_MS);
  if (lastConversion?.epochMinute !== epochMinute || lastConversion.timeZone !== timeZone) {
    lastConversion = { epochMinute, timeZone, localNow: toLocalDateTime(now, timeZone) };
  }
  return lastConversion.localNow;
}
