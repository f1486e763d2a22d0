import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { updateUser } from '../auth/users.js';
import { stations } from '../stations/tables.js';

test("a removed technician's open order waits on the board for another", async () => {
  const { dispatcher, technician, station, createOrder, postUpdate } = await createServiceFixture();
  const { id } = await createOrder();
  await postUpdate(id, { type: 'arrive' });

  await dispatcher.delete(`/organization/members/${technician.user.id}`);

  expect((await dispatcher.get('/dispatch-board?filter=unassigned')).body).toMatchObject({
    items: [{ id, order: { status: 'assigned', technician: null } }],
  });
  expect((await technician.get(`/stations/${station.id}`)).status).toBe(404);
  expect((await technician.get(`/work-orders/${id}`)).status).toBe(404);
  expect((await postUpdate(id, { type: 'note', notes: 'Late' })).status).toBe(404);
});

test('a deleted account leaves its work, but no name, in the service records', async () => {
  const { server, technician, ...fixture } = await createServiceFixture();
  updateUser(server.context, technician.user.id, { displayName: 'Former Employee' });
  const requestId = (await fixture.createRequest()).id;
  await fixture.completeOrder(await fixture.createOrder({ requestId }));
  const openOrder = await fixture.createOrder();
  await fixture.postUpdate(openOrder.id, { type: 'start_trip' });

  expect((await technician.delete('/me')).status).toBe(204);

  const records = [await fixture.fetchRequest(requestId), await fixture.fetchOrder(openOrder.id)];
  expect(records).toMatchObject([
    { orders: [{ technician: null, notes: 'Work done' }] },
    { technician: null, status: 'assigned' },
  ]);
  expect(JSON.stringify([records, server.sentPushes])).not.toContain('Former Employee');
});

test('a new service organization takes over the requests, and the old orders are cancelled', async () => {
  const { server, operator, dispatcher, technician, station, ...fixture } =
    await createServiceFixture();
  const requestId = (await fixture.createRequest()).id;
  const order = await fixture.createOrder({ requestId });
  const { id: organizationId, serviceCode } = server.addOrganization();
  const newDispatcher = server.signInDispatcher(organizationId);

  await operator.put(`/stations/${station.id}/service-organization`, { serviceCode });

  expect((await newDispatcher.get('/dispatch-board')).body).toMatchObject({
    items: [{ id: requestId }],
  });
  for (const path of ['/dispatch-board', '/repair-requests', '/work-orders']) {
    expect((await dispatcher.get(path)).body, path).toMatchObject({ items: [] });
  }
  expect((await technician.get(`/stations/${station.id}`)).status).toBe(404);
  expect((await fixture.postUpdate(order.id, { type: 'arrive' })).body).toMatchObject({
    flag: 'cancelled',
    order: { cancellation: { cause: 'service_organization_changed' }, request: null, owner: null },
  });
});

test('a restart finishes a change of organization that a crash interrupted', async () => {
  const { server, createRequest, createOrder } = await createServiceFixture();
  const requestId = (await createRequest()).id;
  await createOrder({ requestId });
  const serviceOrganizationId = server.addOrganization().id;
  server.context.database.update(stations).set({ serviceOrganizationId }).run();

  await server.restart();

  expect(
    (await server.signInDispatcher(serviceOrganizationId).get('/dispatch-board')).body,
  ).toMatchObject({
    items: [{ id: requestId }],
  });
});

test("the due time follows the station's time zone", async () => {
  const { operator, station, createOrder, fetchOrder } = await createServiceFixture();
  const { id } = await createOrder({ dueDate: '2026-06-01' });

  await operator.patch(`/stations/${station.id}`, { timeZone: 'Asia/Kathmandu' });

  expect(await fetchOrder(id)).toMatchObject({
    dueDate: '2026-06-01',
    overdueAt: '2026-06-01T18:15:00.000Z',
  });
});

test('a station can be deleted only when it has no open order', async () => {
  const { operator, technician, station, ...fixture } = await createServiceFixture();
  const order = await fixture.createOrder({ requestId: (await fixture.createRequest()).id });
  const deleteStation = () => operator.delete(`/stations/${station.id}?name=${station.name}`);

  expect((await deleteStation()).body).toMatchObject({
    status: 409,
    code: 'station_has_open_order',
  });
  await fixture.completeOrder(order);
  expect((await deleteStation()).status).toBe(204);
  expect((await technician.get('/work-orders')).body).toMatchObject({ items: [] });
});
