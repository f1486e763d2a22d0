import type { Logger } from 'pino';
import type { MailSender, SmsSender } from './adapters/senders.js';
import type { Config } from './config.js';
import { type Database, openDatabase } from './database/database.js';
import { lockDataDirectory } from './database/directory-lock.js';
import { createDomainEvents, type DomainEvents } from './domain-events.js';
import {
  createGatewayConnections,
  type GatewayConnections,
} from './modules/gateways/gateway-connections.js';
import { createLiveStations, type LiveStations } from './modules/live/live-stations.js';
import type { ModeStatus } from './modules/modes/status-schemas.js';
import type { PushSender } from './modules/notifications/push-sender.js';
import { createStoredPushSender } from './modules/notifications/stored-push-sender.js';
import { createRealtimeHub, type RealtimeHub } from './modules/realtime/realtime-hub.js';
import { openTelemetryStore } from './modules/telemetry/telemetry-store.js';
import type { TelemetryStore } from './modules/telemetry/telemetry-types.js';
import { createWeatherCells, type WeatherCells } from './modules/weather/weather-cells.js';
import type { WeatherSource } from './modules/weather/weather-source.js';
import type { Clock } from './time/clock.js';
import { createGuardedClock } from './time/guarded-clock.js';

/** What an entry point supplies: production adapters, or the stand-ins of dev/ and test/. */
export interface ServerOptions {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** Null when the channel is not configured. */
  mailSender: MailSender | null;
  smsSender: SmsSender | null;
  /** Defaults to the stored delivery over the realtime socket. */
  pushSender?: PushSender;
  /** Absent when no weather service is configured. */
  weatherSource?: WeatherSource;
}

/** The state of one running server. Every service function takes it as its first argument. */
export interface ServerContext extends ServerOptions {
  unlockDataDirectory: () => void;
  database: Database;
  /** Low while the free space is within `config.diskReserveBytes`. */
  diskSpace: { isLow: boolean };
  domainEvents: DomainEvents;
  telemetry: TelemetryStore;
  liveStations: LiveStations;
  gatewayConnections: GatewayConnections;
  realtime: RealtimeHub;
  /** By station id, for the stations in an automatic mode that have sent a frame. */
  modeStatuses: Map<string, ModeStatus>;
  pushSender: PushSender;
  weatherCells: WeatherCells;
}

export function createContext(options: ServerOptions): ServerContext {
  const { config, logger } = options;
  const clock = createGuardedClock(options.clock, logger);
  const unlockDataDirectory = lockDataDirectory(config.dataDirectory, 'server');
  const database = openDatabase(config.dataDirectory);
  const domainEvents = createDomainEvents(logger);
  const realtime = createRealtimeHub();
  return {
    ...options,
    clock,
    unlockDataDirectory,
    database,
    diskSpace: { isLow: false },
    domainEvents,
    telemetry: openTelemetryStore(config.dataDirectory, database, clock, domainEvents),
    liveStations: createLiveStations(database, clock, domainEvents),
    gatewayConnections: createGatewayConnections(clock),
    realtime,
    modeStatuses: new Map(),
    weatherCells: createWeatherCells(),
    pushSender: options.pushSender ?? createStoredPushSender(database, clock, realtime),
  };
}

export function closeContext(context: ServerContext): void {
  context.liveStations.close();
  context.telemetry.close();
  context.database.$client.close();
  context.unlockDataDirectory();
}
