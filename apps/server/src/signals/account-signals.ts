import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { ControlDatabase } from '../database/control-tables.ts';
import type { ReportError } from '../logging/report-error.ts';
import { createChannelListener, type ChannelListener } from './channel-listener.ts';

const CHANNEL = 'account_signals';

/** Tells every server process that something of an account may have changed. A signal carries no data. */
export interface AccountSignals extends ChannelListener {
  /** Call after the change has committed. Listeners receive `sessionId`, the session that made it. */
  publish: (accountId: string, topic: string, sessionId?: string) => Promise<void>;
  /**
   * Returns the unsubscribe function. `listener` is also called after a reconnection to PostgreSQL, since
   * signals may have been missed.
   */
  subscribe: (
    accountId: string,
    topic: string,
    listener: (sessionId?: string) => void | Promise<void>,
  ) => () => void;
}

interface AccountSignalsOptions {
  connectionString: string;
  controlDatabase: ControlDatabase;
  reportError: ReportError;
}

interface Signal {
  eventName: string;
  sessionId?: string;
  publisherId: string;
}

function formatEventName(accountId: string, topic: string): string {
  return `${accountId}:${topic}`;
}

export function createAccountSignals(options: AccountSignalsOptions): AccountSignals {
  const { connectionString, controlDatabase, reportError } = options;
  const emitter = new EventEmitter().setMaxListeners(0);
  const publisherId = randomUUID();

  function handleNotification(payload: string): void {
    const signal = JSON.parse(payload) as Signal;
    if (signal.publisherId !== publisherId) {
      emitter.emit(signal.eventName, signal.sessionId);
    }
  }

  const channelListener = createChannelListener({
    connectionString,
    channel: CHANNEL,
    onNotification: handleNotification,
    onDisconnect: (error) => reportError(error, 'account signals'),
    onReconnect: () => emitter.eventNames().forEach((eventName) => emitter.emit(eventName)),
  });

  return {
    ...channelListener,
    async publish(accountId, topic, sessionId) {
      const signal: Signal = { eventName: formatEventName(accountId, topic), sessionId, publisherId };
      // This process's listeners do not wait for the round trip through PostgreSQL.
      emitter.emit(signal.eventName, sessionId);
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.execute(controlDatabase);
    },
    subscribe(accountId, topic, listener) {
      async function runListener(sessionId?: string): Promise<void> {
        try {
          await listener(sessionId);
        } catch (error) {
          reportError(error, `signal ${topic}`);
        }
      }
      const eventName = formatEventName(accountId, topic);
      const handleSignal = (sessionId?: string) => void runListener(sessionId);
      emitter.on(eventName, handleSignal);
      return () => emitter.off(eventName, handleSignal);
    },
  };
}
