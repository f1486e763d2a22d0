import type { CancelTimer } from '../../src/time/clock.js';
import { SECOND_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import type { Connection, OpenConnection } from './connection.js';

const PING_INTERVAL_MS = 20 * SECOND_MS;
const SILENCE_TIMEOUT_MS = 60 * SECOND_MS;
const MIN_RECONNECT_DELAY_MS = SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const STABLE_CONNECTION_MS = 30 * SECOND_MS;

interface SessionListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

/** Exponential, with jitter so that a fleet does not reconnect in the same instant. */
export function getReconnectDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + random)) / 2;
}

/** Keeps one connection open: pings it, closes it when silent, and reopens it with backoff. */
export function createReconnectingConnection(
  { clock, logger }: GatewayContext,
  openConnection: OpenConnection,
  listener: SessionListener,
) {
  let connection: Connection | null = null;
  let openedAt: number | null = null;
  let failureCount = 0;
  let cancelPings: CancelTimer | undefined;
  /** The silence timeout while there is a connection, otherwise the reconnect delay. */
  let cancelTimeout: CancelTimer | undefined;

  function restartSilenceTimeout(): void {
    cancelTimeout?.();
    cancelTimeout = clock.setTimeout(
      () => reconnect(`Nothing received for ${SILENCE_TIMEOUT_MS} ms`),
      SILENCE_TIMEOUT_MS,
    );
  }

  function connect(): void {
    restartSilenceTimeout();
    const attempt = openConnection({
      onOpen: () =>
        handleActivity(attempt, () => {
          openedAt = clock.monotonicNow();
          cancelPings = clock.setInterval(() => attempt.ping(), PING_INTERVAL_MS);
          listener.onOpen();
        }),
      onMessage: text => handleActivity(attempt, () => listener.onMessage(text)),
      onPong: () => handleActivity(attempt),
      onClose: (reason, windowMs) => handleActivity(attempt, () => reconnect(reason, windowMs)),
    });
    connection = attempt;
  }

  function handleActivity(source: Connection, handle?: () => void): void {
    if (source !== connection) return;
    restartSilenceTimeout();
    try {
      handle?.();
    } catch (error) {
      logger.error({ err: error }, 'Handling a server message failed');
      reconnect('Message handler error');
    }
  }

  function disconnect(): void {
    cancelPings?.();
    cancelTimeout?.();
    const closedConnection = connection;
    connection = null;
    openedAt = null;
    closedConnection?.close();
    listener.onClose();
  }

  function reconnect(reason: string, reconnectWindowMs = 0): void {
    const wasStable = openedAt !== null && clock.monotonicNow() - openedAt >= STABLE_CONNECTION_MS;
    if (wasStable) failureCount = 0;
    disconnect();
    const offsetMs = Math.random() * Math.min(reconnectWindowMs, MAX_RECONNECT_DELAY_MS);
    const delayMs = Math.round(offsetMs + getReconnectDelayMs(failureCount++, Math.random()));
    logger.warn({ reason, delayMs }, 'Server link lost');
    cancelTimeout = clock.setTimeout(connect, delayMs);
  }

  return {
    /** Replaces any current connection or pending reconnect. */
    connect(): void {
      disconnect();
      connect();
    },
    reconnect,
    disconnect,
    send(text: string): void {
      if (openedAt !== null) connection?.send(text);
    },
  };
}
