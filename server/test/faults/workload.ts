import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { expect } from 'vitest';
import {
  PAIRING_WINDOW_MS,
  PROTOCOL_VERSION,
  type ServerMessage,
} from '../../src/modules/gateways/protocol.js';
import type { DailyGeneration, Station } from '../../src/modules/stations/schemas.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import {
  createStationInput,
  createUnitFrame,
  openGatewaySocket,
  TEST_UNITS,
} from '../test-gateway.js';
import type { ServerProcess } from './server-process.js';

/** One frame a minute, so that every third or fourth message also causes a compaction. */
const FRAMES_PER_MESSAGE = 40;
const KWH_PER_FRAME = 6;
const HISTORY_MS = 390 * DAY_MS;

const createUnits = (energyKwh?: number) => [
  createUnitFrame('u1', { state: 'running', kw: 60 * KWH_PER_FRAME, energyKwh }),
];

/** The energy of a stream's frames from 1 to `lastSequence`, whichever of those between were lost. */
export const getExpectedKwh = (lastSequence: number) => (lastSequence - 1) * KWH_PER_FRAME;

/** A station that backfills and is sent commands without a pause, and records what the server confirmed. */
export async function createWorkload(server: ServerProcess) {
  const credentials = await server.addGateway();
  const operator = await server.signInOperator();
  const firstFrameAt = Date.now() - HISTORY_MS;
  const progress = new EventEmitter();
  const record = {
    ackedSequence: 0,
    requestedIds: [] as string[],
    acceptedIds: [] as string[],
    deliveredIds: [] as string[],
  };

  async function openConnection() {
    const socket = await openGatewaySocket(server, credentials);
    const sendMessage = (message: object) => socket.webSocket.send(JSON.stringify(message));
    socket.webSocket.on('message', (data: Buffer) => {
      const message = JSON.parse(data.toString()) as ServerMessage;
      if (message.type === 'telemetry.ack') {
        record.ackedSequence = message.sequence;
        progress.emit('ack');
      } else if (message.type === 'command') {
        record.deliveredIds.push(message.commandId);
        sendMessage({ type: 'command.result', commandId: message.commandId, status: 'done' });
      }
    });
    await socket.send({
      type: 'connection.start',
      protocolVersion: PROTOCOL_VERSION,
      streamId: 'workload',
      pairingExpiresAt: Date.now() + PAIRING_WINDOW_MS,
      units: TEST_UNITS.slice(0, 1),
    });
    return { ...socket, sendMessage, accepted: await socket.readMessage('connection.accepted') };
  }

  let connection = await openConnection();
  const input = createStationInput(credentials.serial);
  const station = (await operator.post<Station>('/stations', input)).body;
  const isConnected = () => connection.webSocket.readyState === connection.webSocket.OPEN;

  /** Resolves on the ack, or when the connection ends. */
  async function sendFramesAfter(lastSequence: number): Promise<void> {
    const frames = Array.from({ length: FRAMES_PER_MESSAGE }, (_, index) => {
      const sequence = lastSequence + index + 1;
      const units = createUnits(sequence * KWH_PER_FRAME);
      return { sequence, ts: firstFrameAt + sequence * MINUTE_MS, units };
    });
    connection.sendMessage({ type: 'telemetry.backfill', frames });
    await Promise.race([once(progress, 'ack'), connection.closeCode]);
  }

  async function requestCommand(id: string): Promise<void> {
    await connection.send({ type: 'telemetry', ts: Date.now(), units: createUnits() });
    const body = { id, action: 'stop', supersede: true };
    // fetch rejects when the server dies before it answers.
    const response = await operator
      .post(`/units/${station.units[0]?.id}/commands`, body)
      .catch(() => null);
    if (!response) return;
    expect(response.body).toMatchObject({ id });
    record.acceptedIds.push(id);
    progress.emit('command');
  }

  async function sendFrames(): Promise<void> {
    await sendFramesAfter(connection.accepted.lastSequence);
    while (isConnected()) await sendFramesAfter(record.ackedSequence);
  }

  async function requestCommands(): Promise<void> {
    while (isConnected()) {
      const id = randomUUID();
      record.requestedIds.push(id);
      await requestCommand(id);
    }
  }

  return {
    record,
    operator,
    sendFramesAfter,
    requestCommand,
    /** Resolves when the connection ends. */
    run: () => Promise.all([sendFrames(), requestCommands()]),
    async waitForProgress(roundCount: number): Promise<void> {
      for (let round = 0; round < roundCount; round++) {
        await Promise.all([once(progress, 'ack'), once(progress, 'command')]);
      }
    },
    /** Resolves with the last sequence that the server has. */
    async reconnect(): Promise<number> {
      connection = await openConnection();
      return connection.accepted.lastSequence;
    },
    flush: () => connection.flush(),
    async fetchTotalKwh(): Promise<number> {
      const toDate = (time: number) => new Date(time).toISOString().slice(0, 10);
      const range = `from=${toDate(firstFrameAt)}&to=${toDate(Date.now() + DAY_MS)}`;
      const path = `/stations/${station.id}/daily-generation?${range}`;
      const { items } = (await operator.get<{ items: DailyGeneration[] }>(path)).body;
      return items.reduce((total, { kwh }) => total + (kwh ?? 0), 0);
    },
    async expectCommandsStored(ids: string[]): Promise<void> {
      for (const id of ids) expect((await operator.get(`/commands/${id}`)).status).toBe(200);
    },
  };
}
