import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Logger } from 'pino';

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

export function refuseUpgrade(socket: Duplex, status: number): void {
  socket.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`,
    () => socket.destroy(),
  );
}

/** Hands each WebSocket upgrade to the handler of its path. */
export function routeUpgrades(
  server: Server,
  handlersByPath: Map<string, UpgradeHandler>,
  logger: Logger,
): void {
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const [path = ''] = (request.url ?? '').split('?');
    const handleUpgrade = handlersByPath.get(path);
    if (!handleUpgrade) return refuseUpgrade(socket, 404);
    try {
      handleUpgrade(request, socket, head);
    } catch (error) {
      logger.error({ err: error, path }, 'WebSocket upgrade failed');
      refuseUpgrade(socket, 500);
    }
  });
}
