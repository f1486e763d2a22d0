import { expect, test } from 'vitest';
import { setUpTemperatures } from '../../../test/temperature-fixture.js';
import { createUnitFrame } from '../../../test/test-gateway.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { addDays, getLocalDate } from '../../time/time-zones.js';
import { commands } from '../commands/tables.js';
import { archiveWeather } from '../weather/weather-archive.js';
import { getSampleTemperature } from './unit-monitor.js';

const addExcess =
  (excessC, fromDay = 0, toDay = Infinity) =>
  (healthyC, hours) =>
    healthyC + (hours >= fromDay * 24 && hours < toDay * 24 ? excessC : 0);

async function setUpWarmUnit() {
  const fixture = await setUpTemperatures();
  await fixture.sendHistory(12, addExcess(8, 10));
  return fixture;
}

test('a unit with two days of history is still learning', async () => {
  const { sendHistory, fetchStatus } = await setUpTemperatures();
  await sendHistory(2);
  expect(await fetchStatus()).toMatchObject({
    state: 'learning',
    learnedHours: 48,
    normalTempC: null,
  });
});

test('backfilled history gives the normal at the present load at once', async () => {
  const { sendHistory, gateway, fetchStatus } = await setUpTemperatures();
  await sendHistory(20);
  await gateway.sendFrame({ units: [createUnitFrame('u1', { state: 'running', kw: 400 })] });
  const status = await fetchStatus();
  expect(status.state).toBe('normal');
  expect(status.normalTempC).toBeCloseTo(30 + 27 * 0.8 ** 2, 0);
});

test('an excess that lasts to the present is pushed once, and commands nothing', async () => {
  const { server, station, listWarnings, runHours } = await setUpWarmUnit();
  const startedAt = server.clock.now() - 2 * DAY_MS;
  await runHours(3, addExcess(8));

  const warnings = await listWarnings();
  expect(warnings).toMatchObject([
    {
      code: 'temperature_above_normal',
      unitId: station.units[0].id,
      active: true,
      parameters: { excessC: 8 },
    },
  ]);
  expect(Date.parse(warnings[0].parameters.since) - startedAt).toBeLessThan(5 * HOUR_MS);
  expect(JSON.stringify(server.sentPushes).match(/8 °C warmer than usual/g)).toHaveLength(1);
  expect(server.context.database.select().from(commands).all()).toEqual([]);
});

test('an excess that ended in the past is logged without a push', async () => {
  const { server, sendHistory, listWarnings } = await setUpTemperatures();
  await sendHistory(16, addExcess(8, 10, 12));
  expect(await listWarnings()).toMatchObject([{ active: false, parameters: { backfilled: true } }]);
  expect(server.sentPushes).toEqual([]);
});

test('the warning clears after a restart when the unit has cooled', async () => {
  const { listWarnings, runHours } = await setUpWarmUnit();
  await runHours(24);
  expect(await listWarnings()).toMatchObject([
    { active: false, parameters: { backfilled: false } },
  ]);
});

test('warm weather is not a fault', async () => {
  const { server, station, sendHistory, listWarnings } = await setUpTemperatures();
  const start = server.clock.now() - 20 * DAY_MS;
  const getDate = ts => getLocalDate(ts, station.timeZone);
  const days = Array.from({ length: 21 }, (_, index) => {
    const tempC = index < 17 ? 10 + 3 * (index % 3) : 32;
    return {
      date: addDays(getDate(start), index - 1),
      tempMin: tempC,
      tempMax: tempC,
      precipMm: 0,
    };
  });
  archiveWeather(server.context, station.id, days);
  await sendHistory(20, (healthyC, hours) => {
    const date = addDays(getDate(start + hours * HOUR_MS), -1);
    return healthyC + 0.5 * days.find(day => day.date === date).tempMin;
  });
  expect(await listWarnings()).toEqual([]);
});

test.each([
  ['stuck', 47.3],
  ['impossible', 199],
])('a sensor that is %s raises its own warning and trains nothing', async (fault, tempC) => {
  const { sendHistory, runHours, listWarnings, fetchStatus } = await setUpTemperatures();
  await sendHistory(10);
  const { learnedHours } = await fetchStatus();
  await runHours(48, () => tempC);
  expect((await listWarnings()).filter(({ active }) => active)).toMatchObject([
    { code: 'temperature_sensor_fault', parameters: { fault } },
  ]);
  // The hour in which the fault began, and the first constant one.
  expect((await fetchStatus()).learnedHours).toBeLessThanOrEqual(learnedHours + 2);
});

test('an hour with one impossible reading is skipped', () => {
  expect(getSampleTemperature({ count: 100, sum: 5150, min: 50, max: 200 })).toBeNull();
});

test('a completed repair clears the warning and starts a new normal', async () => {
  const fixture = await setUpWarmUnit();
  const unitId = fixture.station.units[0].id;
  const request = await fixture.createRequest({ unitId });
  await fixture.completeOrder(await fixture.createOrder({ requestId: request.id }));
  await fixture.runHours(2, addExcess(3));
  expect(await fixture.listWarnings()).toMatchObject([{ active: false }]);
  expect(await fixture.fetchStatus()).toMatchObject({ relearning: true });
  expect(await fixture.fetchStatus(1)).toMatchObject({ relearning: false });

  await fixture.runHours(180, addExcess(3));
  expect((await fixture.fetchStatus()).excessC).toBeCloseTo(0, 0);
});

test('a repair without a unit keeps the warning of a warm unit', async () => {
  const { createOrder, completeOrder, runHours, fetchStatus } = await setUpWarmUnit();
  await completeOrder(await createOrder());
  await runHours(2, addExcess(8));
  expect(await fetchStatus()).toMatchObject({ state: 'above_normal', relearning: false });
  expect(await fetchStatus(1)).toMatchObject({ relearning: true });
});

test('a replaced gateway starts a new normal', async () => {
  const { sendHistory, replaceGateway, runHours, fetchStatus } = await setUpTemperatures();
  await sendHistory(10);
  await replaceGateway();
  await runHours(2);
  expect(await fetchStatus()).toMatchObject({ state: 'normal', relearning: true });
});
