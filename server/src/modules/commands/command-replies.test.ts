import { expect, it } from 'vitest';
import { startCommandStation } from '../../../test/command-station.js';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { createTestStation } from '../../../test/test-gateway.js';

it('goes from pending through sent and acked to done, with the time of each', async () => {
  const { server, gateway, openCommand, sendAck, sendResult, fetchCommand } =
    await startCommandStation();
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
  const { server, operator, station, openCommand, sendResult } = await startCommandStation();
  const client = await connectRealtimeClient(server, operator, [station.id]);
  await sendResult(await openCommand('start'), 'done');
  const messages = (await client.readMessages()).filter(({ type }) => type === 'command.status');
  expect(messages.map(({ command }) => command.status)).toEqual(['pending', 'sent', 'done']);
});

it("keeps the gateway's reason for a failure", async () => {
  const { openCommand, sendResult, fetchCommand } = await startCommandStation();
  const id = await openCommand('start');
  await sendResult(id, 'failed', 'Oil pressure low');
  expect(await fetchCommand(id)).toMatchObject({
    status: 'failed',
    failureCode: 'gateway_failure',
    resultText: 'Oil pressure low',
  });
});

it("ignores a reply from another station's gateway", async () => {
  const { server, openCommand, fetchCommand } = await startCommandStation();
  const { gateway: otherGateway } = await createTestStation(server);
  const commandId = await openCommand('start');
  await otherGateway.send({ type: 'command.ack', commandId });
  await otherGateway.send({ type: 'command.result', commandId, status: 'done' });
  expect((await fetchCommand(commandId)).status).toBe('sent');
});
