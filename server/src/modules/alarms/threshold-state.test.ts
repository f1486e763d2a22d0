import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ACTIVE, advanceThresholdState, createThreshold, NORMAL } from './threshold-state.js';

const MAX_GAP_MS = 30_000;

describe('advanceThresholdState', () => {
  it.each([
    [{ metric: 'temp', op: 'gt', threshold: 70 }, 68.1, 68],
    [{ metric: 'level', op: 'gt', threshold: 104.1 }, 104.06, 104.05],
    [{ metric: 'soc', op: 'lt', threshold: 10 }, 11.9, 12],
    [{ metric: 'soc', op: 'lt', threshold: 99 }, 99.9, 100],
    [{ metric: 'kw', op: 'lt', threshold: 100 }, 101.9, 102],
    [{ metric: 'kw', op: 'lt', threshold: -50 }, -49.1, -49],
    [{ metric: 'temp', op: 'gt', threshold: 70, deadband: 10 }, 61, 60],
  ])('keeps %o active at %d and clears it at %d', (rule, activeValue, clearValue) => {
    const threshold = createThreshold(rule);
    expect(advanceThresholdState(ACTIVE, threshold, activeValue, 0, MAX_GAP_MS)).toBe(ACTIVE);
    expect(advanceThresholdState(ACTIVE, threshold, clearValue, 0, MAX_GAP_MS)).toBe(NORMAL);
  });

  it('raises at the first reading that ends an unbroken violation of durationS', () => {
    const readingArbitrary = fc.record({
      value: fc.constantFrom(75, 75, 75, 70, 60, null),
      delayMs: fc.constantFrom(1000, 5000, 5000, 29_999, 30_000),
    });
    fc.assert(
      fc.property(
        fc.array(readingArbitrary, { maxLength: 60, size: 'max' }),
        fc.nat(40),
        (readings, durationS) => {
          const threshold = createThreshold({ metric: 'temp', op: 'gt', threshold: 70, durationS });
          let state = NORMAL;
          let ts = 0;
          let violationTimes = [];
          for (const { value, delayMs } of readings) {
            ts += delayMs;
            if (value !== 75 || delayMs >= MAX_GAP_MS) violationTimes = [];
            if (value === 75) violationTimes.push(ts);
            state = advanceThresholdState(state, threshold, value, ts, MAX_GAP_MS);
            expect(state === ACTIVE).toBe(ts - violationTimes[0] >= durationS * 1000);
            if (state === ACTIVE) return;
          }
        },
      ),
      { seed: 1 },
    );
  });
});
