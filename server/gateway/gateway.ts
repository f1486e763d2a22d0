import type { Logger } from 'pino';
import type { PlantValues } from '../src/modules/gateways/protocol.js';
import { MINUTE_MS, SECOND_MS } from '../src/time/durations.js';
import { createGuardedClock } from '../src/time/guarded-clock.js';
import { createCommandExecutor } from './control/command-executor.js';
import { createLevelProtection } from './control/level-protection.js';
import { createSafety } from './control/safety.js';
import { createConditionReporter } from './device-events.js';
import type { GatewayClock } from './gateway-clock.js';
import type { GatewayContext } from './gateway-context.js';
import type { OpenConnection } from './link/connection.js';
import { createServerLink, type ServerLink } from './link/server-link.js';
import type { PlantDriver, PlantSample } from './plant-driver.js';
import { createUnknownValues, POLL_INTERVAL_MS, startPlantPoller } from './plant-poller.js';
import { createServerTime } from './server-time.js';
import type { GatewayStore } from './store/gateway-store.js';

const FRAME_INTERVAL_MS = 5 * SECOND_MS;
const COMPACTION_INTERVAL_MS = 10 * MINUTE_MS;

interface GatewayOptions {
  clock: GatewayClock;
  logger: Logger;
  driver: PlantDriver;
  /** The caller closes it after `stop`. */
  store: GatewayStore;
  openConnection: OpenConnection;
}

export interface RunningGateway {
  isConnected(): boolean;
  /** True once the server has acknowledged all backfill. */
  isLive(): boolean;
  /** An open window lets the serial be claimed for 30 minutes. */
  setPairingOpen(isOpen: boolean): void;
  /** Connects without waiting for the backoff delay. */
  reconnect(): void;
  stop(): void;
}

export function startGateway({ openConnection, ...options }: GatewayOptions): RunningGateway {
  const { logger, driver, store } = options;
  const clock = { ...options.clock, ...createGuardedClock(options.clock, logger) };
  const serverTime = createServerTime(clock, store, logger);
  const context: GatewayContext = { ...options, clock, serverTime };
  let values = createUnknownValues(driver);
  let lastFrameAt = -Infinity;

  const levelProtection = createLevelProtection(context);
  const executor = createCommandExecutor(context, {
    getValues: () => values,
    isProtectiveStopActive: () => levelProtection.findStopCondition() !== null,
    send: message => link.send(message),
    flushOutbox: () => link.flushOutbox(),
  });
  const safety = createSafety(context, executor, levelProtection);
  const link: ServerLink = createServerLink(context, openConnection, {
    onCommand: executor.receiveCommand,
    onConfiguration: configuration => safety.applyConfiguration(configuration),
  });
  const reportConditions = createConditionReporter(context, link);

  function processSample(sample: PlantSample): void {
    const previousStates = serializeStates(values);
    values = sample.values;
    safety.enforce(sample, link.isConnected());

    // Half a poll interval absorbs timer jitter, which would otherwise delay a frame by a full poll.
    const isFrameDue =
      clock.monotonicNow() - lastFrameAt >= FRAME_INTERVAL_MS - POLL_INTERVAL_MS / 2;
    if (isFrameDue || serializeStates(values) !== previousStates) {
      lastFrameAt = clock.monotonicNow();
      link.frameSender.publish(values);
    }

    executor.confirmCommands(values);
    reportConditions(sample, levelProtection.findStopCondition());
    link.flushOutbox();
  }

  const stopPolling = startPlantPoller(context, processSample);
  const cancelCompaction = clock.setInterval(
    () => store.frames.compact(serverTime.now()),
    COMPACTION_INTERVAL_MS,
  );
  link.connect();

  return {
    isConnected: link.isConnected,
    isLive: link.frameSender.isLive,
    setPairingOpen: isOpen => link.setPairingOpen(isOpen),
    reconnect: link.connect,
    stop() {
      stopPolling();
      cancelCompaction();
      executor.stop();
      link.disconnect();
    },
  };
}

function serializeStates({ units, storage }: PlantValues): string {
  return JSON.stringify([
    units.map(unit => [unit.key, unit.state, unit.controlMode]),
    storage?.state,
  ]);
}
