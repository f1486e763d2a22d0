import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';

const RESET_READING_COUNT = 3;
/** A first value may already be this old, because some meters update only once a minute. */
const ASSUMED_INITIAL_AGE_MS = MINUTE_MS;

export interface CounterLimits {
  maxRatePerHour: number;
  step: number;
  modulus: number | null;
}

interface CounterPosition {
  value: number;
  readAt: number;
  changedAt: number;
}

/** Consecutive implausible values that are plausible against each other. */
interface ResetCandidate extends CounterPosition {
  readingCount: number;
  firstReadAt: number;
  amount: number;
}

/** The last accepted value of a cumulative counter. */
export interface Counter extends CounterPosition {
  resetCandidate: ResetCandidate | null;
}

export interface CounterStep {
  counter: Counter;
  /** What accrued from `since` to the reading. Null for a first or an implausible value. */
  amount: number | null;
  since: number;
  wasReset: boolean;
}

export function advanceCounter(
  counter: Counter | null,
  value: number,
  ts: number,
  limits: CounterLimits,
): CounterStep {
  if (!counter) {
    return { counter: createCounter(value, ts), amount: null, since: ts, wasReset: false };
  }
  const amount = getPlausibleDelta(counter, value, ts, limits);
  if (amount !== null) {
    const next = moveCounter(counter, value, ts);
    return { counter: next, amount, since: counter.readAt, wasReset: false };
  }
  const candidate = advanceCandidate(counter.resetCandidate, value, ts, limits);
  if (candidate.readingCount < RESET_READING_COUNT) {
    const next = { ...counter, resetCandidate: candidate };
    return { counter: next, amount: null, since: ts, wasReset: false };
  }
  const next = moveCounter(candidate, value, ts);
  return { counter: next, amount: candidate.amount, since: candidate.firstReadAt, wasReset: true };
}

function createCounter(value: number, ts: number): Counter {
  return { value, readAt: ts, changedAt: ts - ASSUMED_INITIAL_AGE_MS, resetCandidate: null };
}

function moveCounter(position: CounterPosition, value: number, ts: number): Counter {
  const changedAt = value === position.value ? position.changedAt : ts;
  return { value, readAt: ts, changedAt, resetCandidate: null };
}

function getPlausibleDelta(
  position: CounterPosition,
  value: number,
  ts: number,
  { maxRatePerHour, step, modulus }: CounterLimits,
): number | null {
  const difference = value - position.value;
  const delta = difference < 0 && modulus !== null ? difference + modulus : difference;
  const maxDelta = (maxRatePerHour * (ts - position.changedAt)) / HOUR_MS + step;
  return delta >= 0 && delta <= maxDelta ? delta : null;
}

function advanceCandidate(
  candidate: ResetCandidate | null,
  value: number,
  ts: number,
  limits: CounterLimits,
): ResetCandidate {
  const delta = candidate && getPlausibleDelta(candidate, value, ts, limits);
  if (!candidate || delta === null) {
    const { changedAt } = createCounter(value, ts);
    return { value, readAt: ts, changedAt, readingCount: 1, firstReadAt: ts, amount: 0 };
  }
  return {
    value,
    readAt: ts,
    changedAt: moveCounter(candidate, value, ts).changedAt,
    readingCount: candidate.readingCount + 1,
    firstReadAt: candidate.firstReadAt,
    amount: candidate.amount + delta,
  };
}
