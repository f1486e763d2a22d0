import { join } from 'node:path';
import { pino } from 'pino';
import { lockDataDirectory } from '../../src/database/directory-lock.js';
import type { GatewayConfig } from '../config/config-schema.js';
import { startGateway } from '../gateway.js';
import { createBootClock } from '../gateway-clock.js';
import { openWebSocketConnection } from '../link/connection.js';
import { createModbusDriver } from '../modbus/modbus-driver.js';
import { openGatewayStore } from '../store/gateway-store.js';
import { getSocketPath, listenForPairing } from './pairing-socket.js';

/** Resolves after SIGTERM or SIGINT. The units keep their outputs. */
export async function runGateway(config: GatewayConfig): Promise<void> {
  const { dataDirectory } = config;
  const { url: serverUrl, serial, secret } = config.server;
  const socketPath = getSocketPath(dataDirectory);
  const logger = pino();
  // npm forwards a terminal's signal, so the process can receive it twice.
  const signal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

  const unlockDataDirectory = lockDataDirectory(dataDirectory, 'gateway');
  const store = openGatewayStore(join(dataDirectory, 'gateway.sqlite'));
  const clock = createBootClock();
  const driver = createModbusDriver(config, clock, logger);
  const gateway = startGateway({
    clock,
    logger,
    driver,
    store,
    openConnection: listener => openWebSocketConnection({ serverUrl, serial, secret }, listener),
  });
  const stopListening = await listenForPairing(socketPath, gateway);
  logger.info({ serial, serverUrl, dataDirectory }, 'Gateway started');

  logger.info({ signal: await signal }, 'Gateway stopping');
  stopListening();
  gateway.stop();
  // A shutdown is a link loss, and nothing would end a charge or discharge afterwards.
  const storageReset = driver.storage ? driver.setStoragePower(0) : Promise.resolve();
  await Promise.all([
    storageReset.catch(error => logger.error({ err: error }, 'Setting the storage to 0 kW failed')),
    driver.close(),
  ]);
  store.close();
  unlockDataDirectory();
}
