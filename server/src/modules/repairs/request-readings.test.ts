import { expect, test } from 'vitest';
import { createServiceFixture, type ServiceFixture } from '../../../test/field-service.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import { DAY_MS, MINUTE_MS } from '../../time/durations.js';
import type { ReadingsAround } from '../events/readings-schemas.js';

function sendTemperature({ server, gateway }: ServiceFixture, minutesAgo: number, tempC: number) {
  const ts = server.clock.now() - minutesAgo * MINUTE_MS;
  return gateway.sendBackfill([
    gateway.createFrame({ ts, units: [createUnitFrame('u1', { tempC })] }),
  ]);
}

const getTemperatures = (readings: ReadingsAround | null) =>
  readings?.series.find(({ metric }) => metric === 'temp')?.values;

/** The request is filed between a reading of 60 °C before its alarm and one of 75 °C after it. */
async function setUpRequest() {
  const fixture = await createServiceFixture();
  await sendTemperature(fixture, 4, 60);
  const alarm = fixture.raiseAlarm({ ts: fixture.server.clock.now() - 3 * MINUTE_MS });
  const { id } = await fixture.createRequest({ eventId: alarm.id });
  await sendTemperature(fixture, 2, 75);
  const fetchTemperatures = async () => getTemperatures((await fixture.fetchRequest(id)).readings);
  return { ...fixture, requestId: id, fetchTemperatures };
}

test('a request shows the readings that arrive after it was filed', async () => {
  const { fetchTemperatures } = await setUpRequest();
  expect(await fetchTemperatures()).toEqual([60, 75]);
});

test('the readings from after the alarm outlast the raw telemetry', async () => {
  const { server, fetchTemperatures } = await setUpRequest();
  server.clock.advance(20 * MINUTE_MS);

  await server.restart(40 * DAY_MS);

  expect(await fetchTemperatures()).toEqual([60, 75]);
});

test("an order's technician reads its request's readings", async () => {
  const { technician, requestId, createOrder } = await setUpRequest();
  const { id } = await createOrder({ requestId });

  const { body } = await technician.get<{ readings: ReadingsAround }>(
    `/work-orders/${id}/readings`,
  );

  expect(getTemperatures(body.readings)).toEqual([60, 75]);
});

test("a request has its station's UTC offset", async () => {
  const { operator, station, createRequest } = await createServiceFixture();
  await operator.patch(`/stations/${station.id}`, { timeZone: 'Asia/Kathmandu' });
  expect(await createRequest()).toMatchObject({ utcOffsetMinutes: 345 });
});
