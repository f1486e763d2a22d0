import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createModeSettings,
  createPlant,
  createPlantStorage,
  createPlantUnit,
  PLANT_TIME,
} from '../../../../test/test-plant.js';
import { MINUTE_MS } from '../../../time/durations.js';
import { allocateOutput } from './allocation.js';
import { planCommands } from './planner.js';

const RUN_OPTIONS = { seed: 3, numRuns: 1500 };
const TOLERANCE_KW = 1e-6;

const createNumber = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map(value => value / 100);
/** Chooses `usualValue` three times in four. */
const createBiased = <const Value>(usualValue: Value, ...others: Value[]) =>
  fc.oneof({ arbitrary: fc.constant(usualValue), weight: 3 }, fc.constantFrom(...others));

const unitsArbitrary = fc
  .array(
    fc.record({
      ratedKw: createNumber(5, 2000),
      minFraction: createNumber(0, 1),
      loadFraction: createNumber(0, 1),
      state: fc.oneof(
        createBiased('running', 'starting', 'stopping'),
        createBiased('stopped', 'fault', 'offline'),
      ),
      controlMode: createBiased('remote', 'local', null),
      exclusionReason: createBiased(null, 'user_command', 'fault', 'lockout'),
      openAction: createBiased(null, 'start', 'stop', 'set_output'),
      settledAt: fc.integer({ min: PLANT_TIME - 30 * MINUTE_MS, max: PLANT_TIME }),
    }),
    { minLength: 1, maxLength: 16 },
  )
  .map(units =>
    units.map(({ minFraction, loadFraction, ...unit }, index) =>
      createPlantUnit(`u${index}`, {
        ...unit,
        minKw: unit.ratedKw * minFraction,
        kw: unit.state === 'running' ? unit.ratedKw * loadFraction : 0,
      }),
    ),
  );

const scenarioArbitrary = fc
  .record({
    mode: fc.constantFrom('coordinated', 'auto_level', 'storage_priority'),
    targetKw: createNumber(0, 6000),
    units: unitsArbitrary,
    levelM: createNumber(99.5, 105),
    levelAgeMs: createBiased(0, 2 * MINUTE_MS, 16 * MINUTE_MS),
    socPct: fc.oneof(createNumber(0, 100), createNumber(94, 96)),
    setpointKw: createNumber(-200, 200),
    isUserChangePending: fc.boolean(),
  })
  .map(({ mode, targetKw, levelAgeMs, socPct, setpointKw, ...values }) => {
    const plant = createPlant({
      ...values,
      levelUpdatedAt: PLANT_TIME - levelAgeMs,
      isAtMinimumLevel: values.levelM <= 100,
      storage: createPlantStorage({ socPct, setpointKw, isActive: true }),
    });
    const plan = planCommands(createModeSettings({ mode, targetKw }), plant, PLANT_TIME);
    const unitCommands = plan.commands.flatMap(command =>
      'unitId' in command
        ? [{ command, unit: plant.units.find(({ id }) => id === command.unitId)! }]
        : [],
    );
    const storageKw = plan.commands.find(command => 'powerKw' in command)?.powerKw ?? setpointKw;
    return { plan, unitCommands, socPct, storageKw };
  });

test('no command exceeds a rating or goes below minKw', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ unitCommands, storageKw }) => {
      expect(Math.abs(storageKw)).toBeLessThanOrEqual(200);
      for (const { command, unit } of unitCommands) {
        if (command.action === 'stop') continue;
        expect(command.valuePct).toBeLessThanOrEqual(100);
        expect((command.valuePct * unit.ratedKw) / 100).toBeGreaterThan(unit.minKw - TOLERANCE_KW);
      }
    }),
    RUN_OPTIONS,
  );
});

test('an unavailable unit gets no command but a protective stop', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ plan, unitCommands }) => {
      for (const { command, unit } of unitCommands) {
        expect(unit.controlMode !== 'local' && unit.state !== 'offline').toBe(true);
        if (plan.isProtectiveStop) expect(command.action).toBe('stop');
        else
          expect([unit.controlMode, unit.exclusionReason, unit.state === 'fault']).toEqual([
            'remote',
            null,
            false,
          ]);
      }
    }),
    RUN_OPTIONS,
  );
});

test('at most one unit starts in a step', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ plan }) => {
      expect(plan.commands.filter(({ action }) => action === 'start').length).toBeLessThan(2);
    }),
    RUN_OPTIONS,
  );
});

test('the storage stops charging at 95 % and discharging at 15 %', () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ socPct, storageKw }) => {
      if (socPct >= 95) expect(storageKw).toBeLessThanOrEqual(0);
      if (socPct <= 15) expect(storageKw).toBeGreaterThanOrEqual(0);
    }),
    RUN_OPTIONS,
  );
});

test('an allocation never exceeds its target, and meets it when every minKw is 0', () => {
  fc.assert(
    fc.property(unitsArbitrary, createNumber(0, 6000), (units, targetKw) => {
      const sumAllocatedKw = (overrides: { minKw?: number }) => {
        const flags = { isActive: true, mustRun: false };
        const candidates = units.map(unit => ({ ...unit, ...flags, ...overrides }));
        return [...allocateOutput(targetKw, candidates).values()].reduce((sum, kw) => sum + kw, 0);
      };
      const capacityKw = units.reduce((sum, unit) => sum + unit.ratedKw, 0);
      expect(sumAllocatedKw({})).toBeLessThan(targetKw + TOLERANCE_KW);
      expect(sumAllocatedKw({ minKw: 0 })).toBeCloseTo(Math.min(targetKw, capacityKw));
    }),
    RUN_OPTIONS,
  );
});
