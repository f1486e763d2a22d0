import { WebSocket } from 'ws';
import type { ServerContext } from '../../context.js';
import type { CancelTimer } from '../../time/clock.js';
import { SECOND_MS } from '../../time/durations.js';
import { releaseMessageMemory } from './message-memory.js';
import type { Inbox } from './message-queue.js';
import { type ErrorMessage, parseMessage } from './parse-message.js';
import type { GatewayMessage, ServerMessage } from './protocol.js';

const BUDGET_WINDOW_MS = 10 * SECOND_MS;
export const MAX_MESSAGES_PER_WINDOW = 1000;
export const MAX_ERRORS_PER_WINDOW = 50;
const MAX_BYTES_PER_WINDOW = 32 * 1024 * 1024;
/** Parsing a large invalid message costs as much as many small ones. */
const BYTES_PER_ERROR = 64 * 1024;
/** A message that costs a commit of its own counts as this many more. */
const COMMIT_MESSAGE_WEIGHT = 9;
const MAX_UNSENT_BYTES = 256 * 1024;

export const CLOSE_CODES = { policyViolation: 1008, internalError: 1011, replaced: 4000 } as const;

export interface GatewaySocket {
  send: (message: ServerMessage) => void;
  sendError: (code: string, message: string) => void;
  close: (code: number, reason: string) => void;
}

interface SocketListeners {
  onMessage(message: GatewayMessage, receivedAt: number): void;
  /** Called once, as soon as either side starts to close. No message follows it. */
  onClose(): void;
}

/** Turns a WebSocket into parsed messages, and bounds the work and memory that one gateway can cause. */
export function createGatewaySocket(
  { clock, logger }: ServerContext,
  inbox: Inbox,
  webSocket: WebSocket,
  serial: string,
  listeners: SocketListeners,
): GatewaySocket {
  let isClosed = false;
  let cancelResume: CancelTimer | null = null;
  let windowEndsAt = 0;
  let messageCount = 0;
  let byteCount = 0;
  let errorCount = 0;

  function markClosed(): void {
    if (isClosed) return;
    isClosed = true;
    cancelResume?.();
    listeners.onClose();
  }

  function terminate(): void {
    markClosed();
    webSocket.terminate();
  }

  function close(code: number, reason: string): void {
    markClosed();
    webSocket.close(code, reason);
  }

  function send(message: ServerMessage): void {
    if (canSend()) webSocket.send(JSON.stringify(message));
  }

  /** Terminates a gateway that has stopped reading. */
  function canSend(): boolean {
    if (webSocket.readyState !== WebSocket.OPEN) return false;
    if (webSocket.bufferedAmount <= MAX_UNSENT_BYTES) return true;
    logger.warn({ serial }, 'Gateway stopped reading');
    terminate();
    return false;
  }

  function rejectMessage(error: ErrorMessage, byteLength = 0): void {
    send(error);
    errorCount += 1 + Math.floor(byteLength / BYTES_PER_ERROR);
    if (errorCount < MAX_ERRORS_PER_WINDOW) return;
    logger.warn({ serial, lastError: error.message }, 'Gateway sent too many invalid messages');
    close(CLOSE_CODES.policyViolation, 'Too many invalid messages');
  }

  /** Over the budget, reading pauses until the window ends. TCP then slows the sender, and nothing is lost. */
  function chargeBudget(weight: number, byteLength: number, now: number): void {
    if (now >= windowEndsAt) {
      windowEndsAt = now + BUDGET_WINDOW_MS;
      messageCount = byteCount = errorCount = 0;
    }
    messageCount += weight;
    byteCount += byteLength;
    if (messageCount < MAX_MESSAGES_PER_WINDOW && byteCount < MAX_BYTES_PER_WINDOW) return;
    if (cancelResume) return;
    logger.warn({ serial, messageCount, byteCount }, 'Gateway paused for exceeding its budget');
    webSocket.pause();
    cancelResume = clock.setTimeout(() => {
      cancelResume = null;
      webSocket.resume();
    }, windowEndsAt - now);
  }

  function handleData(data: Buffer, receivedAt: number): void {
    if (isClosed) return;
    try {
      const message = parseMessage(data);
      if (message.type === 'error') return rejectMessage(message, data.length);
      if (needsCommit(message)) chargeBudget(COMMIT_MESSAGE_WEIGHT, 0, clock.now());
      listeners.onMessage(message, receivedAt);
    } catch (error) {
      // The message was not acked, so the gateway sends it again after reconnecting.
      logger.error({ err: error, serial }, 'Gateway message failed');
      close(CLOSE_CODES.internalError, 'Internal error');
    } finally {
      releaseMessageMemory(data);
    }
  }

  function answerPing(data: Buffer): void {
    if (canSend()) webSocket.pong(data);
  }

  /** Pings are queued too, so a pong tells that every earlier message has been handled. */
  function receiveData(data: Buffer, handle: typeof handleData): void {
    if (isClosed) return terminate();
    const receivedAt = clock.now();
    chargeBudget(1, data.length, receivedAt);
    inbox.enqueue(() => handle(data, receivedAt), data.length);
  }

  /** The gateway's last messages still count, and no command may be accepted while they wait. */
  function handleClose(): void {
    if (isClosed) return;
    inbox.flush();
    markClosed();
  }

  webSocket.on('message', (data: Buffer) => receiveData(data, handleData));
  webSocket.on('ping', data => receiveData(data, answerPing));
  webSocket.on('error', error => {
    logger.warn({ serial, reason: error.message }, 'Gateway socket failed');
    handleClose();
  });
  webSocket.on('close', handleClose);

  return {
    send,
    sendError: (code, message) => rejectMessage({ type: 'error', code, message }),
    close,
  };
}

function needsCommit({ type }: GatewayMessage): boolean {
  return type === 'device.event' || type === 'connection.start';
}
