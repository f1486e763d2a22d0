import { WebSocket } from 'ws';
import {
  GATEWAY_PATH,
  MAX_MESSAGE_BYTES,
  SERVICE_RESTART_CLOSE_CODE,
} from '../../src/modules/gateways/protocol.js';

export interface ConnectionListener {
  onOpen(): void;
  onMessage(text: string): void;
  onPong(): void;
  /** Called once, also when the connection never opened. A restarting server gives `reconnectWindowMs`. */
  onClose(reason: string, reconnectWindowMs?: number): void;
}

export interface Connection {
  send(text: string): void;
  ping(): void;
  close(): void;
}

/** Returns before it calls the listener. */
export type OpenConnection = (listener: ConnectionListener) => Connection;

interface ServerAccess {
  /** The server's base address, such as `https://hydro.example.com`. */
  serverUrl: string;
  serial: string;
  secret: string;
}

export function openWebSocketConnection(
  { serverUrl, serial, secret }: ServerAccess,
  listener: ConnectionListener,
): Connection {
  const socket = new WebSocket(serverUrl.replace(/\/+$/, '') + GATEWAY_PATH, {
    auth: `${serial}:${secret}`,
    maxPayload: MAX_MESSAGE_BYTES,
  });
  let errorMessage: string | undefined;
  socket.on('open', () => listener.onOpen());
  socket.on('message', (data: Buffer) => listener.onMessage(data.toString()));
  socket.on('pong', () => listener.onPong());
  socket.on('error', error => (errorMessage = error.message));
  socket.on('close', (code, reason) => {
    const windowMs = code === SERVICE_RESTART_CLOSE_CODE ? Number(reason.toString()) : 0;
    listener.onClose(errorMessage ?? `WebSocket close code ${code}`, windowMs > 0 ? windowMs : 0);
  });
  return {
    send: text => socket.send(text),
    ping: () => socket.ping(),
    close: () => socket.terminate(),
  };
}
