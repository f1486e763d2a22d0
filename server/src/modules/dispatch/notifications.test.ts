import { expect, test, vi } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { getChatId, postMessage } from '../../../test/support-fixture.js';
import { connectPhone } from '../../../test/test-notifications.js';
import type { TestServer } from '../../../test/test-server.js';

function failNextNotification({ context }: TestServer) {
  context.logger.level = 'silent';
  vi.spyOn(context.pushSender, 'send').mockImplementationOnce(() => {
    throw new Error('The notification was not stored');
  });
}

test('an order is not created without its notification', async () => {
  const { server, technician, postOrder } = await createServiceFixture();
  failNextNotification(server);

  expect((await postOrder()).status).toBe(500);
  expect((await technician.get('/work-orders')).body).toMatchObject({ items: [] });
});

test('an order update is not stored without its notification', async () => {
  const { server, createOrder, postUpdate, fetchOrder } = await createServiceFixture();
  const { id } = await createOrder();
  failNextNotification(server);

  expect((await postUpdate(id, { type: 'arrive' })).status).toBe(500);
  expect((await fetchOrder(id)).status).toBe('assigned');
});

test('a request is not created without its notification', async () => {
  const { server, operator, postRequest } = await createServiceFixture();
  failNextNotification(server);

  expect((await postRequest()).status).toBe(500);
  expect((await operator.get('/repair-requests')).body).toMatchObject({ items: [] });
});

test("a new request's notification starts with its alarm's severity", async () => {
  const { server, dispatcher, raiseAlarm, createRequest } = await createServiceFixture();

  await createRequest({ eventId: raiseAlarm().id });

  expect(server.sentPushes.findLast(push => push.userId === dispatcher.user.id)?.body).toBe(
    'Critical: new repair request.',
  );
});

test("a diagnosis that is edited on the order notifies the request's owner", async () => {
  const { server, operator, dispatcher, createRequest, createOrder } = await createServiceFixture();
  const { id } = await createOrder({ requestId: (await createRequest()).id });

  await dispatcher.patch(`/work-orders/${id}`, { diagnosis: 'Keep the unit stopped.' });

  expect(server.sentPushes.findLast(push => push.userId === operator.user.id)?.body).toBe(
    'A remote diagnosis is ready to read.',
  );
});

test('removed staff receive none of their undelivered order and chat notifications', async () => {
  const fixture = await createServiceFixture({ pushSender: undefined });
  const { server, operator, dispatcher, technician } = fixture;
  const colleague = server.signInDispatcher(fixture.organization.id);
  await postMessage(operator, await getChatId(operator), 'The gate code is 4711');
  await fixture.createOrder({ requestId: (await fixture.createRequest()).id });

  for (const member of [colleague, technician]) {
    await dispatcher.delete(`/organization/members/${member.user.id}`);
    expect(await (await connectPhone(server, member)).listNotifications()).toEqual([]);
  }
  expect(await (await connectPhone(server, dispatcher)).listNotifications()).not.toEqual([]);
});

test("a deleted account's undelivered chat message notifies nobody", async () => {
  const { server, dispatcher, technician } = await createServiceFixture({ pushSender: undefined });
  await postMessage(technician, await getChatId(technician), 'Call me at home');

  await technician.delete('/me');

  expect(await (await connectPhone(server, dispatcher)).listNotifications()).toEqual([]);
});
