import { randomUUID } from 'node:crypto';
import {
  type GatewayMessage,
  PAIRING_WINDOW_MS,
  PROTOCOL_VERSION,
  type ServerMessage,
  type ServerMessageOf,
  serverMessageSchema,
} from '../../src/modules/gateways/protocol.js';
import type { GatewayContext } from '../gateway-context.js';
import type { OpenConnection } from './connection.js';
import { createFrameSender } from './frame-sender.js';
import { createReconnectingConnection } from './reconnecting-connection.js';

/**
 * Per call of `flushOutbox`, which runs once a second. Above 10 events a second the server pauses
 * reading, which would delay live frames and command acks.
 */
const OUTBOX_BATCH_SIZE = 8;

interface ControlListener {
  onCommand(command: ServerMessageOf<'command'>): void;
  /** Returns whether the configuration is on disk. */
  onConfiguration(configuration: ServerMessageOf<'configuration'>): boolean;
}

export type ServerLink = ReturnType<typeof createServerLink>;

/** The gateway's side of the protocol: handshake, pairing, and delivery of frames and the outbox. */
export function createServerLink(
  context: GatewayContext,
  openConnection: OpenConnection,
  listener: ControlListener,
) {
  const { clock, logger, driver, store, serverTime } = context;
  let isAccepted = false;
  let sentOutboxPosition = 0;
  /** On the monotonic clock, because pairing can open before the first time correction. */
  let pairingDeadline = -Infinity;
  /** The server identifies a window by this value, so a reconnect must not reopen a claimed one. */
  let pairingExpiresAt: number | null = null;

  const connection = createReconnectingConnection(context, openConnection, {
    onOpen: sendConnectionStart,
    onMessage(text) {
      const message = parseServerMessage(text);
      if (message) handleMessage(message);
      else logger.warn({ text: text.slice(0, 200) }, 'Ignored an unrecognized server message');
    },
    onClose() {
      isAccepted = false;
      frameSender.pause();
    },
  });
  const frameSender = createFrameSender(context, connection);

  function send(message: GatewayMessage): void {
    connection.send(JSON.stringify(message));
  }

  function isPairingOpen(): boolean {
    return clock.monotonicNow() < pairingDeadline;
  }

  function sendPairingStatus(): void {
    if (!isAccepted) return;
    pairingExpiresAt ??= Math.round(serverTime.now() + pairingDeadline - clock.monotonicNow());
    send({ type: 'pairing.status', pairingExpiresAt: isPairingOpen() ? pairingExpiresAt : null });
  }

  function sendConnectionStart(): void {
    // The pairing window follows in `pairing.status`, once the time is corrected.
    send({
      type: 'connection.start',
      protocolVersion: PROTOCOL_VERSION,
      streamId: store.state.get('streamId'),
      units: driver.units,
      storage: driver.storage ?? undefined,
    });
  }

  function handleAccepted(message: ServerMessageOf<'connection.accepted'>): void {
    serverTime.synchronize(message.serverTime);
    if (message.lastSequence > store.frames.getLastSequence()) {
      store.state.set('streamId', randomUUID());
      connection.reconnect(`lastSequence ${message.lastSequence} exceeds the buffer's`);
      return;
    }
    logger.info({ lastSequence: message.lastSequence }, 'Server link established');
    isAccepted = true;
    sentOutboxPosition = 0;
    if (isPairingOpen()) sendPairingStatus();
    frameSender.resume(message.lastSequence);
    flushOutbox();
  }

  function handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'connection.accepted':
        return handleAccepted(message);
      case 'telemetry.ack':
        serverTime.synchronize(message.serverTime);
        return frameSender.handleAck(message.sequence);
      case 'message.ack':
        return store.outbox.delete(message.id ?? message.commandId ?? '');
      case 'configuration':
        // The ack shows a lockout as active, so it must survive a restart.
        if (!listener.onConfiguration(message)) return;
        return send({ type: 'configuration.ack', version: message.version });
      case 'command':
        return listener.onCommand(message);
      case 'error':
        logger.error({ serverError: message }, 'The server rejected a message');
        if (message.firstSequence === undefined || message.lastSequence === undefined) return;
        return frameSender.handleRejection(message.firstSequence, message.lastSequence);
    }
  }

  /** Sends the stored events and results that this connection has not carried yet. */
  function flushOutbox(): void {
    if (!isAccepted) return;
    for (const row of store.outbox.listAfter(sentOutboxPosition, OUTBOX_BATCH_SIZE)) {
      send(row.message);
      sentOutboxPosition = row.position;
    }
  }

  return {
    connect: () => connection.connect(),
    disconnect: connection.disconnect,
    send,
    flushOutbox,
    frameSender,
    isConnected: () => isAccepted,
    setPairingOpen(isOpen: boolean): void {
      pairingDeadline = isOpen ? clock.monotonicNow() + PAIRING_WINDOW_MS : -Infinity;
      pairingExpiresAt = null;
      sendPairingStatus();
    },
  };
}

function parseServerMessage(text: string): ServerMessage | undefined {
  try {
    return serverMessageSchema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
