import { expect, it } from 'vitest';
import { RUNNING_UNIT, startCommandStation } from '../../../test/command-station.js';
import { connectTestGateway } from '../../../test/test-gateway.js';

it('is sent, then timeout at 30 s, when no ack arrives', async () => {
  const { server, openCommand, fetchCommand } = await startCommandStation(RUNNING_UNIT);
  const id = await openCommand('stop');
  server.clock.advance(29_999);
  expect((await fetchCommand(id)).status).toBe('sent');
  server.clock.advance(1);
  expect((await fetchCommand(id)).status).toBe('timeout');
});

it('times out 300 s after an ack without a result', async () => {
  const { server, openCommand, sendAck, fetchCommand } = await startCommandStation();
  const id = await openCommand('start');
  await sendAck(id);
  server.clock.advance(299_999);
  expect((await fetchCommand(id)).status).toBe('acked');
  server.clock.advance(1);
  expect((await fetchCommand(id)).status).toBe('timeout');
});

it('never re-sends a command after the link drops', async () => {
  const { server, gateway, openCommand, fetchCommand } = await startCommandStation();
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

it.each([5000, 120_000])('times out an open command across %i ms of downtime', async downtimeMs => {
  const { server, gateway, openCommand, postCommand, fetchCommand, reportUnit } =
    await startCommandStation();
  const id = await openCommand('start');
  await server.restart(downtimeMs);
  const reconnectedGateway = await connectTestGateway(server, gateway.options);
  server.clock.advance(25_000);
  await reportUnit({}, reconnectedGateway);
  expect((await fetchCommand(id)).status).toBe('timeout');
  expect(reconnectedGateway.getUnreadMessages('command')).toEqual([]);
  expect((await postCommand('start')).status).toBe(201);
});

it('records a late result as one event and keeps the status', async () => {
  const { server, unitId, openCommand, sendAck, sendResult, fetchCommand, fetchEvents } =
    await startCommandStation();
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
  const { openCommand, sendResult, fetchEvents } = await startCommandStation();
  const id = await openCommand('start');
  await sendResult(id, 'done');
  await sendResult(id, 'done');
  expect(await fetchEvents()).toEqual([]);
});
