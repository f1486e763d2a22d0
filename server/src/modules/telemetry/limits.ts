import { DAY_MS, MINUTE_MS } from '../../time/durations.js';

export const BUCKET_MS = 5 * MINUTE_MS;
/** A longer time between two readings is a gap. */
export const MAX_READING_INTERVAL_MS = 5 * MINUTE_MS;
export const MAX_BACKFILL_AGE_MS = 400 * DAY_MS;
export const RAW_RETENTION_MS = 3 * DAY_MS;
export const BUCKET_RETENTION_MS = 35 * DAY_MS;
/** Power above this multiple of its rating is implausible. */
export const MAX_OVERLOAD_FACTOR = 1.5;
