// A frame in the log is a run of doubles: FIELD, then UNIT_FIELD for each unit. NaN means null.
import type { Frame } from '../gateways/protocol.js';
import type { Source } from './source.js';

export const FIELD = {
  length: 0,
  sourceId: 1,
  sequence: 2,
  ts: 3,
  isSkipped: 4,
  levelM: 5,
  rainTotalMm: 6,
  spillM3s: 7,
  socPct: 8,
  storageKw: 9,
} as const;
export const UNIT_FIELD = { kw: 0, energyKwh: 1, flowM3s: 2, tempC: 3, isRunning: 4 } as const;

const FIELD_COUNT = 10;
const UNIT_FIELD_COUNT = 5;

export function getUnitFieldOffset(unitIndex: number): number {
  return FIELD_COUNT + unitIndex * UNIT_FIELD_COUNT;
}

export function getRecordLength(source: Source): number {
  return getUnitFieldOffset(source.state.units.length);
}

/** Reads one of the fields that are never null. */
export function readHeader(records: Float64Array, index: number): number {
  return records[index] ?? NaN;
}

export interface LogEntry {
  source: Source;
  frame: Frame;
  /** Replaces `frame.ts`. For a skipped frame, a time in the day that it leaves incomplete. */
  ts: number;
  isSkipped: boolean;
}

export function writeRecord(records: Float64Array, start: number, entry: LogEntry): void {
  const { source, frame } = entry;
  records[start + FIELD.length] = getRecordLength(source);
  records[start + FIELD.sourceId] = source.id;
  records[start + FIELD.sequence] = frame.sequence;
  records[start + FIELD.ts] = entry.ts;
  records[start + FIELD.isSkipped] = Number(entry.isSkipped);
  records[start + FIELD.levelM] = frame.levelM ?? NaN;
  records[start + FIELD.rainTotalMm] = frame.rainTotalMm ?? NaN;
  records[start + FIELD.spillM3s] = frame.spillM3s ?? NaN;
  records[start + FIELD.socPct] = frame.storage?.socPct ?? NaN;
  records[start + FIELD.storageKw] = frame.storage?.powerKw ?? NaN;
  source.state.units.forEach((unit, unitIndex) => {
    const reading = unit.isRetired ? undefined : frame.units.find(({ key }) => key === unit.key);
    const state = reading?.state ?? 'offline';
    const offset = start + getUnitFieldOffset(unitIndex);
    records[offset + UNIT_FIELD.kw] = reading?.kw ?? NaN;
    records[offset + UNIT_FIELD.energyKwh] = reading?.energyKwh ?? NaN;
    records[offset + UNIT_FIELD.flowM3s] = reading?.flowM3s ?? NaN;
    records[offset + UNIT_FIELD.tempC] = reading?.tempC ?? NaN;
    records[offset + UNIT_FIELD.isRunning] =
      state === 'offline' ? NaN : Number(state === 'running');
  });
}
