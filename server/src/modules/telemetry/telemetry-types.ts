import type { Frame } from '../gateways/protocol.js';

export interface Statistics {
  count: number;
  sum: number;
  min: number;
  max: number;
}

/** One unit over one interval. A quantity without readings is null. */
export interface UnitRollup {
  kw: Statistics | null;
  flowM3s: Statistics | null;
  tempC: Statistics | null;
  kwh: number | null;
  waterM3: number | null;
  runningS: number | null;
}

/** One station over one interval. A quantity without readings is null. */
export interface Rollup {
  start: number;
  totalKw: Statistics | null;
  levelM: Statistics | null;
  spillM3s: Statistics | null;
  socPct: Statistics | null;
  storageKw: Statistics | null;
  kwh: number | null;
  spillM3: number | null;
  rainMm: number | null;
  /** By unit id, retired units included. */
  units: Record<string, UnitRollup>;
}

export interface DayRollup extends Rollup {
  date: string;
  complete: boolean;
}

/** Rollups in the layout of `rollup-cells.ts`, for a reader that cannot afford an object each. */
export interface RollupCells {
  /** In the order of the cells, retired units included. */
  unitIds: string[];
  cellsByPeriod: Map<number, Float64Array>;
  isDayComplete(dayNumber: number, cells: Float64Array): boolean;
}

/** The time in [`start`, `end`) whose hours and days were stored under `timeZone`. */
export interface TimeZoneSpan {
  timeZone: string;
  start: number;
  end: number;
}

export interface DayGeneration {
  date: string;
  kwh: number | null;
  complete: boolean;
}

export interface TodayGeneration {
  date: string;
  utcOffsetMinutes: number;
  kwh: number | null;
  kwhByUnitId: Map<string, number | null>;
}

/** One stored frame, to 7 significant digits. */
export interface RawSample {
  ts: number;
  levelM: number | null;
  spillM3s: number | null;
  socPct: number | null;
  storageKw: number | null;
  units: Record<string, { kw: number | null; flowM3s: number | null; tempC: number | null }>;
}

/**
 * Stores frames and answers for their history. It reads a station's units, time zone and gateway
 * from the business database, again after `station.changed`, and re-bases the counters when the
 * gateway differs. A method throws when `stationId` does not exist, except `deleteStation`.
 */
export interface TelemetryStore {
  /** The highest sequence that is on disk, and so may be acked; 0 for a new stream. */
  getDurableSequence(stationId: string, streamId: string): number;
  /** The highest sequence that was appended or skipped, whether or not it is on disk yet. */
  getLastSequence(stationId: string, streamId: string): number;
  /** The `ts` of the last appended frame, from any stream. */
  getLastFrameTime(stationId: string): number | null;
  /**
   * Queues the frame for the next group commit. Ignores it and returns false when its sequence is
   * not above the last one. A `ts` that is not after the previous frame's is moved just after it.
   * Throws while failed commits have filled the queue: close that gateway's connection, so that no
   * later ack covers the refused frame.
   */
  appendFrame(stationId: string, streamId: string, frame: Frame): boolean;
  /** Like `appendFrame`, but stores only the sequence and marks the frame's day incomplete. */
  skipFrame(stationId: string, streamId: string, frame: Frame): boolean;
  /** Commits without the group delay. Rejects when the commit fails; the frames stay queued. */
  flush(): Promise<void>;
  /** Commits the queued frames and a probe, and throws when either fails. */
  assertWritable(): void;
  /** `committedFrameCount` counts from the start of this process. */
  getLogStatus(): { queuedBytes: number; committedFrameCount: number };

  /** Oldest first. Together they cover all time. */
  getTimeZoneSpans(stationId: string): TimeZoneSpan[];
  getToday(stationId: string): TodayGeneration;
  /** One item for each date from `from` to `to`, both inclusive. */
  getDailyGeneration(stationId: string, from: string, to: string): DayGeneration[];
  /** The mean total output in each of the last 24 local hours, oldest first. */
  getRecentOutputKw(stationId: string): (number | null)[];
  /** The dates from `from` to `to`, both inclusive, that have data. */
  getDayRollups(stationId: string, from: string, to: string): DayRollup[];
  /** The intervals with data that start in [`start`, `end`), oldest first. */
  getRollups(stationId: string, resolution: '5m' | 'hour', start: number, end: number): Rollup[];
  /** The periods with data in [`start`, `end`): local day numbers for `day`, else Unix milliseconds. */
  getRollupCells(
    stationId: string,
    resolution: '5m' | 'hour' | 'day',
    start: number,
    end: number,
  ): RollupCells;
  /** The frames in [`start`, `end`), oldest first. */
  getRawSamples(stationId: string, start: number, end: number): RawSample[];

  /** Idempotent. The history is unreachable at once, and its rows are purged in the background. */
  deleteStation(stationId: string): void;
  close(): void;
}
