import type { OpenSocket } from '@planner/core/sync/connect-signals';
import { createWebSocket } from './create-web-socket';

export const openSocket: OpenSocket = ({ url, token, onMessage, onClose }) => {
  const socket = createWebSocket(url, token);
  socket.onmessage = ({ data }) => onMessage(data);
  // A failed connection also emits 'close'.
  socket.onclose = onClose;
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    // Android ignores close() until the connection is established.
    socket.onopen = () => socket.close();
    socket.close();
  };
};
