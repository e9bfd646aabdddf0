import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import type { ControlDatabase } from '../database/control-tables.ts';
import type { ReportError } from '../logging/report-error.ts';
import { createChannelListener, type ChannelListener } from './channel-listener.ts';

const CHANNEL = 'account_signals';

/** Tells every server process that something of an account may have changed. A signal carries no data. */
export interface AccountSignals extends ChannelListener {
  /** Call after the change has committed. */
  publish: (accountId: string, topic: string) => Promise<void>;
  /**
   * Returns the unsubscribe function. `listener` is also called after a reconnection to PostgreSQL, since
   * signals may have been missed.
   */
  subscribe: (accountId: string, topic: string, listener: () => void | Promise<void>) => () => void;
}

interface AccountSignalsOptions {
  connectionString: string;
  controlDatabase: ControlDatabase;
  reportError: ReportError;
}

function formatPayload(accountId: string, topic: string): string {
  return `${accountId}:${topic}`;
}

export function createAccountSignals(options: AccountSignalsOptions): AccountSignals {
  const { connectionString, controlDatabase, reportError } = options;
  const emitter = new EventEmitter().setMaxListeners(0);
  const channelListener = createChannelListener({
    connectionString,
    channel: CHANNEL,
    onNotification: (payload) => emitter.emit(payload),
    onDisconnect: (error) => reportError(error, 'account signals'),
    onReconnect: () => emitter.eventNames().forEach((payload) => emitter.emit(payload)),
  });

  return {
    ...channelListener,
    async publish(accountId, topic) {
      await sql`select pg_notify(${CHANNEL}, ${formatPayload(accountId, topic)})`.execute(controlDatabase);
    },
    subscribe(accountId, topic, listener) {
      async function runListener(): Promise<void> {
        try {
          await listener();
        } catch (error) {
          reportError(error, `signal ${topic}`);
        }
      }
      const payload = formatPayload(accountId, topic);
      const handleSignal = () => void runListener();
      emitter.on(payload, handleSignal);
      return () => emitter.off(payload, handleSignal);
    },
  };
}
