import type { Event } from '../src/modules/events/schemas.js';
import type { Schedule } from '../src/modules/schedules/schemas.js';
import { connectTestGateway, createTestStation, createUnitFrame } from './test-gateway.js';
import { startTestServer } from './test-server.js';

/** Monday 06:00 in Asia/Shanghai. */
export const DUE_AT = Date.parse('2026-05-31T22:00:00Z');

/** A station five minutes before `DUE_AT`. `addSchedule` defaults to a Start of its first unit then. */
export async function startScheduleStation(options: Parameters<typeof createTestStation>[1] = {}) {
  const server = await startTestServer({ startTime: DUE_AT - 300_000 });
  const claimed = await createTestStation(server, options);
  const { operator, station } = claimed;
  let { gateway } = claimed;
  const unitIds = station.units.map(({ id }) => id);
  const sendFrame = (unitValues = {}, values = {}) =>
    gateway.sendFrame({
      units: [createUnitFrame('u1', unitValues), createUnitFrame('u2')],
      ...values,
    });
  const listItems = async <Item>(resource: string) =>
    (await operator.get<{ items: Item[] }>(`/stations/${station.id}/${resource}`)).body.items;
  await sendFrame();

  return {
    ...claimed,
    server,
    unitIds,
    sendFrame,
    getGateway: () => gateway,
    addSchedule: (input = {}, unitId = unitIds[0]) =>
      operator.post<Schedule>(`/units/${unitId}/schedules`, {
        action: 'start',
        time: '06:00',
        days: [1],
        enabled: true,
        ...input,
      }),
    listSchedules: () => listItems<Schedule>('schedules'),
    listRunEvents: async () =>
      (await listItems<Event>('events')).filter(({ code }) => code.startsWith('schedule_')),
    async listSentCommands() {
      await gateway.flush();
      return gateway.getUnreadMessages('command');
    },
    /** Sends a frame every 20 s until `endTime`, which keeps the station online. */
    async runUntil(endTime: number, unitValues = {}, values = {}) {
      while (server.clock.now() < endTime) {
        await sendFrame(unitValues, values);
        server.clock.advance(Math.min(20_000, endTime - server.clock.now()));
      }
    },
    async reconnectGateway() {
      gateway = await connectTestGateway(server, gateway.options);
      await sendFrame();
    },
  };
}
