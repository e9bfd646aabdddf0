import type { PulledRow, PullPage, PullRequest } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { getLatestCheckpoint } from './checkpoints.ts';

const MAX_PAGE_ROWS = 1000;
/** The row that crosses this size is the last of its page. */
const MAX_PAGE_BYTES = 1024 * 1024;

/** A row that changes between the two queries moves past the checkpoint, so a later pull returns it. */
export async function readPullPage(
  database: AccountDatabase,
  { checkpointId, cursor }: PullRequest,
): Promise<PullPage> {
  const checkpoint = await getLatestCheckpoint(database, checkpointId);
  if (cursor >= checkpoint.sequence) {
    return { rows: [], cursor: checkpoint.sequence, checkpoint };
  }
  const { rows } = await sql<PulledRow & { sequence: number }>`
    select entity, id, sequence, fields, "updatedAt", "isPurged" from (
      select *, sum("byteCount") over (order by sequence) - "byteCount" as "byteOffset" from "syncRows"
      where sequence > ${cursor} and sequence <= ${checkpoint.sequence}
      order by sequence limit ${MAX_PAGE_ROWS}
    ) as page
    where "byteOffset" < ${MAX_PAGE_BYTES} order by sequence
  `.execute(database);
  return { rows, cursor: rows.at(-1)?.sequence ?? checkpoint.sequence, checkpoint };
}
