import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { startTestServer } from '../../../test/test-server.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { addGateway } from '../gateways/provisioning.js';
import { MINUTE_MS } from '../../time/durations.js';
import { clearEvent, recordEvent } from '../events/event-log.js';
import { serverMessageSchema } from './messages.js';

async function setUpStation() {
  const server = await startTestServer();
  const organizationId = server.addOrganization().id;
  const { operator, station, gateway } = await createTestStation(server, {
    credentials: addGateway(server.context, { organizationId }),
  });
  const stationId = station.id;
  return {
    server,
    operator,
    station,
    stationId,
    organizationId,
    reportOutput: kw => gateway.sendFrame({ units: [{ key: 'u1', state: 'running', kw }] }),
    addEvent: () =>
      recordEvent(server.context, {
        stationId,
        level: 'warning',
        source: 'rule',
        code: 'test',
        text: 'Test',
      }),
  };
}

describe('unit.update', () => {
  it('carries the values of each live frame', async () => {
    const { server, operator, stationId, reportOutput } = await setUpStation();
    const client = await connectRealtimeClient(server, operator, [stationId]);
    await reportOutput(470);
    const update = await client.waitForMessage('unit.update');
    expect(serverMessageSchema.parse(update)).toMatchObject({
      stationId,
      online: true,
      totalKw: 470,
      units: [
        { state: 'running', kw: 470 },
        { state: 'offline', kw: null },
      ],
    });
  });

  it('carries the current values on subscription', async () => {
    const { server, operator, stationId, reportOutput } = await setUpStation();
    await reportOutput(470);
    const client = await connectRealtimeClient(server, operator);
    await client.subscribeTo([stationId]);
    expect(await client.readMessages()).toMatchObject([{ type: 'unit.update', totalKw: 470 }]);
  });

  it('reports a station that has been silent for 60 s', async () => {
    const { server, operator, stationId, reportOutput } = await setUpStation();
    await reportOutput(470);
    const client = await connectRealtimeClient(server, operator, [stationId]);
    server.clock.advance(MINUTE_MS);
    expect(await client.waitForMessage('unit.update')).toMatchObject({ online: false });
  });

  it('ends when the subscription is replaced', async () => {
    const { server, operator, stationId, reportOutput } = await setUpStation();
    const client = await connectRealtimeClient(server, operator, [stationId]);
    await client.subscribeTo([]);
    await reportOutput(470);
    expect(await client.readMessages()).toEqual([]);
  });
});

describe('event messages', () => {
  it('reach the owner once, subscribed or not', async () => {
    const { server, operator, stationId, addEvent } = await setUpStation();
    const subscribedClient = await connectRealtimeClient(server, operator, [stationId]);
    const unsubscribedClient = await connectRealtimeClient(server, operator);
    const expected = [{ type: 'event.new', event: { id: addEvent().id, active: true } }];
    expect(await subscribedClient.readMessages()).toMatchObject(expected);
    expect(await unsubscribedClient.readMessages()).toMatchObject(expected);
  });

  it('announce a cleared event', async () => {
    const { server, operator, addEvent } = await setUpStation();
    const { id } = addEvent();
    const client = await connectRealtimeClient(server, operator);
    clearEvent(server.context, id);
    expect(await client.readMessages()).toMatchObject([
      { type: 'event.changed', event: { id, active: false } },
    ]);
  });
});

describe('access', () => {
  it.each([
    ['another operator', server => server.signInOperator()],
    ['a dispatcher of another organization', server => server.signInDispatcher()],
    ['a technician of its organization', (server, id) => server.signInTechnician(id)],
  ])('sends nothing about a station to %s', async (_role, signIn) => {
    const { server, operator, stationId, organizationId, reportOutput, addEvent } =
      await setUpStation();
    const client = await connectRealtimeClient(server, signIn(server, organizationId));
    expect(await client.subscribeTo([stationId])).toEqual([]);
    await reportOutput(470);
    addEvent();
    await operator.patch(`/stations/${stationId}`, { name: 'Renamed' });
    expect(await client.readMessages()).toEqual([]);
  });

  it('ends updates when the station changes its service organization', async () => {
    const { server, operator, stationId, organizationId, reportOutput } = await setUpStation();
    const client = await connectRealtimeClient(server, server.signInDispatcher(organizationId));
    expect(await client.subscribeTo([stationId])).toEqual([stationId]);
    const { serviceCode } = server.addOrganization();
    await operator.put(`/stations/${stationId}/service-organization`, { serviceCode });
    await client.readMessages();
    await reportOutput(470);
    expect(await client.readMessages()).toEqual([]);
  });

  it('ends updates when the dispatcher is removed from the organization', async () => {
    const { server, operator, stationId, organizationId, reportOutput } = await setUpStation();
    const dispatcher = server.signInDispatcher(organizationId);
    const client = await connectRealtimeClient(server, dispatcher);
    expect(await client.subscribeTo([stationId])).toEqual([stationId]);
    await server
      .signInDispatcher(organizationId)
      .delete(`/organization/members/${dispatcher.user.id}`);
    await client.readMessages();
    await reportOutput(470);
    await operator.patch(`/stations/${stationId}`, { name: 'Renamed' });
    expect(await client.readMessages()).toEqual([]);
  });

  it('announces a deletion and drops the subscription', async () => {
    const { server, operator, station, stationId } = await setUpStation();
    const client = await connectRealtimeClient(server, operator, [stationId]);
    await operator.delete(`/stations/${stationId}?name=${station.name}`);
    expect(await client.waitForMessage('resource.changed')).toMatchObject({ stationId });
    expect(server.context.realtime.hasSubscribers(stationId)).toBe(false);
  });
});
