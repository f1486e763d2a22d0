import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { recordEvent } from '../events/event-log.js';
import { addGateway } from '../gateways/provisioning.js';

async function setUpStations(names) {
  const server = await startTestServer();
  const operator = server.signInOperator();
  const organizationId = server.addOrganization().id;
  for (const name of names) {
    await createTestStation(server, {
      operator,
      credentials: addGateway(server.context, { organizationId }),
      settings: { name },
    });
  }
  return { server, operator, organizationId };
}

async function listNames(client, query = '') {
  return (await client.get(`/stations${query}`)).body.items.map(station => station.name);
}

describe('GET /stations', () => {
  it('lists only what each role may read', async () => {
    const { server, operator, organizationId } = await setUpStations(['Served']);
    await createTestStation(server, { settings: { name: 'Other' } });
    expect(await listNames(operator)).toEqual(['Served']);
    expect(await listNames(server.signInDispatcher(organizationId))).toEqual(['Served']);
    expect(await listNames(server.signInDispatcher())).toEqual([]);
    expect(await listNames(server.signInTechnician(organizationId))).toEqual([]);
  });

  it('pages by name without losing equal names', async () => {
    const { operator } = await setUpStations(['Weir', 'brook', 'Élan', 'brook']);
    const { body } = await operator.get('/stations?limit=1');
    expect(body.items).toMatchObject([{ name: 'brook' }]);
    expect(await listNames(operator, `?cursor=${body.nextCursor}`)).toEqual([
      'brook',
      'Élan',
      'Weir',
    ]);
  });

  it.each([1, 2, 100])('pages by worst alarm for a dispatcher, %i at a time', async limit => {
    const { server, operator, organizationId } = await setUpStations(['A', 'B', 'C', 'D', 'E']);
    const otherStation = await createTestStation(server, { settings: { name: 'Other' } });
    const [first, second, , fourth, fifth] = (await operator.get('/stations')).body.items;
    const recordAlarm = (stationId, level, clearedAt?) =>
      recordEvent(server.context, {
        stationId,
        level,
        clearedAt,
        source: 'device',
        code: 'E1',
        text: '',
      });
    recordAlarm(first.id, 'critical', server.context.clock.now());
    recordAlarm(second.id, 'warning');
    recordAlarm(fourth.id, 'warning');
    recordAlarm(fifth.id, 'warning');
    recordAlarm(fifth.id, 'critical');
    recordAlarm(otherStation.station.id, 'critical');

    const dispatcher = server.signInDispatcher(organizationId);
    const names = [];
    let cursorParameter = '';
    do {
      const { body } = await dispatcher.get(`/stations?limit=${limit}${cursorParameter}`);
      names.push(...body.items.map(station => station.name));
      cursorParameter = body.nextCursor && `&cursor=${body.nextCursor}`;
    } while (cursorParameter);
    expect(names).toEqual(['E', 'B', 'D', 'A', 'C']);
  });

  it.each([
    ['ESTERON', ['Estéron']],
    ['１号', ['青溪1号电站']],
    ['%', ['100% Weir']],
    ["' or 1=1 --", []],
  ])('searches for %s', async (search, expectedNames) => {
    const { operator } = await setUpStations(['Estéron', '青溪1号电站', '100% Weir']);
    expect(await listNames(operator, `?search=${encodeURIComponent(search)}`)).toEqual(
      expectedNames,
    );
  });

  it('finds a station by its gateway serial', async () => {
    const { server, operator } = await setUpStations(['Other']);
    await createTestStation(server, {
      operator,
      credentials: addGateway(server.context, { serial: 'AB12CD34EF56' }),
      settings: { name: 'Match' },
    });
    expect(await listNames(operator, '?search=ab12cd34ef56')).toEqual(['Match']);
  });

  it('refuses a page of over 100 items', async () => {
    const { operator } = await setUpStations([]);
    expect((await operator.get('/stations?limit=101')).status).toBe(422);
  });
});
