import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpAlarms } from '../../../test/alarm-fixture.js';
import { setUpTemperatures } from '../../../test/temperature-fixture.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';

const fetchDiagnosis = async (client, event, query = '') =>
  (await client.get(`/events/${event.id}/diagnosis${query}`)).body;

async function setUpWarning() {
  const fixture = await setUpTemperatures();
  await fixture.sendHistory(13, (healthyC, hours) => healthyC + Math.max(0, hours - 240) / 8);
  const [event] = await fixture.listWarnings();
  return { ...fixture, event };
}

test('a slow overheating is compared with the normal and the sister unit', async () => {
  const { dispatcher, event } = await setUpWarning();
  const { causes, span, units, normalTempC, readings } = await fetchDiagnosis(dispatcher, event);
  expect(span).toBe('week');
  expect(causes[0]).toMatchObject({
    code: 'gradual_cooling_loss',
    confidence: 'likely',
    evidence: [{ code: 'above_normal' }, { code: 'warm_duration' }, { code: 'sister_excess' }],
  });
  expect(units.map(unit => Math.round((unit.tempC - unit.normalTempC) / 3))).toEqual([
    3,
    expect.closeTo(0),
  ]);
  expect(normalTempC).toHaveLength(readings.times.length);
});

test('an old alarm falls back to hourly rollups and keeps its cause', async () => {
  const { server, operator, event } = await setUpWarning();
  await server.restart(40 * DAY_MS);
  server.clock.advance(HOUR_MS);
  const diagnosis = await fetchDiagnosis(operator, event, '?span=close');
  expect(diagnosis.resolution).toBe('hour');
  expect(diagnosis.causes[0].code).toBe('gradual_cooling_loss');
});

test('a technician reads it only while an order is open', async () => {
  const { technician, event, createOrder, completeOrder } = await setUpWarning();
  const fetchStatus = async () => (await technician.get(`/events/${event.id}/diagnosis`)).status;
  const order = await createOrder();
  expect(await fetchStatus()).toBe(200);
  await completeOrder(order);
  expect(await fetchStatus()).toBe(404);
});

test('a trip lists the command before it and the load before the stop', async () => {
  const { operator, station, sendFrame, listEvents } = await setUpAlarms();
  const sendUnit = values =>
    sendFrame({ units: [createUnitFrame('u1', values), createUnitFrame('u2')] });
  await sendUnit({ state: 'running', kw: 300 });
  const command = { id: randomUUID(), action: 'set_output', valuePct: 100 };
  await operator.post(`/units/${station.units[0].id}/commands`, command);
  await sendUnit({ state: 'running', kw: 560 });
  await sendUnit({ state: 'fault' });
  await sendUnit({ state: 'fault' });

  const diagnosis = await fetchDiagnosis(operator, (await listEvents())[0]);
  expect(diagnosis.commands).toMatchObject([command]);
  expect(diagnosis.causes).toMatchObject([
    { code: 'overload', evidence: [{ values: { loadPct: 112 } }] },
    { code: 'recent_command', confidence: 'possible' },
  ]);
});

test('an alarm without readings has no cause', async () => {
  const { server, operator, listEvents } = await setUpAlarms();
  server.clock.advance(6 * 60_000);
  expect(await fetchDiagnosis(operator, (await listEvents())[0])).toMatchObject({
    event: { code: 'station_offline' },
    resolution: null,
    assessed: true,
    causes: [],
  });
});
