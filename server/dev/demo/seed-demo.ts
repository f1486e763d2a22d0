import type { ServerOptions } from '../../src/context.js';
import { findGateway } from '../../src/modules/gateways/provisioning.js';
import { type RunningServer, startServer } from '../../src/server.js';
import { DAY_MS, HOUR_MS } from '../../src/time/durations.js';
import { createPlantInputSchema } from '../control/schemas.js';
import { claimPlant } from '../fleet/claim-plant.js';
import { provisionGenericPlant } from '../fleet/generic-plant.js';
import { type PlantRecord, provisionPlant, savePlantRecord } from '../fleet/plant-record.js';
import { startPlant } from '../fleet/running-plant.js';
import { waitUntil } from '../wait-until.js';
import { DEMO_LOGINS, DEMO_OPERATOR, findOrCreateAccount } from './accounts.js';
import { seedDemoService } from './demo-service.js';
import { seedDemoMode } from './demo-modes.js';
import { seedOverheating } from './demo-overheating.js';
import { seedAlarmRules } from './demo-alarms.js';
import { type DemoStation, OFFLINE_DEMO_STATION, ONLINE_DEMO_STATIONS } from './demo-stations.js';
import { seedDemoSupport } from './demo-support.js';

const OFFLINE_DURATION_MS = 3 * HOUR_MS;
/** The offline station's history is uploaded before the server opens, so it is kept short. */
const MAX_OFFLINE_HISTORY_DAYS = 30;

const UNCLAIMED_PLANTS = [
  { serial: 'DEMO00000005', input: { units: [{ running: true }, {}], storage: true } },
  { serial: 'DEMO00000006', input: { units: [{ ratedKw: 200, running: true }] } },
];

/**
 * Creates the demo accounts and plants that the data directory lacks. It runs its own server with
 * the clock three hours back, so that the offline station was last seen then.
 */
export async function seedDemo(options: ServerOptions, historyDays: number): Promise<void> {
  const server = await startServer({
    ...options,
    config: { ...options.config, host: '127.0.0.1', port: 0 },
    clock: { ...options.clock, now: () => options.clock.now() - OFFLINE_DURATION_MS },
  });
  const { context } = server;
  const isMissing = ({ serial }: { serial: string }) => !findGateway(context.database, serial);
  try {
    for (const login of DEMO_LOGINS) findOrCreateAccount(context, login);
    for (const station of ONLINE_DEMO_STATIONS.filter(isMissing)) {
      await seedStation(server, station, historyDays);
    }
    for (const { serial, input } of UNCLAIMED_PLANTS.filter(isMissing)) {
      const record = provisionGenericPlant(context, createPlantInputSchema.parse(input), serial);
      record.state.time = options.clock.now();
      savePlantRecord(context, record);
    }
    if (isMissing(OFFLINE_DEMO_STATION)) await seedOfflineStation(server, historyDays);
    await seedDemoService({ ...context, clock: options.clock });
    seedDemoSupport(context);
  } finally {
    await server.stop();
  }
}

async function seedStation(
  server: RunningServer,
  { serial, site, design }: DemoStation,
  historyDays: number,
): Promise<PlantRecord> {
  const { context } = server;
  const { lat, lon, catchmentAreaKm2 } = site;
  const record = provisionPlant(context, {
    serial,
    design,
    river: { kind: 'synthetic', coordinates: { lat, lon }, catchmentAreaKm2 },
    // The two extra hours bring the units into operation when `historyDays` is 0.
    startTime: context.clock.now() - historyDays * DAY_MS - 2 * HOUR_MS,
  });
  seedOverheating(record, context.clock.now());
  savePlantRecord(context, record);
  const owner = findOrCreateAccount(context, DEMO_OPERATOR);
  const stationId = await claimPlant(server, owner, record, site);
  seedAlarmRules(context, owner, stationId);
  seedDemoMode(context, serial);
  return record;
}

async function seedOfflineStation(server: RunningServer, historyDays: number): Promise<void> {
  const dayCount = Math.min(historyDays, MAX_OFFLINE_HISTORY_DAYS);
  const plant = startPlant(server, await seedStation(server, OFFLINE_DEMO_STATION, dayCount));
  await waitUntil("the offline station's backfill", () => plant.gateway.isLive());
  plant.applySwitches({ linkUp: false });
  plant.stop();
}
