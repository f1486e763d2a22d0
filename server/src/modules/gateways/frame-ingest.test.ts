import { describe, expect, it, vi } from 'vitest';
import {
  claimTestGateway,
  connectTestGateway,
  createTestStation,
  createUnitFrame,
  TEST_UNITS,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations.js';

const TODAY = '2026-06-01';

async function setUp(options = {}) {
  const server = await startTestServer();
  const testStation = await createTestStation(server, { units: [TEST_UNITS[0]], ...options });
  const { operator, station } = testStation;
  return {
    server,
    ...testStation,
    now: server.clock.now(),
    getStoredTimes: () => getStoredTimes(server, station.id),
    fetchEvents: async () => (await operator.get(`/stations/${station.id}/events`)).body.items,
    fetchDay: async date =>
      (await operator.get(`/stations/${station.id}/daily-generation?from=${date}&to=${date}`)).body
        .items[0],
  };
}

async function getStoredTimes({ context, clock }, stationId) {
  await context.telemetry.flush();
  const now = clock.now();
  return context.telemetry
    .getRawSamples(stationId, now - 2 * DAY_MS, now + DAY_MS)
    .map(({ ts }) => ts);
}

/** One frame a minute at 100 kW, from `start` to `end` inclusive. */
function createSteadyFrames(gateway, start, end) {
  return Array.from({ length: (end - start) / MINUTE_MS + 1 }, (_, index) =>
    gateway.createFrame({
      ts: start + index * MINUTE_MS,
      units: [
        createUnitFrame('u1', { state: 'running', kw: 100, energyKwh: 5000 + (index * 100) / 60 }),
      ],
    }),
  );
}

describe('delivery', () => {
  it('covers live frames with one cumulative ack within 60 s', async () => {
    const { server, gateway } = await setUp();
    for (let index = 0; index < 4; index++) {
      await gateway.sendFrame();
      server.clock.advance(5000);
    }
    await gateway.flush();
    server.clock.advance(40_000);
    await gateway.flush();
    expect(gateway.getUnreadMessages('telemetry.ack')).toMatchObject([{ sequence: 4 }]);
  });

  it('acks no frame whose commit has failed', async () => {
    const { server, gateway } = await setUp();
    vi.spyOn(server.context.logger, 'error').mockImplementation(() => {});
    vi.spyOn(server.context.telemetry, 'flush').mockRejectedValue(new Error('Disk full'));
    await gateway.send({ type: 'telemetry.backfill', frames: [gateway.createFrame()] });
    await gateway.closeCode;
    expect(gateway.getUnreadMessages('telemetry.ack')).toEqual([]);
  });

  it('resumes a known stream after a restart, and starts a new one at 0', async () => {
    const { server, gateway } = await setUp();
    await gateway.sendBackfill([gateway.createFrame({ sequence: 42 })]);
    await server.restart();
    expect((await connectTestGateway(server, gateway.options)).accepted.lastSequence).toBe(42);
    expect(
      (await connectTestGateway(server, { ...gateway.options, streamId: 'new' })).accepted
        .lastSequence,
    ).toBe(0);
  });

  it('ignores a live frame at or below the last sequence', async () => {
    const { server, gateway, now, fetchStation, getStoredTimes } = await setUp();
    await gateway.sendFrame({ sequence: 7, levelM: 103 });
    server.clock.advance(5000);
    await gateway.sendFrame({ sequence: 7, levelM: 101 });
    expect((await fetchStation()).levelM).toBe(103);
    expect(await getStoredTimes()).toEqual([now]);
  });

  it('shows a frame without a sequence and does not store it', async () => {
    const { gateway, fetchStation, getStoredTimes } = await setUp();
    await gateway.sendFrame({ sequence: undefined, levelM: 103 });
    expect((await fetchStation()).levelM).toBe(103);
    expect(await getStoredTimes()).toEqual([]);
  });

  it('acks and does not store frames while unclaimed', async () => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server);
    expect((await gateway.sendBackfill([gateway.createFrame()])).sequence).toBe(1);
    await gateway.sendFrame();
    const { station } = await claimTestGateway(server, gateway);
    server.clock.advance(60_000);
    expect((await gateway.readMessage('telemetry.ack')).sequence).toBe(2);
    expect(await getStoredTimes(server, station.id)).toEqual([]);
  });

  it('makes implausible measurements null and keeps the rest of the frame', async () => {
    const { gateway, fetchStation } = await setUp({
      storage: { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 100 },
    });
    await gateway.sendFrame({
      units: [createUnitFrame('u1', { state: 'running', kw: 65_535, tempC: 'hot', flowM3s: 2 })],
      levelM: 1e9,
      storage: { socPct: 78, powerKw: -32_768, state: 'idle' },
    });
    expect(await fetchStation()).toMatchObject({
      levelM: null,
      totalKw: null,
      units: [{ state: 'running', kw: null, tempC: null, flowM3s: 2 }],
      storage: { socPct: 78, powerKw: null },
    });
  });
});

describe('backfill', () => {
  it('counts two hours at 100 kW once when they are backfilled twice', async () => {
    const { server, gateway, now, fetchDay, fetchEvents } = await setUp();
    const frames = createSteadyFrames(gateway, now - 2 * HOUR_MS, now);
    expect((await gateway.sendBackfill(frames)).sequence).toBe(121);
    const newConnection = await connectTestGateway(server, gateway.options);
    expect((await newConnection.sendBackfill(frames)).sequence).toBe(121);
    expect((await fetchDay(TODAY)).kwh).toBeCloseTo(200, 2);
    expect(await fetchEvents()).toEqual([]);
  });

  it('excludes a unit for a fault in the stored part of a message that fails', async () => {
    const { server, gateway, fetchStation } = await setUp();
    const { logger, telemetry } = server.context;
    const { appendFrame } = telemetry;
    vi.spyOn(logger, 'error').mockImplementation(() => {});
    vi.spyOn(telemetry, 'appendFrame')
      .mockImplementationOnce(appendFrame)
      .mockImplementationOnce(() => {
        throw new Error('Disk full');
      });
    const faultFrame = gateway.createFrame({ units: [createUnitFrame('u1', { state: 'fault' })] });
    const frames = [faultFrame, gateway.createFrame()];
    await gateway.send({ type: 'telemetry.backfill', frames });

    await (await connectTestGateway(server, gateway.options)).sendBackfill(frames);

    expect((await fetchStation()).units[0].exclusion?.reason).toBe('fault');
  });

  it('acks a message without frames', async () => {
    const { gateway } = await setUp();
    await gateway.sendFrame();
    expect((await gateway.sendBackfill([])).sequence).toBe(1);
  });

  it('never changes live values', async () => {
    const { gateway, now, fetchStation } = await setUp();
    await gateway.sendFrame({ sequence: undefined, levelM: 103 });
    await gateway.sendBackfill(createSteadyFrames(gateway, now - HOUR_MS, now));
    expect(await fetchStation()).toMatchObject({ levelM: 103, totalKw: 0 });
  });

  it('stores frames from long before the station was created', async () => {
    const { gateway, now, fetchDay } = await setUp();
    const start = now - 365 * DAY_MS;
    await gateway.sendBackfill(createSteadyFrames(gateway, start, start + HOUR_MS));
    expect((await fetchDay('2025-06-01')).kwh).toBeCloseTo(100, 2);
  });

  it('skips future, too old and out-of-order frames, acks them and warns once', async () => {
    const { gateway, now, getStoredTimes, fetchEvents } = await setUp();
    const offsetsMs = [-401 * DAY_MS, -2 * HOUR_MS, -3 * HOUR_MS, -HOUR_MS, HOUR_MS];
    const ack = await gateway.sendBackfill(
      offsetsMs.map(offsetMs => gateway.createFrame({ ts: now + offsetMs })),
    );
    expect(ack.sequence).toBe(5);
    expect(await getStoredTimes()).toEqual([now - 2 * HOUR_MS, now - HOUR_MS]);
    expect(await fetchEvents()).toMatchObject([{ code: 'gateway_clock_error' }]);
  });

  it.each([
    [false, true],
    [true, false],
  ])(
    'with a skipped frame: %s, the day is complete: %s',
    async (hasSkippedFrame, expectedComplete) => {
      const { gateway, fetchDay } = await setUp();
      const dayStart = Date.parse('2026-05-31T00:00+08:00');
      const frames = createSteadyFrames(
        gateway,
        dayStart - MINUTE_MS,
        dayStart + DAY_MS + MINUTE_MS,
      );
      if (hasSkippedFrame) frames[700].ts -= HOUR_MS;
      while (frames.length > 0) await gateway.sendBackfill(frames.splice(0, 500));
      expect((await fetchDay('2026-05-31')).complete).toBe(expectedComplete);
    },
  );
});

describe('clocks', () => {
  it.each(['1970-01-01', '2036-06-01'])(
    'stores live frames dated %s at their receive time, with one warning',
    async date => {
      const { server, gateway, now, fetchStation, getStoredTimes, fetchEvents } = await setUp();
      await gateway.sendFrame({ ts: Date.parse(date) });
      await gateway.sendFrame({ ts: Date.parse(date), sequence: undefined });
      await server.restart(5000);
      const newConnection = await connectTestGateway(server, gateway.options);
      await newConnection.sendFrame({ ts: Date.parse(date) + 5000, levelM: 103 });
      expect(await getStoredTimes()).toEqual([now, now + 5000]);
      expect((await fetchStation()).levelM).toBe(103);
      expect(await fetchEvents()).toMatchObject([
        { code: 'gateway_clock_error', level: 'warning' },
      ]);
    },
  );

  it('stores a live frame dated before the previous one at its receive time', async () => {
    const { server, gateway, now, getStoredTimes } = await setUp();
    await gateway.sendFrame();
    server.clock.advance(5000);
    await gateway.sendFrame({ ts: now - 10_000 });
    expect(await getStoredTimes()).toEqual([now, now + 5000]);
  });

  it('treats a delayed live frame as backfill', async () => {
    const { gateway, now, fetchStation, getStoredTimes, fetchEvents } = await setUp();
    await gateway.sendFrame({ ts: now - 10 * MINUTE_MS, levelM: 103 });
    expect(await getStoredTimes()).toEqual([now - 10 * MINUTE_MS]);
    expect((await fetchStation()).levelM).toBeNull();
    expect(await fetchEvents()).toEqual([]);
  });

  it('clears the warning once the clock has been right for an hour', async () => {
    const { server, gateway, fetchEvents } = await setUp();
    const fetchClockWarnings = async () =>
      (await fetchEvents()).filter(event => event.code === 'gateway_clock_error');
    await gateway.sendFrame({ ts: 0 });
    server.clock.advance(HOUR_MS - 1);
    await gateway.sendFrame();
    expect(await fetchClockWarnings()).toMatchObject([{ active: true }]);
    server.clock.advance(1);
    await gateway.sendFrame();
    expect(await fetchClockWarnings()).toMatchObject([{ active: false }]);
  });
});
