import { once } from 'node:events';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { SERVICE_RESTART_CLOSE_CODE } from '../../src/modules/gateways/protocol.js';
import { startGatewayHarness } from '../../test/gateway-harness.js';
import { openWebSocketConnection } from './connection.js';

test.each([
  [SERVICE_RESTART_CLOSE_CODE, '25000', 25_000],
  [SERVICE_RESTART_CLOSE_CODE, 'Service restart', 0],
  [1008, '25000', 0],
])('close code %i with reason "%s" gives a window of %i ms', async (code, reason, expectedMs) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  server.on('connection', socket => socket.close(code, reason));
  await once(server, 'listening');
  const access = { serverUrl: `http://127.0.0.1:${server.address().port}`, serial: '', secret: '' };

  const windowMs = await new Promise(resolve =>
    openWebSocketConnection(access, { onOpen() {}, onClose: (_reason, ms) => resolve(ms) }),
  );

  expect(windowMs).toBe(expectedMs);
});

test("the gateway waits a random share of the server's reconnect window", async () => {
  const harness = await startGatewayHarness();
  const { server } = harness;
  harness.connect();
  const { connectionCount } = server;
  const randomSpy = vi.spyOn(Math, 'random').mockReturnValue(0.5);
  onTestFinished(() => randomSpy.mockRestore());

  server.listener.onClose('Restart', 20_000);

  await harness.advanceSeconds(10);
  expect(server.connectionCount).toBe(connectionCount);
  await harness.advanceSeconds(2);
  expect(server.connectionCount).toBe(connectionCount + 1);
});
