import { expect, test } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';

test('metrics are off by default', async () => {
  expect((await startTestServer()).metricsUrl).toBeNull();
});

test('the API port serves no metrics, even to a signed-in user on loopback', async () => {
  const server = await startTestServer({ config: { metricsPort: 0 } });

  expect((await server.anonymous.get('/metrics')).status).toBe(401);
  expect((await server.signInDispatcher().get('/metrics')).status).toBe(404);
});

test('the metrics port reports connections, frames and requests without any id', async () => {
  const server = await startTestServer({ config: { metricsPort: 0 } });
  const { gateway, operator, station, fetchStation } = await createTestStation(server);
  await connectRealtimeClient(server, operator);
  await gateway.sendFrame();
  await gateway.sendFrame();
  server.clock.advance(1000);
  await fetchStation();
  await server.anonymous.get(`/unknown/${station.id}`);

  const text = await (await fetch(server.metricsUrl)).text();

  expect(server.metricsUrl).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'headrace_gateway_connections 1',
      'headrace_app_connections 1',
      'headrace_frames_committed_total 2',
      'headrace_frame_queue_bytes 0',
      'headrace_databases_writable 1',
      'headrace_http_request_duration_seconds_count{method="GET",route="/stations/:id",status="200"} 1',
    ]),
  );
  expect(text).not.toContain(station.id);
});
