import { describe, expect, test } from 'vitest';
import { openTestTelemetry, STATION_ID } from '../../../test/test-telemetry.js';
import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';

const START = Date.parse('2026-06-01T11:00Z');

describe.each([
  ['open', []],
  ['partly compacted', [0]],
  ['compacted', [0, 1]],
])('with %s buckets', (_name, compactedIndexes) => {
  async function storeTwoFrames() {
    const telemetry = openTestTelemetry();
    const frames = [
      telemetry.createFrame(
        START + 1,
        { kw: 100, flowM3s: 1, tempC: 50.3 },
        { levelM: 102.41, spillM3s: 2, rainTotalMm: 10 },
      ),
      telemetry.createFrame(
        START + MINUTE_MS + 1,
        { kw: 140, flowM3s: 3 },
        { levelM: 102.5, spillM3s: 4, rainTotalMm: 10.5 },
      ),
    ];
    for (const [index, frame] of frames.entries()) {
      await telemetry.storeFrames([frame]);
      if (compactedIndexes.includes(index)) telemetry.clock.advance(6 * MINUTE_MS);
    }
    return telemetry;
  }

  const expectedRollup = {
    totalKw: { count: 2, sum: 240, min: 100, max: 140 },
    levelM: { count: 2, sum: expect.closeTo(204.91), min: 102.41, max: 102.5 },
    socPct: null,
    kwh: 2,
    spillM3: 180,
    rainMm: 0.5,
    units: {
      'station-u1': { tempC: { count: 1, max: 50.3 }, kwh: 2, waterM3: 120, runningS: 60 },
    },
  };

  test.each(['5m', 'hour'])('the %s rollup has statistics and totals', async resolution => {
    const { store } = await storeTwoFrames();
    expect(store.getRollups(STATION_ID, resolution, START, START + HOUR_MS)).toMatchObject([
      { start: START, ...expectedRollup },
    ]);
  });

  test('the day rollup has the same values', async () => {
    const { store } = await storeTwoFrames();
    expect(store.getDayRollups(STATION_ID, '2026-01-01', '2026-12-31')).toMatchObject([
      { date: '2026-06-01', complete: false, ...expectedRollup },
    ]);
  });

  test('raw samples keep their time, decimals and nulls', async () => {
    const { store } = await storeTwoFrames();
    expect(store.getRawSamples(STATION_ID, START, START + HOUR_MS)).toMatchObject([
      { ts: START + 1, levelM: 102.41, units: { 'station-u1': { kw: 100, tempC: 50.3 } } },
      { ts: START + 60_001, socPct: null, units: { 'station-u1': { kw: 140, tempC: null } } },
    ]);
    expect(store.getRawSamples(STATION_ID, START, START + 60_001)).toHaveLength(1);
  });

  test('recent output has one mean per hour, ending with the current one', async () => {
    const { store } = await storeTwoFrames();
    expect(store.getRecentOutputKw(STATION_ID)).toEqual([...Array(22).fill(null), 120, null]);
  });

  test('a unit added later has no values in earlier rows', async () => {
    const { store, addUnit } = await storeTwoFrames();
    addUnit('u2');
    expect(store.getRollups(STATION_ID, 'hour', START, START + HOUR_MS)).toMatchObject([
      { kwh: 2, units: { 'station-u2': { kw: null, kwh: null } } },
    ]);
  });
});

test('an unknown station is refused by id', () => {
  expect(() => openTestTelemetry().store.getToday('missing')).toThrow('Station missing');
});
