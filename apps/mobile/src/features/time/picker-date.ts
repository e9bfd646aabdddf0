import { createLocalTime } from '@planner/core/time/local-time';
import type { DateTimePickerProps } from './date-time-picker-props';

type Mode = DateTimePickerProps['mode'];

/** Native pickers display a Date in the device's zone, so the value becomes that zone's wall-clock fields. */
export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2027-01-15T${value}:00`);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  if (mode === 'time') {
    return createLocalTime(date.getHours(), date.getMinutes());
  }
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}
