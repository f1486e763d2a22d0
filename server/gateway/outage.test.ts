import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/time/durations.js';
import { startGatewayHarness } from '../test/gateway-harness.js';

/** Connects and acknowledges each backfill message. Returns the frames. */
function receiveBackfill(harness, lastSequence = 0) {
  harness.connect(lastSequence);
  const listFrames = () => harness.listMessages('telemetry.backfill').flatMap(each => each.frames);
  while (!harness.getProgram().gateway.isLive()) harness.ackFrames(listFrames().at(-1).sequence);
  return listFrames();
}

const listIntervals = frames => frames.slice(1).map((frame, index) => frame.ts - frames[index].ts);

test('a week without a link, with a restart each day, loses nothing and repeats no command', async () => {
  const harness = await startGatewayHarness({ pollIntervalMs: MINUTE_MS });
  const startTime = harness.clock.now();
  harness.connect();
  const commandId = harness.sendCommand({ valuePct: 50 });
  harness.dropLink();
  for (let day = 0; day < 7; day++) {
    harness.plant.applySwitches({ units: { u2: { tripped: day % 2 === 1 } } });
    await harness.advanceSeconds(DAY_MS / 1000);
    await harness.restart();
  }

  const frames = receiveBackfill(harness);
  expect([frames[0].ts, frames.at(-1).ts]).toEqual([startTime, startTime + 7 * DAY_MS]);
  expect(Math.max(...listIntervals(frames))).toBe(MINUTE_MS);
  const energyKwh = frames.at(-1).units[0].energyKwh - frames[0].units[0].energyKwh;
  expect(energyKwh).toBeCloseTo(250 * 7 * 24, -1);
  const events = harness.listMessages('device.event');
  expect(events.map(event => event.active)).toEqual([true, false, true, false, true, false]);
  expect(harness.findResult(commandId).status).toBe('done');
  harness.sendCommand({ commandId });
  expect(harness.startUnitSpy).toHaveBeenCalledTimes(1);
}, 240_000);

test('corrects the drift of an outage at once, and keeps the frames in order', async () => {
  const harness = await startGatewayHarness({ pollIntervalMs: MINUTE_MS, driftRate: 0.005 });
  harness.connect();
  harness.dropLink();
  await harness.advanceSeconds((3 * HOUR_MS) / 1000);
  const frames = receiveBackfill(harness);
  expect(Math.abs(frames.at(-1).ts - harness.clock.now())).toBeLessThan(10);
  expect(Math.min(...listIntervals(frames))).toBeGreaterThan(0);
  expect(harness.findResult(harness.sendCommand())).toBeUndefined();
});

test('corrects the frames of a run that restarted before its first contact', async () => {
  const harness = await startGatewayHarness({ wallClockErrorMs: -1e12 });
  const startTime = harness.clock.now();
  await harness.advanceSeconds(6);
  await harness.restart();
  expect(receiveBackfill(harness).map(frame => frame.ts - startTime)).toEqual([0, 5000, 6000]);
});

test('keeps frames in order across two reboots that lose the date', async () => {
  const harness = await startGatewayHarness();
  harness.connect();
  for (let rebootCount = 0; rebootCount < 2; rebootCount++) {
    await harness.advanceSeconds(5);
    await harness.restart({ downtimeMs: MINUTE_MS, wallClockErrorMs: -1e12 });
  }
  const frames = receiveBackfill(harness);
  expect(frames).toHaveLength(5);
  expect(Math.min(...listIntervals(frames))).toBeGreaterThanOrEqual(0);
  expect(frames.at(-1).ts).toBe(harness.clock.now());
});

test('does not clear a condition that cannot be read', async () => {
  const harness = await startGatewayHarness();
  harness.plant.applySwitches({ units: { u1: { tripped: true } } });
  await harness.advanceSeconds(1);
  harness.plant.driver.readSample = () => Promise.reject(new Error('No response'));
  await harness.advanceSeconds(2);
  harness.connect();
  expect(harness.listMessages('device.event')).toMatchObject([{ active: true }]);
});
