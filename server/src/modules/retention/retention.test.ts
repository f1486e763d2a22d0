import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/durations.js';
import { commands } from '../commands/tables.js';
import { events } from '../events/tables.js';
import { deviceEventReceipts } from '../gateways/state-tables.js';
import { BATCH_ROW_COUNT, MODE_COMMAND_RETENTION_MS, RECEIPT_RETENTION_MS } from './retention.js';

test("old mode commands go in batches; recent ones and the owner's own stay", async () => {
  const server = await startTestServer();
  const { station } = await createTestStation(server);
  const { database } = server.context;
  const expiredAt = server.clock.now() - MODE_COMMAND_RETENTION_MS;
  const createRow = (origin, createdAt, id = randomUUID()) => {
    const values = { action: 'stop', status: 'done', finishedAt: createdAt };
    return { id, stationId: station.id, origin, createdAt, ...values };
  };
  const rows = [
    createRow('user', expiredAt, 'by-user'),
    createRow('schedule', expiredAt, 'by-schedule'),
    createRow('mode', expiredAt + DAY_MS, 'recent'),
    ...Array.from({ length: 2 * BATCH_ROW_COUNT + 1 }, () => createRow('mode', expiredAt)),
  ];
  database.insert(commands).values(rows).run();
  const listIds = () =>
    database
      .select()
      .from(commands)
      .all()
      .map(({ id }) => id);

  server.clock.advance(MINUTE_MS);
  expect(listIds()).toHaveLength(rows.length - BATCH_ROW_COUNT);
  server.clock.advance(SECOND_MS);
  expect(listIds()).toEqual(['by-user', 'by-schedule', 'recent']);
});

test('a device event outlives its receipt', async () => {
  const server = await startTestServer();
  const { gateway } = await createTestStation(server);
  const event = { id: 'e1', level: 'info', code: 'oil_low', text: 'Oil low', active: true };
  await gateway.send({ type: 'device.event', ts: server.clock.now(), ...event });
  async function countReceiptsAfter(downtimeMs) {
    await server.restart(downtimeMs);
    server.clock.advance(MINUTE_MS);
    return server.context.database.$count(deviceEventReceipts);
  }

  expect(await countReceiptsAfter(RECEIPT_RETENTION_MS - DAY_MS)).toBe(1);
  expect(await countReceiptsAfter(DAY_MS)).toBe(0);
  expect(await server.context.database.$count(events, eq(events.code, 'oil_low'))).toBe(1);
});
