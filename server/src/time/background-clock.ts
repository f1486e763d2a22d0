import type { Clock } from './clock.js';

const RETRY_DELAY_MS = 20;
/** Background work slows down under a lasting load, and never stops. */
export const MAX_DEFERRAL_MS = 300;

/** A clock for batches that can wait: its timeouts fire late while `isBusy` returns true. */
export function createBackgroundClock(clock: Clock, isBusy: () => boolean): Clock {
  return {
    ...clock,
    setTimeout(callback, delayMs) {
      let deferredMs = 0;
      let cancelTimer = clock.setTimeout(runOrDefer, delayMs);

      function runOrDefer(): void {
        if (deferredMs >= MAX_DEFERRAL_MS || !isBusy()) return callback();
        deferredMs += RETRY_DELAY_MS;
        cancelTimer = clock.setTimeout(runOrDefer, RETRY_DELAY_MS);
      }

      return () => cancelTimer();
    },
  };
}
