import { expect, test, vi } from 'vitest';
import { startGatewayHarness } from '../../test/gateway-harness.js';

async function startRunningHarness(configuration = {}) {
  const harness = await startGatewayHarness();
  harness.connect(1);
  harness.configure(configuration);
  harness.sendCommand();
  await harness.advanceSeconds(10);
  return harness;
}

const getUnitState = harness => harness.simulation.state.units[0].state;

test('holds the units and sets the storage power to 0 on link loss', async () => {
  const harness = await startRunningHarness();
  harness.sendCommand({ action: 'set_storage_power', unitKey: null, powerKw: 200 });
  await harness.advanceSeconds(2);
  expect(harness.simulation.state.storage.powerKw).toBe(200);
  harness.dropLink();
  await harness.advanceSeconds(2);
  expect(harness.simulation.state.storage.powerKw).toBe(0);
  expect(harness.simulation.state.units[0].kw).toBe(500);
});

test('stops the units at the stop level without a link, after a restart', async () => {
  const harness = await startRunningHarness({ stopLevelM: 101 });
  await harness.restart();
  harness.plant.applySwitches({ levelM: 100.9 });
  await harness.advanceSeconds(10);
  expect(getUnitState(harness)).toBe('stopped');

  harness.connect();
  expect(harness.listMessages('device.event')).toMatchObject([{ code: 'gateway_low_level_stop' }]);
  expect(harness.findResult(harness.sendCommand()).resultText).toMatch(/water level/);
});

test('ignores a single low level reading', async () => {
  const harness = await startRunningHarness({ stopLevelM: 101 });
  harness.plant.applySwitches({ levelM: 100.5 });
  await harness.advanceSeconds(1);
  harness.plant.applySwitches({ levelM: 102 });
  await harness.advanceSeconds(10);
  expect(getUnitState(harness)).toBe('running');
});

test.each([
  ['without a stop level', null, 'remote'],
  ['under local control', 101, 'local'],
])('leaves a unit running at a low level %s', async (_, stopLevelM, controlMode) => {
  const harness = await startRunningHarness({ stopLevelM });
  harness.plant.applySwitches({ levelM: 100.5, units: { u1: { controlMode } } });
  await harness.advanceSeconds(10);
  expect(getUnitState(harness)).toBe('running');
});

test.each([
  [true, 'stopped'],
  [false, 'running'],
])(
  'with hasLevelSensor %s, a unit is %s after 15 minutes without a level',
  async (hasLevelSensor, expected) => {
    const harness = await startRunningHarness({ stopLevelM: 101 });
    const { driver } = harness.plant;
    const { readSample } = driver;
    driver.hasLevelSensor = hasLevelSensor;
    driver.readSample = async () => {
      const sample = await readSample();
      return { ...sample, values: { ...sample.values, levelM: null } };
    };
    await harness.advanceSeconds(895);
    expect(getUnitState(harness)).toBe('running');
    await harness.advanceSeconds(15);
    expect(getUnitState(harness)).toBe(expected);
  },
);

test('enforces an acknowledged lockout after a restart', async () => {
  const harness = await startGatewayHarness();
  harness.connect(1);
  harness.configure({ version: 7, lockedOutUnitKeys: ['u1'] });
  expect(harness.listMessages('configuration.ack')).toMatchObject([{ version: 7 }]);
  await harness.restart();
  harness.connect(1);
  expect(harness.findResult(harness.sendCommand()).resultText).toMatch(/locked out/);
  expect(harness.startUnitSpy).not.toHaveBeenCalled();
});

test('aborts an open Start when its unit is locked out', async () => {
  const harness = await startGatewayHarness();
  harness.connect(1);
  const commandId = harness.sendCommand();
  await harness.advanceSeconds(1);
  harness.configure({ lockedOutUnitKeys: ['u1'] });
  await harness.advanceSeconds(10);
  expect(harness.findResult(commandId).status).toBe('failed');
  expect(getUnitState(harness)).toBe('stopped');
});

test("retries a locked-out unit's stop until the controller accepts it", async () => {
  const harness = await startGatewayHarness();
  harness.connect(1);
  harness.sendCommand();
  await harness.advanceSeconds(1);
  vi.spyOn(harness.plant.driver, 'stopUnit').mockRejectedValueOnce(new Error('Timed out'));
  harness.configure({ lockedOutUnitKeys: ['u1'] });
  await harness.advanceSeconds(20);
  expect(getUnitState(harness)).toBe('stopped');
});

test('does not acknowledge a lockout that is not on disk', async () => {
  const harness = await startGatewayHarness();
  harness.connect(1);
  vi.spyOn(harness.getProgram().store.state, 'set').mockImplementation(() => {
    throw new Error('SQLITE_FULL');
  });
  harness.configure({ lockedOutUnitKeys: ['u1'] });
  expect(harness.listMessages('configuration.ack')).toEqual([]);
  expect(harness.getProgram().gateway.isConnected()).toBe(true);
});

test('reports the stop for an unknown level while reads fail, and keeps it across a restart', async () => {
  const harness = await startRunningHarness({ stopLevelM: 101 });
  harness.plant.driver.readSample = () => Promise.reject(new Error('No response'));
  await harness.advanceSeconds(905);
  await harness.restart();
  harness.connect();
  expect(harness.listMessages('device.event')).toMatchObject([
    { code: 'gateway_level_unknown_stop', active: true },
  ]);
});

test('withdraws a level start signal after a trip, and not while the unit starts or runs', async () => {
  const harness = await startGatewayHarness();
  const { driver } = harness.plant;
  const { readSample } = driver;
  const stopUnitSpy = vi.spyOn(driver, 'stopUnit');
  harness.connect(1);
  harness.sendCommand();
  driver.readSample = async () => ({ ...(await readSample()), latchedStartUnitKeys: ['u1'] });
  await harness.advanceSeconds(10);
  expect(stopUnitSpy).not.toHaveBeenCalled();
  harness.plant.applySwitches({ units: { u1: { tripped: true } } });
  await harness.advanceSeconds(1);
  expect(stopUnitSpy).toHaveBeenCalledWith('u1');
});
