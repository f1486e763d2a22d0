import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import { DUE_AT, startScheduleStation } from '../../../test/schedule-station.js';
import { createTemporaryDirectory } from '../../../test/temporary-directory.js';
import { connectTestGateway, createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { runAdminCommand } from '../../admin-commands.js';
import { DAY_MS } from '../../time/durations.js';
import { deletePhotoFiles } from '../photos/photo-files.js';
import { COMPLETE_MARKER_NAME, INCOMPLETE_MARKER_NAME } from './backup-markers.js';
import { BATCH_STATION_COUNT } from './restore.js';

const runBackup = (server, directory = join(createTemporaryDirectory(), 'new', 'backup')) =>
  runAdminCommand(server.context.config, ['backup', directory]);

const startRestoredServer = (server, { directory }) =>
  startTestServer({ startTime: server.clock.now(), config: { dataDirectory: directory } });

const createClientOf = (server, { token }) =>
  server.createClient({ Authorization: `Bearer ${token}` });

test('a restored server has the photos, and accepts the tokens and sign-in codes', async () => {
  const { server, operator, uploadPhoto } = await createServiceFixture();
  const photoPath = `/photos/${await uploadPhoto(operator)}`;
  const identifier = 'owner@example.com';
  await server.anonymous.post('/auth/request', { identifier });
  const [code] = server.sentMail[0].text.match(/\d{6}/);

  const backup = await runBackup(server);
  const restored = await startRestoredServer(server, backup);

  expect(backup).toMatchObject({ photoCount: 1, missingPhotoCount: 0 });
  expect(await createClientOf(restored, operator).get(photoPath)).toMatchObject({
    status: 200,
    body: (await operator.get(photoPath)).body,
  });
  expect((await restored.anonymous.post('/auth/verify', { identifier, code })).status).toBe(200);
});

test('a restored server does not repeat a run that the original made after the backup', async () => {
  const { server, operator, station, gateway, ...fixture } = await startScheduleStation();
  await fixture.addSchedule();
  await fixture.runUntil(DUE_AT - 10_000);
  const backup = await runBackup(server);
  await fixture.runUntil(DUE_AT + 10_000);
  expect(await fixture.listSentCommands()).toHaveLength(1);

  const restored = await startRestoredServer(server, backup);
  const restoredGateway = await connectTestGateway(restored, gateway.options);
  await restoredGateway.sendFrame();
  restored.clock.advance(10_000);
  await restoredGateway.flush();

  expect(restoredGateway.getUnreadMessages('command')).toEqual([]);
  const { body } = await createClientOf(restored, operator).get(
    `/stations/${station.id}/schedules`,
  );
  expect(Date.parse(body.items[0].nextRunAt)).toBe(DUE_AT + 7 * DAY_MS);
});

test('a restore warns once per station, also when a restart interrupts it', async () => {
  const server = await startTestServer();
  const stationCount = BATCH_STATION_COUNT + 1;
  for (let index = 0; index < stationCount; index++) {
    await createTestStation(server);
  }
  const backup = await runBackup(server);
  const restored = await startRestoredServer(server, backup);

  await restored.restart();
  restored.clock.advance(1000);

  expect(restored.sentPushes).toHaveLength(stationCount);
  expect(JSON.stringify(restored.sentPushes[0])).toContain('restored from a backup');
  expect(existsSync(join(backup.directory, COMPLETE_MARKER_NAME))).toBe(false);
});

test('a backup finishes while the server commits between all of its steps', async () => {
  const server = await startTestServer();
  const connection = server.context.database.$client;
  connection.exec('CREATE TABLE filler AS SELECT zeroblob(4000000) AS bytes');
  let writer = setImmediate(function writeRow() {
    connection.exec("INSERT INTO filler VALUES ('row')");
    writer = setImmediate(writeRow);
  });

  const backup = await runBackup(server).finally(() => clearImmediate(writer));

  const { database } = (await startRestoredServer(server, backup)).context;
  expect(database.$client.pragma('integrity_check', { simple: true })).toBe('ok');
});

test('a photo whose files are gone is counted and does not fail the backup', async () => {
  const { server, operator, uploadPhoto } = await createServiceFixture();
  await deletePhotoFiles(server.context.config.dataDirectory, await uploadPhoto(operator));

  expect(await runBackup(server)).toMatchObject({ photoCount: 0, missingPhotoCount: 1 });
});

test('only its owner can read a backup', async () => {
  const { directory } = await runBackup(await startTestServer());

  for (const name of ['.', 'headrace.sqlite', 'telemetry.sqlite', 'photos']) {
    expect(statSync(join(directory, name)).mode & 0o077, name).toBe(0);
  }
});

test('a directory that is not empty is left as it is', async () => {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'headrace.sqlite'), 'earlier backup');

  await expect(runBackup(await startTestServer(), directory)).rejects.toThrow('not empty');

  expect(readdirSync(directory)).toEqual(['headrace.sqlite']);
  expect(readFileSync(join(directory, 'headrace.sqlite'), 'utf8')).toBe('earlier backup');
});

test('a wrong DATA_DIRECTORY is refused and not created', async () => {
  const dataDirectory = join(createTemporaryDirectory(), 'mistyped');

  await expect(
    runAdminCommand({ dataDirectory }, ['backup', createTemporaryDirectory()]),
  ).rejects.toThrow('has no headrace.sqlite');
  expect(existsSync(dataDirectory)).toBe(false);
});

test('a failed backup leaves no file', async () => {
  const [dataDirectory, directory] = [createTemporaryDirectory(), createTemporaryDirectory()];
  for (const name of ['headrace.sqlite', 'telemetry.sqlite']) {
    writeFileSync(join(dataDirectory, name), 'garbage'.repeat(100));
  }

  const config = { dataDirectory, diskReserveBytes: 0 };

  await expect(runAdminCommand(config, ['backup', directory])).rejects.toThrow('not a database');
  expect(readdirSync(directory)).toEqual([]);
});

test('a server refuses to start on an interrupted backup', async () => {
  const dataDirectory = createTemporaryDirectory();
  writeFileSync(join(dataDirectory, INCOMPLETE_MARKER_NAME), '');

  await expect(startTestServer({ config: { dataDirectory } })).rejects.toThrow('did not finish');
});

test('a restore excludes every unit from modes and scheduled starts', async () => {
  const server = await startTestServer();
  const { operator, station } = await createTestStation(server);
  const restored = await startRestoredServer(server, await runBackup(server));

  const client = restored.createClient({ Authorization: `Bearer ${operator.token}` });
  const { body } = await client.get(`/stations/${station.id}`);

  expect(body.units.map(unit => unit.exclusion?.reason)).toEqual([
    'server_restored',
    'server_restored',
  ]);
});

test("a backup that would use up the reserve of the server's disk is refused", async () => {
  const { context } = await startTestServer();
  const directory = createTemporaryDirectory();
  const config = { ...context.config, diskReserveBytes: Number.MAX_SAFE_INTEGER };

  await expect(runAdminCommand(config, ['backup', directory])).rejects.toThrow('DISK_RESERVE_MB');
  expect(readdirSync(directory)).toEqual([]);
});
