import type { CancelTimer, Clock } from '../../time/clock.js';
import { groupBuckets, type Resolution } from './buckets.js';
import { BUCKET_MS, BUCKET_RETENTION_MS } from './limits.js';
import { encodeRawChunk } from './raw-samples.js';
import { mergeCells } from './rollup-cells.js';
import type { Source, SourceState } from './source.js';
import type { TelemetryDatabase } from './telemetry-database.js';

/** A batch takes a few milliseconds. With a backlog, about 250 sources are compacted per second. */
const BATCH_SOURCE_COUNT = 10;
const BATCH_LOG_ROW_COUNT = 16;
/** Lets sources that fall due one by one share a transaction. */
const BATCH_DELAY_MS = 100;
const BACKLOG_DELAY_MS = 30;
const RETRY_DELAY_MS = 5000;
/** Only a backfill or an outage opens more buckets than this. */
const MAX_OPEN_BUCKET_COUNT = 24;

export type Compactor = ReturnType<typeof createCompactor>;

/**
 * Moves open buckets and raw samples to disk, BUCKET_MS after a source's oldest uncompacted frame.
 * The same transaction saves the source's state with its log position, so a replay never counts twice.
 */
export function createCompactor(database: TelemetryDatabase, clock: Clock) {
  /** In insertion order, which is also the order of `firstLogId` and `dueAt`. */
  const openSources = new Map<Source, { firstLogId: number; dueAt: number }>();
  const oversizedSources = new Set<Source>();
  let lastLogId = 0;
  let cancelTimer: CancelTimer | null = null;

  function scheduleBatch(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(runBatch, delayMs);
  }

  function runBatch(): void {
    // Replaced below, unless the batch throws.
    scheduleBatch(RETRY_DELAY_MS);
    const dueSources = listDueSources();
    const hasLogBacklog = compactSources(dueSources);
    const [next] = openSources.values();
    if (hasLogBacklog || dueSources.length === BATCH_SOURCE_COUNT) scheduleBatch(BACKLOG_DELAY_MS);
    else if (next) scheduleBatch(Math.max(0, next.dueAt - clock.now()) + BATCH_DELAY_MS);
    else stop();
  }

  function listDueSources(): Source[] {
    const dueSources: Source[] = [];
    for (const [source, { dueAt }] of openSources) {
      if (dueAt > clock.now() || dueSources.length === BATCH_SOURCE_COUNT) break;
      dueSources.push(source);
    }
    return dueSources;
  }

  /**
   * Returns whether obsolete log rows may remain. Memory changes only after the commit, which needs
   * no fsync: a power loss that undoes it restores the log rows too.
   */
  function compactSources(sources: Source[]): boolean {
    const deletedRowCount = database.runUnsyncedTransaction(() => {
      for (const source of sources) saveSource(database, source, source.state, clock.now());
      return database.deleteLogRows(getFirstNeededLogId(sources), BATCH_LOG_ROW_COUNT);
    });
    sources.forEach(releaseSource);
    return deletedRowCount === BATCH_LOG_ROW_COUNT;
  }

  function getFirstNeededLogId(compactedSources: Source[]): number {
    for (const [source, { firstLogId }] of openSources) {
      if (!compactedSources.includes(source)) return firstLogId;
    }
    return lastLogId + 1;
  }

  function releaseSource(source: Source): void {
    source.buckets.clear();
    source.raw = null;
    source.cachedDay = null;
    openSources.delete(source);
    oversizedSources.delete(source);
  }

  function stop(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  return {
    /** Call after a record of log row `logId` was accumulated into `source`. */
    track(source: Source, logId: number): void {
      lastLogId = logId;
      if (source.buckets.size > MAX_OPEN_BUCKET_COUNT) oversizedSources.add(source);
      if (openSources.has(source)) return;
      openSources.set(source, { firstLogId: logId, dueAt: clock.now() + BUCKET_MS });
      if (!cancelTimer) scheduleBatch(BUCKET_MS);
    },
    /** Called before a backfill is acked, so a gateway cannot fill memory faster than the disk takes it. */
    compactOversized(): void {
      if (oversizedSources.size > 0) compactSources([...oversizedSources]);
    },
    /** Compacts under the old state, so that no log record is ever replayed under the new one. */
    replaceState(source: Source, state: SourceState): void {
      database.runUnsyncedTransaction(() => saveSource(database, source, state, clock.now()));
      releaseSource(source);
      source.state = state;
      source.queuedSequence = state.sequence;
    },
    releaseSource,
    stop,
  };
}

function saveSource(database: TelemetryDatabase, source: Source, state: SourceState, now: number) {
  const rawChunk = encodeRawChunk(source);
  if (rawChunk) database.insertRawChunk(source.id, rawChunk);
  saveRollups(database, source, '5m', now - BUCKET_RETENTION_MS);
  saveRollups(database, source, 'hour', -Infinity);
  saveRollups(database, source, 'day', -Infinity);
  database.updateSource(source.id, state);
}

function saveRollups(
  database: TelemetryDatabase,
  source: Source,
  resolution: Resolution,
  firstPeriod: number,
): void {
  for (const [period, cells] of groupBuckets(source, resolution, firstPeriod)) {
    const storedCells = database.getRollups(source.id, resolution, period, period + 1).get(period);
    if (storedCells) mergeCells(cells, storedCells);
    database.saveRollup(source.id, resolution, period, cells);
  }
}
