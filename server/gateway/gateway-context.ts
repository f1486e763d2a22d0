import type { Logger } from 'pino';
import type { GatewayClock } from './gateway-clock.js';
import type { PlantDriver } from './plant-driver.js';
import type { ServerTime } from './server-time.js';
import type { GatewayStore } from './store/gateway-store.js';

/** What the parts of one running gateway share. */
export interface GatewayContext {
  clock: GatewayClock;
  logger: Logger;
  driver: PlantDriver;
  store: GatewayStore;
  serverTime: ServerTime;
}
