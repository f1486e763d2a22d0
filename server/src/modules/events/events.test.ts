import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { acknowledgeEvent, clearCondition, recordEvent } from './event-log.js';

async function setUpEvents() {
  const server = await startTestServer();
  const { operator, station } = await createTestStation(server);
  const path = `/stations/${station.id}`;
  return {
    server,
    operator,
    station,
    addEvent(input) {
      server.clock.advance(1);
      const defaults = { level: 'warning', source: 'rule', code: 'test', text: 'Test' };
      return recordEvent(server.context, { stationId: station.id, ...defaults, ...input });
    },
    listEvents: async (query = '') => (await operator.get(`${path}/events${query}`)).body,
    getWorstLevel: async () => (await operator.get(path)).body.worstAlarmLevel,
  };
}

const getCodes = page => page.items.map(event => event.code);

describe('event log', () => {
  it('keeps an alarm active after it is acknowledged', async () => {
    const { server, operator, addEvent, listEvents } = await setUpEvents();
    acknowledgeEvent(server.context, addEvent({ conditionKey: 'hot' }), operator.user.id);
    expect((await listEvents()).items).toMatchObject([{ active: true, ackBy: operator.user.id }]);
  });

  it('pages through the active events worst level first, then newest first', async () => {
    const { addEvent, listEvents } = await setUpEvents();
    ['warning', 'critical', 'info', 'critical', 'warning'].forEach((level, index) =>
      addEvent({ level, code: `${level}_${index}`, conditionKey: String(index) }),
    );
    const query = '?state=active&order=severity&limit=3';
    const firstPage = await listEvents(query);
    const secondPage = await listEvents(`${query}&cursor=${firstPage.nextCursor}`);
    expect(getCodes(firstPage)).toEqual(['critical_3', 'critical_1', 'warning_4']);
    expect(getCodes(secondPage)).toEqual(['warning_0', 'info_2']);
  });

  it('refuses to order the whole log by severity', async () => {
    const { listEvents } = await setUpEvents();
    expect(await listEvents('?order=severity')).toMatchObject({ code: 'validation_failed' });
  });

  it('clears a one-off warning when it is acknowledged', async () => {
    const { server, operator, addEvent, getWorstLevel } = await setUpEvents();
    const event = addEvent({});
    expect(await getWorstLevel()).toBe('warning');
    acknowledgeEvent(server.context, event, operator.user.id);
    expect(await getWorstLevel()).toBeNull();
  });

  it('keeps the first acknowledgement', async () => {
    const { server, operator, addEvent, listEvents } = await setUpEvents();
    const event = addEvent({});
    acknowledgeEvent(server.context, event, operator.user.id);
    acknowledgeEvent(server.context, event, server.signInDispatcher().user.id);
    expect((await listEvents()).items).toMatchObject([{ ackBy: operator.user.id }]);
  });

  it('never counts one-off information as active', async () => {
    const { addEvent, getWorstLevel } = await setUpEvents();
    addEvent({ level: 'info' });
    expect(await getWorstLevel()).toBeNull();
  });

  it('records a condition again only after it has cleared', async () => {
    const { server, station, addEvent, listEvents } = await setUpEvents();
    addEvent({ code: 'first', conditionKey: 'hot' });
    addEvent({ code: 'repeated', conditionKey: 'hot' });
    clearCondition(server.context, station.id, 'hot');
    addEvent({ code: 'second', conditionKey: 'hot' });
    expect(getCodes(await listEvents())).toEqual(['second', 'first']);
  });

  it('records a deduplication key once', async () => {
    const { addEvent, listEvents } = await setUpEvents();
    addEvent({ code: 'first', level: 'info', deduplicationKey: 'key' });
    addEvent({ code: 'repeated', level: 'info', deduplicationKey: 'key' });
    expect(getCodes(await listEvents())).toEqual(['first']);
  });

  it('reports the worst level among the active events', async () => {
    const { server, station, addEvent, getWorstLevel } = await setUpEvents();
    addEvent({ level: 'critical', conditionKey: 'fault' });
    addEvent({ level: 'warning' });
    expect(await getWorstLevel()).toBe('critical');
    clearCondition(server.context, station.id, 'fault');
    expect(await getWorstLevel()).toBe('warning');
  });
});

describe('GET /stations/{id}/events', () => {
  it('returns the parameters and the unit name', async () => {
    const { station, addEvent, listEvents } = await setUpEvents();
    const [unit] = station.units;
    addEvent({ unitId: unit.id, parameters: { tempC: 75 } });
    expect((await listEvents()).items).toMatchObject([
      { unitName: unit.name, parameters: { tempC: 75 } },
    ]);
  });

  it('filters by level, unit and state', async () => {
    const { station, addEvent, listEvents } = await setUpEvents();
    const unitId = station.units[0].id;
    addEvent({ code: 'fault', level: 'critical' });
    addEvent({ code: 'hot', unitId });
    addEvent({ code: 'note', level: 'info' });
    expect(getCodes(await listEvents('?level=critical'))).toEqual(['fault']);
    expect(getCodes(await listEvents(`?unitId=${unitId}`))).toEqual(['hot']);
    expect(getCodes(await listEvents('?state=active'))).toEqual(['hot', 'fault']);
    expect(getCodes(await listEvents('?state=unacknowledged'))).toEqual(['hot', 'fault']);
    expect(getCodes(await listEvents('?state=cleared'))).toEqual(['note']);
  });

  it('pages through events that share a time', async () => {
    const { addEvent, listEvents } = await setUpEvents();
    for (const code of ['a', 'b', 'c']) addEvent({ code, ts: 1000 });
    const firstPage = await listEvents('?limit=2');
    const secondPage = await listEvents(`?limit=2&cursor=${firstPage.nextCursor}`);
    expect([...getCodes(firstPage), ...getCodes(secondPage)].sort()).toEqual(['a', 'b', 'c']);
    expect(secondPage.nextCursor).toBeNull();
  });

  it('answers 404 to another operator', async () => {
    const { server, station } = await setUpEvents();
    expect((await server.signInOperator().get(`/stations/${station.id}/events`)).status).toBe(404);
  });
});
