import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { createTestStation, createUnitFrame } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import type { Page } from '../../http/pagination.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import type { RepairRequest } from './schemas.js';

test('a request needs only its alarm, and takes the unit and severity from it', async () => {
  const { dispatcher, raiseAlarm, createRequest } = await createServiceFixture();
  const alarm = raiseAlarm();

  const request = await createRequest({ eventId: alarm.id });

  expect((await dispatcher.get(`/repair-requests/${request.id}`)).body).toMatchObject({
    kind: 'repair',
    status: 'open',
    severity: 'critical',
    unitName: 'Unit 1',
    event: { id: alarm.id },
    timeline: [{ type: 'created', personName: 'operator' }],
  });
});

test('three retries after a lost response leave one request with two photos', async () => {
  const { operator, uploadPhoto, createRequest } = await createServiceFixture();
  const submission = {
    id: randomUUID(),
    note: 'Oil leak',
    photoKeys: [randomUUID(), randomUUID()],
  };

  for (let attempt = 0; attempt < 4; attempt++) {
    for (const key of submission.photoKeys) await uploadPhoto(operator, key);
    expect((await createRequest(submission)).timeline).toHaveLength(1);
  }

  expect((await operator.get('/repair-requests')).body).toMatchObject({ items: [submission] });
});

test("a second submission joins the alarm's open request, once", async () => {
  const { operator, raiseAlarm, uploadPhoto, createRequest } = await createServiceFixture();
  const eventId = raiseAlarm().id;
  const first = await createRequest({ eventId, kind: 'diagnosis', note: 'Is this serious?' });
  const photoKeys = [await uploadPhoto(operator)];
  const submission = { id: randomUUID(), eventId, note: 'It smells burnt', photoKeys };

  await createRequest(submission);

  expect(await createRequest(submission)).toMatchObject({
    id: first.id,
    kind: 'repair',
    note: 'Is this serious?\n\nIt smells burnt',
    photoKeys,
    timeline: [{ type: 'created' }, { type: 'amended' }],
  });
});

test('an alarm gets a new request after the previous one was withdrawn', async () => {
  const { operator, raiseAlarm, createRequest } = await createServiceFixture();
  const eventId = raiseAlarm().id;
  const first = await createRequest({ eventId });
  await operator.post(`/repair-requests/${first.id}/close`);

  const second = await createRequest({ eventId });

  expect(
    (await operator.get(`/repair-requests?eventId=${eventId}&status=active`)).body,
  ).toMatchObject({
    items: [{ id: second.id }],
  });
  expect(second.id).not.toBe(first.id);
});

test('the copied readings outlast the raw telemetry', async () => {
  const { server, gateway, raiseAlarm, createRequest, fetchRequest } = await createServiceFixture();
  await gateway.sendBackfill(
    [60, 75].map((tempC, index) =>
      gateway.createFrame({
        ts: server.clock.now() - (2 - index) * MINUTE_MS,
        units: [createUnitFrame('u1', { tempC })],
      }),
    ),
  );
  const { id } = await createRequest({ eventId: raiseAlarm().id });

  await server.restart(40 * DAY_MS);

  expect((await fetchRequest(id)).readings?.series).toContainEqual(
    expect.objectContaining({ metric: 'temp', unitName: 'Unit 1', values: [60, 75] }),
  );
});

test("a dispatcher's note answers a diagnosis request without an order", async () => {
  const { operator, dispatcher, createRequest, fetchRequest } = await createServiceFixture();
  const { id } = await createRequest({ kind: 'diagnosis' });
  const answer = { diagnosis: 'Clean the trash rack.', close: true };

  expect((await operator.put(`/repair-requests/${id}/diagnosis`, answer)).status).toBe(403);
  await dispatcher.put(`/repair-requests/${id}/diagnosis`, answer);

  expect(await fetchRequest(id)).toMatchObject({
    status: 'closed',
    diagnosis: answer.diagnosis,
    timeline: [{ type: 'created' }, { type: 'diagnosed' }, { type: 'closed' }],
  });
});

test('closing a request with an open order is refused, and its note is not saved', async () => {
  const { dispatcher, createRequest, createOrder, fetchRequest } = await createServiceFixture();
  const { id } = await createRequest();
  await createOrder({ requestId: id });

  const response = await dispatcher.put(`/repair-requests/${id}/diagnosis`, {
    diagnosis: 'Fine',
    close: true,
  });

  expect(response.body).toMatchObject({ code: 'request_has_open_order' });
  expect(await fetchRequest(id)).toMatchObject({ status: 'assigned', diagnosis: null });
});

test('a refused request saves nothing, and its photos can be sent again', async () => {
  const { operator, uploadPhoto, postRequest } = await createServiceFixture();
  const [id, key] = [randomUUID(), await uploadPhoto(operator)];

  expect((await postRequest({ id, photoKeys: [key, randomUUID()] })).status).toBe(422);
  expect((await operator.get('/repair-requests')).body).toMatchObject({ items: [] });
  expect((await postRequest({ id, photoKeys: [key] })).body.photoKeys).toEqual([key]);
});

test('a null note is an empty note', async () => {
  const { createRequest } = await createServiceFixture();
  expect((await createRequest({ note: null })).note).toBe('');
});

test('a note has at most 4,000 characters, and a submission at most 4 photos', async () => {
  const { postRequest } = await createServiceFixture();

  expect((await postRequest({ note: '🔧'.repeat(4000) })).status).toBe(201);
  expect((await postRequest({ note: 'a'.repeat(4001) })).body).toMatchObject({
    errors: [{ field: 'note' }],
  });
  const photoKeys = Array.from({ length: 5 }, () => randomUUID());
  expect((await postRequest({ photoKeys })).body).toMatchObject({
    errors: [{ field: 'photoKeys' }],
  });
});

test("another station's alarm, unit or request id is refused", async () => {
  const { server, station, raiseAlarm, createRequest } = await createServiceFixture();
  const other = await createTestStation(server);
  const postOther = async (fields: object) =>
    (
      await other.operator.post('/repair-requests', {
        id: randomUUID(),
        stationId: other.station.id,
        ...fields,
      })
    ).status;

  expect(await postOther({ eventId: raiseAlarm().id })).toBe(404);
  expect(await postOther({ unitId: station.units[0]?.id })).toBe(404);
  expect(await postOther({ id: (await createRequest()).id })).toBe(409);
});

test('a station without a service organization asks for one', async () => {
  const { operator, station } = await createTestStation(await startTestServer());

  const response = await operator.post('/repair-requests', {
    id: randomUUID(),
    stationId: station.id,
  });

  expect(response.body).toMatchObject({ code: 'service_organization_required' });
});

test('requests are paged newest first', async () => {
  const { server, dispatcher, createRequest } = await createServiceFixture();
  const older = await createRequest();
  server.clock.advance(1);
  const newer = await createRequest();

  const { body } = await dispatcher.get<Page<RepairRequest>>('/repair-requests?limit=1');

  expect(body.items).toMatchObject([{ id: newer.id }]);
  expect((await dispatcher.get(`/repair-requests?cursor=${body.nextCursor}`)).body).toMatchObject({
    items: [{ id: older.id }],
    nextCursor: null,
  });
});
