import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import {
  connectTestGateway,
  createTestStation,
  createUnitFrame,
  TEST_UNITS,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { createCommand } from './create-command.js';

const RUNNING = { state: 'running', kw: 400 };

async function setUp(unitValues = {}, gatewayOptions = {}) {
  const server = await startTestServer();
  const { operator, gateway, station, fetchStation } = await createTestStation(
    server,
    gatewayOptions,
  );
  const unitId = station.units[0].id;
  const reportUnit = (values = {}, sender = gateway) =>
    sender.sendFrame({ units: [createUnitFrame('u1', values), createUnitFrame('u2')] });
  await reportUnit(unitValues);
  const postCommand = (action, fields = {}) =>
    operator.post(`/units/${unitId}/commands`, { id: randomUUID(), action, ...fields });
  return {
    server,
    operator,
    gateway,
    station,
    unitId,
    fetchStation,
    reportUnit,
    postCommand,
    openCommand: async (action, fields) => (await postCommand(action, fields)).body.id,
    fetchCommand: async id => (await operator.get(`/commands/${id}`)).body,
    fetchEvents: async () => (await operator.get(`/stations/${station.id}/events`)).body.items,
    sendAck: commandId => gateway.send({ type: 'command.ack', commandId }),
    sendResult: (commandId, status, resultText) =>
      gateway.send({ type: 'command.result', commandId, status, resultText }),
  };
}

describe('status flow', () => {
  it('goes from pending through sent and acked to done, with the time of each', async () => {
    const { server, gateway, openCommand, sendAck, sendResult, fetchCommand } = await setUp();
    const statuses = [];
    server.context.domainEvents.on('command.changed', ({ status }) => statuses.push(status));

    const id = await openCommand('start');
    expect(await gateway.readMessage('command')).toEqual({
      type: 'command',
      commandId: id,
      action: 'start',
      unitKey: 'u1',
      valuePct: 100,
      expiresAt: server.clock.now() + 30_000,
    });
    server.clock.advance(1000);
    await sendAck(id);
    server.clock.advance(9000);
    await sendResult(id, 'done');

    expect(statuses).toEqual(['pending', 'sent', 'acked', 'done']);
    expect(await fetchCommand(id)).toMatchObject({
      sentAt: '2026-06-01T04:00:00.000Z',
      ackedAt: '2026-06-01T04:00:01.000Z',
      finishedAt: '2026-06-01T04:00:10.000Z',
    });
    expect(await gateway.readMessage('message.ack')).toMatchObject({ commandId: id });
  });

  it("sends each status to the station's subscribers", async () => {
    const { server, operator, station, openCommand, sendResult } = await setUp();
    const client = await connectRealtimeClient(server, operator, [station.id]);
    await sendResult(await openCommand('start'), 'done');
    const messages = (await client.readMessages()).filter(({ type }) => type === 'command.status');
    expect(messages.map(({ command }) => command.status)).toEqual(['pending', 'sent', 'done']);
  });

  it("keeps the gateway's reason for a failure", async () => {
    const { openCommand, sendResult, fetchCommand } = await setUp();
    const id = await openCommand('start');
    await sendResult(id, 'failed', 'Oil pressure low');
    expect(await fetchCommand(id)).toMatchObject({
      status: 'failed',
      failureCode: 'gateway_failure',
      resultText: 'Oil pressure low',
    });
  });

  it("ignores a reply from another station's gateway", async () => {
    const { server, openCommand, fetchCommand } = await setUp();
    const { gateway: otherGateway } = await createTestStation(server);
    const commandId = await openCommand('start');
    await otherGateway.send({ type: 'command.ack', commandId });
    await otherGateway.send({ type: 'command.result', commandId, status: 'done' });
    expect((await fetchCommand(commandId)).status).toBe('sent');
  });
});

describe('timeouts', () => {
  it('is sent, then timeout at 30 s, when no ack arrives', async () => {
    const { server, openCommand, fetchCommand } = await setUp(RUNNING);
    const id = await openCommand('stop');
    server.clock.advance(29_999);
    expect((await fetchCommand(id)).status).toBe('sent');
    server.clock.advance(1);
    expect((await fetchCommand(id)).status).toBe('timeout');
  });

  it('times out 300 s after an ack without a result', async () => {
    const { server, openCommand, sendAck, fetchCommand } = await setUp();
    const id = await openCommand('start');
    await sendAck(id);
    server.clock.advance(299_999);
    expect((await fetchCommand(id)).status).toBe('acked');
    server.clock.advance(1);
    expect((await fetchCommand(id)).status).toBe('timeout');
  });

  it('never re-sends a command after the link drops', async () => {
    const { server, gateway, openCommand, fetchCommand } = await setUp();
    const id = await openCommand('start');
    await gateway.close();
    server.clock.advance(120_000);
    const reconnectedGateway = await connectTestGateway(server, gateway.options);
    await reconnectedGateway.sendFrame();
    expect(await fetchCommand(id)).toMatchObject({
      status: 'timeout',
      finishedAt: '2026-06-01T04:00:30.000Z',
    });
    expect(reconnectedGateway.getUnreadMessages('command')).toEqual([]);
  });

  it.each([5000, 120_000])(
    'times out an open command across %i ms of downtime',
    async downtimeMs => {
      const { server, gateway, openCommand, postCommand, fetchCommand, reportUnit } = await setUp();
      const id = await openCommand('start');
      await server.restart(downtimeMs);
      const reconnectedGateway = await connectTestGateway(server, gateway.options);
      server.clock.advance(25_000);
      await reportUnit({}, reconnectedGateway);
      expect((await fetchCommand(id)).status).toBe('timeout');
      expect(reconnectedGateway.getUnreadMessages('command')).toEqual([]);
      expect((await postCommand('start')).status).toBe(201);
    },
  );

  it('records a late result as one event and keeps the status', async () => {
    const { server, unitId, openCommand, sendAck, sendResult, fetchCommand, fetchEvents } =
      await setUp();
    const id = await openCommand('start');
    server.clock.advance(31_000);
    await sendAck(id);
    await sendResult(id, 'done');
    await sendResult(id, 'done');
    expect((await fetchCommand(id)).status).toBe('timeout');
    expect(await fetchEvents()).toMatchObject([
      {
        code: 'command_late_result',
        unitId,
        parameters: { commandId: id, action: 'start', status: 'done' },
      },
    ]);
  });

  it('records no event for a re-sent result', async () => {
    const { openCommand, sendResult, fetchEvents } = await setUp();
    const id = await openCommand('start');
    await sendResult(id, 'done');
    await sendResult(id, 'done');
    expect(await fetchEvents()).toEqual([]);
  });
});

describe('client ids and open commands', () => {
  it('makes one command from a double tap', async () => {
    const { gateway, postCommand } = await setUp();
    const id = randomUUID();
    const responses = await Promise.all([
      postCommand('start', { id }),
      postCommand('start', { id }),
    ]);
    await gateway.flush();
    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
    expect(gateway.getUnreadMessages('command')).toHaveLength(1);
  });

  it('treats an id in upper case as the same command', async () => {
    const { openCommand, postCommand } = await setUp();
    const id = await openCommand('start');
    expect((await postCommand('start', { id: id.toUpperCase() })).body.id).toBe(id);
  });

  it('refuses an id that belongs to a different request', async () => {
    const { openCommand, postCommand } = await setUp();
    const id = await openCommand('start');
    expect((await postCommand('stop', { id })).body.code).toBe('command_id_in_use');
  });

  it('refuses a second command and names the open one', async () => {
    const { openCommand, postCommand } = await setUp();
    const id = await openCommand('start');
    expect((await postCommand('stop')).body).toMatchObject({
      status: 409,
      code: 'command_open',
      commandId: id,
      command: { action: 'start' },
    });
  });

  it('accepts a command for another unit meanwhile', async () => {
    const { operator, station, openCommand } = await setUp();
    await openCommand('start');
    const response = await operator.post(`/units/${station.units[1].id}/commands`, {
      id: randomUUID(),
      action: 'start',
    });
    expect(response.status).toBe(201);
  });

  it('fails the open command for a superseding Stop', async () => {
    const { openCommand, postCommand, sendResult, fetchCommand, fetchEvents } = await setUp();
    const id = await openCommand('start');
    expect((await postCommand('stop', { supersede: true })).body.status).toBe('sent');
    await sendResult(id, 'failed', 'Aborted');
    expect(await fetchCommand(id)).toMatchObject({ status: 'failed', failureCode: 'superseded' });
    expect(await fetchEvents()).toEqual([]);
  });
});

describe('refusals', () => {
  it.each([
    ['start', {}, { state: 'fault' }, 'unit_in_fault'],
    ['start', {}, { controlMode: 'local' }, 'unit_in_local_control'],
    ['set_output', { valuePct: 50 }, { ...RUNNING, controlMode: 'local' }, 'unit_in_local_control'],
    ['set_output', { valuePct: 50 }, {}, 'unit_not_running'],
    ['stop', {}, { state: 'offline' }, 'unit_offline'],
    ['set_output', { valuePct: 101 }, RUNNING, 'validation_failed'],
    ['set_output', { valuePct: -1 }, RUNNING, 'validation_failed'],
    ['set_output', {}, RUNNING, 'validation_failed'],
    ['start', { supersede: true }, {}, 'validation_failed'],
    ['start', { id: 'not-a-uuid' }, {}, 'validation_failed'],
  ])('refuses %s %j for a unit with %j as %s', async (action, fields, unitValues, expectedCode) => {
    const { operator, gateway, unitId, postCommand } = await setUp(unitValues);
    expect((await postCommand(action, fields)).body.code).toBe(expectedCode);
    await gateway.flush();
    expect(gateway.getUnreadMessages('command')).toEqual([]);
    expect((await operator.get(`/units/${unitId}/commands`)).body.items).toEqual([]);
  });

  it('accepts Stop for a unit in fault', async () => {
    const { postCommand } = await setUp({ state: 'fault' });
    expect((await postCommand('stop')).status).toBe(201);
  });

  it('refuses a station that has been silent for 60 s', async () => {
    const { server, postCommand } = await setUp();
    server.clock.advance(60_000);
    expect((await postCommand('start')).body.code).toBe('station_offline');
  });

  it('refuses a station whose socket has just closed', async () => {
    const { gateway, postCommand } = await setUp();
    await gateway.close();
    expect((await postCommand('start')).body.code).toBe('station_offline');
  });

  it('lets a dispatcher read commands but not send them, and hides them from other operators', async () => {
    const server = await startTestServer();
    const dispatcher = server.signInDispatcher(server.addOrganization({ isDefault: true }).id);
    const { operator, gateway, station } = await createTestStation(server);
    await gateway.sendFrame();
    const path = `/units/${station.units[0].id}/commands`;
    const request = { id: randomUUID(), action: 'start' };
    await operator.post(path, request);
    const getStatuses = async client => [
      (await client.post(path, request)).status,
      (await client.get(path)).status,
      (await client.get(`/commands/${request.id}`)).status,
    ];
    expect(await getStatuses(dispatcher)).toEqual([403, 200, 200]);
    expect(await getStatuses(server.signInOperator())).toEqual([404, 404, 404]);
  });
});

describe('output', () => {
  const withMinKw = { units: [{ ...TEST_UNITS[0], minKw: 200 }, TEST_UNITS[1]] };

  it('refuses an output below minKw and names the minimum', async () => {
    const { postCommand } = await setUp(RUNNING, withMinKw);
    expect((await postCommand('set_output', { valuePct: 39 })).body).toMatchObject({
      code: 'output_below_minimum',
      minKw: 200,
      minPct: 40,
    });
    expect((await postCommand('set_output', { valuePct: 40 })).status).toBe(201);
  });

  it('accepts 0 % when the unit declares no minimum', async () => {
    const { gateway, postCommand } = await setUp(RUNNING);
    await postCommand('set_output', { valuePct: 0 });
    expect(await gateway.readMessage('command')).toMatchObject({
      action: 'set_output',
      valuePct: 0,
    });
  });

  it('starts at the last output that was done', async () => {
    const { openCommand, postCommand, sendResult, reportUnit, fetchStation } = await setUp(RUNNING);
    await sendResult(await openCommand('set_output', { valuePct: 60 }), 'done');
    await sendResult(await openCommand('set_output', { valuePct: 90 }), 'failed');
    await reportUnit();
    expect((await fetchStation()).units[0].lastOutputPct).toBe(60);
    expect((await postCommand('start')).body.valuePct).toBe(60);
  });

  it('does not let a late result overwrite a newer output', async () => {
    const { server, openCommand, sendResult, fetchStation } = await setUp(RUNNING);
    const lateId = await openCommand('set_output', { valuePct: 60 });
    server.clock.advance(30_000);
    await sendResult(await openCommand('set_output', { valuePct: 90 }), 'done');
    await sendResult(lateId, 'done');
    expect((await fetchStation()).units[0].lastOutputPct).toBe(90);
  });
});

describe('history and station commands', () => {
  it("lists a unit's commands newest first, in pages, with origin and user", async () => {
    const { operator, unitId, openCommand, sendResult } = await setUp();
    for (const action of ['start', 'stop', 'stop'])
      await sendResult(await openCommand(action), 'done');
    const path = `/units/${unitId}/commands?limit=2`;
    const firstPage = (await operator.get(path)).body;
    const secondPage = (await operator.get(`${path}&cursor=${firstPage.nextCursor}`)).body;
    expect(firstPage.items.map(({ action }) => action)).toEqual(['stop', 'stop']);
    expect(secondPage).toMatchObject({
      items: [{ action: 'start', origin: 'user', userName: operator.user.displayName }],
      nextCursor: null,
    });
  });

  it('records set_mode as done without the gateway', async () => {
    const { server, operator, gateway, station } = await setUp();
    await gateway.close();
    const command = createCommand(server.context, {
      id: randomUUID(),
      stationId: station.id,
      origin: 'user',
      userId: operator.user.id,
      action: 'set_mode',
      mode: 'coordinated',
    });
    expect(command).toMatchObject({ status: 'done', unitId: null, mode: 'coordinated' });
  });

  it('sends set_storage_power within the limits of the storage', async () => {
    const storage = { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 150 };
    const { server, gateway, station } = await setUp({}, { storage });
    await gateway.sendFrame({ storage: { socPct: 50, powerKw: 0, state: 'idle' } });
    const setPower = powerKw =>
      createCommand(server.context, {
        id: randomUUID(),
        stationId: station.id,
        origin: 'mode',
        userId: null,
        action: 'set_storage_power',
        powerKw,
      });
    expect(() => setPower(101)).toThrow('not between -150 and 100');
    setPower(-150);
    expect(await gateway.readMessage('command')).toMatchObject({
      action: 'set_storage_power',
      powerKw: -150,
    });
    expect(() => setPower(0)).toThrow('still sent');
  });
});
