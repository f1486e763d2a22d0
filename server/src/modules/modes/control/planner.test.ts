import { describe, expect, test } from 'vitest';
import {
  createModeSettings,
  createPlant,
  createPlantStorage,
  createPlantUnit,
  PLANT_TIME,
} from '../../../../test/test-plant.js';
import { MINUTE_MS } from '../../../time/durations.js';
import { planCommands } from './planner.js';
import type { ModeSettings, Plant, PlantUnit } from './plant.js';

function computePlan(settings: Partial<ModeSettings>, plant: Partial<Plant>) {
  const plan = planCommands(createModeSettings(settings), createPlant(plant), PLANT_TIME);
  return { ...plan, outputs: Object.fromEntries(plan.outputsKw) };
}

const createRunningUnit = (id: string, kw: number, overrides: Partial<PlantUnit> = {}) =>
  createPlantUnit(id, { state: 'running', kw, setpointKw: kw, ...overrides });

const subtractMinutes = (minutes: number) => PLANT_TIME - minutes * MINUTE_MS;

describe('coordinated', () => {
  test('fills the target in priority order', () => {
    expect(computePlan({ targetKw: 800 }, {}).outputs).toEqual({ u1: 500, u2: 300 });
  });

  test('splits 520 kW into 320 and 200 kW when minKw is 200', () => {
    const units = ['u1', 'u2'].map(id => createPlantUnit(id, { minKw: 200 }));
    expect(computePlan({ targetKw: 520 }, { units }).outputs).toEqual({ u1: 320, u2: 200 });
  });

  test('skips a unit whose minKw exceeds the target', () => {
    const units = [createPlantUnit('u1', { minKw: 200 }), createPlantUnit('u2', { minKw: 50 })];
    expect(computePlan({ targetKw: 100 }, { units }).outputs).toEqual({ u1: null, u2: 100 });
  });

  test('moves the load of a tripped unit to the others and names the shortfall', () => {
    const units = [createPlantUnit('u1', { state: 'fault' }), createRunningUnit('u2', 300)];
    expect(computePlan({ targetKw: 800 }, { units })).toMatchObject({
      commands: [{ action: 'set_output', unitId: 'u2', valuePct: 100 }],
      status: { code: 'shortfall', parameters: { shortfallKw: 300 } },
    });
  });

  test('counts the output of an excluded unit towards the target', () => {
    const units = [
      createRunningUnit('u1', 300, { exclusionReason: 'user_command' }),
      createPlantUnit('u2'),
    ];
    expect(computePlan({ targetKw: 500 }, { units }).outputs).toEqual({ u2: 200 });
  });
});

describe('auto_level', () => {
  test.each([
    { levelM: 101.9, state: 'stopped', totalKw: 0 },
    { levelM: 102, state: 'stopped', totalKw: 1000 / 3 },
    { levelM: 101.3, state: 'running', totalKw: 100 },
    { levelM: 101, state: 'running', totalKw: 0 },
    { levelM: 104.5, state: 'stopped', totalKw: 1000 },
  ] as const)('plans $totalKw kW at $levelM m when $state', ({ levelM, state, totalKw }) => {
    const units = [createPlantUnit('u1', { state }), createPlantUnit('u2')];
    const { outputs } = computePlan({ mode: 'auto_level' }, { units, levelM });
    expect((outputs.u1 ?? 0) + (outputs.u2 ?? 0)).toBeCloseTo(totalKw);
  });

  test('holds minKw down to the stop level', () => {
    const units = [createRunningUnit('u1', 300, { minKw: 200 })];
    expect(computePlan({ mode: 'auto_level' }, { units, levelM: 101.1 }).outputs.u1).toBe(200);
  });
});

describe('storage_priority', () => {
  const settings = { mode: 'storage_priority', targetKw: 600 } as const;
  const units = [createRunningUnit('u1', 500), createRunningUnit('u2', 300)];

  test('charges with the excess and curtails the rest', () => {
    const plan = computePlan(settings, { units, levelM: 104, storage: createPlantStorage() });
    expect(plan.outputs).toEqual({ u1: 500, u2: 300 });
    expect(plan.commands).toEqual([{ action: 'set_storage_power', powerKw: 200 }]);
  });

  test.each([
    { socPct: 95, isFull: false, u2: 100 },
    { socPct: 91, isFull: true, u2: 100 },
    { socPct: 90, isFull: true, u2: 300 },
  ])('runs the second unit at $u2 kW at $socPct %', ({ socPct, isFull, u2 }) => {
    const storage = createPlantStorage({ socPct, isFull });
    expect(computePlan(settings, { units, levelM: 104, storage }).outputs.u2).toBe(u2);
  });

  test.each([
    { socPct: 16, powerKw: -200 },
    { socPct: 15, powerKw: 0 },
  ])('sets $powerKw kW in a shortfall at $socPct %', ({ socPct, powerKw }) => {
    const storage = createPlantStorage({ socPct, setpointKw: -100 });
    expect(computePlan(settings, { levelM: 101.5, storage }).commands).toEqual([
      { action: 'set_storage_power', powerKw },
    ]);
  });
});

describe('every automatic mode', () => {
  test.each([
    { targetKw: 309, commandCount: 0 },
    { targetKw: 310, commandCount: 1 },
  ])('sends $commandCount commands from 300 to $targetKw kW', ({ targetKw, commandCount }) => {
    const units = [createRunningUnit('u1', 300)];
    expect(computePlan({ targetKw }, { units }).commands).toHaveLength(commandCount);
  });

  test('starts one unit at a time', () => {
    expect(computePlan({ targetKw: 800 }, {}).commands).toMatchObject([{ unitId: 'u1' }]);
    const units = [createPlantUnit('u1', { state: 'starting' }), createPlantUnit('u2')];
    expect(computePlan({ targetKw: 800 }, { units }).commands).toEqual([]);
  });

  test.each([
    { minutes: 14, isUserChangePending: false, u2: 200 },
    { minutes: 15, isUserChangePending: false, u2: null },
    { minutes: 1, isUserChangePending: true, u2: null },
  ])('plans $u2 kW for a surplus unit after $minutes min', ({ minutes, u2, ...plant }) => {
    const units = [
      createRunningUnit('u1', 500),
      createRunningUnit('u2', 300, { minKw: 200, settledAt: subtractMinutes(minutes) }),
    ];
    expect(computePlan({ targetKw: 400 }, { units, ...plant }).outputs).toEqual({
      u1: 400 - (u2 ?? 0),
      u2,
    });
  });

  test.each([
    { minutes: 9, code: 'minimum_off_time', commandCount: 0 },
    { minutes: 10, code: 'holding_target', commandCount: 1 },
  ])('reports $code $minutes min after a stop', ({ minutes, code, commandCount }) => {
    const units = [createPlantUnit('u1', { settledAt: subtractMinutes(minutes) })];
    const { status, commands } = computePlan({ targetKw: 400 }, { units });
    expect([status?.code, commands.length]).toEqual([code, commandCount]);
  });

  test('stops excluded and newly started units at levelMin', () => {
    const units = [
      createRunningUnit('u1', 500, { exclusionReason: 'user_command', openAction: 'set_output' }),
      createRunningUnit('u2', 300, { settledAt: PLANT_TIME }),
    ];
    expect(computePlan({ targetKw: 800 }, { units, isAtMinimumLevel: true }).commands).toEqual([
      { action: 'stop', unitId: 'u1', supersede: true },
      { action: 'stop', unitId: 'u2', supersede: true },
    ]);
  });

  test('runs coordinated at a station that has never reported a level', () => {
    const plant = { levelM: null, levelUpdatedAt: null };
    expect(computePlan({ targetKw: 400 }, plant).outputs.u1).toBe(400);
  });
});
