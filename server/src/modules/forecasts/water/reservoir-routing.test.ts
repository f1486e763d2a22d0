import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createModeSettings } from '../../../../test/test-plant.js';
import { HOUR_MS } from '../../../time/durations.js';
import { forecastLevel } from './level-forecast.js';
import { routeInflow } from './reservoir-routing.js';

/** 1,000 kW take 5 m³/s. The stop level is 101 m and the full level 104 m. */
function createPlant({ mode = 'auto_level', targetKw = 0, ...overrides } = {}) {
  return {
    settings: createModeSettings({ mode, targetKw }),
    levelMax: 105,
    reservoirAreaM2: 36_000,
    waterM3PerKwh: 18,
    weir: null,
    availableKw: 1000,
    fixedKw: 0,
    ...overrides,
  };
}

const createSteps = inflows => inflows.map(inflowM3s => ({ inflowM3s, durationMs: HOUR_MS }));

test.each([
  ['follows the level', {}, 2.5, 102.5, 500],
  ['has only the available units', { availableKw: 250 }, 2.5, 105, 250],
  ['holds a target', { mode: 'coordinated', targetKw: 300 }, 2.5, 105, 300],
  ['generates only the inflow at levelMin', { mode: 'coordinated', targetKw: 900 }, 1, 100, 200],
  ['respects the export limit', { mode: 'storage_priority', targetKw: 400 }, 4, 105, 400],
  ['keeps a manual output', { mode: 'manual', fixedKw: 100 }, 2.5, 105, 100],
  ['spills over its weir', { weir: { crestLevelM: 104, coefficient: 80 } }, 15, 104.25, 1000],
])('a plant that %s settles accordingly', (_, overrides, inflowM3s, levelM, kwh) => {
  const steps = routeInflow(createPlant(overrides), 103, createSteps(Array(168).fill(inflowM3s)));
  expect(steps.at(-1).levelM).toBeCloseTo(levelM, 2);
  expect(steps.at(-1).kwh).toBeCloseTo(kwh, 0);
});

test('conserves water, and more inflow never lowers the level', () => {
  const plants = fc.record({
    mode: fc.constantFrom('manual', 'auto_level', 'coordinated', 'storage_priority'),
    targetKw: fc.nat(1500),
    fixedKw: fc.nat(500),
    reservoirAreaM2: fc.integer({ min: 100, max: 1_000_000 }),
    weir: fc.constantFrom(null, { crestLevelM: 104.4, coefficient: 150 }),
  });
  const property = fc.property(
    plants.map(createPlant),
    fc.integer({ min: 99, max: 106 }),
    fc.array(fc.nat(60), { minLength: 1, maxLength: 48 }),
    (plant, startLevelM, inflows) => {
      const steps = routeInflow(plant, startLevelM, createSteps(inflows));
      const inflowM3 = inflows.reduce((sum, inflow) => sum + inflow * 3600, 0);
      const outflowM3 = steps.reduce((sum, step) => sum + step.kwh * 18 + step.spillM3, 0);
      const endLevelM = steps.at(-1).levelM;
      expect(inflowM3 - outflowM3).toBeCloseTo(
        (endLevelM - startLevelM) * plant.reservoirAreaM2,
        0,
      );
      const wetterSteps = routeInflow(
        plant,
        startLevelM,
        createSteps(inflows.map(flow => flow + 1)),
      );
      expect(wetterSteps.at(-1).levelM).toBeGreaterThan(endLevelM - 0.001);
    },
  );
  fc.assert(property, { seed: 1 });
});

test('finds the hour at which the level reaches its maximum', () => {
  const start = { ts: Date.parse('2026-06-01T00:00Z'), levelM: 103, timeZone: 'UTC' };
  const inflow = { date: '2026-06-01', flowM3s: 2, lowerM3s: 1, upperM3s: 3 };
  const { levelLimit, points } = forecastLevel(createPlant({ mode: 'manual' }), start, [inflow]);
  expect(levelLimit).toEqual({ limit: 'maximum', ts: start.ts + 10 * HOUR_MS });
  expect(points[5].levelM.lower).toBeCloseTo(103.5);
  expect(points[5].levelM.upper).toBeCloseTo(104.5);
});

test('a day of 25 hours generates for 25 hours', () => {
  const start = { ts: Date.parse('2026-10-24T22:00Z'), levelM: 103, timeZone: 'Europe/Berlin' };
  const inflow = { date: '2026-10-25', flowM3s: 1, lowerM3s: 1, upperM3s: 1 };
  const { kwhByDate } = forecastLevel(createPlant({ mode: 'manual', fixedKw: 200 }), start, [
    inflow,
  ]);
  expect(kwhByDate.get('2026-10-25').expected).toBeCloseTo(5000, 0);
});
