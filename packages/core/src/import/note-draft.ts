import { collapseWhitespace } from '../text/collapse-whitespace.ts';
import type { Instant } from '../time/time-zone.ts';
import { getImportedItemId } from './create-import-key.ts';
import type { ImportedNote } from './parsed-import.ts';

/** A note as its source describes it. */
export interface NoteDraft {
  importKey: string;
  title: string;
  bodyMarkdown: string;
  /** Tags that the source stores outside the body. */
  labels?: string[];
  bodyTags?: string[];
  archived?: boolean;
  createdAt: Instant | null;
  editedAt: Instant | null;
  warnings: string[];
}

export function buildImportedNote(draft: NoteDraft, now: Date): ImportedNote {
  const labels = new Set(draft.labels?.map(collapseWhitespace).filter((label) => label !== ''));
  const bodyTags = draft.bodyTags?.filter((tag) => !labels.has(tag)) ?? [];
  const editedAt = draft.editedAt ?? draft.createdAt ?? now.toISOString();
  return {
    id: getImportedItemId(draft.importKey),
    importKey: draft.importKey,
    title: collapseWhitespace(draft.title),
    bodyMarkdown: draft.bodyMarkdown,
    tags: [...labels, ...bodyTags],
    bodyTags,
    kind: 'plain',
    eventKey: null,
    eventTitle: null,
    eventStart: null,
    logDate: null,
    archived: draft.archived ?? false,
    createdAt: draft.createdAt ?? editedAt,
    editedAt,
    warnings: [...new Set(draft.warnings)],
  };
}
