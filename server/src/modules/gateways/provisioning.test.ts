import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { startTestServer } from '../../../test/test-server.js';
import { connectTestGateway, createTestStation } from '../../../test/test-gateway.js';
import {
  addGateway,
  findGateway,
  releaseGateway,
  rotateGatewaySecret,
  verifyGatewaySecret,
} from './provisioning.js';

describe('addGateway', () => {
  it('stores only a hash of the secret', async () => {
    const { context } = await startTestServer();
    const { serial, secret } = addGateway(context);
    expect(serial).toMatch(/^[A-Z0-9]{12}$/);
    expect(JSON.stringify(findGateway(context.database, serial))).not.toContain(secret);
    expect(verifyGatewaySecret(context, serial, secret)?.serial).toBe(serial);
  });

  it('refuses an existing serial and keeps its secret', async () => {
    const { context } = await startTestServer();
    const { secret } = addGateway(context, { serial: 'AB12CD34EF56' });
    expect(() => addGateway(context, { serial: ' ab12cd34ef56 ' })).toThrow('already exists');
    expect(verifyGatewaySecret(context, 'AB12CD34EF56', secret)).toBeDefined();
  });

  it.each([
    [{ serial: 'AB12CD34EF5' }, 'Serial "AB12CD34EF5" is not 12 letters and digits'],
    [{ organizationId: 'missing' }, 'Organization missing does not exist'],
  ])('refuses %j', async (options, expectedMessage) => {
    const { context } = await startTestServer();
    expect(() => addGateway(context, options)).toThrow(expectedMessage);
  });
});

describe('rotateGatewaySecret', () => {
  it('accepts only the new secret', async () => {
    const { context } = await startTestServer();
    const { serial, secret: oldSecret } = addGateway(context);
    const { secret: newSecret } = rotateGatewaySecret(context, serial);
    expect(verifyGatewaySecret(context, serial, oldSecret)).toBeUndefined();
    expect(verifyGatewaySecret(context, serial, newSecret)).toBeDefined();
  });

  it('disconnects the gateway within a second', async () => {
    const server = await startTestServer();
    const { serial } = await connectTestGateway(server);
    rotateGatewaySecret(server.context, serial);
    server.clock.advance(1000);
    await expect.poll(() => server.context.gatewayConnections.get(serial)).toBeUndefined();
  });
});

describe('releaseGateway', () => {
  it('leaves the station with its units and without a gateway', async () => {
    const server = await startTestServer();
    const { operator, station, gateway } = await createTestStation(server);
    releaseGateway(server.context, gateway.serial);
    server.clock.advance(1000);
    const { body } = await operator.get(`/stations/${station.id}`);
    expect(body).toMatchObject({ gatewaySerial: null, online: false, units: [{}, {}] });
    expect(server.context.gatewayConnections.get(gateway.serial).stationId).toBeNull();
  });

  it('tells the owner to refetch once', async () => {
    const server = await startTestServer();
    const { operator, gateway } = await createTestStation(server);
    const client = await connectRealtimeClient(server, operator);
    releaseGateway(server.context, gateway.serial);
    server.clock.advance(3000);
    expect(await client.readMessages()).toMatchObject([{ type: 'resource.changed' }]);
  });
});
