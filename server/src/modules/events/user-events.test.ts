import { describe, expect, it } from 'vitest';
import { setUpAlarms } from '../../../test/alarm-fixture.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { DAY_MS } from '../../time/durations.js';
import { stations } from '../stations/tables.js';
import { getReadingsAround } from './readings-around.js';

async function setUpActiveAlarm() {
  const fixture = await setUpAlarms();
  await fixture.postRule();
  for (const tempC of [60, 75]) await fixture.sendTemperature(tempC);
  const [event] = await fixture.listEvents();
  return { ...fixture, eventPath: `/events/${event.id}` };
}

describe('event routes', () => {
  it("lists and counts the events of all the user's stations, and no others", async () => {
    const { server, operator } = await setUpActiveAlarm();
    await (await createTestStation(server, { operator })).gateway.sendFrame({ levelM: 104.8 });
    await (await createTestStation(server)).gateway.sendFrame({ levelM: 105 });
    expect((await operator.get('/events')).body.items).toHaveLength(2);
    expect((await operator.get('/alarm-summary')).body).toEqual({
      stationCount: 2,
      criticalCount: 1,
      warningCount: 1,
      infoCount: 0,
    });
  });

  it('names who acknowledged an alarm', async () => {
    const { operator, eventPath } = await setUpActiveAlarm();
    expect((await operator.post(`${eventPath}/acknowledgement`)).body).toMatchObject({
      active: true,
      ackByName: operator.user.displayName,
    });
  });

  it('lets a dispatcher read an event, but not acknowledge it', async () => {
    const { server, eventPath } = await setUpActiveAlarm();
    const dispatcher = server.signInDispatcher();
    server.context.database
      .update(stations)
      .set({ serviceOrganizationId: dispatcher.user.orgId })
      .run();
    expect((await dispatcher.get(eventPath)).status).toBe(200);
    expect((await dispatcher.post(`${eventPath}/acknowledgement`)).status).toBe(403);
  });

  it('answers 404 to another operator', async () => {
    const { server, station, eventPath } = await setUpActiveAlarm();
    const otherOperator = server.signInOperator();
    for (const path of [
      eventPath,
      `${eventPath}/readings`,
      `/alarm-summary?stationId=${station.id}`,
    ]) {
      expect((await otherOperator.get(path)).status).toBe(404);
    }
  });

  it('returns the readings around an event', async () => {
    const { server, operator, eventPath } = await setUpActiveAlarm();
    await server.context.telemetry.flush();
    const { series } = (await operator.get(`${eventPath}/readings`)).body;
    expect(series).toContainEqual(
      expect.objectContaining({ unitName: 'Unit 1', values: [60, 75] }),
    );
    expect(series).toContainEqual({
      metric: 'kw',
      unitId: null,
      unitName: null,
      values: [400, 400],
    });
  });
});

describe('getReadingsAround', () => {
  it('returns means for a time whose raw values are not kept', async () => {
    const { server, station, sendPastTemperatures } = await setUpAlarms();
    const ageS = (10 * DAY_MS) / 1000;
    await sendPastTemperatures([
      [ageS, 60],
      [ageS - 60, 70],
      [0, 20],
    ]);
    const readings = getReadingsAround(
      server.context,
      station.id,
      server.clock.now() - 10 * DAY_MS,
    );
    expect(readings).toMatchObject({ maxGapS: 300 });
    expect(readings.series[0].values).toEqual([65]);
  });
});
