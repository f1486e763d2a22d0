import { describe, expect, it } from 'vitest';
import {
  connectTestGateway,
  createTestStation,
  createUnitFrame,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../time/durations.js';

/** Unit 1 reports each counter value a minute after the previous one. */
async function reportCounters(server, gateway, counterValues) {
  for (const energyKwh of counterValues) {
    server.clock.advance(MINUTE_MS);
    await gateway.sendFrame({
      units: [createUnitFrame('u1', { state: 'running', kw: 300, energyKwh })],
    });
  }
  await server.context.telemetry.flush();
}

async function setUpStation() {
  const server = await startTestServer({ startTime: '2026-06-01T17:00:00Z' });
  const fixture = await createTestStation(server);
  const path = `/stations/${fixture.station.id}`;
  const listDays = (from, to, client = fixture.operator) =>
    client.get(`${path}/daily-generation?from=${from}&to=${to}`);
  return { server, ...fixture, path, listDays };
}

describe('daily generation', () => {
  it('agrees with the dashboard, in station days, and has null for a day without readings', async () => {
    const { server, gateway, fetchStation, listDays } = await setUpStation();
    await reportCounters(server, gateway, [1000, 1005, 1010]);
    expect((await listDays('2026-06-01', '2026-06-02')).body.items).toMatchObject([
      { date: '2026-06-01', kwh: null, complete: false },
      { date: '2026-06-02', kwh: 10 },
    ]);
    expect(await fetchStation()).toMatchObject({
      localDate: '2026-06-02',
      todayKwh: 10,
      units: [{ todayKwh: 10 }, { todayKwh: null }],
    });
  });

  it('gives the station card the output of the last 24 hours', async () => {
    const { server, gateway, fetchStation } = await setUpStation();
    await reportCounters(server, gateway, [1000, 1005]);
    expect((await fetchStation()).recentOutputKw).toEqual([...Array(23).fill(null), 300]);
  });

  it('keeps the total and re-bases the counter when the gateway is replaced', async () => {
    const { server, operator, gateway, path, fetchStation } = await setUpStation();
    await reportCounters(server, gateway, [1000, 1005]);
    const newGateway = await connectTestGateway(server);
    await operator.patch(path, { gatewaySerial: newGateway.serial });
    // The minute between the gateways counts 5 kWh from power, not 7 kWh from the two counters.
    await reportCounters(server, newGateway, [1012, 1017]);
    expect((await fetchStation()).todayKwh).toBe(15);
  });

  it.each([
    ['2026-06-02', '2026-06-01'],
    ['2020-01-01', '2026-06-01'],
    ['2026-02-30', '2026-06-01'],
  ])('refuses the range from %s to %s', async (from, to) => {
    const { listDays } = await setUpStation();
    expect((await listDays(from, to)).body.code).toBe('validation_failed');
  });

  it('answers 404 to another operator', async () => {
    const { server, listDays } = await setUpStation();
    expect((await listDays('2026-06-01', '2026-06-01', server.signInOperator())).status).toBe(404);
  });
});
