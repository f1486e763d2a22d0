import { describe, expect, it } from 'vitest';
import {
  claimTestGateway,
  connectTestGateway,
  createTestStation,
  createUnitFrame,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { createLiveSnapshots } from './live-snapshots.js';

const UNIT_1 = createUnitFrame('u1', { state: 'running', kw: 470, flowM3s: 2, tempC: 58 });
const UNIT_2 = createUnitFrame('u2', { state: 'running', kw: 300 });

async function setUp() {
  const server = await startTestServer();
  const testStation = await createTestStation(server);
  await testStation.gateway.sendFrame({ units: [UNIT_1, UNIT_2], levelM: 102.41 });
  return { server, ...testStation };
}

describe('live values', () => {
  it('shows the last frame', async () => {
    const { fetchStation } = await setUp();
    expect(await fetchStation()).toMatchObject({
      online: true,
      totalKw: 770,
      levelM: 102.41,
      units: [{ state: 'running', kw: 470, flowM3s: 2, tempC: 58 }, { kw: 300 }],
    });
  });

  it('shows the frame from just before the claim', async () => {
    const server = await startTestServer();
    const gateway = await connectTestGateway(server);
    await gateway.sendFrame({ units: [UNIT_1, UNIT_2] });
    expect((await claimTestGateway(server, gateway)).station).toMatchObject({
      online: true,
      totalKw: 770,
    });
  });

  it('counts a generating unit that reports no state as running', async () => {
    const { gateway, fetchStation } = await createTestStation(await startTestServer());
    await gateway.sendFrame({
      units: [
        { key: 'u1', kw: 470 },
        { key: 'u2', kw: 0 },
      ],
    });
    expect(await fetchStation()).toMatchObject({
      totalKw: 470,
      units: [{ state: 'running' }, { state: 'offline' }],
    });
  });

  it('goes offline after 60 s of silence and keeps the last values', async () => {
    const { server, fetchStation } = await setUp();
    server.clock.advance(59_999);
    expect((await fetchStation()).online).toBe(true);
    server.clock.advance(1);
    expect(await fetchStation()).toMatchObject({
      online: false,
      lastSeenAt: '2026-06-01T04:00:00.000Z',
      totalKw: null,
      units: [{ state: 'offline', kw: 470 }, { state: 'offline' }],
    });
  });

  it('announces each change of connectivity once', async () => {
    const { server, gateway } = await setUp();
    const onlineValues = [];
    server.context.domainEvents.on('station.connectivity', ({ online }) =>
      onlineValues.push(online),
    );
    server.clock.advance(600_000);
    await gateway.sendFrame();
    await gateway.sendFrame();
    server.clock.advance(600_000);
    expect(onlineValues).toEqual([false, true, false]);
  });

  it.each([
    ['is absent', [UNIT_1]],
    ['reports only nulls', [UNIT_1, { key: 'u2', state: null, kw: null }]],
  ])('takes a unit that %s for 61 s offline and out of the total', async (_case, units) => {
    const { server, gateway, fetchStation } = await setUp();
    for (const delayMs of [30_000, 25_000, 6000]) {
      await gateway.sendFrame({ units });
      server.clock.advance(delayMs);
    }
    expect(await fetchStation()).toMatchObject({
      online: true,
      totalKw: 470,
      units: [{ state: 'running' }, { state: 'offline', updatedAt: '2026-06-01T04:00:00.000Z' }],
    });
    await gateway.sendFrame({ units: [UNIT_1, UNIT_2] });
    expect((await fetchStation()).totalKw).toBe(770);
  });

  it('keeps the last values and lastSeenAt across a restart, as offline', async () => {
    const { server, gateway, fetchStation } = await setUp();
    server.clock.advance(5000);
    await gateway.sendFrame({ units: [{ ...UNIT_1, kw: 480 }, UNIT_2] });
    await server.restart(1000);
    expect(await fetchStation()).toMatchObject({
      online: false,
      lastSeenAt: '2026-06-01T04:00:05.000Z',
      units: [{ state: 'offline', kw: 480 }, { kw: 300 }],
    });
  });

  it('saves the values every 5 minutes and not per frame, for a start after a crash', async () => {
    const { server, gateway, station } = await setUp();
    const snapshots = createLiveSnapshots(server.context.database, server.clock);
    const savedLevels = new Set();
    for (let index = 1; index <= 12; index++) {
      server.clock.advance(30_000);
      savedLevels.add(snapshots.load(station.id).levelM);
      await gateway.sendFrame({ levelM: 100 + index });
    }
    expect([...savedLevels]).toEqual([102.41, 110]);
  });
});
