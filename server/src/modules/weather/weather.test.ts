import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createFakeWeatherSource } from '../../../test/fake-weather-source.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { getArchivedWeather } from './weather-archive.js';

const START_TIME = '2026-06-01T04:00:00.000Z';

async function setUpWeather(daysByDate = {}) {
  const source = createFakeWeatherSource(() => server.clock);
  source.daysByDate = daysByDate;
  const server = await startTestServer({ startTime: START_TIME, weatherSource: source });
  const { operator, station } = await createTestStation(server);
  const path = `/stations/${station.id}`;
  return {
    server,
    source,
    operator,
    station,
    getWeather: async () => (await operator.get(`${path}/weather`)).body,
    listRainWarnings: async () =>
      (await operator.get(`${path}/events`)).body.items.filter(
        ({ source }) => source === 'forecast',
      ),
    async advanceClock(durationMs: number) {
      server.clock.advance(durationMs);
      await setImmediate();
    },
  };
}

test('a server without a weather source says so', async () => {
  const { operator, station } = await createTestStation(await startTestServer());
  const { body } = await operator.get(`/stations/${station.id}/weather`);
  expect(body).toMatchObject({ configured: false, fetchedAt: null, days: [] });
});

test('a new station has its forecast at once', async () => {
  const weather = await (await setUpWeather()).getWeather();
  expect(weather).toMatchObject({
    fetchedAt: START_TIME,
    stale: false,
    current: { tempC: 14, conditions: 'light_rain' },
  });
  expect(weather.days.map(day => day.date.slice(8))).toEqual([
    '01',
    '02',
    '03',
    '04',
    '05',
    '06',
    '07',
  ]);
});

test('the cache lasts an hour, also across a restart, and then refreshes unasked', async () => {
  const { server, source, getWeather, advanceClock } = await setUpWeather();
  await server.restart(30 * MINUTE_MS);
  await advanceClock(29 * MINUTE_MS);
  expect(await getWeather()).toMatchObject({ fetchedAt: START_TIME, stale: false });
  expect(source.requests).toHaveLength(1);
  await advanceClock(MINUTE_MS);
  expect(source.requests).toHaveLength(2);
});

test('an outage keeps the last values, backs off, and recovers', async () => {
  const { source, getWeather, advanceClock } = await setUpWeather();
  const { days } = await getWeather();
  source.isUnreachable = true;
  for (let minute = 0; minute < 120; minute++) await advanceClock(MINUTE_MS);
  expect(await getWeather()).toMatchObject({ days, fetchedAt: START_TIME, stale: true });
  expect(source.requests.length).toBeLessThanOrEqual(10);

  source.isUnreachable = false;
  await advanceClock(30 * MINUTE_MS);
  expect(await getWeather()).toMatchObject({ stale: false });
});

test('nearby stations share one refresh, and a distant one has its own', async () => {
  const { server, source, advanceClock } = await setUpWeather();
  for (const lat of [28.12, 28.13, 31]) await createTestStation(server, { settings: { lat } });
  source.requests.length = 0;
  await advanceClock(HOUR_MS);
  expect(source.requests.map(request => request.lat)).toEqual([28.1, 31]);
});

test('50 mm warns once per forecast day, and 49.9 mm does not', async () => {
  const { server, source, listRainWarnings, advanceClock } = await setUpWeather({
    '2026-05-30': { precipMm: 80 },
    '2026-06-02': { precipMm: 49.9 },
    '2026-06-03': { precipMm: 50 },
  });
  expect(server.sentPushes).toHaveLength(1);
  source.daysByDate['2026-06-03'] = { precipMm: 70 };
  source.daysByDate['2026-06-05'] = { precipMm: 62 };
  await advanceClock(HOUR_MS);
  expect(await listRainWarnings()).toMatchObject([
    { level: 'warning', parameters: { date: '2026-06-05', precipMm: 62 } },
    { level: 'warning', parameters: { date: '2026-06-03', precipMm: 50 } },
  ]);
});

test('a moved station is fetched at once, and never shows the weather of its old place', async () => {
  const { source, operator, station, getWeather } = await setUpWeather();
  source.isUnreachable = true;
  await operator.patch(`/stations/${station.id}`, { lat: 35 });
  expect(source.requests.at(-1)).toMatchObject({ lat: 35 });
  expect(await getWeather()).toMatchObject({ configured: true, fetchedAt: null, days: [] });
});

test('a deleted station is no longer fetched', async () => {
  const { source, operator, station, advanceClock } = await setUpWeather();
  await operator.delete(`/stations/${station.id}?name=${station.name}`);
  await advanceClock(HOUR_MS);
  expect(source.requests).toHaveLength(1);
});

test('the archive fills a downtime, and a later null does not erase a value', async () => {
  const { server, source, station, advanceClock } = await setUpWeather({
    '2026-05-31': { precipMm: 7 },
  });
  source.daysByDate = { '2026-05-31': { precipMm: null }, '2026-06-02': { precipMm: 3 } };
  await server.restart(5 * DAY_MS);
  await advanceClock(0);
  const days = getArchivedWeather(server.context, station.id, '2026-05-31', '2026-06-30');
  expect(days.map(day => day.precipMm)).toEqual([7, 0, 3, 0, 0, 0]);
  expect(days[0]).toEqual({ date: '2026-05-31', precipMm: 7, meanTempC: 15 });
});
