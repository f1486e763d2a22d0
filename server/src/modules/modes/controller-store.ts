import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { type Database, runWithoutSync } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { commands } from '../commands/tables.js';
import { listExclusions } from '../exclusions/exclusions.js';
import { listStorageSystems, listUnits } from '../stations/equipment.js';
import { resolveLevelSettings } from '../stations/level-settings.js';
import { type StationRow, stations } from '../stations/tables.js';
import { trackCommand } from './control/command-tracking.js';
import {
  type Controller,
  type ControllerConfiguration,
  createController,
  type DurableState,
} from './control/controller-state.js';
import { modeStates } from './tables.js';

export interface StoredController extends Controller {
  stationId: string;
  savedStateJson: string | undefined;
}

const getQueries = definePreparedQuery(database => {
  const stationId = sql.placeholder('stationId');
  return {
    selectState: database
      .select()
      .from(modeStates)
      .where(eq(modeStates.stationId, stationId))
      .prepare(),
    upsertState: database
      .insert(modeStates)
      .values({ stationId, stateJson: sql.placeholder('stateJson') })
      .onConflictDoUpdate({
        target: modeStates.stationId,
        set: { stateJson: sql`excluded.state_json` },
      })
      .prepare(),
    selectOpenCommands: database
      .select()
      .from(commands)
      .where(and(eq(commands.stationId, stationId), isNull(commands.finishedAt)))
      .prepare(),
  };
});

/** The stations in an automatic mode, and those whose controller has not finished its work. */
export function listControlledStationIds(database: Database): string[] {
  return database
    .select({ id: stations.id })
    .from(stations)
    .where(ne(stations.mode, 'manual'))
    .union(database.select({ id: modeStates.stationId }).from(modeStates))
    .all()
    .map(({ id }) => id);
}

export function loadConfiguration(
  database: Database,
  station: StationRow,
): ControllerConfiguration {
  const { id: stationId, mode, targetKw, levelMin, unitPriority } = station;
  const exclusions = listExclusions(database, [stationId]);
  const units = listUnits(database, [stationId])
    .sort((first, second) => unitPriority.indexOf(first.id) - unitPriority.indexOf(second.id))
    .map(({ id, ratedKw, minKw }) => ({
      id,
      ratedKw,
      minKw: Math.min(minKw, ratedKw),
      exclusionReason: exclusions.find(({ unitId }) => unitId === id)?.reason ?? null,
    }));
  const [storage] = listStorageSystems(database, [stationId]);
  return {
    settings: { mode, targetKw: targetKw ?? 0, levelMin, ...resolveLevelSettings(station) },
    units,
    storage: storage
      ? { maxChargeKw: storage.maxChargeKw, maxDischargeKw: storage.maxDischargeKw }
      : null,
  };
}

export function loadController(
  { database, clock }: ServerContext,
  station: StationRow,
): StoredController {
  const stationId = station.id;
  const savedStateJson = getQueries(database).selectState.get({ stationId })?.stateJson;
  const controller = createController(
    loadConfiguration(database, station),
    savedStateJson === undefined ? undefined : (JSON.parse(savedStateJson) as DurableState),
  );
  const openCommands = getQueries(database).selectOpenCommands.all({ stationId });
  for (const command of openCommands) trackCommand(controller, command, clock.now());
  return { ...controller, stationId, savedStateJson };
}

/** Writes only when the durable state has changed. */
export function saveController(database: Database, controller: StoredController): void {
  const stateJson = JSON.stringify(controller.durable);
  if (stateJson === controller.savedStateJson) return;
  // This runs on the frame path. The commit of the next command makes it durable.
  runWithoutSync(database, () =>
    getQueries(database).upsertState.run({ stationId: controller.stationId, stateJson }),
  );
  controller.savedStateJson = stateJson;
}

export function deleteController(database: Database, stationId: string): void {
  database.delete(modeStates).where(eq(modeStates.stationId, stationId)).run();
}
