import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import type { UnitAction } from '../commands/command-rules.js';
import { createScheduledCommand } from '../commands/scheduled-commands.js';
import { listUnits } from '../stations/equipment.js';

async function startStation(mode: 'manual' | 'coordinated') {
  const modeStation = await startModeStation();
  const { server, station, setMode, runFrames } = modeStation;
  await setMode({ mode, targetKw: 800 });
  await runFrames(15);
  function runSchedule(action: UnitAction) {
    const unit = listUnits(server.context.database, [station.id])[0]!;
    const input = { id: randomUUID(), unit, userId: null, action, valuePct: 50 };
    return createScheduledCommand(server.context, input);
  }
  return { ...modeStation, runSchedule };
}

test('a user command excludes its unit from an automatic mode until manual', async () => {
  const { sendUserCommand, runFrames, setMode, listExclusionReasons } =
    await startStation('coordinated');
  await sendUserCommand(0, { action: 'stop' });
  expect(await runFrames(15)).toEqual(['stop u1', 'set_output u2 100']);
  expect(await listExclusionReasons()).toEqual(['user_command', null]);
  await setMode({ mode: 'manual' });
  expect(await listExclusionReasons()).toEqual([null, null]);
});

test('a scheduled Stop excludes the unit until the next scheduled Start', async () => {
  const { runSchedule, runFrames, listExclusionReasons } = await startStation('coordinated');
  runSchedule('stop');
  await runFrames(15);
  expect(await listExclusionReasons()).toEqual(['schedule', null]);
  expect(runSchedule('start')).toBeNull();
  expect(await runFrames(10)).toContain('start u1 100');
});

test('a scheduled Set Output is refused in an automatic mode', async () => {
  const { runSchedule } = await startStation('coordinated');
  expect(() => runSchedule('set_output')).toThrow(
    expect.objectContaining({ code: 'unit_controlled_by_mode' }),
  );
});

test("schedules do not end the owner's exclusion", async () => {
  const { sendUserCommand, runSchedule, runFrames } = await startStation('coordinated');
  await sendUserCommand(0, { action: 'stop' });
  await runFrames(5);
  runSchedule('stop');
  expect(() => runSchedule('start')).toThrow(
    expect.objectContaining({ code: 'unit_awaits_resume' }),
  );
});

test.each([
  { change: { state: 'fault' }, reason: 'fault', code: 'unit_in_fault' },
  { change: { controlMode: 'local' }, reason: 'local_control', code: 'unit_in_local_control' },
])('$reason blocks scheduled starts until Resume', async ({ change, reason, code }) => {
  const station = await startStation('manual');
  Object.assign(station.values.unitsByKey.u1, change);
  await station.runFrames(5);
  expect((await station.resumeUnit(0)).body).toMatchObject({ code });

  station.values.unitsByKey.u1 = createUnitFrame('u1');
  await station.runFrames(5);
  expect(await station.listExclusionReasons()).toEqual([reason, null]);
  expect(() => station.runSchedule('start')).toThrow(/until its owner resumes it/);
  await station.resumeUnit(0);
  expect(station.runSchedule('start')).toMatchObject({ origin: 'schedule', status: 'sent' });
});

test("a fault in backfill excludes the unit, and the user's Start in manual resumes it", async () => {
  const { server, getGateway, sendUserCommand, listExclusionReasons } =
    await startStation('manual');
  server.clock.advance(5000);
  const frame = getGateway().createFrame({ units: [createUnitFrame('u1', { state: 'fault' })] });
  await getGateway().send({ type: 'telemetry.backfill', frames: [frame] });
  expect(await listExclusionReasons()).toEqual(['fault', null]);
  await sendUserCommand(0, { action: 'start' });
  expect(await listExclusionReasons()).toEqual([null, null]);
});
