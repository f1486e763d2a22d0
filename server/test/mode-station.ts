import { randomUUID } from 'node:crypto';
import type { Event } from '../src/modules/events/schemas.js';
import type { Station } from '../src/modules/stations/schemas.js';
import { SECOND_MS } from '../src/time/durations.js';
import {
  connectTestGateway,
  createTestStation,
  createUnitFrame,
  type TestGatewayOptions,
} from './test-gateway.js';
import { startTestServer } from './test-server.js';

const FRAME_INTERVAL_MS = 5 * SECOND_MS;

/** A station with two 500 kW units and levels from 100 to 105 m, whose gateway obeys on request. */
export async function startModeStation(options: TestGatewayOptions = {}) {
  const server = await startTestServer();
  const { operator, station, fetchStation, ...claimed } = await createTestStation(server, options);
  let { gateway } = claimed;
  const values = {
    levelM: 103 as number | null,
    unitsByKey: { u1: createUnitFrame('u1'), u2: createUnitFrame('u2') },
    storage: options.storage && { socPct: 50, powerKw: 0, state: 'idle' },
  };

  const sendFrame = () => gateway.sendFrame({ ...values, units: Object.values(values.unitsByKey) });

  /** Answers the commands that have arrived, and returns them. */
  async function answerCommands(status: 'done' | 'failed') {
    await gateway.flush();
    const commands = gateway.getUnreadMessages('command');
    for (const { commandId, action, unitKey, valuePct, powerKw } of commands) {
      await gateway.readMessage('command');
      await gateway.send({ type: 'command.result', commandId, status });
      if (status === 'failed') continue;
      if (values.storage && powerKw != null) values.storage.powerKw = powerKw;
      const unit = Object.values(values.unitsByKey).find(({ key }) => key === unitKey);
      const state = action === 'stop' ? 'stopped' : 'running';
      if (unit) Object.assign(unit, { state, kw: 5 * (valuePct ?? 0) });
    }
    return commands.map(({ action, unitKey, valuePct, powerKw }) =>
      [action, unitKey, valuePct ?? powerKw].filter(part => part != null).join(' '),
    );
  }

  await sendFrame();
  return {
    server,
    operator,
    station,
    fetchStation,
    values,
    sendFrame,
    unitIds: station.units.map(({ id }) => id),
    getGateway: () => gateway,
    setMode: (body: object) => operator.put<Station>(`/stations/${station.id}/mode`, body),
    sendUserCommand: (unitIndex: number, body: object) =>
      operator.post(`/units/${station.units[unitIndex]?.id}/commands`, {
        id: randomUUID(),
        ...body,
      }),
    resumeUnit: (unitIndex: number) =>
      operator.post(`/units/${station.units[unitIndex]?.id}/resume`),
    listExclusionReasons: async () =>
      (await fetchStation()).units.map(({ exclusion }) => exclusion?.reason ?? null),
    async listEvents(code: string) {
      const { body } = await operator.get<{ items: Event[] }>(`/stations/${station.id}/events`);
      return body.items.filter(event => event.code === code);
    },
    /** Sends frames for `durationS`. Returns the commands as text, such as "start u1 100". */
    async runFrames(durationS: number, status: 'done' | 'failed' = 'done') {
      const commands = await answerCommands(status);
      for (let elapsedMs = 0; elapsedMs < durationS * SECOND_MS; elapsedMs += FRAME_INTERVAL_MS) {
        server.clock.advance(FRAME_INTERVAL_MS);
        await sendFrame();
        commands.push(...(await answerCommands(status)));
      }
      return commands;
    },
    async restartServer() {
      await server.restart();
      gateway = await connectTestGateway(server, gateway.options);
    },
  };
}
