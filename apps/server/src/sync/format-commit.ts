import type { Commit } from '@planner/core/api/sync-endpoints';

// A bulk change is pulled, because paging provides backpressure.
const MAX_COMMIT_ROWS = 50;
const MAX_MESSAGE_LENGTH = 64 * 1024;

/** Returns `commit` as a WebSocket message, or undefined when it is empty or too large for one. */
export function formatCommit(commit: Commit): string | undefined {
  if (commit.rows.length === 0 || commit.rows.length > MAX_COMMIT_ROWS) {
    return undefined;
  }
  const message = JSON.stringify(commit);
  return message.length <= MAX_MESSAGE_LENGTH ? message : undefined;
}
