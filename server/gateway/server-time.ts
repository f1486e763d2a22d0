import type { Logger } from 'pino';
import { MINUTE_MS } from '../src/time/durations.js';
import type { GatewayClock } from './gateway-clock.js';
import type { GatewayStore } from './store/gateway-store.js';
import type { TimeBase } from './store/state-store.js';

const OFFSET_SAMPLE_COUNT = 5;
const MAX_SAMPLE_AGE_MS = 10 * MINUTE_MS;
const MIN_CORRECTION_MS = 500;
/** A correction above this fraction of the buffered time span is a step of a clock, not drift. */
const MAX_DRIFT_RATE = 0.01;

export type ServerTime = ReturnType<typeof createServerTime>;

/** Estimates the server's time from the monotonic clock and the `serverTime` of its messages. */
export function createServerTime(clock: GatewayClock, store: GatewayStore, logger: Logger) {
  let timeBase = loadTimeBase(clock, store);
  let samples: { takenAt: number; offsetMs: number }[] = [];

  const now = () => Math.round(clock.monotonicNow() + timeBase.offsetMs);

  /** The link and the control functions must continue when the disk is full. */
  function saveTimeBase(correctBuffer?: () => void): void {
    try {
      store.runTransaction(() => {
        correctBuffer?.();
        store.state.set('timeBase', timeBase);
        if (!timeBase.uncorrected) store.state.set('wallClockOffsetMs', now() - clock.now());
      });
    } catch (error) {
      logger.error({ err: error }, 'Saving the time correction failed');
    }
  }

  /** Spreads the drift of an outage over its frames, so that they stay in order. */
  function correctDrift(correctionMs: number): void {
    const startTime = store.frames.listAfter(0, 1)[0]?.ts ?? now();
    const driftRate = correctionMs / (now() - correctionMs - startTime);
    if (Math.abs(driftRate) <= MAX_DRIFT_RATE) store.frames.scaleTimes(startTime, driftRate);
  }

  function synchronize(serverTime: number): void {
    const takenAt = clock.monotonicNow();
    const recentSamples = samples.filter(sample => takenAt - sample.takenAt < MAX_SAMPLE_AGE_MS);
    samples = [...recentSamples, { takenAt, offsetMs: serverTime - takenAt }].slice(
      -OFFSET_SAMPLE_COUNT,
    );
    // Network delay only lowers a sample, so the largest recent one is the most accurate.
    const errorMs = Math.max(...samples.map(({ offsetMs }) => offsetMs)) - timeBase.offsetMs;
    const correctionMs = Math.abs(errorMs) < MIN_CORRECTION_MS ? 0 : Math.round(errorMs);
    const { uncorrected } = timeBase;
    if (correctionMs === 0 && !uncorrected) return;

    timeBase = { ...timeBase, offsetMs: timeBase.offsetMs + correctionMs, uncorrected: null };
    saveTimeBase(() => {
      if (uncorrected) {
        store.frames.shiftTimes(uncorrected.afterSequence, correctionMs);
        store.outbox.shiftEventTimes(uncorrected.afterOutboxPosition, correctionMs);
      } else if (recentSamples.length === 0) {
        correctDrift(correctionMs);
      }
    });
  }

  saveTimeBase();
  return { now, synchronize };
}

function loadTimeBase(clock: GatewayClock, store: GatewayStore): TimeBase {
  const saved = store.state.get('timeBase');
  if (saved?.bootId && saved.bootId === clock.bootId) return saved;
  // A computer without a battery-backed clock boots with an old date. Frames dated before the
  // buffered ones would be skipped by the server if a second reboot prevents their correction.
  const estimate = Math.max(
    clock.now() + store.state.get('wallClockOffsetMs'),
    store.frames.findLastTime() ?? -Infinity,
  );
  return {
    bootId: clock.bootId ?? null,
    offsetMs: estimate - clock.monotonicNow(),
    uncorrected: {
      afterSequence: store.frames.getLastSequence(),
      afterOutboxPosition: store.outbox.getLastPosition(),
    },
  };
}
