import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openTestTelemetry, STATION_ID, STREAM_ID } from '../../../test/test-telemetry.js';
import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';

const getConstantPower = () => ({ kw: 100 });
const getRisingCounter = elapsedMs => ({ kw: 100, energyKwh: 5000 + (100 * elapsedMs) / HOUR_MS });
const sumKwh = items => items.reduce((total, { kwh }) => total + (kwh ?? 0), 0);

test('kW is not integrated across a gap, and the day is incomplete', async () => {
  const { createFrame, storeFrames, getDay } = openTestTelemetry({ now: '2026-06-01T08:00Z' });
  await storeFrames([
    createFrame('2026-06-01T00:00Z', { kw: 0 }),
    createFrame('2026-06-01T08:00Z', { kw: 400 }),
  ]);
  expect(getDay('2026-06-01')).toEqual({ date: '2026-06-01', kwh: 0, complete: false });
});

test.each([
  ['Asia/Shanghai', '2026-06-01T15:59:55Z', '2026-06-01T16:00:05Z'],
  ['Asia/Kathmandu', '2026-06-01T18:14:55Z', '2026-06-01T18:15:05Z'],
])('a delta across midnight in %s is split by time', async (timeZone, before, after) => {
  const { createFrame, storeFrames, getDay } = openTestTelemetry({ now: after, timeZone });
  await storeFrames([
    createFrame(before, { energyKwh: 1000 }),
    createFrame(after, { energyKwh: 1001 }),
  ]);
  expect([getDay('2026-06-01').kwh, getDay('2026-06-02').kwh]).toEqual([0.5, 0.5]);
});

test.each([
  ['2026-03-29', '2026-03-28T23:00Z', '2026-03-29T22:00Z', 2300, getConstantPower],
  ['2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z', 2500, getConstantPower],
  ['2026-10-25', '2026-10-24T22:00Z', '2026-10-25T23:00Z', 2500, getRisingCounter],
])('100 kW in Berlin on %s, from %s to %s, is %d kWh', async (date, start, end, kwh, getValues) => {
  const telemetry = openTestTelemetry({ now: '2026-12-01', timeZone: 'Europe/Berlin' });
  await telemetry.storeFrames(telemetry.createFrames(start, end, 5 * MINUTE_MS, getValues));
  expect(telemetry.getDay(date)).toEqual({ date, kwh: expect.closeTo(kwh, 6), complete: true });
});

test('two hours that are backfilled twice count once', async () => {
  const { createFrames, storeFrames, getDay } = openTestTelemetry();
  const frames = createFrames(
    '2026-06-01T08:00Z',
    '2026-06-01T10:00Z',
    MINUTE_MS,
    getConstantPower,
  );
  await storeFrames(frames);
  await storeFrames(frames);
  expect(getDay('2026-06-01').kwh).toBeCloseTo(200, 6);
});

test('a counter delta across a gap of days is split over them, and they are incomplete', async () => {
  const { store, createFrame, storeFrames } = openTestTelemetry({ now: '2026-06-03T12:00Z' });
  await storeFrames([
    createFrame('2026-06-01T12:00Z', { energyKwh: 0 }),
    createFrame('2026-06-03T12:00Z', { energyKwh: 4800 }),
  ]);
  expect(store.getDailyGeneration(STATION_ID, '2026-05-31', '2026-06-03')).toEqual([
    { date: '2026-05-31', kwh: null, complete: false },
    { date: '2026-06-01', kwh: expect.closeTo(1200), complete: false },
    { date: '2026-06-02', kwh: expect.closeTo(2400), complete: false },
    { date: '2026-06-03', kwh: expect.closeTo(1200), complete: false },
  ]);
});

async function storeCompleteMorning() {
  const telemetry = openTestTelemetry({ now: '2026-06-01T06:00Z' });
  await telemetry.storeFrames(
    telemetry.createFrames('2026-06-01T00:00Z', '2026-06-01T06:00Z', MINUTE_MS, getRisingCounter),
  );
  expect(telemetry.getDay('2026-06-01').complete).toBe(true);
  return telemetry;
}

test('today becomes incomplete when the station has been silent for over 5 minutes', async () => {
  const { clock, getDay } = await storeCompleteMorning();
  clock.advance(5 * MINUTE_MS + 1);
  expect(getDay('2026-06-01').complete).toBe(false);
});

test('a skipped frame advances the sequence and makes its day incomplete', async () => {
  const { store, createFrame, getDay } = await storeCompleteMorning();
  const frame = createFrame('2036-01-01', { energyKwh: 9000 });
  store.skipFrame(STATION_ID, STREAM_ID, frame);
  await store.flush();
  expect(store.getDurableSequence(STATION_ID, STREAM_ID)).toBe(frame.sequence);
  expect(getDay('2026-06-01')).toMatchObject({ kwh: expect.closeTo(600), complete: false });
});

test('a unit that stays absent makes the day incomplete', async () => {
  const { clock, addUnit, createFrames, storeFrames, getDay } = await storeCompleteMorning();
  addUnit('u2');
  clock.advance(10 * MINUTE_MS);
  await storeFrames(
    createFrames('2026-06-01T06:01Z', '2026-06-01T06:10Z', MINUTE_MS, elapsedMs =>
      getRisingCounter(elapsedMs + 361 * MINUTE_MS),
    ),
  );
  expect(getDay('2026-06-01').complete).toBe(false);
});

test("a station's first day is incomplete when its first frame is not at midnight", async () => {
  const { createFrames, storeFrames, getDay } = openTestTelemetry();
  await storeFrames(
    createFrames('2026-06-01T11:00Z', '2026-06-01T12:00Z', MINUTE_MS, getConstantPower),
  );
  expect(getDay('2026-06-01').complete).toBe(false);
});

test("a replacement gateway's counter is a new base, however plausible it looks", async () => {
  const { store, updateStation, createFrame, storeFrames } = await storeCompleteMorning();
  updateStation({ gatewaySerial: 'REPLACEMENT1' });
  expect(store.getDurableSequence(STATION_ID, STREAM_ID)).toBe(0);
  await storeFrames([
    createFrame('2026-06-01T07:00Z', { energyKwh: 5900 }),
    createFrame('2026-06-01T07:01Z', { energyKwh: 5902 }),
  ]);
  expect(store.getToday(STATION_ID).kwh).toBeCloseTo(602);
});

test('a changed time zone applies from then on, also after a restart', async () => {
  const telemetry = openTestTelemetry({ now: '2026-06-01T21:00Z' });
  const frames = telemetry.createFrames(
    '2026-06-01T19:00Z',
    '2026-06-01T21:00Z',
    MINUTE_MS,
    getConstantPower,
  );
  await telemetry.storeFrames(frames.slice(0, 61));
  telemetry.updateStation({ timeZone: 'Asia/Shanghai' });
  await telemetry.storeFrames(frames.slice(61));
  telemetry.restart();
  expect(telemetry.getDay('2026-06-01').kwh).toBeCloseTo(100);
  expect(telemetry.store.getToday(STATION_ID)).toEqual({
    date: '2026-06-02',
    utcOffsetMinutes: 480,
    kwh: expect.closeTo(100),
    kwhByUnitId: new Map([['station-u1', expect.closeTo(100)]]),
  });
});

test('days, hours and buckets add up to the counter, through any gaps and restarts', async () => {
  const step = fc.record({
    intervalMs: fc.oneof(fc.integer({ min: 1, max: 400_000 }), fc.nat({ max: 30 * HOUR_MS })),
    kw: fc.integer({ min: 0, max: 500 }),
    hasRestart: fc.boolean(),
  });
  const timeZones = fc.constantFrom('Europe/Berlin', 'Asia/Kathmandu', 'Australia/Lord_Howe');
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), timeZones, async (steps, timeZone) => {
      const telemetry = openTestTelemetry({ now: '2026-03-28T12:00Z', timeZone });
      const { clock, createFrame, storeFrames } = telemetry;
      let energyKwh = 0;
      await storeFrames([createFrame(clock.now(), { energyKwh })]);
      for (const { intervalMs, kw, hasRestart } of steps) {
        clock.advance(intervalMs);
        energyKwh += (kw * intervalMs) / HOUR_MS;
        await storeFrames([createFrame(clock.now(), { energyKwh })]);
        if (hasRestart) telemetry.restart();
      }
      const { store } = telemetry;
      expect([
        sumKwh(store.getDailyGeneration(STATION_ID, '2026-03-28', '2026-04-20')),
        sumKwh(store.getRollups(STATION_ID, 'hour', 0, Infinity)),
        sumKwh(store.getRollups(STATION_ID, '5m', 0, Infinity)),
      ]).toEqual(Array(3).fill(expect.closeTo(energyKwh, 6)));
    }),
    { seed: 1, numRuns: 15 },
  );
});
