import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ACK_TIMEOUT_MS } from '../../src/modules/commands/command-rules.js';
import { DAY_MS, MINUTE_MS } from '../../src/time/durations.js';
import { connectTestGateway, createTestStation, createUnitFrame } from '../test-gateway.js';
import { startTestServer } from '../test-server.js';
import { createRecordingLogger } from './recording-logger.js';
import { PROCESS_TEST_TIMEOUT_MS, startServerProcess } from './server-process.js';

const postStart = (operator, station, id = randomUUID()) =>
  operator.post(`/units/${station.units[0].id}/commands`, { id, action: 'start' });

// Only Linux can change the limit of a running process, which the recovery needs.
test.runIf(process.platform === 'linux')(
  'while no file can be written, nothing is acked or sent, and the server recovers by itself',
  async () => {
    const server = await startServerProcess();
    const setFileSizeLimit = limit =>
      execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${limit}:`]);
    const fetchHealth = async () => (await server.anonymous.get('/health')).status;
    const operator = await server.signInOperator();
    const addStation = async () =>
      createTestStation(server, { operator, credentials: await server.addGateway() });
    const [backfilling, live] = [await addStation(), await addStation()];
    const rule = { metric: 'temp', op: 'gt', threshold: 80, durationS: 0, level: 'warning' };
    await operator.post(`/stations/${live.station.id}/alarm-rules`, rule);
    const hotValues = { levelM: 103, units: [createUnitFrame('u1', { tempC: 95 })] };
    const startedAt = Date.now() - 10 * MINUTE_MS;
    const frames = [0, 1, 2].map(index =>
      backfilling.gateway.createFrame({ ts: startedAt + index * MINUTE_MS }),
    );
    await backfilling.gateway.sendBackfill(frames.slice(0, 1));
    await live.gateway.sendFrame();

    setFileSizeLimit(0);
    await backfilling.gateway.send({ type: 'telemetry.backfill', frames: frames.slice(1) });
    await backfilling.gateway.closeCode;
    await live.gateway.sendFrame(hotValues);
    const commandId = randomUUID();

    expect(backfilling.gateway.getUnreadMessages('telemetry.ack')).toEqual([]);
    expect((await postStart(operator, live.station, commandId)).body).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
    await live.gateway.flush();
    expect(live.gateway.getUnreadMessages('command')).toEqual([]);
    expect((await live.fetchStation()).levelM).toBe(103);
    await expect.poll(fetchHealth).toBe(503);
    await expect.poll(() => server.logLines.join()).toContain('Backfill commit failed');

    setFileSizeLimit('unlimited');
    await expect.poll(fetchHealth).toBe(200);
    await live.gateway.sendFrame(hotValues);
    expect((await postStart(operator, live.station, commandId)).body.id).toBe(commandId);
    expect((await live.gateway.readMessage('command')).commandId).toBe(commandId);
    const { items: events } = (await operator.get(`/stations/${live.station.id}/events`)).body;
    expect(events.filter(({ source }) => source === 'rule')).toHaveLength(1);

    await server.kill('SIGKILL');
    await server.start();
    const { accepted } = await connectTestGateway(server, backfilling.gateway.options);
    expect(accepted.lastSequence).toBe(3);
  },
  PROCESS_TEST_TIMEOUT_MS,
);

async function setUpStation() {
  const { logger, entries } = createRecordingLogger();
  const server = await startTestServer({ logger });
  const claimed = await createTestStation(server);
  await claimed.gateway.sendFrame();
  const setWritable = isWritable =>
    server.context.database.$client.pragma(`query_only = ${!isWritable}`);
  return { server, entries, setWritable, ...claimed };
}

test('a command whose timeout could not be saved times out later', async () => {
  const { server, operator, station, setWritable, entries } = await setUpStation();
  const { id } = (await postStart(operator, station)).body;

  setWritable(false);
  server.clock.advance(ACK_TIMEOUT_MS);
  setWritable(true);
  server.clock.advance(MINUTE_MS);

  expect((await operator.get(`/commands/${id}`)).body.status).toBe('timeout');
  expect(entries).toContainEqual(expect.objectContaining({ commandId: id }));
});

test('a command that has left is not reported as refused when its status cannot be saved', async () => {
  const { server, operator, station, gateway, setWritable } = await setUpStation();
  server.context.domainEvents.on('command.changed', () => setWritable(false));

  const { body: command } = await postStart(operator, station);
  setWritable(true);

  expect((await gateway.readMessage('command')).commandId).toBe(command.id);
});

test('a device event that cannot be saved is not acked', async () => {
  const { server, gateway, setWritable } = await setUpStation();
  const event = { id: 'e1', level: 'warning', code: 'oil_low', text: 'Oil low', active: true };

  setWritable(false);
  await gateway.send({ type: 'device.event', ts: server.clock.now(), ...event });
  setWritable(true);

  expect(await gateway.closeCode).toBe(1011);
  expect(gateway.getUnreadMessages('message.ack')).toEqual([]);
});

test("a read succeeds when the token's last use cannot be saved", async () => {
  const { server, operator, setWritable } = await setUpStation();
  await server.restart(2 * DAY_MS);

  setWritable(false);
  const { status } = await operator.get('/stations');
  setWritable(true);

  expect(status).toBe(200);
});
