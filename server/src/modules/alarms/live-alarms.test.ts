import { describe, expect, it } from 'vitest';
import {
  createTemperatureValues,
  HOT_UNIT_RULE,
  setUpAlarms,
} from '../../../test/alarm-fixture.js';
import { recordQueries } from '../../../test/query-recorder.js';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { createUnitFrame } from '../../../test/test-gateway.js';

describe('rule alarms', () => {
  it('raises one event and one push for a value that alternates around the limit', async () => {
    const { server, postRule, sendTemperature, listEvents } = await setUpAlarms();
    await postRule();
    for (let index = 0; index < 120; index++) await sendTemperature(index % 2 ? 69.9 : 70.1);
    expect(await listEvents()).toMatchObject([{ active: true, level: 'critical', source: 'rule' }]);
    expect(server.sentPushes).toHaveLength(1);
    await sendTemperature(68);
    expect(await listEvents()).toMatchObject([{ active: false }]);
  });

  it('restarts the duration when the condition is interrupted', async () => {
    const { postRule, sendTemperature, listEvents } = await setUpAlarms();
    await postRule({ durationS: 10 });
    for (const [tempC, delayS] of [
      [75, 0],
      [75, 5],
      [69, 3],
      [75, 2],
      [75, 5],
      [75, 4],
    ]) {
      await sendTemperature(tempC, delayS);
    }
    expect(await listEvents()).toEqual([]);
    await sendTemperature(75, 1);
    expect(await listEvents()).toMatchObject([{ parameters: { value: 75, threshold: 70 } }]);
  });

  it('does not count the last value of a unit that frames leave out', async () => {
    const { postRule, sendFrame, sendTemperature, listEvents } = await setUpAlarms();
    await postRule({ durationS: 10 });
    await sendTemperature(75);
    for (let index = 0; index < 4; index++) await sendFrame({ units: [createUnitFrame('u2')] });
    expect(await listEvents()).toEqual([]);
  });

  it('fires again after it has cleared', async () => {
    const { postRule, sendTemperature, listEvents } = await setUpAlarms();
    await postRule();
    for (const tempC of [75, 60, 75]) await sendTemperature(tempC);
    expect(await listEvents()).toMatchObject([{ active: true }, { active: false }]);
  });

  it('keeps one event through an outage', async () => {
    const { server, postRule, sendTemperature, reconnect, listEvents } = await setUpAlarms();
    await postRule();
    await sendTemperature(75);
    server.clock.advance(200_000);
    await reconnect();
    await sendTemperature(75);
    expect(await listEvents()).toMatchObject([{ active: true }]);
  });

  it('keeps one event and one push through a restart, and still clears it', async () => {
    const { server, postRule, sendTemperature, restartServer, listEvents } = await setUpAlarms();
    await postRule();
    await sendTemperature(75);
    await restartServer(20_000);
    for (const tempC of [69, 75]) await sendTemperature(tempC);
    expect(await listEvents()).toMatchObject([{ active: true }]);
    expect(server.sentPushes).toHaveLength(1);
    await sendTemperature(60);
    expect(await listEvents()).toMatchObject([{ active: false }]);
  });

  it('raises an alarm whose duration a restart interrupted', async () => {
    const { postRule, sendTemperature, restartServer, listEvents } = await setUpAlarms();
    await postRule({ durationS: 10 });
    await sendTemperature(75);
    await restartServer();
    for (let index = 0; index < 3; index++) await sendTemperature(75);
    expect(await listEvents()).toHaveLength(1);
  });

  it('applies a temperature rule to each unit, unless it names one', async () => {
    const { station, postRule, sendFrame, listEvents } = await setUpAlarms();
    await postRule();
    await postRule({ unitId: station.units[1].id, level: 'warning' });
    await sendFrame({ units: ['u1', 'u2'].map(key => createUnitFrame(key, { tempC: 75 })) });
    expect((await listEvents()).map(event => `${event.unitName} ${event.level}`).sort()).toEqual([
      'Unit 1 critical',
      'Unit 2 critical',
      'Unit 2 warning',
    ]);
  });

  it.each([
    ['kw', 500, 600],
    ['flow', 3, 4],
    ['level', 101, 102],
    ['soc', 40, 50],
  ])('compares a station-wide %s rule with the station value', async (metric, threshold, value) => {
    const { postRule, sendFrame, listEvents } = await setUpAlarms();
    await postRule({ metric, threshold });
    await sendFrame({
      units: ['u1', 'u2'].map(key => createUnitFrame(key, { kw: 300, flowM3s: 2 })),
      storage: { socPct: 50 },
    });
    expect(await listEvents()).toMatchObject([{ unitId: null, parameters: { value } }]);
  });

  it('compares a rain rule with the last hour, also across a restart', async () => {
    const { postRule, sendFrame, restartServer, listEvents } = await setUpAlarms();
    await postRule({ metric: 'rain_mm', threshold: 10 });
    for (const rainTotalMm of [300, 304, 308]) await sendFrame({ rainTotalMm }, 50);
    expect(await listEvents()).toEqual([]);
    await restartServer();
    for (const rainTotalMm of [308, 312]) await sendFrame({ rainTotalMm }, 50);
    expect(await listEvents()).toMatchObject([{ active: true, parameters: { value: 12 } }]);
    for (let index = 0; index < 72; index++) await sendFrame({ rainTotalMm: 312 }, 50);
    expect(await listEvents()).toMatchObject([{ active: false }]);
  });

  it('compares `kwh` with the energy of the last 24 full hours, once all are known', async () => {
    const { postRule, sendFrame, listEvents } = await setUpAlarms();
    await postRule({ metric: 'kwh', op: 'lt', threshold: 10_000 });
    const runHours = async (hourCount: number) => {
      for (let index = 0; index < hourCount * 15; index++) {
        await sendFrame(createTemperatureValues(50), 240);
      }
    };
    await runHours(23);
    expect(await listEvents()).toEqual([]);
    await runHours(3);
    expect(await listEvents()).toMatchObject([
      { active: true, parameters: { metric: 'kwh', value: expect.closeTo(9600, 0) } },
    ]);
  });

  it('sends event.new to the owner', async () => {
    const { server, operator, postRule, sendTemperature } = await setUpAlarms();
    const client = await connectRealtimeClient(server, operator);
    await postRule();
    await sendTemperature(75);
    expect((await client.waitForMessage('event.new')).event.code).toBe('rule_triggered');
  });

  it('runs no query for frames that change no alarm', async () => {
    const { server, postRule, sendTemperature } = await setUpAlarms();
    await postRule();
    await sendTemperature(75);
    server.clock.advance(1000);
    const queries = await recordQueries(server.context, async () => {
      for (const tempC of [76, 69, 75]) await sendTemperature(tempC, 0);
    });
    expect(queries).toEqual([]);
  });
});

describe('changing a rule with an active alarm', () => {
  async function setUpActiveAlarm() {
    const fixture = await setUpAlarms();
    const rulePath = `/alarm-rules/${(await fixture.postRule()).body.id}`;
    await fixture.sendTemperature(75);
    return { ...fixture, rulePath };
  }

  it('replaces the alarm after an edit', async () => {
    const { operator, rulePath, sendTemperature, listEvents } = await setUpActiveAlarm();
    await operator.put(rulePath, { ...HOT_UNIT_RULE, threshold: 72 });
    await sendTemperature(75);
    expect(await listEvents()).toMatchObject([
      { active: true, parameters: { threshold: 72 } },
      { active: false, parameters: { threshold: 70 } },
    ]);
  });

  it('keeps the alarm when the settings are unchanged', async () => {
    const { operator, rulePath, sendTemperature, listEvents } = await setUpActiveAlarm();
    await operator.put(rulePath, HOT_UNIT_RULE);
    await sendTemperature(75);
    expect(await listEvents()).toMatchObject([{ active: true }]);
  });

  it('clears the alarm of a deleted rule', async () => {
    const { operator, rulePath, sendTemperature, listEvents } = await setUpActiveAlarm();
    await operator.delete(rulePath);
    await sendTemperature(75);
    expect(await listEvents()).toMatchObject([{ active: false }]);
  });
});

describe('built-in alarms', () => {
  it.each([
    [{ levelM: 104.69 }, []],
    [{ levelM: 104.7 }, ['level_near_maximum warning forecast']],
    [{ levelM: 105 }, ['level_at_maximum critical system', 'level_near_maximum warning forecast']],
    [{ levelM: 100 }, ['level_at_minimum critical system']],
    [{ levelM: null }, []],
    [{ storage: { socPct: 10 } }, []],
    [{ storage: { socPct: 9.9 } }, ['storage_charge_low warning system']],
    [{ units: [createUnitFrame('u1', { state: 'fault' })] }, ['unit_fault critical system']],
  ])('answers %j with %j, until the values are normal', async (values, expectedEvents) => {
    const { sendFrame, listEvents } = await setUpAlarms();
    await sendFrame(values);
    await sendFrame(values);
    await sendFrame({ storage: { socPct: 50 } });
    const events = await listEvents();
    expect(events.map(({ code, level, source }) => `${code} ${level} ${source}`).sort()).toEqual(
      expectedEvents,
    );
    expect(events.filter(event => event.active)).toEqual([]);
  });

  it('follows edited level limits', async () => {
    const { operator, station, sendFrame, listEvents } = await setUpAlarms();
    await sendFrame({ levelM: 104.8 });
    await operator.patch(`/stations/${station.id}`, { levelMax: 106 });
    await sendFrame({ levelM: 104.8 });
    expect(await listEvents()).toMatchObject([{ active: false }]);
  });
});
