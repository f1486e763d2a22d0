import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRecordingLogger } from '../../../test/faults/recording-logger.js';
import {
  connectTestGateway,
  createTestStation,
  createUnitFrame,
} from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../time/durations.js';
import { SERVICE_RESTART_CLOSE_CODE } from '../gateways/protocol.js';
import { DISK_CHECK_INTERVAL_MS, isSpaceLow } from './disk-space.js';
import { PREALLOCATED_FILE_NAME } from './preallocation.js';

/** The station's frame 1 is stored. A reserve larger than any disk then makes the space low. */
async function startLowOnSpace() {
  const { logger, entries } = createRecordingLogger();
  const server = await startTestServer({ logger, config: { metricsPort: 0 } });
  const claimed = await createTestStation(server);
  await claimed.gateway.sendFrame();

  function setReserve(byteCount) {
    server.context.config.diskReserveBytes = byteCount;
    server.clock.advance(DISK_CHECK_INTERVAL_MS);
  }

  setReserve(Infinity);
  return { server, entries, freeSpace: () => setReserve(0), ...claimed };
}

test.each([
  [999, false, true],
  [1000, false, false],
  [1499, true, true],
  [1500, true, false],
])('with %i bytes free and a reserve of 1000, low goes from %s to %s', (bytes, wasLow, isLow) => {
  expect(isSpaceLow(bytes, 1000, wasLow)).toBe(isLow);
});

test('a live frame updates the station and is not acked', async () => {
  const { server, gateway, fetchStation } = await startLowOnSpace();

  await gateway.sendFrame({ levelM: 103 });
  server.clock.advance(MINUTE_MS);

  expect((await fetchStation()).levelM).toBe(103);
  expect((await gateway.readMessage('telemetry.ack')).sequence).toBe(1);
});

test('an alarm is still raised and pushed', async () => {
  const { server, gateway } = await startLowOnSpace();

  await gateway.sendFrame({ units: [createUnitFrame('u1', { state: 'fault' })] });

  expect(server.sentPushes).toContainEqual(expect.objectContaining({ level: 'critical' }));
});

test('a Stop still reaches the gateway', async () => {
  const { operator, station, gateway } = await startLowOnSpace();
  const id = randomUUID();

  await operator.post(`/units/${station.units[0].id}/commands`, { id, action: 'stop' });

  expect(await gateway.readMessage('command')).toMatchObject({ commandId: id, action: 'stop' });
});

test('a backfill gets only the periodic ack of the stored sequence', async () => {
  const { server, gateway } = await startLowOnSpace();

  await gateway.send({ type: 'telemetry.backfill', frames: [gateway.createFrame()] });
  server.clock.advance(2 * MINUTE_MS);
  await gateway.flush();

  const acks = gateway.getUnreadMessages('telemetry.ack');
  expect(acks.map(({ sequence }) => sequence)).toEqual([1, 1]);
});

test('an unstored backfill, which may hold a fault, keeps automatic starts blocked', async () => {
  const { server, station, gateway } = await startLowOnSpace();

  await gateway.send({ type: 'telemetry.backfill', frames: [gateway.createFrame()] });
  await gateway.sendFrame();

  expect(server.context.gatewayConnections.isBackfilling(station.id)).toBe(true);
});

test('a photo is refused as a temporary failure', async () => {
  const { server, operator } = await startLowOnSpace();

  const response = await fetch(`${server.url}/photos/${randomUUID()}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${operator.token}`, 'Content-Type': 'image/jpeg' },
    body: 'image',
  });

  expect(await response.json()).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('/health, the metrics and the log report low space until it recovers', async () => {
  const { server, entries, freeSpace } = await startLowOnSpace();
  const fetchReports = async () => ({
    health: (await server.anonymous.get('/health')).body.status,
    metric: /^headrace_disk_space_low (\d)$/m.exec(
      await (await fetch(server.metricsUrl)).text(),
    )[1],
    log: entries.findLast(({ msg }) => msg.startsWith('Disk space')).msg,
  });

  expect(await fetchReports()).toEqual({
    health: 'disk_space_low',
    metric: '1',
    log: 'Disk space low: storing no frames or photos',
  });
  freeSpace();
  expect(await fetchReports()).toEqual({ health: 'ok', metric: '0', log: 'Disk space recovered' });
});

test('after a recovery the gateway reconnects, and its unstored frames are stored', async () => {
  const { server, station, gateway, freeSpace } = await startLowOnSpace();
  const frame = gateway.createFrame({ levelM: 103 });
  await gateway.send({ type: 'telemetry', ...frame });

  freeSpace();
  expect(await gateway.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
  const reconnected = await connectTestGateway(server, gateway.options);

  expect(reconnected.accepted.lastSequence).toBe(1);
  expect((await reconnected.sendBackfill([frame])).sequence).toBe(2);
  const samples = server.context.telemetry.getRawSamples(station.id, 0, server.clock.now());
  expect(samples.map(({ levelM }) => levelM)).toEqual([102, 103]);
});

test('the preallocated file is deleted on a full disk, and written again after a recovery', async () => {
  const { logger } = createRecordingLogger();
  const { context, clock } = await startTestServer({ logger, config: { diskReserveBytes: 1600 } });
  const filePath = join(context.config.dataDirectory, PREALLOCATED_FILE_NAME);
  const sizes = [1600, Infinity, 1600].map(reserveBytes => {
    context.config.diskReserveBytes = reserveBytes;
    clock.advance(DISK_CHECK_INTERVAL_MS);
    return existsSync(filePath) ? statSync(filePath).size : null;
  });

  expect(sizes).toEqual([100, null, 100]);
});
