import { SECOND_MS } from '@planner/core/time/durations';
import { setTimeout as delay } from 'node:timers/promises';
import { Client, escapeIdentifier } from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../database/open-database.ts';

const RECONNECT_DELAY_MS = SECOND_MS / 2;
const KEEP_ALIVE_DELAY_MS = 30 * SECOND_MS;

interface ChannelListenerOptions {
  connectionString: string;
  channel: string;
  onNotification: (payload: string) => void;
  onDisconnect: (error: Error) => void;
  onReconnect: () => void;
}

export interface ChannelListener {
  start: () => Promise<void>;
  stop: () => Promise<void>;
  /** Returns false while notifications are being missed. */
  isListening: () => boolean;
}

/** Holds one LISTEN connection, and reconnects until stopped. */
export function createChannelListener(options: ChannelListenerOptions): ChannelListener {
  let activeClient: Client | null = null;
  let reconnection: Promise<void> | null = null;
  let isStopped = false;

  async function connect(): Promise<void> {
    const client = new Client({
      connectionString: options.connectionString,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    client.on('notification', ({ payload = '' }) => options.onNotification(payload));
    client.on('error', (error) => {
      // One lost connection can emit several errors.
      if (client === activeClient) {
        activeClient = null;
        options.onDisconnect(error);
        reconnection = client.end().then(reconnect);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${escapeIdentifier(options.channel)}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    activeClient = client;
  }

  async function reconnect(): Promise<void> {
    while (!isStopped) {
      try {
        await connect();
        options.onReconnect();
        return;
      } catch {
        // onDisconnect has reported this outage.
        await delay(RECONNECT_DELAY_MS);
      }
    }
  }

  return {
    start: connect,
    isListening: () => activeClient !== null,
    async stop() {
      isStopped = true;
      await reconnection;
      await activeClient?.end();
    },
  };
}
