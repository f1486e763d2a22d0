import { join } from 'node:path';
import { startGateway } from '../../gateway/gateway.js';
import { systemGatewayClock } from '../../gateway/gateway-clock.js';
import { type GatewayStore, openGatewayStore } from '../../gateway/store/gateway-store.js';
import type { RunningServer } from '../../src/server.js';
import type { PlantSwitchesInput } from '../control/schemas.js';
import { measurePlant } from '../plant/plant-values.js';
import { createSimulatedPlant } from '../plant/simulated-plant.js';
import { simulateHistory } from './history.js';
import { prependHistory, runInitialHistory } from './history-frames.js';
import { getPlantsDirectory, type PlantRecord, savePlantRecord } from './plant-record.js';
import { createSwitchedConnection } from './switched-connection.js';

const SAVE_INTERVAL_MS = 5000;

export type RunningPlant = ReturnType<typeof startPlant>;

/** Runs a plant and its gateway. The time since the plant last ran is sent as backfill. */
export function startPlant({ url, context }: RunningServer, record: PlantRecord) {
  const clock = { ...systemGatewayClock, ...context.clock };
  const store = openGatewayStore(join(getPlantsDirectory(context), `${record.serial}.sqlite`));
  if (record.history) bufferDowntime(store, record, clock.now());
  record.history ??= runInitialHistory(record, clock.now());
  savePlantRecord(context, record);

  const plant = createSimulatedPlant(record, clock);
  const gateway = startGateway({
    clock,
    logger: context.logger.child({ gatewaySerial: record.serial }, { level: 'error' }),
    driver: plant.driver,
    store: { ...store, frames: prependHistory(store.frames, record, record.history) },
    openConnection: createSwitchedConnection(url, record),
  });
  const cancelSaving = clock.setInterval(() => savePlantRecord(context, record), SAVE_INTERVAL_MS);

  return {
    record,
    plant,
    gateway,
    applySwitches(input: PlantSwitchesInput): void {
      const wasLinkUp = record.switches.linkUp;
      plant.applySwitches(input);
      if (record.switches.linkUp !== wasLinkUp) gateway.reconnect();
    },
    stop(): void {
      cancelSaving();
      gateway.stop();
      store.close();
      savePlantRecord(context, record);
    },
  };
}

/** Simulates the time for which the development server was stopped. */
function bufferDowntime(store: GatewayStore, record: PlantRecord, endTime: number): void {
  store.runTransaction(() => {
    for (const state of simulateHistory(record, endTime)) {
      store.frames.append(state.time, measurePlant(state));
      record.state = state;
    }
  });
}
