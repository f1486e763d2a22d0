import type { GatewayClock } from './gateway-clock.js';
import type { GatewayStore } from './store/gateway-store.js';

const OFFSET_SAMPLE_COUNT = 5;
const MIN_CORRECTION_MS = 500;

export type ServerTime = ReturnType<typeof createServerTime>;

/** Estimates the server's time from the monotonic clock and the `serverTime` of its messages. */
export function createServerTime(clock: GatewayClock, store: GatewayStore) {
  const sequenceAtStart = store.frames.getLastSequence();
  const outboxPositionAtStart = store.outbox.getLastPosition();
  let offsetMs = clock.now() + store.state.get('wallClockOffsetMs') - clock.monotonicNow();
  let offsetSamples: number[] = [];

  const now = () => Math.round(clock.monotonicNow() + offsetMs);

  function synchronize(serverTime: number): void {
    const isFirstContact = offsetSamples.length === 0;
    // Network delay only lowers a sample, so the largest recent one is the most accurate.
    offsetSamples = [...offsetSamples, serverTime - clock.monotonicNow()].slice(
      -OFFSET_SAMPLE_COUNT,
    );
    const correctionMs = Math.round(Math.max(...offsetSamples) - offsetMs);
    if (Math.abs(correctionMs) < MIN_CORRECTION_MS) return;

    offsetMs += correctionMs;
    store.runTransaction(() => {
      store.state.set('wallClockOffsetMs', now() - clock.now());
      if (!isFirstContact) return;
      store.frames.shiftTimes(sequenceAtStart, correctionMs);
      store.outbox.shiftEventTimes(outboxPositionAtStart, correctionMs);
    });
  }

  return { now, synchronize };
}
