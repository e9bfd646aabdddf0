import type { Span } from '@planner/core/calendar/layout/layout-spans';
import type { ViewStyle } from 'react-native';
import { spacing } from '../../ui/theme';

export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
export const HOURS = Array.from({ length: 24 }, (_value, hour) => hour);

/** The space above the first hour and below the last. */
export const GRID_PADDING = spacing.medium;

/** A dragged block moves in steps of this length. */
export const SNAP_MINUTES = 15;

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

export function getSpanFrame(span: Omit<Span, 'item'>, columnCount: number, rowHeight: number): ViewStyle {
  return {
    position: 'absolute',
    top: span.rowIndex * rowHeight,
    height: rowHeight,
    left: toPercent(span.dayIndex / columnCount),
    width: toPercent(span.dayCount / columnCount),
    padding: 1,
  };
}
