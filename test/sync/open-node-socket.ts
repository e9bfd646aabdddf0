/** Implements OpenSocket on Node's WebSocket. */
export function openNodeSocket({ url, token, onMessage, onClose }) {
  const socket = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  const subscription = new AbortController();
  socket.addEventListener('message', ({ data }) => onMessage(data), { signal: subscription.signal });
  socket.addEventListener('close', onClose, { signal: subscription.signal });
  return () => {
    subscription.abort();
    socket.close();
  };
}
