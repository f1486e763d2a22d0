import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { createTestStation } from '../../test/test-gateway.js';
import { startTestServer } from '../../test/test-server.js';
import { createHttpWeatherSource } from './http-weather-source.js';

const API_KEY = 'secret-key-123';
const REQUEST = {
  lat: 47.58,
  lon: 11.27,
  timeZone: 'Europe/Berlin',
  pastDayCount: 400,
  forecastDayCount: 7,
};
const REPLY = { daily: { time: ['2026-10-23'], precipitation_sum: [3] } };

async function startSource(handleRequest, timeoutMs?: number) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const url = `http://127.0.0.1:${server.address().port}/v1/forecast?apikey=${API_KEY}`;
  return createHttpWeatherSource(url, timeoutMs);
}

const replyWith = body => (_, response) => response.end(JSON.stringify(body));
const fetchReport = source => source.fetchReport(REQUEST, new AbortController().signal);

test('keeps the API key and limits past_days to what the format allows', async () => {
  let query;
  const source = await startSource((request, response) => {
    query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    response.end(JSON.stringify(REPLY));
  });
  await fetchReport(source);
  expect(query).toMatchObject({
    apikey: API_KEY,
    latitude: '47.58',
    longitude: '11.27',
    timezone: 'Europe/Berlin',
    forecast_days: '7',
    past_days: '92',
  });
});

test('converts imperial units and reads the old field names', async () => {
  const source = await startSource(
    replyWith({
      current_weather: { temperature: 50, weathercode: 3 },
      daily_units: { temperature_2m_max: '°F', precipitation_sum: 'inch' },
      daily: {
        time: ['2026-10-23'],
        temperature_2m_max: [68],
        precipitation_sum: [2],
        weathercode: [65],
      },
    }),
  );
  expect(await fetchReport(source)).toEqual({
    current: { tempC: 10, weatherCode: 3 },
    days: [
      {
        date: '2026-10-23',
        tempMax: 20,
        tempMin: null,
        precipMm: 50.8,
        precipProb: null,
        weatherCode: 65,
      },
    ],
  });
});

test.each([
  ['no daily values', { error: true }, 'malformed'],
  ['only dates', { daily: { time: ['2026-10-23'] } }, 'no known variable'],
  ['a short array', { daily: { ...REPLY.daily, temperature_2m_max: [] } }, 'differ in length'],
  ['a text value', { daily: { ...REPLY.daily, precipitation_sum: ['3'] } }, 'malformed'],
  ['an unknown unit', { ...REPLY, daily_units: { precipitation_sum: 'ft' } }, 'unknown unit "ft"'],
  ['over 1 MB', { ...REPLY, padding: 'x'.repeat(2 ** 20) }, 'exceeds 1048576 bytes'],
])('rejects a reply with %s', async (_, body, message) => {
  await expect(fetchReport(await startSource(replyWith(body)))).rejects.toThrow(message);
});

test('times out when the body never ends', async () => {
  const source = await startSource((_, response) => response.write('{'), 50);
  await expect(fetchReport(source)).rejects.toThrow('timeout after 50 ms');
});

test.each([200, 400, 429])(
  'an error never holds the API key that a %d reply repeats',
  async status => {
    const source = await startSource((_, response) => response.writeHead(status).end(API_KEY));
    const error = await fetchReport(source).catch(reason => reason);
    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain(API_KEY);
  },
);

test('a Europe/Berlin forecast across the clock change has seven dates, and null rain stays null', async () => {
  const dates = [23, 24, 25, 26, 27, 28, 29].map(day => `2026-10-${day}`);
  const precipMm = [1.5, null, 0, 4, null, 0, 2];
  const weatherSource = await startSource(
    replyWith({ utc_offset_seconds: 7200, daily: { time: dates, precipitation_sum: precipMm } }),
  );
  const server = await startTestServer({ startTime: '2026-10-22T22:30:00Z', weatherSource });
  const { operator, station } = await createTestStation(server, {
    settings: { timeZone: 'Europe/Berlin' },
  });

  const { days } = (await operator.get(`/stations/${station.id}/weather`)).body;
  expect(days.map(day => day.date)).toEqual(dates);
  expect(days.map(day => day.precipMm)).toEqual(precipMm);
});
