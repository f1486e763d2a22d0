import type { Counter, CounterLimits } from './counter.js';
import type { EnergyMeter, RateSample } from './energy.js';

export interface UnitState {
  id: string;
  key: string;
  isRetired: boolean;
  limits: CounterLimits;
  meter: EnergyMeter;
  flow: RateSample | null;
  /** 1 while running, else 0. */
  running: RateSample | null;
  /** The time of the last kW or counter value. */
  readAt: number | null;
}

/** What the frames up to log row `logId` have left behind. Saved as JSON by each compaction. */
export interface SourceState {
  timeZone: string;
  /** Oldest first. Each ends just after the last frame that was stored under it. */
  earlierTimeZones: { timeZone: string; end: number }[];
  gatewaySerial: string | null;
  streamId: string | null;
  sequence: number;
  logId: number;
  lastFrameAt: number | null;
  spill: RateSample | null;
  rain: Counter | null;
  /** Append-only, because stored rows identify a unit by its index here. */
  units: UnitState[];
}

/** A station's telemetry in memory. Only committed frames reach `state`, `buckets` and `raw`. */
export interface Source {
  id: number;
  state: SourceState;
  /** Including the frames that wait for a commit. */
  queuedSequence: number;
  queuedFrameAt: number | null;
  /** Not yet compacted, by start time divided by BUCKET_MS. */
  buckets: Map<number, Float64Array>;
  raw: { samples: Float32Array; length: number } | null;
  /** The stored rollup of one day, so that today's total needs no query. */
  cachedDay: { dayNumber: number; cells: Float64Array | undefined } | null;
}

export function createSource(id: number, state: SourceState): Source {
  return {
    id,
    state,
    queuedSequence: state.sequence,
    queuedFrameAt: state.lastFrameAt,
    buckets: new Map(),
    raw: null,
    cachedDay: null,
  };
}
