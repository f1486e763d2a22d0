import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { MAX_MESSAGES_PER_WINDOW } from '../../src/modules/gateways/gateway-socket.js';
import { connectRealtimeClient } from '../realtime-client.js';
import { createTestStation } from '../test-gateway.js';
import { startTestServer } from '../test-server.js';
import { createRecordingLogger } from './recording-logger.js';

async function setUpStations() {
  const { logger, countEntries } = createRecordingLogger();
  const server = await startTestServer({ logger });
  const faulty = await createTestStation(server);
  const { gateway, operator, station } = await createTestStation(server);
  const phone = await connectRealtimeClient(server, operator, [station.id]);

  const waitForLogEntry = message => expect.poll(() => countEntries(message)).toBe(1);

  async function expectOtherStationServed() {
    expect((await gateway.sendBackfill([gateway.createFrame()])).sequence).toBe(1);
    await gateway.sendFrame({ levelM: 103.5 });
    expect(JSON.stringify(await phone.readMessages())).toContain('103.5');
  }

  return { server, faulty, countEntries, waitForLogEntry, expectOtherStationServed };
}

test('a flooding gateway is paused and logged once', async () => {
  const { faulty, waitForLogEntry, expectOtherStationServed } = await setUpStations();

  for (let index = 0; index < 5 * MAX_MESSAGES_PER_WINDOW; index++) {
    const frame = faulty.gateway.createFrame();
    faulty.gateway.webSocket.send(JSON.stringify({ type: 'telemetry', ...frame }));
  }

  await waitForLogEntry('Gateway paused for exceeding its budget');
  await expectOtherStationServed();
});

test('a gateway that sends binary garbage is closed and logged once, and gets no ack', async () => {
  const { faulty, waitForLogEntry, expectOtherStationServed } = await setUpStations();

  for (let byte = 0; byte < 256; byte++) faulty.gateway.webSocket.send(Buffer.alloc(100, byte));
  await faulty.gateway.closeCode;

  await waitForLogEntry('Gateway sent too many invalid messages');
  expect(faulty.gateway.getUnreadMessages('telemetry.ack')).toEqual([]);
  await expectOtherStationServed();
});

test('a phone that stops reading is dropped and logged once', async () => {
  const { server, faulty, countEntries, expectOtherStationServed } = await setUpStations();
  const { realtime } = server.context;
  const stationId = faulty.station.id;
  const phone = await connectRealtimeClient(server, faulty.operator, [stationId]);
  phone.socket.on('error', () => {}).pause();

  while (realtime.hasSubscribers(stationId)) {
    realtime.publishToStation(stationId, { type: 'error', message: 'x'.repeat(256 * 1024) });
    await yieldToEventLoop();
  }

  expect(countEntries('App socket stopped reading')).toBe(1);
  await expectOtherStationServed();
});
