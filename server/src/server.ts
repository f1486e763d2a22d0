import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app.js';
import { closeContext, createContext, type ServerContext, type ServerOptions } from './context.js';
import { routeUpgrades, type UpgradeHandler } from './http/upgrade-router.js';
import { startAlarms } from './modules/alarms/start-alarms.js';
import { startAuth } from './modules/auth/start-auth.js';
import { startCommandTimeouts } from './modules/commands/command-timeouts.js';
import { startDispatch } from './modules/dispatch/start-dispatch.js';
import { startEarlyWarning } from './modules/early-warning/start-early-warning.js';
import { registerExclusionWatcher } from './modules/exclusions/exclusion-watcher.js';
import { startGatewayEndpoint } from './modules/gateways/endpoint.js';
import { GATEWAY_PATH } from './modules/gateways/protocol.js';
import { startProvisioningWatcher } from './modules/gateways/provisioning-watcher.js';
import { startNewsDelivery } from './modules/news/news-delivery.js';
import { registerModeRunner } from './modules/modes/mode-runner.js';
import { startNotifications } from './modules/notifications/start-notifications.js';
import { REALTIME_PATH, startRealtimeEndpoint } from './modules/realtime/endpoint.js';
import { startScheduleRunner } from './modules/schedules/runner.js';
import { registerScheduleWatcher } from './modules/schedules/schedule-watcher.js';
import { registerEquipmentSync } from './modules/stations/equipment.js';
import { finishStationDeletions } from './modules/stations/station-deletion.js';

export interface RunningServer {
  url: string;
  context: ServerContext;
  stop(): Promise<void>;
}

type StopTask = () => void | Promise<void>;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const context = createContext(options);
  const { config, logger } = context;

  // First, so that no event of a later startup step goes without its notification.
  const stopNotifications = startNotifications(context);
  finishStationDeletions(context);
  registerEquipmentSync(context);
  registerExclusionWatcher(context);
  registerScheduleWatcher(context);
  registerModeRunner(context);
  const gatewayEndpoint = startGatewayEndpoint(context);
  const realtimeEndpoint = startRealtimeEndpoint(context);

  // Started in this order and stopped in reverse.
  const stopTasks: StopTask[] = [
    stopNotifications,
    startAuth(context),
    startAlarms(context),
    startEarlyWarning(context),
    startCommandTimeouts(context),
    startProvisioningWatcher(context),
    startDispatch(context),
    startNewsDelivery(context),
    realtimeEndpoint.stop,
    gatewayEndpoint.stop,
    startScheduleRunner(context),
  ];

  const handleRequest = getRequestListener(createApp(context).fetch);
  const httpServer = createServer((request, response) => void handleRequest(request, response));
  routeUpgrades(
    httpServer,
    new Map<string, UpgradeHandler>([
      [GATEWAY_PATH, gatewayEndpoint.handleUpgrade],
      [REALTIME_PATH, realtimeEndpoint.handleUpgrade],
    ]),
    logger,
  );
  httpServer.listen(config.port, config.host);
  await once(httpServer, 'listening');
  const { address, family, port } = httpServer.address() as AddressInfo;

  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    context,
    async stop() {
      httpServer.close();
      httpServer.closeAllConnections();
      for (const stopTask of stopTasks.toReversed()) await stopTask();
      closeContext(context);
    },
  };
}
