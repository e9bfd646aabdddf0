import { formatCount } from '../text/format-count.ts';

/** The values of reminderMinutes that menus offer. An import can set any other. */
export const REMINDER_OFFSETS_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440];

const UNITS = [
  { name: 'week', minutes: 10_080 },
  { name: 'day', minutes: 1440 },
  { name: 'hour', minutes: 60 },
];

/** Returns a label such as "10 minutes before". */
export function describeReminderOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'At the due time';
  }
  const unit = UNITS.find(({ minutes }) => offsetMinutes % minutes === 0) ?? { name: 'minute', minutes: 1 };
  return `${formatCount(offsetMinutes / unit.minutes, unit.name)} before`;
}
