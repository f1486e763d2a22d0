import { randomUUID } from 'node:crypto';
import type { Page } from '../src/http/pagination.js';
import type { Command } from '../src/modules/commands/schemas.js';
import type { Event } from '../src/modules/events/schemas.js';
import { createTestStation, createUnitFrame, type TestGatewayOptions } from './test-gateway.js';
import { startTestServer } from './test-server.js';

export const RUNNING_UNIT = { state: 'running', kw: 400 };

/** An online station. The functions command its first unit, which has reported `unitValues`. */
export async function startCommandStation(
  unitValues = {},
  gatewayOptions: TestGatewayOptions = {},
) {
  const server = await startTestServer();
  const claimed = await createTestStation(server, gatewayOptions);
  const { operator, gateway, station } = claimed;
  const unitId = station.units[0]?.id;
  const reportUnit = (values = {}, sender = gateway) =>
    sender.sendFrame({ units: [createUnitFrame('u1', values), createUnitFrame('u2')] });
  const postCommand = (action: string, fields = {}) =>
    operator.post<Command>(`/units/${unitId}/commands`, { id: randomUUID(), action, ...fields });
  await reportUnit(unitValues);
  return {
    ...claimed,
    server,
    unitId,
    reportUnit,
    postCommand,
    openCommand: async (action: string, fields = {}) => (await postCommand(action, fields)).body.id,
    fetchCommand: async (id: string) => (await operator.get<Command>(`/commands/${id}`)).body,
    fetchEvents: async () =>
      (await operator.get<Page<Event>>(`/stations/${station.id}/events`)).body.items,
    sendAck: (commandId: string) => gateway.send({ type: 'command.ack', commandId }),
    sendResult: (commandId: string, status: string, resultText?: string) =>
      gateway.send({ type: 'command.result', commandId, status, resultText }),
  };
}
