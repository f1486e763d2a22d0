import { connectTestGateway, createTestStation, createUnitFrame } from './test-gateway.js';
import { startTestServer } from './test-server.js';

const STORAGE = { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 100 };

export const HOT_UNIT_RULE = {
  metric: 'temp',
  op: 'gt',
  threshold: 70,
  durationS: 0,
  level: 'critical',
};

/** Frame values in which unit u1 runs at `tempC`. */
export const createTemperatureValues = (tempC: number | null) => ({
  units: [createUnitFrame('u1', { state: 'running', kw: 400, tempC }), createUnitFrame('u2')],
});

interface ListedEvent {
  id: string;
  active: boolean;
}

/** A claimed station with two units and storage, whose gateway the test drives. */
export async function setUpAlarms() {
  const server = await startTestServer();
  const { operator, station, ...claim } = await createTestStation(server, { storage: STORAGE });
  const path = `/stations/${station.id}`;
  let { gateway } = claim;

  /** Advances the clock by `delayS`, then sends a live frame. */
  async function sendFrame(values: Record<string, unknown> = {}, delayS = 5): Promise<void> {
    server.clock.advance(delayS * 1000);
    await gateway.sendFrame(values);
  }

  async function reconnect(): Promise<void> {
    gateway = await connectTestGateway(server, gateway.options);
  }

  return {
    server,
    operator,
    station,
    sendFrame,
    reconnect,
    sendTemperature: (tempC: number | null, delayS = 5) =>
      sendFrame(createTemperatureValues(tempC), delayS),
    /** Sends one backfill message with a frame for each `[secondsAgo, tempC]`. */
    sendPastTemperatures: (readings: [number, number][]) =>
      gateway.sendBackfill(
        readings.map(([secondsAgo, tempC]) =>
          gateway.createFrame({
            ...createTemperatureValues(tempC),
            ts: server.clock.now() - secondsAgo * 1000,
          }),
        ),
      ),
    async restartServer(downtimeMs = 0): Promise<void> {
      await server.restart(downtimeMs);
      await reconnect();
    },
    postRule: (changes: object = {}) =>
      operator.post(`${path}/alarm-rules`, { ...HOT_UNIT_RULE, ...changes }),
    listEvents: async () =>
      (await operator.get<{ items: ListedEvent[] }>(`${path}/events`)).body.items,
  };
}
