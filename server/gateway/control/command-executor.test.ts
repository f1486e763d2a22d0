import { expect, test, vi } from 'vitest';
import { startGatewayHarness } from '../../test/gateway-harness.js';
import { UnconfirmedWriteError } from '../plant-driver.js';

async function startConnectedHarness(options) {
  const harness = await startGatewayHarness(options);
  harness.connect(1);
  return harness;
}

test('acks a Start at once and reports done only when the unit runs', async () => {
  const harness = await startConnectedHarness();
  const commandId = harness.sendCommand({ valuePct: 80 });
  expect(harness.listMessages('command.ack')).toMatchObject([{ commandId }]);
  await harness.advanceSeconds(3);
  expect(harness.findResult(commandId)).toBeUndefined();
  await harness.advanceSeconds(5);
  expect(harness.findResult(commandId).status).toBe('done');
  expect(harness.simulation.state.units[0]).toMatchObject({ state: 'running', kw: 400 });
});

test('keeps a unit running at 0 %', async () => {
  const harness = await startConnectedHarness();
  harness.sendCommand();
  await harness.advanceSeconds(10);
  const commandId = harness.sendCommand({ action: 'set_output', valuePct: 0 });
  await harness.advanceSeconds(5);
  expect(harness.findResult(commandId).status).toBe('done');
  expect(harness.simulation.state.units[0]).toMatchObject({ state: 'running', kw: 0 });
});

test('executes a command once, and confirms it after a restart', async () => {
  const harness = await startConnectedHarness();
  const commandId = harness.sendCommand();
  await harness.restart();
  harness.connect(1);
  harness.sendCommand({ commandId });
  await harness.advanceSeconds(6);
  expect(harness.startUnitSpy).toHaveBeenCalledTimes(1);
  expect(harness.listMessages('command.result')).toMatchObject([{ commandId, status: 'done' }]);
});

test('refuses an expired command although the system date is behind', async () => {
  const harness = await startConnectedHarness({ wallClockErrorMs: -3_600_000 });
  const commandId = harness.sendCommand({ expiresAt: harness.clock.now() - 1 });
  expect(harness.findResult(commandId).resultText).toMatch(/expired/);
  expect(harness.startUnitSpy).not.toHaveBeenCalled();
});

test.each([
  [/local control/, { controlMode: 'local' }, {}],
  [/in fault/, { tripped: true }, {}],
  [/not reporting/, { reporting: false }, {}],
  [/no such unit/, {}, { unitKey: 'u9' }],
  [/between 0 and 100/, {}, { valuePct: 120 }],
  [/200 kW/, {}, { unitKey: 'u2', valuePct: 20 }],
  [/not running/, {}, { action: 'set_output', valuePct: 50 }],
  [/-250 and 250/, {}, { action: 'set_storage_power', unitKey: null, powerKw: 300 }],
])('refuses a command with %s', async (reason, unitSwitches, command) => {
  const harness = await startConnectedHarness();
  harness.plant.applySwitches({ units: { u1: unitSwitches } });
  await harness.advanceSeconds(1);
  const result = harness.findResult(harness.sendCommand(command));
  expect(result).toMatchObject({ status: 'failed', resultText: expect.stringMatching(reason) });
  expect(harness.startUnitSpy).not.toHaveBeenCalled();
});

test("aborts a unit's open Start on Stop", async () => {
  const harness = await startConnectedHarness();
  const startId = harness.sendCommand();
  await harness.advanceSeconds(1);
  const stopId = harness.sendCommand({ action: 'stop' });
  await harness.advanceSeconds(6);
  expect(harness.findResult(startId).status).toBe('failed');
  expect(harness.findResult(stopId).status).toBe('done');
  expect(harness.simulation.state.units[0].state).toBe('stopped');
});

test('completes a Stop of a unit that is in fault and locked out', async () => {
  const harness = await startConnectedHarness();
  harness.configure({ lockedOutUnitKeys: ['u1'] });
  harness.plant.applySwitches({ units: { u1: { tripped: true } } });
  const commandId = harness.sendCommand({ action: 'stop' });
  await harness.advanceSeconds(2);
  expect(harness.findResult(commandId).status).toBe('done');
});

test('fails a command that the controller rejects', async () => {
  const harness = await startConnectedHarness();
  harness.plant.applySwitches({ commandResponse: 'fail' });
  const commandId = harness.sendCommand();
  await harness.advanceSeconds(1);
  expect(harness.findResult(commandId).status).toBe('failed');
});

test('fails a command that has no measured effect before the server would time out', async () => {
  const harness = await startConnectedHarness();
  harness.startUnitSpy.mockResolvedValue();
  const commandId = harness.sendCommand();
  await harness.advanceSeconds(290);
  expect(harness.findResult(commandId).resultText).toMatch(/did not reach/);
});

test('confirms a Start from the measurements when its write was not answered', async () => {
  const harness = await startConnectedHarness();
  harness.startUnitSpy.mockImplementationOnce(async (unitKey, outputKw) => {
    await harness.plant.driver.startUnit(unitKey, outputKw);
    throw new UnconfirmedWriteError('Timed out');
  });
  const commandId = harness.sendCommand();
  await harness.advanceSeconds(10);
  expect(harness.findResult(commandId).status).toBe('done');
});

test('executes a Stop and refuses a Start when the disk is full', async () => {
  const harness = await startConnectedHarness();
  harness.sendCommand();
  await harness.advanceSeconds(10);
  vi.spyOn(harness.getProgram().store, 'runTransaction').mockImplementation(() => {
    throw new Error('SQLITE_FULL');
  });
  const stopId = harness.sendCommand({ action: 'stop' });
  await harness.advanceSeconds(10);
  expect(harness.findResult(stopId).status).toBe('done');
  expect(harness.findResult(harness.sendCommand()).resultCode).toBe('disk_error');
  expect(harness.startUnitSpy).toHaveBeenCalledTimes(1);
});
