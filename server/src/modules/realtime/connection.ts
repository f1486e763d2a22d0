import { z } from '@hono/zod-openapi';
import { and, inArray, sql } from 'drizzle-orm';
import type { RawData, WebSocket } from 'ws';
import type { ServerContext } from '../../context.js';
import { SECOND_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';
import { whereStationReadable } from '../auth/authorization.js';
import { authenticateToken } from '../auth/tokens.js';
import { stations } from '../stations/tables.js';
import { type ClientMessage, clientMessageSchema, type ServerMessage } from './messages.js';
import type { RealtimeClient } from './realtime-hub.js';
import { createUnitUpdate } from './unit-update.js';

export const AUTHENTICATION_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
export const CLOSE_CODES = { internalError: 1011, unauthorized: 4401, timeout: 4408 } as const;

/** Serves one app socket until it closes. */
export function handleConnection(context: ServerContext, socket: WebSocket): void {
  const { clock, domainEvents, logger, realtime } = context;
  let client: RealtimeClient | undefined;
  let subscribedIds: string[] = [];
  const cancelTimeout = clock.setTimeout(
    () => closeSocket(CLOSE_CODES.timeout, `No token within ${AUTHENTICATION_TIMEOUT_MS} ms`),
    AUTHENTICATION_TIMEOUT_MS,
  );

  function releaseResources(): void {
    cancelTimeout();
    if (client) realtime.removeClient(client);
  }

  function closeSocket(code: number, reason: string): void {
    releaseResources();
    socket.close(code, reason);
  }

  function sendText(text: string): void {
    socket.send(text);
    if (socket.bufferedAmount <= MAX_BUFFERED_BYTES || socket.readyState !== socket.OPEN) return;
    // The app refetches after a reconnect, so dropping a socket that stopped reading loses nothing.
    logger.warn({ userId: client?.session.user.id }, 'App socket stopped reading');
    socket.terminate();
  }

  function sendMessage(message: ServerMessage): void {
    sendText(JSON.stringify(message));
  }

  function authenticateClient(token: string): void {
    const session = authenticateToken(context, token);
    if (!session) return closeSocket(CLOSE_CODES.unauthorized, 'Invalid, revoked or expired token');
    const isFirstCheck = client === undefined;
    client ??= { session, sendText, refreshAccess: () => authenticateClient(token) };
    client.session = session;
    setSubscriptions(client, subscribedIds);
    if (!isFirstCheck) return;
    cancelTimeout();
    sendMessage({ type: 'authenticated', serverTime: toIsoTime(clock.now()) });
  }

  function setSubscriptions(subscriber: RealtimeClient, stationIds: string[]): void {
    // "is true" keeps the planner on the primary key, instead of scanning an organization's stations.
    const isReadable = sql`(${whereStationReadable(subscriber.session.user)}) is true`;
    subscribedIds = context.database
      .select({ id: stations.id })
      .from(stations)
      .where(and(inArray(stations.id, stationIds), isReadable))
      .all()
      .map(station => station.id);
    realtime.setClient(subscriber, subscribedIds);
  }

  function subscribeToStations(subscriber: RealtimeClient, stationIds: string[]): void {
    const previousIds = new Set(subscribedIds);
    setSubscriptions(subscriber, stationIds);
    // Current values cover any change between the app's last request and this subscription.
    for (const stationId of subscribedIds.filter(id => !previousIds.has(id))) {
      const update = createUnitUpdate(context, stationId);
      if (update) sendMessage(update);
    }
    sendMessage({ type: 'subscribed', stationIds: subscribedIds });
  }

  function handleMessage(message: ClientMessage | z.ZodError): void {
    if (!client) {
      if ('token' in message) authenticateClient(message.token);
      else closeSocket(CLOSE_CODES.unauthorized, 'The first message must be "authenticate"');
    } else if (message instanceof z.ZodError) {
      sendMessage({ type: 'error', message: z.prettifyError(message) });
    } else if (message.type === 'subscribe') {
      subscribeToStations(client, message.stationIds);
    } else if (message.type === 'ping') {
      sendMessage({ type: 'pong', serverTime: toIsoTime(clock.now()) });
    } else if (message.type === 'notifications.start') {
      const { session } = client;
      domainEvents.emit('push-client.connected', { session, pushClientId: message.pushClientId });
    } else if (message.type === 'notification.confirm') {
      const { id, displayed } = message;
      domainEvents.emit('notification.confirmed', { session: client.session, id, displayed });
    } else {
      sendMessage({ type: 'error', message: 'The socket is already authenticated' });
    }
  }

  socket.on('message', data => {
    if (socket.readyState !== socket.OPEN) return;
    try {
      const result = clientMessageSchema.safeParse(parseJson(data));
      handleMessage(result.success ? result.data : result.error);
    } catch (error) {
      logger.error({ err: error }, 'Realtime message failed');
      closeSocket(CLOSE_CODES.internalError, 'Internal error');
    }
  });
  socket.on('error', error => logger.debug({ err: error }, 'Realtime socket failed'));
  socket.on('close', releaseResources);
}

/** Returns undefined for text that is not JSON, which the schema then refuses. */
function parseJson(data: RawData): unknown {
  try {
    return JSON.parse((data as Buffer).toString());
  } catch {
    return undefined;
  }
}
