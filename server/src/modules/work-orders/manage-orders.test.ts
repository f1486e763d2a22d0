import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import type { Page } from '../../http/pagination.js';
import type { WorkOrder } from './schemas.js';

test("an order assigns its request, and the technician's list has everything for the visit", async () => {
  const { operator, technician, ...fixture } = await createServiceFixture();
  const photoKeys = [await fixture.uploadPhoto(operator)];
  const eventId = fixture.raiseAlarm().id;
  const request = await fixture.createRequest({ eventId, note: 'Loud noise', photoKeys });

  await fixture.createOrder({ requestId: request.id, diagnosis: 'Check the oil' });

  expect(await fixture.fetchRequest(request.id)).toMatchObject({
    status: 'assigned',
    diagnosis: 'Check the oil',
  });
  expect((await technician.get('/work-orders')).body).toMatchObject({
    items: [
      {
        status: 'assigned',
        station: { name: 'Test Station', lat: 28.1, lon: 119.9 },
        owner: { email: operator.user.email },
        unitName: 'Unit 1',
        diagnosis: 'Check the oil',
        request: { note: 'Loud noise', photoKeys, event: { id: eventId } },
        checklist: expect.arrayContaining([{ item: 'unit_isolated', ok: null }]) as unknown,
      },
    ],
  });
});

test('a repeated id makes one order', async () => {
  const { technician, createOrder } = await createServiceFixture();
  const id = randomUUID();

  await createOrder({ id, type: 'patrol' });
  await createOrder({ id, type: 'patrol' });

  expect((await technician.get('/work-orders')).body).toMatchObject({
    items: [{ id, request: null }],
  });
});

test("only a technician of the dispatcher's organization can be assigned", async () => {
  const { server, dispatcher, postOrder, createOrder } = await createServiceFixture();
  const foreignId = server.signInTechnician(server.addOrganization().id).user.id;
  const order = await createOrder();
  const expected = { status: 422, body: { code: 'technician_not_in_organization' } };

  for (const technicianId of [foreignId, dispatcher.user.id, 'unknown']) {
    expect(await postOrder({ technicianId })).toMatchObject(expected);
    expect(await dispatcher.patch(`/work-orders/${order.id}`, { technicianId })).toMatchObject(
      expected,
    );
  }
});

test('the owner and the technician read an order but cannot manage it', async () => {
  const { operator, technician, station, createOrder } = await createServiceFixture();
  const { id, type, technicianId, dueDate } = await createOrder();

  for (const client of [operator, technician]) {
    const responses = await Promise.all([
      client.get(`/work-orders/${id}`),
      client.post('/work-orders', { stationId: station.id, type, technicianId, dueDate }),
      client.patch(`/work-orders/${id}`, { dueDate }),
      client.post(`/work-orders/${id}/cancel`, {}),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([200, 403, 403, 403]);
  }
});

test('cancelling reopens the request only when it has no other open order', async () => {
  const { dispatcher, createRequest, createOrder, fetchRequest } = await createServiceFixture();
  const requestId = (await createRequest()).id;
  const orders = [await createOrder({ requestId }), await createOrder({ requestId })];

  const statuses = [];
  for (const { id } of orders) {
    await dispatcher.post(`/work-orders/${id}/cancel`, { note: 'Road closed' });
    statuses.push((await fetchRequest(requestId)).status);
  }

  expect(statuses).toEqual(['assigned', 'open']);
});

test('a completed order and its closed request accept no change', async () => {
  const { dispatcher, createRequest, createOrder, postOrder, completeOrder } =
    await createServiceFixture();
  const requestId = (await createRequest()).id;
  const order = await createOrder({ requestId });
  await completeOrder(order);

  const expected = { code: 'order_closed', orderStatus: 'completed' };
  expect((await dispatcher.post(`/work-orders/${order.id}/cancel`, {})).body).toMatchObject(
    expected,
  );
  expect((await dispatcher.patch(`/work-orders/${order.id}`, {})).body).toMatchObject(expected);
  expect((await postOrder({ requestId })).body).toMatchObject({ code: 'request_closed' });
});

test("dueDate stays a calendar date, and is overdue from the station's next midnight", async () => {
  const { server, technician, createOrder, fetchOrder } = await createServiceFixture({
    startTime: '2026-06-01T23:59:59.999+08:00',
  });
  await technician.patch('/me', { timeZone: 'America/Los_Angeles' });
  const { id } = await createOrder({ dueDate: '2026-06-01' });

  expect((await technician.get(`/work-orders/${id}`)).body).toMatchObject({
    dueDate: '2026-06-01',
    overdue: false,
  });
  expect(server.sentPushes).toContainEqual(
    expect.objectContaining({ userId: technician.user.id, body: 'New repair order, due 1 June.' }),
  );
  server.clock.advance(1);
  expect(await fetchOrder(id)).toMatchObject({ dueDate: '2026-06-01', overdue: true });
});

test('a dueDate that is not a calendar date is refused', async () => {
  const { postOrder } = await createServiceFixture();

  for (const dueDate of ['2026-02-30', '2026-06-01T00:00:00Z', '0026-06-01']) {
    expect((await postOrder({ dueDate })).body, dueDate).toHaveProperty(
      'errors.0.field',
      'dueDate',
    );
  }
});

test.each([1, 2, 3])(
  'pages of %i list open orders by due date, then the latest closed',
  async limit => {
    const { server, dispatcher, technician, createOrder } = await createServiceFixture();
    const dueDates = ['2099-01-04', '2099-01-01', '2099-01-03', '2099-01-02'];
    for (const [index, dueDate] of dueDates.entries()) {
      const { id } = await createOrder({ dueDate });
      server.clock.advance(1);
      if (index < 2) await dispatcher.post(`/work-orders/${id}/cancel`, {});
    }

    const listedDates = [];
    for (let query: string | null = ''; query !== null;) {
      const page: Page<WorkOrder> = (
        await technician.get<Page<WorkOrder>>(`/work-orders?limit=${limit}${query}`)
      ).body;
      listedDates.push(...page.items.map(order => order.dueDate));
      query = page.nextCursor && `&cursor=${page.nextCursor}`;
    }

    expect(listedDates).toEqual(['2099-01-02', '2099-01-03', '2099-01-01', '2099-01-04']);
  },
);
