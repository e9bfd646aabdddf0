/** The browser sends the session cookie with the upgrade request. */
export function createWebSocket(url: string): WebSocket {
  return new WebSocket(url);
}
