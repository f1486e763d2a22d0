import { join } from 'node:path';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { startGateway } from '../../gateway/gateway.js';
import { systemGatewayClock } from '../../gateway/gateway-clock.js';
import { type GatewayStore, openGatewayStore } from '../../gateway/store/gateway-store.js';
import type { ServerContext } from '../../src/context.js';
import type { RunningServer } from '../../src/server.js';
import type { PlantSwitchesInput } from '../control/schemas.js';
import type { PlantState } from '../plant/plant-model.js';
import { measurePlant } from '../plant/plant-values.js';
import { createSimulatedPlant } from '../plant/simulated-plant.js';
import { simulateHistory } from './history.js';
import { getPlantsDirectory, type PlantRecord, savePlantRecord } from './plant-record.js';
import { createSwitchedConnection } from './switched-connection.js';

const HISTORY_BATCH_SIZE = 5000;
const SAVE_INTERVAL_MS = 5000;

export type RunningPlant = Awaited<ReturnType<typeof startPlant>>;

/** Simulates the time since the plant last ran into its gateway's buffer, then runs both live. */
export async function startPlant({ url, context }: RunningServer, record: PlantRecord) {
  const clock = { ...systemGatewayClock, ...context.clock };
  const store = openGatewayStore(join(getPlantsDirectory(context), `${record.serial}.sqlite`));
  await bufferHistory(context, store, record);

  const plant = createSimulatedPlant(record, clock);
  const gateway = startGateway({
    clock,
    logger: context.logger.child({ gatewaySerial: record.serial }, { level: 'error' }),
    driver: plant.driver,
    store,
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

async function bufferHistory(context: ServerContext, store: GatewayStore, record: PlantRecord) {
  let batch: PlantState[] = [];
  function commitBatch(): void {
    store.runTransaction(() => {
      for (const state of batch) store.frames.append(state.time, measurePlant(state));
    });
    record.state = batch.at(-1) ?? record.state;
    savePlantRecord(context, record);
    batch = [];
  }

  for (const state of simulateHistory(record, context.clock.now())) {
    if (batch.push(state) < HISTORY_BATCH_SIZE) continue;
    commitBatch();
    await yieldToEventLoop();
  }
  commitBatch();
}
