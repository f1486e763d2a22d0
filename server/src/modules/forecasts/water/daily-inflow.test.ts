import { expect, test } from 'vitest';
import { computeDailyInflowM3s } from './daily-inflow.js';

const DAY_S = 86_400;
const UNIT = { kwh: 9000, waterM3: 2 * DAY_S, kw: { count: 288 }, flowM3s: { count: 288 } };

function computeInflow({ endLevelM = 103, reservoirAreaM2 = DAY_S, ...overrides }) {
  const rollup = {
    complete: true,
    units: { UNIT },
    spillM3: DAY_S,
    levelM: { max: 103 },
    ...overrides,
  };
  return computeDailyInflowM3s(
    { rollup, durationS: DAY_S, startLevelM: 102.5, endLevelM },
    { reservoirAreaM2, levelMax: 105 },
  );
}

test.each([
  ['turbine flow, spill and storage change', {}, 3.5],
  ['no spill reading at a low level', { spillM3: null }, 2.5],
  ['no reservoir area and a steady level', { reservoirAreaM2: null, endLevelM: 102.55 }, 3],
])('adds up a day with %s', (_, overrides, expected) => {
  expect(computeInflow(overrides)).toBeCloseTo(expected);
});

test.each([
  ['missing readings', { complete: false }],
  ['a generating unit without flow', { units: { UNIT: { ...UNIT, waterM3: null } } }],
  ['flow for half of the day', { units: { UNIT: { ...UNIT, flowM3s: { count: 144 } } } }],
  ['no spill reading at a high level', { spillM3: null, levelM: { max: 104.9 } }],
  ['no reservoir area and a changed level', { reservoirAreaM2: null }],
  ['no level at midnight', { endLevelM: null }],
  ['a negative balance', { endLevelM: 98 }],
])('a day with %s is not usable', (_, overrides) => {
  expect(computeInflow(overrides)).toBeNull();
});
