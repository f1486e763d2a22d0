import type { AlarmMetric, AlarmOperator } from '../events/event-codes.js';

const FIXED_DEADBANDS: Partial<Record<AlarmMetric, number>> = { temp: 2, level: 0.05, soc: 2 };
const DEFAULT_DEADBAND_FRACTION = 0.02;

export interface Threshold {
  op: AlarmOperator;
  /** A value beyond it violates the threshold. */
  raiseValue: number;
  /** Whether `raiseValue` itself violates it. */
  isInclusive: boolean;
  /** An active alarm clears at this value, or further on the safe side. */
  clearValue: number;
  durationMs: number;
}

export type ThresholdState =
  | { phase: 'normal' }
  | { phase: 'pending'; since: number; lastReadAt: number }
  | { phase: 'active' };

export const NORMAL: ThresholdState = { phase: 'normal' };
export const ACTIVE: ThresholdState = { phase: 'active' };

/**
 * The state after one reading. A null `value`, or `maxGapMs` without a reading, restarts the
 * duration, and never clears an active alarm.
 */
export function advanceThresholdState(
  state: ThresholdState,
  threshold: Threshold,
  value: number | null,
  ts: number,
  maxGapMs: number,
): ThresholdState {
  if (state.phase === 'active') {
    return value !== null && isCleared(threshold, value) ? NORMAL : state;
  }
  if (value === null || !isViolated(threshold, value)) return NORMAL;
  const isContinued = state.phase === 'pending' && ts - state.lastReadAt < maxGapMs;
  const since = isContinued ? state.since : ts;
  return ts - since >= threshold.durationMs ? ACTIVE : { phase: 'pending', since, lastReadAt: ts };
}

function isViolated({ op, raiseValue, isInclusive }: Threshold, value: number): boolean {
  if (value === raiseValue) return isInclusive;
  return op === 'gt' ? value > raiseValue : value < raiseValue;
}

function isCleared({ op, clearValue }: Threshold, value: number): boolean {
  return op === 'gt' ? value <= clearValue : value >= clearValue;
}

export function createThreshold(input: {
  metric: AlarmMetric;
  op: AlarmOperator;
  threshold: number;
  durationS?: number;
  deadband?: number | null;
  isInclusive?: boolean;
}): Threshold {
  const { metric, op, threshold, durationS = 0, isInclusive = false } = input;
  const deadband =
    input.deadband ?? FIXED_DEADBANDS[metric] ?? Math.abs(threshold) * DEFAULT_DEADBAND_FRACTION;
  const clearValue = removeRoundingError(threshold + (op === 'gt' ? -deadband : deadband));
  return {
    op,
    raiseValue: removeRoundingError(threshold),
    isInclusive,
    // A charge cannot leave 0 to 100 %, so a clear value outside would never be reached.
    clearValue: metric === 'soc' ? Math.min(100, Math.max(0, clearValue)) : clearValue,
    durationMs: durationS * 1000,
  };
}

/** 104.1 - 0.3 is 103.79999999999998, which must compare equal to a reported 103.8. */
export function removeRoundingError(value: number): number {
  return Number(value.toFixed(6));
}
