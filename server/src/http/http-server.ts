import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SECOND_MS } from '../time/durations.js';

/** Longer than a proxy's idle timeout, so that it never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75 * SECOND_MS;
/** The kernel caps it at `net.core.somaxconn`. A whole fleet can connect at once. */
const LISTEN_BACKLOG = 65_535;

/** An HTTP server that can finish its open requests before it closes. */
export function createHttpServer(
  handleRequest: (request: IncomingMessage, response: ServerResponse) => unknown,
) {
  const openResponses = new Set<ServerResponse>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    if (!server.listening) response.shouldKeepAlive = false;
    handleRequest(request, response);
  });

  return {
    server,
    /** Returns the base URL. */
    async listen(port: number, host: string): Promise<string> {
      await once(server.listen(port, host, LISTEN_BACKLOG), 'listening');
      const bound = server.address() as AddressInfo;
      return `http://${bound.family === 'IPv6' ? `[${bound.address}]` : bound.address}:${bound.port}`;
    },
    /** Aborts the requests still open after `timeoutMs`, and returns their count. WebSockets stay open. */
    async close(timeoutMs: number): Promise<number> {
      server.close();
      for (const response of openResponses) response.shouldKeepAlive = false;
      await waitUntilClosed(openResponses, timeoutMs);
      const abortedCount = openResponses.size;
      server.closeAllConnections();
      return abortedCount;
    },
  };
}

interface Closable {
  once(event: 'close', listener: () => void): unknown;
}

/** `openItems` must drop an item when it closes. The timeout is in real time, as the peers are. */
export async function waitUntilClosed(openItems: Set<Closable>, timeoutMs: number): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise(resolve => (timer = setTimeout(resolve, timeoutMs)));
  const waitForAll = async () => {
    for (const item of openItems) await new Promise<void>(resolve => item.once('close', resolve));
  };
  await Promise.race([waitForAll(), timeout]);
  clearTimeout(timer);
}
