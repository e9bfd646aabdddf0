import type { PulledRow, PullPage, PullRequest } from '@planner/core/api/sync-endpoints';
import { sql } from 'kysely';
import type { AccountDatabase } from '../database/account-tables.ts';
import { assertCheckpointKnown, selectLatestCheckpoint } from './checkpoints.ts';

const MAX_PAGE_ROWS = 1000;
/** The row that crosses this size is the last of its page. */
const MAX_PAGE_BYTES = 1024 * 1024;

function selectPageRows(cursor: number) {
  return sql<(PulledRow & { sequence: number })[]>`(
    with candidates as (
      select *, sum("byteCount") over (order by sequence) - "byteCount" as "byteOffset" from "syncRows"
      where sequence > ${cursor} order by sequence limit ${MAX_PAGE_ROWS}
    ), page as (
      select entity, id, sequence, json_strip_nulls(fields) as fields, "updatedAt", "isPurged" from candidates
      where "byteOffset" < ${MAX_PAGE_BYTES}
    )
    select coalesce(json_agg(page order by sequence), '[]') from page
  )`;
}

/** Reads the rows and the checkpoint in one statement, so they come from one snapshot. */
export async function readPullPage(
  database: AccountDatabase,
  { checkpointId, cursor }: PullRequest,
): Promise<PullPage> {
  const { rows, isCheckpointKnown, ...checkpoint } = await database
    .selectFrom(selectLatestCheckpoint(checkpointId))
    .selectAll()
    .select(selectPageRows(cursor).as('rows'))
    .executeTakeFirstOrThrow();
  assertCheckpointKnown(isCheckpointKnown);
  return { rows, cursor: rows.at(-1)?.sequence ?? checkpoint.sequence, checkpoint };
}
