import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateClosedLoop } from './closed-loop.js';
import { createAutoLevelPolicy, createOnOffPolicy } from './policies.js';
import { SIMULATION_DESIGN } from './simulation-design.js';

const NO_VIOLATIONS = { belowMinimumS: 0, minimumTimeViolationCount: 0, idleSpillS: 0 };

const createDays = (flowsM3s: number[]) =>
  flowsM3s.map(flowM3s => ({ flowM3s, precipMm: 0, tempC: 12 }));

test('auto_level keeps its invariants through a drought and a flood', () => {
  const flowsM3s = fc.tuple(
    fc.double({ min: 0.1, max: 0.6, noNaN: true }),
    fc.double({ min: 0.1, max: 3, noNaN: true }),
    fc.double({ min: 20, max: 80, noNaN: true }),
  );
  fc.assert(
    fc.property(flowsM3s, fc.integer({ min: 8000, max: 45_000 }), (flows, reservoirAreaM2) => {
      const design = { ...SIMULATION_DESIGN, reservoirAreaM2 };
      const result = simulateClosedLoop(design, createDays(flows), createAutoLevelPolicy(design));
      expect(result).toMatchObject(NO_VIOLATIONS);
      expect(result.spillM3).toBeGreaterThan(0);
      expect(result.startCount).toBeGreaterThan(1);
    }),
    { seed: 3, numRuns: 4 },
  );
});

test('the checks detect an on/off switch that cycles on a small reservoir', () => {
  const design = { ...SIMULATION_DESIGN, reservoirAreaM2: 1500 };
  const result = simulateClosedLoop(design, createDays([1]), createOnOffPolicy(design));
  expect(result.minimumTimeViolationCount).toBeGreaterThan(0);
});

test('the checks detect idle units during spill, and units that drain the reservoir', () => {
  expect(
    simulateClosedLoop(SIMULATION_DESIGN, createDays([10]), () => []).idleSpillS,
  ).toBeGreaterThan(0);
  const startUnit = () => [{ action: 'start' as const, unitId: 'u1', valuePct: 100 }];
  expect(
    simulateClosedLoop(SIMULATION_DESIGN, createDays([0]), startUnit).belowMinimumS,
  ).toBeGreaterThan(0);
});
