import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import type { Config } from '../src/config.js';
import type { ServerOptions } from '../src/context.js';
import { startServer } from '../src/server.js';
import { systemClock } from '../src/time/clock.js';
import { createControlApp } from './control/control-app.js';
import type { SentMessage } from './control/schemas.js';
import { startOverheatingLink } from './demo/demo-overheating.js';
import { seedDemoSchedules } from './demo/demo-schedules.js';
import { seedDemo } from './demo/seed-demo.js';
import { createFakeSenders } from './fake-senders.js';
import { createFleet } from './fleet/fleet.js';
import { loadPlantRecords } from './fleet/plant-record.js';
import { createWeatherFixture } from './weather/weather-fixture.js';

interface DevServerOptions {
  config: Config;
  logger: Logger;
  controlPort: number;
  historyDays: number;
  onSentMessage: (message: SentMessage) => void;
}

/** The real server with fake senders, the simulated plants and the control API. */
export async function startDevServer(options: DevServerOptions) {
  const { config, logger } = options;
  const { sentMessages, ...senders } = createFakeSenders(systemClock, options.onSentMessage);
  const weather = createWeatherFixture(systemClock);
  const serverOptions: ServerOptions = {
    config,
    logger,
    clock: systemClock,
    weatherSource: weather.source,
    ...senders,
  };
  await seedDemo(serverOptions, options.historyDays);

  const server = await startServer(serverOptions);
  seedDemoSchedules(server.context);
  startOverheatingLink(server.context);
  const fleet = createFleet(server);
  const plants = loadPlantRecords(server.context).map(record => fleet.add(record));
  const isHistoryLoaded = () =>
    plants.every(({ gateway, record }) => gateway.isLive() || !record.switches.linkUp);

  const controlApp = createControlApp({ server, fleet, weather, sentMessages, isHistoryLoaded });
  const handleRequest = getRequestListener(controlApp.fetch);
  const controlServer = createServer((request, response) => void handleRequest(request, response));
  // The control API issues tokens without authentication, so it ignores HOST.
  await once(controlServer.listen(options.controlPort, '127.0.0.1'), 'listening');

  return {
    serverUrl: server.url,
    controlUrl: `http://127.0.0.1:${(controlServer.address() as AddressInfo).port}`,
    async stop(): Promise<void> {
      controlServer.close();
      controlServer.closeAllConnections();
      fleet.stop();
      await server.stop();
    },
  };
}
