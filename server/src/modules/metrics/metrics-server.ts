import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { createHttpServer } from '../../http/http-server.js';

/** A port of its own, because behind a loopback proxy every client of the API port looks local. */
export async function startMetricsServer(registry: Registry, port: number, host: string) {
  collectDefaultMetrics({ register: registry });
  const app = new Hono().get('/metrics', async c =>
    c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
  );
  const httpServer = createHttpServer(getRequestListener(app.fetch));
  const url = await httpServer.listen(port, host);
  return { url: `${url}/metrics`, stop: async () => void (await httpServer.close(0)) };
}
