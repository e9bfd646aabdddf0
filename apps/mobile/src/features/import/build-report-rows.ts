import type { ImportItem, ImportPreview } from '@planner/core/import/preview-import';
import { getCardPosition, type CardPosition } from '../../ui/card-item';
import type { ColorName } from '../../ui/theme';

/** A row of the virtualized list in the preview and the summary. */
export type ReportRow = { key: string } & (
  | { type: 'header'; title: string; color?: ColorName; selectableIds: string[] }
  | { type: 'item'; position: CardPosition; item: ImportItem }
  | { type: 'message'; position: CardPosition; title: string; message: string }
);

export function buildItemRows(title: string, items: ImportItem[]): ReportRow[] {
  const selectableIds = items.filter((item) => !item.isDuplicate).map(({ id }) => id);
  const rows = items.map((item, index): ReportRow => ({
    key: item.id,
    type: 'item',
    position: getCardPosition(index, items.length),
    item,
  }));
  return rows.length === 0 ? [] : [{ key: title, type: 'header', title, selectableIds }, ...rows];
}

function buildMessageRows(
  title: string,
  messages: { title: string; message: string }[],
  color?: ColorName,
): ReportRow[] {
  const rows = messages.map((message, index): ReportRow => ({
    ...message,
    key: `${title}:${index}`,
    type: 'message',
    position: getCardPosition(index, messages.length),
  }));
  return rows.length === 0 ? [] : [{ key: title, type: 'header', title, color, selectableIds: [] }, ...rows];
}

export function buildErrorRows({ errors }: ImportPreview): ReportRow[] {
  const messages = errors.map(({ path, message }) => ({ title: path || 'Empty folder', message }));
  return buildMessageRows('Couldn’t be read', messages, 'danger');
}

export function buildSkippedRows({ skipped }: ImportPreview): ReportRow[] {
  const messages = skipped.map(({ title, reason }) => ({ title: title || 'Untitled', message: reason }));
  return buildMessageRows('Left out', messages);
}
