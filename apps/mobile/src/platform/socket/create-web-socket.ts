// The DOM's type lacks React Native's third parameter.
declare const WebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createWebSocket(url: string, token: string | null): WebSocket {
  return new WebSocket(url, undefined, {
    headers: token === null ? {} : { authorization: `Bearer ${token}` },
  });
}
