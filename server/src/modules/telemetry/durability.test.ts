import { expect, test } from 'vitest';
import { openTestTelemetry, STATION_ID, STREAM_ID } from '../../../test/test-telemetry.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';

/** 11 frames that add up to 20 kWh. */
const createTenMinutes = ({ createFrames }) =>
  createFrames('2026-06-01T11:50Z', '2026-06-01T12:00Z', MINUTE_MS, elapsedMs => ({
    energyKwh: (2 * elapsedMs) / MINUTE_MS,
  }));

function getProgress({ store }, stationId = STATION_ID) {
  return {
    sequence: store.getDurableSequence(stationId, STREAM_ID),
    kwh: store.getToday(stationId).kwh,
  };
}

test('a frame is durable and counted only after the group commit', () => {
  const telemetry = openTestTelemetry();
  for (const frame of createTenMinutes(telemetry)) {
    telemetry.store.appendFrame(STATION_ID, STREAM_ID, frame);
  }
  expect(getProgress(telemetry)).toEqual({ sequence: 0, kwh: null });
  telemetry.clock.advance(200);
  expect(getProgress(telemetry)).toEqual({ sequence: 11, kwh: 20 });
});

test('a restart rebuilds the open buckets and the counter from the log', async () => {
  const telemetry = openTestTelemetry();
  const frames = createTenMinutes(telemetry);
  await telemetry.storeFrames(frames.slice(0, 5));
  telemetry.restart();
  await telemetry.storeFrames(frames);
  expect(telemetry.countRows('rollups')).toBe(0);
  expect(getProgress(telemetry)).toEqual({ sequence: 11, kwh: 20 });
});

test('a replay skips compacted records that another station keeps in the log', async () => {
  const telemetry = openTestTelemetry();
  const frames = createTenMinutes(telemetry);
  telemetry.addStation('other');
  await telemetry.storeFrames(frames.slice(0, 5));
  telemetry.clock.advance(3 * MINUTE_MS);
  await telemetry.storeFrames(frames, 'other');
  await telemetry.storeFrames(frames.slice(5));
  telemetry.clock.advance(3 * MINUTE_MS);
  expect(telemetry.countRows('frame_log')).toBe(2);
  telemetry.restart();
  expect([getProgress(telemetry), getProgress(telemetry, 'other')]).toEqual([
    { sequence: 11, kwh: 20 },
    { sequence: 11, kwh: 20 },
  ]);
});

test('frames that follow an emptied log survive a restart', async () => {
  const telemetry = openTestTelemetry();
  const frames = createTenMinutes(telemetry);
  await telemetry.storeFrames(frames.slice(0, 5));
  telemetry.clock.advance(6 * MINUTE_MS);
  expect(telemetry.countRows('frame_log')).toBe(0);
  await telemetry.storeFrames(frames.slice(5));
  telemetry.restart();
  expect(getProgress(telemetry)).toEqual({ sequence: 11, kwh: 20 });
});

test('a new stream starts at sequence 0 and continues the counter', async () => {
  const telemetry = openTestTelemetry();
  await telemetry.storeFrames(createTenMinutes(telemetry));
  expect(telemetry.store.getLastSequence(STATION_ID, 'new')).toBe(0);
  const frame = telemetry.createFrame('2026-06-01T12:01Z', { energyKwh: 22 }, { sequence: 1 });
  telemetry.store.appendFrame(STATION_ID, 'new', frame);
  telemetry.restart();
  expect(telemetry.store.getDurableSequence(STATION_ID, 'new')).toBe(1);
  expect(telemetry.store.getToday(STATION_ID).kwh).toBe(22);
});

test('a failed commit makes nothing durable, and is retried', async () => {
  const telemetry = openTestTelemetry();
  const endFailure = telemetry.failInserts('frame_log');
  await expect(telemetry.storeFrames(createTenMinutes(telemetry))).rejects.toThrow('disk full');
  telemetry.clock.advance(5 * SECOND_MS);
  expect(getProgress(telemetry)).toEqual({ sequence: 0, kwh: null });
  endFailure();
  telemetry.clock.advance(SECOND_MS);
  expect(getProgress(telemetry)).toEqual({ sequence: 11, kwh: 20 });
});

test('a long queue is committed although no timer fires', () => {
  const { store, clock, createFrame } = openTestTelemetry();
  const frame = createFrame(clock.now(), { kw: 1 });
  for (; frame.sequence < 20_000; frame.sequence++) store.appendFrame(STATION_ID, STREAM_ID, frame);
  expect(store.getDurableSequence(STATION_ID, STREAM_ID)).toBeGreaterThan(10_000);
});

test('the queue is bounded while commits fail', async () => {
  const { store, clock, createFrame, failInserts, storeFrames } = openTestTelemetry();
  const endFailure = failInserts('frame_log');
  await expect(storeFrames([createFrame(clock.now(), { kw: 1 })])).rejects.toThrow('disk full');
  const frame = createFrame(clock.now(), { kw: 1 });
  expect(() => {
    for (; frame.sequence < 1e6; frame.sequence++) store.appendFrame(STATION_ID, STREAM_ID, frame);
  }).toThrow('queue is full');
  expect(store.getLastSequence(STATION_ID, STREAM_ID)).toBe(frame.sequence - 1);
  endFailure();
});

test('a failed compaction loses nothing, and is retried', async () => {
  const telemetry = openTestTelemetry();
  await telemetry.storeFrames(createTenMinutes(telemetry));
  const endFailure = telemetry.failInserts('rollups');
  telemetry.clock.advance(6 * MINUTE_MS);
  expect([telemetry.countRows('raw_chunks'), getProgress(telemetry).kwh]).toEqual([0, 20]);
  endFailure();
  telemetry.clock.advance(MINUTE_MS);
  expect([telemetry.countRows('raw_chunks'), getProgress(telemetry).kwh]).toEqual([1, 20]);
});

test('stations that fall due together are compacted in batches', async () => {
  const telemetry = openTestTelemetry();
  const frame = telemetry.createFrame(telemetry.clock.now(), { kw: 1 });
  for (let index = 0; index < 60; index++) {
    telemetry.addStation(`station-${index}`);
    await telemetry.storeFrames([frame], `station-${index}`);
  }
  telemetry.clock.advance(5 * MINUTE_MS);
  expect(telemetry.countRows('raw_chunks')).toBe(10);
  telemetry.clock.advance(SECOND_MS);
  expect([telemetry.countRows('raw_chunks'), telemetry.countRows('frame_log')]).toEqual([60, 0]);
});

test('raw values are kept 3 days, buckets 35 days and days without limit', async () => {
  const telemetry = openTestTelemetry();
  const countExpiringRows = () =>
    ['raw_chunks', "rollups WHERE resolution = '5m'"].map(telemetry.countRows);
  await telemetry.storeFrames(createTenMinutes(telemetry));
  telemetry.clock.advance(2.9 * DAY_MS);
  expect(countExpiringRows()).toEqual([1, 4]);
  telemetry.clock.advance(31 * DAY_MS);
  expect(countExpiringRows()).toEqual([0, 4]);
  telemetry.clock.advance(2 * DAY_MS);
  expect(countExpiringRows()).toEqual([0, 0]);
  expect(telemetry.getDay('2026-06-01').kwh).toBe(20);
});

test("deleting a station purges its rows and no other station's", async () => {
  const telemetry = openTestTelemetry();
  const frames = telemetry.createFrames('2026-05-29', '2026-06-01', 5 * MINUTE_MS, () => ({
    kw: 100,
  }));
  telemetry.addStation('other');
  await telemetry.storeFrames(frames, 'other');
  const otherRowCount = telemetry.countRows('rollups');
  await telemetry.storeFrames(frames);
  telemetry.store.deleteStation(STATION_ID);
  telemetry.store.deleteStation(STATION_ID);
  telemetry.clock.advance(2 * MINUTE_MS);
  expect(['sources', 'rollups'].map(telemetry.countRows)).toEqual([1, otherRowCount]);
});
