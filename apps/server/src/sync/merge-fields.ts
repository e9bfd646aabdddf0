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

/** True for a list, and for a row that bypassed Trash, such as the successor of an undone completion. */
function canCreateAgain({ entity, fields, isPurged }: SyncRow): boolean {
  return entity === 'taskLists' || (fields.deleted === true && fields.deletedAt === null && !isPurged);
}

function getRequestedFields(row: SyncRow, { fields, snapshot }: ValidOp['payload']): Fields {
  switch (snapshot) {
    case 'create':
      return canCreateAgain(row) ? getUndeleteFields(row) : {};
    case 'recover':
      return Object.fromEntries(
        Object.entries(fields).filter(([name, value]) => !isDeepStrictEqual(value, row.fields[name])),
      );
    case undefined:
      // Writing in an item competes with its deletion, so the later of the two decides.
      return hasContentField(fields) ? { ...getUndeleteFields(row), ...fields } : fields;
  }
}

/** Applies last-write-wins to each field except the line-merged one. On a tie, the later arrival wins. */
export function mergeFields(row: SyncRow, payload: ValidOp['payload'], time: Instant): SyncRow {
  const fields = { ...row.fields };
  const fieldTimes = { ...row.fieldTimes };
  for (const [name, value] of Object.entries(getRequestedFields(row, payload))) {
    if (name !== TEXT_FIELDS[row.entity] && time >= (fieldTimes[name] ?? INITIAL_VALUE_TIME)) {
      fields[name] = value;
      fieldTimes[name] = time;
    }
  }
  return { ...row, fields, fieldTimes, updatedAt: time > row.updatedAt ? time : row.updatedAt };
}
