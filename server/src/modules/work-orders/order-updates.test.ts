import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { HOUR_MS } from '../../time/durations.js';
import { toIsoTime } from '../../time/iso-time.js';

test('a whole queue, delivered late and twice, is stored once with its own times', async () => {
  const { server, technician, postUpdate, ...fixture } = await createServiceFixture();
  const requestId = (await fixture.createRequest()).id;
  const order = await fixture.createOrder({ requestId, type: 'inspection' });
  const photoKey = await fixture.uploadPhoto(technician);
  const queue = [
    { type: 'start_trip' },
    { type: 'arrive', location: { lat: 28.1002, lon: 119.9001, accuracyM: 12 } },
    ...order.checklist.map(({ item }) => ({ type: 'checklist', item, ok: true })),
    { type: 'reading', code: 'bearing_temperature_c', value: 72.5 },
    { type: 'add_photo', photoKey },
    { type: 'complete', notes: 'Topped up the oil' },
  ].map((fields, index) => ({
    ...fields,
    id: randomUUID(),
    occurredAt: toIsoTime(server.clock.now() + index + 1),
  }));
  await server.restart(5 * HOUR_MS);

  for (const update of [...queue, ...queue]) {
    expect(await postUpdate(order.id, update)).toMatchObject({ status: 201, body: { flag: null } });
  }

  const request = await fixture.fetchRequest(requestId);
  expect(request.status).toBe('closed');
  expect(request.orders).toMatchObject([
    {
      status: 'completed',
      arrivedAt: queue[1]?.occurredAt,
      completedAt: queue.at(-1)?.occurredAt,
      arriveLat: 28.1002,
      arriveLon: 119.9001,
      arriveAccuracyM: 12,
      readings: [{ code: 'bearing_temperature_c', value: 72.5 }],
      photoKeys: [photoKey],
      notes: 'Topped up the oil',
      followUpRequestId: null,
    },
  ]);
  expect(request.timeline.map(({ type }) => type)).toEqual([
    'created',
    'assigned',
    'en_route',
    'on_site',
    'completed',
    'closed',
  ]);
});

test("an arrival without GPS, from a phone with a wrong clock, is recorded at the server's time", async () => {
  const { server, createOrder, postUpdate } = await createServiceFixture();
  const { id } = await createOrder();

  const { body } = await postUpdate(id, {
    type: 'arrive',
    occurredAt: '2099-01-01T00:00:00+08:00',
  });

  expect(body.order).toMatchObject({
    status: 'on_site',
    arriveLat: null,
    arrivedAt: toIsoTime(server.clock.now()),
  });
});

test('a wrong transition is refused and names the current status', async () => {
  const { createOrder, postUpdate } = await createServiceFixture();
  const { id } = await createOrder();

  const code = 'order_transition_invalid';
  expect((await postUpdate(id, { type: 'complete' })).body).toMatchObject({
    code,
    orderStatus: 'assigned',
  });
  await postUpdate(id, { type: 'arrive' });
  expect((await postUpdate(id, { type: 'start_trip' })).body).toMatchObject({
    code,
    orderStatus: 'on_site',
  });
});

test('Complete needs every answer, and its refused id can be sent again', async () => {
  const { createOrder, postUpdate } = await createServiceFixture();
  const order = await createOrder();
  const completion = { id: randomUUID(), type: 'complete' };
  await postUpdate(order.id, { type: 'arrive' });

  for (const [index, { item }] of order.checklist.entries()) {
    expect((await postUpdate(order.id, completion)).body).toMatchObject({
      code: 'checklist_incomplete',
      unansweredCount: order.checklist.length - index,
    });
    await postUpdate(order.id, { type: 'checklist', item, ok: true });
  }

  expect((await postUpdate(order.id, completion)).body.order?.status).toBe('completed');
});

test("an item of another type's checklist is refused", async () => {
  const { createOrder, postUpdate } = await createServiceFixture();
  const { id } = await createOrder({ type: 'patrol' });

  expect((await postUpdate(id, { type: 'checklist', item: 'test_run', ok: true })).status).toBe(
    422,
  );
});

test('a reading and a photo can be taken back', async () => {
  const { dispatcher, technician, createOrder, uploadPhoto, postUpdate } =
    await createServiceFixture();
  const { id } = await createOrder();
  const photoKey = await uploadPhoto(technician);
  await postUpdate(id, { type: 'add_photo', photoKey });
  await postUpdate(id, { type: 'reading', code: 'water_level_m', value: 102 });

  await postUpdate(id, { type: 'remove_photo', photoKey });
  const { body } = await postUpdate(id, { type: 'reading', code: 'water_level_m', value: null });

  expect(body.order).toMatchObject({ photoKeys: [], readings: [] });
  expect((await dispatcher.get(`/photos/${photoKey}`)).status).toBe(404);
});

test('only the last open order closes the request', async () => {
  const { createRequest, createOrder, completeOrder, fetchRequest } = await createServiceFixture();
  const requestId = (await createRequest()).id;
  const orders = [await createOrder({ requestId }), await createOrder({ requestId })];

  const statuses = [];
  for (const order of orders) {
    await completeOrder(order);
    statuses.push((await fetchRequest(requestId)).status);
  }

  expect(statuses).toEqual(['assigned', 'closed']);
});

test('failed checks open one follow-up request, whose technician sees the photos', async () => {
  const { server, organization, technician, ...fixture } = await createServiceFixture();
  const order = await fixture.createOrder({ type: 'patrol' });
  const photoKey = await fixture.uploadPhoto(technician);
  await fixture.postUpdate(order.id, { type: 'add_photo', photoKey });

  const receipt = await fixture.completeOrder(order, ['trash_rack', 'leaks']);

  const requestId = receipt.order?.followUpRequestId;
  expect((await fixture.dispatcher.get('/repair-requests')).body).toMatchObject({
    items: [
      {
        id: requestId,
        status: 'open',
        failedItems: ['trash_rack', 'leaks'],
        photoKeys: [photoKey],
      },
    ],
  });
  const colleague = server.signInTechnician(organization.id);
  await fixture.createOrder({ requestId, technicianId: colleague.user.id });
  expect((await colleague.get(`/photos/${photoKey}`)).status).toBe(200);
});

test('work on an order that was cancelled meanwhile is kept and flagged', async () => {
  const { dispatcher, technician, ...fixture } = await createServiceFixture();
  const requestId = (await fixture.createRequest()).id;
  const order = await fixture.createOrder({ requestId });
  await dispatcher.post(`/work-orders/${order.id}/cancel`, {});
  const photoKey = await fixture.uploadPhoto(technician);

  await fixture.postUpdate(order.id, { type: 'add_photo', photoKey });
  const receipt = await fixture.completeOrder(order);

  expect(receipt).toMatchObject({
    flag: 'cancelled',
    order: {
      status: 'cancelled',
      flaggedWork: [{ flag: 'cancelled', notes: 'Work done', photoKeys: [photoKey] }],
    },
  });
  expect((await dispatcher.get(`/photos/${photoKey}`)).status).toBe(200);
  expect((await fixture.fetchRequest(requestId)).status).toBe('open');
});

test("a reassigned order starts afresh, and keeps the first technician's work flagged", async () => {
  const { server, organization, dispatcher, technician, postUpdate, ...fixture } =
    await createServiceFixture();
  const { id, checklist } = await fixture.createOrder();
  await postUpdate(id, { type: 'arrive' });
  await postUpdate(id, { type: 'checklist', item: 'unit_isolated', ok: true });
  const technicianId = server.signInTechnician(organization.id).user.id;
  await dispatcher.patch(`/work-orders/${id}`, { technicianId });

  const { body } = await postUpdate(id, { type: 'note', notes: 'Needs a new seal' });

  expect(body).toMatchObject({ flag: 'reassigned', order: null });
  expect((await technician.get(`/work-orders/${id}`)).status).toBe(404);
  const order = await fixture.fetchOrder(id);
  expect(order).toMatchObject({
    status: 'assigned',
    technicianId,
    checklist,
    notes: '',
    arrivedAt: null,
  });
  expect(order.flaggedWork).toMatchObject([
    { technician: { id: technician.user.id }, notes: 'Needs a new seal' },
  ]);
  expect(order.flaggedWork[0]?.checklist[0]).toEqual({ item: 'unit_isolated', ok: true });
});

test('the owner and the dispatcher cannot submit updates', async () => {
  const { operator, dispatcher, createOrder, postUpdate } = await createServiceFixture();
  const { id } = await createOrder();

  for (const client of [operator, dispatcher]) {
    expect((await postUpdate(id, { type: 'arrive' }, client)).status).toBe(403);
  }
});
