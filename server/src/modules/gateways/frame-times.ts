import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { MAX_BACKFILL_AGE_MS } from '../telemetry/limits.js';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const MAX_LIVE_DELAY_MS = DAY_MS;
/** Correcting a clock by `serverTime` steps it back by the network jitter, which is no clock error. */
const ORDER_TOLERANCE_MS = SECOND_MS;

/** `delayed` is handled as backfill; `wrong_date` is live and stored at its receive time. */
export type LiveFrameTiming = 'current' | 'delayed' | 'wrong_date';

export function classifyLiveFrame(
  ts: number,
  previousTs: number | null,
  receivedAt: number,
): LiveFrameTiming {
  const delayMs = receivedAt - ts;
  if (delayMs < -MAX_CLOCK_SKEW_MS || delayMs > MAX_LIVE_DELAY_MS || isOutOfOrder(ts, previousTs))
    return 'wrong_date';
  return delayMs >= MAX_CLOCK_SKEW_MS ? 'delayed' : 'current';
}

export function isBackfillTimeValid(
  ts: number,
  previousTs: number | null,
  receivedAt: number,
): boolean {
  return isPlausiblePastTime(ts, receivedAt) && !isOutOfOrder(ts, previousTs);
}

/** Whether `ts` is neither in the future nor older than the oldest backfill. */
export function isPlausiblePastTime(ts: number, receivedAt: number): boolean {
  return ts <= receivedAt + MAX_CLOCK_SKEW_MS && ts >= receivedAt - MAX_BACKFILL_AGE_MS;
}

function isOutOfOrder(ts: number, previousTs: number | null): boolean {
  return previousTs !== null && ts <= previousTs - ORDER_TOLERANCE_MS;
}
