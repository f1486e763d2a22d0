import { expect, test } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import { excludeUnit } from './exclusions.js';

async function startStation(mode: 'manual' | 'coordinated') {
  const modeStation = await startModeStation();
  await modeStation.setMode({ mode, targetKw: 800 });
  await modeStation.runFrames(15);
  return modeStation;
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

test.each([
  { change: { state: 'fault' }, reason: 'fault', code: 'unit_in_fault' },
  { change: { controlMode: 'local' }, reason: 'local_control', code: 'unit_in_local_control' },
])('$reason excludes the unit until Resume', async ({ change, reason, code }) => {
  const station = await startStation('manual');
  Object.assign(station.values.unitsByKey.u1, change);
  await station.runFrames(5);
  expect((await station.resumeUnit(0)).body).toMatchObject({ code });

  station.values.unitsByKey.u1 = createUnitFrame('u1');
  await station.runFrames(5);
  expect(await station.listExclusionReasons()).toEqual([reason, null]);
  await station.resumeUnit(0);
  expect(await station.listExclusionReasons()).toEqual([null, null]);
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

test('a scheduled Stop does not replace an exclusion that awaits Resume', async () => {
  const { server, station, listExclusionReasons } = await startStation('coordinated');
  excludeUnit(server.context, station.units[0]!, 'fault');
  excludeUnit(server.context, station.units[0]!, 'schedule');
  expect(await listExclusionReasons()).toEqual(['fault', null]);
});
