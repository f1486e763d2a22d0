import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { writeLoopbackConfig } from '../../test/example-config.js';
import { createFakeClock } from '../../test/fake-clock.js';
import { startTestController } from '../../test/test-controller.js';
import { loadConfig } from '../config/load-config.js';
import { UnconfirmedWriteError } from '../plant-driver.js';
import { createModbusDriver } from './modbus-driver.js';

const OVERSPEED = { unitKey: 'u1', code: 'controller_fault_17', text: 'Overspeed trip' };

async function startDriver() {
  const controller = await startTestController();
  const config = loadConfig(writeLoopbackConfig(controller.port));
  const clock = createFakeClock();
  const logger = pino({ level: 'silent' });
  const driver = createModbusDriver(config, { ...clock, monotonicNow: clock.now }, logger);
  onTestFinished(driver.close);
  return { controller, driver, clock };
}

test('reads measurements, states and conditions', async () => {
  const { controller, driver } = await startDriver();
  Object.assign(controller.input, { 0: 2, 1: 17, 3: 0x43fa, 8: 0b101 });
  controller.discrete[2] = 0;
  expect(await driver.readSample()).toMatchObject({
    values: {
      units: [
        { state: 'running', controlMode: 'remote', kw: 500, energyKwh: 12_000.5, tempC: 58 },
        { state: 'fault', kw: 0, energyKwh: null },
      ],
      levelM: 102.41,
      rainTotalMm: 310.2,
      storage: { state: 'idle', socPct: 78, powerKw: 0 },
    },
    conditions: [OVERSPEED, { code: 'controller_alarm_oil_low', level: 'warning' }],
  });
});

test('reads an unlisted state and a level outside its limits as null', async () => {
  const { controller, driver } = await startDriver();
  Object.assign(controller.input, { 0: 9, 10: 0 });
  const { values } = await driver.readSample();
  expect([values.units[0].state, values.levelM]).toEqual([null, null]);
});

test('reads null while the controller does not answer, and values again afterwards', async () => {
  const { controller, driver } = await startDriver();
  await driver.readSample();
  controller.isAnswering = false;
  const sample = await driver.readSample();
  expect(sample.values).toMatchObject({
    units: [{ state: null, controlMode: null, kw: null, tempC: null }, { state: null }],
    levelM: null,
    storage: { socPct: null },
  });
  expect(sample.isConditionUnknown(OVERSPEED)).toBe(true);

  controller.isAnswering = true;
  await driver.readSample();
  expect((await driver.readSample()).values).toMatchObject({
    levelM: 102.41,
    storage: { socPct: 78 },
  });
});

test('raises a condition when a device has not answered for a minute', async () => {
  const { controller, driver, clock } = await startDriver();
  controller.isAnswering = false;
  expect((await driver.readSample()).conditions).toEqual([]);
  clock.advance(60_000);
  expect((await driver.readSample()).conditions).toMatchObject([
    { code: 'gateway_device_unreachable', text: expect.stringContaining('battery, plc') },
  ]);
});

test('reconnects within the sample when the controller closes the connection', async () => {
  const { controller, driver } = await startDriver();
  await driver.readSample();
  controller.dropConnections();
  expect((await driver.readSample()).values.levelM).toBe(102.41);
});

test('keeps the other values when the controller rejects one block', async () => {
  const { controller, driver } = await startDriver();
  delete controller.discrete[4];
  const { values } = await driver.readSample();
  expect(values.units[0]).toMatchObject({ controlMode: null, tempC: 58 });
});

test('holds a level start signal until the stop, and reads it back', async () => {
  const { controller, driver } = await startDriver();
  await driver.startUnit('u2', 250);
  expect(controller.writes).toEqual(['holding 2=0', `holding 3=${0x437a}`, 'coil 2=1']);
  expect((await driver.readSample()).latchedStartUnitKeys).toEqual(['u2']);
  await driver.stopUnit('u2');
  expect(controller.coil[2]).toBe(0);
});

test('never sends the start signal when a Stop overtakes it', async () => {
  const { controller, driver } = await startDriver();
  const results = await Promise.allSettled([driver.startUnit('u1', 500), driver.stopUnit('u1')]);
  expect(results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  expect(controller.writes).not.toContain('coil 0=1');
  expect(controller.writes.slice(-2)).toEqual(['coil 1=1', 'coil 1=0']);
});

test('releases a pulse when the controller answers again, without repeating it', async () => {
  const { controller, driver } = await startDriver();
  controller.onWrite = write => (controller.isAnswering = write !== 'coil 0=1');
  await expect(driver.startUnit('u1', 500)).rejects.toThrow(UnconfirmedWriteError);
  expect(controller.coil[0]).toBe(1);

  controller.isAnswering = true;
  await driver.readSample();
  await expect.poll(() => controller.coil[0]).toBe(0);
  expect(controller.writes.filter(write => write === 'coil 0=1')).toHaveLength(1);
});

test('releases a pulse on close', async () => {
  const { controller, driver } = await startDriver();
  const pulseStarted = new Promise(resolve => {
    controller.onWrite = write => write === 'coil 0=1' && resolve();
  });
  const start = driver.startUnit('u1', 500);
  await pulseStarted;
  await driver.close();
  expect(controller.coil[0]).toBe(0);
  await start;
});

test('writes a discharge as a negative setpoint', async () => {
  const { controller, driver } = await startDriver();
  await driver.setStoragePower(-120.5);
  expect(controller.writes).toEqual([`holding 100=${0x10000 - 1205}`]);
});
