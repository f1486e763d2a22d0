import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { parseConfig } from '../src/config.js';
import { createTemporaryDirectory } from '../test/temporary-directory.js';
import { startDevServer } from './dev-server.js';

function startOnDirectory(dataDirectory) {
  return startDevServer({
    config: parseConfig({ PORT: '0', DATA_DIRECTORY: dataDirectory, DISK_RESERVE_MB: '0' }),
    logger: pino({ level: 'error' }),
    controlPort: 0,
    historyDays: 2,
    onSentMessage() {},
  });
}

async function requestJson(url, { method = 'GET', body, token } = {}) {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  const response = await fetch(url, { method, headers, body: body && JSON.stringify(body) });
  const text = await response.text();
  expect(response.ok, text).toBe(true);
  return text && JSON.parse(text);
}

async function signInDemoOperator({ serverUrl, controlUrl }) {
  const identifier = 'operator@example.com';
  await requestJson(`${serverUrl}/auth/request`, { method: 'POST', body: { identifier } });
  const [{ code }] = (await requestJson(`${controlUrl}/state`)).sentMessages;
  const body = { identifier, code };
  return (await requestJson(`${serverUrl}/auth/verify`, { method: 'POST', body })).token;
}

test('serves the same demo stations after a restart', async () => {
  const dataDirectory = createTemporaryDirectory();
  await (await startOnDirectory(dataDirectory)).stop();
  const devServer = await startOnDirectory(dataDirectory);
  onTestFinished(devServer.stop);
  const token = await signInDemoOperator(devServer);

  const fetchStations = () => requestJson(`${devServer.serverUrl}/stations`, { token });
  await expect
    .poll(async () => (await fetchStations()).items.map(station => station.online))
    .toEqual([true, true, true, false]);
  expect((await requestJson(`${devServer.controlUrl}/state`)).unclaimedSerials).toHaveLength(2);
});

test("replays a flood with daily totals that match the plant's meter, and stops a unit", async () => {
  const devServer = await startOnDirectory(createTemporaryDirectory());
  onTestFinished(devServer.stop);
  const { serverUrl, controlUrl } = devServer;
  const days = [2, 20, 150, 50].map(flowM3s => ({ flowM3s, precipMm: 10, tempC: 9 }));
  const report = await requestJson(`${controlUrl}/replays`, {
    method: 'POST',
    body: { name: 'Flood', days },
  });
  for (const { serverKwh, meterKwh, complete } of report.days.slice(0, -1)) {
    expect(Math.abs(serverKwh / meterKwh - 1)).toBeLessThan(0.001);
    expect(complete).toBe(true);
  }

  const token = await signInDemoOperator(devServer);
  const { units } = await requestJson(`${serverUrl}/stations/${report.stationId}`, { token });
  const body = { id: crypto.randomUUID(), action: 'stop', supersede: true };
  await requestJson(`${serverUrl}/units/${units[0].id}/commands`, { method: 'POST', body, token });
  await expect
    .poll(() => requestJson(`${serverUrl}/commands/${body.id}`, { token }))
    .toMatchObject({ status: 'done' });
  expect((await requestJson(`${controlUrl}/plants/${report.serial}`)).units[0].state).toBe(
    'stopped',
  );
});
