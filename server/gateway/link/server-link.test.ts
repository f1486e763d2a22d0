import { describe, expect, test } from 'vitest';
import { startGatewayHarness } from '../../test/gateway-harness.js';
import { getReconnectDelayMs } from './reconnecting-connection.js';

const listBackfillFrames = harness =>
  harness.listMessages('telemetry.backfill').flatMap(message => message.frames);

describe('delivery', () => {
  test('sends frames after lastSequence as backfill, with unsequenced live frames until the ack', async () => {
    const harness = await startGatewayHarness();
    await harness.advanceSeconds(20);
    harness.connect(2);
    await harness.advanceSeconds(5);
    expect(listBackfillFrames(harness).map(frame => frame.sequence)).toEqual([3, 4, 5]);

    harness.ackFrames(5);
    harness.ackFrames(6);
    await harness.advanceSeconds(5);
    expect(listBackfillFrames(harness).map(frame => frame.sequence)).toEqual([3, 4, 5, 6]);
    expect(harness.listMessages('telemetry').map(frame => frame.sequence)).toEqual([
      undefined,
      undefined,
      7,
    ]);
  });

  test('keeps the link and its frames while the server repeats an old ack', async () => {
    const harness = await startGatewayHarness();
    harness.connect();
    const { connectionCount } = harness.server;

    for (let ackCount = 0; ackCount < 6; ackCount++) {
      await harness.advanceSeconds(30);
      harness.ackFrames(0);
    }

    expect(harness.server.connectionCount).toBe(connectionCount);
    expect(harness.getProgram().store.frames.listAfter(0, 1)[0].sequence).toBe(1);
  });

  test('sends a frame on a state change, before the interval ends', async () => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    harness.plant.applySwitches({ units: { u1: { tripped: true } } });
    await harness.advanceSeconds(1);
    expect(harness.listMessages('telemetry').at(-1).units[0].state).toBe('fault');
  });

  test('keeps unacknowledged frames and the stream across a restart', async () => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    const { streamId } = harness.listMessages('connection.start')[0];
    await harness.advanceSeconds(10);
    harness.ackFrames(2);
    await harness.restart();
    harness.connect(2);
    expect(harness.listMessages('connection.start')[0].streamId).toBe(streamId);
    expect(listBackfillFrames(harness).map(frame => frame.sequence)).toEqual([3, 4]);
  });

  test('picks a new stream when the server is ahead of its buffer', async () => {
    const harness = await startGatewayHarness();
    harness.connect(900);
    const { streamId } = harness.listMessages('connection.start')[0];
    harness.connect(0);
    expect(harness.listMessages('connection.start')[0].streamId).not.toBe(streamId);
    expect(listBackfillFrames(harness)).toHaveLength(1);
  });

  test('continues after a rejected range and does not send it again', async () => {
    const harness = await startGatewayHarness();
    harness.connect();
    await harness.advanceSeconds(5);
    harness.deliver({
      type: 'error',
      code: 'invalid',
      message: '',
      firstSequence: 1,
      lastSequence: 1,
    });
    expect(listBackfillFrames(harness).at(-1).sequence).toBe(2);
    harness.connect();
    expect(listBackfillFrames(harness).map(frame => frame.sequence)).toEqual([2]);
  });

  test('sends an event again after each reconnect until it is acknowledged', async () => {
    const harness = await startGatewayHarness();
    harness.plant.applySwitches({ units: { u1: { tripped: true } } });
    await harness.advanceSeconds(2);
    harness.connect();
    const [event] = harness.listMessages('device.event');
    expect(event).toMatchObject({ unitKey: 'u1', active: true });
    await harness.restart();
    harness.connect();
    expect(harness.listMessages('device.event')).toEqual([event]);

    harness.deliver({ type: 'message.ack', id: event.id });
    harness.connect();
    harness.plant.applySwitches({ units: { u1: { tripped: false } } });
    await harness.advanceSeconds(1);
    expect(harness.listMessages('device.event')).toMatchObject([
      { code: event.code, active: false },
    ]);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('No response'))],
    ['hangs', () => new Promise(() => {})],
  ])('reports null values when the read %s', async (_, readSample) => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    harness.plant.driver.readSample = readSample;
    await harness.advanceSeconds(5);
    expect(harness.listMessages('telemetry').at(-1)).toMatchObject({
      levelM: null,
      units: [{ state: null, kw: null }, { state: null }],
    });
  });
});

describe('connection', () => {
  test.each([
    [true, 0],
    [false, 1],
  ])('with pongs %s, reconnects %i times in 90 s without messages', async (isAnswering, count) => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    harness.server.isAnsweringPings = isAnswering;
    const { connectionCount } = harness.server;
    await harness.advanceSeconds(90);
    expect(harness.server.connectionCount - connectionCount).toBe(count);
  });

  test('backs off exponentially with jitter, up to 30 s', () => {
    const delays = [0, 1, 2, 2000].map(failureCount => getReconnectDelayMs(failureCount, 1));
    expect(delays).toEqual([1000, 2000, 4000, 30_000]);
    expect(getReconnectDelayMs(2, 0)).toBe(2000);
  });

  test('ignores a message that it cannot parse', async () => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    harness.server.listener.onMessage('{not json');
    harness.deliver({ type: 'future.message' });
    expect(harness.getProgram().gateway.isConnected()).toBe(true);
  });

  test('declares the same pairing window after a reconnect', async () => {
    const harness = await startGatewayHarness({ wallClockErrorMs: -1e12 });
    harness.getProgram().gateway.setPairingOpen(true);
    const expected = [{ pairingExpiresAt: harness.clock.now() + 30 * 60_000 }];
    harness.connect();
    expect(harness.listMessages('pairing.status')).toMatchObject(expected);
    await harness.advanceSeconds(3);
    harness.connect();
    expect(harness.listMessages('pairing.status')).toMatchObject(expected);
  });
});

describe('clock', () => {
  test('corrects the frames and events buffered before the first contact', async () => {
    const harness = await startGatewayHarness({ wallClockErrorMs: -1e12 });
    const startTime = harness.clock.now();
    harness.plant.applySwitches({ units: { u1: { tripped: true } } });
    await harness.advanceSeconds(6);
    harness.connect();
    expect(listBackfillFrames(harness).map(frame => frame.ts - startTime)).toEqual([0, 1000, 6000]);
    expect(harness.listMessages('device.event')[0].ts).toBe(startTime + 1000);
  });

  test('is not set back by a delayed ack', async () => {
    const harness = await startGatewayHarness();
    harness.connect(1);
    harness.deliver({
      type: 'telemetry.ack',
      sequence: 1,
      serverTime: harness.clock.now() - 40_000,
    });
    await harness.advanceSeconds(5);
    expect(harness.listMessages('telemetry').at(-1).ts).toBe(harness.clock.now());
  });
});
