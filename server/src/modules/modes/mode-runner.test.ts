import { expect, test } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { recordQueries } from '../../../test/query-recorder.js';
import { createUnitFrame, TEST_UNITS } from '../../../test/test-gateway.js';

const STORAGE = { capacityKwh: 800, maxChargeKw: 200, maxDischargeKw: 200 };

async function startCoordinatedStation(targetKw: number) {
  const modeStation = await startModeStation();
  await modeStation.setMode({ mode: 'coordinated', targetKw });
  await modeStation.runFrames(15);
  return modeStation;
}

/** Returns the function that ends the failure. */
function failInserts({ context }, table) {
  context.logger.level = 'silent';
  context.database.$client.exec(`CREATE TEMP TRIGGER write_error BEFORE INSERT ON ${table}
    BEGIN SELECT RAISE(ABORT, 'write error'); END`);
  return () => context.database.$client.exec('DROP TRIGGER write_error');
}

test('starts the units in order, reports its status and keeps the outputs in manual', async () => {
  const { setMode, runFrames, fetchStation, unitIds } = await startModeStation();
  await setMode({ mode: 'coordinated', targetKw: 800, unitPriority: unitIds.toReversed() });
  expect(await runFrames(30)).toEqual(['start u2 100', 'start u1 60']);
  expect((await fetchStation()).modeStatus?.code).toBe('holding_target');

  expect((await setMode({ mode: 'manual' })).body.modeStatus).toBeNull();
  expect(await runFrames(30)).toEqual([]);
});

test('runs no query for frames that change nothing', async () => {
  const { server, runFrames, sendFrame } = await startCoordinatedStation(800);
  await runFrames(10);
  expect(await recordQueries(server.context, sendFrame)).toEqual([]);
});

test('covers a trip, warns of the shortfall once and restarts only after Resume', async () => {
  const { values, runFrames, listEvents, resumeUnit } = await startCoordinatedStation(800);
  Object.assign(values.unitsByKey.u1, { state: 'fault', kw: 0 });
  expect(await runFrames(15)).toEqual(['set_output u2 100']);
  values.unitsByKey.u1.state = 'stopped';
  expect(await runFrames(15)).toEqual([]);
  expect(await listEvents('mode_shortfall')).toMatchObject([
    { level: 'warning', parameters: { shortfallKw: 300 }, clearedAt: null },
  ]);

  await resumeUnit(0);
  expect(await runFrames(15)).toEqual(['start u1 100', 'set_output u2 60']);
  expect(await listEvents('mode_shortfall')).toMatchObject([{ active: false }]);
});

test('starts no unit until the backfill has shown which had a fault', async () => {
  const { server, getGateway, setMode, runFrames } = await startModeStation();
  const gateway = getGateway();
  server.clock.advance(5000);
  const faultFrame = gateway.createFrame({ units: [createUnitFrame('u1', { state: 'fault' })] });
  server.clock.advance(5000);
  await gateway.sendFrame({ sequence: undefined });
  await setMode({ mode: 'coordinated', targetKw: 400 });
  expect(await runFrames(0)).toEqual([]);

  await gateway.sendBackfill([faultFrame]);
  expect(await runFrames(10)).toEqual(['start u2 80']);
});

test('retries three times across a restart, then excludes the unit with one warning', async () => {
  const station = await startModeStation();
  await station.setMode({ mode: 'coordinated', targetKw: 400 });
  expect(await station.runFrames(15, 'failed')).toEqual(['start u1 80', 'start u1 80']);
  await station.restartServer();
  expect(await station.runFrames(20, 'failed')).toEqual([]);
  expect(await station.runFrames(95, 'failed')).toEqual(['start u1 80', 'start u1 80']);

  expect(await station.runFrames(10)).toEqual(['start u2 80']);
  expect(await station.listExclusionReasons()).toEqual(['command_failures', null]);
  expect(await station.listEvents('mode_command_failed')).toHaveLength(1);
});

test('keeps the minimum run and off times across restarts', async () => {
  const { values, setMode, runFrames, restartServer } = await startModeStation();
  values.levelM = 102.2;
  await runFrames(5);
  await setMode({ mode: 'auto_level' });
  await runFrames(10);
  await restartServer();
  values.levelM = 100.8;
  expect(await runFrames(880)).toEqual(['set_output u1 0']);
  expect(await runFrames(20)).toEqual(['stop u1']);

  await restartServer();
  values.levelM = 104;
  expect(await runFrames(570)).toEqual(['start u2 100']);
  expect(await runFrames(30)).toEqual(['start u1 100']);
});

test('ignores a single wrong level', async () => {
  const { values, setMode, runFrames } = await startModeStation();
  await setMode({ mode: 'auto_level' });
  await runFrames(30);
  values.levelM = 99;
  const commands = await runFrames(5);
  values.levelM = 103;
  expect([...commands, ...(await runFrames(10))]).toEqual([]);
});

test('stops a unit that reports no controlMode at levelMin', async () => {
  const { values, setMode, runFrames } = await startModeStation({
    units: [...TEST_UNITS, { key: 'u3', name: 'Unit 3', ratedKw: 500 }],
  });
  values.unitsByKey.u3 = createUnitFrame('u3', { state: 'running', kw: 100, controlMode: null });
  await setMode({ mode: 'coordinated', targetKw: 0 });
  expect(await runFrames(10)).toEqual([]);
  values.levelM = 100;
  expect(await runFrames(10)).toEqual(['stop u3']);
});

test('stops at levelMin, and coordinated restarts at the stop level', async () => {
  const { values, runFrames } = await startCoordinatedStation(400);
  values.levelM = 100;
  expect(await runFrames(10)).toEqual(['stop u1']);
  values.levelM = 100.5;
  expect(await runFrames(610)).toEqual([]);
  values.levelM = 101;
  expect(await runFrames(60)).toEqual(['start u1 80']);
});

test('stops at levelMin without waiting for the backoff of a failed output change', async () => {
  const { values, setMode, runFrames } = await startCoordinatedStation(400);
  await setMode({ mode: 'coordinated', targetKw: 300 });
  await runFrames(45, 'failed');
  values.levelM = 100;
  expect(await runFrames(10)).toEqual(['stop u1']);
});

test('repeats a failed stop at levelMin only after the backoff', async () => {
  const { values, runFrames } = await startCoordinatedStation(400);
  values.levelM = 100;
  expect(await runFrames(45, 'failed')).toEqual(['stop u1', 'stop u1']);
});

test('excludes a tripped unit although the first attempt to store that failed', async () => {
  const { server, values, runFrames, listExclusionReasons } = await startCoordinatedStation(400);
  const endFailure = failInserts(server, 'unit_exclusions');
  Object.assign(values.unitsByKey.u1, { state: 'fault', kw: 0 });
  await runFrames(5);
  endFailure();
  await runFrames(5);
  expect(await listExclusionReasons()).toEqual(['fault', null]);
});

test('starts no unit with a backfilled fault although the first attempt to store that failed', async () => {
  const { server, getGateway, setMode, runFrames } = await startModeStation();
  const gateway = getGateway();
  server.clock.advance(5000);
  const faultFrame = gateway.createFrame({ units: [createUnitFrame('u1', { state: 'fault' })] });
  await gateway.sendFrame({ sequence: undefined });
  await setMode({ mode: 'coordinated', targetKw: 400 });
  const endFailure = failInserts(server, 'unit_exclusions');
  await gateway.sendBackfill([faultFrame]);
  endFailure();
  expect(await runFrames(10)).toEqual(['start u2 80']);
});

test('raises the stale-level alarm although the first attempt to store it failed', async () => {
  const { server, values, runFrames, listEvents } = await startCoordinatedStation(400);
  const endFailure = failInserts(server, 'events');
  values.levelM = null;
  await runFrames(70);
  endFailure();
  await runFrames(5);
  expect(await listEvents('mode_level_stale')).toHaveLength(1);
});

test('freezes on a stale level with one alarm, and stops after 15 min across a restart', async () => {
  const { values, runFrames, listEvents, restartServer } = await startCoordinatedStation(400);
  values.levelM = null;
  await runFrames(60);
  expect(await listEvents('mode_level_stale')).toEqual([]);
  await runFrames(5);
  await restartServer();
  expect(await runFrames(830)).toEqual([]);
  expect(await runFrames(5)).toEqual(['stop u1']);
  expect(await listEvents('mode_level_stale')).toMatchObject([
    { level: 'critical', clearedAt: null },
  ]);

  values.levelM = 103;
  await runFrames(5);
  expect(await listEvents('mode_level_stale')).toMatchObject([{ active: false }]);
});

async function startChargingStation() {
  const modeStation = await startModeStation({ storage: STORAGE });
  await modeStation.setMode({ mode: 'storage_priority', targetKw: 300 });
  await modeStation.runFrames(20);
  expect(modeStation.values.storage?.powerKw).toBe(200);
  return modeStation;
}

test('charges until 95 %, and again from 90 % after a restart', async () => {
  const { values, runFrames, restartServer } = await startChargingStation();
  values.storage!.socPct = 95;
  expect(await runFrames(10)).toEqual(['set_output u1 60', 'set_storage_power 0']);
  await restartServer();
  values.storage!.socPct = 91;
  expect(await runFrames(10)).toEqual(['set_storage_power 0']);
  values.storage!.socPct = 90;
  expect(await runFrames(10)).toEqual(['set_output u1 100', 'set_storage_power 200']);
});

test('returns the storage to 0 on a switch to manual', async () => {
  const { setMode, runFrames } = await startChargingStation();
  await setMode({ mode: 'manual' });
  expect(await runFrames(20)).toEqual(['set_storage_power 0']);
});

test('curtails with one warning when the storage keeps failing', async () => {
  const { values, runFrames, listEvents } = await startChargingStation();
  values.unitsByKey.u1.kw = 450;
  await runFrames(135, 'failed');
  expect(await runFrames(5)).toEqual(['set_output u1 60']);
  expect(await listEvents('mode_storage_failed')).toHaveLength(1);
});
