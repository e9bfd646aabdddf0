import type { LocalDate } from '../../time/local-date.ts';
import { getMinuteOfDay } from '../../time/local-time.ts';
import type { CalendarItem } from './calendar-items.ts';

export const MINUTES_PER_DAY = 24 * 60;

/** A task or a shorter event is drawn with this duration, so that its title fits. */
const MIN_BLOCK_MINUTES = 30;

/** An item's rectangle in a day of the time grid. Minutes are wall-clock minutes, also on a DST day. */
export interface Block {
  item: CalendarItem;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnSpan: number;
  columnCount: number;
}

function getEndMinute(item: CalendarItem, date: LocalDate): number {
  if (item.endTime === null) {
    return 0;
  }
  const endsAtMidnight =
    item.endTime === '00:00' && item.type === 'event' && item.event.end > item.event.start;
  return date < item.lastDate || endsAtMidnight ? MINUTES_PER_DAY : getMinuteOfDay(item.endTime);
}

function createBlock(item: CalendarItem, date: LocalDate): Block {
  const minute = date === item.firstDate ? getMinuteOfDay(item.startTime ?? '00:00') : 0;
  const startMinute = Math.min(minute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(getEndMinute(item, date), startMinute + MIN_BLOCK_MINUTES);
  return { item, startMinute, endMinute, columnIndex: 0, columnSpan: 1, columnCount: 1 };
}

function isOverlapping(left: Block, right: Block): boolean {
  return left.startMinute < right.endMinute && right.startMinute < left.endMinute;
}

/** Splits `blocks`, which are ordered by start, into groups that overlap directly or through each other. */
function groupOverlappingBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  let groupEndMinute = 0;
  for (const block of blocks) {
    if (block.startMinute >= groupEndMinute) {
      groups.push([]);
    }
    groups.at(-1)?.push(block);
    groupEndMinute = Math.max(groupEndMinute, block.endMinute);
  }
  return groups;
}

/** Puts each block in the first free column, and widens it over the free columns to its right. */
function assignColumns(group: Block[]): Block[] {
  const columnEndMinutes: number[] = [];
  const blocks = group.map((block) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= block.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = block.endMinute;
    return { ...block, columnIndex };
  });
  const columnCount = columnEndMinutes.length;
  return blocks.map((block) => {
    const occupiedIndexes = blocks
      .filter((other) => other.columnIndex > block.columnIndex && isOverlapping(block, other))
      .map(({ columnIndex }) => columnIndex);
    return {
      ...block,
      columnCount,
      columnSpan: Math.min(columnCount, ...occupiedIndexes) - block.columnIndex,
    };
  });
}

/** Returns the blocks of the timed items on `date`, ordered by start, with overlapping ones side by side. */
export function layoutBlocks(items: CalendarItem[], date: LocalDate): Block[] {
  const blocks = items
    .filter((item) => !item.isInAllDayRow && item.firstDate <= date && date <= item.lastDate)
    .map((item) => createBlock(item, date))
    .sort((left, right) => left.startMinute - right.startMinute || right.endMinute - left.endMinute);
  return groupOverlappingBlocks(blocks).flatMap(assignColumns);
}
