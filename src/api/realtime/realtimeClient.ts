import type { Session } from '../../store/authentication';
import { useConnectionStore } from '../../store/connection';
import { setServerTime } from '../../store/serverClock';
import type { Schemas } from '../types';

export const PING_INTERVAL_MS = 10_000;
export const RESPONSE_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 1000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

export type ServerMessage = Schemas['RealtimeServerMessage'];
export type ClientMessage = Schemas['RealtimeClientMessage'];
type Timer = ReturnType<typeof setTimeout>;

interface RealtimeListeners {
  onMessage(message: ServerMessage): void;
  /** The server closed the socket with an application code, as it does for a revoked token. */
  onRejection(): void;
}

export type RealtimeClient = ReturnType<typeof startRealtimeClient>;

function getReconnectDelay(failureCount: number): number {
  const limit = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return limit * (0.5 + Math.random() / 2);
}

/** Keeps one authenticated socket open and reports its state in the connection store. */
export function startRealtimeClient(session: Session, listeners: RealtimeListeners) {
  let socket: WebSocket | undefined;
  let isAuthenticated = false;
  let failureCount = 0;
  /** The next ping while connected, the next attempt while disconnected. */
  let scheduleTimer: Timer | undefined;
  let responseTimer: Timer | undefined;
  /** Wall-clock time, which advances while the phone sleeps and `responseTimer` does not. */
  let responseDeadline = Infinity;
  const verificationCallbacks: (() => void)[] = [];

  function openSocket(): void {
    closeSocket();
    const opened = new WebSocket(`${session.serverUrl.replace(/^http/i, 'ws')}/realtime`);
    socket = opened;
    opened.onopen = () =>
      opened.send(JSON.stringify({ type: 'authenticate', token: session.token }));
    opened.onmessage = event => handleMessage(JSON.parse(event.data));
    // Every error is followed by a close event.
    opened.onerror = () => undefined;
    opened.onclose = ({ code = 0 }) => {
      dropConnection();
      if (code >= 4000) listeners.onRejection();
    };
    startResponseTimer();
  }

  function closeSocket(): void {
    clearTimeout(scheduleTimer);
    clearResponseTimer();
    isAuthenticated = false;
    if (!socket) return;
    // A dead socket may never emit `close`, so nothing waits for it.
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function startResponseTimer(): void {
    if (responseTimer !== undefined) return;
    responseDeadline = Date.now() + RESPONSE_TIMEOUT_MS;
    responseTimer = setTimeout(dropConnection, RESPONSE_TIMEOUT_MS);
  }

  function clearResponseTimer(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
    responseDeadline = Infinity;
  }

  function dropConnection(): void {
    closeSocket();
    useConnectionStore.setState({ status: 'disconnected' });
    scheduleTimer = setTimeout(openSocket, getReconnectDelay(failureCount++));
  }

  function handleMessage(message: ServerMessage): void {
    if (message.type === 'authenticated' || message.type === 'pong') {
      isAuthenticated = true;
      // Only a connection that outlasts a ping resets the backoff.
      if (message.type === 'pong') failureCount = 0;
      setServerTime(Date.parse(message.serverTime));
      useConnectionStore.setState({ status: 'connected' });
      clearResponseTimer();
      clearTimeout(scheduleTimer);
      scheduleTimer = setTimeout(sendPing, PING_INTERVAL_MS);
    }
    listeners.onMessage(message);
    if (message.type === 'pong') finishVerification();
    // The pong then follows everything that the server sends to a new connection.
    if (message.type === 'authenticated' && verificationCallbacks.length > 0) sendPing();
  }

  function sendMessage(message: ClientMessage): void {
    if (isAuthenticated) socket?.send(JSON.stringify(message));
  }

  function sendPing(): void {
    sendMessage({ type: 'ping' });
    startResponseTimer();
  }

  /** Probes an open socket, or reconnects without waiting for the backoff. */
  function checkConnection(): void {
    if (socket && Date.now() <= responseDeadline) return sendPing();
    if (isAuthenticated) useConnectionStore.setState({ status: 'connecting' });
    openSocket();
  }

  /** Like `checkConnection`, and resolves once the server has answered or the client has stopped. */
  function verifyConnection(): Promise<void> {
    checkConnection();
    return new Promise(resolve => verificationCallbacks.push(resolve));
  }

  function finishVerification(): void {
    verificationCallbacks.splice(0).forEach(callback => callback());
  }

  useConnectionStore.setState({ status: 'connecting' });
  openSocket();

  return {
    /** Discards `message` while disconnected. */
    sendMessage,
    dropConnection,
    checkConnection,
    verifyConnection,
    stop() {
      closeSocket();
      finishVerification();
    },
  };
}
