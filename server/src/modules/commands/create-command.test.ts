import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startCommandStation } from '../../../test/command-station.js';
import { createCommand } from './create-command.js';

describe('client ids and open commands', () => {
  it('makes one command from a double tap', async () => {
    const { gateway, postCommand } = await startCommandStation();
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
    const { openCommand, postCommand } = await startCommandStation();
    const id = await openCommand('start');
    expect((await postCommand('start', { id: id.toUpperCase() })).body.id).toBe(id);
  });

  it('refuses an id that belongs to a different request', async () => {
    const { openCommand, postCommand } = await startCommandStation();
    const id = await openCommand('start');
    expect((await postCommand('stop', { id })).body.code).toBe('command_id_in_use');
  });

  it('refuses a second command and names the open one', async () => {
    const { openCommand, postCommand } = await startCommandStation();
    const id = await openCommand('start');
    expect((await postCommand('stop')).body).toMatchObject({
      status: 409,
      code: 'command_open',
      commandId: id,
      command: { action: 'start' },
    });
  });

  it('accepts a command for another unit meanwhile', async () => {
    const { operator, station, openCommand } = await startCommandStation();
    await openCommand('start');
    const response = await operator.post(`/units/${station.units[1].id}/commands`, {
      id: randomUUID(),
      action: 'start',
    });
    expect(response.status).toBe(201);
  });

  it('fails the open command for a superseding Stop', async () => {
    const { openCommand, postCommand, sendResult, fetchCommand, fetchEvents } =
      await startCommandStation();
    const id = await openCommand('start');
    expect((await postCommand('stop', { supersede: true })).body.status).toBe('sent');
    await sendResult(id, 'failed', 'Aborted');
    expect(await fetchCommand(id)).toMatchObject({ status: 'failed', failureCode: 'superseded' });
    expect(await fetchEvents()).toEqual([]);
  });
});

describe('history and station commands', () => {
  it("lists a unit's commands newest first, in pages, with origin and user", async () => {
    const { operator, unitId, openCommand, sendResult } = await startCommandStation();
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
    const { server, operator, gateway, station } = await startCommandStation();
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
    const { server, gateway, station } = await startCommandStation({}, { storage });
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
