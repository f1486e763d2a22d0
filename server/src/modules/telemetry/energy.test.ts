import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  EMPTY_METER,
  getEfficiency,
  getEnergyLimits,
  getWaterUseM3PerKwh,
  measureEnergy,
} from './energy.js';

/** Each reading is [seconds, counter, kW] of a 500 kW unit. */
function measureAll(readings, counterModulusKwh = null) {
  const limits = getEnergyLimits({ ratedKw: 500, counterStepKwh: 1, counterModulusKwh });
  let meter = EMPTY_METER;
  const total = { kwh: 0, isIncomplete: false };
  for (const [seconds, energyKwh, kw = null] of readings) {
    const step = measureEnergy(meter, { ts: seconds * 1000, energyKwh, kw }, limits);
    meter = step.meter;
    total.kwh += step.kwh ?? 0;
    total.isIncomplete ||= step.isIncomplete;
  }
  return total;
}

/** One every 5 s. */
const createReadings = (values, kw = null) => values.map((value, index) => [5 * index, value, kw]);

describe('a counter', () => {
  test.each([
    ['skips a drop to zero', [12000, 0, 12001], 1],
    ['skips a spike', [12000, 99999, 12001], 1],
    ['skips two implausible values in a row', [12000, 0, 0, 12002], 2],
    ['skips implausible values that disagree with each other', [12000, 0, 500, 90, 12002], 2],
    ['covers a frame without a value', [12000, null, 12001], 1],
  ])('%s', (_name, values, kwh) => {
    expect(measureAll(createReadings(values, 500))).toEqual({ kwh, isIncomplete: false });
  });

  test('rolls over at its modulus', () => {
    const readings = [
      [0, 6553.2],
      [10, 0.4],
    ];
    expect(measureAll(readings, 6553.6).kwh).toBeCloseTo(0.8, 9);
  });

  test.each([0, 5, 30, 55])('loses nothing when it updates each minute, from second %d', start => {
    const values = Array.from(
      { length: 721 },
      (_, index) => 12000 + (Math.floor((start + 5 * index) / 60) * 500) / 60,
    );
    expect(measureAll(createReadings(values, 500))).toEqual({
      kwh: expect.closeTo(500, 6),
      isIncomplete: false,
    });
  });

  test('is re-based on the first of three values after a reset', () => {
    expect(measureAll(createReadings([12000, 12001, 3, 4, 5, 6]))).toEqual({
      kwh: 4,
      isIncomplete: true,
    });
  });

  test('gives way to kW when it disappears, and is not counted twice when it returns', () => {
    const outage = Array.from({ length: 59 }, (_, index) => [60 * (index + 1), null, 120]);
    expect(measureAll([[0, 1000, 120], ...outage])).toEqual({ kwh: 108, isIncomplete: true });
    expect(measureAll([[0, 1000, 120], ...outage, [3600, 1120, 120]]).kwh).toBe(120);
  });
});

describe('a counter at standstill', () => {
  const createDay = (energyKwh, kw) =>
    Array.from({ length: 1440 }, (_, minute) => [60 * minute, energyKwh, kw]);

  test.each([
    ['a spike', 12000, 20000, null],
    ['a drop to zero that looks like a rollover', 3000, 0, 6553.6],
  ])('skips %s after a day', (_name, value, wrongValue, modulus) => {
    const readings = [...createDay(value, 0), [86_400, wrongValue, 0], [86_405, value, 0]];
    expect(measureAll(readings, modulus)).toEqual({ kwh: 0, isIncomplete: false });
  });

  test('still counts a delta across a gap', () => {
    expect(measureAll([...createDay(3000, 0), [2 * 86_400, 15_000, 0]]).kwh).toBe(12_000);
  });

  test('still counts what a frozen counter missed before the stop', () => {
    const stoppedDay = createDay(3000, 0).map(([seconds, ...rest]) => [86_400 + seconds, ...rest]);
    const readings = [...createDay(3000, 500), ...stoppedDay, [2 * 86_400, 15_000, 0]];
    expect(measureAll(readings).kwh).toBe(12_000);
  });
});

test('the auxiliary load of a stopped unit is not negative generation', () => {
  expect(measureAll(createReadings([null, null, null], -3)).kwh).toBe(0);
});

test('efficiency is energy over the potential energy of the water', () => {
  expect(getEfficiency(490.5, 7200, 31.25)).toBeCloseTo(0.8, 9);
  expect([getEfficiency(490, 7200, null), getEfficiency(0, 0, 30)]).toEqual([null, null]);
});

test('water use is undefined without energy', () => {
  expect([getWaterUseM3PerKwh(500, 7200), getWaterUseM3PerKwh(0, 7200)]).toEqual([14.4, null]);
});

describe('for any readings', () => {
  const options = { seed: 1, numRuns: 300 };

  test('the total is never negative', () => {
    const values = fc.array(fc.option(fc.integer({ min: 0, max: 40 })));
    fc.assert(
      fc.property(values, fc.integer({ min: -500, max: 500 }), (counters, kw) => {
        expect(measureAll(createReadings(counters, kw)).kwh).toBeGreaterThanOrEqual(0);
      }),
      options,
    );
  });

  test('isolated spikes and rollovers leave the true total', () => {
    const step = fc.record({
      seconds: fc.integer({ min: 2, max: 3600 }),
      kw: fc.integer({ min: 0, max: 500 }),
      hasSpike: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step), steps => {
        const readings = [[0, 6000]];
        let [time, totalKwh] = [0, 0];
        for (const { seconds, kw, hasSpike } of steps) {
          if (hasSpike) readings.push([time + 1, 1e9]);
          time += seconds;
          totalKwh += (kw * seconds) / 3600;
          readings.push([time, (6000 + totalKwh) % 6553.6]);
        }
        expect(measureAll(readings, 6553.6).kwh).toBeCloseTo(totalKwh, 6);
      }),
      options,
    );
  });
});
