import { MAX_BACKFILL_FRAMES, type PlantValues } from '../../src/modules/gateways/protocol.js';
import type { CancelTimer } from '../../src/time/clock.js';
import { MINUTE_MS } from '../../src/time/durations.js';
import type { GatewayContext } from '../gateway-context.js';
import { buildBackfillMessage } from './backfill-message.js';

const BACKFILL_ACK_TIMEOUT_MS = 2 * MINUTE_MS;

interface Transport {
  send(text: string): void;
  reconnect(reason: string): void;
}

/** Buffers every frame and delivers them in order: as backfill until caught up, then live. */
export function createFrameSender(
  { clock, logger, store, serverTime }: GatewayContext,
  transport: Transport,
) {
  let phase: 'disconnected' | 'backfill' | 'live' = 'disconnected';
  let lastBackfillSequence = 0;
  let latestValues: PlantValues | null = null;
  let cancelAckTimeout: CancelTimer | undefined;

  function sendTelemetry(ts: number, values: PlantValues, sequence?: number): void {
    transport.send(JSON.stringify({ type: 'telemetry', sequence, ts, ...values }));
  }

  function restartAckTimeout(): void {
    cancelAckTimeout?.();
    cancelAckTimeout = clock.setTimeout(
      () => transport.reconnect(`No ack for backfill sequence ${lastBackfillSequence}`),
      BACKFILL_ACK_TIMEOUT_MS,
    );
  }

  function sendNextBackfill(): void {
    cancelAckTimeout?.();
    const message = buildBackfillMessage(
      store.frames.listAfter(lastBackfillSequence, MAX_BACKFILL_FRAMES),
    );
    phase = message ? 'backfill' : 'live';
    if (!message) return;
    lastBackfillSequence = message.lastSequence;
    restartAckTimeout();
    transport.send(message.text);
  }

  function bufferFrame(ts: number, values: PlantValues): number | undefined {
    try {
      return store.frames.append(ts, values);
    } catch (error) {
      // Live values and alarms must continue when the disk is full.
      logger.error({ err: error, ts }, 'Buffering a frame failed');
      return undefined;
    }
  }

  function compactBuffer(): void {
    try {
      store.frames.compact(serverTime.now());
    } catch (error) {
      // Only a link can empty a buffer that has filled the disk.
      logger.error({ err: error }, 'Compacting the frame buffer failed');
    }
  }

  return {
    isLive: () => phase === 'live',

    publish(values: PlantValues): void {
      latestValues = values;
      const ts = serverTime.now();
      const sequence = bufferFrame(ts, values);
      if (phase === 'disconnected') return;
      sendTelemetry(ts, values, phase === 'live' ? sequence : undefined);
    },

    resume(lastSequence: number): void {
      compactBuffer();
      if (latestValues) sendTelemetry(serverTime.now(), latestValues);
      lastBackfillSequence = lastSequence;
      sendNextBackfill();
    },

    pause(): void {
      cancelAckTimeout?.();
      phase = 'disconnected';
    },

    handleAck(sequence: number): void {
      store.frames.deleteThrough(sequence);
      if (phase !== 'backfill') return;
      // A server that is low on disk space repeats its last ack, and the link must stay up for commands.
      if (sequence < lastBackfillSequence) restartAckTimeout();
      else sendNextBackfill();
    },

    handleRejection(firstSequence: number, lastSequence: number): void {
      store.frames.markRejected(firstSequence, lastSequence);
      if (phase === 'backfill' && lastSequence >= lastBackfillSequence) sendNextBackfill();
    },
  };
}
