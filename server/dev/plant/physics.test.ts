import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_DESIGN } from '../../test/gateway-harness.js';
import { stepPlant } from './physics.js';
import { createInitialState, startUnit, sumUnits } from './plant-model.js';

function createRunningState(setpointKw = 500) {
  const state = createInitialState(TEST_DESIGN, 0);
  return { ...state, units: state.units.map(unit => startUnit(unit, setpointKw)) };
}

function runPlant(initialState, inflowM3s, stepS, stepCount = 1) {
  let state = initialState;
  const environment = { inflowM3s, rainMmPerHour: 2, airTempC: 15 };
  for (let step = 0; step < stepCount; step++) {
    state = stepPlant(TEST_DESIGN, state, environment, state.time + stepS * 1000);
  }
  return state;
}

test('conserves water for any inflow, output and step length', () => {
  const stepArbitrary = fc.tuple(
    fc.integer({ min: 0, max: 20_000 }),
    fc.integer({ min: 1, max: 7200 }),
  );
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 500 }), fc.array(stepArbitrary), (setpointKw, steps) => {
      let state = createRunningState(setpointKw);
      for (const [inflowHundredths, stepS] of steps) {
        const inflowM3s = inflowHundredths / 100;
        const next = runPlant(state, inflowM3s, stepS);
        const storedM3 = (next.levelM - state.levelM) * TEST_DESIGN.reservoirAreaM2;
        expect(storedM3).toBeCloseTo(
          (inflowM3s - sumUnits(next, 'flowM3s') - next.spillM3s) * stepS,
          3,
        );
        expect(next.spillM3s).toBeGreaterThanOrEqual(0);
        state = next;
      }
    }),
    { seed: 1 },
  );
});

test('spills the part of a flood that the turbines cannot use', () => {
  const state = runPlant(createRunningState(), 100, 300, 100);
  expect(state.spillM3s + sumUnits(state, 'flowM3s')).toBeCloseTo(100);
  expect(state.levelM).toBeGreaterThan(TEST_DESIGN.levelMax);
});

test('limits the output to the inflow once the reservoir is empty', () => {
  const state = runPlant(createRunningState(), 1, 300, 300);
  expect(sumUnits(state, 'flowM3s')).toBeCloseTo(1);
  expect(sumUnits(state, 'kw')).toBeLessThan(9.81 * 28);
});

test('meters energy and rain', () => {
  const initialState = createRunningState();
  const state = runPlant(initialState, 5, 300, 12);
  expect(sumUnits(state, 'meterKwh') - sumUnits(initialState, 'meterKwh')).toBeCloseTo(1000);
  expect(state.rainTotalMm).toBeCloseTo(2);
});

test('heats a loaded unit with a lag', () => {
  expect(runPlant(createRunningState(), 5, 1, 30).units[0].tempC).toBeLessThan(30);
  expect(runPlant(createRunningState(), 5, 300, 24).units[0].tempC).toBeCloseTo(59, 1);
});

test('stops charging a full storage', () => {
  const state = { ...createRunningState(), storage: { setpointKw: 250, powerKw: 0, socPct: 90 } };
  expect(runPlant(state, 5, 300, 12).storage).toMatchObject({ socPct: 100, powerKw: 0 });
});
