import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/**
 * Holds a loopback port, an ephemeral one by default, until `releasePort`. The server's dependencies contain
 * its address, so the port must be known before the server exists. Throws EADDRINUSE for an occupied port.
 */
export async function reservePort(requestedPort = 0) {
  const placeholder = createServer((socket) => socket.destroy()).unref();
  await once(placeholder.listen(requestedPort, '127.0.0.1'), 'listening');
  const { port } = placeholder.address() as AddressInfo;
  return { port, releasePort: () => once(placeholder.close(), 'close') };
}
