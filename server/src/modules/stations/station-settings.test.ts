import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { connectTestGateway, createTestStation } from '../../../test/test-gateway.js';
import { addGateway } from '../gateways/provisioning.js';
import { stations } from './tables.js';

async function setUpStation(options = {}) {
  const server = await startTestServer();
  const fixture = await createTestStation(server, options);
  return { server, ...fixture, path: `/stations/${fixture.station.id}` };
}

describe('edit', () => {
  it('changes only the given settings', async () => {
    const { operator, path } = await setUpStation({
      settings: { netHeadM: 30, catchmentAreaKm2: 12 },
    });
    const { body } = await operator.patch(path, {
      name: 'Renamed',
      netHeadM: null,
    });
    expect(body).toMatchObject({
      name: 'Renamed',
      netHeadM: null,
      catchmentAreaKm2: 12,
    });
  });

  it('checks a new level limit against the stored one', async () => {
    const { operator, path, station } = await setUpStation();
    const { body } = await operator.patch(path, { levelMin: station.levelMax });
    expect(body.code).toBe('validation_failed');
  });

  it('keeps the mode when the form sends the same serial', async () => {
    const { server, operator, path, gateway } = await setUpStation();
    server.context.database.update(stations).set({ mode: 'auto_level' }).run();
    const { body } = await operator.patch(path, { gatewaySerial: gateway.serial.toLowerCase() });
    expect(body.mode).toBe('auto_level');
  });
});

describe('gateway replacement', () => {
  it('matches units by key', async () => {
    const { server, operator, path, station } = await setUpStation();
    const { serial } = await connectTestGateway(server, {
      units: [
        { key: 'u3', name: 'New', ratedKw: 200 },
        { key: 'u2', name: 'Rebuilt', ratedKw: 600 },
      ],
    });
    const { body } = await operator.patch(path, { gatewaySerial: serial });
    const keptId = station.units[1].id;
    expect(body.units).toMatchObject([{ key: 'u3' }, { id: keptId, ratedKw: 600 }]);
    expect(body.unitPriority).toEqual([keptId, body.units[0].id]);
  });

  it('restores a unit whose key returns', async () => {
    const { server, operator, path, station } = await setUpStation();
    const units = [{ key: 'u2', name: 'Unit 2', ratedKw: 500 }];
    await operator.patch(path, {
      gatewaySerial: (await connectTestGateway(server, { units })).serial,
    });
    const { body } = await operator.patch(path, {
      gatewaySerial: (await connectTestGateway(server)).serial,
    });
    expect(body.units.map(unit => unit.id)).toEqual(station.units.map(unit => unit.id));
  });

  it('returns to Manual and takes the station from the old gateway', async () => {
    const { server, operator, path, gateway } = await setUpStation();
    server.context.database.update(stations).set({ mode: 'auto_level' }).run();
    const { serial } = await connectTestGateway(server);
    const { body } = await operator.patch(path, { gatewaySerial: serial });
    expect(body).toMatchObject({ gatewaySerial: serial, mode: 'manual' });
    expect(server.context.gatewayConnections.get(gateway.serial).stationId).toBeNull();
  });

  it('saves nothing when the new gateway is not pairable', async () => {
    const { operator, path, station } = await setUpStation();
    const response = await operator.patch(path, { name: 'Renamed', gatewaySerial: 'UNKNOWN00000' });
    expect(response.body.code).toBe('gateway_not_pairable');
    expect((await operator.get(path)).body).toEqual(station);
  });
});

describe('service organization', () => {
  it('is the supplier, else the default organization', async () => {
    const server = await startTestServer();
    server.addOrganization({ name: 'Default', isDefault: true });
    const organizationId = server.addOrganization({ name: 'Supplier' }).id;
    const supplied = await createTestStation(server, {
      credentials: addGateway(server.context, { organizationId }),
    });
    const unsupplied = await createTestStation(server);
    expect(supplied.station.serviceOrganizationName).toBe('Supplier');
    expect(unsupplied.station.serviceOrganizationName).toBe('Default');
  });

  it('moves read access with a service code', async () => {
    const server = await startTestServer();
    const [previous, next] = [server.addOrganization(), server.addOrganization()];
    const { operator, station } = await createTestStation(server, {
      credentials: addGateway(server.context, { organizationId: previous.id }),
    });
    const path = `/stations/${station.id}`;
    await operator.put(`${path}/service-organization`, { serviceCode: next.serviceCode });
    expect((await server.signInDispatcher(previous.id).get(path)).status).toBe(404);
    expect((await server.signInDispatcher(next.id).get(path)).status).toBe(200);
  });

  it('refuses an invitation code', async () => {
    const { server, operator, path } = await setUpStation();
    const serviceCode = server.addOrganization().technicianInvitationCode;
    const { body } = await operator.put(`${path}/service-organization`, { serviceCode });
    expect(body.code).toBe('invalid_service_code');
  });
});

describe('delete', () => {
  it('refuses another name', async () => {
    const { operator, path } = await setUpStation();
    expect((await operator.delete(`${path}?name=Other`)).body.code).toBe('station_name_mismatch');
    expect((await operator.get(path)).status).toBe(200);
  });

  it('accepts the name as a phone keyboard types it', async () => {
    const { operator, path } = await setUpStation({ settings: { name: "Miller's & 1号" } });
    const response = await operator.delete(
      `${path}?name=${encodeURIComponent('miller’s & １号 ')}`,
    );
    expect(response.status).toBe(204);
    expect((await operator.get(path)).status).toBe(404);
  });

  it('does not reopen the pairing window', async () => {
    const { server, operator, path, station, gateway } = await setUpStation();
    await operator.delete(`${path}?name=${station.name}`);
    const { body } = await server
      .signInOperator()
      .post('/stations/discovery', { gatewaySerial: gateway.serial });
    expect(body.code).toBe('gateway_not_pairable');
  });
});

describe('access', () => {
  it.each([
    ['another operator', server => server.signInOperator(), 404],
    ['a technician of its organization', (server, id) => server.signInTechnician(id), 404],
    ['a dispatcher of its organization', (server, id) => server.signInDispatcher(id), 403],
  ])('refuses every change by %s', async (_role, signIn, expectedStatus) => {
    const server = await startTestServer();
    const { id: organizationId, serviceCode } = server.addOrganization();
    const { station } = await createTestStation(server, {
      credentials: addGateway(server.context, { organizationId }),
    });
    const client = signIn(server, organizationId);
    const path = `/stations/${station.id}`;
    const responses = await Promise.all([
      client.patch(path, { name: 'Renamed' }),
      client.put(`${path}/service-organization`, { serviceCode }),
      client.delete(`${path}?name=${station.name}`),
    ]);
    expect(responses.map(response => response.status)).toEqual(Array(3).fill(expectedStatus));
  });
});
