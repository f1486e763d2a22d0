import { expect, test } from 'vitest';
import { createFakeWeatherSource } from '../../../../test/fake-weather-source.js';
import { createTestStation, createUnitFrame } from '../../../../test/test-gateway.js';
import { startTestServer } from '../../../../test/test-server.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time/durations.js';
import { getLocalDate } from '../../../time/time-zones.js';

const NOW = Date.parse('2026-06-01T12:00:00Z');
const FRAME_INTERVAL_MS = 5 * MINUTE_MS;
const SITE = { timeZone: 'UTC', catchmentAreaKm2: 100, reservoirAreaM2: 200_000 };

/** The unit passes the whole river, at 200 kW per m³/s. */
function createValues(flowM3s: number, levelM = 103) {
  const unit = createUnitFrame('u1', { state: 'running', kw: 200 * flowM3s, flowM3s, tempC: null });
  return { units: [unit], levelM, spillM3s: 0 };
}

async function setUpStation(settings, daysByDate = {}) {
  const source = createFakeWeatherSource(() => server.clock);
  source.daysByDate = daysByDate;
  const server = await startTestServer({ startTime: NOW, weatherSource: source });
  const units = [{ key: 'u1', name: 'Unit 1', ratedKw: 2000 }];
  const { operator, station, gateway } = await createTestStation(server, { settings, units });
  const path = `/stations/${station.id}`;

  async function sendHistory(durationMs: number, getValues) {
    const frames = Array.from({ length: durationMs / FRAME_INTERVAL_MS }, (_, index) => {
      const ts = NOW - durationMs + index * FRAME_INTERVAL_MS;
      return gateway.createFrame({ ...getValues(ts), ts });
    });
    while (frames.length > 0) await gateway.sendBackfill(frames.splice(0, 500));
  }

  return {
    server,
    source,
    gateway,
    sendHistory,
    getForecast: async () => (await operator.get(`${path}/water-forecast`)).body,
    listActiveCodes: async () =>
      (await operator.get(`${path}/events?state=active`)).body.items.map(event => event.code),
  };
}

test('a station without areas gets the level trend and what it lacks', async () => {
  const { sendHistory, getForecast } = await setUpStation({});
  await sendHistory(3 * HOUR_MS, ts => ({
    ...createValues(1, 103 + (0.04 * (ts - NOW)) / HOUR_MS),
    spillM3s: null,
  }));
  const forecast = await getForecast();
  expect(forecast.levelTrendMPerHour).toBeCloseTo(0.04, 3);
  expect(forecast).toMatchObject({
    days: [],
    levelForecast: [],
    improvements: ['catchment_area', 'reservoir_area', 'spill_sensor'],
  });
});

test('a station with little history is told how many days it has', async () => {
  const { server, sendHistory, getForecast } = await setUpStation(SITE);
  await sendHistory(10 * DAY_MS, () => createValues(1));
  server.clock.advance(5000);
  await expect
    .poll(getForecast)
    .toMatchObject({ usableDayCount: 9, requiredDayCount: 180, improvements: ['history'] });
});

test('a backfilled history is calibrated, and a storm then warns until it leaves the forecast', async () => {
  const daysByDate = {};
  let flowM3s = 2;
  for (let offset = -200; offset <= 0; offset++) {
    const precipMm = (offset % 9 === -4 ? 20 : 0) + (offset % 13 === -6 ? 15 : 0);
    flowM3s = 0.8 * flowM3s + 0.15 * precipMm;
    daysByDate[getLocalDate(NOW + offset * DAY_MS, 'UTC')] = { precipMm, flowM3s };
  }
  const { server, source, gateway, sendHistory, getForecast, listActiveCodes } = await setUpStation(
    SITE,
    daysByDate,
  );
  await sendHistory(200 * DAY_MS, ts => createValues(daysByDate[getLocalDate(ts, 'UTC')].flowM3s));
  await gateway.sendFrame(createValues(flowM3s));
  server.clock.advance(5000);
  await expect.poll(getForecast).toMatchObject({ improvements: [] });

  const { days, levelForecast, turbineCapacityM3s } = await getForecast();
  expect(days.map(day => day.method)).toEqual(Array(7).fill('model'));
  expect(days[0].inflowM3s.expected / flowM3s).toBeCloseTo(1, 0);
  expect(days[0].kwh.expected / (24 * 200 * flowM3s)).toBeCloseTo(1, 1);
  expect(levelForecast[0].levelM.expected).toBe(103);
  expect(turbineCapacityM3s).toBeCloseTo(10, 1);

  async function refreshWithRain(precipMm: number) {
    source.daysByDate['2026-06-02'] = { precipMm };
    for (let step = 0; step < 120; step++) {
      server.clock.advance(30_000);
      await gateway.sendFrame(createValues(flowM3s));
    }
    return listActiveCodes();
  }
  expect(await refreshWithRain(90)).toEqual(
    expect.arrayContaining(['high_inflow_forecast', 'level_maximum_forecast']),
  );
  expect(await refreshWithRain(0)).toEqual(['heavy_rain_forecast']);
});
