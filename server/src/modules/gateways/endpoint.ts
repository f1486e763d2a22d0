import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import type { ServerContext } from '../../context.js';
import { waitUntilClosed } from '../../http/http-server.js';
import { refuseUpgrade, type UpgradeHandler } from '../../http/upgrade-router.js';
import { MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { sendConfiguration } from './configuration.js';
import { ackAllSessions } from './frame-acks.js';
import { CLOSE_CODES, createGatewaySocket, type GatewaySocket } from './gateway-socket.js';
import { handleMessage } from './message-handlers.js';
import { createMessageQueue, type Inbox } from './message-queue.js';
import {
  type GatewayMessageOf,
  MAX_MESSAGE_BYTES,
  SERVICE_RESTART_CLOSE_CODE,
} from './protocol.js';
import { findGateway, verifyGatewaySecret } from './provisioning.js';
import type { GatewaySession } from './session.js';
import {
  closeSession,
  createSession,
  findStationSerial,
  moveSession,
  startSession,
} from './session-lifecycle.js';
import type { GatewayRow } from './tables.js';

/** Gateways ping every 20 s. After this much silence, TCP probes the peer and closes a dead socket. */
const KEEP_ALIVE_DELAY_MS = MINUTE_MS;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
const RECONNECTS_PER_SECOND = 2000;

interface GatewayLink {
  socket: GatewaySocket;
  inbox: Inbox;
  /** Null until `connection.start`. */
  session: GatewaySession | null;
}

export function startGatewayEndpoint(context: ServerContext): {
  handleUpgrade: UpgradeHandler;
  stop: () => Promise<void>;
} {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    autoPong: false,
  });
  const queue = createMessageQueue();
  const linksBySerial = new Map<string, GatewayLink>();

  /** Its closures last as long as the socket, so it takes no request that they would retain. */
  function acceptSocket(webSocket: WebSocket, tcpSocket: Socket, gateway: GatewayRow): void {
    const { serial } = gateway;
    tcpSocket.setKeepAlive(true, KEEP_ALIVE_DELAY_MS);
    // A closed socket's queued messages are dropped, and a `command.ack` is never sent again.
    linksBySerial.get(serial)?.inbox.flush();
    linksBySerial.get(serial)?.socket.close(CLOSE_CODES.replaced, 'Replaced by a new connection');
    const inbox = queue.createInbox();
    const socket = createGatewaySocket(context, inbox, webSocket, serial, {
      onMessage(message, receivedAt) {
        if (message.type === 'connection.start') startLink(context, link, gateway, message);
        else if (link.session) handleMessage(context, link.session, message, receivedAt);
        else socket.sendError('not_started', `${message.type} was sent before connection.start`);
      },
      onClose() {
        linksBySerial.delete(serial);
        if (link.session) closeSession(context, link.session);
      },
    });
    const link: GatewayLink = { socket, inbox, session: null };
    linksBySerial.set(serial, link);
  }

  function findSession(serial: string | null | undefined): GatewaySession | null | undefined {
    return serial ? linksBySerial.get(serial)?.session : null;
  }

  /** Follows a claim, a replacement, a release, a deletion or a changed setting. */
  function syncStation({ stationId }: { stationId: string }): void {
    const previousSession = findSession(context.gatewayConnections.getByStation(stationId)?.serial);
    const session = findSession(findStationSerial(context.database, stationId));
    if (previousSession !== session) {
      if (previousSession) moveSession(context, previousSession, null);
      if (session) moveSession(context, session, stationId);
    } else if (session) sendConfiguration(context, session);
  }

  function closeAllLinks(): void {
    const reconnectWindowMs = Math.ceil((linksBySerial.size * SECOND_MS) / RECONNECTS_PER_SECOND);
    for (const { socket } of linksBySerial.values()) {
      socket.close(SERVICE_RESTART_CLOSE_CODE, String(reconnectWindowMs));
    }
  }

  // Acks are cumulative, so no frame may be stored before the gateway has re-sent the unstored ones.
  context.domainEvents.on('disk-space.recovered', closeAllLinks);
  context.domainEvents.on('station.changed', syncStation);
  context.domainEvents.on('station.deleted', syncStation);

  return {
    handleUpgrade(request, socket, head) {
      const gateway = authenticateGateway(context, request);
      if (!gateway) return refuseUpgrade(socket, 401);
      webSocketServer.handleUpgrade(request, socket, head, webSocket =>
        acceptSocket(webSocket, request.socket, gateway),
      );
    },
    async stop() {
      webSocketServer.close();
      for (const { inbox } of linksBySerial.values()) inbox.flush();
      const sessions = [...linksBySerial.values()].flatMap(({ session }) => session ?? []);
      await ackAllSessions(context, sessions);
      closeAllLinks();
      await waitUntilClosed(webSocketServer.clients, CLOSE_TIMEOUT_MS);
      for (const webSocket of webSocketServer.clients) webSocket.terminate();
    },
  };
}

/** A gateway may start again on the same socket, to change its stream or its equipment. */
function startLink(
  context: ServerContext,
  link: GatewayLink,
  gateway: GatewayRow,
  message: GatewayMessageOf<'connection.start'>,
): void {
  // The secret may have been rotated since the upgrade, while there was no session to disconnect.
  if (findGateway(context.database, gateway.serial)?.secretHash !== gateway.secretHash) {
    return link.socket.close(CLOSE_CODES.policyViolation, 'Credentials changed');
  }
  if (link.session) closeSession(context, link.session);
  link.session = createSession(link.socket, gateway, message);
  startSession(context, link.session, message.pairingExpiresAt ?? null);
}

function authenticateGateway(
  context: ServerContext,
  request: IncomingMessage,
): GatewayRow | undefined {
  const [, encoded = ''] = /^Basic +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  const [, serial, secret] = /^([^:]+):(.+)$/.exec(Buffer.from(encoded, 'base64').toString()) ?? [];
  return serial && secret ? verifyGatewaySecret(context, serial, secret) : undefined;
}
