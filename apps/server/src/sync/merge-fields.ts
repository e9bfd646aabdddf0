import { completeFieldGroups } from '@planner/core/sync/complete-field-groups';
import { TEXT_FIELDS } from '@planner/core/sync/entities';
import type { Instant } from '@planner/core/time/time-zone';
import { isDeepStrictEqual } from 'node:util';
import type { ValidOp } from './parse-op.ts';
import type { Fields, SyncRow } from './sync-tables.ts';

const CONTENT_FIELDS = ['title', 'name', ...Object.values(TEXT_FIELDS)];

// An initial value loses to every edit, but not to a new device's defaults, which carry the epoch.
const INITIAL_VALUE_TIME = new Date(1).toISOString();

/** Returns true when `record` has a key for text that the user writes. */
export function hasContentField(record: object): boolean {
  return CONTENT_FIELDS.some((name) => name in record);
}

export function getUndeleteFields({ fields }: SyncRow): Fields {
  return 'deletedAt' in fields ? { deleted: false, deletedAt: null } : { deleted: false };
}

/** A delete without deletedAt undoes a creation, such as that of a repeating task's successor. */
function isWithdrawal(fields: Fields): boolean {
  return fields.deleted === true && fields.deletedAt === null;
}

function getRequestedFields(row: SyncRow, { fields, snapshot }: ValidOp['payload'], time: Instant): Fields {
  if (snapshot === 'create') {
    // A list has no Trash, and the device that creates it again has tasks in it.
    const canCreateAgain = row.entity === 'taskLists' || (row.isWithdrawn && !row.isPurged);
    return canCreateAgain ? getUndeleteFields(row) : {};
  }
  if (snapshot === 'recover') {
    const changedEntries = Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, row.fields[name]),
    );
    return completeFieldGroups(Object.fromEntries(changedEntries), fields);
  }
  if (isWithdrawal(fields) && time < row.lastCreatedAt) {
    return {};
  }
  // Writing in an item competes with its deletion, so the later of the two decides.
  return hasContentField(fields) ? { ...getUndeleteFields(row), ...fields } : fields;
}

export function getLaterTime(left: Instant, right: Instant): Instant {
  return left > right ? left : right;
}

/** Applies last-write-wins to each field except the line-merged one. On a tie, the later arrival wins. */
export function mergeFields(row: SyncRow, payload: ValidOp['payload'], time: Instant): SyncRow {
  const winningEntries = Object.entries(getRequestedFields(row, payload, time)).filter(
    ([name]) => name !== TEXT_FIELDS[row.entity] && time >= (row.fieldTimes[name] ?? INITIAL_VALUE_TIME),
  );
  const winningFields = Object.fromEntries(winningEntries);
  return {
    ...row,
    fields: { ...row.fields, ...winningFields },
    fieldTimes: { ...row.fieldTimes, ...Object.fromEntries(winningEntries.map(([name]) => [name, time])) },
    updatedAt: getLaterTime(row.updatedAt, time),
    lastCreatedAt: payload.snapshot === 'create' ? getLaterTime(row.lastCreatedAt, time) : row.lastCreatedAt,
    isWithdrawn: 'deleted' in winningFields ? isWithdrawal(winningFields) : row.isWithdrawn,
  };
}
