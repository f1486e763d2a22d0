import { setImmediate } from 'node:timers/promises';
import type { CancelTimer, Clock } from '../../time/clock.js';
import { accumulateRecord } from './accumulate.js';
import type { Compactor } from './compaction.js';
import { FIELD, getRecordLength, type LogEntry, readHeader, writeRecord } from './log-records.js';
import type { Source } from './source.js';
import type { TelemetryDatabase } from './telemetry-database.js';

const COMMIT_DELAY_MS = 200;
const RETRY_DELAY_MS = 1000;
/** In doubles: 512 KB, and 32 MB or about 20 s of the largest fleet. */
const INITIAL_QUEUE_LENGTH = 2 ** 16;
const MAX_QUEUE_LENGTH = 2 ** 22;
/** 1 MB. Sockets that are always readable delay timers, so a long queue is committed without one. */
const COMMIT_QUEUE_LENGTH = 2 ** 17;

/** Group commit. A failed commit keeps its frames queued and changes nothing else. */
export function createFrameLog(
  database: TelemetryDatabase,
  clock: Clock,
  compactor: Compactor,
  findSource: (sourceId: number) => Source | undefined,
) {
  let queue = new Float64Array(INITIAL_QUEUE_LENGTH);
  let queueLength = 0;
  let cancelTimer: CancelTimer | null = null;
  let pendingFlush: Promise<void> | null = null;
  let isClosed = false;
  let hasCommitFailed = false;
  let committedFrameCount = 0;

  function scheduleCommit(delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.setTimeout(commit, delayMs);
  }

  function cancelCommit(): void {
    cancelTimer?.();
    cancelTimer = null;
  }

  function reserveCapacity(length: number): void {
    if (queueLength + length <= queue.length) return;
    if (queue.length >= MAX_QUEUE_LENGTH) {
      throw new Error(`The frame queue is full: ${queue.byteLength} bytes are not committed`);
    }
    const grownQueue = new Float64Array(2 * queue.length);
    grownQueue.set(queue);
    queue = grownQueue;
  }

  function commit(): void {
    if (queueLength === 0 || isClosed) return;
    // Both are undone below, unless the insert throws.
    scheduleCommit(RETRY_DELAY_MS);
    hasCommitFailed = true;
    const records = queue.subarray(0, queueLength);
    const logId = database.insertLogRow(records);
    cancelCommit();
    hasCommitFailed = false;
    queueLength = 0;
    committedFrameCount += accumulateRow(logId, records);
    compactor.compactOversized();
  }

  /** Returns the number of records that it applied. */
  function accumulateRow(logId: number, records: Float64Array): number {
    const now = clock.now();
    const changedSources: Source[] = [];
    for (let start = 0; start < records.length;) {
      const record = records.subarray(start, start + readHeader(records, start + FIELD.length));
      start += record.length;
      const source = findSource(readHeader(record, FIELD.sourceId));
      if (!source || logId <= source.state.logId) continue;
      accumulateRecord(source, record, now);
      source.queuedSequence = source.state.sequence;
      source.queuedFrameAt = source.state.lastFrameAt;
      changedSources.push(source);
    }
    // Afterwards, because a row can hold several records of one source.
    for (const source of changedSources) {
      source.state.logId = logId;
      compactor.track(source, logId);
    }
    return changedSources.length;
  }

  return {
    append(entry: LogEntry): void {
      if (queueLength >= COMMIT_QUEUE_LENGTH && !hasCommitFailed) commit();
      const length = getRecordLength(entry.source);
      reserveCapacity(length);
      writeRecord(queue, queueLength, entry);
      queueLength += length;
      if (!cancelTimer) scheduleCommit(COMMIT_DELAY_MS);
    },
    commit,
    getStatus: () => ({ queuedBytes: queueLength * queue.BYTES_PER_ELEMENT, committedFrameCount }),
    /** The messages of one event loop iteration share a commit. */
    flush(): Promise<void> {
      return (pendingFlush ??= setImmediate().then(() => {
        pendingFlush = null;
        commit();
      }));
    },
    /** Rebuilds the open buckets from the records after each source's saved log position. */
    replay(): void {
      for (let row = database.findLogRowAfter(0); row; row = database.findLogRowAfter(row.id)) {
        accumulateRow(row.id, row.records);
      }
    },
    close(): void {
      try {
        commit();
      } finally {
        isClosed = true;
        cancelCommit();
      }
    },
  };
}
