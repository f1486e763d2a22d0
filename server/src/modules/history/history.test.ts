import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTestStation, createUnitFrame } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { stations, units } from '../stations/tables.js';

const FRAME_INTERVAL_MS = 5 * MINUTE_MS;
const sumValues = values => values.reduce((sum, value) => sum + Number(value), 0);

async function setUpStation(startTime, settings = {}) {
  const server = await startTestServer({ startTime });
  const { station, operator, fetchStation } = await createTestStation(server);
  const { database, domainEvents, telemetry } = server.context;
  const path = `/stations/${station.id}`;
  const updateRow = (table, id, changes) => {
    database.update(table).set(changes).where(eq(table.id, id)).run();
    domainEvents.emit('station.changed', { stationId: station.id });
  };
  updateRow(stations, station.id, { timeZone: 'UTC', ...settings });
  let sequence = 0;

  /** Frames every 5 minutes, both ends included. Unit 1 has 100 kW and unit 2 has 300 kW. */
  async function storeFrames(start, end, getValues = () => ({})) {
    for (let ts = Date.parse(start); ts <= new Date(end).getTime(); ts += FRAME_INTERVAL_MS) {
      const common = { state: 'running', energyKwh: null };
      telemetry.appendFrame(station.id, 'stream', {
        sequence: ++sequence,
        ts,
        units: [
          createUnitFrame('u1', { ...common, kw: 100, flowM3s: 0.5, tempC: 40, ...getValues(ts) }),
          createUnitFrame('u2', { ...common, kw: 300, flowM3s: 1.5, tempC: 60 }),
        ],
        levelM: 102,
        rainTotalMm: sequence / 12,
        spillM3s: null,
        storage: { socPct: 70, powerKw: 0, state: 'idle' },
      });
    }
    await telemetry.flush();
  }

  return {
    server,
    operator,
    path,
    fetchStation,
    storeFrames,
    unitIds: station.units.map(unit => unit.id),
    updateUnit: (index, changes) => updateRow(units, station.units[index].id, changes),
    getHistory: async query => (await operator.get(`${path}/history?${query}`)).body,
    getCsvRows: async query => parse((await operator.get(`${path}/history.csv?${query}`)).body),
  };
}

describe('history', () => {
  it.each([
    ['kwh', 9600, 24],
    ['kw', 400, 288],
    ['flow', 2, 288],
    ['temp', 50, 288],
    ['level', 102, 288],
    ['rain_mm', 24, 24],
    ['soc', 70, 288],
  ])('summarizes a day of %s', async (metric, expectedValue, expectedCount) => {
    const { storeFrames, getHistory } = await setUpStation('2026-06-03T00:00:00Z');
    await storeFrames('2026-06-01T00:00:00Z', '2026-06-02T00:00:00Z');
    const { series, times } = await getHistory(`metric=${metric}&range=day&date=2026-06-01`);
    expect(series.value).toBeCloseTo(expectedValue);
    expect(times).toHaveLength(expectedCount);
  });

  it.each([
    ['week', '2024-02-26', '2024-03-03', 7],
    ['month', '2024-02-01', '2024-02-29', 29],
    ['year', '2024-01-01', '2024-12-31', 366],
  ])('has null for each day of an empty %s', async (range, from, to, dayCount) => {
    const { getHistory } = await setUpStation('2026-06-03T00:00:00Z');
    const history = await getHistory(`metric=kwh&range=${range}&date=2024-02-29`);
    expect(history).toMatchObject({ from, to, totals: { kwh: null } });
    expect(history.series.values).toEqual(Array(dayCount).fill(null));
    expect([history.times[0], history.times.at(-1)]).toEqual([from, to]);
  });

  it.each([
    ['Europe/Berlin', '2026-03-29', 23, '2026-03-29T03:00:00+02:00'],
    ['Europe/Berlin', '2026-10-25', 25, '2026-10-25T02:00:00+02:00'],
    ['Asia/Kathmandu', '2026-06-01', 24, '2026-06-01T02:00:00+05:45'],
    ['America/St_Johns', '2026-06-01', 24, '2026-06-01T02:00:00-02:30'],
  ])('in %s, %s has %i hours', async (timeZone, date, hourCount, thirdTime) => {
    const { storeFrames, getHistory } = await setUpStation('2026-11-01T00:00:00Z', { timeZone });
    const midnight = Date.parse(date);
    await storeFrames(new Date(midnight - 7 * HOUR_MS).toISOString(), midnight + 30 * HOUR_MS);
    const history = await getHistory(`metric=kwh&range=day&date=${date}`);
    expect(history.series.values).toEqual(Array(hourCount).fill(400));
    expect(history.times[2]).toBe(thirdTime);
    expect(history.incompleteDates).toEqual([]);
  });

  it.each([
    ['UTC', 'Asia/Shanghai'],
    ['Asia/Shanghai', 'UTC'],
    ['America/Los_Angeles', 'Asia/Kathmandu'],
  ])('hours add up to each day around a change from %s to %s', async (timeZone, newTimeZone) => {
    const station = await setUpStation('2026-06-05T00:00:00Z', { timeZone });
    const getValues = ts => ({ kw: (ts / FRAME_INTERVAL_MS) % 500 });
    await station.storeFrames('2026-06-01T03:00:00Z', '2026-06-02T18:20:00Z', getValues);
    await station.operator.patch(station.path, { timeZone: newTimeZone });
    await station.storeFrames('2026-06-02T18:25:00Z', '2026-06-04T12:00:00Z', getValues);

    for (const date of ['2026-06-01', '2026-06-02', '2026-06-03', '2026-06-04']) {
      const query = `metric=kwh&range=day&date=${date}`;
      const { series, totals, times } = await station.getHistory(query);
      const csvValues = (await station.getCsvRows(query)).slice(1).flatMap(row => row.slice(1, 3));
      expect(sumValues(series.values)).toBeCloseTo(totals.kwh, 2);
      expect(sumValues(csvValues)).toBeCloseTo(totals.kwh, 2);
      expect(times.filter(time => !time.startsWith(date))).toEqual([]);
    }
  });

  it('uses hours, with their extremes, for a day older than the 5-minute rollups', async () => {
    const { storeFrames, getHistory } = await setUpStation('2026-09-01T00:00:00Z');
    const getValues = ts => ({ kw: ts % (2 * FRAME_INTERVAL_MS) === 0 ? 0 : 200 });
    await storeFrames('2026-06-01T00:00:00Z', '2026-06-02T00:00:00Z', getValues);
    expect((await getHistory('metric=kw&range=day&date=2026-06-01')).series).toEqual({
      values: Array(24).fill(400),
      band: { min: Array(24).fill(300), max: Array(24).fill(500) },
      value: 400,
    });
  });

  it('keeps the history of a retired unit, and lists it only where it has data', async () => {
    const station = await setUpStation('2026-06-09T00:00:00Z');
    await station.storeFrames('2026-06-01T00:00:00Z', '2026-06-02T00:00:00Z');
    station.updateUnit(1, { retiredAt: 1 });
    const query = `metric=kwh&range=month&unitIds=${station.unitIds[1]}`;
    expect(await station.getHistory(query)).toMatchObject({
      units: [{ retired: true }],
      totals: { kwh: expect.closeTo(7200), runningHours: expect.closeTo(24) },
    });
    expect((await station.getHistory('metric=kwh&range=day')).availableUnits).toHaveLength(1);
  });

  it('gives water use without a head', async () => {
    const { storeFrames, getHistory } = await setUpStation('2026-06-02T00:00:00Z');
    await storeFrames('2026-06-01T00:00:00Z', '2026-06-02T00:00:00Z');
    expect((await getHistory('metric=kwh&range=week')).totals).toMatchObject({
      efficiencyPct: null,
      waterUseM3PerKwh: expect.closeTo(18),
    });
  });

  it('counts energy across a gap, marks the day and keeps the efficiency true', async () => {
    const { storeFrames, getHistory } = await setUpStation('2026-06-02T00:00:00Z', {
      netHeadM: 25,
    });
    const getValues = ts => ({ energyKwh: (100 * (ts - Date.parse('2026-06-01'))) / HOUR_MS });
    await storeFrames('2026-06-01T00:00:00Z', '2026-06-01T02:00:00Z', getValues);
    await storeFrames('2026-06-01T22:00:00Z', '2026-06-02T00:00:00Z', getValues);
    const history = await getHistory('metric=kwh&range=week');
    expect(history.units[0].totals.kwh).toBeCloseTo(2400);
    expect(history.incompleteDates).toEqual(['2026-06-01']);
    expect(history.totals.efficiencyPct).toBeCloseTo((100 * 400) / (9.81 * 2 * 25));
  });

  it.each([
    ['kwh', 400 * 34.5],
    ['kw', 400],
  ])('compares %s of a running week with the same part of the last', async (metric, value) => {
    const now = '2026-06-09T10:30:00Z';
    const { storeFrames, getHistory } = await setUpStation(now);
    await storeFrames('2026-06-01T00:00:00Z', now, ts => ({
      kw: ts > Date.parse('2026-06-03') ? 200 : 100,
    }));
    expect((await getHistory(`metric=${metric}&range=week`)).previous).toMatchObject({
      from: '2026-06-01',
      value: expect.closeTo(value),
      changePct: expect.closeTo(25),
      partial: true,
    });
  });

  it('gives no change when most of the previous period has no readings', async () => {
    const { storeFrames, getHistory } = await setUpStation('2026-07-10T00:00:00Z');
    await storeFrames('2026-05-31T00:00:00Z', '2026-06-02T00:00:00Z');
    const { previous } = await getHistory('metric=kwh&range=month&date=2026-06-01');
    expect(previous).toMatchObject({ value: null, changePct: null, partial: false });
  });

  it.each([
    ['metric=kwh&range=day&date=2026-02-30', 'date'],
    ['metric=kwh&range=day&date=0001-01-01', 'date'],
    ['metric=volts&range=day', 'metric'],
    ['metric=kwh&range=day&unitIds=other', 'unitIds'],
  ])('refuses %s', async (query, field) => {
    const { getHistory } = await setUpStation('2026-06-02T00:00:00Z');
    const problem = await getHistory(query);
    expect(problem.code).toBe('validation_failed');
    expect(JSON.stringify(problem)).toContain(`"field":"${field}"`);
  });

  it('shows the same total as the dashboard, in every range and in the CSV', async () => {
    const timeZones = ['Asia/Kathmandu', 'Europe/Berlin', 'Australia/Lord_Howe', 'America/Havana'];
    const dates = ['2026-03-08', '2026-03-29', '2026-04-05', '2026-10-04', '2026-10-25'];
    const property = fc.asyncProperty(
      fc.constantFrom(...timeZones),
      fc.constantFrom(...dates),
      fc.array(fc.option(fc.integer({ min: 0, max: 500 })), { minLength: 1, maxLength: 30 }),
      async (timeZone, date, powersKw) => {
        const now = Date.parse(date) + 10 * HOUR_MS;
        const station = await setUpStation(now, { timeZone });
        await station.storeFrames(new Date(now - 40 * HOUR_MS).toISOString(), now, ts => ({
          kw: powersKw[(ts / FRAME_INTERVAL_MS) % powersKw.length],
        }));
        const { todayKwh } = await station.fetchStation();
        expect((await station.getHistory('metric=kwh&range=day')).totals.kwh).toBeCloseTo(
          todayKwh,
          6,
        );
        for (const range of ['day', 'week', 'month', 'year']) {
          const query = `metric=kwh&range=${range}`;
          const { from, to, series, totals } = await station.getHistory(query);
          const days = await station.operator.get(
            `${station.path}/daily-generation?from=${from}&to=${to}`,
          );
          const expectedKwh = sumValues(days.body.items.map(day => day.kwh));
          const csvValues = (await station.getCsvRows(query))
            .slice(1)
            .flatMap(row => row.slice(1, -1));
          expect(totals.kwh).toBeCloseTo(expectedKwh, 6);
          expect(sumValues(series.values)).toBeCloseTo(expectedKwh);
          expect(sumValues(csvValues)).toBeCloseTo(expectedKwh);
        }
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 12 });
  });
});

describe('history CSV', () => {
  it('keeps unit names as text, after a byte-order mark', async () => {
    const station = await setUpStation('2026-06-01T01:00:00Z', { timeZone: 'Asia/Shanghai' });
    station.updateUnit(0, { name: '1号机组' });
    station.updateUnit(1, { name: '=1+1' });
    const url = `${station.server.url}${station.path}/history.csv?metric=kwh&range=week`;
    const headers = { Authorization: `Bearer ${station.operator.token}` };
    const bytes = Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
    expect(bytes.toString()).toBe(
      "\uFEFFTime,1号机组 (kWh),'=1+1 (kWh),Day complete\r\n2026-06-01T00:00:00+08:00,,,no\r\n",
    );
  });

  it('keeps the offset of the days before a change of time zone', async () => {
    const { storeFrames, operator, path, getCsvRows } = await setUpStation('2026-06-03T00:00:00Z');
    await storeFrames('2026-06-02T08:00:00Z', '2026-06-02T08:05:00Z');
    await operator.patch(path, { timeZone: 'Asia/Shanghai' });
    const rows = await getCsvRows('metric=kwh&range=month');
    expect(rows.slice(1).map(([time]) => time)).toEqual([
      '2026-06-01T00:00:00+00:00',
      '2026-06-02T00:00:00+00:00',
      '2026-06-03T00:00:00+08:00',
    ]);
  });

  it('writes a negative value as a number', async () => {
    const { storeFrames, getCsvRows } = await setUpStation('2026-06-01T00:00:00Z');
    await storeFrames('2026-06-01T00:00:00Z', '2026-06-01T00:00:00Z', () => ({ tempC: -5 }));
    expect((await getCsvRows('metric=temp&range=day'))[1].slice(1, 3)).toEqual(['-5', '60']);
  });
});
