import { type } from 'arktype';
import {
  commitSchema,
  HEARTBEAT_INTERVAL_MS,
  SIGNAL_TOPICS,
  SIGNALS_PATH,
  type Commit,
  type SignalTopic,
} from '../api/sync-endpoints.ts';
import { MINUTE_MS } from '../time/durations.ts';
import { getBackoffMs } from './get-backoff-ms.ts';

const MAX_BACKOFF_MS = MINUTE_MS;
// A connection that a network change has cut reports no error.
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

const parseCommit = type('string.json.parse').to(commitSchema);

/** Opens a WebSocket and returns the function that closes it. No listener is called after that function. */
export type OpenSocket = (options: {
  url: string;
  /** Null on the web, where the session is a cookie. */
  token: string | null;
  onMessage: (message: unknown) => void;
  onClose: () => void;
}) => () => void;

export interface SignalOptions {
  openSocket: OpenSocket;
  apiUrl: string;
  token: string | null;
  /** Only the topic `sync` can have a `commit`. */
  onSignal: (topic: SignalTopic, commit?: Commit) => void;
}

/** Keeps a WebSocket to the server open, reconnecting with backoff, until `disconnect`. */
export function connectSignals({ openSocket, apiUrl, token, onSignal }: SignalOptions) {
  const url = apiUrl.replace(/^http/, 'ws') + SIGNALS_PATH;
  let closeSocket: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function scheduleReconnection(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, delayMs);
  }

  function handleMessage(message: unknown): void {
    failureCount = 0;
    scheduleReconnection(IDLE_TIMEOUT_MS);
    const topic = SIGNAL_TOPICS.find((name) => name === message);
    if (topic !== undefined) {
      onSignal(topic);
    } else if (typeof message === 'string' && message.startsWith('{')) {
      const commit = parseCommit(message);
      onSignal('sync', commit instanceof type.errors ? undefined : commit);
    }
  }

  function handleClose(): void {
    failureCount++;
    scheduleReconnection(getBackoffMs(failureCount, MAX_BACKOFF_MS));
  }

  function disconnect(): void {
    clearTimeout(timer);
    closeSocket?.();
  }

  function reconnect(): void {
    closeSocket?.();
    scheduleReconnection(IDLE_TIMEOUT_MS);
    closeSocket = openSocket({ url, token, onMessage: handleMessage, onClose: handleClose });
  }

  reconnect();
  return { reconnect, disconnect };
}
