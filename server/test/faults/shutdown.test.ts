import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { parseConfig } from '../../src/config.js';
import { SERVICE_RESTART_CLOSE_CODE } from '../../src/modules/gateways/protocol.js';
import { startServer } from '../../src/server.js';
import { createFakeClock } from '../fake-clock.js';
import { createTemporaryDirectory } from '../temporary-directory.js';
import { connectTestGateway, createTestStation } from '../test-gateway.js';
import { startTestServer } from '../test-server.js';
import { createRecordingLogger } from './recording-logger.js';
import { PROCESS_TEST_TIMEOUT_MS, startServerProcess } from './server-process.js';

const BODY = JSON.stringify({ identifier: 'owner@example.com' });

/** Resolves once the server is handling the request, whose body has not been sent. */
async function openRequest(url) {
  const openedRequest = request(`${url}/auth/request`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'Content-Length': BODY.length,
      Expect: '100-continue',
    },
  });
  await once(openedRequest, 'continue');
  return openedRequest;
}

test(
  'SIGTERM finishes an open request, acks the frames and exits with 0',
  async () => {
    const server = await startServerProcess();
    const { gateway } = await createTestStation(server, {
      credentials: await server.addGateway(),
      operator: await server.signInOperator(),
    });
    const openedRequest = await openRequest(server.url);

    const exitCode = server.kill('SIGTERM');
    await expect.poll(() => server.logLines.join()).toContain('stopping');
    await gateway.sendFrame();
    const [response] = await once(openedRequest.end(BODY), 'response');

    expect(response.statusCode).toBe(202);
    expect(await gateway.closeCode).toBe(SERVICE_RESTART_CLOSE_CODE);
    expect(gateway.getUnreadMessages('telemetry.ack').at(-1).sequence).toBe(1);
    expect(await exitCode).toBe(0);
  },
  PROCESS_TEST_TIMEOUT_MS,
);

test('a request that never ends is aborted at the timeout', async () => {
  const { logger, entries } = createRecordingLogger();
  const config = parseConfig({
    PORT: '0',
    DATA_DIRECTORY: createTemporaryDirectory(),
    DISK_RESERVE_MB: '0',
  });
  const clock = createFakeClock();
  const server = await startServer({ config, clock, logger, mailSender: null, smsSender: null });
  const requestError = once(await openRequest(server.url), 'error');

  await server.stop(10);

  expect(await requestError).toMatchObject([{ code: 'ECONNRESET' }]);
  expect(entries).toContainEqual(expect.objectContaining({ abortedCount: 1 }));
});

test('the reconnect window in the close reason grows with the fleet', async () => {
  const server = await startTestServer();
  const gateways = await Promise.all(Array.from({ length: 10 }, () => connectTestGateway(server)));
  const closing = once(gateways[0].webSocket, 'close');

  await server.restart();

  const [, reason] = await closing;
  expect(reason.toString()).toBe('5');
});

test('a second server on the same data directory is refused', async () => {
  const server = await startTestServer();

  await expect(startTestServer({ config: server.context.config })).rejects.toThrow(
    'Another server is already running',
  );
  expect((await server.anonymous.get('/health')).status).toBe(200);
});
