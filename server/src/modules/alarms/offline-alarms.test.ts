import { describe, expect, it } from 'vitest';
import { setUpAlarms } from '../../../test/alarm-fixture.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { MINUTE_MS } from '../../time/durations.js';
import { createOutageCounter } from './fleet-outage.js';

describe('offline alarms', () => {
  it('warns at 5 minutes, turns critical at 15 and clears on the next frame', async () => {
    const { server, sendFrame, reconnect, listEvents } = await setUpAlarms();
    await sendFrame();
    server.clock.advance(5 * MINUTE_MS - 1);
    expect(await listEvents()).toEqual([]);
    server.clock.advance(1);
    expect(await listEvents()).toMatchObject([{ code: 'station_offline', level: 'warning' }]);
    server.clock.advance(10 * MINUTE_MS);
    expect(await listEvents()).toMatchObject([
      { level: 'critical', active: true, parameters: { fleetWide: false } },
      { level: 'warning', active: false },
    ]);
    await reconnect();
    await sendFrame();
    expect(await listEvents()).toMatchObject([{ active: false }, { active: false }]);
  });

  it('clears the alarm later when the first write fails', async () => {
    const { server, sendFrame, listEvents } = await setUpAlarms();
    server.clock.advance(5 * MINUTE_MS);
    server.context.logger.level = 'silent';
    server.context.database.$client.pragma('query_only = ON');
    await sendFrame();
    server.context.database.$client.pragma('query_only = OFF');
    await sendFrame({}, 60);
    expect(await listEvents()).toMatchObject([{ code: 'station_offline', active: false }]);
  });

  it('restarts the timers with the server', async () => {
    const { server, sendFrame, listEvents } = await setUpAlarms();
    await sendFrame();
    await server.restart(60 * MINUTE_MS);
    server.clock.advance(5 * MINUTE_MS - 1);
    expect(await listEvents()).toEqual([]);
    server.clock.advance(1);
    expect(await listEvents()).toHaveLength(1);
  });

  it.each([6, 16])('repeats no stage after a restart at minute %d', async minuteCount => {
    const { server, sendFrame, listEvents } = await setUpAlarms();
    await sendFrame();
    server.clock.advance(minuteCount * MINUTE_MS);
    await server.restart();
    server.clock.advance(20 * MINUTE_MS);
    expect(await listEvents()).toMatchObject([
      { level: 'critical', active: true },
      { level: 'warning', active: false },
    ]);
  });

  it('flags the alarms of a fleet that drops together', async () => {
    const { server, sendFrame, listEvents } = await setUpAlarms();
    for (let index = 1; index < 20; index++) await createTestStation(server);
    await sendFrame();
    server.clock.advance(15 * MINUTE_MS);
    expect((await listEvents())[0]).toMatchObject({
      level: 'critical',
      parameters: { fleetWide: true },
    });
  });
});

describe('createOutageCounter', () => {
  it.each([
    { outageCount: 11, fleetSize: 20, intervalMs: 1000, isFleetWide: true },
    { outageCount: 10, fleetSize: 20, intervalMs: 1000, isFleetWide: false },
    { outageCount: 19, fleetSize: 19, intervalMs: 1000, isFleetWide: false },
    { outageCount: 20, fleetSize: 20, intervalMs: 10 * MINUTE_MS, isFleetWide: false },
  ])('classifies %j', ({ outageCount, fleetSize, intervalMs, isFleetWide }) => {
    const counter = createOutageCounter();
    for (let index = 0; index < outageCount; index++) counter.add(index * intervalMs);
    expect(counter.isFleetWide(0, fleetSize)).toBe(isFleetWide);
  });
});
