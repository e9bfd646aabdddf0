import { SIGNAL_TOPICS, SIGNALS_PATH } from '@planner/core/api/sync-endpoints';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Resolves after the server's initial messages. `messages` collects the later ones. */
export async function connectSocket(server, headers) {
  const socket = new WebSocket(server.url + SIGNALS_PATH, { headers });
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', (data) => messages.push(String(data)));
  await once(socket, 'open');
  await expect.poll(() => messages).toEqual(SIGNAL_TOPICS);
  messages.length = 0;
  return { socket, messages };
}

export const getHeaders = ({ token }) => ({ authorization: `Bearer ${token}` });
