import { type Clock, systemClock } from '../src/time/clock.js';

export interface GatewayClock extends Clock {
  /** Milliseconds from an arbitrary origin, unaffected by changes to the system date. */
  monotonicNow(): number;
}

export const systemGatewayClock: GatewayClock = {
  ...systemClock,
  monotonicNow: () => performance.now(),
};
