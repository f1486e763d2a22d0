import { expect, test } from 'vitest';
import { startModeStation } from '../../../test/mode-station.js';
import { connectTestGateway } from '../../../test/test-gateway.js';
import { commands } from '../commands/tables.js';

test('refuses a target above the units that are not in fault, and saves nothing', async () => {
  const { values, runFrames, setMode, fetchStation } = await startModeStation();
  values.unitsByKey.u2.state = 'fault';
  await runFrames(5);
  expect(await setMode({ mode: 'coordinated', targetKw: 800 })).toMatchObject({
    status: 422,
    body: { code: 'target_above_maximum', maxTargetKw: 500 },
  });
  expect(await fetchStation()).toMatchObject({ mode: 'manual', targetKw: null });
});

test.each([
  [{ mode: 'coordinated' }, 'validation_failed'],
  [{ mode: 'coordinated', targetKw: -1 }, 'validation_failed'],
  [{ mode: 'coordinated', targetKw: 100, unitPriority: ['unknown'] }, 'validation_failed'],
  [
    { mode: 'auto_level', levelSettings: { stopLevelM: 102, startLevelM: 102, fullLevelM: 104 } },
    'validation_failed',
  ],
  [{ mode: 'storage_priority', targetKw: 100 }, 'mode_needs_storage'],
])('refuses %j with %s', async (request, code) => {
  const { setMode } = await startModeStation();
  expect(await setMode(request)).toMatchObject({ status: 422, body: { code } });
});

test('refuses a level-driven mode without a current level', async () => {
  const { values, runFrames, setMode } = await startModeStation();
  values.levelM = null;
  await runFrames(65);
  expect((await setMode({ mode: 'auto_level' })).body).toMatchObject({
    code: 'mode_needs_level_sensor',
  });
});

test('accepts only manual for an offline station', async () => {
  const { server, setMode } = await startModeStation();
  server.clock.advance(61_000);
  expect((await setMode({ mode: 'coordinated', targetKw: 100 })).status).toBe(409);
  expect((await setMode({ mode: 'manual' })).status).toBe(200);
});

test('sends stopLevelM to the gateway while a mode is automatic', async () => {
  const { setMode, getGateway } = await startModeStation();
  await setMode({ mode: 'auto_level' });
  await setMode({ mode: 'manual' });
  await getGateway().flush();
  const configurations = getGateway().getUnreadMessages('configuration');
  expect(configurations.map(({ stopLevelM }) => stopLevelM).slice(-2)).toEqual([100, null]);
});

test('uses the default levels again when the range no longer contains the saved ones', async () => {
  const { operator, station, setMode, fetchStation } = await startModeStation();
  expect(station.levelSettings).toEqual({ stopLevelM: 101, startLevelM: 102, fullLevelM: 104 });
  const levelSettings = { stopLevelM: 100.5, startLevelM: 101, fullLevelM: 103 };
  expect((await setMode({ mode: 'auto_level', levelSettings })).body).toMatchObject({
    levelSettings,
  });
  await operator.patch(`/stations/${station.id}`, { levelMin: 101, levelMax: 106 });
  expect((await fetchStation()).levelSettings.stopLevelM).toBe(102);
});

test('previews each output in the requested order and sends nothing', async () => {
  const { operator, station, unitIds, runFrames } = await startModeStation();
  const request = { mode: 'coordinated', targetKw: 800, unitPriority: [unitIds[1]] };
  const { body } = await operator.post(`/stations/${station.id}/mode/preview`, request);
  expect(body).toMatchObject({
    units: [
      { id: unitIds[1], outcome: 'run', outputKw: 500 },
      { id: unitIds[0], outcome: 'run', outputKw: 300 },
    ],
  });
  expect(await runFrames(10)).toEqual([]);
});

test('records set_mode for a change and for the return to manual with a new gateway', async () => {
  const { server, operator, station, setMode } = await startModeStation();
  await setMode({ mode: 'coordinated', targetKw: 0 });
  const { serial } = await connectTestGateway(server);
  await operator.patch(`/stations/${station.id}`, { gatewaySerial: serial });
  expect(server.context.database.select().from(commands).all()).toMatchObject([
    { action: 'set_mode', mode: 'coordinated', userId: operator.user.id, status: 'done' },
    { action: 'set_mode', mode: 'manual', userId: operator.user.id, status: 'done' },
  ]);
});
