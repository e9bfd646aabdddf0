import { HEARTBEAT_INTERVAL_MS, SIGNAL_TOPICS, type SignalTopic } from '@planner/core/api/sync-endpoints';
import type { WebSocket } from '@fastify/websocket';
import { isSessionActive, SESSIONS_TOPIC, type ActiveSession } from '../auth/sessions.ts';
import type { ServerContext } from '../server-context.ts';
import type { SignalDetails } from '../signals/account-signals.ts';

const POLICY_VIOLATION_CODE = 1008;

/** Sends the account's signals to `socket` until it closes, stops answering pings or loses its session. */
export function forwardSignals(context: ServerContext, session: ActiveSession, socket: WebSocket): void {
  async function closeIfSessionEnded(): Promise<void> {
    if (!(await isSessionActive(context, session.id))) {
      // The pull that follows gets 401, which signs the device out.
      socket.send('sync');
      socket.close(POLICY_VIOLATION_CODE);
    }
  }

  /** Content goes only to a session that is known to be valid, on a socket that has no backlog. */
  async function canSendContent(): Promise<boolean> {
    return socket.bufferedAmount === 0 && (await isSessionActive(context, session.id).catch(() => false));
  }

  async function sendSignal(topic: SignalTopic, { sessionId, message }: SignalDetails): Promise<void> {
    // The session that made a change learns its result from the response.
    if (sessionId !== session.id) {
      socket.send(message !== undefined && (await canSendContent()) ? message : topic);
    }
  }

  let isPongPending = false;
  function sendHeartbeat(): void {
    if (isPongPending || context.clock.getNow() >= session.expiresAt) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
    // Client code cannot observe pings.
    socket.send('heartbeat');
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  const unsubscribeFunctions = [
    context.signals.subscribe(session.accountId, SESSIONS_TOPIC, closeIfSessionEnded),
    ...SIGNAL_TOPICS.map((topic) =>
      context.signals.subscribe(session.accountId, topic, (details) => sendSignal(topic, details)),
    ),
  ];
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => {
    clearInterval(heartbeatTimer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
  // The device may have missed any topic while it was disconnected.
  SIGNAL_TOPICS.forEach((topic) => socket.send(topic));
}
