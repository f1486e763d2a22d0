import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../src/context.js';
import { ProblemError } from '../../src/http/problem.js';
import { stations } from '../../src/modules/stations/tables.js';
import type { RunningServer } from '../../src/server.js';
import type { PlantRecord } from './plant-record.js';
import { type RunningPlant, startPlant } from './running-plant.js';

export type Fleet = ReturnType<typeof createFleet>;

export function findStationBySerial({ database }: ServerContext, serial: string) {
  return database.select().from(stations).where(eq(stations.gatewaySerial, serial)).get();
}

/** The simulated plants of one development server. */
export function createFleet(server: RunningServer) {
  const plantsBySerial = new Map<string, RunningPlant>();
  return {
    add(record: PlantRecord): RunningPlant {
      const plant = startPlant(server, record);
      plantsBySerial.set(record.serial, plant);
      if (!findStationBySerial(server.context, record.serial)) plant.gateway.setPairingOpen(true);
      return plant;
    },

    get(serial: string): RunningPlant {
      const plant = plantsBySerial.get(serial);
      if (!plant) throw new ProblemError('not_found', `No simulated plant has serial ${serial}`);
      return plant;
    },

    list: () =>
      [...plantsBySerial.values()].sort((a, b) => a.record.serial.localeCompare(b.record.serial)),

    stop(): void {
      for (const plant of plantsBySerial.values()) plant.stop();
    },
  };
}
