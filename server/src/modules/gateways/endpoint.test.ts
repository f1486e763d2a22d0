import { describe, expect, it } from 'vitest';
import {
  claimTestGateway,
  connectTestGateway,
  createTestStation,
  createUnitFrame,
  openGatewaySocket,
  TEST_UNITS,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { openDatabase } from '../../database/database.js';
import { stations } from '../stations/tables.js';
import { getGatewayState } from './gateway-state.js';
import { addGateway, releaseGateway, rotateGatewaySecret } from './provisioning.js';

const PAIRING_WINDOW_MS = 30 * 60_000;

async function isPairable(server, gatewaySerial) {
  return (
    (await server.signInOperator().post('/stations/discovery', { gatewaySerial })).status === 200
  );
}

/** Uses a database connection of its own and no domain events, as the admin process does. */
function runAdminCommand(server, command, serial) {
  const database = openDatabase(server.context.config.dataDirectory);
  const result = command({ database, clock: server.clock }, serial);
  database.$client.close();
  return result;
}

describe('connecting', () => {
  it.each([
    ['a wrong secret', { secret: 'wrong' }],
    ['an empty secret', { secret: '' }],
    ['an unknown serial', { serial: 'AAAAAAAAAAAA' }],
  ])('answers %s with 401 and keeps the existing connection', async (_case, changes) => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server);
    await expect(
      openGatewaySocket(server, { ...gateway.options.credentials, ...changes }),
    ).rejects.toThrow('401');
    expect(await isPairable(server, gateway.serial)).toBe(true);
  });

  it('accepts a new stream with the server time and sequence 0', async () => {
    const server = await startTestServer();
    const { accepted } = await connectTestGateway(server);
    expect(accepted).toMatchObject({ serverTime: server.clock.now(), lastSequence: 0 });
  });

  it('replaces the old connection with a new one', async () => {
    const server = await startTestServer();
    const { gateway, fetchStation } = await createTestStation(server);
    const newConnection = await connectTestGateway(server, gateway.options);
    expect(await gateway.closeCode).toBe(4000);
    await newConnection.sendFrame({ levelM: 103 });
    expect((await fetchStation()).levelM).toBe(103);
    expect(server.context.gatewayConnections.get(gateway.serial)).toBeDefined();
  });

  it('follows changed units, and keeps the id of those that stay', async () => {
    const server = await startTestServer();
    const { gateway, station, fetchStation } = await createTestStation(server);
    const units = [
      { ...TEST_UNITS[0], ratedKw: 600 },
      { key: 'u3', name: 'Unit 3', ratedKw: 250 },
    ];
    const newConnection = await connectTestGateway(server, { ...gateway.options, units });
    await newConnection.sendFrame({
      units: ['u1', 'u2', 'u3'].map(key => createUnitFrame(key, { kw: 100 })),
    });
    expect(await fetchStation()).toMatchObject({
      totalKw: 200,
      units: [
        { id: station.units[0].id, ratedKw: 600 },
        { key: 'u3', kw: 100 },
      ],
    });
  });
});

describe('pairing', () => {
  it('follows pairing.status', async () => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server, { pairingExpiresAt: null });
    expect(await isPairable(server, gateway.serial)).toBe(false);
    await gateway.send({ type: 'pairing.status', pairingExpiresAt: server.clock.now() + 1000 });
    expect(await isPairable(server, gateway.serial)).toBe(true);
    await gateway.send({ type: 'pairing.status', pairingExpiresAt: null });
    expect(await isPairable(server, gateway.serial)).toBe(false);
  });

  it('ends a window after 30 minutes, whatever the gateway declares', async () => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server, {
      pairingExpiresAt: Date.parse('2036-01-01'),
    });
    server.clock.advance(PAIRING_WINDOW_MS);
    expect(await isPairable(server, gateway.serial)).toBe(false);
  });

  it('needs a connection', async () => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server);
    await gateway.close();
    expect(await isPairable(server, gateway.serial)).toBe(false);
  });

  it('keeps a claimed window closed after a delete and a restart, until a new one opens', async () => {
    const server = await startTestServer();
    const { operator, gateway, station } = await createTestStation(server);
    await operator.delete(`/stations/${station.id}?name=${station.name}`);
    expect(await isPairable(server, gateway.serial)).toBe(false);
    await server.restart(1000);
    const newConnection = await connectTestGateway(server, gateway.options);
    expect(await isPairable(server, gateway.serial)).toBe(false);
    await newConnection.send({
      type: 'pairing.status',
      pairingExpiresAt: server.clock.now() + PAIRING_WINDOW_MS,
    });
    expect(await isPairable(server, gateway.serial)).toBe(true);
  });
});

describe('losing a station', () => {
  it('takes live values from the new gateway only, after a replacement', async () => {
    const server = await startTestServer();
    const { operator, gateway, station, fetchStation } = await createTestStation(server);
    const newGateway = await connectTestGateway(server);
    await operator.patch(`/stations/${station.id}`, { gatewaySerial: newGateway.serial });
    await newGateway.sendFrame({ levelM: 103 });
    await gateway.sendFrame({ levelM: 101 });
    expect(await fetchStation()).toMatchObject({ online: true, levelM: 103 });
  });

  it('applies a release from another process, after which the gateway can be claimed again', async () => {
    const server = await startTestServer();
    const { gateway, fetchStation } = await createTestStation(server);
    runAdminCommand(server, releaseGateway, gateway.serial);
    server.clock.advance(1000);
    await gateway.sendFrame({ levelM: 104 });
    expect(await fetchStation()).toMatchObject({ online: false, levelM: null });
    await gateway.send({
      type: 'pairing.status',
      pairingExpiresAt: server.clock.now() + PAIRING_WINDOW_MS,
    });
    expect((await claimTestGateway(server, gateway)).station.levelM).toBe(104);
  });

  it('applies a secret rotation from another process', async () => {
    const server = await startTestServer();
    const { gateway } = await createTestStation(server);
    const credentials = runAdminCommand(server, rotateGatewaySecret, gateway.serial);
    server.clock.advance(1000);
    expect(await gateway.closeCode).toBe(1008);
    await expect(connectTestGateway(server, gateway.options)).rejects.toThrow('401');
    await expect(connectTestGateway(server, { credentials })).resolves.toHaveProperty('accepted');
  });

  it('refuses connection.start on a socket that predates a rotation', async () => {
    const server = await startTestServer();
    const credentials = addGateway(server.context);
    const socket = await openGatewaySocket(server, credentials);
    runAdminCommand(server, rotateGatewaySecret, credentials.serial);
    await socket.send({
      type: 'connection.start',
      protocolVersion: 1,
      streamId: 's',
      units: TEST_UNITS,
    });
    expect(await socket.closeCode).toBe(1008);
  });
});

describe('configuration', () => {
  async function setUpAutomaticMode() {
    const server = await startTestServer();
    const testStation = await createTestStation(server);
    server.context.database.update(stations).set({ mode: 'coordinated' }).run();
    server.context.domainEvents.emit('station.changed', { stationId: testStation.station.id });
    return { server, ...testStation };
  }

  it('is sent on connect and on change, with a rising version', async () => {
    const { operator, gateway, station } = await setUpAutomaticMode();
    await operator.patch(`/stations/${station.id}`, { name: 'Renamed' });
    await operator.patch(`/stations/${station.id}`, { levelMin: 101 });
    await gateway.flush();
    expect(gateway.getUnreadMessages('configuration')).toMatchObject([
      { version: 1, stopLevelM: null, lockedOutUnitKeys: [] },
      { version: 2, stopLevelM: 100 },
      { version: 3, stopLevelM: 101 },
    ]);
  });

  it('keeps its version across a restart', async () => {
    const { server, gateway } = await setUpAutomaticMode();
    await server.restart();
    const newConnection = await connectTestGateway(server, gateway.options);
    expect(await newConnection.readMessage('configuration')).toMatchObject({
      version: 2,
      stopLevelM: 100,
    });
  });

  it('records the ack of the current version only', async () => {
    const { server, gateway } = await setUpAutomaticMode();
    const getAckedVersion = () =>
      getGatewayState(server.context.database, gateway.serial).ackedConfigurationVersion;
    await gateway.send({ type: 'configuration.ack', version: 7 });
    expect(getAckedVersion()).toBe(1);
    await gateway.send({ type: 'configuration.ack', version: 2 });
    expect(getAckedVersion()).toBe(2);
  });
});
