import type { CancelTimer, Clock } from '../../time/clock.js';
import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { BUCKET_RETENTION_MS, RAW_RETENTION_MS } from './limits.js';
import type { TelemetryDatabase } from './telemetry-database.js';

const BATCH_SOURCE_COUNT = 20;
const BATCH_ROW_COUNT = 500;
const BATCH_DELAY_MS = 200;
const RETRY_DELAY_MS = MINUTE_MS;
const SWEEP_INTERVAL_MS = HOUR_MS;

/** Sweeps all sources in small batches, deleting expired rows and all rows of deleted stations. */
export function startRetention(database: TelemetryDatabase, clock: Clock): () => void {
  let lastSweptId = 0;
  // Soon after the start, so that a server that restarts often still sweeps.
  let cancelTimer: CancelTimer = clock.setTimeout(runBatch, MINUTE_MS);

  function scheduleBatch(delayMs: number): void {
    cancelTimer();
    cancelTimer = clock.setTimeout(runBatch, delayMs);
  }

  function runBatch(): void {
    // Replaced below, unless the batch throws.
    scheduleBatch(RETRY_DELAY_MS);
    const nextId = database.runTransaction(() => sweepBatch(database, lastSweptId, clock.now()));
    lastSweptId = nextId ?? 0;
    scheduleBatch(nextId === null ? SWEEP_INTERVAL_MS : BATCH_DELAY_MS);
  }

  return () => cancelTimer();
}

/** Returns the id of the last source that is fully swept, or null at the end of the sweep. */
function sweepBatch(database: TelemetryDatabase, afterId: number, now: number): number | null {
  const sources = database.listSources(afterId, BATCH_SOURCE_COUNT);
  let lastSweptId = afterId;
  let rowBudget = BATCH_ROW_COUNT;
  for (const { id, stationId } of sources) {
    const isDeleted = stationId === null;
    const referenceTime = isDeleted ? Infinity : now;
    rowBudget -= database.deleteRawChunks(id, referenceTime - RAW_RETENTION_MS, rowBudget);
    rowBudget -= database.deleteRollups(id, '5m', referenceTime - BUCKET_RETENTION_MS, rowBudget);
    if (isDeleted) {
      rowBudget -= database.deleteRollups(id, 'hour', Infinity, rowBudget);
      rowBudget -= database.deleteRollups(id, 'day', Infinity, rowBudget);
    }
    if (rowBudget === 0) return lastSweptId;
    if (isDeleted) database.deleteSource(id);
    lastSweptId = id;
  }
  return sources.length < BATCH_SOURCE_COUNT ? null : lastSweptId;
}
