import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { RUNNING_UNIT, startCommandStation } from '../../../test/command-station.js';
import { createTestStation, TEST_UNITS } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';

describe('refusals', () => {
  it.each([
    ['start', {}, { state: 'fault' }, 'unit_in_fault'],
    ['start', {}, { controlMode: 'local' }, 'unit_in_local_control'],
    [
      'set_output',
      { valuePct: 50 },
      { ...RUNNING_UNIT, controlMode: 'local' },
      'unit_in_local_control',
    ],
    ['set_output', { valuePct: 50 }, {}, 'unit_not_running'],
    ['stop', {}, { state: 'offline' }, 'unit_offline'],
    ['set_output', { valuePct: 101 }, RUNNING_UNIT, 'validation_failed'],
    ['set_output', { valuePct: -1 }, RUNNING_UNIT, 'validation_failed'],
    ['set_output', {}, RUNNING_UNIT, 'validation_failed'],
    ['start', { supersede: true }, {}, 'validation_failed'],
    ['start', { id: 'not-a-uuid' }, {}, 'validation_failed'],
  ])('refuses %s %j for a unit with %j as %s', async (action, fields, unitValues, expectedCode) => {
    const { operator, gateway, unitId, postCommand } = await startCommandStation(unitValues);
    expect((await postCommand(action, fields)).body.code).toBe(expectedCode);
    await gateway.flush();
    expect(gateway.getUnreadMessages('command')).toEqual([]);
    expect((await operator.get(`/units/${unitId}/commands`)).body.items).toEqual([]);
  });

  it('accepts Stop for a unit in fault', async () => {
    const { postCommand } = await startCommandStation({ state: 'fault' });
    expect((await postCommand('stop')).status).toBe(201);
  });

  it('refuses a station that has been silent for 60 s', async () => {
    const { server, postCommand } = await startCommandStation();
    server.clock.advance(60_000);
    expect((await postCommand('start')).body.code).toBe('station_offline');
  });

  it('refuses a station whose socket has just closed', async () => {
    const { gateway, postCommand } = await startCommandStation();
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
    const { postCommand } = await startCommandStation(RUNNING_UNIT, withMinKw);
    expect((await postCommand('set_output', { valuePct: 39 })).body).toMatchObject({
      code: 'output_below_minimum',
      minKw: 200,
      minPct: 40,
    });
    expect((await postCommand('set_output', { valuePct: 40 })).status).toBe(201);
  });

  it('accepts 0 % when the unit declares no minimum', async () => {
    const { gateway, postCommand } = await startCommandStation(RUNNING_UNIT);
    await postCommand('set_output', { valuePct: 0 });
    expect(await gateway.readMessage('command')).toMatchObject({
      action: 'set_output',
      valuePct: 0,
    });
  });

  it('starts at the last output that was done', async () => {
    const { openCommand, postCommand, sendResult, reportUnit, fetchStation } =
      await startCommandStation(RUNNING_UNIT);
    await sendResult(await openCommand('set_output', { valuePct: 60 }), 'done');
    await sendResult(await openCommand('set_output', { valuePct: 90 }), 'failed');
    await reportUnit();
    expect((await fetchStation()).units[0].lastOutputPct).toBe(60);
    expect((await postCommand('start')).body.valuePct).toBe(60);
  });

  it('does not let a late result overwrite a newer output', async () => {
    const { server, openCommand, sendResult, fetchStation } =
      await startCommandStation(RUNNING_UNIT);
    const lateId = await openCommand('set_output', { valuePct: 60 });
    server.clock.advance(30_000);
    await sendResult(await openCommand('set_output', { valuePct: 90 }), 'done');
    await sendResult(lateId, 'done');
    expect((await fetchStation()).units[0].lastOutputPct).toBe(90);
  });
});
