import { HOUR_MS } from '../../time/durations.js';
import { RAIN_LIMITS } from '../telemetry/accumulate.js';
import { advanceCounter } from '../telemetry/counter.js';
import { MAX_READING_INTERVAL_MS } from '../telemetry/limits.js';
import { removeRoundingError } from './threshold-state.js';

export type RainWindow = ReturnType<typeof createRainWindow>;

/** The rainfall of the last hour, from the gauge's cumulative counter. `increments` are oldest first. */
export function createRainWindow(increments: { ts: number; mm: number }[] = []) {
  let counter: Parameters<typeof advanceCounter>[0] = null;
  let lastReadAt = -Infinity;

  return {
    /** Returns the hour's rainfall in mm, or null without a reading. */
    addReading(rainTotalMm: number | null, ts: number): number | null {
      if (rainTotalMm === null) return null;
      const result = advanceCounter(counter, rainTotalMm, ts, RAIN_LIMITS);
      // The rain of a longer gap may have fallen more than an hour ago.
      if (result.amount && ts - lastReadAt <= MAX_READING_INTERVAL_MS) {
        increments.push({ ts, mm: result.amount });
      }
      counter = result.counter;
      lastReadAt = ts;
      while (increments[0] && increments[0].ts <= ts - HOUR_MS) increments.shift();
      if (increments.length === 0) return 0;
      return removeRoundingError(increments.reduce((totalMm, { mm }) => totalMm + mm, 0));
    },
  };
}
