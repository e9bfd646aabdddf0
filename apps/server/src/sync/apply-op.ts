import { getText, TEXT_FIELDS } from '@planner/core/sync/entities';
import type { Instant } from '@planner/core/time/time-zone';
import { createConflictCopy } from './create-conflict-copy.ts';
import { getLaterTime, getUndeleteFields, hasContentField, mergeFields } from './merge-fields.ts';
import { getInitialLineHashes, mergeText } from './merge-text.ts';
import type { ValidOp } from './parse-op.ts';
import { createSyncRow } from './sync-rows.ts';
import type { SyncRow } from './sync-tables.ts';
import { isTombstone } from './trash.ts';

export interface OpResult {
  row: SyncRow;
  conflictCopy?: SyncRow;
}

/** Limits the op's time to the server's, so that a fast clock does not win against later edits. */
function getOpTime({ createdAt }: ValidOp, storedRow: SyncRow | undefined, now: Instant): Instant {
  const latestTime = getLaterTime(now, storedRow?.updatedAt ?? now);
  return createdAt < latestTime ? createdAt : latestTime;
}

function createRow({ entity, entityId, payload: { fields, snapshot } }: ValidOp, time: Instant): SyncRow {
  const editedNames = snapshot === 'recover' ? Object.keys(fields) : [];
  const fieldTimes = Object.fromEntries(editedNames.map((name) => [name, time]));
  return { ...createSyncRow({ entity, id: entityId, fields, updatedAt: time }), fieldTimes };
}

function applyText(row: SyncRow, { payload }: ValidOp, now: Instant): OpResult {
  const textField = TEXT_FIELDS[row.entity];
  const text = getText(row.entity, payload.fields);
  if (textField === undefined || text === undefined) {
    return { row };
  }
  const mergedText = mergeText(row, text, payload);
  if (mergedText === row.fields[textField]) {
    return { row };
  }
  // As in addLogEntry, a date's first entry on a device restores that date's log from Trash.
  const isFirstLogEntry = payload.snapshot === 'create' && row.fields.kind === 'dailyLog';
  const restoredFields = isFirstLogEntry ? getUndeleteFields(row) : {};
  const erasedFields = row.isPurged ? { title: payload.fields.title } : {};
  return {
    row: {
      ...row,
      // On a conflict the row takes the op's text, which is the base of its sender's next edit.
      fields: { ...row.fields, ...erasedFields, ...restoredFields, [textField]: mergedText ?? text },
      initialLineHashes: getInitialLineHashes(row),
    },
    conflictCopy: mergedText === null ? createConflictCopy(row, now) : undefined,
  };
}

/** Trash lists the rows that have a deletedAt. A deleted row that has content must be among them. */
function keepContentInTrash(row: SyncRow, now: Instant): SyncRow {
  if (isTombstone(row.entity, row.fields)) {
    return row;
  }
  const isHidden = row.fields.deleted === true && row.fields.deletedAt === null;
  const fields = isHidden ? { ...row.fields, deletedAt: now } : row.fields;
  return { ...row, fields, isPurged: false };
}

/** A task that `restoreParentTasks` returned to Trash is no longer purged, but still lacks its text. */
function isContentErased({ entity, fields, isPurged }: SyncRow): boolean {
  return (
    isPurged ||
    (entity === 'tasks' && fields.deleted === true && isTombstone(entity, { ...fields, deletedAt: null }))
  );
}

/** Returns the row after `op`, or 'rowMissing' when its sender must supply the whole row. */
export function applyOp(storedRow: SyncRow | undefined, op: ValidOp, now: Instant): OpResult | 'rowMissing' {
  const { fields, snapshot } = op.payload;
  const time = getOpTime(op, storedRow, now);
  if (storedRow === undefined) {
    return snapshot === undefined ? 'rowMissing' : { row: createRow(op, time) };
  }
  const needsContent = hasContentField(fields) || fields.deleted === false;
  if (snapshot === undefined && needsContent && isContentErased(storedRow)) {
    return 'rowMissing';
  }
  if (snapshot === undefined && storedRow.isPurged) {
    return { row: storedRow };
  }
  if (snapshot === 'recover' && isTombstone(op.entity, fields)) {
    return { row: storedRow };
  }
  const { row, conflictCopy } = applyText(mergeFields(storedRow, op.payload, time), op, now);
  return { row: keepContentInTrash(row, now), conflictCopy };
}
