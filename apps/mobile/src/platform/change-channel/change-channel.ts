import type { TableName } from '@planner/core/database/local-tables';

export type ChangeMessage =
  | { type: 'tables'; accountId: string; tables: TableName[] }
  /** The stored session was replaced or removed. */
  | { type: 'session'; senderId: string };

/** Delivers each message to every subscriber: the sender, background tasks and other browser tabs. */
export interface ChangeChannel {
  publish: (message: ChangeMessage) => void;
  subscribe: (listener: (message: ChangeMessage) => void) => () => void;
}
