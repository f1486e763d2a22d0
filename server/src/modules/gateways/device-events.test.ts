import { describe, expect, it } from 'vitest';
import { connectTestGateway, createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';

async function setUp() {
  const server = await startTestServer();
  const { operator, gateway, station } = await createTestStation(server);
  return {
    server,
    operator,
    gateway,
    station,
    sendEvent: fields =>
      gateway.send({
        type: 'device.event',
        ts: server.clock.now(),
        unitKey: 'u1',
        level: 'critical',
        code: 'overspeed',
        text: 'Overspeed trip',
        active: true,
        ...fields,
      }),
    fetchEvents: async () => (await operator.get(`/stations/${station.id}/events`)).body.items,
  };
}

describe('device.event', () => {
  it('is stored once and acked each time', async () => {
    const { gateway, station, sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1' });
    await sendEvent({ id: 'e1' });
    expect(gateway.getUnreadMessages('message.ack')).toMatchObject([{ id: 'e1' }, { id: 'e1' }]);
    expect(await fetchEvents()).toMatchObject([
      {
        source: 'device',
        code: 'overspeed',
        text: 'Overspeed trip',
        unitId: station.units[0].id,
        active: true,
      },
    ]);
  });

  it.each(['e1', 'e2'])('is cleared by active false with id %s', async id => {
    const { server, sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1' });
    server.clock.advance(5000);
    await sendEvent({ id, active: false });
    expect(await fetchEvents()).toMatchObject([
      { active: false, clearedAt: '2026-06-01T04:00:05.000Z' },
    ]);
  });

  it("leaves another unit's event with the same code active", async () => {
    const { sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1' });
    await sendEvent({ id: 'e2', unitKey: 'u2' });
    await sendEvent({ id: 'e3', unitKey: 'u2', active: false });
    expect((await fetchEvents()).filter(({ active }) => active)).toMatchObject([
      { unitName: 'Unit 1' },
    ]);
  });

  it('does not clear a newer event with a re-sent clearing', async () => {
    const { server, sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1' });
    await sendEvent({ id: 'e2', active: false });
    server.clock.advance(5000);
    await sendEvent({ id: 'e3' });
    await sendEvent({ id: 'e2', active: false });
    expect(await fetchEvents()).toMatchObject([{ active: true }, { active: false }]);
  });

  it('is logged as cleared when it was never active', async () => {
    const { sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1', active: false });
    expect(await fetchEvents()).toMatchObject([{ code: 'overspeed', active: false }]);
  });

  it('takes the receive time in place of a wrong date', async () => {
    const { sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1', ts: 1e18 });
    expect(await fetchEvents()).toMatchObject([{ ts: '2026-06-01T04:00:00.000Z' }]);
  });

  it('is cleared when the gateway is replaced', async () => {
    const { server, operator, station, sendEvent, fetchEvents } = await setUp();
    await sendEvent({ id: 'e1' });
    const newGateway = await connectTestGateway(server);
    await operator.patch(`/stations/${station.id}`, { gatewaySerial: newGateway.serial });
    expect(await fetchEvents()).toMatchObject([{ active: false }]);
  });
});
