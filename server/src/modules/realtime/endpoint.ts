import { WebSocketServer } from 'ws';
import type { ServerContext } from '../../context.js';
import type { UpgradeHandler } from '../../http/upgrade-router.js';
import { MINUTE_MS } from '../../time/durations.js';
import { handleConnection } from './connection.js';
import { registerPublishers } from './publishers.js';

export const REALTIME_PATH = '/realtime';

const MAX_MESSAGE_BYTES = 32 * 1024;

export function startRealtimeEndpoint(context: ServerContext) {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  registerPublishers(context);

  const handleUpgrade: UpgradeHandler = (request, socket, head) => {
    // The app's `ping` tells it that the server is gone. TCP keep-alive tells the server that the
    // phone is gone, without closing a socket whose app is in the background with its timers paused.
    request.socket.setKeepAlive(true, MINUTE_MS);
    server.handleUpgrade(request, socket, head, webSocket => handleConnection(context, webSocket));
  };

  return {
    handleUpgrade,
    stop: () => {
      for (const socket of server.clients) socket.terminate();
      server.close();
    },
  };
}
