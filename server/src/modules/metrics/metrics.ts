import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../../context.js';
import type { HttpEnvironment } from '../../http/router.js';
import { getAvailableBytes } from '../disk-space/disk-space.js';
import { areDatabasesWritable } from '../health/health-check.js';

export type Metrics = ReturnType<typeof createMetrics>;

/** No metric has a label per station, and none is updated per frame. */
export function createMetrics(context: ServerContext) {
  const registry = new Registry();
  registerGauges(context, registry);
  registerCounters(context, registry);

  const requestDuration = new Histogram({
    name: 'headrace_http_request_duration_seconds',
    help: 'Time to handle an API request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.02, 0.1, 0.5, 2, 10],
    registers: [registry],
  });
  const measureRequest = createMiddleware<HttpEnvironment>(async (c, next) => {
    const stopTimer = requestDuration.startTimer();
    await next();
    stopTimer({ method: c.req.method, route: routePath(c, -1), status: c.res.status });
  });

  return { registry, measureRequest };
}

function registerGauges(context: ServerContext, registry: Registry): void {
  function addGauge(name: string, help: string, readValue: () => number): void {
    new Gauge({
      name: `headrace_${name}`,
      help,
      registers: [registry],
      collect() {
        this.set(readValue());
      },
    });
  }

  const { config, diskSpace, gatewayConnections, realtime, telemetry } = context;
  addGauge('gateway_connections', 'Connected gateways', () => gatewayConnections.list().length);
  addGauge('app_connections', 'Authenticated app sockets', realtime.countClients);
  addGauge('frame_queue_bytes', 'Uncommitted frames', () => telemetry.getLogStatus().queuedBytes);
  addGauge('databases_writable', 'The result of /health, 1 or 0', () =>
    Number(areDatabasesWritable(context)),
  );
  addGauge('disk_available_bytes', 'Free space in DATA_DIRECTORY', () =>
    getAvailableBytes(config.dataDirectory),
  );
  addGauge('disk_space_low', '1 while no frames or photos are stored', () =>
    Number(diskSpace.isLow),
  );
}

function registerCounters({ domainEvents, telemetry }: ServerContext, registry: Registry): void {
  new Counter({
    name: 'headrace_frames_committed_total',
    help: 'Frames written to the frame log',
    registers: [registry],
    collect() {
      this.reset();
      this.inc(telemetry.getLogStatus().committedFrameCount);
    },
  });

  const commandCounter = new Counter({
    name: 'headrace_commands_finished_total',
    help: 'Commands by their final status',
    labelNames: ['origin', 'status'],
    registers: [registry],
  });
  domainEvents.on('command.changed', ({ origin, status, finishedAt }) => {
    if (finishedAt !== null) commandCounter.inc({ origin, status });
  });

  const eventCounter = new Counter({
    name: 'headrace_events_total',
    help: 'Recorded events and alarms',
    labelNames: ['level'],
    registers: [registry],
  });
  domainEvents.on('event.created', ({ level }) => eventCounter.inc({ level }));
}
