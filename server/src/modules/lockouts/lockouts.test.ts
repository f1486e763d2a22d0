import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { connectTestGateway } from '../../../test/test-gateway.js';

/** The technician has an open order. The gateway acks only on request. */
async function setUp() {
  const fixture = await createServiceFixture();
  const { gateway, operator, technician, station, fetchStation } = fixture;
  const order = await fixture.createOrder();
  const unitPath = `/units/${station.units[0].id}`;
  await gateway.sendFrame();

  async function readConfiguration(receiver = gateway) {
    await receiver.flush();
    return receiver.getUnreadMessages('configuration').at(-1);
  }
  return {
    ...fixture,
    order,
    readConfiguration,
    postLock: (client = technician, body = {}) => client.post(`${unitPath}/lockouts`, body),
    postCommand: (action, fields = {}) =>
      operator.post(`${unitPath}/commands`, { id: randomUUID(), action, ...fields }),
    postResume: () => operator.post(`${unitPath}/resume`),
    fetchUnit: async () => (await fetchStation()).units[0],
    async ackConfiguration(receiver = gateway) {
      const { version } = await readConfiguration(receiver);
      await receiver.send({ type: 'configuration.ack', version });
    },
  };
}

describe('locking', () => {
  it('refuses Start, Set Output and Resume, and accepts Stop', async () => {
    const { postLock, postCommand, postResume } = await setUp();
    await postLock();
    expect((await postCommand('start')).body.code).toBe('unit_locked_out');
    expect((await postCommand('set_output', { valuePct: 50 })).body.code).toBe('unit_locked_out');
    expect((await postResume()).body.code).toBe('unit_locked_out');
    expect((await postCommand('stop')).status).toBe(201);
  });

  it('fails an open Start', async () => {
    const { operator, postLock, postCommand } = await setUp();
    const { id } = (await postCommand('start')).body;
    await postLock();
    const command = (await operator.get(`/commands/${id}`)).body;
    expect(command).toMatchObject({ status: 'failed', failureCode: 'locked_out' });
  });

  it('is acked only after the gateway has acked its configuration', async () => {
    const { server, operator, postLock, readConfiguration, ackConfiguration, fetchUnit } =
      await setUp();
    await postLock();
    expect((await readConfiguration()).lockedOutUnitKeys).toEqual(['u1']);
    expect((await fetchUnit()).lockouts).toMatchObject([{ acked: false }]);

    const realtimeClient = await connectRealtimeClient(server, operator);
    await ackConfiguration();
    expect(await realtimeClient.waitForMessage('resource.changed')).toMatchObject({
      resource: 'station',
    });
    expect((await fetchUnit()).lockouts).toMatchObject([{ acked: true }]);
  });

  it('reaches a gateway that was offline when it reconnects', async () => {
    const { server, gateway, postLock, readConfiguration } = await setUp();
    await gateway.close();
    expect((await postLock()).body.acked).toBe(false);
    await server.restart();
    const reconnectedGateway = await connectTestGateway(server, gateway.options);
    expect((await readConfiguration(reconnectedGateway)).lockedOutUnitKeys).toEqual(['u1']);
  });

  it('makes one lock of a repeated request', async () => {
    const { technician, postLock, fetchUnit } = await setUp();
    await postLock(technician, { note: ' Bearing change ' });
    await postLock();
    expect((await fetchUnit()).lockouts).toMatchObject([{ note: 'Bearing change' }]);
  });

  it('is refused for a dispatcher, and for a technician after the order has closed', async () => {
    const { dispatcher, order, completeOrder, postLock } = await setUp();
    await completeOrder(order);
    expect((await postLock(dispatcher)).status).toBe(403);
    expect((await postLock()).status).toBe(404);
  });
});

describe('release', () => {
  it('keeps the unit locked until every person has released their own lock', async () => {
    const { operator, technician, postLock, postCommand, readConfiguration } = await setUp();
    const technicianLock = (await postLock()).body;
    const ownerLock = (await postLock(operator)).body;
    expect((await operator.delete(`/lockouts/${technicianLock.id}`)).status).toBe(403);

    await operator.delete(`/lockouts/${ownerLock.id}`);
    expect((await postCommand('start')).body.code).toBe('unit_locked_out');
    await technician.delete(`/lockouts/${technicianLock.id}`);
    expect((await readConfiguration()).lockedOutUnitKeys).toEqual([]);
    expect((await postCommand('start')).status).toBe(201);
  });

  it('leaves the unit excluded until the owner resumes it', async () => {
    const { technician, postLock, postResume, fetchUnit } = await setUp();
    await technician.delete(`/lockouts/${(await postLock()).body.id}`);
    expect((await fetchUnit()).exclusion.reason).toBe('lockout');
    await postResume();
    expect((await fetchUnit()).exclusion).toBeNull();
  });

  it('is possible for the lock owner after the order has closed', async () => {
    const { technician, order, completeOrder, postLock, fetchUnit } = await setUp();
    await postLock();
    await completeOrder(order);
    const [lockout] = (await technician.get('/me/lockouts')).body.items;
    expect((await fetchUnit()).lockouts).toEqual([lockout]);
    await technician.delete(`/lockouts/${lockout.id}`);
    expect((await fetchUnit()).lockouts).toEqual([]);
  });
});

describe('override', () => {
  it('needs a reason, which is logged and sent to the lock owner as critical', async () => {
    const { server, operator, technician, station, postLock, fetchUnit } = await setUp();
    const path = `/lockouts/${(await postLock()).body.id}/override`;
    expect((await operator.post(path, { reason: '  ' })).status).toBe(422);
    expect((await operator.post(path, { reason: 'Flood' })).status).toBe(204);

    expect((await fetchUnit()).lockouts).toEqual([]);
    expect(server.sentPushes.at(-1)).toMatchObject({
      userId: technician.user.id,
      level: 'critical',
      body: expect.stringContaining('Flood'),
    });
    const events = (await operator.get(`/stations/${station.id}/events`)).body.items;
    const event = events.find(({ code }) => code === 'lockout_overridden');
    expect(event.parameters.reason).toBe('Flood');
  });

  it("is the station owner's alone", async () => {
    const { operator, technician, dispatcher, postLock } = await setUp();
    const path = `/lockouts/${(await postLock(operator)).body.id}/override`;
    expect((await technician.post(path, { reason: 'Done' })).status).toBe(403);
    expect((await dispatcher.post(path, { reason: 'Done' })).status).toBe(403);
  });
});

it('notifies a lock owner when the station is deleted', async () => {
  const { server, operator, technician, station, order, completeOrder, postLock } = await setUp();
  await postLock();
  await postLock(operator);
  await completeOrder(order);
  await operator.delete(`/stations/${station.id}?name=${encodeURIComponent(station.name)}`);
  expect(server.sentPushes.filter(({ level }) => level === 'critical')).toMatchObject([
    { userId: technician.user.id, body: expect.stringContaining('deleted this station') },
  ]);
});

describe('a lock survives', () => {
  it("the lock owner's account deletion, without the name", async () => {
    const { technician, postLock, postCommand, fetchUnit } = await setUp();
    await postLock();
    await technician.delete('/me');
    expect((await fetchUnit()).lockouts).toMatchObject([{ userId: null, userName: null }]);
    expect((await postCommand('start')).body.code).toBe('unit_locked_out');
  });

  it('a gateway replacement, and needs the ack of the new gateway', async () => {
    const { server, operator, station, postLock, readConfiguration, ackConfiguration, fetchUnit } =
      await setUp();
    await postLock();
    await ackConfiguration();
    const newGateway = await connectTestGateway(server);
    await operator.patch(`/stations/${station.id}`, { gatewaySerial: newGateway.serial });
    expect((await readConfiguration(newGateway)).lockedOutUnitKeys).toEqual(['u1']);
    expect((await fetchUnit()).lockouts).toMatchObject([{ acked: false }]);
    await ackConfiguration(newGateway);
    expect((await fetchUnit()).lockouts).toMatchObject([{ acked: true }]);
  });
});
