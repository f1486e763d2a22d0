import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { writeLoopbackConfig } from '../test/example-config.js';
import { spawnGateway, startGatewaySite } from '../test/gateway-site.js';
import { startTestController } from '../test/test-controller.js';

vi.setConfig({ testTimeout: 240_000 });

async function startGatewayProcess(configPath) {
  const gateway = spawnGateway(configPath);
  await expect.poll(gateway.getOutput).toContain('Server link established');
  return gateway;
}

async function startClaimedSite() {
  const site = await startGatewaySite();
  const gateway = await startGatewayProcess(site.configPath);
  const owner = site.server.signInOperator();
  const settings = {
    name: 'Mill Race',
    gatewaySerial: site.serial,
    lat: 30,
    lon: 110,
    ratedKw: 820,
    levelMin: 100,
    levelMax: 104,
  };
  expect((await owner.post('/stations', settings)).body.id).toBeUndefined();
  expect(await spawnGateway(site.configPath, '--pair').exit).toMatchObject({ exitCode: 0 });
  await expect
    .poll(() => site.server.context.gatewayConnections.getPairable(site.serial))
    .toBeDefined();
  const { id, units } = (await owner.post('/stations', settings)).body;

  const fetchBody = async (path = '') => (await owner.get(`/stations/${id}${path}`)).body;
  const fetchUnit = async () => (await fetchBody()).units[0];
  const postCommand = command =>
    owner.post(`/units/${units[0].id}/commands`, { id: randomUUID(), ...command });
  const expectStatus = (response, status) =>
    expect
      .poll(async () => (await owner.get(`/commands/${response.body.id}`)).body)
      .toMatchObject(status);
  await expect.poll(fetchUnit).toMatchObject({ state: 'stopped' });
  return { ...site, gateway, fetchBody, fetchUnit, postCommand, expectStatus };
}

const countStartPulses = controller => controller.writes.filter(each => each === 'coil 0=1').length;

test('operates a Modbus plant from the API', async () => {
  const site = await startClaimedSite();
  const { controller, fetchBody, fetchUnit, postCommand, expectStatus } = site;
  expect(await fetchBody()).toMatchObject({
    online: true,
    levelM: 102.41,
    storage: { socPct: 78 },
    units: [{ name: 'Unit 1', tempC: 58, flowM3s: 2 }, { state: 'stopped' }],
  });

  await expectStatus(await postCommand({ action: 'start' }), { status: 'done' });
  expect(await fetchUnit()).toMatchObject({ state: 'running', kw: 500 });
  expect(controller.writes.slice(-3)).toEqual(['holding 0=1000', 'coil 0=1', 'coil 0=0']);

  await expectStatus(await postCommand({ action: 'set_output', valuePct: 60 }), { status: 'done' });
  await expect.poll(fetchUnit).toMatchObject({ kw: 300 });

  controller.discrete[0] = 0;
  await expect.poll(fetchUnit).toMatchObject({ controlMode: 'local' });
  const writeCount = controller.writes.length;
  expect((await postCommand({ action: 'set_output', valuePct: 90 })).status).toBe(409);
  expect(controller.writes).toHaveLength(writeCount);

  controller.discrete[0] = 1;
  Object.assign(controller.input, { 0: 4, 1: 17 });
  await expect
    .poll(async () => (await fetchBody('/events')).items)
    .toContainEqual(
      expect.objectContaining({ source: 'device', level: 'critical', text: 'Overspeed trip' }),
    );
  expect(await fetchUnit()).toMatchObject({ state: 'fault' });
  expect((await postCommand({ action: 'start' })).status).toBe(409);

  controller.holding[100] = 500;
  const { exitCode, output } = await site.gateway.kill('SIGTERM');
  expect(exitCode).toBe(0);
  expect(controller.holding[100]).toBe(0);
  expect(output).not.toContain(site.secret);
});

test("carries the gateway's resultCode to the command", async () => {
  const { controller, postCommand, expectStatus } = await startClaimedSite();
  delete controller.holding[0];
  await expectStatus(await postCommand({ action: 'start' }), {
    status: 'failed',
    resultCode: 'write_failed',
  });
  expect(countStartPulses(controller)).toBe(0);
});

test('backfills the readings and events of an outage that includes a SIGKILL', async () => {
  const { controller, uplink, gateway, configPath, fetchBody, fetchUnit } =
    await startClaimedSite();
  uplink.setUp(false);
  await expect.poll(gateway.getOutput).toContain('Server link lost');
  // The state change forces a frame, and a scan starts only after the previous one is stored.
  Object.assign(controller.input, { 0: 4, 1: 18, 7: 915 });
  const { scanCount } = controller;
  await expect.poll(() => controller.scanCount).toBeGreaterThan(scanCount + 1);
  await gateway.kill('SIGKILL');
  Object.assign(controller.input, { 0: 0, 1: 0, 7: 600 });
  uplink.setUp(true);
  await startGatewayProcess(configPath);

  await expect
    .poll(async () => {
      const { units } = await fetchBody('/history?metric=temp&range=day');
      return units[0].series.band.max;
    })
    .toContain(91.5);
  await expect
    .poll(async () => (await fetchBody('/events')).items)
    .toContainEqual(
      expect.objectContaining({ text: 'Bearing temperature trip', clearedAt: expect.any(String) }),
    );
  await expect.poll(fetchUnit).toMatchObject({ state: 'stopped', tempC: 60 });
});

test('keeps the readings while the server is low on disk space, and delivers them afterwards', async () => {
  const { server, controller, fetchBody, fetchUnit } = await startClaimedSite();
  const { config, diskSpace, logger } = server.context;
  logger.level = 'silent';
  const fetchPeaks = async () =>
    (await fetchBody('/history?metric=temp&range=day')).units[0].series.band.max;
  config.diskReserveBytes = Infinity;
  await expect.poll(() => diskSpace.isLow).toBe(true);
  for (const tempC of [91.5, 60]) {
    controller.input[7] = tempC * 10;
    await expect.poll(fetchUnit).toMatchObject({ tempC });
  }
  expect(await fetchPeaks()).not.toContain(91.5);

  config.diskReserveBytes = 0;

  await expect.poll(fetchPeaks).toContain(91.5);
});

test('after a SIGKILL during a start pulse, releases it and confirms the Start without repeating it', async () => {
  const { controller, gateway, configPath, postCommand, expectStatus } = await startClaimedSite();
  controller.onWrite = write => write === 'coil 0=1' && gateway.kill('SIGKILL');
  const response = await postCommand({ action: 'start' });
  await gateway.exit;
  expect(controller.coil[0]).toBe(1);

  await startGatewayProcess(configPath);
  await expectStatus(response, { status: 'done' });
  await expect.poll(() => controller.coil[0]).toBe(0);
  expect(countStartPulses(controller)).toBe(1);
});

test('refuses a second instance on the same data directory', async () => {
  const { configPath } = await startGatewaySite();
  await startGatewayProcess(configPath);
  expect(await spawnGateway(configPath).exit).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('Another gateway is already running'),
  });
  expect(await spawnGateway(configPath, '--pair').exit).toMatchObject({ exitCode: 0 });
});

test('--check prints each value, fails on an unavailable one and writes nothing', async () => {
  const controller = await startTestController();
  Object.assign(controller.input, { 2: 0x0000, 3: 0x43fa, 7: 0xffff });
  const configPath = writeLoopbackConfig(controller.port);
  const { exitCode, output } = await spawnGateway(configPath, '--check').exit;
  expect(output).toMatch(/units\[0\]\.kw +plc input 2 +0x0000 0x43FA +500\n/);
  expect(output).toMatch(/units\[0\]\.tempC .* NONE: the device marks the value as unavailable/);
  expect(exitCode).toBe(1);
  expect(controller.writes).toEqual([]);
  expect(existsSync(join(dirname(configPath), 'data'))).toBe(false);
});

test('--pair fails when no gateway is running', async () => {
  expect(await spawnGateway(writeLoopbackConfig(1), '--pair').exit).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('No gateway answers'),
  });
});
