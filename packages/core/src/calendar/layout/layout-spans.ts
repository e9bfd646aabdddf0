import { addDays, countDays, type LocalDate } from '../../time/local-date.ts';
import type { CalendarItem } from './calendar-items.ts';

/** An item's bar across the days of the all-day row or of a week in the month view. */
export interface Span {
  item: CalendarItem;
  dayIndex: number;
  dayCount: number;
  rowIndex: number;
}

/** Gives each item that overlaps the days the first row that is free. Longer items come first. */
export function layoutSpans(items: CalendarItem[], startDate: LocalDate, dayCount: number): Span[] {
  const endDate = addDays(startDate, dayCount);
  const rowEndIndexes: number[] = [];
  return items
    .filter((item) => item.firstDate < endDate && item.lastDate >= startDate)
    .map((item) => {
      const dayIndex = Math.max(countDays(startDate, item.firstDate), 0);
      const endIndex = Math.min(countDays(startDate, item.lastDate) + 1, dayCount);
      return { item, dayIndex, dayCount: endIndex - dayIndex };
    })
    .sort((left, right) => left.dayIndex - right.dayIndex || right.dayCount - left.dayCount)
    .map((span) => {
      const freeIndex = rowEndIndexes.findIndex((endIndex) => endIndex <= span.dayIndex);
      const rowIndex = freeIndex === -1 ? rowEndIndexes.length : freeIndex;
      rowEndIndexes[rowIndex] = span.dayIndex + span.dayCount;
      return { ...span, rowIndex };
    });
}

export function filterDaySpans(spans: Span[], dayIndex: number): Span[] {
  return spans.filter((span) => span.dayIndex <= dayIndex && dayIndex < span.dayIndex + span.dayCount);
}

/** Splits `spans` into those that fit `rowCount` rows and the rest. A day with hidden spans keeps its last row free. */
export function limitSpanRows(
  spans: Span[],
  rowCount: number,
): { visibleSpans: Span[]; hiddenSpans: Span[] } {
  const overflowingSpans = spans.filter(({ rowIndex }) => rowIndex >= rowCount);
  const hasOverflow = ({ dayIndex, dayCount }: Span) =>
    overflowingSpans.some(
      (other) => other.dayIndex < dayIndex + dayCount && dayIndex < other.dayIndex + other.dayCount,
    );
  const isVisible = (span: Span) =>
    span.rowIndex < rowCount - 1 || (span.rowIndex === rowCount - 1 && !hasOverflow(span));
  return { visibleSpans: spans.filter(isVisible), hiddenSpans: spans.filter((span) => !isVisible(span)) };
}
