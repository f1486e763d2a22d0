import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { connectRealtimeClient } from '../../../test/realtime-client.js';

test('a technician reads a station, without controlling it, only while an order is open', async () => {
  const { technician, station, createOrder, completeOrder } = await createServiceFixture();
  const getStatus = async () => (await technician.get(`/stations/${station.id}`)).status;
  expect(await getStatus()).toBe(404);

  const order = await createOrder();
  expect(await getStatus()).toBe(200);
  const command = { id: randomUUID(), action: 'stop' };
  expect((await technician.post(`/units/${station.units[0]?.id}/commands`, command)).status).toBe(
    403,
  );

  await completeOrder(order);
  expect(await getStatus()).toBe(404);
});

test("a cancellation ends the technician's live values at once", async () => {
  const { server, dispatcher, technician, gateway, station, createOrder } =
    await createServiceFixture();
  const { id } = await createOrder();
  const socket = await connectRealtimeClient(server, technician, [station.id]);
  await gateway.sendFrame();
  await socket.waitForMessage('unit.update');

  await dispatcher.post(`/work-orders/${id}/cancel`, {});
  await gateway.sendFrame();

  expect(await socket.readMessages()).toEqual([
    { type: 'resource.changed', resource: 'work-order', stationId: station.id, id },
  ]);
});

test("an order's changes reach its owner, dispatcher and technician, but no other technician on site", async () => {
  const { server, operator, dispatcher, technician, station, ...fixture } =
    await createServiceFixture();
  const colleague = server.signInTechnician(fixture.organization.id);
  await fixture.createOrder({ technicianId: colleague.user.id });
  const sockets = await Promise.all(
    [operator, dispatcher, technician, colleague].map(client =>
      connectRealtimeClient(server, client, [station.id]),
    ),
  );

  await fixture.createOrder({ requestId: (await fixture.createRequest()).id });

  const messages = await Promise.all(sockets.map(socket => socket.readMessages()));
  expect(
    messages.map(list => list.map(message => 'resource' in message && message.resource)),
  ).toEqual([
    ['repair-request', 'work-order', 'repair-request'],
    ['repair-request', 'work-order', 'repair-request'],
    ['work-order'],
    [],
  ]);
});

test('each step notifies the people who wait for it', async () => {
  const { server, operator, dispatcher, technician, ...fixture } = await createServiceFixture();
  const requestId = (await fixture.createRequest()).id;
  await dispatcher.put(`/repair-requests/${requestId}/diagnosis`, { diagnosis: 'Worn seal' });
  await fixture.completeOrder(await fixture.createOrder({ requestId }), ['test_run']);

  const getBodies = ({ user }: typeof operator) =>
    server.sentPushes.filter(push => push.userId === user.id).map(push => push.body);
  expect(getBodies(dispatcher)).toEqual([
    'New repair request.',
    'A check failed, so a follow-up request was opened.',
  ]);
  expect(getBodies(technician)).toEqual(['New repair order, due 1 January.']);
  expect(getBodies(operator)).toEqual([
    'A remote diagnosis is ready to read.',
    'A technician will do the repair by 1 January.',
    'The technician has arrived.',
    'The repair is complete. The report is ready.',
  ]);
});
