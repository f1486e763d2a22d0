import { getRequestListener } from '@hono/node-server';
import { createApp } from './app.js';
import { closeContext, createContext, type ServerContext, type ServerOptions } from './context.js';
import { createHttpServer } from './http/http-server.js';
import { routeUpgrades, type UpgradeHandler } from './http/upgrade-router.js';
import { startAlarms } from './modules/alarms/start-alarms.js';
import { startAuth } from './modules/auth/start-auth.js';
import { assertNotIncompleteBackup, startRestore } from './modules/backup/restore.js';
import { startCommandTimeouts } from './modules/commands/command-timeouts.js';
import { startDiskSpaceMonitor } from './modules/disk-space/disk-space.js';
import { startDispatch } from './modules/dispatch/start-dispatch.js';
import { startEarlyWarning } from './modules/early-warning/start-early-warning.js';
import { registerExclusionWatcher } from './modules/exclusions/exclusion-watcher.js';
import { startWaterForecasts } from './modules/forecasts/water/start-water-forecasts.js';
import { startGatewayEndpoint } from './modules/gateways/endpoint.js';
import { GATEWAY_PATH } from './modules/gateways/protocol.js';
import { startProvisioningWatcher } from './modules/gateways/provisioning-watcher.js';
import { createMetrics } from './modules/metrics/metrics.js';
import { startMetricsServer } from './modules/metrics/metrics-server.js';
import { startNewsDelivery } from './modules/news/news-delivery.js';
import { registerModeRunner } from './modules/modes/mode-runner.js';
import { startNotifications } from './modules/notifications/start-notifications.js';
import { REALTIME_PATH, startRealtimeEndpoint } from './modules/realtime/endpoint.js';
import { startRetention } from './modules/retention/retention.js';
import { startScheduleRunner } from './modules/schedules/runner.js';
import { registerScheduleWatcher } from './modules/schedules/schedule-watcher.js';
import { registerEquipmentSync } from './modules/stations/equipment.js';
import { finishStationDeletions } from './modules/stations/station-deletion.js';
import { startWeatherRefresh } from './modules/weather/weather-refresh.js';
import { SECOND_MS } from './time/durations.js';

const REQUEST_DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

export interface RunningServer {
  url: string;
  metricsUrl: string | null;
  context: ServerContext;
  /** Open requests get `requestTimeoutMs` to finish. */
  stop(requestTimeoutMs?: number): Promise<void>;
}

type StopTask = () => void | Promise<void>;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  assertNotIncompleteBackup(options.config.dataDirectory);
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
    startDiskSpaceMonitor(context),
    startRestore(context),
    startAuth(context),
    startAlarms(context),
    startEarlyWarning(context),
    startCommandTimeouts(context),
    startProvisioningWatcher(context),
    startDispatch(context),
    startNewsDelivery(context),
    startWaterForecasts(context),
    startWeatherRefresh(context),
    startRetention(context),
    realtimeEndpoint.stop,
    gatewayEndpoint.stop,
    startScheduleRunner(context),
  ];

  const metrics = createMetrics(context);
  const httpServer = createHttpServer(getRequestListener(createApp(context, metrics).fetch));
  routeUpgrades(
    httpServer.server,
    new Map<string, UpgradeHandler>([
      [GATEWAY_PATH, gatewayEndpoint.handleUpgrade],
      [REALTIME_PATH, realtimeEndpoint.handleUpgrade],
    ]),
    logger,
  );
  const url = await httpServer.listen(config.port, config.host);
  const metricsServer =
    config.metricsPort === null
      ? null
      : await startMetricsServer(metrics.registry, config.metricsPort, config.metricsHost);

  return {
    url,
    metricsUrl: metricsServer?.url ?? null,
    context,
    async stop(requestTimeoutMs = REQUEST_DRAIN_TIMEOUT_MS) {
      // Requests finish first, while their commands can still reach the gateways.
      const abortedCount = await httpServer.close(requestTimeoutMs);
      if (abortedCount > 0) logger.warn({ abortedCount }, 'Open requests aborted');
      await metricsServer?.stop();
      for (const stopTask of stopTasks.toReversed()) await stopTask();
      closeContext(context);
    },
  };
}
