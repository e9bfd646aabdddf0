import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { ControlDatabase } from '../database/control-tables.ts';
import type { ReportError } from '../logging/report-error.ts';
import { createChannelListener, type ChannelListener } from './channel-listener.ts';

const CHANNEL = 'account_signals';

export interface SignalDetails {
  /** The session that made the change. */
  sessionId?: string;
  /** The change itself. It stays in the publishing process, because the control database receives no content. */
  message?: string;
}

/** Tells every server process that something of an account may have changed. */
export interface AccountSignals extends ChannelListener {
  /** Call after the change has committed. */
  publish: (accountId: string, topic: string, details?: SignalDetails) => Promise<void>;
  /**
   * Returns the unsubscribe function. `listener` is also called after a reconnection to PostgreSQL, since
   * signals may have been missed.
   */
  subscribe: (
    accountId: string,
    topic: string,
    listener: (details: SignalDetails) => void | Promise<void>,
  ) => () => void;
  /** Like `subscribe`, for the lifetime of the process. `listener` runs before those of the account. */
  subscribeToAllAccounts: (topic: string, listener: () => void) => void;
}

interface AccountSignalsOptions {
  connectionString: string;
  controlDatabase: ControlDatabase;
  reportError: ReportError;
}

interface Signal {
  accountId: string;
  topic: string;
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

  function emitSignal({ accountId, topic, sessionId }: Signal, message?: string): void {
    emitter.emit(topic);
    emitter.emit(formatEventName(accountId, topic), { sessionId, message });
  }

  function handleNotification(payload: string): void {
    const signal = JSON.parse(payload) as Signal;
    if (signal.publisherId !== publisherId) {
      emitSignal(signal);
    }
  }

  const channelListener = createChannelListener({
    connectionString,
    channel: CHANNEL,
    onNotification: handleNotification,
    onDisconnect: (error) => reportError(error, 'account signals'),
    onReconnect: () => emitter.eventNames().forEach((eventName) => emitter.emit(eventName, {})),
  });

  return {
    ...channelListener,
    async publish(accountId, topic, { sessionId, message } = {}) {
      const signal: Signal = { accountId, topic, sessionId, publisherId };
      // This process's listeners do not wait for the round trip through PostgreSQL.
      emitSignal(signal, message);
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.execute(controlDatabase);
    },
    subscribe(accountId, topic, listener) {
      async function runListener(details: SignalDetails): Promise<void> {
        try {
          await listener(details);
        } catch (error) {
          reportError(error, `signal ${topic}`);
        }
      }
      const eventName = formatEventName(accountId, topic);
      const handleSignal = (details: SignalDetails) => void runListener(details);
      emitter.on(eventName, handleSignal);
      return () => emitter.off(eventName, handleSignal);
    },
    subscribeToAllAccounts: (topic, listener) => emitter.on(topic, listener),
  };
}
