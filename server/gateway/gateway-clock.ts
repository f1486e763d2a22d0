import { readFileSync } from 'node:fs';
import { type Clock, systemClock } from '../src/time/clock.js';

export interface GatewayClock extends Clock {
  /** Milliseconds from an arbitrary origin, unaffected by changes to the system date. */
  monotonicNow(): number;
  /** Equal in two runs whose `monotonicNow` has the same origin. Absent when no run shares it. */
  bootId?: string;
}

export const systemGatewayClock: GatewayClock = {
  ...systemClock,
  monotonicNow: () => performance.now(),
};

/** Linux only. Its monotonic time counts from the boot, so it continues across a process restart. */
export function createBootClock(): GatewayClock {
  return {
    ...systemClock,
    monotonicNow: () => Number(process.hrtime.bigint() / 1000n) / 1000,
    bootId: readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim(),
  };
}
