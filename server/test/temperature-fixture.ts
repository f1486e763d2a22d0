import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../src/time/durations.js';
import type { TemperatureStatus } from '../src/modules/early-warning/schemas.js';
import type { Event } from '../src/modules/events/schemas.js';
import { createServiceFixture } from './field-service.js';
import { connectTestGateway, createUnitFrame } from './test-gateway.js';

const FRAME_INTERVAL_MS = 20 * MINUTE_MS;
const BACKFILL_FRAME_COUNT = 250;

/** The reading of unit u1, from its healthy temperature and the hours since the start of a run. */
type GetTemperature = (healthyC: number, hours: number) => number;

/** A station whose two units follow a daily load cycle. */
export async function setUpTemperatures() {
  const fixture = await createServiceFixture();
  const { server, operator, station } = fixture;
  let { gateway } = fixture;

  function createValues(ts: number, start: number, getTempC: GetTemperature) {
    const load = 0.65 + 0.25 * Math.sin((2 * Math.PI * ts) / DAY_MS);
    const healthyC = 30 + 27 * load ** 2;
    const values = { state: 'running', kw: 500 * load, flowM3s: 2 * load };
    const tempC = getTempC(healthyC, (ts - start) / HOUR_MS);
    const units = [
      createUnitFrame('u1', { ...values, tempC }),
      createUnitFrame('u2', { ...values, tempC: healthyC }),
    ];
    return { ts, units };
  }

  async function sendFrames(start: number, end: number, getTempC: GetTemperature) {
    const frames = [];
    for (let ts = start + FRAME_INTERVAL_MS; ts <= end; ts += FRAME_INTERVAL_MS) {
      frames.push(gateway.createFrame(createValues(ts, start, getTempC)));
    }
    while (frames.length > 0) await gateway.sendBackfill(frames.splice(0, BACKFILL_FRAME_COUNT));
    server.clock.advance(5 * SECOND_MS);
  }

  return {
    ...fixture,
    /** Backfills the last `dayCount` days. */
    sendHistory: (dayCount: number, getTempC: GetTemperature = healthyC => healthyC) =>
      sendFrames(server.clock.now() - dayCount * DAY_MS, server.clock.now(), getTempC),
    /** Lets `hourCount` hours pass without a connection, then backfills them. */
    async runHours(hourCount: number, getTempC: GetTemperature = healthyC => healthyC) {
      const start = server.clock.now();
      await server.restart(hourCount * HOUR_MS);
      gateway = await connectTestGateway(server, gateway.options);
      await sendFrames(start, server.clock.now(), getTempC);
    },
    async replaceGateway() {
      gateway = await connectTestGateway(server);
      await operator.patch(`/stations/${station.id}`, { gatewaySerial: gateway.serial });
      server.clock.advance(SECOND_MS);
    },
    listWarnings: async () =>
      (await operator.get<{ items: Event[] }>(`/stations/${station.id}/events`)).body.items.filter(
        ({ code }) => code.startsWith('temperature_'),
      ),
    fetchStatus: async (unitIndex = 0) =>
      (await operator.get<TemperatureStatus>(`/units/${station.units[unitIndex]?.id}/temperature`))
        .body,
  };
}
