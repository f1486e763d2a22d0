import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_MESSAGE_BYTES } from '../../src/modules/gateways/protocol.js';
import { SECOND_MS } from '../../src/time/durations.js';
import {
  createTestStation,
  createUnitFrame,
  openGatewaySocket,
  TEST_UNITS,
} from '../test-gateway.js';
import { startTestServer } from '../test-server.js';
import { corruptValueArbitrary, listPaths, replaceMember } from './corrupt-values.js';
import { createRecordingLogger } from './recording-logger.js';

const RUNS_PER_FIELD = 12;
const MESSAGE_TOO_BIG = 1009;

const createStart = now => ({
  type: 'connection.start',
  protocolVersion: 1,
  streamId: randomUUID(),
  pairingExpiresAt: now + SECOND_MS,
  units: [{ ...TEST_UNITS[0], minKw: 50, counterStepKwh: 1, counterModulusKwh: 65536 }],
  storage: { capacityKwh: 100, maxChargeKw: 50, maxDischargeKw: 50 },
});

const createFrame = now => ({
  sequence: 1,
  ts: now,
  units: [createUnitFrame('u1', { state: 'running', kw: 400, energyKwh: 10 })],
  levelM: 102,
  rainTotalMm: 3,
  spillM3s: 0,
  storage: { socPct: 50, powerKw: 5, state: 'charging' },
});

const MESSAGE_FACTORIES = {
  'connection.start': createStart,
  'pairing.status': now => ({ pairingExpiresAt: now + SECOND_MS }),
  telemetry: createFrame,
  'telemetry.backfill': now => ({ frames: [createFrame(now)] }),
  'command.ack': () => ({ commandId: randomUUID() }),
  'command.result': () => ({ commandId: randomUUID(), status: 'failed', resultText: 'Refused' }),
  'device.event': now => ({
    id: randomUUID(),
    ts: now,
    unitKey: 'u1',
    level: 'warning',
    code: 'oil_low',
    text: 'Oil is low',
    active: true,
  }),
  'configuration.ack': () => ({ version: 1 }),
};

test.each(Object.entries(MESSAGE_FACTORIES))(
  'a corrupt field of %s causes no server error',
  async (type, createMessage) => {
    const { logger, entries } = createRecordingLogger();
    const server = await startTestServer({ logger });
    const { operator, gateway, station } = await createTestStation(server);
    const paths = listPaths(createMessage(0));

    const property = fc.asyncProperty(
      fc.constantFrom(...paths),
      corruptValueArbitrary,
      async (path, value) => {
        const socket = await openGatewaySocket(server, gateway);
        const now = server.clock.now();
        if (type !== 'connection.start') await socket.send(createStart(now));
        await socket.send(replaceMember({ type, ...createMessage(now) }, path, value));
        server.clock.advance(SECOND_MS);
        await socket.close();

        expect((await operator.get(`/stations/${station.id}`)).status).toBe(200);
        expect((await operator.get(`/stations/${station.id}/events`)).status).toBe(200);
        expect(entries.filter(entry => 'err' in entry)).toEqual([]);
      },
    );
    await fc.assert(property, {
      seed: 1,
      numRuns: RUNS_PER_FIELD * paths.length,
      endOnFailure: true,
    });
  },
);

test('an oversized gateway message is refused from its header alone', async () => {
  const { gateway } = await createTestStation(await startTestServer());
  const header = Buffer.from([0x81, 0xff, 0, 0, 0, 0, 0, 0, 0, 0]);
  header.writeUInt32BE(MAX_MESSAGE_BYTES + 1, 6);

  gateway.webSocket._socket.write(header);

  expect(await gateway.closeCode).toBe(MESSAGE_TOO_BIG);
});
